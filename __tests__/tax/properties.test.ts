import fc from 'fast-check';
import { join } from 'node:path';
import { caseSchema } from '../../scripts/books/caseFile';
import { enterCase, loadCase } from '../../scripts/books/loadCase';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { taxOnBands } from '../../src/domain/tax/bands';
import { findLine, signedAmountOf } from '../../src/domain/tax/lines';
import { loadLineRecords } from '../../src/services/books/lineRecords';
import { loadTaxPosition } from '../../src/services/books/taxes';
import { money, sumOf, toAmount } from '../../src/utils/money';

const SEEDED = { seed: 2026, numRuns: 12 };
const entries = (...kinds: [string, string][]) =>
  fc.array(
    fc
      .tuple(
        fc.constantFrom(...kinds),
        fc.constantFrom('2026-02-03', '2026-12-31', '2027-05-09'),
        fc.nat(90_000_000),
        fc.constantFrom('standard', 'exempt'),
        fc.constantFrom('0', '5'),
      )
      .map(([[type, category], date, naira, vat, whtRate]) => ({
        type,
        category,
        date,
        amount: `${naira}.37`,
        vat,
        whtRate,
      })),
    { minLength: 1, maxLength: 8 },
  );
const trading = entries(['income', 'sales'], ['expense', 'rent'], ['expense', 'donations']);

async function figuresOf(transactions: object[]) {
  const opening = { loss: '9000000', unusedAllowances: '4000000', whtCredit: '700000' };
  const { books } = await enterCase(
    caseSchema.parse({
      company: { turnoverEstimate: '500000000' },
      opening,
      transactions,
      closingStock: { 2027: '0' },
    }),
  );
  const lines = (await loadTaxPosition(books)).years.flatMap((year) => Object.values(year.lines));
  return Object.fromEntries(
    lines.filter(({ id }) => !id.startsWith('cash/')).map(({ id, amount }) => [id, amount]),
  );
}

test.each([
  ['800000', '0', '0.15'],
  ['3000000', '330000', '0.18'],
  ['12000000', '1950000', '0.21'],
  ['25000000', '4680000', '0.23'],
  ['50000000', '10430000', '0.25'],
])('at %s the tax is %s, and the next naira bears %s', (edge, tax, next) => {
  expect(taxOnBands(edge, DEFAULT_RULES.pit.bands).toFixed()).toBe(tax);
  expect(taxOnBands(money(edge).plus(1), DEFAULT_RULES.pit.bands).minus(tax).toFixed()).toBe(next);
});

test('neither the order of entry nor cash-only entries move a tax', () =>
  fc.assert(
    fc.asyncProperty(
      trading,
      entries(['income', 'loan-in'], ['expense', 'vat-paid'], ['expense', 'drawings']),
      async (trade, cash) => {
        expect(await figuresOf([...cash, ...trade.toReversed()])).toEqual(await figuresOf(trade));
      },
    ),
    SEEDED,
  ));

test('losses, allowances and WHT credit are conserved across years', () =>
  fc.assert(
    fc.asyncProperty(trading, async (trade) => {
      const figures = await figuresOf(trade);
      const both = (id: string) => sumOf(['2026', '2027'].map((year) => figures[id.replace('*', year)]!));
      for (const [opening, arising, stem] of [
        ['9000000', 'relief/*/lossArising', 'relief/*/loss'],
        ['4000000', 'relief/*/allowanceForYear', 'relief/*/allowance'],
        ['700000', 'wht/*/suffered', 'cit/*/wht'],
      ] as const) {
        expect(toAmount(both(`${stem}Used`).plus(figures[`${stem.replace('*', '2027')}Carried`]!))).toBe(
          toAmount(both(arising).plus(opening)),
        );
      }
    }),
    SEEDED,
  ));

test.each(['whole-year-company', 'whole-year-individual'])(
  'in %s, the records of every line add up to it',
  async (name) => {
    const { books } = await loadCase(join(__dirname, `../fixtures/cases/${name}.json`));
    const { years } = await loadTaxPosition(books);
    for (const line of years.flatMap((year) => Object.values(year.lines))) {
      const parts = line.entries
        ? (await loadLineRecords(books, line.entries, undefined, 1000)).records.map(({ amount }) => amount)
        : line.sum?.map((term) => signedAmountOf(findLine(years, term)!, term));
      if (parts) expect([line.id, toAmount(sumOf(parts))]).toEqual([line.id, toAmount(line.amount)]);
    }
  },
);
