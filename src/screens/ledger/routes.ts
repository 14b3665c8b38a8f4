import type { RouteEntry, RouteTable } from '../../components';
import type { TransactionInput } from '../../types/transaction';
import { EntryScreen } from './entry/EntryScreen';
import { LedgerScreen } from './list/LedgerScreen';
import { CategoriesScreen } from './lists/CategoriesScreen';
import { CounterpartiesScreen } from './lists/CounterpartiesScreen';
import { UnpaidScreen } from './lists/UnpaidScreen';

export type LedgerTabParams = undefined;

export const ledgerTab: RouteEntry = {
  title: 'common.tabs.ledger',
  path: 'ledger',
  screen: () => LedgerScreen,
};

export type LedgerParams = {
  Entry: { id?: string; copyOf?: string; prefill?: Partial<TransactionInput> } | undefined;
  Unpaid: undefined;
  Counterparties: undefined;
  Categories: undefined;
};

export const ledgerRoutes: RouteTable<LedgerParams> = {
  Entry: { title: 'entry.title', path: 'entry', screen: () => EntryScreen },
  Unpaid: { title: 'lists.unpaid.title', path: 'unpaid', screen: () => UnpaidScreen },
  Counterparties: {
    title: 'lists.parties.title',
    path: 'counterparties',
    screen: () => CounterpartiesScreen,
  },
  Categories: { title: 'lists.categories.title', path: 'categories', screen: () => CategoriesScreen },
};
