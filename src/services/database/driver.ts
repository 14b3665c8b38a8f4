export type SqlValue = string | number | null;

/** One open SQLite connection. Calls must not overlap; `createBooks` queues them. */
export interface SqlDriver {
  /** Runs a script of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and returns the count of rows that it changed itself, triggers aside. */
  run(sql: string, params?: readonly SqlValue[]): Promise<number>;
  /** Runs one statement and returns its rows, each keyed by column name. */
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** Short and few, because the browser's file pool has six slots, journals included. */
export type DatabaseName = 'books' | 'restore' | 'undo' | 'undo2';

/** Where the database files live: expo-sqlite in the app, memory in tests and scripts. */
export interface Storage {
  /** Makes the file if it is missing. */
  open(name: DatabaseName): Promise<SqlDriver>;
  /** Deletes a file that is not open. A missing one is no fault. */
  remove(name: DatabaseName): Promise<void>;
  /** Makes `target` a copy of `source`, wholly or not at all. Neither may be in a transaction. */
  copy(source: SqlDriver, target: SqlDriver): Promise<void>;
}
