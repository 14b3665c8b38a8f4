import { categoryName, entryKindOf } from '../../domain/ledger/categories';
import { koboOfEntry, signedCashOf } from '../../domain/ledger/totals';
import type { Asset } from '../../types/asset';
import type { Category } from '../../types/category';
import type { Counterparty } from '../../types/counterparty';
import type { InventoryItem } from '../../types/inventory';
import type { Translate } from '../../types/message';
import type { Transaction } from '../../types/transaction';
import { amountOfKobo, NIL_AMOUNT } from '../../utils/money';

/** The ledger as a file. The ledger report writes these columns and the import reads them, so neither can drift. */

/** An entry with the records that it points at. */
export interface LedgerLine {
  entry: Transaction;
  category: Category | undefined;
  counterparty: Pick<Counterparty, 'name' | 'taxId'> | undefined;
  /** The asset that the entry bought or sold. */
  asset: Pick<Asset, 'name' | 'assetClass'> | undefined;
  item: Pick<InventoryItem, 'name'> | undefined;
}

export interface LedgerColumn {
  heading: string;
  kind: 'text' | 'day' | 'money' | 'rate';
  /** Null is an empty cell. `t` must give English. */
  cell(line: LedgerLine, t: Translate): string | null;
}

export const YES = 'Yes';
export const NO = 'No';

const column = (heading: string, kind: LedgerColumn['kind'], cell: LedgerColumn['cell']): LedgerColumn => ({
  heading,
  kind,
  cell,
});
const flag = (heading: string, isSet: (entry: Transaction) => boolean): LedgerColumn =>
  column(heading, 'text', ({ entry }) => (isSet(entry) ? YES : NO));
const unlessNil = (amount: string): string | null => (amount === NIL_AMOUNT ? null : amount);

function signedCash({ entry, category }: LedgerLine): string {
  const kind = entryKindOf(entry.type, category);
  return amountOfKobo(
    signedCashOf({ kind, type: entry.type, vatWithheld: entry.vatWithheld, ...koboOfEntry(entry) }),
  );
}

/** In the file's order. Those up to `paidOn` are what a reader wants; the rest let an entry come back whole. */
export const LEDGER_COLUMNS = {
  date: column('Date', 'day', ({ entry }) => entry.date),
  type: column('Type', 'text', ({ entry }) => entry.type),
  category: column('Category', 'text', ({ category }, t) => (category ? categoryName(category, t) : null)),
  description: column('Description', 'text', ({ entry }) => entry.description),
  counterparty: column('Counterparty', 'text', ({ counterparty }) => counterparty?.name ?? null),
  invoiceNumber: column('Invoice number', 'text', ({ entry }) => entry.invoiceNumber),
  amount: column('Amount before VAT', 'money', ({ entry }) => entry.amount),
  vatStatus: column('VAT status', 'text', ({ entry }) => entry.vatStatus),
  vatAmount: column('VAT', 'money', ({ entry }) => entry.vatAmount),
  whtRate: column('WHT rate', 'rate', ({ entry }) => entry.whtRate),
  whtAmount: column('WHT', 'money', ({ entry }) => entry.whtAmount),
  cash: column('Cash', 'money', signedCash),
  paidOn: column('Paid on', 'day', ({ entry }) => entry.paidOn),
  deductible: flag('Deductible', (entry) => entry.deductible),
  vatRegistered: flag('VAT registered', (entry) => entry.vatRegistered),
  vatUse: column('VAT use', 'text', ({ entry }) => entry.vatUse),
  vatWithheld: flag('VAT withheld', (entry) => entry.vatWithheld),
  vatNotCharged: flag('VAT not charged', (entry) => entry.vatNotCharged),
  whtKind: column('WHT kind', 'text', ({ entry }) => entry.whtKind),
  whtAuthority: column('WHT authority', 'text', ({ entry }) => entry.whtAuthority),
  whtNoteReceived: flag('WHT note received', (entry) => entry.whtNoteReceived),
  taxId: column('Counterparty Tax ID', 'text', ({ counterparty }) => counterparty?.taxId ?? null),
  asset: column('Asset', 'text', ({ asset }) => asset?.name ?? null),
  assetClass: column('Asset class', 'text', ({ asset }) => asset?.assetClass ?? null),
  sellingCosts: column('Selling costs', 'money', ({ entry }) => unlessNil(entry.sellingCosts)),
  gainRelief: column('Gain relief', 'text', ({ entry }) => entry.gainRelief),
  reinvested: column('Reinvested', 'money', ({ entry }) => unlessNil(entry.reinvested)),
  item: column('Stock item', 'text', ({ item }) => item?.name ?? null),
  taxPeriod: column('Tax period', 'text', ({ entry }) => entry.taxPeriod),
  categoryId: column('Category code', 'text', ({ entry }) => entry.category),
  treatment: column('Treatment', 'text', ({ category }) => category?.treatment ?? null),
  supply: column('Supply', 'text', ({ category }) => category?.supply ?? null),
} as const;

export type LedgerField = keyof typeof LEDGER_COLUMNS;
