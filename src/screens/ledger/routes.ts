import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';
import type { TransactionInput } from '../../types/transaction';

export type LedgerTabParams = undefined;

export const ledgerTab: RouteEntry = { title: 'common.tabs.ledger', path: 'ledger', screen: () => Screen };

export type LedgerParams = {
  Entry: { id?: string; copyOf?: string; prefill?: Partial<TransactionInput> } | undefined;
  Unpaid: undefined;
  Counterparties: undefined;
  Categories: undefined;
};

export const ledgerRoutes: RouteTable<LedgerParams> = {
  Entry: { title: 'common.appName', path: 'entry', screen: () => Screen },
  Unpaid: { title: 'common.appName', path: 'unpaid', screen: () => Screen },
  Counterparties: { title: 'common.appName', path: 'counterparties', screen: () => Screen },
  Categories: { title: 'common.appName', path: 'categories', screen: () => Screen },
};
