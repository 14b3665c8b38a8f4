import fc from 'fast-check';
import { readAmountCell } from '../../src/domain/import/amountCell';
import { createDateReader } from '../../src/domain/import/dateCell';
import { splitCash } from '../../src/domain/ledger/workBack';
import { isDay } from '../../src/utils/dates';
import { amountOfKobo, koboOf, money } from '../../src/utils/money';

const SEEDED = { seed: 2027, numRuns: 2000 };
const madeOf = (pieces: string[]) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 12 }).map((some) => some.join(''));

describe('an amount', () => {
  test('known fault 1: a thousands comma is no decimal point, and a naira sign drops nothing', () => {
    expect(['18,000', '₦2,400.00', 'NGN 950.50'].map((cell) => readAmountCell(cell))).toEqual([
      1800000n,
      240000n,
      95050n,
    ]);
  });

  test('known fault 2: one decimal digit is tens of kobo', () => {
    expect(readAmountCell('₦7,310.4')).toBe(731040n);
  });

  test('known fault 3: continental separators are read only when the user says so', () => {
    expect(['1.250,50', '12,5', '1.250'].map((cell) => readAmountCell(cell))).toEqual(
      Array(3).fill('unreadable'),
    );
    expect(['1.250,50', '12,5', '1.250'].map((cell) => readAmountCell(cell, 'comma'))).toEqual([
      125050n,
      1250n,
      125000n,
    ]);
  });

  test('known fault 4: brackets are a minus', () => {
    expect(readAmountCell('(7,500.00)')).toBe(-750000n);
  });

  test.each([
    ['N5,000', 500000n], ['-₦50', -5000n], ['₦-50', -5000n], ['(NGN 1,000.00)', -100000n], ['50.00-', -5000n],
    ['−50.00', -5000n], ['+9,500.00', 950000n], ['50.00DR', -5000n], ['50.00 Cr.', 5000n], ['DR 50', -5000n],
    ['1\u00A0250.50', 125050n], ['?2,400.00', 240000n], ['1.392825E+5', 13928250n], ['1025.0999999999999', 102510n],
    ['１２３', 12300n], ['.5', 50n], ['999999999999999.99', 99999999999999999n], ['--', 'blank'], ['₦ -', 'blank'],
    ['$50.00', 'unreadable'], ['USD 50', 'unreadable'], ['12.3456', 'unreadable'], ['1,23,456', 'unreadable'],
    ['#VALUE!', 'unreadable'], ['1000000000000000', 'unreadable'], ['-50 CR', 'unreadable'], ['NaN', 'unreadable'],
  ])('%s', (cell, expected) => expect(readAmountCell(cell)).toBe(expected)); // prettier-ignore

  test('survives any way of writing it', () => {
    const forms = fc.constantFrom('-#', '(#)', '-₦#', 'NGN -#', '# DR', '#-');
    const check = (kobo: bigint, form: string, isGrouped: boolean) => {
      const whole = (kobo / 100n).toLocaleString('en', { useGrouping: isGrouped });
      expect(readAmountCell(form.replace('#', `${whole}.${`${kobo % 100n}`.padStart(2, '0')}`))).toBe(-kobo);
    };
    fc.assert(fc.property(fc.bigInt(1n, 10n ** 17n - 1n), forms, fc.boolean(), check), SEEDED);
  });

  test('is never a crash, whatever the text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), madeOf([...'019.,-+() eEN₦', 'DR', '000']));
    fc.assert(
      fc.property(text, fc.constantFrom('point', 'comma'), (cell, mark) =>
        /^(-?\d{1,17}|blank|unreadable)$/.test(`${readAmountCell(cell, mark)}`),
      ),
      SEEDED,
    );
  });
});

describe('a date', () => {
  const read = createDateReader();

  test.each([
    '2026-03-25', '2026/3/25', '20260325', '2026-03-25T23:59:59.000Z', '2026-03-25 00:20:05+01:00', '25/03/2026', ' 25.03.26',
    '25-03-2026 7:50:49', '25-MAR-26', '25 March 2026', '25Mar2026', '25th March, 2026', 'Wed, 25 Mar 2026 10:02',
    'March 25, 2026', 'Mar 25th, 2026 08:00:00 PM', '46106', '46106.99998842593', '２５/０３/２０２６',
  ])('%s', (cell) => expect(read(cell).dayFirst).toBe('2026-03-25')); // prettier-ignore

  test.each(['31/02/2026', '2026-13-01', '25 Marsh 2026', '2026', 'Total', '25/03', '1250.00'])(
    '%s is none',
    (cell) => expect(read(cell)).toEqual({ dayFirst: null, monthFirst: null }),
  );

  test('has both readings where it could be either', () => {
    expect(read('06/01/2026 06:19:00 AM')).toEqual({ dayFirst: '2026-01-06', monthFirst: '2026-06-01' });
  });

  test('is a real day or nothing, whatever the text', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      madeOf([...'0139/-.: T', '2026', '31', 'Feb', 'PM']),
    );
    fc.assert(
      fc.property(text, (cell) => Object.values(read(cell)).every((day) => day === null || isDay(day))),
      SEEDED,
    );
  });
});

describe('working back from cash', () => {
  test.each([
    ['537500.00', '7.5', '0', false, ['500000.00', '37500.00', '0.00']],
    ['1000.00', '7.5', '0', false, ['930.23', '69.77', '0.00']],
    ['1025000.00', '7.5', '5', false, ['1000000.00', '75000.00', '50000.00']],
    ['950000.00', '7.5', '5', true, ['1000000.00', '75000.00', '50000.00']],
    ['900.00', '0', '10', false, ['1000.00', '0.00', '100.00']],
  ])('%s with VAT %s and WHT %s', (cash, vatRate, whtRate, vatWithheld, expected) => {
    expect(Object.values(splitCash(cash, { vatRate, whtRate, vatWithheld })!)).toEqual(expected);
  });

  test('has no answer when all of the value is withheld', () => {
    expect(splitCash('100.00', { vatRate: '0', whtRate: '100', vatWithheld: false })).toBeNull();
  });

  test('always gives the cash back, with each tax within two kobo of its rate', () => {
    const terms = fc.record({
      vatRate: fc.constantFrom('0', '7.5', '12.5'),
      whtRate: fc.constantFrom('0', '2', '2.5', '5', '10', '20'),
      vatWithheld: fc.boolean(),
    });
    const sums = fc.oneof(fc.bigInt(1n, 5000n), fc.bigInt(1n, 10n ** 16n));
    fc.assert(
      fc.property(sums, terms, (cash, given) => {
        const { amount, vatAmount, whtAmount } = splitCash(amountOfKobo(cash), given)!;
        expect(koboOf(amount) + (given.vatWithheld ? 0n : koboOf(vatAmount)) - koboOf(whtAmount)).toBe(cash);
        for (const [tax, rate] of [
          [vatAmount, given.vatRate],
          [whtAmount, given.whtRate],
        ] as const) {
          expect(money(tax).isNeg()).toBe(false);
          expect(money(amount).times(rate).div(100).minus(tax).abs().lt('0.02')).toBe(true);
        }
      }),
      SEEDED,
    );
  });
});
