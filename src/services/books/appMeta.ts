import type { AppMeta } from '../../types/appMeta';
import { readAppMeta } from '../database/metaQueries';
import type { Books } from './books';

export const loadAppMeta = (books: Books): Promise<AppMeta> => books.read(readAppMeta);

export const updateAppMeta = (books: Books, change: (meta: AppMeta) => Partial<AppMeta>): Promise<AppMeta> =>
  books.writeQuietly(async (repo) => {
    const before = await readAppMeta(repo);
    const after = { ...before, ...change(before) };
    await repo.appMeta.put(after);
    return after;
  });
