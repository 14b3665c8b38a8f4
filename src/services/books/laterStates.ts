import type { StatelessSlip, TaxFacts } from '../../domain/tax/context';
import type { PayrollRun } from '../../types/payrollRun';
import type { Month } from '../../utils/dates';
import type { Repository } from '../database/repository';
import { employeeStates, slipsWithoutState } from '../database/stateQueries';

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
    const slips = await slipsWithoutState(repo, run.month);
    if (slips.some(({ employeeId }) => states.has(employeeId)))
      later.set(
        run.month,
        slips.map((slip) => ({ ...slip, state: states.get(slip.employeeId) ?? null })),
      );
  }
  return later;
}
