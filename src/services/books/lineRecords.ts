import { groupOfEntry } from '../../domain/ledger/totals';
import { LedgerIndex, MEASURES } from '../../domain/tax/measures';
import type { Transaction } from '../../types/transaction';
import type { EntrySlice } from '../../types/yearFigures';
import { amountOfKobo } from '../../utils/money';
import type { Repository } from '../database/repository';
import { counterpartyNames, entriesInGroups, type EntryCursor } from '../database/totalsQueries';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';

export interface LineRecord {
  entry: Transaction;
  counterparty: string | null;
  /** What this entry adds to the line. */
  amount: string;
}

export interface RecordPage {
  records: LineRecord[];
  /** Where the next page starts; undefined after the last. */
  next: EntryCursor | undefined;
}

/** A page of the ledger entries behind a line, oldest first. All the pages add up to the line. */
export async function recordsIn(
  repo: Repository,
  slice: EntrySlice,
  after: EntryCursor | undefined,
  limit: number,
): Promise<RecordPage> {
  const { categories } = await profileIn(repo);
  const groups = new LedgerIndex(await entryGroupsIn(repo)).groupsIn(slice);
  const { kobo } = MEASURES[slice.measure];
  // Entries with and without WHT share a group, so a WHT line would otherwise list many nil rows.
  const entries = await entriesInGroups(repo, groups, {
    after,
    limit,
    withWhtOnly: slice.measure.startsWith('wht'),
  });
  const names = await counterpartyNames(repo, entries);
  return {
    records: entries.map((entry) => ({
      entry,
      counterparty: names.get(entry.counterpartyId ?? '') ?? null,
      amount: amountOfKobo(kobo(groupOfEntry(entry, categories))),
    })),
    next: entries.length === limit ? entries.at(-1) : undefined,
  };
}

export const loadLineRecords = (
  books: Books,
  slice: EntrySlice,
  after?: EntryCursor,
  limit = 100,
): Promise<RecordPage> => books.read((repo) => recordsIn(repo, slice, after, limit));
