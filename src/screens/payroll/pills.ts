import type { PillProps } from '../../components';
import { isBelowNil } from '../../domain/payroll/posting';
import type { RosterLine } from '../../domain/payroll/roster';
import { isUnderOldLaw } from '../../domain/payroll/run';
import type { Translate } from '../../types/message';
import type { PayrollRun } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import { daysInMonth } from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';

const shown = (pills: (PillProps | false)[]): PillProps[] => pills.filter((pill) => pill !== false);

export function rosterPills({ employee, standing, missing, onStaff }: RosterLine, t: Translate): PillProps[] {
  const date = (standing === 'starting' ? employee.startedOn : employee.leftOn) ?? '';
  return shown([
    standing !== 'current' && {
      label: t(`roster.standing.${standing}`, { date }),
      tone: onStaff ? 'info' : 'neutral',
    },
    missing.length > 0 && { label: t('roster.missingCount', { count: missing.length }), tone: 'warning' },
  ]);
}

export const runPills = ({ status, month }: PayrollRun, t: Translate): PillProps[] =>
  shown([
    status === 'locked'
      ? { label: t('payroll.status.locked'), tone: 'success', icon: 'lock' }
      : { label: t('payroll.status.draft'), tone: 'warning', icon: 'edit-2' },
    isUnderOldLaw(month) && { label: t('payroll.oldLaw'), tone: 'danger' },
  ]);

export function slipPills(slip: Payslip, t: Translate): PillProps[] {
  const has = (...amounts: string[]): boolean => amounts.some((amount) => amount !== NIL_AMOUNT);
  const days = { days: slip.daysEmployed, of: daysInMonth(slip.month) };
  return shown([
    days.days < days.of && { label: t('payroll.pill.partMonth', days), tone: 'info' },
    has(slip.bonus) && { label: t('payroll.line.bonus'), tone: 'accent' },
    has(slip.payAdjustment, slip.afterTaxAdjustment) && { label: t('payroll.pill.adjusted'), tone: 'accent' },
    slip.working.settlement !== null && { label: t('payroll.pill.settled'), tone: 'success' },
    slip.working.unsettled !== null && { label: t('payroll.pill.unsettled'), tone: 'warning' },
    has(slip.payeOwed, slip.deductionOwed) && { label: t('payroll.pill.owed'), tone: 'warning' },
    isBelowNil(slip) && { label: t('payroll.pill.belowNil'), tone: 'danger' },
  ]);
}
