import type { Asset } from '../../types/asset';
import type { ImportSource, Label, TraceBatch } from '../../types/import';
import type { Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import type { SqlValue } from './driver';
import type { Repository } from './repository';
import { queryJson } from './table';

export interface Span {
  from: Day;
  to: Day;
}

/** Only the named columns of many rows, which crosses from SQLite far sooner than whole entries. */
const pick = <Row>(
  repo: Repository,
  columns: string[],
  clause: string,
  params: SqlValue[] = [],
): Promise<Row[]> =>
  queryJson(
    repo.sql,
    `SELECT json_group_array(json_object(${columns.map((column) => `'${column}', ${column}`).join()})) AS json
     FROM (SELECT ${columns.join()} FROM transactions ${clause})`,
    params,
  );

/** Changes whenever something that a preview relied on does. */
export const booksStamp = (repo: Repository): Promise<string> =>
  queryJson(
    repo.sql,
    `SELECT json_quote(concat_ws('|', (SELECT count(*) || '|' || ifnull(max(updatedAt), '') FROM transactions),
       (SELECT count(*) FROM imports), (SELECT group_concat(id || status) FROM years), (SELECT count(*) FROM ruleSets),
       (SELECT id || vatChanges FROM company))) AS json`,
  );

export const traceBatchesIn = (
  repo: Repository,
  source: ImportSource,
  { from, to }: Span,
): Promise<TraceBatch[]> =>
  repo.importTraces.select('WHERE source = ? AND lastDay >= ? AND firstDay <= ? ORDER BY id', [
    source,
    from,
    to,
  ]);

export const traceBatchesOf = (repo: Repository, importId: string): Promise<TraceBatch[]> =>
  repo.importTraces.select('WHERE importId = ?', [importId]);

export const missingEntryIds = (repo: Repository, ids: readonly string[]): Promise<string[]> =>
  queryJson(
    repo.sql,
    'SELECT json_group_array(value) AS json FROM json_each(?) WHERE value NOT IN (SELECT id FROM transactions)',
    [JSON.stringify(ids)],
  );

// prettier-ignore
const BRIEF = [
  'id', 'date', 'paidOn', 'type', 'category', 'description', 'invoiceNumber', 'counterpartyId', 'payrollRunId',
  'amount', 'vatAmount', 'whtAmount', 'sellingCosts',
] as const satisfies (keyof Transaction)[];
export type BriefEntry = Pick<Transaction, (typeof BRIEF)[number]> & { vatWithheld: 0 | 1 };

/** Entries that a bank line of these days could stand for: those paid then or still unpaid, and made by no statement. */
export const entriesAwaitingBankLine = (repo: Repository, { from, to }: Span): Promise<BriefEntry[]> =>
  pick(
    repo,
    [...BRIEF, 'vatWithheld'],
    `WHERE (paidOn IS NULL OR paidOn BETWEEN ? AND ?)
     AND (importId IS NULL OR importId NOT IN (SELECT importId FROM importTraces WHERE source = 'statement'))
     ORDER BY date, id`,
    [from, to],
  );

export type DatedEntry = Pick<Transaction, 'id' | 'date' | 'type' | 'description' | 'amount' | 'vatAmount'>;

export const entriesDated = (repo: Repository, { from, to }: Span): Promise<DatedEntry[]> =>
  pick(repo, ['id', 'date', 'type', 'description', 'amount', 'vatAmount'], 'WHERE date BETWEEN ? AND ?', [
    from,
    to,
  ]);

export type PastChoice = Pick<Transaction, 'description' | 'counterpartyId' | 'type'> &
  Omit<Label, 'counterparty' | 'vatWithheld' | 'deductible'> &
  Record<'vatWithheld' | 'deductible', 0 | 1>;

/** The latest entries that the user gave a category, newest first. */
export const pastChoices = (repo: Repository, most: number): Promise<PastChoice[]> =>
  pick(
    repo,
    // prettier-ignore
    ['description', 'counterpartyId', 'type', 'category', 'vatStatus', 'vatWithheld', 'whtKind', 'whtRate', 'whtAuthority', 'deductible'],
    'WHERE category IS NOT NULL AND payrollRunId IS NULL ORDER BY date DESC, id DESC LIMIT ?',
    [most],
  );

export const netPayOfSlips = (repo: Repository, runId: string): Promise<string[]> =>
  queryJson(
    repo.sql,
    "SELECT json_group_array(net) AS json FROM payslips WHERE runId = ? AND net <> '0.00'",
    [runId],
  );

export const assetsBoughtByImport = (repo: Repository, importId: string): Promise<Asset[]> =>
  repo.assets.select(
    "WHERE sourceTransactionId IN (SELECT id FROM transactions WHERE importId = ? AND type = 'capex')",
    [importId],
  );

export const countEntriesOfImport = (repo: Repository, importId: string): Promise<number> =>
  repo.transactions.count('WHERE importId = ?', [importId]);

/** A disposal points at its asset and an asset at its capex entry, so they go in that order. */
export async function removeImport(
  repo: Repository,
  importId: string,
  assetIds: readonly string[],
): Promise<void> {
  await repo.sql.run('DELETE FROM transactions WHERE importId = ? AND assetId IS NOT NULL', [importId]);
  await repo.assets.removeMany(assetIds);
  await repo.sql.run('DELETE FROM transactions WHERE importId = ?', [importId]);
  await repo.sql.run('DELETE FROM importTraces WHERE importId = ?', [importId]);
  await repo.imports.remove(importId);
}
