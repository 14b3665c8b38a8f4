import type { Message } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import { daysInMonth } from '../../utils/dates';
import { koboOf, money, NIL_AMOUNT, toAmount } from '../../utils/money';
import { cashPayOf } from './contributions';
import { isSamePay } from './employment';

export interface PayChange {
  employeeId: string;
  name: string;
  reasons: Message[];
  netChange: string;
}

const ONE_OFF_LINES = [
  'bonus',
  'payAdjustment',
  'deduction',
  'afterTaxAdjustment',
  'payeSettlement',
] as const;
const isPartMonth = (slip: Payslip): boolean => slip.daysEmployed < daysInMonth(slip.month);

function reasonsBetween(before: Payslip, after: Payslip): Message[] {
  const reasons: Message[] = [];
  const [from, to] = [cashPayOf(before.monthlyPay), cashPayOf(after.monthlyPay)];
  if (from !== to) reasons.push({ key: 'payroll.change.pay', values: { from, to } });
  else if (!isSamePay(before.monthlyPay, after.monthlyPay)) reasons.push({ key: 'payroll.change.split' });
  if (isPartMonth(after))
    reasons.push({ key: 'payroll.change.partMonth', values: { count: after.daysEmployed } });
  else if (isPartMonth(before)) reasons.push({ key: 'payroll.change.fullMonth' });
  for (const line of ONE_OFF_LINES.filter((name) => before[name] !== after[name])) {
    const state = after[line] === NIL_AMOUNT ? 'gone' : 'now';
    reasons.push({ key: `payroll.change.${line}.${state}`, values: { amount: after[line] } });
  }
  if (reasons.length === 0 && before.net !== after.net) {
    reasons.push({
      key: before.ruleVersion === after.ruleVersion ? 'payroll.change.terms' : 'payroll.change.rules',
    });
  }
  // Whoever checks a run must see that money is going somewhere new.
  if (before.employee.bankAccount !== after.employee.bankAccount)
    reasons.push({ key: 'payroll.change.account' });
  return reasons;
}

/** Who is new, who is gone, and whose pay differs from the run before, with why. The largest move comes first. */
export function changesBetween(before: readonly Payslip[], after: readonly Payslip[]): PayChange[] {
  const earlier = new Map(before.map((slip) => [slip.employeeId, slip]));
  const present = new Set(after.map((slip) => slip.employeeId));
  const change = (slip: Payslip, reasons: Message[], netChange: string): PayChange => ({
    employeeId: slip.employeeId,
    name: slip.employee.name,
    reasons,
    netChange,
  });
  const size = ({ netChange }: PayChange): bigint => koboOf(netChange.replace('-', ''));
  return [
    ...before
      .filter((slip) => !present.has(slip.employeeId))
      .map((slip) => change(slip, [{ key: 'payroll.change.absent' }], toAmount(money(slip.net).negated()))),
    ...after.flatMap((slip) => {
      const last = earlier.get(slip.employeeId);
      if (!last) return [change(slip, [{ key: 'payroll.change.joined' }], slip.net)];
      const reasons = reasonsBetween(last, slip);
      return reasons.length > 0 ? [change(slip, reasons, toAmount(money(slip.net).minus(last.net)))] : [];
    }),
  ].sort((a, b) => Number(size(b) - size(a)));
}
