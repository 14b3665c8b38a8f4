import type { TaxFacts } from '../../domain/tax/context';
import { workOutYears } from '../../domain/tax/engine';
import { type Dues, duesOf } from '../../domain/tax/payments';
import type { YearFigures } from '../../types/yearFigures';
import type { Day } from '../../utils/dates';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { laterStatesIn } from './laterStates';
import { disposalsIn, entryGroupsIn, profileIn, registersIn } from './profile';
import { remembered } from './remember';

/** Every year's figures and the facts that they came from. */
export interface TaxPosition {
  facts: TaxFacts;
  /** In step with `facts.years`. */
  years: YearFigures[];
}

const knownStatesIn = remembered(async (repo) => laterStatesIn(repo, (await registersIn(repo)).lockedRuns), {
  readsLedger: false,
});

export const filingsIn = remembered((repo) => repo.filings.all(), { readsLedger: false });

export const taxPositionIn = remembered(async (repo): Promise<TaxPosition> => {
  const facts: TaxFacts = {
    ...(await profileIn(repo)),
    ...(await registersIn(repo)),
    laterStates: await knownStatesIn(repo),
    groups: await entryGroupsIn(repo),
    disposals: await disposalsIn(repo),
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
  return duesOf(facts, years, await filingsIn(repo), today);
}

export const loadDues = (books: Books): Promise<Dues> => books.read((repo) => duesIn(repo, books.today()));
