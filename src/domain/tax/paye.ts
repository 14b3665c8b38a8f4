import { sumOf } from '../../utils/money';
import { listsBy, type YearContext } from './context';

const NO_STATE = 'none';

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
    return totals.map(({ state, paye }) => ({
      month,
      state: state ?? NO_STATE,
      figure: sheet.entered(
        `paye/${month}/state/${state ?? NO_STATE}`,
        state ? 'paye.share' : 'paye.shareNoState',
        paye,
        run,
        { month, state: state ?? '' },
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
