import type { AppMeta } from '../../types/appMeta';
import { readAppMeta } from '../database/metaQueries';
import type { Books } from './books';

export interface StorageSummary extends Pick<AppMeta, 'lastBackupAt' | 'changesSinceBackup'> {
  transactions: number;
  assets: number;
  employees: number;
}

export const loadStorageSummary = (books: Books): Promise<StorageSummary> =>
  books.read(async (repo) => {
    const { lastBackupAt, changesSinceBackup } = await readAppMeta(repo);
    return {
      lastBackupAt,
      changesSinceBackup,
      transactions: await repo.transactions.count(),
      assets: await repo.assets.count(),
      employees: await repo.employees.count(),
    };
  });
