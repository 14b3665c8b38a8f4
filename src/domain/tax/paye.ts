import type { StateTotals } from '../../types/payrollRun';
import type { Payslip } from '../../types/payslip';
import type { Line } from '../../types/yearFigures';
import { sumOf } from '../../utils/money';
import { sumOfAmounts } from '../payroll/amounts';
import { listsBy, type StatelessSlip, type YearContext } from './context';

const NO_STATE = 'none';

interface Share extends Pick<StateTotals, 'state' | 'paye'> {
  /** The employees in this share whose slips name no state. Their line keeps them, since the roster can change again. */
  placed?: string;
}

/** A run's PAYE by state. A state that was supplied after the run was locked counts, as it does in the PAYE schedule. */
function sharesOf(
  totals: readonly StateTotals[],
  stateless: readonly StatelessSlip[] | undefined,
): readonly Share[] {
  if (!stateless) return totals;
  const parts: (Share & { employeeId?: string })[] = [
    ...totals.filter(({ state }) => state !== null),
    ...stateless,
  ];
  return [...listsBy(parts, ({ state }) => state ?? NO_STATE).values()].map((list) => ({
    state: list[0]?.state ?? null,
    paye: sumOfAmounts(list.map(({ paye }) => paye)),
    placed: list.flatMap(({ employeeId }) => employeeId ?? []).join(' '),
  }));
}

/** Tests whether a slip of the run is in one state's line. */
export function inShare({ values: { state, placed } = {} }: Line): (slip: Payslip) => boolean {
  const ids = placed === undefined ? undefined : new Set(placed.split(' '));
  return ({ employee, employeeId }) =>
    employee.state === null && ids ? ids.has(employeeId) : (employee.state ?? '') === state;
}

/** What the year's locked runs owe: PAYE by month and by state, and the contributions by month. */
export function payeForYear({ sheet, facts, year, span }: YearContext): void {
  const runs = facts.lockedRuns.filter(({ month }) => span.from <= month && month <= span.to);
  const shares = runs.flatMap(({ month, totals }) => {
    const run = { type: 'run', id: month } as const;
    for (const scheme of ['pension', 'nhf', 'nhis'] as const) {
      sheet.entered(
        `paye/${month}/${scheme}`,
        `paye.${scheme}`,
        sumOf(totals.map((total) => total[scheme])),
        run,
        { month },
      );
    }
    return sharesOf(totals, facts.laterStates.get(month)).map(({ state, paye, placed }: Share) => ({
      month,
      state: state ?? NO_STATE,
      figure: sheet.entered(
        `paye/${month}/state/${state ?? NO_STATE}`,
        state ? 'paye.share' : 'paye.shareNoState',
        paye,
        run,
        { month, state: state ?? '', ...(placed !== undefined && { placed }) },
      ),
    }));
  });

  const byMonth = [...listsBy(shares, (share) => share.month)].map(([month, list]) =>
    sheet.sum(
      `paye/${month}/total`,
      'paye.month',
      list.map((share) => share.figure),
      { month },
    ),
  );
  const byState = [...listsBy(shares, (share) => share.state)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([state, list]) => {
      const total = sheet.sum(
        `paye/${year.id}/state/${state}`,
        state === NO_STATE ? 'paye.noState' : 'paye.state',
        list.map((share) => share.figure),
        { state },
      );
      if (state === NO_STATE && !total.value.isZero())
        sheet.note('stateMissing', { amount: total.value.toFixed() });
      return total;
    });
  sheet.sum(`paye/${year.id}/total`, 'paye.year', byMonth);
  sheet.sum(`paye/${year.id}/byState`, 'paye.year', byState);
}
