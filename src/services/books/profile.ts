import { classify, type EntryGroup } from '../../domain/ledger/totals';
import type { Profile } from '../../domain/profile';
import { ruleVersionOf } from '../../domain/rules/versions';
import { Refusal } from '../../types/message';
import { allDisposals } from '../database/assetQueries';
import type { Repository } from '../database/repository';
import { storedGroups } from '../database/totalsQueries';
import type { Books } from './books';
import { remembered } from './remember';

async function readProfile(repo: Repository): Promise<Profile | null> {
  const [company] = await repo.company.all();
  if (!company) return null;
  return {
    company,
    years: await repo.years.all(),
    ruleVersions: (await repo.ruleSets.all()).map(ruleVersionOf),
    categories: new Map((await repo.categories.all()).map((category) => [category.id, category])),
  };
}

const findProfile = remembered(readProfile, { readsLedger: false });

/** Null before first run. */
export const loadProfile = (books: Books): Promise<Profile | null> => books.read(findProfile);

export async function profileIn(repo: Repository): Promise<Profile> {
  const profile = await findProfile(repo);
  if (!profile) throw new Refusal('faults.notSetUp');
  return profile;
}

/** The whole ledger, summed by month and treatment. */
export const entryGroupsIn = remembered(async (repo): Promise<EntryGroup[]> => {
  const { categories } = await profileIn(repo);
  return (await storedGroups(repo)).map((group) => classify(group, categories));
});

export const disposalsIn = remembered(allDisposals);

/** The records beside the ledger that the taxes and the entry form read. */
export const registersIn = remembered(
  async (repo) => ({
    assets: await repo.assets.all(),
    items: await repo.inventoryItems.all(),
    stockCounts: await repo.stockCounts.all(),
    adjustments: await repo.adjustments.all(),
    lockedRuns: (await repo.payrollRuns.all()).filter((run) => run.status === 'locked'),
  }),
  { readsLedger: false },
);
