import { countOf } from '../../domain/ledger/ledgerTotals';
import { classify } from '../../domain/ledger/totals';
import { koboOfGroups, LedgerIndex } from '../../domain/tax/measures';
import type { EntrySlice } from '../../types/yearFigures';
import { amountOfKobo } from '../../utils/money';
import { groupsAwaitingWhtNotes } from '../database/totalsQueries';
import type { Books } from './books';
import { profileIn } from './profile';

/** The WHT suffered in a slice for which no credit note has arrived. */
export const loadAwaitedNotes = (
  books: Books,
  slice: EntrySlice,
): Promise<{ count: number; amount: string }> =>
  books.read(async (repo) => {
    const { categories } = await profileIn(repo);
    const groups = new LedgerIndex(
      (await groupsAwaitingWhtNotes(repo)).map((group) => classify(group, categories)),
    ).groupsIn(slice);
    return { count: countOf(groups), amount: amountOfKobo(koboOfGroups(slice.measure, groups)) };
  });

export const setWhtNoteReceived = (books: Books, entryId: string, whtNoteReceived: boolean): Promise<void> =>
  books.write((repo) =>
    repo.transactions.update(entryId, { whtNoteReceived, updatedAt: books.now().toISOString() }),
  );
