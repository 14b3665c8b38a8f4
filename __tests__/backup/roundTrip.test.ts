import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { loadCase } from '../../scripts/books/loadCase';
import { nodeHasher } from '../../scripts/books/nodeHasher';
import { BUILT_IN_CATEGORIES } from '../../src/domain/ledger/categories';
import { settingsOf } from '../../src/domain/rules/catalogue';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { typedValues } from '../../src/domain/rules/edits';
import { beginPreview } from '../../src/services/backup/preview';
import type { Books } from '../../src/services/books/books';
import { saveEmployee } from '../../src/services/books/employees';
import { markFiled } from '../../src/services/books/filings';
import { saveStockCount } from '../../src/services/books/inventory';
import { saveExtras, startRun } from '../../src/services/books/payrollRuns';
import { saveRuleSection } from '../../src/services/books/rules';
import { loadSampleBooks } from '../../src/services/books/sample';
import { loadTaxPosition } from '../../src/services/books/taxes';
import { closeYear } from '../../src/services/books/yearClose';
import { saveAdjustment } from '../../src/services/books/years';
import { VAT_STATUSES } from '../../src/types/category';
import { ENTITY_TYPES, SECTORS } from '../../src/types/company';
import { BLANK_EMPLOYEE } from '../../src/types/employee';
import { BLANK_EXTRAS } from '../../src/types/payrollRun';
import { amountOfKobo } from '../../src/utils/money';
import { addEntry, emptyBooks, testBooks } from '../support/testBooks';
import { backupOf, edited, everythingIn, outcomeOf, restore, runPayroll } from './support';

async function expectToComeBack(books: Books) {
  const bytes = await backupOf(books);
  const { books: other } = await emptyBooks();
  expect(await outcomeOf(restore(other, bytes))).toBe('accepted');
  expect(await everythingIn(other)).toEqual(await everythingIn(books));
  expect(await loadTaxPosition(other)).toEqual(await loadTaxPosition(books));

  // The edited file holds the same records in other blocks, so it has to be compared row by row.
  for (const file of [bytes, edited(bytes, () => undefined)]) {
    const { backup, comparison } = await beginPreview(books, nodeHasher)(file);
    expect(comparison!.here).toEqual(backup.summary);
    expect(comparison!.total).toEqual({ lost: 0, changed: 0, added: 0 });
  }
  return other;
}

const amountUpTo = (max: bigint) => fc.bigInt({ min: 100n, max }).map(amountOfKobo);
const amount = fc.oneof(amountUpTo(10n ** 9n), amountUpTo(10n ** 17n - 1n));
const words = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 30 }),
  fc.constantFrom('Ọjà ₦', '"],\\', 'null', '{"a":[1]}', 'one\ntwo', "'); DROP TABLE years;--", '😀\u2028'),
);
const name = words.map((text) => `N${text}`);
/** Any of these falls in the year that starts in 2026, for every start month below. */
const month = fc.constantFrom('2026-07', '2026-08', '2026-10', '2026-12');
const day = fc.tuple(month, fc.integer({ min: 10, max: 28 })).map((parts) => parts.join('-'));

const kinds = BUILT_IN_CATEGORIES.filter(({ id }) => id !== 'payroll').map(({ id, type }) => ({
  type,
  category: id,
}));
const entry = fc
  .tuple(
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...kinds) },
      { weight: 1, arbitrary: fc.constant({ type: 'capex' as const }) },
    ),
    fc.record({
      date: day,
      amount,
      description: words,
      invoiceNumber: words,
      counterparty: fc.oneof(fc.constant(''), name),
      paid: fc.boolean(),
      deductible: fc.boolean(),
      includesVat: fc.boolean(),
      vatStatus: fc.constantFrom(...VAT_STATUSES),
      whtRate: fc.constantFrom('', '2.5', '10'),
    }),
  )
  .map(([kind, rest]) => ({ ...kind, ...rest }));

const business = fc.record({
  company: fc.record({
    name,
    address: words,
    entityType: fc.constantFrom(...ENTITY_TYPES),
    sector: fc.constantFrom(...SECTORS),
    fyStartMonth: fc.constantFrom('1', '4', '7'),
    vatRegistered: fc.boolean(),
  }),
  vatRate: fc.option(fc.record({ from: day, rate: fc.constantFrom('5', '12.5') })),
  entries: fc.array(entry, { maxLength: 25, size: 'max' }),
  staff: fc.array(fc.record({ name, basic: amountUpTo(10n ** 9n), nhisOptIn: fc.boolean() }), {
    maxLength: 3,
  }),
  lockedMonths: fc.subarray(['2026-07', '2026-08', '2026-09']),
  proceeds: amount,
  closingStock: amount,
  closed: fc.boolean(),
});

test('any books come back with the same records and the same tax figures', () =>
  fc.assert(
    fc.asyncProperty(business, async ({ company, vatRate, entries, staff, lockedMonths, ...rest }) => {
      const { books } = await testBooks(company);
      if (vatRate) {
        const values = {
          ...typedValues(settingsOf('vat', DEFAULT_RULES), DEFAULT_RULES),
          'vat/rate': vatRate.rate,
        };
        expect(await saveRuleSection(books, 'vat', { from: vatRate.from, values })).toBe(true);
      }
      for (const input of entries) await addEntry(books, input);
      const [asset] = await books.read((repo) => repo.assets.all());
      if (asset)
        await addEntry(books, {
          type: 'disposal',
          assetId: asset.id,
          date: '2026-12-30',
          amount: rest.proceeds,
        });
      for (const [index, person] of staff.entries()) {
        await saveEmployee(books, `e${index}`, { ...BLANK_EMPLOYEE, ...person, staffId: `S${index}` });
      }
      if (staff.length > 0) for (const locked of lockedMonths) await runPayroll(books, locked);
      await saveStockCount(books, 'general', '2026', rest.closingStock);
      await saveAdjustment(books, 'a', '2026', {
        kind: 'addBack',
        label: company.name,
        amount: rest.proceeds,
      });
      if (company.vatRegistered) await markFiled(books, ['vat/2026-07']);
      if (rest.closed) {
        await closeYear(books, '2026', 'ledger');
      } else if (staff.length > 0) {
        await startRun(books, '2026-10');
        await saveExtras(books, '2026-10', 'e0', { ...BLANK_EXTRAS, bonus: '5,000' });
      }

      const other = await expectToComeBack(books);
      if (rest.closed) {
        const unguarded = other.write((repo) => repo.adjustments.remove('a'));
        expect(await outcomeOf(unguarded)).toMatch(/closed year/);
      }
    }),
    { seed: 6, numRuns: 30 },
  ));

const CASES = join(__dirname, '../fixtures/cases');

test.each(readdirSync(CASES).filter((file) => file.endsWith('.json')))(
  'the books of %s come back',
  async (file) => {
    await expectToComeBack((await loadCase(join(CASES, file))).books);
  },
);

test('the sample books come back', async () => {
  const { books } = await emptyBooks();
  await loadSampleBooks(books);
  await expectToComeBack(books);
});
