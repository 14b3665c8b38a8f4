import { carriesWht } from '../../domain/ledger/categories';
import { kindOfEntry } from '../../domain/ledger/totals';
import type { Asset } from '../../types/asset';
import type { Counterparty } from '../../types/counterparty';
import type { InventoryItem } from '../../types/inventory';
import type { Transaction, TransactionType } from '../../types/transaction';
import type { Month } from '../../utils/dates';
import { sumOf, toAmount } from '../../utils/money';
import { assetBoughtBy } from '../database/assetQueries';
import { lastEntryWith, spendingWith } from '../database/counterpartyQueries';
import type { Books } from './books';
import { disposalsIn, profileIn, registersIn } from './profile';
import { remembered } from './remember';

/** What the transaction form reads. */

export interface OpenedEntry {
  entry: Transaction;
  counterparty: string;
  /** The asset that it bought or sold. */
  asset: Asset | null;
}

export const loadEntry = (books: Books, id: string): Promise<OpenedEntry | null> =>
  books.read(async (repo) => {
    const entry = await repo.transactions.get(id);
    if (!entry) return null;
    const party =
      entry.counterpartyId === null ? undefined : await repo.counterparties.get(entry.counterpartyId);
    const asset = await (entry.assetId === null ? assetBoughtBy(repo, id) : repo.assets.get(entry.assetId));
    return { entry, counterparty: party?.name ?? '', asset: asset ?? null };
  });

export interface EntryChoices {
  counterparties: Counterparty[];
  /** Those that no other entry has sold. */
  assetsForSale: Asset[];
  stockItems: InventoryItem[];
  lockedRunMonths: Month[];
}

const counterpartiesIn = remembered((repo) => repo.counterparties.all(), { readsLedger: false });

export const loadEntryChoices = (books: Books, entryId: string | undefined): Promise<EntryChoices> =>
  books.read(async (repo) => {
    const sold = new Set(
      (await disposalsIn(repo)).filter(({ id }) => id !== entryId).map((sale) => sale.assetId),
    );
    const { assets, items, lockedRuns } = await registersIn(repo);
    return {
      counterparties: await counterpartiesIn(repo),
      assetsForSale: assets.filter((asset) => !sold.has(asset.id) && asset.sourceTransactionId !== entryId),
      stockItems: items,
      lockedRunMonths: lockedRuns.map((run) => run.month),
    };
  });

/** The latest entry of this type with a counterparty, whose category, VAT and WHT a new one starts from. */
export const loadLastEntryWith = (
  books: Books,
  partyId: string,
  type: TransactionType,
): Promise<Transaction | undefined> => books.read((repo) => lastEntryWith(repo, partyId, type));

/** The value of a month's other purchases from a supplier, which the small-payer relief is tested on. */
export const loadPurchasesFrom = (
  books: Books,
  partyId: string,
  month: Month,
  exceptId: string,
): Promise<string> =>
  books.read(async (repo) => {
    const { categories } = await profileIn(repo);
    const purchases = (await spendingWith(repo, partyId, month)).filter(
      (entry) => entry.id !== exceptId && carriesWht(kindOfEntry(entry, categories)),
    );
    return toAmount(sumOf(purchases.map((entry) => entry.amount)));
  });
