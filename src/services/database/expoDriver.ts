import {
  backupDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { DatabaseName, SqlDriver, SqlValue, Storage } from './driver';

/** Wraps each call into SQLite, for a platform that must watch how they fail. */
export type Guard = <Result>(call: () => Promise<Result>) => Promise<Result>;

// Compiling a statement with its triggers costs more than running it, so the latest are kept.
const STATEMENTS_KEPT = 100;
// A kept statement holds on to its parameters, so one given a bulk load is let go when any other runs.
const LONGEST_KEPT_PARAMETER = 10_000;

export const fileNameOf = (name: DatabaseName): string => `${name}.db`;

function driverFor(database: SQLiteDatabase, guard: Guard): SqlDriver {
  // In order of last use. A statement is taken out while it runs.
  const kept = new Map<string, SQLiteStatement>();
  let bulk: string | undefined;

  async function letGo(sql: string): Promise<void> {
    const statement = kept.get(sql);
    kept.delete(sql);
    await statement?.finalizeAsync();
  }

  async function trimTo(size: number): Promise<void> {
    for (const sql of kept.keys()) {
      if (kept.size <= size) return;
      await letGo(sql);
    }
  }

  // expo-sqlite's own shorthands hide a statement's real error behind "Error finalizing statement".
  async function execute<Row>(
    sql: string,
    params: readonly SqlValue[] = [],
  ): Promise<{ rows: Row[]; changes: number }> {
    if (bulk !== undefined && bulk !== sql) await letGo(bulk);
    const waiting = kept.get(sql);
    kept.delete(sql);
    const statement = waiting ?? (await guard(() => database.prepareAsync(sql)));
    let result: SQLiteExecuteAsyncResult<Row>;
    let rows: Row[];
    try {
      result = await guard(() => statement.executeAsync<Row>([...params]));
      // Reading to the end also releases the statement's hold on the file.
      rows = await guard(() => result.getAllAsync());
    } catch (error) {
      // Finalizing a failed statement only reports the same failure again.
      await Promise.allSettled([guard(() => statement.finalizeAsync())]);
      throw error;
    }
    const isBulk = params.some((value) => typeof value === 'string' && value.length > LONGEST_KEPT_PARAMETER);
    bulk = isBulk ? sql : undefined;
    kept.set(sql, statement);
    await trimTo(STATEMENTS_KEPT);
    return { rows, changes: result.changes };
  }

  return {
    exec: (sql) => guard(() => database.execAsync(sql)),
    run: async (sql, params) => (await execute(sql, params)).changes,
    all: async <Row>(sql: string, params?: readonly SqlValue[]) => (await execute<Row>(sql, params)).rows,
    close: () => guard(() => trimTo(0).then(() => database.closeAsync())),
  };
}

/** The part of `Storage` that is the same on phones and on the web. */
export function expoConnections(guard: Guard): Pick<Storage, 'open' | 'copy'> {
  const databases = new WeakMap<SqlDriver, SQLiteDatabase>();

  function databaseOf(driver: SqlDriver): SQLiteDatabase {
    const database = databases.get(driver);
    if (!database) throw new Error('Only a connection that this storage opened can be copied.');
    return database;
  }

  return {
    async open(name) {
      const database = await guard(() => openDatabaseAsync(fileNameOf(name)));
      const driver = driverFor(database, guard);
      databases.set(driver, database);
      return driver;
    },
    copy: (source, target) =>
      guard(() =>
        backupDatabaseAsync({ sourceDatabase: databaseOf(source), destDatabase: databaseOf(target) }),
      ),
  };
}
