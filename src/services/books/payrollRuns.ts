import { buildEntry } from '../../domain/ledger/entry';
import { postingsFor, refuseBelowNil } from '../../domain/payroll/posting';
import { draftSlips, lineId } from '../../domain/payroll/run';
import { sumOfSlips, totalsByState } from '../../domain/payroll/totals';
import { openYearFor } from '../../domain/years';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import {
  extrasForm,
  type ExtrasInput,
  lockForm,
  type LockInput,
  NO_EXTRAS,
  type PayrollRun,
} from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import { calendarYearOf, lastDayOf, type Month } from '../../utils/dates';
import { extrasOfRun, runOfMonth, slipsFor } from '../database/payrollQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { employeeIn } from './employees';
import { runSlipsIn } from './payslips';
import { profileIn } from './profile';

/** Oldest first. */
export const loadRuns = (books: Books): Promise<PayrollRun[]> => books.read((repo) => repo.payrollRuns.all());

/** Opens a draft for the month, or returns the run that it already has. */
export const startRun = (books: Books, month: Month): Promise<PayrollRun> =>
  books.write(async (repo) => {
    const started = await runOfMonth(repo, month);
    if (started) return started;
    openYearFor((await profileIn(repo)).years, lastDayOf(month));
    const run: PayrollRun = {
      id: month,
      month,
      status: 'draft',
      ruleVersion: null,
      totals: [],
      createdAt: books.now().toISOString(),
    };
    await repo.payrollRuns.put(run);
    return run;
  });

async function draftIn(repo: Repository, month: Month): Promise<PayrollRun> {
  const run = await runOfMonth(repo, month);
  if (!run) throw new Refusal('payroll.faults.noRun', { month });
  if (run.status === 'locked') throw new Refusal('payroll.faults.locked');
  return run;
}

export const discardDraft = (books: Books, month: Month): Promise<void> =>
  books.write(async (repo) => repo.payrollRuns.remove((await draftIn(repo, month)).id));

/** Sets one employee's bonus, after-tax deduction and adjustments in a draft. Blank ones clear them. */
export const saveExtras = (
  books: Books,
  month: Month,
  employeeId: string,
  input: ExtrasInput,
): Promise<void> =>
  books.write(async (repo) => {
    const values = parseForm(extrasForm, input);
    const run = await draftIn(repo, month);
    const id = lineId(month, employeeId);
    if (JSON.stringify(values) === JSON.stringify(NO_EXTRAS)) return repo.payExtras.remove(id);

    const extras = { ...values, id, runId: run.id, employeeId };
    const slips = await slipsFor(repo, employeeId);
    const draft = draftSlips({
      run,
      profile: await profileIn(repo),
      employees: [await employeeIn(repo, employeeId)],
      extras: [extras],
      history: slips.filter((slip) => calendarYearOf(slip.month) === calendarYearOf(month)),
    });
    refuseBelowNil(draft, 'payAdjustment');
    return repo.payExtras.put(extras);
  });

/**
 * Stores a draft's slips and posts it to the ledger. `shown` is the slips that the user agreed to: if the books now
 * give others, nothing is locked. A run that is locked already is left alone, so a second tap posts nothing.
 */
export const lockRun = (
  books: Books,
  month: Month,
  shown: readonly Payslip[],
  input: LockInput,
): Promise<void> =>
  books.write(async (repo) => {
    const payment = parseForm(lockForm, input);
    if ((await runOfMonth(repo, month))?.status === 'locked') return;
    const draft = await runSlipsIn(repo, month);
    if (!draft) throw new Refusal('payroll.faults.noRun', { month });
    const { run, slips } = draft;
    const profile = await profileIn(repo);
    openYearFor(profile.years, lastDayOf(month));
    if (slips !== shown && JSON.stringify(slips) !== JSON.stringify(shown))
      throw new Refusal('payroll.faults.changed');
    const [first] = slips;
    if (!first) throw new Refusal('payroll.faults.nobody');
    refuseBelowNil(slips);

    const links = {
      counterpartyId: null,
      payrollRunId: run.id,
      importId: null,
      updatedAt: books.now().toISOString(),
    };
    const entries = postingsFor(month, sumOfSlips(slips), payment).map((values) =>
      buildEntry(values, { ...links, id: books.newId() }, profile),
    );
    await repo.payslips.putMany(slips);
    await repo.payExtras.removeMany((await extrasOfRun(repo, run.id)).map((extras) => extras.id));
    await repo.payrollRuns.update(run.id, {
      status: 'locked',
      ruleVersion: first.ruleVersion,
      totals: totalsByState(slips),
    });
    await repo.transactions.putMany(entries);
  });
