import type { SqlDriver, SqlValue } from './driver';

/** SQLite has a thread of its own, so a long job can get its next piece ready while the last one runs. */

export type Statement = [sql: string, params: readonly SqlValue[]];

/** Told the share that is done, between pieces. It may throw to stop the job, and must not query. */
export type Between = (done: number) => Promise<void>;

/** Waits for both even if one fails, so that no call is still running when the connection is handed on. */
export async function alongside<Result>(call: Promise<Result>, other: Promise<unknown>): Promise<Result> {
  await Promise.allSettled([call, other]);
  await other;
  return call;
}

/** Runs a statement for each piece, in order. */
export async function runEach<Piece>(
  sql: SqlDriver,
  pieces: readonly Piece[],
  statementOf: (piece: Piece) => Statement,
  between?: Between,
): Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  for (const [index, piece] of pieces.entries()) {
    const getReady = async (): Promise<Statement> => {
      // The last statement reaches SQLite only once this thread has paused.
      if (index > 0) await new Promise((resume) => setTimeout(resume));
      await between?.(index / pieces.length);
      return statementOf(piece);
    };
    running = sql.run(...(await alongside(getReady(), running)));
  }
  await running;
}
