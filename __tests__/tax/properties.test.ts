import fc from 'fast-check';
import { join } from 'node:path';
import { caseSchema } from '../../scripts/books/caseFile';
import { enterCase, loadCase } from '../../scripts/books/loadCase';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import { taxOnBands } from '../../src/domain/tax/bands';
import { findLine, lineExplanation, lineLabel, signedAmountOf } from '../../src/domain/tax/lines';
import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { loadLineRecords } from '../../src/services/books/lineRecords';
import { loadLineSlips } from '../../src/services/books/lineSlips';
import { loadTaxPosition } from '../../src/services/books/taxes';
import { money, sumOf, toAmount } from '../../src/utils/money';

const SEEDED = { seed: 2026, numRuns: 15 };
const YEARS = ['2026', '2027', '2028'];
const OPENING = {
  loss: '9000000',
  unusedAllowances: '4000000',
  capitalLoss: '2000000',
  whtCredit: '700000',
  vatCredit: '300000',
};

const day = fc.constantFrom('2026-02-03', '2026-12-31', '2027-05-09', '2028-01-01');
const amount = fc.nat(90_000_000).map((naira) => `${naira}.37`);
const entries = (type: string, ...categories: string[]) =>
  fc.array(
    fc.record({
      type: fc.constant(type),
      category: fc.constantFrom(...categories),
      date: day,
      amount,
      vat: fc.constantFrom('standard', 'zero', 'exempt'),
      whtRate: fc.constantFrom('0', '5'),
      deductible: fc.boolean(),
    }),
    { minLength: 1, maxLength: 6 },
  );

/** Assets that are bought and, some of them, sold. */
const dealings = fc
  .array(
    fc.tuple(
      fc.constantFrom('plant', 'vehicle', 'land', 'shares'),
      day,
      amount,
      fc.option(fc.tuple(day, amount)),
    ),
    { maxLength: 4 },
  )
  .map((assets) =>
    assets.flatMap(([assetClass, date, cost, sale], index) => {
      const asset = `asset${index}`;
      const bought = { type: 'capex', asset, assetClass, date, amount: cost, vat: 'standard' };
      return sale && sale[0] >= date
        ? [bought, { type: 'disposal', asset, date: sale[0], amount: sale[1] }]
        : [bought];
    }),
  );

const business = fc.record({
  entityType: fc.constantFrom('company', 'individual', 'ngo'),
  transactions: fc
    .tuple(
      entries('income', 'sales', 'grants', 'dividends', 'purchase-refund'),
      entries('expense', 'rent', 'stock', 'donations', 'fines', 'sales-refund'),
      dealings,
    )
    .map((lists): object[] => lists.flat()),
});

const enter = ({ entityType, transactions }: { entityType: string; transactions: object[] }) =>
  enterCase(
    caseSchema.parse({
      company: { entityType, turnoverEstimate: '500000000' },
      opening: OPENING,
      transactions,
      closingStock: { 2028: '0' },
      personal: { 2027: { salary: '6000000' } },
    }),
  );

/** Every line but cash, by id, with the case's own names for its assets. */
async function figuresOf(input: Parameters<typeof enter>[0]): Promise<Record<string, string>> {
  const { books, assetIds } = await enter(input);
  const named = (id: string) =>
    [...assetIds].reduce((text, [name, assetId]) => text.replace(assetId, name), id);
  const lines = (await loadTaxPosition(books)).years.flatMap((year) => Object.values(year.lines));
  return Object.fromEntries(
    lines.filter(({ id }) => !id.startsWith('cash/')).map((line) => [named(line.id), line.amount]),
  );
}

test.each([
  ['800000', '0', '0', '0.15'],
  ['3000000', '330000', '0.15', '0.18'],
  ['12000000', '1950000', '0.18', '0.21'],
  ['25000000', '4680000', '0.21', '0.23'],
  ['50000000', '10430000', '0.23', '0.25'],
])('at %s the tax is %s; income just below bears %s, and just above %s', (edge, tax, below, above) =>
  fc.assert(
    fc.property(fc.nat(80_000_000), (kobo) => {
      const step = money(String(kobo)).div(100);
      const taxOn = (income: typeof step) => taxOnBands(income, DEFAULT_RULES.pit.bands).toFixed();
      expect(taxOn(money(edge).minus(step))).toBe(money(tax).minus(step.times(below)).toFixed());
      expect(taxOn(money(edge).plus(step))).toBe(money(tax).plus(step.times(above)).toFixed());
    }),
    { seed: SEEDED.seed, examples: [[0], [1]] },
  ),
);

test('the order of entry never matters', () =>
  fc.assert(
    fc.asyncProperty(business, async (input) => {
      expect(await figuresOf({ ...input, transactions: input.transactions.toReversed() })).toEqual(
        await figuresOf(input),
      );
    }),
    SEEDED,
  ));

test('cash-only entries never move a tax', () =>
  fc.assert(
    fc.asyncProperty(
      business,
      entries('income', 'capital-in', 'loan-in', 'transfer-in', 'tax-refund'),
      entries(
        'expense',
        'drawings',
        'loan-repayment',
        'transfer-out',
        'net-pay',
        'vat-paid',
        'wht-paid',
        'paye-paid',
        'income-tax-paid',
      ),
      async (input, cashIn, cashOut) => {
        const transactions = [...cashIn, ...input.transactions, ...cashOut];
        expect(await figuresOf({ ...input, transactions })).toEqual(await figuresOf(input));
      },
    ),
    SEEDED,
  ));

test('losses, allowances, capital losses, WHT credit and VAT credit are conserved across years', () =>
  fc.assert(
    fc.asyncProperty(business, async (input) => {
      const figures = await figuresOf(input);
      const overYears = (id: string) => sumOf(YEARS.map((year) => figures[id.replace('*', year)]!));
      for (const [opening, arising, stem] of [
        [OPENING.loss, 'relief/*/lossArising', 'relief/*/loss'],
        [OPENING.unusedAllowances, 'relief/*/allowanceForYear', 'relief/*/allowance'],
        [OPENING.capitalLoss, 'cgt/*/lossArising', 'cgt/*/loss'],
        [OPENING.whtCredit, 'wht/*/suffered', `${input.entityType === 'individual' ? 'pit' : 'cit'}/*/wht`],
      ] as const) {
        const carried = YEARS.map((year) => figures[`${stem.replace('*', year)}Carried`]!);
        expect(carried.filter((balance) => toAmount(balance).startsWith('-'))).toEqual([]);
        expect(toAmount(overYears(`${stem}Used`).plus(carried.at(-1)!))).toBe(
          toAmount(overYears(arising).plus(opening)),
        );
      }
      expect(toAmount(overYears('vat/*/payable').minus(figures['vat/2028-12/creditCarried']!))).toBe(
        toAmount(overYears('vat/*/output').minus(overYears('vat/*/input')).minus(OPENING.vatCredit)),
      );
    }),
    SEEDED,
  ));

async function expectExplained(books: Books) {
  const { years } = await loadTaxPosition(books);
  for (const line of years.flatMap((year) => Object.values(year.lines))) {
    const records = line.entries
      ? (await loadLineRecords(books, line.entries, undefined, 1000)).records
      : line.record?.type === 'run'
        ? await loadLineSlips(books, line)
        : undefined;
    const parts =
      records?.map((record) => record.amount) ??
      line.sum?.map((term) => signedAmountOf(findLine(years, term)!, term));
    if (parts) expect([line.id, toAmount(sumOf(parts))]).toEqual([line.id, toAmount(line.amount)]);
    expect(line.uses?.filter((id) => !findLine(years, id)) ?? []).toEqual([]);
    expect(`${lineLabel(line, inEnglish)} ${lineExplanation(line, inEnglish)}`).not.toMatch(
      /\{\{|lines\.|undefined/,
    );
  }
}

describe('every line has its words, and records that add up to it,', () => {
  it.each(['whole-year-company', 'whole-year-individual'])('in %s', async (name) =>
    expectExplained((await loadCase(join(__dirname, `../fixtures/cases/${name}.json`))).books),
  );

  it('in generated books', () =>
    fc.assert(
      fc.asyncProperty(business, async (input) => expectExplained((await enter(input)).books)),
      { ...SEEDED, numRuns: 4 },
    ));
});
