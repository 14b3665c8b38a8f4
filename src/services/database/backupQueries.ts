import type { z } from 'zod';
import type { SqlDriver } from './driver';
import { alongside } from './overlap';
import { BOOK_TABLES, type Repository } from './repository';
import { columnAsJson, queryJson } from './table';
import { withoutTriggers } from './totalsQueries';

export type BookTable = keyof typeof BOOK_TABLES;
export const BOOK_TABLE_NAMES = Object.keys(BOOK_TABLES) as BookTable[];

export const fieldsOf = (table: BookTable): [name: string, schema: z.ZodType][] =>
  Object.entries(BOOK_TABLES[table].schema.shape);

/** Some of a table's rows, in the order they were stored, with each field as the text of a JSON array. */
export interface ColumnPage {
  table: BookTable;
  rows: number;
  columns: [field: string, json: string][];
}

/** JSON never holds a raw control character. */
const BETWEEN_COLUMNS = '\n';

function pageQuery(table: BookTable): string {
  const arrays = fieldsOf(table).map(([name, type]) => `json_group_array(${columnAsJson(name, type)})`);
  return `SELECT '${table}' AS "table", count(*) AS rows, concat_ws('${BETWEEN_COLUMNS}', ${arrays.join()}) AS arrays
    FROM ${BOOK_TABLES[table].name} WHERE rowid BETWEEN ? AND ?`;
}

interface Span {
  table: BookTable;
  rowids: [first: number, last: number];
}

/** One row of these can hold thousands of figures. */
const SMALLER_PAGES: Partial<Record<BookTable, number>> = { years: 1, importTraces: 2, payslips: 500 };

async function spansOf(sql: SqlDriver, rowsEachPage: number): Promise<Span[]> {
  const lastRowids = await queryJson<(number | null)[]>(
    sql,
    `SELECT json_array(${BOOK_TABLE_NAMES.map((table) => `(SELECT max(rowid) FROM ${BOOK_TABLES[table].name})`).join()}) AS json`,
  );
  return BOOK_TABLE_NAMES.flatMap((table, index) => {
    const size = SMALLER_PAGES[table] ?? rowsEachPage;
    const length = Math.ceil((lastRowids[index] ?? 0) / size);
    return Array.from({ length }, (_, page): Span => ({
      table,
      rowids: [page * size + 1, (page + 1) * size],
    }));
  });
}

async function readPages(sql: SqlDriver, spans: readonly Span[]): Promise<ColumnPage[]> {
  const pages = await sql.all<{ table: BookTable; rows: number; arrays: string }>(
    spans.map(({ table }) => pageQuery(table)).join(' UNION ALL '),
    spans.flatMap(({ rowids }) => rowids),
  );
  return pages
    .filter(({ rows }) => rows > 0)
    .map(({ table, rows, arrays }) => {
      const texts = arrays.split(BETWEEN_COLUMNS);
      return { table, rows, columns: fieldsOf(table).map(([field], index) => [field, texts[index] ?? '']) };
    });
}

/**
 * Visits every record, a page at a time, with the share of the books read so far. Pages are cut by rowid, so a
 * change moves no other page's rows. SQLite reads ahead while `visit` works, so `visit` must not query.
 */
export async function forEachColumnPage(
  sql: SqlDriver,
  { rowsEachPage, pagesEachCall }: { rowsEachPage: number; pagesEachCall: number },
  visit: (page: ColumnPage, fraction: number) => Promise<void>,
): Promise<void> {
  const spans = await spansOf(sql, rowsEachPage);
  let visited = 0;
  const visitAll = async (pages: readonly ColumnPage[]): Promise<void> => {
    for (const page of pages) await visit(page, ++visited / spans.length);
  };
  let held: ColumnPage[] = [];
  for (let start = 0; start < spans.length; start += pagesEachCall) {
    held = await alongside(readPages(sql, spans.slice(start, start + pagesEachCall)), visitAll(held));
  }
  await visitAll(held);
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

export type Constraints = Record<BookTable, TableConstraints>;

export async function readConstraints(sql: SqlDriver): Promise<Constraints> {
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
  ) as Constraints;
}

/** Inside a transaction: lets `load` write checked rows in any order. References are enforced at the commit. */
export async function loadInBulk(repo: Repository, load: () => Promise<void>): Promise<void> {
  await repo.sql.exec('PRAGMA defer_foreign_keys = ON');
  await withoutTriggers(repo, load);
}

/** For a database that is thrown away after a crash, and so need not wait for the disk. */
export const skipFlushes = (sql: SqlDriver): Promise<void> => sql.exec('PRAGMA synchronous = OFF');
