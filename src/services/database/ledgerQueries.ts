import type { LedgerFilters } from '../../domain/ledger/filters';
import { searchTermsOf } from '../../domain/ledger/searchText';
import type { StoredGroup } from '../../domain/ledger/totals';
import type { Transaction } from '../../types/transaction';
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

interface Condition {
  sql: string;
  params: SqlValue[];
}

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

function conditionOf({ from, to, type, category, status, search }: EntrySelection): Condition {
  const parts: string[] = [];
  const params: SqlValue[] = [];
  const need = (sql: string, ...values: SqlValue[]): void => {
    parts.push(sql);
    params.push(...values);
  };
  need('date BETWEEN ? AND ?', from, to);
  if (type !== null) need('type = ?', type);
  if (category !== null) need('category = ?', category);
  if (status === 'unpaid') need('paidOn IS NULL');
  if (status === 'uncategorised') need("category IS NULL AND type IN ('income', 'expense')");
  for (const { text, amount } of searchTermsOf(search)) {
    const inWords =
      'instr(searchText, ?) OR +counterpartyId IN (SELECT id FROM counterparties WHERE instr(searchText, ?))';
    if (amount === null) need(`(${inWords})`, text, text);
    else {
      // `~` sorts after every digit, so the range is "starts with".
      const inAmounts = 'amount BETWEEN ? AND ? OR instr(otherAmounts, ?)';
      need(`(${inAmounts} OR ${inWords})`, amount, `${amount}~`, ` ${amount}`, text, text);
    }
  }
  return { sql: parts.join(' AND '), params };
}

/** Newest first, from just after the cursor. */
export function entriesSelected(
  repo: Repository,
  selection: EntrySelection,
  after: EntryCursor | null,
  limit: number,
): Promise<Transaction[]> {
  const { sql, params } = conditionOf({ ...selection, to: after?.date ?? selection.to });
  const { date, id } = after ?? { date: '~', id: '' };
  return repo.transactions.select(
    `WHERE ${sql} AND (date, id) < (?, ?) ORDER BY date DESC, id DESC LIMIT ?`,
    [...params, date, id, limit],
  );
}

export type SearchTally = Pick<StoredGroup, 'type' | 'category' | 'count' | 'amount'>;

/** The count and value of the selected entries, by category. */
export async function talliesSelected(repo: Repository, selection: EntrySelection): Promise<SearchTally[]> {
  const { sql, params } = conditionOf(selection);
  const rows = await queryJson<[Transaction['type'], string | null, number, string, string][]>(
    repo.sql,
    `SELECT json_group_array(json_array(type, category, count, CAST(high AS TEXT), CAST(low AS TEXT))) AS json FROM (
       SELECT type, category, count(*) AS count, sum(kobo / ${SPLIT}) AS high, sum(kobo % ${SPLIT}) AS low
       FROM transactions NOT INDEXED WHERE ${sql} GROUP BY type, category)`,
    params,
  );
  return rows.map(([type, category, count, high, low]) => ({
    type,
    category,
    count,
    amount: BigInt(high) * SPLIT + BigInt(low),
  }));
}

/** Neither posted by payroll, nor dated or paid in a closed year. */
export const EDITABLE = `payrollRunId IS NULL AND min(date, ifnull(paidOn, date)) >
  (SELECT ifnull(max(endDate), '') FROM years WHERE status = 'closed')`;

export type EntryMark = Pick<Transaction, 'id' | 'type' | 'category'>;

/** As much of each selected entry as ticking it needs, leaving out those that are locked. */
export function editableSelected(repo: Repository, selection: EntrySelection): Promise<EntryMark[]> {
  const { sql, params } = conditionOf(selection);
  return queryJson(
    repo.sql,
    `SELECT json_group_array(json_object('id', id, 'type', type, 'category', category)) AS json
     FROM transactions WHERE ${sql} AND ${EDITABLE}`,
    params,
  );
}

export const entriesWithIds = (repo: Repository, ids: readonly string[]): Promise<Transaction[]> =>
  repo.transactions.select(`WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);

export const editableInCategory = (repo: Repository, category: string): Promise<Transaction[]> =>
  repo.transactions.select(`WHERE category = ? AND ${EDITABLE}`, [category]);

export const monthsWithLockedRun = async (repo: Repository): Promise<string[]> =>
  (await repo.payrollRuns.select("WHERE status = 'locked'")).map((run) => run.month);
