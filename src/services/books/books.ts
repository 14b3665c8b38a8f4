import { type MessageKey, Refusal } from '../../types/message';
import { type Day, dayOfDate } from '../../utils/dates';
import type { SqlDriver, Storage } from '../database/driver';
import { countChanges } from '../database/metaQueries';
import { inTransaction, prepareDatabase } from '../database/migrations';
import { openRepository, type Repository } from '../database/repository';
import { GUARD_PREFIX } from '../database/schema/guards';
import { type FiledChange, watchFilings } from './filedChanges';
import { createIdMaker } from './ids';
import { forgetChangedBy, forgetRemembered } from './remember';

/** The user was asked and said no. Nothing was stored, and there is nothing to report. */
export class Declined extends Error {}

class NeedsConsent extends Error {
  constructor(readonly changes: FiledChange[]) {
    super('A filed period would change.');
  }
}

type Work<Result> = (repo: Repository) => Promise<Result>;

/** The open books: one connection, one queue, and one transaction for each command. Never nest these calls. */
export interface Books {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. `work` runs a second time if it changes a filed period and the user agrees to that. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** For this device's own settings and counters, which are no change to the books. Nobody is notified. */
  writeQuietly<Result>(work: Work<Result>): Promise<Result>;
  /** Holds the queue with no transaction open, to swap the whole database. */
  replace<Result>(work: (live: SqlDriver, storage: Storage) => Promise<Result>): Promise<Result>;
  /** Calls the listener after each change. Returns the way to stop. */
  subscribe(listener: () => void): () => void;
  now(): Date;
  today(): Day;
  newId(): string;
}

export interface BooksOptions {
  storage: Storage;
  now?: () => Date;
  /** Asked before a command changes a period that is marked as filed. Without it, the answer is no. */
  confirmFiledChange?: (changes: FiledChange[]) => Promise<boolean>;
}

/** Names the cause of a failed write in the user's terms. */
export function explainFailure(error: unknown): unknown {
  if (error instanceof Refusal || error instanceof Declined || error instanceof NeedsConsent) return error;
  const detail = error instanceof Error ? error.message : String(error);
  const guard = new RegExp(`${GUARD_PREFIX}([\\w.]*\\w)`).exec(detail)?.[1];
  if (guard) return new Refusal(guard as MessageKey, undefined, { cause: error });
  const key = /disk is full|SQLITE_FULL/i.test(detail) ? 'faults.diskFull' : 'faults.writeFailed';
  return new Refusal(key, { detail }, { cause: error });
}

export async function createBooks({
  storage,
  now = () => new Date(),
  confirmFiledChange,
}: BooksOptions): Promise<Books> {
  const live = await storage.open('books');
  await prepareDatabase(live);

  let changedRows = 0;
  const repo: Repository = openRepository({
    exec: (sql) => (forgetRemembered(repo), live.exec(sql)),
    all: (sql, params) => live.all(sql, params),
    close: () => live.close(),
    async run(sql, params) {
      forgetChangedBy(repo, sql);
      const count = await live.run(sql, params);
      changedRows += count;
      return count;
    },
  });

  const deviceRepo = openRepository(live);

  const listeners = new Set<() => void>();
  const notify = (): void => listeners.forEach((listener) => listener());

  let tail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = tail.then(job);
    // The caller gets any failure through `result`; the queue only waits for the job to end.
    tail = Promise.allSettled([result]);
    return result;
  }

  const change = <Result>(job: () => Promise<Result>): Promise<Result> =>
    enqueue(() =>
      job().catch((error: unknown) => {
        forgetRemembered(repo);
        throw explainFailure(error);
      }),
    );

  async function command<Result>(work: Work<Result>, mayChangeFiled: boolean): Promise<Result> {
    const result = await change(() =>
      inTransaction(live, async () => {
        const filedChanges = mayChangeFiled ? undefined : await watchFilings(repo, dayOfDate(now()));
        changedRows = 0;
        const outcome = await work(repo);
        const changes = (await filedChanges?.()) ?? [];
        if (changes.length > 0) throw new NeedsConsent(changes);
        await countChanges(live, changedRows);
        return outcome;
      }),
    );
    notify();
    return result;
  }

  return {
    read: (work) => enqueue(() => work(repo)),
    async write(work) {
      try {
        return await command(work, false);
      } catch (error) {
        if (!(error instanceof NeedsConsent)) throw error;
        if (!(await confirmFiledChange?.(error.changes))) throw new Declined();
        return command(work, true);
      }
    },
    writeQuietly: (work) => change(() => inTransaction(live, () => work(deviceRepo))),
    async replace(work) {
      const result = await change(() => work(live, storage).finally(() => forgetRemembered(repo)));
      notify();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    now,
    today: () => dayOfDate(now()),
    newId: createIdMaker(now),
  };
}
