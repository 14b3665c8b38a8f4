import { foldText } from '../../domain/ledger/searchText';
import type { Asset } from '../../types/asset';
import type { Category } from '../../types/category';
import { type Counterparty, partyNamed } from '../../types/counterparty';
import type { ImportSource, Trace } from '../../types/import';
import type { InventoryItem } from '../../types/inventory';
import {
  BLANK_TRANSACTION,
  type Transaction,
  transactionForm,
  type TransactionValues,
} from '../../types/transaction';

/** Everything that one import writes. */
export interface Additions {
  id: string;
  source: ImportSource;
  account: string | null;
  /** The state of the books that these were worked out against. */
  stamp: string;
  entries: Transaction[];
  traces: Trace[];
  counterparties: Counterparty[];
  categories: Category[];
  items: InventoryItem[];
  assets: Asset[];
}

export const noAdditions = (head: Pick<Additions, 'id' | 'source' | 'account' | 'stamp'>): Additions => ({
  ...head,
  entries: [],
  traces: [],
  counterparties: [],
  categories: [],
  items: [],
  assets: [],
});

/** An entry form's values, for an import to fill in. */
export const blankValues = (): TransactionValues =>
  transactionForm.parse({ ...BLANK_TRANSACTION, type: 'capex', date: '2026-01-01', amount: '1' });

/** Gives the id of the counterparty with a name, case and tone marks aside, adding any that is new. */
export function createPartyFinder(
  known: readonly Counterparty[],
  additions: Additions,
  newId: () => string,
): (name: string, taxId?: string) => string | null {
  const ids = new Map([
    ...known.map(({ id, name }) => [foldText(name), id] as const),
    ...known.map(({ id, name }) => [name, id] as const),
  ]);
  return (name, taxId) => {
    if (name === '') return null;
    let id = ids.get(name) ?? ids.get(foldText(name));
    if (id === undefined) {
      id = newId();
      additions.counterparties.push({ ...partyNamed(id, name), taxId: taxId || null });
      ids.set(foldText(name), id);
    }
    return id;
  };
}
