import { Refusal } from '../../types/message';
import type { LockValues } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import * as stored from '../../types/stored';
import { BLANK_TRANSACTION, transactionForm, type TransactionValues } from '../../types/transaction';
import { lastDayOf, type Month, monthText } from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';
import { costToEmployer, type PayAmounts } from './totals';

/** Only a negative pay adjustment, or contribution rates above 100% in all, can bring a slip to this. */
export const isBelowNil = (slip: Payslip): boolean => slip.net.startsWith('-') || slip.gross.startsWith('-');

export function refuseBelowNil(slips: readonly Payslip[], field?: string): void {
  const short = slips.find(isBelowNil);
  if (short) throw new Refusal('payroll.faults.belowNil', { name: short.employee.name }, { field });
}

/** The ledger entries that locking posts: the month's cost, and the net pay. A nil one is left out. */
export function postingsFor(
  month: Month,
  totals: PayAmounts,
  { netPay, paidOn }: LockValues,
): TransactionValues[] {
  const postings = [
    { category: 'payroll', description: `Payroll for ${monthText(month)}`, amount: costToEmployer(totals) },
    { category: 'net-pay', description: `Net pay for ${monthText(month)}`, amount: totals.net },
  ].filter(({ amount }) => amount !== NIL_AMOUNT);

  return postings.map(({ amount, ...names }) => {
    if (!stored.amount.safeParse(amount).success) throw new Refusal('payroll.faults.tooLarge');
    // A total may pass the limit on typed amounts, so it is set after the form has filled in the rest.
    const blank = transactionForm.parse({
      ...BLANK_TRANSACTION,
      ...names,
      date: lastDayOf(month),
      amount: '1',
    });
    return { ...blank, amount, paid: netPay !== 'fromBank', paidOn };
  });
}
