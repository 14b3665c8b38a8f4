import type { StoredGroup } from '../../domain/ledger/totals';
import { type Day, firstDayOf, lastDayOf, type Month, monthOf } from '../../utils/dates';
import type { Repository } from './repository';
import { groupsWhere } from './totalsQueries';

/**
 * `paidOn` has no index, which would slow every import. The ledger's totals tell in which months the entries paid in
 * one month are dated, so the index of dates narrows the search instead.
 */
function datesOfEntriesPaidIn(totals: readonly StoredGroup[], month: Month): [Day, Day] {
  const dated = totals.flatMap((group) => (group.paidMonth === month ? [group.month] : [])).sort();
  return [firstDayOf(dated[0] ?? month), lastDayOf(dated.at(-1) ?? month)];
}

/** Totals of the entries paid from the first of a day's month to that day. */
export const groupsPaidInMonthTo = (
  repo: Repository,
  totals: readonly StoredGroup[],
  day: Day,
): Promise<StoredGroup[]> =>
  groupsWhere(repo, 'WHERE date BETWEEN ? AND ? AND paidOn BETWEEN ? AND ?', [
    ...datesOfEntriesPaidIn(totals, monthOf(day)),
    firstDayOf(monthOf(day)),
    day,
  ]);

/** The earliest day of payment in the books. */
export async function firstPaymentDay(repo: Repository, totals: readonly StoredGroup[]): Promise<Day | null> {
  const [month] = totals.flatMap((group) => group.paidMonth ?? []).sort();
  if (month === undefined) return null;
  const [row] = await repo.sql.all<{ day: Day | null }>(
    'SELECT min(paidOn) AS day FROM transactions WHERE date BETWEEN ? AND ?',
    datesOfEntriesPaidIn(totals, month),
  );
  return row?.day ?? null;
}
