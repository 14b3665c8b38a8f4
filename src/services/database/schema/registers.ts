import { type Asset, assetSchema } from '../../../types/asset';
import {
  type InventoryItem,
  inventoryItemSchema,
  type StockCount,
  stockCountSchema,
} from '../../../types/inventory';
import type { TableDefinition } from '../table';
import { closedYearGuards, refuseWhen } from './guards';

const inventoryItems: TableDefinition<InventoryItem> = {
  name: 'inventoryItems',
  schema: inventoryItemSchema,
  order: 'name COLLATE NOCASE, id',
};
const stockCounts: TableDefinition<StockCount> = {
  name: 'stockCounts',
  schema: stockCountSchema,
  order: 'id',
};
const assets: TableDefinition<Asset> = { name: 'assets', schema: assetSchema, order: 'acquiredOn, id' };

export const registerTables = { inventoryItems, stockCounts, assets };

const anyYearClosed = "EXISTS (SELECT 1 FROM years WHERE status = 'closed')";
const heldInClosedYear = (row: 'OLD' | 'NEW'): string =>
  `${row}.acquiredOn <= (SELECT max(endDate) FROM years WHERE status = 'closed')`;
const taxFactsOf = (row: 'OLD' | 'NEW'): string =>
  `(${row}.assetClass, ${row}.cost, ${row}.acquiredOn, ${row}.earnsAllowance, ${row}.openingWdv, ${row}.yearsClaimed)`;

export const registerSchema = `
CREATE TABLE inventoryItems (id TEXT PRIMARY KEY, name TEXT, opening TEXT NOT NULL) STRICT;
${refuseWhen('items_closed_insert', 'INSERT ON inventoryItems', `NEW.opening <> '0.00' AND ${anyYearClosed} AND NEW.id NOT IN (SELECT id FROM inventoryItems)`, 'faults.year.locked')}
${refuseWhen('items_closed_update', 'UPDATE ON inventoryItems', `NEW.opening <> OLD.opening AND ${anyYearClosed}`, 'faults.year.locked')}
${refuseWhen('items_closed_delete', 'DELETE ON inventoryItems', `OLD.opening <> '0.00' AND ${anyYearClosed}`, 'faults.year.locked')}

CREATE TABLE stockCounts (
  id TEXT PRIMARY KEY, itemId TEXT NOT NULL REFERENCES inventoryItems, fiscalYearId TEXT NOT NULL REFERENCES years,
  closing TEXT NOT NULL, UNIQUE (itemId, fiscalYearId)
) STRICT;
${closedYearGuards('stockCounts')}

CREATE TABLE assets (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, assetClass TEXT NOT NULL, cost TEXT NOT NULL, acquiredOn TEXT NOT NULL,
  sourceTransactionId TEXT UNIQUE REFERENCES transactions, earnsAllowance INTEGER NOT NULL,
  openingWdv TEXT, yearsClaimed INTEGER NOT NULL
) STRICT;
${refuseWhen('assets_closed_insert', 'INSERT ON assets', `${heldInClosedYear('NEW')} AND NEW.id NOT IN (SELECT id FROM assets)`, 'faults.year.locked')}
${refuseWhen('assets_closed_update', 'UPDATE ON assets', `(${heldInClosedYear('OLD')} OR ${heldInClosedYear('NEW')}) AND ${taxFactsOf('OLD')} IS NOT ${taxFactsOf('NEW')}`, 'faults.year.locked')}
${refuseWhen('assets_closed_delete', 'DELETE ON assets', heldInClosedYear('OLD'), 'faults.year.locked')}
`;
