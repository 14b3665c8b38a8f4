import { type StoredGroup, SUMMED_FIELDS } from '../../domain/ledger/totals';
import type { Counterparty } from '../../types/counterparty';
import type { Transaction } from '../../types/transaction';
import { NIL_AMOUNT } from '../../utils/money';
import type { SqlValue } from './driver';
import type { Repository } from './repository';
import { groupKeyOf, koboIn, SPLIT, SUM_COLUMNS } from './schema/totals';
import { queryJson } from './table';

type TotalsRow = [key: string, count: number, ...parts: string[]];

function groupOfRow([key, count, ...parts]: TotalsRow): StoredGroup {
  // The order is that of `groupKeyOf`.
  const [
    month = '',
    paidMonth,
    type,
    category,
    vatStatus,
    vatRegistered,
    vatUse,
    vatWithheld,
    vatNotCharged,
    deductible,
    whtAuthority,
    inventoryItemId,
    taxPeriod,
  ] = key.split('|');
  const kobo = (index: number): bigint =>
    BigInt(parts[index * 2] ?? 0) * SPLIT + BigInt(parts[index * 2 + 1] ?? 0);
  return {
    key,
    count,
    month,
    paidMonth: paidMonth || null,
    type: type as StoredGroup['type'],
    category: category || null,
    vatStatus: vatStatus as StoredGroup['vatStatus'],
    vatRegistered: vatRegistered === '1',
    vatUse: vatUse as StoredGroup['vatUse'],
    vatWithheld: vatWithheld === '1',
    vatNotCharged: vatNotCharged === '1',
    deductible: deductible === '1',
    whtAuthority: whtAuthority as StoredGroup['whtAuthority'],
    inventoryItemId: inventoryItemId || null,
    taxPeriod: taxPeriod || null,
    amount: kobo(0),
    vatAmount: kobo(1),
    whtAmount: kobo(2),
    sellingCosts: kobo(3),
  };
}

async function readGroups(
  repo: Repository,
  source: string,
  params?: readonly SqlValue[],
): Promise<StoredGroup[]> {
  const parts = SUM_COLUMNS.map((column) => `CAST(${column} AS TEXT)`).join();
  const query = `SELECT json_group_array(json_array(key, count, ${parts})) AS json FROM ${source}`;
  return (await queryJson<TotalsRow[]>(repo.sql, query, params)).map(groupOfRow);
}

const koboOrNil = (field: string): string =>
  `iif(${field} = '${NIL_AMOUNT}', 0, ${koboIn(field)}) AS ${field}`;
const splitSums = (field: string): string =>
  `sum(${field} / ${SPLIT}) AS ${field}High, sum(${field} % ${SPLIT}) AS ${field}Low`;

// OFFSET keeps the subquery whole, so that SQLite sorts a key and four numbers rather than whole entries.
const grouped = (where: string): string =>
  `SELECT key, count(*) AS count, ${SUMMED_FIELDS.map(splitSums).join()}
   FROM (SELECT ${groupKeyOf('transactions')} AS key, ${SUMMED_FIELDS.map(koboOrNil).join()}
     FROM transactions ${where} LIMIT -1 OFFSET 0) GROUP BY key`;

/** The whole ledger's totals. The cost does not grow with the count of entries. */
export const storedGroups = (repo: Repository): Promise<StoredGroup[]> => readGroups(repo, 'entryTotals');

/** Totals of the entries that a WHERE clause picks, summed now. */
export const groupsWhere = (
  repo: Repository,
  where: string,
  params?: readonly SqlValue[],
): Promise<StoredGroup[]> => readGroups(repo, `(${grouped(where)})`, params);

export const groupsAwaitingWhtNotes = (repo: Repository): Promise<StoredGroup[]> =>
  groupsWhere(repo, "WHERE type IN ('income', 'disposal') AND whtAmount <> '0.00' AND NOT whtNoteReceived");

export type EntryCursor = Pick<Transaction, 'date' | 'id'>;

/** The entries in some groups, oldest first, a page at a time. */
export async function entriesInGroups(
  repo: Repository,
  groups: readonly StoredGroup[],
  page: { after?: EntryCursor; limit: number; withWhtOnly?: boolean },
): Promise<Transaction[]> {
  const months = groups.map((group) => group.month).sort();
  if (months.length === 0) return [];
  const { date, id } = page.after ?? { date: months[0] ?? '', id: '' };
  return repo.transactions.select(
    `WHERE (date, id) > (?, ?) AND date <= ? ${page.withWhtOnly ? "AND whtAmount <> '0.00'" : ''}
     AND ${groupKeyOf('transactions')} IN (SELECT value FROM json_each(?))
     ORDER BY date, id LIMIT ?`,
    [date, id, `${months.at(-1)}-31`, JSON.stringify(groups.map((group) => group.key)), page.limit],
  );
}

/** Some entries' counterparties, by id. */
export async function counterpartiesOf(
  repo: Repository,
  entries: readonly Transaction[],
): Promise<Map<string | null, Counterparty>> {
  const ids = JSON.stringify([...new Set(entries.map((entry) => entry.counterpartyId))]);
  const parties = await repo.counterparties.select('WHERE id IN (SELECT value FROM json_each(?))', [ids]);
  return new Map(parties.map((party) => [party.id, party]));
}

/**
 * For bulk loads inside a transaction: runs `work` with no trigger firing, then sums the ledger afresh.
 * The guards are off too, so the caller must have checked its rows.
 */
export async function withoutTriggers(repo: Repository, work: () => Promise<void>): Promise<void> {
  // An index whose keys arrive out of order is rewritten over and over once the books outgrow SQLite's cache.
  const parts = await repo.sql.all<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_schema WHERE type = 'trigger' OR name = 'transactions_by_party'",
  );
  await repo.sql.exec(parts.map(({ type, name }) => `DROP ${type} ${name};`).join(''));
  await work();
  await repo.sql.exec(
    `DELETE FROM entryTotals; INSERT INTO entryTotals ${grouped('')}; ${parts.map(({ sql }) => `${sql};`).join('')}`,
  );
}
