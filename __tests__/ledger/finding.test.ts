import { type LedgerFilters, NO_FILTERS } from '../../src/domain/ledger/filters';
import type { Books } from '../../src/services/books/books';
import {
  type EntryCursor,
  loadDebts,
  loadEditable,
  loadLedgerPage,
  loadLedgerSummary,
  loadUnpaidPage,
} from '../../src/services/books/ledger';
import { testBooks } from '../support/testBooks';
import { add, addBankLine, lockPayroll, profileOf } from './support';

async function look(books: Books, changes: Partial<LedgerFilters>) {
  const year = (await profileOf(books)).years[0]!;
  const filters = { ...NO_FILTERS, ...changes };
  const items = [];
  let after: EntryCursor | null = null;
  do {
    const page = await loadLedgerPage(books, year, filters, after);
    items.push(...page.items);
    after = page.next;
  } while (after);
  return {
    items,
    found: items.map((item) => item.description),
    ...(await loadLedgerSummary(books, year, filters)),
  };
}

async function shop() {
  const { books } = await testBooks();
  const sale = { type: 'income', category: 'sales', vatStatus: 'standard' } as const;
  await add(books, {
    ...sale,
    description: 'Yams',
    amount: '200000',
    date: '2026-01-31',
    counterparty: 'Ƙano Traders',
  });
  await add(books, {
    ...sale,
    description: 'Rice 50%',
    amount: '1250000.50',
    date: '2026-02-01',
    paid: false,
    invoiceNumber: 'INV-0042',
  });
  await add(books, { description: 'Ọjà rent', amount: '90000', date: '2026-02-15' });
  await add(books, {
    type: 'income',
    category: 'loan-in',
    description: 'Loan',
    amount: '5000000',
    date: '2026-03-01',
  });
  await add(books, { category: 'vat-paid', description: 'January VAT', amount: '15000', date: '2026-03-02' });
  await add(books, { type: 'capex', description: 'Van', amount: '7000000', date: '2026-03-03' });
  await addBankLine(books, 'expense', '400');
  await add(books, { description: 'Next year', date: '2027-01-01' });
  return books;
}

describe('the ledger list', () => {
  it('totals income and expense before VAT, without cash-only, capex or uncategorised entries', async () => {
    expect(await look(await shop(), {})).toMatchObject({
      found: ['Bank 400', 'Van', 'January VAT', 'Loan', 'Ọjà rent', 'Rice 50%', 'Yams'],
      income: '1450000.50',
      expense: '90000.00',
      counts: { all: 7, income: 3, expense: 3, capex: 1, disposal: 0 },
      uncategorised: { count: 1, cash: '400.00' },
      entriesByYear: { 2026: 7, 2027: 1 },
    });
  });

  it.each<[Partial<LedgerFilters>, string[], string, string]>([
    [{ month: '2026-02' }, ['Ọjà rent', 'Rice 50%'], '1250000.50', '90000.00'],
    [{ type: 'income' }, ['Loan', 'Rice 50%', 'Yams'], '1450000.50', '0.00'],
    [{ category: 'rent' }, ['Ọjà rent'], '0.00', '90000.00'],
    [{ status: 'unpaid' }, ['Rice 50%'], '1250000.50', '0.00'],
    [{ status: 'uncategorised' }, ['Bank 400'], '0.00', '0.00'],
    [{ month: '2026-07' }, [], '0.00', '0.00'],
    [{ search: 'OJA' }, ['Ọjà rent'], '0.00', '90000.00'],
    [{ search: 'kano yam' }, ['Yams'], '200000.00', '0.00'],
    [{ search: 'inv-0042' }, ['Rice 50%'], '1250000.50', '0.00'],
    [{ search: '₦1 250 000.50' }, ['Rice 50%'], '1250000.50', '0.00'],
    [{ search: '1,25' }, ['Rice 50%'], '1250000.50', '0.00'],
    [{ search: '215,000' }, ['Yams'], '200000.00', '0.00'],
    [{ search: '%' }, ['Rice 50%'], '1250000.50', '0.00'],
    [{ search: "'; DROP TABLE transactions --" }, [], '0.00', '0.00'],
    [
      { search: 'a' },
      ['Bank 400', 'Van', 'January VAT', 'Loan', 'Ọjà rent', 'Yams'],
      '200000.00',
      '90000.00',
    ],
    [{ search: 'a', type: 'expense' }, ['Bank 400', 'January VAT', 'Ọjà rent'], '0.00', '90000.00'],
  ])('filters by %j, and the totals follow', async (filters, found, income, expense) => {
    expect(await look(await shop(), filters)).toMatchObject({ found, count: found.length, income, expense });
  });

  it('does not answer a search from before a change', async () => {
    const books = await shop();
    await look(books, { search: 'rent' });
    await add(books, { description: 'Shop rent', amount: '10' });
    expect(await look(books, { search: 'rent' })).toMatchObject({
      found: ['Shop rent', 'Ọjà rent'],
      expense: '90010.00',
    });
  });

  it('pages through entries of one day once each, and sums past 64 bits', async () => {
    const { books } = await testBooks();
    const entry = await add(books, { amount: '999999999999999.99', description: 'Large' });
    const copies = Array.from({ length: 3099 }, (_, index) => ({
      ...entry,
      id: books.newId(),
      description: index < 399 ? 'Large' : 'Larger',
    }));
    await books.write((repo) => repo.transactions.putMany(copies));
    for (const [search, count, expense] of [
      ['', 3100, '3099999999999999969.00'],
      ['large', 3100, '3099999999999999969.00'],
      ['larger', 2700, '2699999999999999973.00'],
    ] as const) {
      const seen = await look(books, { search });
      expect(seen.items).toHaveLength(count);
      expect(new Set(seen.items.map(({ id }) => id)).size).toBe(count);
      expect(seen.expense).toBe(expense);
    }
  });

  it('leaves what payroll posted out of "select all"', async () => {
    const { books } = await testBooks();
    const { id } = await add(books, {});
    await lockPayroll(books, '2026-03');
    const year = (await profileOf(books)).years[0]!;
    expect(await loadEditable(books, year, NO_FILTERS)).toEqual([{ id, type: 'expense', category: 'rent' }]);
  });
});

it('says who owes what and since when, over all the years', async () => {
  const { books } = await testBooks();
  const invoice = { type: 'income', category: 'sales', vatStatus: 'standard', paid: false } as const;
  await add(books, { ...invoice, counterparty: 'Bola', amount: '100000', whtRate: '5', date: '2027-01-02' });
  await add(books, {
    ...invoice,
    counterparty: 'Bola',
    amount: '20000',
    vatWithheld: true,
    date: '2026-06-01',
  });
  await add(books, { ...invoice, amount: '1000' });
  await add(books, { ...invoice, counterparty: 'Bola', paid: true });
  await add(books, { counterparty: 'Landlord', amount: '70000', paid: false });

  const debts = await loadDebts(books);
  expect(debts).toMatchObject({
    in: {
      total: '123575.00',
      parties: [
        { name: 'Bola', count: 2, since: '2026-06-01', cash: '122500.00' },
        { name: null, count: 1, cash: '1075.00' },
      ],
    },
    out: { total: '70000.00', count: 1 },
  });
  const dates = async (partyId: string | null) =>
    (await loadUnpaidPage(books, 'in', partyId, null)).items.map(({ date }) => date);
  expect(await dates(null)).toEqual(['2026-03-10', '2026-06-01', '2027-01-02']);
  expect(await dates(debts.in.parties[0]!.partyId)).toEqual(['2026-06-01', '2027-01-02']);
  expect(await dates('')).toEqual(['2026-03-10']);
});
