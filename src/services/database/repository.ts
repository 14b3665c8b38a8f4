import type { SqlDriver } from './driver';
import { appMeta, coreTables } from './schema/core';
import { importTables } from './schema/imports';
import { ledgerTables } from './schema/ledger';
import { payrollTables } from './schema/payroll';
import { registerTables } from './schema/registers';
import { openTable, type Row, type Table, type TableDefinition } from './table';

/** Every table of the books, which is what a backup holds. */
export const BOOK_TABLES = {
  ...coreTables,
  ...payrollTables,
  ...registerTables,
  ...ledgerTables,
  ...importTables,
};

const TABLES = { ...BOOK_TABLES, appMeta };

type Tables = {
  [Name in keyof typeof TABLES]: (typeof TABLES)[Name] extends TableDefinition<infer Entity>
    ? Table<Entity>
    : never;
};

/** The one way to the records. Only the query modules of this folder use `sql`. */
export type Repository = Tables & { sql: SqlDriver };

export function openRepository(sql: SqlDriver): Repository {
  const tables = Object.entries(TABLES).map(([name, table]) => [
    name,
    openTable(sql, table as TableDefinition<Row>),
  ]);
  return { ...(Object.fromEntries(tables) as Tables), sql };
}
