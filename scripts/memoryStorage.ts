import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseName, SqlDriver, SqlValue, Storage } from '../src/services/database/driver';

/** The in-memory stand-in for tests and the `books` script: real SQLite, so rollback and triggers are real too. */
export interface MemoryStorage extends Storage {
  /** Sees each statement before it runs, and `COPY` before a copy. It throws to inject a fault. */
  beforeStatement: ((sql: string, database: DatabaseName) => void) | undefined;
  /** The database as a file would hold it. */
  bytesOf(name: DatabaseName): Uint8Array;
  /** Puts a file in place, for a later `open`. */
  load(name: DatabaseName, bytes: Uint8Array): void;
}

export async function createMemoryStorage(): Promise<MemoryStorage> {
  const { Database: Sqlite } = await initSqlJs();
  const files = new Map<DatabaseName, Database>();
  const names = new WeakMap<SqlDriver, DatabaseName>();

  function fileNamed(name: DatabaseName | undefined): Database {
    const file = name && files.get(name);
    if (!file) throw new Error(`There is no database named ${name}.`);
    return file;
  }

  /** sql.js reopens a database to export it, which would turn its foreign keys off. */
  function keepingKeys<Result>(name: DatabaseName, reopen: () => Result): Result {
    const setting = fileNamed(name).exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
    const result = reopen();
    fileNamed(name).exec(`PRAGMA foreign_keys = ${String(setting)}`);
    return result;
  }

  const storage: MemoryStorage = {
    beforeStatement: undefined,
    bytesOf: (name) => keepingKeys(name, () => fileNamed(name).export()),
    load(name, bytes) {
      files.get(name)?.close();
      files.set(name, new Sqlite(bytes));
    },
    async open(name) {
      if (!files.has(name)) files.set(name, new Sqlite());
      const reach = (sql: string): Database => {
        storage.beforeStatement?.(sql, name);
        return fileNamed(name);
      };
      const driver: SqlDriver = {
        async exec(sql) {
          reach(sql).exec(sql);
        },
        run: async (sql, params = []) =>
          reach(sql)
            .run(sql, [...params])
            .getRowsModified(),
        async all<Row>(sql: string, params: readonly SqlValue[] = []) {
          const statement = reach(sql).prepare(sql, [...params]);
          try {
            const rows: Row[] = [];
            while (statement.step()) rows.push(statement.getAsObject() as Row);
            return rows;
          } finally {
            statement.free();
          }
        },
        close: async () => void names.delete(driver),
      };
      names.set(driver, name);
      return driver;
    },
    async remove(name) {
      files.get(name)?.close();
      files.delete(name);
    },
    async copy(source, target) {
      const [from, to] = [names.get(source), names.get(target)];
      if (!from || !to) throw new Error('A closed database cannot be copied.');
      storage.beforeStatement?.('COPY', to);
      keepingKeys(to, () => storage.load(to, storage.bytesOf(from)));
    },
  };
  return storage;
}
