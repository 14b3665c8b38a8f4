import { whtAuthorityFor, whtToDeduct } from '../../src/domain/ledger/whtAdvice';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { loadPurchasesFrom } from '../../src/services/books/entryForm';
import { booksOf, earn, spend } from './support';

const PAYEES = [
  { kind: 'company', resident: true },
  { kind: 'company', resident: false },
  { kind: 'individual', resident: true },
  { kind: 'individual', resident: false },
] as const;

test.each([
  ['dividendInterest', '10 10 10 10', '10 10 10 10'],
  ['royalty', '10 10 5 5', '10 10 5 5'],
  ['rent', '10 10 10 10', '10 10 10 10'],
  ['professional', '5 10 5 10', '10 20 10 20'],
  ['goods', '2 - 2 -', '4 - 4 -'],
  ['towers', '2 5 2 5', '4 10 4 10'],
  ['services', '2 5 2 5', '4 10 4 10'],
  ['majorConstruction', '2 5 2 5', '4 10 4 10'],
  ['otherConstruction', '5 10 5 10', '10 20 10 20'],
  ['brokerage', '5 10 5 10', '10 20 10 20'],
  ['directors', '- - 15 20', '- - 15 20'],
  ['lossOfOffice', '- - 10 10', '- - 10 10'],
  ['entertainers', '- 15 - 15', '- 15 - 15'],
  ['winnings', '- - 5 15', '- - 5 15'],
] as const)('%s is suggested at %s by payee, and at %s with no tax ID', (kind, withId, without) => {
  const ratesFor = (taxId: string | null) =>
    PAYEES.map((payee) => whtToDeduct(DEFAULT_RULES, kind, { ...payee, taxId }).rate ?? '-').join(' ');
  expect(ratesFor('12345678-0001')).toBe(withId);
  expect(ratesFor(null)).toBe(without);
});

test('only a resident individual’s WHT goes to a state', () => {
  expect(PAYEES.map((payee) => whtAuthorityFor({ ...payee, taxId: null }))).toEqual([
    'federal',
    'federal',
    'state',
    'federal',
  ]);
});

test('the small-payer relief totals the other purchases from one supplier in the month', async () => {
  const books = await booksOf();
  const counterparty = 'Ikeja Supplies';
  const { entry } = await spend(books, '900,000', { counterparty });
  await spend(books, '1,200,000', { counterparty, date: '2026-03-31' });
  await spend(books, '70,000', { counterparty, date: '2026-04-01' });
  await spend(books, '80,000', { counterparty: 'Another' });
  await earn(books, '60,000', { counterparty });
  expect(await loadPurchasesFrom(books, entry.counterpartyId!, '2026-03', entry.id)).toBe('1200000.00');
});
