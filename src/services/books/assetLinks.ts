import { costOf, isAllowed } from '../../domain/ledger/totals';
import type { Asset } from '../../types/asset';
import { Refusal } from '../../types/message';
import { MOST_NAME_LENGTH } from '../../types/stored';
import type { Transaction } from '../../types/transaction';
import type { Day } from '../../utils/dates';
import { amountOfKobo, koboOf } from '../../utils/money';
import { assetBoughtBy, disposalOf } from '../database/assetQueries';
import type { Repository } from '../database/repository';

/** Keeps the asset register in step with the ledger entries that buy and sell its assets. */

const capexCostOf = (entry: Transaction): bigint =>
  costOf({ ...entry, amount: koboOf(entry.amount), vatAmount: koboOf(entry.vatAmount) });

export const assetFromEntry = (entry: Transaction, id: string, assetClass: string): Asset => ({
  id,
  name:
    [...entry.description]
      .slice(0, MOST_NAME_LENGTH / 2)
      .join('')
      .trim() || entry.date,
  assetClass,
  cost: amountOfKobo(capexCostOf(entry)),
  acquiredOn: entry.date,
  sourceTransactionId: entry.id,
  earnsAllowance: isAllowed(entry),
  openingWdv: null,
  yearsClaimed: 0,
});

export async function checkBoughtBeforeSold(
  repo: Repository,
  assetId: string,
  acquiredOn: Day,
  field: string,
): Promise<void> {
  const sale = await disposalOf(repo, assetId);
  if (sale && sale.date < acquiredOn) {
    throw new Refusal('faults.asset.soldBeforeBought', { sold: sale.date, bought: acquiredOn }, { field });
  }
}

/** Carries an edit of a capex entry over to its asset. What the user changed on the asset itself is kept. */
export async function followSourceEntry(
  repo: Repository,
  before: Transaction,
  after: Transaction,
): Promise<void> {
  const asset = await assetBoughtBy(repo, before.id);
  if (!asset) return;
  if (after.type !== 'capex')
    throw new Refusal('faults.asset.stillLinked', { name: asset.name }, { field: 'type' });
  const shifted = koboOf(asset.cost) + capexCostOf(after) - capexCostOf(before);
  const acquiredOn = after.date === before.date ? asset.acquiredOn : after.date;
  await checkBoughtBeforeSold(repo, asset.id, acquiredOn, 'date');
  await repo.assets.update(asset.id, {
    cost: amountOfKobo(shifted > 0n ? shifted : capexCostOf(after)),
    acquiredOn,
    earnsAllowance: isAllowed(after) === isAllowed(before) ? asset.earnsAllowance : isAllowed(after),
  });
}

export async function checkDisposal(repo: Repository, entry: Transaction): Promise<void> {
  if (entry.assetId === null) return;
  const asset = await repo.assets.get(entry.assetId);
  if (!asset) throw new Refusal('faults.entry.asset', undefined, { field: 'assetId' });
  const sale = await disposalOf(repo, asset.id);
  if (sale && sale.id !== entry.id) {
    throw new Refusal(
      'faults.asset.alreadySold',
      { name: asset.name, date: sale.date },
      { field: 'assetId' },
    );
  }
  if (entry.date < asset.acquiredOn) {
    throw new Refusal(
      'faults.asset.soldBeforeBought',
      { sold: entry.date, bought: asset.acquiredOn },
      { field: 'date' },
    );
  }
}
