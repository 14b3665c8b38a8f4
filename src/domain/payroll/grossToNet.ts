import type { Employee, PayTerms } from '../../types/employee';
import { type Extras, NO_EXTRAS } from '../../types/payrollRun';
import type { PayeWorking, Payslip, SlipHistory } from '../../types/payslip';
import type { Rules } from '../../types/rules';
import { daysInMonth, type Month, monthNumberOf } from '../../utils/dates';
import {
  atLeastNil,
  lesserOf,
  type Money,
  money,
  type MoneyLike,
  NIL,
  NIL_AMOUNT,
  roundToKobo,
  toAmount,
} from '../../utils/money';
import { sumOfAmounts } from './amounts';
import { cashPayOf, monthlyContributions } from './contributions';
import { monthShare, oneOffPayIn, reliefsOf, yearBefore, yearTaxer } from './paye';

/** A slip without the names on it. */
// prettier-ignore
export type PayFigures = Omit<
  Payslip,
  'id' | 'runId' | 'employeeId' | 'month' | 'ruleVersion' | 'note' | 'employee' | 'employer' | 'monthlyPay' | 'bands'
>;

export interface PayMonth {
  month: Month;
  daysEmployed: number;
  extras: Extras;
  /** The employee's locked slips in the same calendar year. */
  history: readonly SlipHistory[];
  earlierPay: Employee['earlierPay'];
}

/** A whole month with nothing special in it, for quoting pay outside any run. */
export const ORDINARY_MONTH: PayMonth = {
  month: '2026-01',
  daysEmployed: 31,
  extras: NO_EXTRAS,
  history: [],
  earlierPay: null,
};

/** Takes PAYE and then the after-tax amounts from what the contributions left, and stops at nil. */
function takeFromPay(
  afterContributions: Money,
  paye: { due: Money; ordinary: Money },
  extras: Extras,
): Pick<
  PayFigures,
  'paye' | 'payeSettlement' | 'payeOwed' | 'deduction' | 'afterTaxAdjustment' | 'deductionOwed' | 'net'
> {
  const givenBack = atLeastNil(extras.afterTaxAdjustment);
  const toTakeBack = givenBack.minus(extras.afterTaxAdjustment);
  const available = afterContributions.plus(givenBack);
  let left = available;
  const take = (wanted: MoneyLike): Money => {
    const taken = lesserOf(wanted, atLeastNil(left));
    left = left.minus(taken);
    return taken;
  };
  const [payeTaken, takenBack, deduction] = [take(paye.due), take(toTakeBack), take(extras.deduction)];
  return {
    paye: toAmount(payeTaken),
    payeSettlement: toAmount(payeTaken.minus(lesserOf(paye.ordinary, atLeastNil(available)))),
    payeOwed: toAmount(paye.due.minus(payeTaken)),
    deduction: toAmount(deduction),
    afterTaxAdjustment: toAmount(givenBack.minus(takenBack)),
    deductionOwed: toAmount(toTakeBack.minus(takenBack).plus(extras.deduction).minus(deduction)),
    net: toAmount(left),
  };
}

/** One employee's month. Each line is rounded once, and the totals are sums of the rounded lines. */
export function grossToNet(terms: PayTerms, rules: Rules, payMonth: PayMonth): PayFigures {
  const { month, daysEmployed, extras, history } = payMonth;
  const days = daysInMonth(month);
  const line = (monthly: MoneyLike): string =>
    toAmount(daysEmployed === days ? monthly : money(monthly).times(daysEmployed).div(days));

  const monthly = monthlyContributions(terms, rules.payroll);
  const lines = {
    basic: line(terms.basic),
    housing: line(terms.housing),
    transport: line(terms.transport),
    otherAllowances: line(terms.otherAllowances),
    benefitsInKind: line(terms.benefitsInKind),
    bonus: extras.bonus,
    payAdjustment: extras.payAdjustment,
    pension: line(monthly.pension),
    nhf: line(monthly.nhf),
    nhis: line(monthly.nhis),
    employerPension: line(monthly.employerPension),
    employerNhis: line(monthly.employerNhis),
    nsitf: line(monthly.nsitf),
    itf: line(monthly.itf),
  };
  const oneOffPay = sumOfAmounts([extras.bonus, extras.payAdjustment]);
  const gross = sumOfAmounts([cashPayOf(lines), oneOffPay]);
  const contributions = money(sumOfAmounts([lines.pension, lines.nhf, lines.nhis]));

  const reliefs = reliefsOf(terms, rules.pit);
  const taxYear = yearTaxer(reliefs, rules.pit);
  const annualPay = money(cashPayOf(terms)).plus(terms.benefitsInKind).times(12);
  const annualContributions = monthly.pension.plus(monthly.nhf).plus(monthly.nhis).times(12);
  const regular = taxYear(annualPay, annualContributions);
  const working: PayeWorking = { ...reliefs, regular, oneOff: null, settlement: null, unsettled: null };

  let oneOffTax = NIL;
  if (oneOffPay !== NIL_AMOUNT) {
    const earlier = oneOffPayIn(history);
    const taxBefore = taxYear(annualPay.plus(earlier), annualContributions).tax;
    const taxAfter = taxYear(annualPay.plus(earlier).plus(oneOffPay), annualContributions).tax;
    working.oneOff = { earlier, taxBefore, taxAfter };
    oneOffTax = money(taxAfter).minus(taxBefore);
  }
  const ordinary = roundToKobo(monthShare(regular.tax, payMonth).plus(oneOffTax));

  let due = ordinary;
  if (monthNumberOf(month) === 12) {
    const before = yearBefore(month, history, payMonth.earlierPay);
    if ('missingMonths' in before) {
      working.unsettled = before;
    } else {
      const yearPay = money(before.pay).plus(gross).plus(lines.benefitsInKind);
      const year = taxYear(yearPay, contributions.plus(before.contributions));
      working.settlement = { ...year, deducted: before.paye };
      due = roundToKobo(year.tax).minus(before.paye);
    }
  }

  return {
    daysEmployed,
    ...lines,
    gross,
    ...takeFromPay(
      money(gross).minus(contributions),
      { due: atLeastNil(due), ordinary: atLeastNil(ordinary) },
      extras,
    ),
    overDeducted: toAmount(atLeastNil(due.negated())),
    working,
  };
}
