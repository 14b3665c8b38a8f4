import { draftSlips, inNameOrder } from '../../domain/payroll/run';
import type { PayrollRun } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import { calendarYearOf, type Month } from '../../utils/dates';
import { extrasOfRun, historyOfYear, runOfMonth, slipsBetween } from '../database/payrollQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { rosterIn } from './employees';
import { profileIn } from './profile';
import { remembered } from './remember';

export interface RunSlips {
  run: PayrollRun;
  /** By name. A locked run's are the stored ones; a draft's are worked out from the roster as it stands. */
  slips: readonly Payslip[];
}

const knownRuns = remembered(async () => new Map<Month, RunSlips>());

async function slipsOf(repo: Repository, run: PayrollRun): Promise<Payslip[]> {
  if (run.status === 'locked') {
    return inNameOrder(await slipsBetween(repo, run.month, run.month), (slip) => slip.employee);
  }
  return draftSlips({
    run,
    profile: await profileIn(repo),
    employees: await rosterIn(repo),
    extras: await extrasOfRun(repo, run.id),
    history: await historyOfYear(repo, calendarYearOf(run.month)),
  });
}

/** Null if the month has no run. */
export async function runSlipsIn(repo: Repository, month: Month): Promise<RunSlips | null> {
  const known = await knownRuns(repo);
  const run = await runOfMonth(repo, month);
  if (!run) return null;
  const found = known.get(month) ?? { run, slips: await slipsOf(repo, run) };
  known.set(month, found);
  return found;
}

export const loadRunSlips = (books: Books, month: Month): Promise<RunSlips | null> =>
  books.read((repo) => runSlipsIn(repo, month));
