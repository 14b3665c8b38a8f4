import { groupOfEntry } from '../../domain/ledger/totals';
import { findLine, lineOf, signedAmountOf } from '../../domain/tax/lines';
import { LedgerIndex, MEASURES } from '../../domain/tax/measures';
import type { Counterparty } from '../../types/counterparty';
import { Refusal } from '../../types/message';
import type { Transaction } from '../../types/transaction';
import type { EntrySlice, Line } from '../../types/yearFigures';
import { amountOfKobo, money } from '../../utils/money';
import type { Repository } from '../database/repository';
import { counterpartiesOf, entriesInGroups, type EntryCursor } from '../database/totalsQueries';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';
import { loadTaxPosition } from './taxes';

export interface LineRecord {
  entry: Transaction;
  party: Counterparty | undefined;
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
  const parties = await counterpartiesOf(repo, entries);
  return {
    records: entries.map((entry) => ({
      entry,
      party: parties.get(entry.counterpartyId),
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

export interface ExplainedLine {
  line: Line;
  yearLabel: string;
  ruleVersion: string;
  /** The lines that it adds up, signed and without the nil ones, or those that it was worked out from. */
  terms: { line: Line; amount: string; otherYear: string | undefined }[];
}

export async function loadExplainedLine(books: Books, id: string): Promise<ExplainedLine> {
  const { facts, years } = await loadTaxPosition(books);
  const locate = (wanted: string): Omit<ExplainedLine, 'terms'> => {
    const index = years.findIndex((year) => findLine([year], wanted));
    const [figures, year] = [years[index], facts.years[index]];
    if (!figures || !year) throw new Refusal('tax.explain.gone');
    return { line: lineOf(figures, wanted), yearLabel: year.label, ruleVersion: figures.ruleVersion };
  };
  const found = locate(id);
  const { sum, uses = [] } = found.line;
  const terms = (sum ?? uses).map((term) => {
    const { line, yearLabel } = locate(term);
    return {
      line,
      amount: signedAmountOf(line, term),
      otherYear: yearLabel === found.yearLabel ? undefined : yearLabel,
    };
  });
  return { ...found, terms: terms.filter(({ amount }) => !sum || !money(amount).isZero()) };
}
