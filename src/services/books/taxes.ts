import type { TaxFacts } from '../../domain/tax/context';
import { workOutYears } from '../../domain/tax/engine';
import { type Dues, duesOf } from '../../domain/tax/payments';
import type { YearFigures } from '../../types/yearFigures';
import type { Day } from '../../utils/dates';
import { allDisposals } from '../database/assetQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { laterStatesIn } from './laterStates';
import { entryGroupsIn, profileIn } from './profile';
import { remembered } from './remember';

/** Every year's figures and the facts that they came from. */
export interface TaxPosition {
  facts: TaxFacts;
  /** In step with `facts.years`. */
  years: YearFigures[];
}

export const taxPositionIn = remembered(async (repo): Promise<TaxPosition> => {
  const lockedRuns = (await repo.payrollRuns.all()).filter((run) => run.status === 'locked');
  const facts: TaxFacts = {
    ...(await profileIn(repo)),
    groups: await entryGroupsIn(repo),
    assets: await repo.assets.all(),
    disposals: await allDisposals(repo),
    items: await repo.inventoryItems.all(),
    stockCounts: await repo.stockCounts.all(),
    adjustments: await repo.adjustments.all(),
    lockedRuns,
    laterStates: await laterStatesIn(repo, lockedRuns),
  };
  return { facts, years: workOutYears(facts) };
});

export const loadTaxPosition = (books: Books): Promise<TaxPosition> => books.read(taxPositionIn);

export function figuresOfYear({ years }: TaxPosition, yearId: string): YearFigures {
  const figures = years.find((year) => year.yearId === yearId);
  if (!figures) throw new Error(`The books have no year ${yearId}.`);
  return figures;
}

export async function duesIn(repo: Repository, today: Day): Promise<Dues> {
  const { facts, years } = await taxPositionIn(repo);
  return duesOf(facts, years, await repo.filings.all(), today);
}

export const loadDues = (books: Books): Promise<Dues> => books.read((repo) => duesIn(repo, books.today()));
