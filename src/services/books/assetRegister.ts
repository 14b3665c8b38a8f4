import { countOf } from '../../domain/ledger/ledgerTotals';
import { firstOpenDay } from '../../domain/rules/edits';
import { lineOf } from '../../domain/tax/lines';
import type { Asset } from '../../types/asset';
import { isScrapped, type Transaction } from '../../types/transaction';
import type { FiscalYear } from '../../types/year';
import type { Day } from '../../utils/dates';
import { NIL_AMOUNT, sumOf } from '../../utils/money';
import { assetBoughtBy, capexWithoutAsset, disposalOf } from '../database/assetQueries';
import type { Repository } from '../database/repository';
import { assetFromEntry } from './assetLinks';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';
import { yearWithFigures } from './years';

/** The asset that a capex entry would make. It has no class yet. */
export type AssetFromCapex = Asset & { sourceTransactionId: string };

const draftFrom = (entry: Transaction): AssetFromCapex => ({
  ...assetFromEntry(entry, entry.id, ''),
  sourceTransactionId: entry.id,
});

/** Of the open years only, since a closed one can take no new asset. */
async function unregisteredCapex(repo: Repository): Promise<AssetFromCapex[]> {
  const capex = countOf((await entryGroupsIn(repo)).filter(({ kind }) => kind === 'capex'));
  // The totals usually show that there is none, which saves reading the ledger.
  if (capex === (await repo.assets.all()).filter((asset) => asset.sourceTransactionId !== null).length)
    return [];
  return (await capexWithoutAsset(repo, firstOpenDay(await profileIn(repo)))).map(draftFrom);
}

export interface RegisterRow extends Asset {
  soldOn: Day | null;
  scrapped: boolean;
  /** This and `taxWdv`, which is that of the year's end, are null for an asset bought after the year. */
  allowance: string | null;
  taxWdv: string | null;
}

export interface AssetRegister {
  year: FiscalYear;
  /** Newest first. */
  rows: RegisterRow[];
  allowance: string;
  taxWdv: string;
  unregistered: AssetFromCapex[];
}

export const loadAssetRegister = (books: Books, yearId: string): Promise<AssetRegister> =>
  books.read(async (repo) => {
    const { year, figures, facts } = await yearWithFigures(repo, yearId);
    const sales = new Map(facts.disposals.map((sale) => [sale.assetId, sale]));
    const rows = facts.assets.map((asset): RegisterRow => {
      const figure = (name: string): string | null =>
        asset.acquiredOn > year.endDate
          ? null
          : (figures.lines[`asset/${yearId}/${asset.id}/${name}`]?.amount ?? NIL_AMOUNT);
      const sale = sales.get(asset.id);
      return {
        ...asset,
        soldOn: sale?.date ?? null,
        scrapped: sale !== undefined && isScrapped(sale),
        allowance: figure('allowance'),
        taxWdv: figure('taxWdv'),
      };
    });
    return {
      year,
      rows: rows.reverse(),
      allowance: lineOf(figures, `relief/${yearId}/allowanceOnAssets`).amount,
      taxWdv: sumOf(rows.flatMap((row) => row.taxWdv ?? [])).toFixed(),
      unregistered: await unregisteredCapex(repo),
    };
  });

export interface AssetChoices {
  asset: Asset | null;
  /** The entries that can be its source: its own, and those with no asset. */
  sources: AssetFromCapex[];
}

/** For the form of the asset with this id, or of the one that this entry bought. */
export const loadAssetChoices = (
  books: Books,
  { id, sourceTransactionId }: { id?: string; sourceTransactionId?: string },
): Promise<AssetChoices> =>
  books.read(async (repo) => {
    const asset = await (id ? repo.assets.get(id) : assetBoughtBy(repo, sourceTransactionId ?? ''));
    const own = await repo.transactions.get(asset?.sourceTransactionId ?? '');
    return {
      asset: asset ?? null,
      sources: [...(own ? [draftFrom(own)] : []), ...(await unregisteredCapex(repo))],
    };
  });

export const loadDisposal = (books: Books, assetId: string): Promise<Transaction | null> =>
  books.read(async (repo) => (await disposalOf(repo, assetId)) ?? null);
