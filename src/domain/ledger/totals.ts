import type { Category } from '../../types/category';
import { GENERAL_STOCK } from '../../types/inventory';
import type { Transaction } from '../../types/transaction';
import { type Month, monthOf } from '../../utils/dates';
import { amountOfKobo, koboOf } from '../../utils/money';
import { type EntryKind, entryKindOf, isMoneyIn, movesNoCash } from './categories';

/** The fields, besides the two months, in which entries must agree to be summed together. */
export const GROUPING_FIELDS = [
  'type',
  'category',
  'vatStatus',
  'vatRegistered',
  'vatUse',
  'vatWithheld',
  'vatNotCharged',
  'deductible',
  'whtAuthority',
  'inventoryItemId',
  'taxPeriod',
] as const satisfies (keyof Transaction)[];

export const SUMMED_FIELDS = [
  'amount',
  'vatAmount',
  'whtAmount',
  'sellingCosts',
] as const satisfies (keyof Transaction)[];

/** Entries that every tax treats alike, with their sums in kobo. The database keeps these up to date. */
export interface StoredGroup
  extends
    Pick<Transaction, (typeof GROUPING_FIELDS)[number]>,
    Record<(typeof SUMMED_FIELDS)[number], bigint> {
  /** Identifies the group to the database. */
  key: string;
  month: Month;
  paidMonth: Month | null;
  count: number;
}

export interface EntryGroup extends StoredGroup {
  kind: EntryKind;
  supply: Category['supply'] | undefined;
  /** VAT falls in the month of the invoice or of the payment, whichever is earlier. */
  vatMonth: Month;
}

export type CategoryIndex = ReadonlyMap<string, Category>;

export function classify(group: StoredGroup, categories: CategoryIndex): EntryGroup {
  const category = group.category === null ? undefined : categories.get(group.category);
  const { month, paidMonth } = group;
  return {
    ...group,
    kind: entryKindOf(group.type, category),
    supply: category?.supply,
    vatMonth: paidMonth !== null && paidMonth < month ? paidMonth : month,
  };
}

export const kindOfEntry = (
  entry: Pick<Transaction, 'type' | 'category'>,
  categories: CategoryIndex,
): EntryKind => entryKindOf(entry.type, entry.category === null ? undefined : categories.get(entry.category));

type Summed = (typeof SUMMED_FIELDS)[number];

export const koboOfEntry = (entry: Record<Summed, string>): Record<Summed, bigint> => ({
  amount: koboOf(entry.amount),
  vatAmount: koboOf(entry.vatAmount),
  whtAmount: koboOf(entry.whtAmount),
  sellingCosts: koboOf(entry.sellingCosts),
});

/** One entry as a group of one, so that the same measures serve a total and each record behind it. */
export const groupOfEntry = (entry: Transaction, categories: CategoryIndex): EntryGroup =>
  classify(
    {
      ...entry,
      key: entry.id,
      month: monthOf(entry.date),
      paidMonth: entry.paidOn === null ? null : monthOf(entry.paidOn),
      count: 1,
      ...koboOfEntry(entry),
    },
    categories,
  );

type Sums = Pick<EntryGroup, 'kind' | 'vatWithheld' | Summed>;

const settledOf = (sums: Omit<Sums, 'kind'>): bigint =>
  sums.amount + (sums.vatWithheld ? 0n : sums.vatAmount) - sums.whtAmount - sums.sellingCosts;

/** The money that changes hands when these entries are paid, whichever way it goes. */
export const cashOf = (group: Sums): bigint => (movesNoCash(group.kind) ? 0n : settledOf(group));

/** What settles one entry: its cash, or its value where it is a cost that moves none. */
export const settlementOf = (entry: Transaction): string =>
  amountOfKobo(settledOf({ vatWithheld: entry.vatWithheld, ...koboOfEntry(entry) }));

/** `cashOf`, negative for money out. */
export const signedCashOf = (group: Sums & Pick<EntryGroup, 'type'>): bigint =>
  isMoneyIn(group.type) ? cashOf(group) : -cashOf(group);

type Claim = Pick<Transaction, 'vatRegistered' | 'deductible' | 'vatNotCharged'>;

export const isAllowed = (entry: Omit<Claim, 'vatRegistered'>): boolean =>
  entry.deductible && !entry.vatNotCharged;
export const claimsVat = (entry: Claim): boolean => entry.vatRegistered && isAllowed(entry);

/** What a purchase cost: VAT that cannot be claimed is part of it. */
export const costOf = (group: Claim & Pick<StoredGroup, 'amount' | 'vatAmount'>): bigint =>
  claimsVat(group) ? group.amount : group.amount + group.vatAmount;

export const stockItemOf = (group: Pick<Transaction, 'inventoryItemId'>): string =>
  group.inventoryItemId ?? GENERAL_STOCK;
