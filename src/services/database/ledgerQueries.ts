import type { LedgerFilters } from '../../domain/ledger/filters';
import { type SearchTerm, searchTermsOf } from '../../domain/ledger/searchText';
import type { Transaction, TransactionType } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import type { SqlValue } from './driver';
import type { Repository } from './repository';
import { SPLIT } from './schema/totals';
import { queryJson } from './table';
import type { EntryCursor } from './totalsQueries';

/** The filters, with the year and month turned into the days between which an entry must fall. */
export interface EntrySelection extends Omit<LedgerFilters, 'month'> {
  from: Day;
  to: Day;
}

type Condition = [sql: string, ...params: SqlValue[]];

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function joined(operator: 'AND' | 'OR', parts: readonly (Condition | false)[]): Condition {
  const present = parts.filter((part) => part !== false);
  return [
    `(${present.map(([sql]) => sql).join(` ${operator} `)})`,
    ...present.flatMap(([, ...params]) => params),
  ];
}

/** Every test here is run on every entry, so none is made that could not succeed. */
function termCondition({ text, amount }: SearchTerm): Condition {
  const named = '(SELECT id FROM counterparties WHERE instr(searchText, ?))';
  return joined('OR', [
    ['instr(searchText, ?)', text],
    // SQLite settles EXISTS once for the whole search.
    [`EXISTS ${named} AND +counterpartyId IN ${named}`, text, text],
    // `~` sorts after every digit, so the range means "starts with".
    amount !== null && [
      'amount BETWEEN ? AND ? OR instr(otherAmounts, ?)',
      amount,
      `${amount}~`,
      ` ${amount}`,
    ],
  ]);
}

function conditionOf(selection: EntrySelection): Condition {
  const { from, to, type, category, status, search } = selection;
  return joined('AND', [
    type !== null && ['type = ?', type],
    category !== null && ['category = ?', category],
    status === 'unpaid' && ['paidOn IS NULL'],
    status === 'uncategorised' && ["category IS NULL AND type IN ('income', 'expense')"],
    ...searchTermsOf(search).map(termCondition),
    ['date BETWEEN ? AND ?', from, to],
  ]);
}

/** Newest first, from just after the cursor. Given `among`, only those rows are read. */
export function entriesSelected(
  repo: Repository,
  selection: EntrySelection,
  { after, limit, among }: { after: EntryCursor | null; limit: number; among: Found['rows'] },
): Promise<Transaction[]> {
  const [where, ...params] = joined('AND', [
    conditionOf({ ...selection, to: after?.date ?? selection.to }),
    after !== null && ['(+date, id) < (?, ?)', after.date, after.id],
    among !== null && [`rowid ${IN_LIST}`, among],
  ]);
  return repo.transactions.select(
    `${among === null ? '' : 'NOT INDEXED'} WHERE ${where} ORDER BY date DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
}

export interface Found {
  counts: Record<TransactionType | 'all', number>;
  /** In kobo. */
  income: bigint;
  expense: bigint;
  /** Where the entries are, as JSON, if they are so few that looking for a page of them would read the ledger again. */
  rows: string | null;
}

const FEW = 3000;
/** SQLite's sum fails at 2⁶³. */
const SAFE_SUM = 2n ** 62n;

/**
 * Counts and sums what a search finds, in one pass and with no GROUP BY, whose sorting would take longer than the
 * search. `leftOut` are the categories that enter no total, and `most` is a sum that neither total can pass.
 */
export async function searchEntries(
  repo: Repository,
  selection: EntrySelection,
  { leftOut, most }: { leftOut: readonly string[]; most: bigint },
): Promise<Found> {
  const [where, ...params] = conditionOf(selection);
  const counted =
    leftOut.length > 0 ? `category NOT ${IN_LIST} AND category IS NOT NULL` : 'category IS NOT NULL';
  const parts = most < SAFE_SUM ? ['kobo'] : [`kobo % ${SPLIT}`, `kobo / ${SPLIT}`];
  const sumOf = (type: TransactionType): string =>
    `json_array(${parts.map((part) => `CAST(sum(${part}) FILTER (WHERE type = '${type}' AND ${counted}) AS TEXT)`).join()})`;
  const countOf = (type: TransactionType): string => `count(*) FILTER (WHERE type = '${type}')`;
  const leftOutParams = leftOut.length > 0 ? [...parts, ...parts].map(() => JSON.stringify(leftOut)) : [];

  type Sum = (string | null)[];
  const [all, income, capex, disposal, incomeSum, expenseSum, rows] = await queryJson<
    [number, number, number, number, Sum, Sum, string | null]
  >(
    repo.sql,
    `SELECT json_array(count(*), ${countOf('income')}, ${countOf('capex')}, ${countOf('disposal')},
       ${sumOf('income')}, ${sumOf('expense')}, iif(count(*) <= ${FEW}, '' || json_group_array(rowid), NULL)) AS json
     FROM transactions NOT INDEXED WHERE ${where}`,
    [...leftOutParams, ...params],
  );
  const kobo = ([low, high]: Sum): bigint => BigInt(high ?? 0) * SPLIT + BigInt(low ?? 0);
  return {
    counts: { all, income, expense: all - income - capex - disposal, capex, disposal },
    income: kobo(incomeSum),
    expense: kobo(expenseSum),
    rows,
  };
}

/** Neither posted by payroll, nor dated or paid in a closed year. */
export const EDITABLE = `payrollRunId IS NULL AND min(date, ifnull(paidOn, date)) >
  (SELECT ifnull(max(endDate), '') FROM years WHERE status = 'closed')`;

export type EntryMark = Pick<Transaction, 'id' | 'type' | 'category'>;

/** As much of each selected entry as ticking it needs, leaving out those that are locked. */
export function editableSelected(repo: Repository, selection: EntrySelection): Promise<EntryMark[]> {
  const [where, ...params] = conditionOf(selection);
  return queryJson(
    repo.sql,
    `SELECT json_group_array(json_object('id', id, 'type', type, 'category', category)) AS json
     FROM transactions WHERE ${where} AND ${EDITABLE}`,
    params,
  );
}

export const entriesWithIds = (repo: Repository, ids: readonly string[]): Promise<Transaction[]> =>
  repo.transactions.select(`WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

export const editableInCategory = (repo: Repository, category: string): Promise<Transaction[]> =>
  repo.transactions.select(`WHERE category = ? AND ${EDITABLE}`, [category]);
