import type { AppMeta } from '../../types/appMeta';
import { Refusal } from '../../types/message';
import type { Books } from '../books/books';
import { BOOK_TABLE_NAMES, countRecords, loadInBulk, skipFlushes } from '../database/backupQueries';
import type { DatabaseName, SqlDriver, Storage } from '../database/driver';
import { readAppMeta } from '../database/metaQueries';
import { inTransaction, prepareDatabase } from '../database/migrations';
import { openRepository, type Repository } from '../database/repository';
import { readUndoPoint, UNDO_FILES, type UndoPoint, writeUndoPoint } from '../database/undoQueries';
import type { Device } from '../device/types';
import type { CheckedBackup } from './inspectBackup';
import { createPace, type Pace, partOf, type Watcher } from '../import/pacing';

/**
 * Restore, undo and reset each make the next books ready in another database, and then copy it over the live one.
 * That copy is all or nothing, and is the only step that changes the books.
 */

// Tidying cannot change what happened to the books, so it must not change what the user is told either.
// The next restore or reset removes whatever is left.
const logOnly = (error: unknown): void => console.warn('A spare database was not tidied away.', error);

async function withDatabase(
  storage: Storage,
  name: DatabaseName,
  work: (sql: SqlDriver) => Promise<void>,
): Promise<void> {
  const sql = await storage.open(name);
  try {
    await work(sql);
  } finally {
    await sql.close().catch(logOnly);
  }
}

/** Hands `work` empty books in the temporary database, which is gone again afterwards. */
async function withBlankBooks(storage: Storage, work: (repo: Repository) => Promise<void>): Promise<void> {
  await storage.remove('restore');
  try {
    await withDatabase(storage, 'restore', async (sql) => {
      await prepareDatabase(sql);
      await skipFlushes(sql);
      await work(openRepository(sql));
    });
  } finally {
    await storage.remove('restore').catch(logOnly);
  }
}

type BackupState = Pick<AppMeta, 'activeYearId' | 'lastBackupAt' | 'changesSinceBackup'>;

/** The lock flag, review counters and language stay with the device. The rest of its row is about the books. */
async function carryDeviceRow(live: SqlDriver, next: Repository, state: BackupState): Promise<void> {
  const { activeYearId, lastBackupAt, changesSinceBackup } = state;
  const meta = await readAppMeta(openRepository(live));
  await next.appMeta.put({ ...meta, activeYearId, lastBackupAt, changesSinceBackup });
}

async function importRecords(
  next: Repository,
  { blocks, summary }: CheckedBackup,
  pace: Pace,
): Promise<void> {
  await loadInBulk(next, async () => {
    let done = 0;
    for (const table of BOOK_TABLE_NAMES) {
      const own = blocks.filter((block) => block.table === table);
      await next[table].insertColumns(
        own,
        partOf(pace, done / blocks.length, (done + own.length) / blocks.length),
      );
      done += own.length;
    }
  });
  const counts = await countRecords(next.sql);
  const short = BOOK_TABLE_NAMES.find((table) => counts[table] !== summary.counts[table]);
  if (short) throw new Error(`Only ${counts[short]} of ${summary.counts[short]} ${short} were written.`);
}

/** Before first run there is nothing to bring back. */
async function nextUndoPoint(
  live: Repository,
  earlier: UndoPoint | null,
  now: Date,
): Promise<UndoPoint | null> {
  const [company] = await live.company.all();
  if (!company) return null;
  return {
    file: UNDO_FILES.find((file) => file !== earlier?.file) ?? 'undo',
    companyName: company.name,
    entries: await live.transactions.count(),
    replacedAt: now.toISOString(),
  };
}

/** Replaces the books with a checked file's, wholly or not at all, and keeps the old ones for `undoRestore`. */
export const restoreBackup = (
  books: Books,
  backup: CheckedBackup,
  onProgress?: Watcher['onProgress'],
): Promise<void> =>
  books.replace(async (live, storage) => {
    const earlier = await readUndoPoint(live);
    const point = await nextUndoPoint(openRepository(live), earlier, books.now());
    let spare = point?.file;
    try {
      await withBlankBooks(storage, async (next) => {
        await inTransaction(next.sql, async () => {
          await importRecords(next, backup, partOf(createPace({ onProgress }), 0, 0.7));
          await carryDeviceRow(live, next, {
            activeYearId: null,
            lastBackupAt: backup.createdAt,
            changesSinceBackup: 0,
          });
          await writeUndoPoint(next.sql, point);
        });
        onProgress?.(0.8);
        if (point) {
          await storage.remove(point.file);
          await withDatabase(storage, point.file, (undo) => storage.copy(live, undo));
        }
        onProgress?.(0.9);
        await storage.copy(next.sql, live);
        spare = earlier?.file;
      });
    } finally {
      if (spare) await storage.remove(spare).catch(logOnly);
    }
  });

/** What "Undo last restore" would bring back, or null. */
export const loadUndoPoint = (books: Books): Promise<UndoPoint | null> =>
  books.read((repo) => readUndoPoint(repo.sql));

/** Brings back the books that the last restore replaced. */
export const undoRestore = (books: Books): Promise<void> =>
  books.replace(async (live, storage) => {
    const point = await readUndoPoint(live);
    if (!point) throw new Refusal('backup.undo.gone');
    await withDatabase(storage, point.file, async (sql) => {
      // The app may have been updated since. And opening a lost file makes an empty one, which must not be swapped in.
      await prepareDatabase(sql);
      const old = openRepository(sql);
      const { company, transactions } = await countRecords(sql);
      if (company === 0 || transactions !== point.entries) throw new Refusal('backup.undo.gone');
      await inTransaction(sql, async () => {
        await carryDeviceRow(live, old, await readAppMeta(old));
        await writeUndoPoint(sql, null);
      });
      await storage.copy(sql, live);
    });
    await storage.remove(point.file).catch(logOnly);
  });

/**
 * Takes the app back to first run. Blank books are copied over the file, which cuts it to their size and so leaves
 * no deleted record in a free page. The other copies go first, so that a failure leaves Reset in reach to try again.
 */
export const eraseBooks = (books: Books, device: Pick<Device, 'files'>): Promise<void> =>
  books.replace((live, storage) =>
    withBlankBooks(storage, async (next) => {
      await carryDeviceRow(live, next, { activeYearId: null, lastBackupAt: null, changesSinceBackup: 0 });
      await device.files.clearCopies();
      await writeUndoPoint(live, null);
      for (const file of UNDO_FILES) await storage.remove(file);
      await storage.copy(next.sql, live);
    }),
  );
