import { checkPaymentDay, lockOf } from '../../domain/ledger/entry';
import { recategorised } from '../../domain/ledger/entryInput';
import type { Asset } from '../../types/asset';
import { recategoriseForm, type RecategoriseInput } from '../../types/category';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import { paymentForm, type Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import { disposalOf } from '../database/assetQueries';
import { entriesWithIds } from '../database/ledgerQueries';
import type { Repository } from '../database/repository';
import { checkDisposal } from './assetLinks';
import type { Books } from './books';
import { profileIn } from './profile';

/** The records as they stood before a change, which is all that undoing it needs. */
export interface Undoable {
  entries: Transaction[];
  assets: Asset[];
}

async function assetsBoughtBy(repo: Repository, entryIds: readonly string[]): Promise<Asset[]> {
  const ids = new Set(entryIds);
  return (await repo.assets.all()).filter((asset) => ids.has(asset.sourceTransactionId ?? ''));
}

export const loadAssetsBoughtBy = (books: Books, entryIds: readonly string[]): Promise<Asset[]> =>
  books.read((repo) => assetsBoughtBy(repo, entryIds));

async function editableEntries(repo: Repository, ids: readonly string[]): Promise<Transaction[]> {
  const { years } = await profileIn(repo);
  const entries = await entriesWithIds(repo, ids);
  for (const entry of entries) {
    const lock = lockOf(entry, years);
    if (lock) throw new Refusal(lock === 'payroll' ? 'faults.entry.posted' : 'faults.year.locked');
  }
  return entries;
}

/** The assets that these entries bought are deleted too, or stay in the register with no source. */
export const deleteEntries = (
  books: Books,
  ids: readonly string[],
  theirAssets: 'delete' | 'keep',
): Promise<Undoable> =>
  books.write(async (repo) => {
    const entries = await editableEntries(repo, ids);
    const assets = await assetsBoughtBy(repo, ids);
    for (const asset of assets) {
      const sale = theirAssets === 'delete' ? await disposalOf(repo, asset.id) : undefined;
      if (sale && !ids.includes(sale.id)) {
        throw new Refusal('ledger.faults.assetSold', { name: asset.name, date: sale.date });
      }
      await repo.assets.update(asset.id, { sourceTransactionId: null });
    }
    await repo.transactions.removeMany(ids);
    if (theirAssets === 'delete') await repo.assets.removeMany(assets.map((asset) => asset.id));
    return { entries, assets };
  });

/** Gives a category to those of the entries that are of its type. Each keeps its cash. */
export const recategoriseEntries = (
  books: Books,
  ids: readonly string[],
  input: RecategoriseInput,
): Promise<Undoable> =>
  books.write(async (repo) => {
    const choice = parseForm(recategoriseForm, input);
    const profile = await profileIn(repo);
    const type = profile.categories.get(choice.category)?.type;
    const entries = (await editableEntries(repo, ids)).filter((entry) => entry.type === type);
    if (entries.length === 0) throw new Refusal('ledger.faults.otherType', undefined, { field: 'category' });
    const now = books.now().toISOString();
    await repo.transactions.putMany(entries.map((entry) => recategorised(entry, choice, profile, now)));
    return { entries, assets: [] };
  });

/** Undoes `deleteEntries` or `recategoriseEntries`. */
export const undoChange = (books: Books, { entries, assets }: Undoable): Promise<void> =>
  books.write(async (repo) => {
    // A disposal points at its asset and an asset at its capex entry, so assets come back first and are linked last.
    for (const asset of assets) {
      if (!(await repo.assets.get(asset.id))) await repo.assets.put({ ...asset, sourceTransactionId: null });
    }
    for (const entry of entries) await checkDisposal(repo, entry);
    await repo.transactions.putMany(entries);
    for (const { id, sourceTransactionId } of assets) await repo.assets.update(id, { sourceTransactionId });
  });

/** Null marks it unpaid. This works on an entry of a closed year too, as long as the payment is in an open one. */
export const setPaymentDay = (books: Books, id: string, day: Day | null): Promise<void> =>
  books.write(async (repo) => {
    const paidOn = day === null ? null : parseForm(paymentForm, { paidOn: day }).paidOn;
    if (paidOn !== null) checkPaymentDay(await profileIn(repo), paidOn);
    if (!(await repo.transactions.get(id))) throw new Refusal('entry.faults.gone');
    await repo.transactions.update(id, { paidOn, updatedAt: books.now().toISOString() });
  });
