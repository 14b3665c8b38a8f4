import { optionalAmount, parseForm } from '../../types/fields';
import type { Books } from './books';

/** Records an item's closing stock for a year. A blank leaves it uncounted. */
export const saveStockCount = (
  books: Books,
  itemId: string,
  fiscalYearId: string,
  typed: string,
): Promise<void> =>
  books.write((repo) => {
    const closing = parseForm(optionalAmount, typed);
    const id = `${fiscalYearId}/${itemId}`;
    return closing === null
      ? repo.stockCounts.remove(id)
      : repo.stockCounts.put({ id, itemId, fiscalYearId, closing });
  });
