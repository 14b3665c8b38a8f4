import type { StoredGroup } from '../../domain/ledger/totals';
import type { Day } from '../../utils/dates';
import type { Repository } from './repository';
import { groupsWhere } from './totalsQueries';

/**
 * Most entries are paid on their own date, and the index of dates finds those. Only the rest are indexed by `paidOn`,
 * which spares every import a second full index.
 */
const PAID_BETWEEN = `WHERE rowid IN (
  SELECT rowid FROM transactions WHERE date BETWEEN ? AND ? AND paidOn = date
  UNION ALL SELECT rowid FROM transactions WHERE paidOn BETWEEN ? AND ? AND paidOn <> date)`;

/** Totals of the entries paid on these days or between them. */
export const groupsPaidBetween = (repo: Repository, from: Day, to: Day): Promise<StoredGroup[]> =>
  groupsWhere(repo, PAID_BETWEEN, [from, to, from, to]);

/** The earliest day of payment in the books. */
export async function firstPaymentDay(repo: Repository): Promise<Day | null> {
  const [row] = await repo.sql.all<{ day: Day | null }>(
    `SELECT min(day) AS day FROM (
       SELECT (SELECT date FROM transactions WHERE paidOn = date ORDER BY date LIMIT 1) AS day
       UNION ALL SELECT min(paidOn) FROM transactions WHERE paidOn <> date)`,
  );
  return row?.day ?? null;
}
