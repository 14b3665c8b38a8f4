import type { Column } from '../../components';
import type { PayAmounts } from '../../domain/payroll/totals';
import type { Translate } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import { money, naira, NIL_AMOUNT, toAmount } from '../../utils/money';
import { PersonCell } from './PersonCell';
import { slipPills } from './pills';

/** The steps from gross to net, each with its heading and its amount on a slip. */
const stepsOf = (t: Translate): [string, (pay: PayAmounts) => string][] => [
  [t('payroll.line.gross'), (pay) => pay.gross],
  [t('payroll.line.pension'), (pay) => pay.pension],
  [t('payroll.line.nhf'), (pay) => pay.nhf],
  [t('payroll.line.nhis'), (pay) => pay.nhis],
  [t('payroll.line.paye'), (pay) => pay.paye],
  [t('payroll.run.afterTax'), (pay) => toAmount(money(pay.deduction).minus(pay.afterTaxAdjustment))],
];

/** The gross-to-net table. A step that is nil for everyone is left out. */
export const runColumns = (
  slips: readonly Payslip[],
  totals: PayAmounts,
  t: Translate,
): Column<Payslip>[] => [
  {
    title: t('roster.employee'),
    width: 130,
    grow: 6,
    total: t('common.total'),
    render: (slip) => <PersonCell person={slip.employee} pills={slipPills(slip, t)} />,
  },
  ...stepsOf(t)
    .filter(([, amount]) => slips.some((slip) => amount(slip) !== NIL_AMOUNT))
    .map(([title, amount]) => ({ title, amount, width: 80, total: amount(totals) })),
  { title: t('payroll.line.net'), amount: (slip) => slip.net, total: totals.net },
];

/** The same steps as words, for a card. */
export const stepsText = (slip: Payslip, t: Translate): string =>
  stepsOf(t)
    .filter(([, amount]) => amount(slip) !== NIL_AMOUNT)
    .map(([title, amount]) => `${title} ${naira(amount(slip))}`)
    .join('\n');
