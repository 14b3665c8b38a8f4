import type { z } from 'zod';
import type { SqlDriver } from './driver';
import { BOOK_TABLES, type Repository } from './repository';
import { columnAsJson, queryJson } from './table';
import { withoutTriggers } from './totalsQueries';

export type BookTable = keyof typeof BOOK_TABLES;
export const BOOK_TABLE_NAMES = Object.keys(BOOK_TABLES) as BookTable[];

export const fieldsOf = (table: BookTable): [name: string, schema: z.ZodType][] =>
  Object.entries(BOOK_TABLES[table].schema.shape);

/** Some of a table's rows, in the order they were stored, with each column as the text of a JSON array. */
export interface ColumnPage {
  table: BookTable;
  rows: number;
  columns: Record<string, string>;
  /** How much of the books has been read with this page, from 0 to 1. */
  fraction: number;
}

interface Span {
  table: BookTable;
  afterRowid: number;
}

async function spansOf(sql: SqlDriver, size: number): Promise<Span[]> {
  const lastRowids = await queryJson<(number | null)[]>(
    sql,
    `SELECT json_array(${BOOK_TABLE_NAMES.map((table) => `(SELECT max(rowid) FROM ${BOOK_TABLES[table].name})`).join()}) AS json`,
  );
  return BOOK_TABLE_NAMES.flatMap((table, index) =>
    Array.from({ length: Math.ceil((lastRowids[index] ?? 0) / size) }, (_, page) => ({
      table,
      afterRowid: page * size,
    })),
  );
}

async function readSpan(sql: SqlDriver, span: Span, size: number): Promise<Omit<ColumnPage, 'fraction'>> {
  const { table, afterRowid } = span;
  const arrays = fieldsOf(table).map(
    ([name, type]) => `json_group_array(${columnAsJson(name, type)}) AS "${name}"`,
  );
  const [{ _rows: rows, ...columns } = {}] = await sql.all<Record<string, string>>(
    `SELECT count(*) AS _rows, ${arrays.join()} FROM ${BOOK_TABLES[table].name} WHERE rowid > ? AND rowid <= ?`,
    [afterRowid, afterRowid + size],
  );
  return { table, rows: Number(rows), columns };
}

/** Visits every record, `size` rows at a time. SQLite reads the next page while `visit` works, so it must not query. */
export async function forEachColumnPage(
  sql: SqlDriver,
  size: number,
  visit: (page: ColumnPage) => Promise<void>,
): Promise<void> {
  const spans = await spansOf(sql, size);
  let held: ColumnPage | undefined;
  for (const [index, span] of spans.entries()) {
    const page = await alongside(readSpan(sql, span, size), held && visit(held));
    held = page.rows > 0 ? { ...page, fraction: (index + 1) / spans.length } : undefined;
  }
  if (held) await visit(held);
}

/** Waits for both even if one fails, so that no call is still running when the connection is handed on. */
async function alongside<Result>(call: Promise<Result>, other: Promise<void> | undefined): Promise<Result> {
  await Promise.allSettled([call, other]);
  await other;
  return call;
}

export async function countRecords(sql: SqlDriver): Promise<Record<BookTable, number>> {
  const counts = BOOK_TABLE_NAMES.map(
    (table) => `'${table}', (SELECT count(*) FROM ${BOOK_TABLES[table].name})`,
  );
  return queryJson(sql, `SELECT json_object(${counts.join()}) AS json`);
}

export interface UniqueField {
  field: string;
  caseless: boolean;
}

/** What the database would demand of a table's rows, so that a file can be held to it before anything is written. */
export interface TableConstraints {
  references: { field: string; target: BookTable }[];
  /** Fields that no two rows may share, unless one of them is null. */
  unique: UniqueField[][];
}

export async function readConstraints(sql: SqlDriver): Promise<Record<BookTable, TableConstraints>> {
  const references = await sql.all<{ owner: string; field: string; target: string }>(
    `SELECT t.name AS owner, k."from" AS field, k."table" AS target
     FROM sqlite_schema t, pragma_foreign_key_list(t.name) k WHERE t.type = 'table'`,
  );
  // An index on an expression, or on some rows only, has its own rule in the backup's checks.
  const unique = await sql.all<{ owner: string; fields: string }>(
    `SELECT t.name AS owner, json_group_array(json_object('field', c.name, 'caseless', json(iif(c.coll = 'NOCASE', 'true', 'false')))) AS fields
     FROM sqlite_schema t, pragma_index_list(t.name) i, pragma_index_xinfo(i.name) c
     JOIN sqlite_schema d ON d.name = i.name
     WHERE t.type = 'table' AND i."unique" AND c.key AND i.origin <> 'pk' AND (NOT i.partial OR d.sql LIKE '% IS NOT NULL')
     GROUP BY i.name HAVING count(c.name) = count(*)`,
  );
  const constraintsOf = (name: string): TableConstraints => ({
    references: references
      .filter(({ owner }) => owner === name)
      .flatMap(({ field, target }) =>
        BOOK_TABLE_NAMES.filter((table) => BOOK_TABLES[table].name === target).map((table) => ({
          field,
          target: table,
        })),
      ),
    unique: unique
      .filter(({ owner }) => owner === name)
      .map(({ fields }) => JSON.parse(fields) as UniqueField[]),
  });
  return Object.fromEntries(
    BOOK_TABLE_NAMES.map((table) => [table, constraintsOf(BOOK_TABLES[table].name)]),
  ) as Record<BookTable, TableConstraints>;
}

/** Inside a transaction: lets `load` write checked rows in any order. References are enforced at the commit. */
export async function loadInBulk(repo: Repository, load: () => Promise<void>): Promise<void> {
  await repo.sql.exec('PRAGMA defer_foreign_keys = ON');
  await withoutTriggers(repo, load);
}
