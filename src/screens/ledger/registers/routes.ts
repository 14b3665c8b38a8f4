import type { RouteTable } from '../../../components';
import { Screen } from '../../../components';

export type RegisterParams = {
  Assets: undefined;
  Asset: { id?: string; sourceTransactionId?: string } | undefined;
  Inventory: undefined;
  CashFlow: undefined;
  Years: undefined;
};

export const registerRoutes: RouteTable<RegisterParams> = {
  Assets: { title: 'common.appName', path: 'asset-register', screen: () => Screen },
  Asset: { title: 'common.appName', path: 'asset', screen: () => Screen },
  Inventory: { title: 'common.appName', path: 'inventory', screen: () => Screen },
  CashFlow: { title: 'common.appName', path: 'cash-flow', screen: () => Screen },
  Years: { title: 'common.appName', path: 'years', screen: () => Screen },
};
