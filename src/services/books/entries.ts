import { buildEntry } from '../../domain/ledger/entry';
import { assetClassesFor } from '../../domain/rules/edits';
import { partyNamed } from '../../types/counterparty';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import { type Transaction, transactionForm, type TransactionInput } from '../../types/transaction';
import { assetBoughtBy } from '../database/assetQueries';
import { counterpartyNamed } from '../database/counterpartyQueries';
import type { Repository } from '../database/repository';
import { assetFromEntry, checkDisposal, followSourceEntry } from './assetLinks';
import type { Books } from './books';
import { profileIn } from './profile';

export interface SavedEntry {
  entry: Transaction;
  /** The asset that this save added to the register, if any. */
  newAssetId: string | null;
}

async function counterpartyIdFor(
  repo: Repository,
  books: Books,
  name: string | null,
): Promise<string | null> {
  if (name === null) return null;
  const known = await counterpartyNamed(repo, name);
  if (known) return known.id;
  const id = books.newId();
  await repo.counterparties.put(partyNamed(id, name));
  return id;
}

/** `saveEntry`, for a caller that has a transaction open. */
export async function writeEntry(
  repo: Repository,
  books: Books,
  id: string,
  input: TransactionInput,
): Promise<SavedEntry> {
  const values = parseForm(transactionForm, input);
  const profile = await profileIn(repo);
  const before = await repo.transactions.get(id);
  const links = {
    id,
    counterpartyId: await counterpartyIdFor(repo, books, values.counterparty),
    payrollRunId: before?.payrollRunId ?? null,
    importId: before?.importId ?? null,
    updatedAt: books.now().toISOString(),
  };
  const entry = buildEntry(values, links, profile, before);
  await checkDisposal(repo, entry);
  if (before?.type === 'capex') await followSourceEntry(repo, before, entry);
  await repo.transactions.put(entry);

  if (entry.type !== 'capex' || !values.addToRegister || (await assetBoughtBy(repo, id)))
    return { entry, newAssetId: null };
  const { assetClass } = values;
  if (assetClass === null || !Object.hasOwn(assetClassesFor(profile, entry.date), assetClass)) {
    throw new Refusal('faults.asset.class', undefined, { field: 'assetClass' });
  }
  const asset = assetFromEntry(entry, books.newId(), assetClass);
  await repo.assets.put(asset);
  return { entry, newAssetId: asset.id };
}

/** Adds or edits an entry. A form takes its id when it opens, so saving twice stores one record. */
export const saveEntry = (books: Books, id: string, input: TransactionInput): Promise<SavedEntry> =>
  books.write((repo) => writeEntry(repo, books, id, input));
