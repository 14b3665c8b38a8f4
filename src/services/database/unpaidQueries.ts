import type { Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import type { Repository } from './repository';
import { koboIn, SPLIT } from './schema/totals';
import { queryJson } from './table';
import type { EntryCursor } from './totalsQueries';

/** `in` is owed to the business, and `out` is owed by it. */
export type Direction = 'in' | 'out';

const unpaid = (direction: Direction): string =>
  `INDEXED BY transactions_unpaid WHERE paidOn IS NULL AND type ${direction === 'in' ? '' : 'NOT'} IN ('income', 'disposal')`;

/** Oldest first. `partyId` is '' for the entries that name nobody, and null for all. */
export const unpaidEntries = (
  repo: Repository,
  direction: Direction,
  partyId: string | null,
  page: { after: EntryCursor | null; limit: number },
): Promise<Transaction[]> =>
  repo.transactions.select(
    `${unpaid(direction)} AND (? IS NULL OR ifnull(counterpartyId, '') = ?) AND (date, id) > (?, ?)
     ORDER BY date, id LIMIT ?`,
    [partyId, partyId, page.after?.date ?? '', page.after?.id ?? '', page.limit],
  );

export interface Debt {
  /** '' and null where the entries name nobody. */
  partyId: string;
  name: string | null;
  count: number;
  since: Day;
  cash: bigint;
}

// `cashOf`, in SQL.
const CASH = `(kobo + iif(vatWithheld, 0, ${koboIn('vatAmount')}) - ${koboIn('whtAmount')} - ${koboIn('sellingCosts')})`;

export async function debtsByParty(repo: Repository, direction: Direction): Promise<Debt[]> {
  const rows = await queryJson<[string, string | null, number, Day, string, string][]>(
    repo.sql,
    `SELECT json_group_array(json_array(ifnull(partyId, ''), name, count, since, CAST(high AS TEXT), CAST(low AS TEXT))) AS json
     FROM (SELECT counterpartyId AS partyId, count(*) AS count, min(date) AS since,
             sum(${CASH} / ${SPLIT}) AS high, sum(${CASH} % ${SPLIT}) AS low
           FROM transactions ${unpaid(direction)} GROUP BY counterpartyId)
     LEFT JOIN counterparties ON id = partyId`,
  );
  return rows.map(([partyId, name, count, since, high, low]) => ({
    partyId,
    name,
    count,
    since,
    cash: BigInt(high) * SPLIT + BigInt(low),
  }));
}
