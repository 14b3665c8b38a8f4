import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { countOf } from '../../domain/ledger/ledgerTotals';
import type { Books } from '../books/books';
import { entryGroupsIn, profileIn } from '../books/profile';
import { readAppMeta } from '../database/metaQueries';

/** Changes that are too many to risk, and days after which any change is. */
const USUAL = { changes: 100, days: 30 };
/** Where the browser may clear its storage without asking. */
const AT_RISK = { changes: 20, days: 7 };

export interface BackupStatus {
  lastBackupAt: string | null;
  /** What no backup holds. */
  changes: number;
  /** Since the last backup, or since the books were set up. */
  days: number;
  isSample: boolean;
}

export const loadBackupStatus = (books: Books): Promise<BackupStatus> =>
  books.read(async (repo) => {
    const { company } = await profileIn(repo);
    const { lastBackupAt, changesSinceBackup } = await readAppMeta(repo);
    // Before any backup, the count of changes includes the categories and rules that first run wrote.
    const changes =
      lastBackupAt === null
        ? countOf(await entryGroupsIn(repo)) + (await repo.assets.count()) + (await repo.employees.count())
        : changesSinceBackup;
    const days = differenceInCalendarDays(books.now(), new Date(lastBackupAt ?? company.createdAt));
    return { lastBackupAt, changes, days, isSample: company.isSample };
  });

export function backupIsDue({ changes, days, isSample }: BackupStatus, persistent: boolean): boolean {
  const most = persistent ? USUAL : AT_RISK;
  return !isSample && (changes >= most.changes || (changes > 0 && days >= most.days));
}
