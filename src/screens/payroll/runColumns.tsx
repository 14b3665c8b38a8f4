import type { Column } from '../../components';
import { sumOfAmounts } from '../../domain/payroll/amounts';
import { type PayAmounts, sumOfSlips } from '../../domain/payroll/totals';
import type { Translate } from '../../types/message';
import type { Payslip } from '../../types/payslip';
import { money, naira, NIL_AMOUNT, toAmount } from '../../utils/money';
import { PersonCell } from './PersonCell';
import { slipPills } from './pills';

type Step = [heading: string, amount: (pay: PayAmounts) => string];
const CONTRIBUTIONS = ['pension', 'nhf', 'nhis'] as const;

/** The steps from gross to net. `brief` makes one of the three contributions. */
function stepsOf(t: Translate, brief = false): Step[] {
  const contributions: Step[] = brief
    ? [[t('payroll.run.contributions'), (pay) => sumOfAmounts(CONTRIBUTIONS.map((name) => pay[name]))]]
    : CONTRIBUTIONS.map((name) => [t(`payroll.line.${name}`), (pay) => pay[name]]);
  return [
    [t('payroll.line.gross'), (pay) => pay.gross],
    ...contributions,
    [t('payroll.line.paye'), (pay) => pay.paye],
    [t('payroll.run.afterTax'), (pay) => toAmount(money(pay.deduction).minus(pay.afterTaxAdjustment))],
  ];
}

/** The gross-to-net table, in full and in brief. A step that is nil for everyone is left out. */
export function runColumns(
  slips: readonly Payslip[],
  t: Translate,
): Record<'columns' | 'fewerColumns', Column<Payslip>[]> {
  const totals = sumOfSlips(slips);
  const table = (steps: Step[]): Column<Payslip>[] => [
    {
      title: t('roster.employee'),
      width: 140,
      grow: 6,
      total: t('common.total'),
      render: (slip) => <PersonCell person={slip.employee} pills={slipPills(slip, t)} />,
    },
    ...steps
      .filter(([, amount]) => slips.some((slip) => amount(slip) !== NIL_AMOUNT))
      .map(([title, amount]) => ({ title, amount, total: amount(totals) })),
    { title: t('payroll.line.net'), amount: (slip) => slip.net, total: totals.net },
  ];
  return { columns: table(stepsOf(t)), fewerColumns: table(stepsOf(t, true)) };
}

/** The same steps as words, for a card. */
export const stepsText = (slip: Payslip, t: Translate): string =>
  stepsOf(t)
    .filter(([, amount]) => amount(slip) !== NIL_AMOUNT)
    .map(([title, amount]) => `${title} ${naira(amount(slip))}`)
    .join('\n');
