import type { Employee } from '../../types/employee';
import type { PayExtras, PayrollRun } from '../../types/payrollRun';
import { HISTORY_FIELDS, type Payslip, type SlipHistory } from '../../types/payslip';
import { firstDayOf, lastDayOf, type Month, monthAt } from '../../utils/dates';
import type { Repository } from './repository';
import { queryJson } from './table';

const monthsOf = (year: number): [Month, Month] => [monthAt(year, 1), monthAt(year, 12)];

export const employeeWithStaffId = async (repo: Repository, staffId: string): Promise<Employee | undefined> =>
  (await repo.employees.select('WHERE staffId = ?', [staffId]))[0];

export const runOfMonth = async (repo: Repository, month: Month): Promise<PayrollRun | undefined> =>
  (await repo.payrollRuns.select('WHERE month = ?', [month]))[0];

export const extrasOfRun = (repo: Repository, runId: string): Promise<PayExtras[]> =>
  repo.payExtras.select('WHERE runId = ?', [runId]);

export const slipsBetween = (repo: Repository, from: Month, to: Month): Promise<Payslip[]> =>
  repo.payslips.select('WHERE month BETWEEN ? AND ? ORDER BY month', [from, to]);

/** Oldest first. */
export const slipsFor = (repo: Repository, employeeId: string): Promise<Payslip[]> =>
  repo.payslips.select('WHERE employeeId = ? ORDER BY month', [employeeId]);

/** The month of the employee's latest locked slip, or null. */
export const lastPaidMonth = (repo: Repository, employeeId: string): Promise<Month | null> =>
  queryJson(repo.sql, 'SELECT json_quote(max(month)) AS json FROM payslips WHERE employeeId = ?', [
    employeeId,
  ]);

/** A few figures of each locked slip in a calendar year, read from an index alone. */
export const historyOfYear = (repo: Repository, year: number): Promise<SlipHistory[]> =>
  queryJson(
    repo.sql,
    `SELECT json_group_array(json_object(${HISTORY_FIELDS.map((name) => `'${name}', ${name}`).join()})) AS json
     FROM payslips WHERE month BETWEEN ? AND ?`,
    monthsOf(year),
  );

/** The amount of each entry that a run posted. */
export const postedAmounts = (
  repo: Repository,
): Promise<{ runId: string; category: string; amount: string }[]> =>
  repo.sql.all(
    'SELECT payrollRunId AS runId, category, amount FROM transactions WHERE payrollRunId IS NOT NULL',
  );

/** Entries in a month for pay outside the payroll. */
export const countWageEntries = (repo: Repository, month: Month): Promise<number> =>
  repo.transactions.count("WHERE date BETWEEN ? AND ? AND category = 'wages'", [
    firstDayOf(month),
    lastDayOf(month),
  ]);
