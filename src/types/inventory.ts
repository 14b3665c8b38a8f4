import { z } from 'zod';
import * as field from './fields';
import * as stored from './stored';

/** Every set of books has this item. Stock bought with no item counts under it. */
export const GENERAL_STOCK = 'general';

/** A year's opening is the last one's closing, and its purchases are the linked ledger entries. */
export const inventoryItemSchema = z.object({
  id: stored.id,
  /** Null for general stock, whose name is translated. */
  name: stored.name.nullable(),
  /** Its value when the books began. */
  opening: stored.amount,
});
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const stockCountSchema = z.object({
  id: stored.id,
  itemId: stored.id,
  fiscalYearId: stored.id,
  closing: stored.amount,
});
export type StockCount = z.infer<typeof stockCountSchema>;

/** An item with its count for one year. `opening` is that of the first year, and a blank count is no count. */
export const itemForm = z.object({
  name: field.requiredName,
  opening: field.amountOrNil,
  closing: field.optionalAmount,
});
export type ItemInput = z.input<typeof itemForm>;
