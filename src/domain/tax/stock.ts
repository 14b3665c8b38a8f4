import type { InventoryItem } from '../../types/inventory';
import { type EntryGroup, stockItemOf } from '../ledger/totals';
import { listsBy, previousFigure, type YearContext } from './context';
import { type Figure, less } from './worksheet';

type ItemFigures = Record<'opening' | 'purchases' | 'closing', Figure> & { isProvisional: boolean };

function itemForYear(
  context: YearContext,
  item: InventoryItem,
  bought: EntryGroup[],
  counted: string | undefined,
): ItemFigures {
  const { sheet, year, span } = context;
  const id = `stock/${year.id}/${item.id}`;
  const record = { type: 'item', id: item.id } as const;
  const values = { item: item.name ?? '' };
  const lastClosing = previousFigure(context, ({ yearId }) => `stock/${yearId}/${item.id}/closing`);

  const opening = lastClosing
    ? sheet.sum(`${id}/opening`, 'stock.itemOpening', [lastClosing], values)
    : sheet.entered(`${id}/opening`, 'stock.itemOpening', item.opening, record, values);
  const purchases = sheet.entries(
    `${id}/purchases`,
    'stock.itemPurchases',
    { measure: 'purchases', ...span, item: item.id },
    values,
    bought,
  );
  const closing = sheet.entered(
    `${id}/closing`,
    counted === undefined ? 'stock.itemUncounted' : 'stock.itemClosing',
    counted ?? opening.value,
    record,
    values,
  );
  sheet.sum(`${id}/cogs`, 'stock.itemCogs', [opening, purchases, less(closing)], values);
  return {
    opening,
    purchases,
    closing,
    isProvisional: counted === undefined && !(opening.value.isZero() && purchases.value.isZero()),
  };
}

/** Stock reaches profit only through the cost of goods sold, which this returns. */
export function cogsForYear(context: YearContext): Figure {
  const { sheet, facts, ledger, year, span } = context;
  const bought = listsBy(ledger.groupsIn({ measure: 'purchases', ...span }), stockItemOf);
  const counts = new Map(
    facts.stockCounts
      .filter((count) => count.fiscalYearId === year.id)
      .map((count) => [count.itemId, count.closing]),
  );
  const items = facts.items.map((item) =>
    itemForYear(context, item, bought.get(item.id) ?? [], counts.get(item.id)),
  );

  const uncounted = items.filter((item) => item.isProvisional).length;
  if (uncounted > 0) sheet.note('stockUncounted', { count: uncounted });
  const total = (part: 'opening' | 'purchases' | 'closing'): Figure =>
    sheet.sum(
      `stock/${year.id}/${part}`,
      `stock.${part}`,
      items.map((item) => item[part]),
    );
  return sheet.sum(`profit/${year.id}/cogs`, 'profit.cogs', [
    total('opening'),
    total('purchases'),
    less(total('closing')),
  ]);
}
