import type { StateTotals } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import { STATES } from '../../types/states';
import { sumOfAmounts } from './amounts';
import { EMPLOYER_COSTS } from './contributions';

// prettier-ignore
const SUMMED = [
  'basic', 'housing', 'transport', 'otherAllowances', 'benefitsInKind', 'bonus', 'payAdjustment', 'gross', 'pension',
  'nhf', 'nhis', 'paye', 'payeSettlement', 'deduction', 'afterTaxAdjustment', 'net', ...EMPLOYER_COSTS, 'payeOwed',
  'deductionOwed', 'overDeducted',
] as const;

/** Every amount on a slip. */
export type PayAmounts = Pick<Payslip, (typeof SUMMED)[number]>;

export const sumOfSlips = (slips: readonly PayAmounts[]): PayAmounts =>
  Object.fromEntries(
    SUMMED.map((name) => [name, sumOfAmounts(slips.map((slip) => slip[name]))]),
  ) as PayAmounts;

/** Cash gross and the employer's own contributions. */
export const costToEmployer = (pay: PayAmounts): string =>
  sumOfAmounts([pay.gross, ...EMPLOYER_COSTS.map((name) => pay[name])]);

/** What is owed onwards. Pension and NHIS hold both sides' shares. */
export const owedFrom = (pay: PayAmounts): Omit<StateTotals, 'state' | 'employees'> => ({
  paye: pay.paye,
  pension: sumOfAmounts([pay.pension, pay.employerPension]),
  nhf: pay.nhf,
  nhis: sumOfAmounts([pay.nhis, pay.employerNhis]),
});

/** Staff whose state is missing come last. */
export const totalsByState = (slips: readonly Payslip[]): StateTotals[] =>
  [...STATES, null].flatMap((state) => {
    const residents = slips.filter((slip) => slip.employee.state === state);
    return residents.length === 0
      ? []
      : [{ state, employees: residents.length, ...owedFrom(sumOfSlips(residents)) }];
  });
