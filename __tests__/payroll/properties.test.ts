import fc from 'fast-check';
import { buildEmployee } from '../../src/domain/payroll/employment';
import { grossToNet, ORDINARY_MONTH } from '../../src/domain/payroll/grossToNet';
import { draftSlips } from '../../src/domain/payroll/run';
import { slipLines } from '../../src/domain/payroll/slipLines';
import { termsForNet } from '../../src/domain/payroll/wantedNet';
import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import type { Company } from '../../src/types/company';
import { employeeForm } from '../../src/types/employee';
import { type Payslip, payslipSchema } from '../../src/types/payslip';
import { amountOfKobo, koboOf } from '../../src/utils/money';
import { ADA } from './support';

const SEEDED = { seed: 5, numRuns: 150 };
const profile = {
  company: { name: 'Ọjà Foods Ltd', taxId: null, address: '' } as Company,
  ruleVersions: [
    { id: '1', sequence: 1, version: 'v1', effectiveFrom: '2026-01-01', createdAt: '', rules: DEFAULT_RULES },
  ],
};

const upTo = (naira: bigint) => fc.bigInt(0n, naira * 100n).map(amountOfKobo);
const sometimes = (amount: fc.Arbitrary<string>) =>
  fc.oneof({ arbitrary: fc.constant('0.00'), weight: 2 }, amount);
const anyBasic = fc.oneof(upTo(90_000n), upTo(900_000n), upTo(9_000_000n), upTo(99_999_999_999_999n));
const anyTerms = fc.record({
  basic: anyBasic,
  housing: sometimes(upTo(400_000n)),
  transport: sometimes(upTo(90_000n)),
  otherAllowances: sometimes(upTo(90_000n)),
  benefitsInKind: sometimes(upTo(900_000n)),
  annualRent: sometimes(upTo(4_000_000n)),
  homeLoanInterest: sometimes(upTo(900_000n)),
  lifePremium: sometimes(upTo(200_000n)),
  pensionOptIn: fc.boolean(),
  nhfOptIn: fc.boolean(),
  nhisOptIn: fc.boolean(),
});
const anyMonth = fc.record({
  rise: fc.option(anyBasic, { freq: 2 }),
  bonus: sometimes(upTo(3_000_000n)),
  deduction: sometimes(upTo(300_000n)),
  payAdjustment: sometimes(upTo(50_000n)),
  afterTaxAdjustment: sometimes(fc.bigInt(-9_000_000n, 9_000_000n).map(amountOfKobo)),
});
const anyYear = fc.record({
  terms: anyTerms,
  start: fc.record({ month: fc.integer({ min: 1, max: 12 }), day: fc.integer({ min: 1, max: 28 }) }),
  earlier: fc.record({
    earlierGross: upTo(5_000_000n),
    earlierContributions: upTo(300_000n),
    earlierPaye: upTo(600_000n),
  }),
  months: fc.array(anyMonth, { minLength: 12, maxLength: 12 }),
});
type Year = typeof anyYear extends fc.Arbitrary<infer Value> ? Value : never;

const two = (value: number) => String(value).padStart(2, '0');

function slipsOf({ terms, start, earlier, months }: Year): Payslip[] {
  const startedOn = `2026-${two(start.month)}-${two(start.day)}`;
  let employee = buildEmployee(
    'ada',
    employeeForm.parse({ ...ADA, ...terms, ...earlier, earlierYear: '2026', startedOn }),
  );
  const history: Payslip[] = [];
  months.forEach(({ rise, ...given }, index) => {
    if (index + 1 < start.month) return;
    const month = `2026-${two(index + 1)}`;
    employee = { ...employee, basic: rise ?? employee.basic };
    const extras = [{ ...given, id: month, runId: month, employeeId: 'ada', note: '' }];
    history.push(
      ...draftSlips({ run: { id: month, month }, profile, employees: [employee], extras, history }),
    );
  });
  return history;
}

const sum = (...amounts: string[]) => amounts.reduce((total, amount) => total + koboOf(amount), 0n);

/** The Act's table of the tax at the foot of each band, worked in hundredths of a kobo with none of the app's code. */
function actTax(chargeable: bigint): bigint {
  const naira = 10_000n;
  const table = [
    [50_000_000n, 10_430_000n, 25n],
    [25_000_000n, 4_680_000n, 23n],
    [12_000_000n, 1_950_000n, 21n],
    [3_000_000n, 330_000n, 18n],
    [800_000n, 0n, 15n],
  ] as const;
  const [foot, below, rate] = table.find(([from]) => chargeable > from * naira) ?? [0n, 0n, 0n];
  return (below * naira * 100n + (chargeable - foot * naira) * rate + 5_000n) / 10_000n;
}

test('every slip adds up, stays at or above nil, and can be stored', () => {
  fc.assert(
    fc.property(anyYear, (year) => {
      for (const slip of slipsOf(year)) {
        const { basic, housing, transport, otherAllowances, bonus, payAdjustment, gross, net } = slip;
        expect(sum(basic, housing, transport, otherAllowances, bonus, payAdjustment)).toBe(sum(gross));
        expect(sum(net, slip.pension, slip.nhf, slip.nhis, slip.paye, slip.deduction)).toBe(
          sum(gross, slip.afterTaxAdjustment),
        );
        const { earnings, deductions } = slipLines(slip);
        expect(sum(...earnings.map(({ amount }) => amount))).toBe(sum(gross));
        expect(sum(net, ...deductions.map(({ amount }) => amount))).toBe(sum(gross));
        expect(sum(net) >= 0n).toBe(true);
        expect(payslipSchema.safeParse(slip).error).toBeUndefined();
      }
    }),
    SEEDED,
  );
});

test('a fully known year’s PAYE equals the year’s tax, unless it was already over-deducted', () => {
  const outcomes = new Set<boolean>();
  fc.assert(
    fc.property(anyYear, (year) => {
      const { terms, earlier } = year;
      const slips = slipsOf(year);
      const december = slips.at(-1)!;
      const before = (amount: string) => (year.start.month === 1 ? 0n : sum(amount));
      const pay =
        before(earlier.earlierGross) + sum(...slips.flatMap((slip) => [slip.gross, slip.benefitsInKind]));
      const contributions =
        before(earlier.earlierContributions) +
        sum(...slips.flatMap((slip) => [slip.pension, slip.nhf, slip.nhis]));
      const rentRelief = 20n * (sum(terms.annualRent) < 250_000_000n ? sum(terms.annualRent) : 250_000_000n);
      const chargeable =
        100n * (pay - contributions - sum(terms.homeLoanInterest, terms.lifePremium)) - rentRelief;
      const tax = pay <= 84_000_000n ? 0n : actTax(chargeable);

      const toNovember = before(earlier.earlierPaye) + sum(...slips.slice(0, -1).map((slip) => slip.paye));
      outcomes.add(toNovember > tax);
      if (toNovember > tax)
        expect([december.paye, sum(december.overDeducted)]).toEqual(['0.00', toNovember - tax]);
      else expect(toNovember + sum(december.paye, december.payeOwed)).toBe(tax);
    }),
    SEEDED,
  );
  expect(outcomes.size).toBe(2);
});

test('pay worked back from a wanted net gives that net', () => {
  fc.assert(
    fc.property(anyTerms, fc.bigInt(1n, 900_000_000n), (terms, wanted) => {
      const found = termsForNet(terms, amountOfKobo(wanted), DEFAULT_RULES)!;
      const over = koboOf(grossToNet(found, DEFAULT_RULES, ORDINARY_MONTH).net) - wanted;
      expect([0n, 1n]).toContain(over);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});
