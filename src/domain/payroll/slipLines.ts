import type { Message } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import { money, NIL_AMOUNT, toAmount } from '../../utils/money';
import { EMPLOYER_COSTS } from './contributions';
import type { PayAmounts } from './totals';

/** Its label is `payroll.line.<id>`. */
export interface SlipLine {
  id: keyof PayAmounts;
  amount: string;
}

export interface SlipLines {
  /** These add up to the gross. */
  earnings: SlipLine[];
  /** The gross less these is the net, so money given back after tax is negative here. */
  deductions: SlipLine[];
  employerCosts: SlipLine[];
}

/** The lines that a slip, or a sum of slips, shows. Nil ones are left out, apart from basic pay and PAYE. */
export function slipLines(pay: PayAmounts): SlipLines {
  const amounts: PayAmounts = {
    ...pay,
    paye: toAmount(money(pay.paye).minus(pay.payeSettlement)),
    afterTaxAdjustment: toAmount(money(pay.afterTaxAdjustment).negated()),
  };
  const linesOf = (ids: readonly SlipLine['id'][]): SlipLine[] =>
    ids
      .map((id) => ({ id, amount: amounts[id] }))
      .filter(({ id, amount }) => amount !== NIL_AMOUNT || id === 'basic' || id === 'paye');
  return {
    earnings: linesOf(['basic', 'housing', 'transport', 'otherAllowances', 'bonus', 'payAdjustment']),
    deductions: linesOf([
      'pension',
      'nhf',
      'nhis',
      'paye',
      'payeSettlement',
      'deduction',
      'afterTaxAdjustment',
    ]),
    employerCosts: linesOf(EMPLOYER_COSTS),
  };
}

/** What a slip must say beside its figures. */
export function slipRemarks(slip: Payslip): Message[] {
  const remarks: Message[] = (['benefitsInKind', 'payeOwed', 'deductionOwed', 'overDeducted'] as const)
    .filter((name) => slip[name] !== NIL_AMOUNT)
    .map((name) => ({ key: `payroll.remark.${name}`, values: { amount: slip[name] } }));
  const { settlement, unsettled } = slip.working;
  if (settlement)
    remarks.push({ key: 'payroll.remark.settled', values: { amount: toAmount(settlement.tax) } });
  const [month] = unsettled?.missingMonths ?? [];
  if (unsettled && month) {
    remarks.push({
      key: 'payroll.remark.monthsMissing',
      values: { month, count: unsettled.missingMonths.length },
    });
  }
  if (unsettled?.earlierPayUnknown) remarks.push({ key: 'payroll.remark.earlierPayUnknown' });
  return remarks;
}
