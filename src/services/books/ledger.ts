import { groupsPassing, type LedgerFilters, NO_FILTERS } from '../../domain/ledger/filters';
import { countOf, type LedgerTotals, ledgerTotals, type Tally } from '../../domain/ledger/ledgerTotals';
import { searchTermsOf } from '../../domain/ledger/searchText';
import { cashOf, type EntryGroup, kindOfEntry } from '../../domain/ledger/totals';
import { type Transaction, TRANSACTION_TYPES, type TransactionType } from '../../types/transaction';
import type { FiscalYear } from '../../types/year';
import { firstDayOf, lastDayOf } from '../../utils/dates';
import { amountOfKobo } from '../../utils/money';
import { counterpartiesWithIds } from '../database/counterpartyQueries';
import {
  editableSelected,
  entriesSelected,
  type EntryMark,
  type EntrySelection,
  talliesSelected,
} from '../database/ledgerQueries';
import type { Repository } from '../database/repository';
import type { EntryCursor } from '../database/totalsQueries';
import { type Debt, debtsByParty, type Direction, unpaidEntries } from '../database/unpaidQueries';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';

export type { Direction, EntryCursor, EntryMark };

export interface ListedEntry extends Transaction {
  counterparty: string | null;
}

export interface EntryPage {
  items: ListedEntry[];
  next: EntryCursor | null;
}

/** The first page only has to fill a screen; later ones have to stay ahead of a fast scroll. */
const pageSizeAfter = (cursor: EntryCursor | null): number => (cursor ? 300 : 60);

async function pageOf(repo: Repository, entries: Transaction[], limit: number): Promise<EntryPage> {
  const ids = entries.flatMap((entry) => entry.counterpartyId ?? []);
  const parties = ids.length > 0 ? await counterpartiesWithIds(repo, ids) : [];
  const names = new Map(parties.map(({ id, name }) => [id, name]));
  const last = entries[limit - 1];
  return {
    items: entries.map((entry) => ({
      ...entry,
      counterparty: names.get(entry.counterpartyId ?? '') ?? null,
    })),
    next: last ? { date: last.date, id: last.id } : null,
  };
}

/** Narrowed to the months that have such entries, so that the rest are never read. Null when none has. */
function selectionOf(groups: readonly EntryGroup[], filters: LedgerFilters): EntrySelection | null {
  const months = groups.map((group) => group.month).sort();
  const [first, last] = [months[0], months.at(-1)];
  return first && last ? { ...filters, from: firstDayOf(first), to: lastDayOf(last) } : null;
}

const selectionIn = async (
  repo: Repository,
  year: FiscalYear,
  filters: LedgerFilters,
): Promise<EntrySelection | null> =>
  selectionOf(groupsPassing(await entryGroupsIn(repo), year, filters), filters);

/** A page of the year's entries, newest first. */
export const loadLedgerPage = (
  books: Books,
  year: FiscalYear,
  filters: LedgerFilters,
  after: EntryCursor | null,
): Promise<EntryPage> =>
  books.read(async (repo) => {
    const selection = await selectionIn(repo, year, filters);
    const limit = pageSizeAfter(after);
    return pageOf(repo, selection ? await entriesSelected(repo, selection, after, limit) : [], limit);
  });

export interface LedgerSummary extends LedgerTotals {
  /** How many entries each choice of type would show, under the other filters. */
  counts: Record<TransactionType | 'all', number>;
  /** Of the whole year, whatever the filters. */
  uncategorised: { count: number; cash: string };
  /** Year id to its count of entries. */
  entriesByYear: Record<string, number>;
}

async function talliesIn(repo: Repository, year: FiscalYear, filters: LedgerFilters): Promise<Tally[]> {
  const groups = groupsPassing(await entryGroupsIn(repo), year, filters);
  const selection = selectionOf(groups, filters);
  if (!selection || searchTermsOf(filters.search).length === 0) return groups;
  const { categories } = await profileIn(repo);
  return (await talliesSelected(repo, selection)).map((tally) => ({
    ...tally,
    kind: kindOfEntry(tally, categories),
  }));
}

export const loadLedgerSummary = (
  books: Books,
  year: FiscalYear,
  filters: LedgerFilters,
): Promise<LedgerSummary> =>
  books.read(async (repo) => {
    const groups = await entryGroupsIn(repo);
    const { years } = await profileIn(repo);
    const tallies = await talliesIn(repo, year, { ...filters, type: null });
    const ofType = (type: TransactionType | null): Tally[] =>
      tallies.filter((tally) => type === null || tally.type === type);
    const waiting = groupsPassing(groups, year, { ...NO_FILTERS, status: 'uncategorised' });
    const counts = TRANSACTION_TYPES.map((type) => [type, countOf(ofType(type))]);
    return {
      ...ledgerTotals(ofType(filters.type)),
      counts: { all: countOf(tallies), ...(Object.fromEntries(counts) as Record<TransactionType, number>) },
      uncategorised: {
        count: countOf(waiting),
        cash: amountOfKobo(waiting.reduce((sum, group) => sum + cashOf(group), 0n)),
      },
      entriesByYear: Object.fromEntries(
        years.map((each) => [each.id, countOf(groupsPassing(groups, each, NO_FILTERS))]),
      ),
    };
  });

/** For "select all": every entry that passes the filters and can be changed. */
export const loadEditable = (books: Books, year: FiscalYear, filters: LedgerFilters): Promise<EntryMark[]> =>
  books.read(async (repo) => {
    const selection = await selectionIn(repo, year, filters);
    return selection ? editableSelected(repo, selection) : [];
  });

export interface Debts {
  total: string;
  count: number;
  /** The largest first. */
  parties: (Omit<Debt, 'cash'> & { cash: string })[];
}

async function debtsIn(repo: Repository, direction: Direction): Promise<Debts> {
  const debts = (await debtsByParty(repo, direction)).sort((a, b) => Number(b.cash - a.cash));
  return {
    total: amountOfKobo(debts.reduce((sum, debt) => sum + debt.cash, 0n)),
    count: countOf(debts),
    parties: debts.map((debt) => ({ ...debt, cash: amountOfKobo(debt.cash) })),
  };
}

/** Who owes what, over all the years. */
export const loadDebts = (books: Books): Promise<Record<Direction, Debts>> =>
  books.read(async (repo) => ({ in: await debtsIn(repo, 'in'), out: await debtsIn(repo, 'out') }));

export const loadUnpaidPage = (
  books: Books,
  direction: Direction,
  partyId: string | null,
  after: EntryCursor | null,
): Promise<EntryPage> =>
  books.read(async (repo) => {
    const limit = pageSizeAfter(after);
    return pageOf(repo, await unpaidEntries(repo, direction, partyId, { after, limit }), limit);
  });
