import { Refusal } from '../../types/message';
import type { Books } from './books';
import { duesIn } from './taxes';

/** Keeps the return's figures as they stand, so that a later difference can be shown. Filing again replaces them. */
export const markFiled = (books: Books, ids: readonly string[]): Promise<void> =>
  books.write(async (repo) => {
    const filedOn = books.today();
    const items = (await duesIn(repo, filedOn)).items.filter((item) => ids.includes(item.id));
    if (items.length < ids.length) throw new Refusal('due.gone');
    await repo.filings.putMany(items.map(({ id, amount, figures }) => ({ id, filedOn, amount, figures })));
  });

export const unmarkFiled = (books: Books, id: string): Promise<void> =>
  books.write((repo) => repo.filings.remove(id));
