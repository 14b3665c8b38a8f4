import type { StatelessSlip, TaxFacts } from '../../domain/tax/context';
import type { PayrollRun } from '../../types/payrollRun';
import type { Month } from '../../utils/dates';
import type { Repository } from '../database/repository';
import { employeeStates, type SlipPaye, slipsWithoutState } from '../database/stateQueries';

/** Locked slips never change, and the taxes are worked out again after every save, so each run's are read once. */
const slipsRead = new WeakMap<Repository, Map<string, SlipPaye[]>>();

async function statelessSlipsOf(repo: Repository, run: PayrollRun): Promise<SlipPaye[]> {
  const read = slipsRead.get(repo) ?? new Map<string, SlipPaye[]>();
  slipsRead.set(repo, read);
  // A restore can bring another run of the same id, so the key is the whole record.
  const key = JSON.stringify(run);
  const slips = read.get(key) ?? (await slipsWithoutState(repo, run.month));
  read.set(key, slips);
  return slips;
}

/** The states of residence that the roster has gained since these runs were locked. */
export async function laterStatesIn(
  repo: Repository,
  lockedRuns: readonly PayrollRun[],
): Promise<TaxFacts['laterStates']> {
  const later = new Map<Month, StatelessSlip[]>();
  const lacking = lockedRuns.filter(({ totals }) => totals.some(({ state }) => state === null));
  const states = new Map(lacking.length === 0 ? [] : await employeeStates(repo));
  if (states.size === 0) return later;
  for (const run of lacking) {
    const slips = await statelessSlipsOf(repo, run);
    if (slips.some(({ employeeId }) => states.has(employeeId)))
      later.set(
        run.month,
        slips.map((slip) => ({ ...slip, state: states.get(slip.employeeId) ?? null })),
      );
  }
  return later;
}
