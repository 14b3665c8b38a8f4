import { Refusal } from '../../types/message';
import type { SqlDriver } from './driver';
import { coreSchema } from './schema/core';
import { importSchema } from './schema/imports';
import { ledgerSchema } from './schema/ledger';
import { payrollSchema } from './schema/payroll';
import { registerSchema } from './schema/registers';
import { totalsSchema } from './schema/totals';
import { undoSchema } from './schema/undo';

/**
 * Entry N takes a database from version N to N + 1. What a released entry makes must never change.
 * Each new one needs its twin for backups, in `BACKUP_FORMAT`.
 */
export const MIGRATIONS: readonly string[] = [
  [coreSchema, payrollSchema, registerSchema, ledgerSchema, totalsSchema, importSchema, undoSchema].join(
    '\n',
  ),
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function inTransaction<Result>(sql: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has rolled back already and ROLLBACK fails. The first error is the cause either way.
    await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}

/** Sets up a fresh connection and brings its database up to this version, wholly or not at all. */
export async function prepareDatabase(sql: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  // This takes effect only in a new file. Each read or write of a page is costly in the browser, so they are large.
  await sql.exec('PRAGMA page_size = 16384');
  // Temporary files would use up the browser's small file pool.
  await sql.exec('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -65536;');
  const [{ user_version: version } = { user_version: 0 }] = await sql.all<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > migrations.length) throw new Refusal('faults.newerDatabase');
  if (version === migrations.length) return;
  await inTransaction(sql, () =>
    sql.exec(`${migrations.slice(version).join('\n')} PRAGMA user_version = ${migrations.length};`),
  );
}
