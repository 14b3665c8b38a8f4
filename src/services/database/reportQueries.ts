import { z } from 'zod';
import type { StoredGroup } from '../../domain/ledger/totals';
import type { Counterparty } from '../../types/counterparty';
import { type Transaction, transactionSchema } from '../../types/transaction';
import type { Month } from '../../utils/dates';
import { NIL_AMOUNT } from '../../utils/money';
import type { Repository } from './repository';
import { groupKeyOf } from './schema/totals';
import { queryJson } from './table';
import { groupsWhere } from './totalsQueries';

const FIELDS = Object.keys(transactionSchema.shape) as (keyof Transaction)[];
const IS_FLAG = FIELDS.map((field) => transactionSchema.shape[field] instanceof z.ZodBoolean);
/** Copying this gives every entry one shape, which engines build far faster than field by field. */
const BLANK = JSON.parse(JSON.stringify(Object.fromEntries(FIELDS.map((field) => [field, null])))) as Record<
  string,
  unknown
>;

function entryOf(values: readonly unknown[]): Transaction {
  const entry = { ...BLANK };
  FIELDS.forEach((field, index) => (entry[field] = IS_FLAG[index] ? values[index] === 1 : values[index]));
  return entry as Transaction;
}

const ROWS_EACH_CALL = 10_000;
const HAS_WHT = `whtAmount <> '${NIL_AMOUNT}'`;

/**
 * The entries in some groups, oldest first, up to a limit. This is `entriesInGroups` for a whole year at once:
 * rows cross as arrays, which are a third of the size of objects.
 */
export async function listEntries(
  repo: Repository,
  groups: readonly StoredGroup[],
  limit: number,
  { wholeMonths = false, withWhtOnly = false } = {},
): Promise<Transaction[]> {
  const months = groups.map((group) => group.month).sort();
  const wanted = Math.min(
    limit,
    groups.reduce((count, group) => count + group.count, 0),
  );
  // Working out each row's group is the dearest part, and is needless when every group is wanted.
  const inGroups = wholeMonths ? '' : `AND ${groupKeyOf('transactions')} IN (SELECT value FROM json_each(?))`;
  const keys = wholeMonths ? [] : [JSON.stringify(groups.map((group) => group.key))];

  const entries: Transaction[] = [];
  for (let start = 0; start < wanted; start += ROWS_EACH_CALL) {
    const { date, id } = entries.at(-1) ?? { date: months[0] ?? '', id: '' };
    const rows = await queryJson<unknown[][]>(
      repo.sql,
      `SELECT json_group_array(json_array(${FIELDS.join()})) AS json FROM (
         SELECT ${FIELDS.join()} FROM transactions WHERE (date, id) > (?, ?) AND date <= ?
         ${withWhtOnly ? `AND ${HAS_WHT}` : ''} ${inGroups}
         ORDER BY date, id LIMIT ?)`,
      [date, id, `${months.at(-1)}-31`, ...keys, Math.min(ROWS_EACH_CALL, wanted - start)],
    );
    for (const row of rows) entries.push(entryOf(row));
  }
  return entries;
}

/** The counterparties of these entries, by id. */
export async function partiesOf(
  repo: Repository,
  entries: readonly Transaction[],
): Promise<Map<string | null, Counterparty>> {
  const ids = [...new Set(entries.map((entry) => entry.counterpartyId))];
  const parties = await repo.counterparties.select('WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  return new Map(parties.map((party) => [party.id, party]));
}

/** Totals of just the entries that bear WHT and were paid in these months. The stored groups mix them with others. */
export function whtGroups(
  repo: Repository,
  { from, to }: { from: Month; to: Month },
  { lackingTaxId = false } = {},
): Promise<StoredGroup[]> {
  const lacking =
    "AND ifnull(counterpartyId, '') NOT IN (SELECT id FROM counterparties WHERE taxId IS NOT NULL)";
  return groupsWhere(repo, `WHERE ${HAS_WHT} AND paidOn BETWEEN ? AND ? ${lackingTaxId ? lacking : ''}`, [
    from,
    `${to}-31`,
  ]);
}
