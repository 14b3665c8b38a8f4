import fc from 'fast-check';
import type { Books } from '../../src/services/books/books';
import { shiftMonth } from '../../src/utils/dates';
import { amountOfKobo } from '../../src/utils/money';
import {
  booksOf,
  buy,
  earn,
  enterOpening,
  enterPersonal,
  figure,
  firstYearOf,
  LARGE,
  noteIn,
  PERSON,
  spend,
  trade,
} from './support';

const SEEDED = { seed: 2026, numRuns: 3 };
const MILLION = 100_000_000n;

interface Trial {
  /** Kobo past the limit: below nil under it. */
  past: bigint;
  amount: string;
  /** The same amount in two parts. */
  parts: [string, string];
}

/** Tries a limit in kobo exactly, one kobo either side, and some way either side. */
const around = (limit: bigint, check: (trial: Trial) => Promise<void>) =>
  fc.assert(
    fc.asyncProperty(fc.bigInt(2n, limit / 4n), fc.bigInt(1n, limit / 2n), async (far, first) => {
      for (const past of [-far, -1n, 0n, 1n, far]) {
        const total = limit + past;
        await check({
          past,
          amount: amountOfKobo(total),
          parts: [amountOfKobo(first), amountOfKobo(total - first)],
        });
      }
    }),
    SEEDED,
  );

const isSmall = async (books: Books) => (await firstYearOf(books)).sizeTest!.small;
const isNil = async (books: Books, id: string) => (await figure(books, id)) === '0.00';

describe('a company is small, and an unregistered business exempt from VAT,', () => {
  async function expectSmall(books: Books, small: boolean) {
    expect(await isSmall(books)).toBe(small);
    expect(await isNil(books, 'cit/2026/payable')).toBe(small);
    expect((await noteIn(books, 'vatOutgrown')) === undefined).toBe(small);
  }

  it('with turnover up to ₦100m, whatever it borrows or gets for assets', () =>
    around(100n * MILLION, async ({ past, parts }) => {
      const books = await booksOf({ vatRegistered: false });
      await earn(books, parts[0], { category: 'dividends' });
      await earn(books, parts[1]);
      await earn(books, '50,000,000', { category: 'loan-in' });
      await trade(books, 'land', '5,000,000', '5,000,000');
      await expectSmall(books, past <= 0n);
    }));

  it('with fixed assets up to ₦250m in the register, shares aside', () =>
    around(250n * MILLION, async ({ past, parts }) => {
      const books = await booksOf({ vatRegistered: false });
      await earn(books, '1,000');
      for (const cost of parts) await buy(books, 'land', cost);
      await buy(books, 'shares', '90,000,000');
      await expectSmall(books, past <= 0n);
    }));

  it.each([
    ['turnoverEstimate', 100n],
    ['fixedAssetsTotal', 250n],
  ])('with an entered %s up to its limit', (field, millions) =>
    around(millions * MILLION, async ({ past, amount }) => {
      const books = await booksOf({ vatRegistered: false, [field]: amount });
      await earn(books, '1,000');
      await expectSmall(books, past <= 0n);
    }),
  );
});

test('the other print of the Act is mentioned above ₦50m', () =>
  around(50n * MILLION, async ({ past, amount }) => {
    const books = await booksOf();
    await earn(books, amount);
    expect((await noteIn(books, 'otherPrint')) !== undefined).toBe(past > 0n);
  }));

test('share sales are exempt only under ₦150m of proceeds', () =>
  around(150n * MILLION, async ({ past, parts }) => {
    const books = await booksOf();
    await trade(books, 'shares', parts[0], parts[0]);
    await trade(books, 'shares', parts[1], parts[1], { date: '2026-12-01', sellingCosts: '700' });
    expect(await figure(books, 'cgt/2026/lossCarried')).toBe(past < 0n ? '0.00' : '700.00');
  }));

test('share sales are exempt with gains up to ₦10m, and wholly taxed past it', () =>
  around(10n * MILLION, async ({ past, amount }) => {
    const books = await booksOf();
    await trade(books, 'shares', amountOfKobo(20n * MILLION - past), '30,000,000');
    expect(await figure(books, 'cgt/2026/chargeableGains')).toBe(past <= 0n ? '0.00' : amount);
  }));

test('allowances are cut once exempt income is 10% of turnover', () =>
  around(10n * MILLION, async ({ past, amount }) => {
    const books = await booksOf({ entityType: 'ngo' });
    const trading = amountOfKobo(90n * MILLION - past);
    await earn(books, amount, { category: 'grants' });
    await earn(books, trading);
    // An allowance equal to turnover, so that what is left of it equals the trading income.
    await buy(books, 'vehicle', '400,000,000');
    expect(await figure(books, 'relief/2026/allowanceForYear')).toBe(past < 0n ? '100000000.00' : trading);
  }));

test('donations are allowed up to 10% of the profit after them', () =>
  around(MILLION, async ({ past, parts }) => {
    const books = await booksOf();
    await earn(books, amountOfKobo(11n * MILLION + past));
    for (const part of parts) await spend(books, part, { category: 'donations' });
    expect(await figure(books, 'profit/2026/addBacks')).toBe(amountOfKobo(past > 0n ? past : 0n));
  }));

test('an effective rate under 15% warns, and charges nothing', () =>
  // On a profit of ₦300m the levy is ₦12m, so the floor needs CIT of ₦33m: ₦110m left after losses.
  around(190n * MILLION, async ({ past, amount }) => {
    const books = await booksOf({ etrInScope: true });
    await enterOpening(books, { loss: amount });
    await earn(books, '300,000,000');
    expect((await noteIn(books, 'etrShortfall')) !== undefined).toBe(past > 0n);
    expect(await figure(books, 'cit/2026/payable')).toBe(
      amountOfKobo((450n * MILLION - 3n * past + 5n) / 10n),
    );
  }));

test('rent relief is a fifth of the rent, up to ₦500,000', () =>
  around(MILLION / 2n, async ({ past, amount }) => {
    const books = await booksOf(PERSON);
    await enterPersonal(books, { annualRent: amountOfKobo(5n * (MILLION / 2n + past)) });
    expect(await figure(books, 'pit/2026/rentRelief')).toBe(past > 0n ? '500000.00' : amount);
  }));

test('a salary is left out up to ₦840,000, and wholly counted past it', () =>
  around(84_000_000n, async ({ past, amount }) => {
    const books = await booksOf(PERSON);
    await enterPersonal(books, { salary: amount });
    expect(await figure(books, 'pit/2026/chargeableIncome')).toBe(past > 0n ? amount : '0.00');
  }));

test.each([
  [800_000n, '0', '15'],
  [3_000_000n, '15', '18'],
  [12_000_000n, '18', '21'],
  [25_000_000n, '21', '23'],
  [50_000_000n, '23', '25'],
])('the marginal rate turns at ₦%s from %s to %s', (naira, below, from) =>
  around(naira * 100n, async ({ past, amount }) => {
    const books = await booksOf(PERSON);
    await earn(books, amount);
    expect((await firstYearOf(books)).marginalRate).toBe(past < 0n ? below : from);
  }),
);

test('a farm’s sales are exempt in its 60th month and taxed in its 61st', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 10 }), fc.constantFrom('01', '28'), async (later, day) => {
      const businessStartedOn = `${shiftMonth('2021-02', later)}-${day}`;
      const books = await booksOf({ ...LARGE, sector: 'agriculture', businessStartedOn });
      await earn(books, '700', { category: 'farm-sales', date: `${shiftMonth('2026-01', later)}-28` });
      await earn(books, '300', { category: 'farm-sales', date: `${shiftMonth('2026-02', later)}-01` });
      expect(await figure(books, 'profit/2026/exemptIncome')).toBe('700.00');
      expect(await figure(books, 'cit/2026/tax')).toBe('90.00');
    }),
    { ...SEEDED, numRuns: 8 },
  ));
