import type { Asset } from '../../types/asset';
import type { Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import type { Repository } from './repository';

export const assetBoughtBy = async (repo: Repository, entryId: string): Promise<Asset | undefined> =>
  (await repo.assets.select('WHERE sourceTransactionId = ?', [entryId]))[0];

export const disposalOf = async (repo: Repository, assetId: string): Promise<Transaction | undefined> =>
  (await repo.transactions.select('WHERE assetId = ?', [assetId]))[0];

export const allDisposals = (repo: Repository): Promise<Transaction[]> =>
  repo.transactions.select(
    'INDEXED BY transactions_one_disposal WHERE assetId IS NOT NULL ORDER BY date, id',
  );

/** Capex from a day on that bought nothing in the register, oldest first. */
export const capexWithoutAsset = (repo: Repository, from: Day): Promise<Transaction[]> =>
  repo.transactions.select(
    `WHERE date >= ? AND type = 'capex'
     AND NOT EXISTS (SELECT 1 FROM assets WHERE sourceTransactionId = transactions.id) ORDER BY date, id`,
    [from],
  );
