import { assetClassesFor } from '../../domain/rules/edits';
import { openYearFor } from '../../domain/years';
import { assetForm, type AssetInput } from '../../types/asset';
import { parseForm } from '../../types/fields';
import { Refusal } from '../../types/message';
import { money } from '../../utils/money';
import { assetBoughtBy, disposalOf } from '../database/assetQueries';
import type { Repository } from '../database/repository';
import { checkBoughtBeforeSold } from './assetLinks';
import type { Books } from './books';
import { profileIn } from './profile';

async function checkSourceEntry(repo: Repository, assetId: string, entryId: string): Promise<void> {
  const [entry, bought] = [await repo.transactions.get(entryId), await assetBoughtBy(repo, entryId)];
  if (entry?.type !== 'capex' || (bought && bought.id !== assetId)) {
    throw new Refusal('faults.asset.source', undefined, { field: 'sourceTransactionId' });
  }
}

export const saveAsset = (books: Books, id: string, input: AssetInput): Promise<void> =>
  books.write(async (repo) => {
    const values = parseForm(assetForm, input);
    const profile = await profileIn(repo);
    const { years } = profile;
    const before = await repo.assets.get(id);
    if (!Object.hasOwn(assetClassesFor(profile, values.acquiredOn), values.assetClass)) {
      throw new Refusal('faults.asset.class', undefined, { field: 'assetClass' });
    }
    if (values.sourceTransactionId !== null) await checkSourceEntry(repo, id, values.sourceTransactionId);
    await checkBoughtBeforeSold(repo, id, values.acquiredOn, 'acquiredOn');

    if (values.acquiredOn >= (years[0]?.startDate ?? '')) {
      if (values.acquiredOn !== before?.acquiredOn) openYearFor(years, values.acquiredOn, 'acquiredOn');
      return repo.assets.put({ ...values, id, openingWdv: null, yearsClaimed: 0 });
    }
    if (values.openingWdv === null)
      throw new Refusal('faults.asset.wdvMissing', undefined, { field: 'openingWdv' });
    if (money(values.openingWdv).gt(values.cost))
      throw new Refusal('faults.asset.wdvAboveCost', undefined, { field: 'openingWdv' });
    // Nothing in these books can have paid for it.
    return repo.assets.put({ ...values, id, sourceTransactionId: null });
  });

/** The entry that bought it stays in the ledger. A sale has moved cash and VAT, so it must be deleted there first. */
export const deleteAsset = (books: Books, id: string): Promise<void> =>
  books.write(async (repo) => {
    const sale = await disposalOf(repo, id);
    if (sale) throw new Refusal('assets.faults.sold', { date: sale.date });
    await repo.assets.remove(id);
  });
