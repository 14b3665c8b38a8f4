import { groupsPassing, type LedgerFilters, NO_FILTERS } from '../../domain/ledger/filters';
import { countOf, entersTotals, type LedgerTotals, ledgerTotals } from '../../domain/ledger/ledgerTotals';
import { searchTermsOf } from '../../domain/ledger/searchText';
import { cashOf, type EntryGroup } from '../../domain/ledger/totals';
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
  type Found,
  searchEntries,
} from '../database/ledgerQueries';
import type { Repository } from '../database/repository';
import type { EntryCursor } from '../database/totalsQueries';
import { type Debt, debtsByParty, type Direction, unpaidEntries } from '../database/unpaidQueries';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';
import { remembered } from './remember';

export type { Direction, EntryCursor, EntryMark };

export interface ListedEntry extends Transaction {
  counterparty: string | null;
}

export interface EntryPage {
  items: ListedEntry[];
  next: EntryCursor | null;
}

/** The first page only has to fill a screen; later ones have to stay ahead of a fast scroll. */
const pageSizeAfter = (cursor: EntryCursor | null): number => (cursor ? 300 : 50);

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

const lastSearchIn = remembered(async () => new Map<string, Found>());

/** What the search finds, of every type. The rows, the totals and each choice of type all share this one pass. */
async function foundIn(repo: Repository, year: FiscalYear, filters: LedgerFilters): Promise<Found | null> {
  if (searchTermsOf(filters.search).length === 0) return null;
  const anyType = { ...filters, type: null };
  const groups = groupsPassing(await entryGroupsIn(repo), year, anyType);
  const selection = selectionOf(groups, anyType);
  if (!selection) return null;

  const last = await lastSearchIn(repo);
  const key = JSON.stringify(selection);
  const found =
    last.get(key) ??
    (await searchEntries(repo, selection, {
      leftOut: [
        ...new Set(groups.flatMap(({ kind, category }) => (entersTotals(kind) ? [] : (category ?? [])))),
      ],
      most: groups.reduce((sum, group) => sum + group.amount, 0n),
    }));
  last.clear();
  last.set(key, found);
  return found;
}

/** About as many entries as SQLite's cache can hold. */
const CACHED_ENTRIES = 150_000;

/**
 * A first search spends half its time fetching the entries from the file and compiling. So between choosing the box
 * and typing in it, one is run for nothing.
 */
export const prepareSearch = (books: Books): Promise<void> =>
  books.read(async (repo) => {
    if (countOf(await entryGroupsIn(repo)) > CACHED_ENTRIES) return;
    const anyDay = { ...NO_FILTERS, search: '~', from: '0', to: '9' };
    await searchEntries(repo, anyDay, { leftOut: [], most: 0n });
  });

/** A page of the year's entries, newest first. */
export const loadLedgerPage = (
  books: Books,
  year: FiscalYear,
  filters: LedgerFilters,
  after: EntryCursor | null,
): Promise<EntryPage> =>
  books.read(async (repo) => {
    const selection = await selectionIn(repo, year, filters);
    const among = (await foundIn(repo, year, filters))?.rows ?? null;
    const limit = pageSizeAfter(after);
    return pageOf(
      repo,
      selection ? await entriesSelected(repo, selection, { after, limit, among }) : [],
      limit,
    );
  });

export interface LedgerSummary extends LedgerTotals {
  /** How many entries each choice of type would show, under the other filters. */
  counts: Record<TransactionType | 'all', number>;
  /** Of the whole year, whatever the filters. */
  uncategorised: { count: number; cash: string };
  /** Year id to its count of entries. */
  entriesByYear: Record<string, number>;
}

type Shown = Pick<LedgerSummary, 'count' | 'income' | 'expense' | 'counts'>;

function shownOfGroups(groups: readonly EntryGroup[], shownType: TransactionType | null): Shown {
  const ofType = (type: TransactionType | null): EntryGroup[] =>
    groups.filter((group) => type === null || group.type === type);
  const counts = TRANSACTION_TYPES.map((type) => [type, countOf(ofType(type))]);
  return {
    ...ledgerTotals(ofType(shownType)),
    counts: { all: countOf(groups), ...(Object.fromEntries(counts) as Record<TransactionType, number>) },
  };
}

function shownOfSearch(found: Found, shownType: TransactionType | null): Shown {
  const total = (type: 'income' | 'expense'): string =>
    amountOfKobo((shownType ?? type) === type ? found[type] : 0n);
  const { counts } = found;
  return { counts, count: counts[shownType ?? 'all'], income: total('income'), expense: total('expense') };
}

export const loadLedgerSummary = (
  books: Books,
  year: FiscalYear,
  filters: LedgerFilters,
): Promise<LedgerSummary> =>
  books.read(async (repo) => {
    const groups = await entryGroupsIn(repo);
    const { years } = await profileIn(repo);
    const found = await foundIn(repo, year, filters);
    const waiting = groupsPassing(groups, year, { ...NO_FILTERS, status: 'uncategorised' });
    return {
      ...(found
        ? shownOfSearch(found, filters.type)
        : shownOfGroups(groupsPassing(groups, year, { ...filters, type: null }), filters.type)),
      uncategorised: {
        count: countOf(waiting),
        cash: amountOfKobo(waiting.reduce((sum, group) => sum + cashOf(group), 0n)),
      },
      entriesByYear: Object.fromEntries(
        years.map((each) => [each.id, countOf(groupsPassing(groups, each, NO_FILTERS))]),
      ),
    };
  });

export interface LedgerPage extends EntryPage {
  /** With the first page only. They are read together so that the rows and the totals change in one frame. */
  summary?: LedgerSummary;
}

export async function loadLedgerView(
  books: Books,
  year: FiscalYear,
  filters: LedgerFilters,
  after: EntryCursor | null,
): Promise<LedgerPage> {
  const [page, summary] = await Promise.all([
    loadLedgerPage(books, year, filters, after),
    after ? undefined : loadLedgerSummary(books, year, filters),
  ]);
  return { ...page, summary };
}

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
