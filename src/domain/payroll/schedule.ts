import type { Message, MessageKey } from '../../types/message';
import type { PayrollRun } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import type { FiscalYear } from '../../types/year';
import { calendarYearOf, type Day, type Month, monthOf, shiftMonth } from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';
import { monthsOfYear } from '../years';
import { isBelowNil } from './posting';

type RunStatus = Pick<PayrollRun, 'month' | 'status'>;

/** The month to work on next: the oldest draft, or the one after the last run, or else this one. Null if none is open. */
export function nextRunMonth(
  runs: readonly RunStatus[],
  years: readonly FiscalYear[],
  today: Day,
): Month | null {
  const open = years.filter((year) => year.status === 'open').flatMap(monthsOfYear);
  const draft = runs.find((run) => run.status === 'draft' && open.includes(run.month));
  const last = runs.at(-1);
  const wanted = last ? shiftMonth(last.month, 1) : monthOf(today);
  return draft?.month ?? open.find((month) => month >= wanted) ?? null;
}

function orderWarnings(month: Month, runs: readonly RunStatus[]): Message[] {
  const sameYear = runs.filter((run) => calendarYearOf(run.month) === calendarYearOf(month));
  const earlier = sameYear.filter((run) => run.month < month);
  const previous = shiftMonth(month, -1);
  const skipped =
    earlier.find((run) => run.status === 'draft')?.month ??
    (earlier.length > 0 && earlier.at(-1)?.month !== previous ? previous : undefined);
  const later = sameYear.findLast((run) => run.month > month && run.status === 'locked')?.month;
  return [
    ...(skipped ? [{ key: 'payroll.warning.earlierOpen', values: { month: skipped } } as const] : []),
    ...(later ? [{ key: 'payroll.warning.laterLocked', values: { month: later } } as const] : []),
  ];
}

const SLIP_WARNINGS: [MessageKey, (slip: Payslip) => boolean][] = [
  ['payroll.warning.belowNil', isBelowNil],
  ['payroll.warning.noState', (slip) => slip.employee.state === null],
  ['payroll.warning.unsettled', (slip) => slip.working.unsettled !== null],
  ['payroll.warning.owed', (slip) => slip.payeOwed !== NIL_AMOUNT || slip.deductionOwed !== NIL_AMOUNT],
];

/** What to know before locking a draft, since none of it can be put right in that run afterwards. */
export function draftWarnings(
  month: Month,
  slips: readonly Payslip[],
  runs: readonly RunStatus[],
): Message[] {
  return [
    ...orderWarnings(month, runs),
    ...SLIP_WARNINGS.flatMap(([key, applies]): Message[] => {
      const affected = slips.filter(applies);
      return affected[0]
        ? [{ key, values: { count: affected.length, name: affected[0].employee.name } }]
        : [];
    }),
  ];
}
