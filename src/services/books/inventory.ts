import { foldText } from '../../domain/ledger/searchText';
import { lineOf } from '../../domain/tax/lines';
import { optionalAmount, parseForm } from '../../types/fields';
import { GENERAL_STOCK, type InventoryItem, itemForm, type ItemInput } from '../../types/inventory';
import { Refusal } from '../../types/message';
import type { FiscalYear } from '../../types/year';
import { money, NIL_AMOUNT } from '../../utils/money';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';
import { yearWithFigures } from './years';

type StockFigures = Record<'opening' | 'purchases' | 'closing' | 'cogs', string>;

export interface StockRow extends Pick<InventoryItem, 'id' | 'name'>, StockFigures {
  /** Its value when the books began. */
  firstOpening: string;
  counted: boolean;
  /** It has no count, though some was held or bought. */
  needsCount: boolean;
}

export interface Inventory {
  year: FiscalYear;
  rows: StockRow[];
  totals: StockFigures;
}

export const loadInventory = (books: Books, yearId: string): Promise<Inventory> =>
  books.read(async (repo) => {
    const { year, figures, facts } = await yearWithFigures(repo, yearId);
    const figuresAt = (stem: string, cogsId: string): StockFigures => ({
      opening: lineOf(figures, `${stem}/opening`).amount,
      purchases: lineOf(figures, `${stem}/purchases`).amount,
      closing: lineOf(figures, `${stem}/closing`).amount,
      cogs: lineOf(figures, cogsId).amount,
    });
    const rows = facts.items.flatMap(({ id, name, opening: firstOpening }): StockRow[] => {
      const stem = `stock/${yearId}/${id}`;
      const closing = figures.lines[`${stem}/closing`];
      // A closed year knows nothing of an item that was added later.
      if (!closing) return [];
      const item = figuresAt(stem, `${stem}/cogs`);
      const counted = closing.kind === 'stock.itemClosing';
      const isEmpty = money(item.opening).isZero() && money(item.purchases).isZero();
      return [{ id, name, ...item, firstOpening, counted, needsCount: !counted && !isEmpty }];
    });
    return { year, rows, totals: figuresAt(`stock/${yearId}`, `profit/${yearId}/cogs`) };
  });

function writeCount(
  repo: Repository,
  itemId: string,
  fiscalYearId: string,
  closing: string | null,
): Promise<void> {
  const id = `${fiscalYearId}/${itemId}`;
  return closing === null
    ? repo.stockCounts.remove(id)
    : repo.stockCounts.put({ id, itemId, fiscalYearId, closing });
}

/** Records an item's closing stock for a year. A blank leaves it uncounted. */
export const saveStockCount = (
  books: Books,
  itemId: string,
  fiscalYearId: string,
  typed: string,
): Promise<void> =>
  books.write((repo) => writeCount(repo, itemId, fiscalYearId, parseForm(optionalAmount, typed)));

/** Adds or edits an item together with its count for one year. General stock keeps its name. */
export const saveItem = (books: Books, id: string, yearId: string, input: ItemInput): Promise<void> =>
  books.write(async (repo) => {
    const values = parseForm(itemForm, input);
    const name = id === GENERAL_STOCK ? null : values.name;
    const items = await repo.inventoryItems.all();
    if (
      name !== null &&
      items.some((item) => item.id !== id && foldText(item.name ?? '') === foldText(name))
    ) {
      throw new Refusal('assets.stock.faults.nameTaken', undefined, { field: 'name' });
    }
    const canSetOpening = (await profileIn(repo)).years[0]?.status === 'open';
    const opening = canSetOpening
      ? values.opening
      : (items.find((item) => item.id === id)?.opening ?? NIL_AMOUNT);
    await repo.inventoryItems.put({ id, name, opening });
    await writeCount(repo, id, yearId, values.closing);
  });

/** Its counts go with it, so the database refuses this if a closed year holds one. */
export const deleteItem = (books: Books, id: string): Promise<void> =>
  books.write(async (repo) => {
    if (id === GENERAL_STOCK) throw new Refusal('assets.stock.faults.general');
    if ((await entryGroupsIn(repo)).some((group) => group.inventoryItemId === id)) {
      throw new Refusal('assets.stock.faults.linked');
    }
    const counts = (await repo.stockCounts.all()).filter((count) => count.itemId === id);
    await repo.stockCounts.removeMany(counts.map((count) => count.id));
    await repo.inventoryItems.remove(id);
  });
