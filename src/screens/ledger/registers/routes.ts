import type { RouteTable } from '../../../components';
import { AssetScreen } from './AssetScreen';
import { AssetsScreen } from './AssetsScreen';
import { CashFlowScreen } from './CashFlowScreen';
import { CloseYearScreen } from './CloseYearScreen';
import { InventoryScreen } from './InventoryScreen';
import { YearsScreen } from './YearsScreen';

export type RegisterParams = {
  Assets: undefined;
  Asset: { id?: string; sourceTransactionId?: string } | undefined;
  Inventory: undefined;
  CashFlow: undefined;
};

export type YearParams = {
  Years: undefined;
  CloseYear: { yearId: string };
};

export const registerRoutes: RouteTable<RegisterParams> = {
  Assets: { title: 'assets.title', path: 'asset-register', screen: () => AssetsScreen },
  Asset: { title: 'assets.form.edit', path: 'asset', screen: () => AssetScreen },
  Inventory: { title: 'assets.stock.title', path: 'inventory', screen: () => InventoryScreen },
  CashFlow: { title: 'cash.title', path: 'cash-flow', screen: () => CashFlowScreen },
};

export const yearRoutes: RouteTable<YearParams> = {
  Years: { title: 'years.title', path: 'years', screen: () => YearsScreen },
  CloseYear: { title: 'years.close.title', path: 'years/:yearId/close', screen: () => CloseYearScreen },
};
