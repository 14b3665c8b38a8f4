import { z } from 'zod';
import { type Columns, scanRows } from './columns';
import type { SqlDriver, SqlValue } from './driver';
import { type Between, runEach, type Statement } from './overlap';

export interface Row {
  id: string;
}

/** A table whose columns are its entity's fields. */
export interface TableDefinition<Entity extends Row> {
  name: string;
  schema: z.ZodObject & z.ZodType<Entity>;
  /** The order in which `all` lists its rows. */
  order: string;
  /** Columns that exist only to speed up queries, worked out whenever a row is written. */
  derived?: Record<string, (row: Entity) => string>;
}

export interface Table<Entity extends Row> {
  all(): Promise<Entity[]>;
  get(id: string): Promise<Entity | undefined>;
  /** `clause` is the SQL after the table's name: WHERE, ORDER BY, LIMIT. It never holds users' text. */
  select(clause: string, params?: readonly SqlValue[]): Promise<Entity[]>;
  count(clause?: string, params?: readonly SqlValue[]): Promise<number>;
  /** Inserts the row, or replaces the fields of the one with its id. */
  put(row: Entity): Promise<void>;
  putMany(rows: readonly Entity[], between?: Between): Promise<void>;
  /** Inserts rows that are known to be new, without making an object of each. */
  insertColumns(blocks: readonly Columns[], between?: Between): Promise<void>;
  update(id: string, changes: Partial<Entity>): Promise<void>;
  remove(id: string): Promise<void>;
  removeMany(ids: readonly string[]): Promise<void>;
}

/** Each call into SQLite is costly in the browser, so rows cross in bulk, as JSON. */
const ROWS_EACH_CALL = 2500;

/** The SQL for a column as a JSON value of its field's type. */
export function columnAsJson(column: string, schema: z.ZodType): string {
  const inner = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
  if (inner instanceof z.ZodBoolean)
    return `json(CASE "${column}" WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
  const isNested =
    inner instanceof z.ZodObject || inner instanceof z.ZodArray || inner instanceof z.ZodRecord;
  return isNested ? `json("${column}")` : `"${column}"`;
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Runs a query whose one row has one column, `json`. */
export async function queryJson<Result>(
  sql: SqlDriver,
  query: string,
  params?: readonly SqlValue[],
): Promise<Result> {
  const [row] = await sql.all<{ json: string }>(query, params);
  return JSON.parse(row?.json ?? 'null') as Result;
}

export function openTable<Entity extends Row>(
  sql: SqlDriver,
  definition: TableDefinition<Entity>,
): Table<Entity> {
  const { name, schema, order, derived = {} } = definition;
  const fields = Object.entries(schema.shape) as [keyof Entity & string, z.ZodType][];
  const asObject = `json_object(${fields.map(([column, type]) => `'${column}', ${columnAsJson(column, type)}`).join()})`;
  const fieldList = fields.map(([column]) => `"${column}"`).join();
  const columns: [string, (row: Entity) => unknown][] = [
    ...fields.map(([column]): [string, (row: Entity) => unknown] => [column, (row) => row[column]]),
    ...Object.entries(derived),
  ];
  const into = `INSERT INTO ${name} (${columns.map(([column]) => `"${column}"`).join()})`;
  const orReplace = `ON CONFLICT (id) DO UPDATE SET ${columns
    .filter(([column]) => column !== 'id')
    .map(([column]) => `"${column}" = excluded."${column}"`)
    .join()}`;

  // SQLite keeps a subquery's order when the outer query aggregates with json_group_array.
  const select: Table<Entity>['select'] = (clause, params) =>
    queryJson(
      sql,
      `SELECT json_group_array(${asObject}) AS json FROM (SELECT ${fieldList} FROM ${name} ${clause})`,
      params,
    );

  /** `lists` holds each column's values in order. A list of one stands for every row. */
  function insertion(count: number, lists: readonly SqlValue[][], onConflict: string): Statement {
    // Most columns of a bulk write hold one value throughout, and those are bound once, not sent with each row.
    const constants: SqlValue[] = [];
    const varying: SqlValue[][] = [];
    const sources = lists.map((values) => {
      const [first = null] = values;
      if (values.some((value) => value !== first)) return `line ->> '$[${varying.push(values) - 1}]'`;
      constants.push(first);
      return '?';
    });
    const json = JSON.stringify(
      Array.from({ length: count }, (_, index) => varying.map((values) => values[index])),
    );
    // OFFSET keeps the subquery whole, so each row is parsed once and not once for each column.
    const lines = 'SELECT jsonb(value) AS line FROM json_each(?) LIMIT -1 OFFSET 0';
    return [
      `${into} SELECT ${sources.join()} FROM (${lines}) WHERE true ${onConflict}`,
      [...constants, json],
    ];
  }

  const upsertOf = (rows: readonly Entity[]): Statement =>
    insertion(
      rows.length,
      columns.map(([, read]) => rows.map((row) => toSqlValue(read(row)))),
      orReplace,
    );

  function insertionOf(given: Columns): Statement {
    const own = fields.map(([column]) => (given.each[column] ?? [given.same[column]]).map(toSqlValue));
    const workedOut = Object.values(derived).map((workOut) => {
      const values: SqlValue[] = [];
      scanRows<Entity>(given, (row) => values.push(workOut(row)));
      return values;
    });
    return insertion(given.rows, [...own, ...workedOut], '');
  }

  const table: Table<Entity> = {
    select,
    all: () => select(`ORDER BY ${order}`),
    get: async (id) => (await select('WHERE id = ?', [id]))[0],
    count: (clause = '', params) =>
      queryJson(sql, `SELECT CAST(count(*) AS TEXT) AS json FROM ${name} ${clause}`, params),
    put: (row) => table.putMany([row]),
    putMany(rows, between) {
      const chunks = Array.from({ length: Math.ceil(rows.length / ROWS_EACH_CALL) }, (_, chunk) =>
        rows.slice(chunk * ROWS_EACH_CALL, (chunk + 1) * ROWS_EACH_CALL),
      );
      return runEach(sql, chunks, upsertOf, between);
    },
    insertColumns: (blocks, between) => runEach(sql, blocks, insertionOf, between),
    async update(id, changes) {
      const row = await table.get(id);
      if (!row) throw new Error(`${name} has no row ${id}.`);
      const changed = { ...row, ...changes };
      // A plain UPDATE, because an upsert would also meet the triggers that guard inserts.
      await sql.run(
        `UPDATE ${name} SET ${columns.map(([column]) => `"${column}" = ?`).join()} WHERE id = ?`,
        [...columns.map(([, read]) => toSqlValue(read(changed))), id],
      );
    },
    remove: (id) => table.removeMany([id]),
    async removeMany(ids) {
      await sql.run(`DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`, [
        JSON.stringify(ids),
      ]);
    },
  };
  return table;
}
