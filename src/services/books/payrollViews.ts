import { changesBetween, type PayChange } from '../../domain/payroll/changes';
import { rosterLine, type RosterLine } from '../../domain/payroll/roster';
import { draftWarnings, nextRunMonth } from '../../domain/payroll/schedule';
import { type PayAmounts, sumOfSlips } from '../../domain/payroll/totals';
import { rulesOn } from '../../domain/rules/versions';
import type { Employee } from '../../types/employee';
import type { Message } from '../../types/message';
import type { PayExtras, PayrollRun } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import { lastDayOf, type Month, monthOf } from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';
import {
  countWageEntries,
  extrasOfRun,
  lastPaidMonth,
  postedAmounts,
  slipsFor,
} from '../database/payrollQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { rosterIn } from './employees';
import { type RunSlips, runSlipsIn } from './payslips';
import { profileIn } from './profile';

/** What each payroll screen reads, in one call. */

async function rosterLinesOf(
  repo: Repository,
  books: Books,
  employees: readonly Employee[],
): Promise<RosterLine[]> {
  const today = books.today();
  const { rules } = rulesOn((await profileIn(repo)).ruleVersions, lastDayOf(monthOf(today)));
  return employees.map((employee) => rosterLine(employee, rules, today));
}

export interface PayrollHome {
  lines: RosterLine[];
  /** A full month for everyone on the staff. */
  monthly: PayAmounts;
  next: { month: Month; started: boolean } | null;
}

export const loadPayrollHome = (books: Books): Promise<PayrollHome> =>
  books.read(async (repo) => {
    const lines = await rosterLinesOf(repo, books, await rosterIn(repo));
    const runs = await repo.payrollRuns.all();
    const month = nextRunMonth(runs, (await profileIn(repo)).years, books.today());
    return {
      lines,
      monthly: sumOfSlips(lines.filter((line) => line.onStaff).map((line) => line.month)),
      next: month === null ? null : { month, started: runs.some((run) => run.month === month) },
    };
  });

/** Null once the employee is deleted. The slips are the locked ones, oldest first. */
export const loadEmployeePage = (
  books: Books,
  id: string,
): Promise<(RosterLine & { slips: Payslip[] }) | null> =>
  books.read(async (repo) => {
    const employee = await repo.employees.get(id);
    const [line] = await rosterLinesOf(repo, books, employee ? [employee] : []);
    return line ? { ...line, slips: await slipsFor(repo, id) } : null;
  });

export interface EmployeeToEdit {
  employee: Employee;
  lastPaid: Month | null;
}

export const loadEmployeeToEdit = (books: Books, id: string): Promise<EmployeeToEdit | null> =>
  books.read(async (repo) => {
    const employee = await repo.employees.get(id);
    return employee ? { employee, lastPaid: await lastPaidMonth(repo, id) } : null;
  });

/** Every run, oldest first, with the cost that a locked one posted. */
export const loadRunCosts = (books: Books): Promise<(PayrollRun & { cost: string | undefined })[]> =>
  books.read(async (repo) => {
    const costs = (await postedAmounts(repo)).filter(({ category }) => category === 'payroll');
    return (await repo.payrollRuns.all()).map((run) => ({
      ...run,
      cost:
        run.status === 'locked'
          ? (costs.find(({ runId }) => runId === run.id)?.amount ?? NIL_AMOUNT)
          : undefined,
    }));
  });

export interface RunView extends RunSlips {
  totals: PayAmounts;
  /** This and the next two are empty once the run is locked. */
  extras: PayExtras[];
  warnings: Message[];
  /** Those on the roster who have no slip in the draft. */
  leftOut: Employee[];
}

export const loadRunView = (books: Books, month: Month): Promise<RunView | null> =>
  books.read(async (repo) => {
    const found = await runSlipsIn(repo, month);
    if (!found) return null;
    const view = { ...found, totals: sumOfSlips(found.slips), extras: [], warnings: [], leftOut: [] };
    if (found.run.status === 'locked') return view;

    const warnings = draftWarnings(month, found.slips, await repo.payrollRuns.all());
    const wages = await countWageEntries(repo, month);
    if (wages > 0) warnings.push({ key: 'payroll.warning.wages', values: { count: wages } });
    const paid = new Set(found.slips.map((slip) => slip.employeeId));
    return {
      ...view,
      warnings,
      extras: await extrasOfRun(repo, found.run.id),
      leftOut: (await rosterIn(repo)).filter((employee) => !paid.has(employee.id)),
    };
  });

/** How a run differs from the last one locked before it. Null if there is none. */
export const loadRunChanges = (
  books: Books,
  month: Month,
): Promise<{ since: Month; changes: PayChange[] } | null> =>
  books.read(async (repo) => {
    const last = (await repo.payrollRuns.all()).findLast(
      (run) => run.month < month && run.status === 'locked',
    );
    const [before, after] = [last && (await runSlipsIn(repo, last.month)), await runSlipsIn(repo, month)];
    return before && after
      ? { since: before.run.month, changes: changesBetween(before.slips, after.slips) }
      : null;
  });
