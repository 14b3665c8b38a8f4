import { z } from 'zod';
import { countOf } from '../../domain/ledger/ledgerTotals';
import type { StoredGroup } from '../../domain/ledger/totals';
import { type PayAmounts, sumOfSlips } from '../../domain/payroll/totals';
import type { Counterparty } from '../../types/counterparty';
import type { Payslip } from '../../types/payslip';
import { type Transaction, transactionSchema } from '../../types/transaction';
import { type Month, monthAt } from '../../utils/dates';
import { amountOfKobo, NIL_AMOUNT } from '../../utils/money';
import type { Repository } from './repository';
import { groupKeyOf, koboIn } from './schema/totals';
import { queryJson } from './table';
import { type EntryCursor, groupsWhere } from './totalsQueries';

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

async function addParties(
  repo: Repository,
  entries: readonly Transaction[],
  known: Map<string | null, Counterparty>,
): Promise<void> {
  const ids = [
    ...new Set(entries.flatMap(({ counterpartyId: id }) => (id === null || known.has(id) ? [] : id))),
  ];
  if (ids.length === 0) return;
  const parties = await repo.counterparties.select('WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  for (const party of parties) known.set(party.id, party);
}

interface Listing {
  groups: readonly StoredGroup[];
  limit: number;
  /** Says that the groups are all those of their months, which spares working out each row's group. */
  wholeMonths?: boolean;
  withWhtOnly?: boolean;
}

/**
 * A row for each entry in some groups, oldest first. This is `entriesInGroups` for a whole year at once: entries
 * cross as arrays, which are a third of the size of objects, and SQLite reads each batch while the last is turned into rows.
 */
export async function listEntries<Row>(
  repo: Repository,
  { groups, limit, wholeMonths, withWhtOnly }: Listing,
  rowOf: (entry: Transaction, party: Counterparty | undefined) => Row,
): Promise<Row[]> {
  const months = groups.map((group) => group.month).sort();
  const inGroups = wholeMonths ? '' : `AND ${groupKeyOf('transactions')} IN (SELECT value FROM json_each(?))`;
  const keys = wholeMonths ? [] : [JSON.stringify(groups.map((group) => group.key))];
  const parties = new Map<string | null, Counterparty>();
  let left = Math.min(limit, countOf(groups));

  async function batchAfter({ date, id }: EntryCursor): Promise<Transaction[]> {
    const count = Math.min(ROWS_EACH_CALL, left);
    if (count === 0) return [];
    left -= count;
    const found = await queryJson<unknown[][]>(
      repo.sql,
      `SELECT json_group_array(json_array(${FIELDS.join()})) AS json FROM (
         SELECT ${FIELDS.join()} FROM transactions WHERE (date, id) > (?, ?) AND date <= ?
         ${withWhtOnly ? `AND ${HAS_WHT}` : ''} ${inGroups} ORDER BY date, id LIMIT ?)`,
      [date, id, `${months.at(-1)}-31`, ...keys, count],
    );
    const entries = found.map(entryOf);
    await addParties(repo, entries, parties);
    return entries;
  }

  const rows: Row[] = [];
  let batch = await batchAfter({ date: months[0] ?? '', id: '' });
  for (let last = batch.at(-1); last; last = batch.at(-1)) {
    const next = batchAfter(last);
    try {
      for (const entry of batch) rows.push(rowOf(entry, parties.get(entry.counterpartyId)));
    } finally {
      // Even after a fault, no call may be left running on the one connection.
      batch = await next;
    }
  }
  return rows;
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

/** The last of an employee's slips in one state, with the sums of them all in place of its own amounts. */
export interface PayStretch extends Payslip {
  paid: Pick<Payslip, 'month' | 'gross' | 'paye' | 'ruleVersion'>[];
}

/** A calendar year's locked slips, added up in SQLite so that only one slip of each employee has to be read whole. */
export async function payStretches(repo: Repository, year: number): Promise<PayStretch[]> {
  const amounts = Object.keys(sumOfSlips([]));
  // With max() in the query, SQLite takes the bare `id` from the row that holds the maximum.
  const sums = await queryJson<[id: string, paid: PayStretch['paid'], kobo: string[]][]>(
    repo.sql,
    `SELECT json_group_array(json_array(id, json(paid), json(kobo))) AS json FROM (
       SELECT id, max(month),
         json_group_array(json_object('month', month, 'gross', gross, 'paye', paye, 'ruleVersion', ruleVersion)) AS paid,
         json_array(${amounts.map((name) => `CAST(sum(${koboIn(name)}) AS TEXT)`).join()}) AS kobo
       FROM payslips WHERE month BETWEEN ? AND ? GROUP BY employeeId, employee ->> 'state')`,
    [monthAt(year, 1), monthAt(year, 12)],
  );
  const byId = new Map(sums.map(([id, ...rest]) => [id, rest]));
  const lastSlips = await repo.payslips.select(
    'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY month',
    [JSON.stringify([...byId.keys()])],
  );
  return lastSlips.map((slip) => {
    const [paid = [], kobo = []] = byId.get(slip.id) ?? [];
    const summed = kobo.map((sum, index) => [amounts[index], amountOfKobo(BigInt(sum))]);
    return { ...slip, ...(Object.fromEntries(summed) as PayAmounts), paid };
  });
}
