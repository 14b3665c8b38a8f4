import { storableText } from '../../domain/import/cells';
import type { Import, Trace } from '../../types/import';
import { Refusal } from '../../types/message';
import { MOST_NAME_LENGTH } from '../../types/stored';
import type { Day } from '../../utils/dates';
import type { Books } from '../books/books';
import { disposalOf } from '../database/assetQueries';
import {
  assetsBoughtByImport,
  booksStamp,
  countEntriesOfImport,
  removeImport,
  traceBatchesOf,
} from '../database/importQueries';
import type { Repository } from '../database/repository';
import { withoutTriggers } from '../database/totalsQueries';
import type { Additions } from './additions';
import { statementAdditions } from './bankEntries';
import type { LedgerPlan } from './ledgerFile';
import { createPace, type Pace, partOf } from './pacing';
import type { Decisions, StatementPlan } from './plan';

export type ImportPlan = StatementPlan | LedgerPlan;

const ROWS_EACH_WRITE = 2500;

function piecesOf<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / ROWS_EACH_WRITE);
  return Array.from({ length: count }, (_, piece) =>
    items.slice(piece * ROWS_EACH_WRITE, (piece + 1) * ROWS_EACH_WRITE),
  );
}

function daysOf(traces: readonly Trace[]): { firstDay: Day; lastDay: Day } {
  const days = [...new Set(traces.map(([, day]) => day))].sort();
  return { firstDay: days[0] ?? '', lastDay: days.at(-1) ?? '' };
}

/** Entry id to the day on which it was paid. Net pay that went out over several days is paid with its last line. */
function paymentsIn(traces: readonly Trace[]): Map<string, Day> {
  const paying = traces.filter((trace) => trace[6]).sort((a, b) => a[1].localeCompare(b[1]));
  return new Map(paying.map(([entryId, day]) => [entryId, day]));
}

async function writeEntries(repo: Repository, { entries, assets }: Additions, pace: Pace): Promise<void> {
  await repo.transactions.putMany(
    entries.filter(({ assetId }) => assetId === null),
    partOf(pace, 0, 0.9),
  );
  await repo.assets.putMany(assets);
  await repo.transactions.putMany(entries.filter(({ assetId }) => assetId !== null));
}

async function writeAdditions(
  repo: Repository,
  record: Import,
  additions: Additions,
  pace: Pace,
): Promise<void> {
  const { source, account, entries, traces } = additions;
  if ((await booksStamp(repo)) !== additions.stamp) throw new Refusal('importing.stale');
  await repo.categories.putMany(additions.categories);
  await repo.counterparties.putMany(additions.counterparties);
  await repo.inventoryItems.putMany(additions.items);

  // Summing the ledger once afresh beats a trigger for each row when the file is large beside the books.
  // The guards can be spared, because the stamp shows that the years checked for the preview still stand.
  const isBulk = entries.length > Math.max(ROWS_EACH_WRITE, await repo.transactions.count());
  const write = (): Promise<void> => writeEntries(repo, additions, pace);
  await (isBulk ? withoutTriggers(repo, write) : write());

  for (const [id, paidOn] of paymentsIn(traces)) {
    await repo.transactions.update(id, { paidOn, updatedAt: record.importedAt });
  }
  await repo.imports.put(record);
  for (const [index, piece] of piecesOf(traces).entries()) {
    const id = `${record.id}/${String(index).padStart(3, '0')}`;
    await repo.importTraces.put({
      id,
      importId: record.id,
      source,
      account,
      ...daysOf(piece),
      traces: piece,
    });
  }
  await pace(1);
}

/** Writes a previewed file to the books, all or nothing. */
export async function runImport(
  books: Books,
  fileName: string,
  plan: ImportPlan,
  decisions: Decisions,
  pace: Pace = createPace(),
): Promise<Import> {
  const additions =
    plan.source === 'ledger'
      ? plan.additions
      : await statementAdditions(books, plan, decisions, partOf(pace, 0, 0.1));
  if (additions.traces.length === 0) throw new Refusal('importing.nothingNew');
  const record: Import = {
    id: additions.id,
    fileName: storableText(fileName, MOST_NAME_LENGTH) || '?',
    importedAt: books.now().toISOString(),
    ...daysOf(additions.traces),
    added: additions.entries.length,
    markedPaid: paymentsIn(additions.traces).size,
  };
  await books.write((repo) => writeAdditions(repo, record, additions, partOf(pace, 0.1, 1)));
  return record;
}

/** Newest first. */
export const loadImports = (books: Books): Promise<Import[]> => books.read((repo) => repo.imports.all());

/** What undoing an import would delete now, after whatever the user has done since. */
export const loadUndoReach = (books: Books, importId: string): Promise<{ entries: number; assets: number }> =>
  books.read(async (repo) => ({
    entries: await countEntriesOfImport(repo, importId),
    assets: (await assetsBoughtByImport(repo, importId)).length,
  }));

/** Deletes an import's entries and the assets that they bought, and marks unpaid again what it marked paid. */
export const undoImport = (books: Books, importId: string): Promise<void> =>
  books.write(async (repo) => {
    const assets = await assetsBoughtByImport(repo, importId);
    for (const { id, name } of assets) {
      const sale = await disposalOf(repo, id);
      if (sale && sale.importId !== importId) throw new Refusal('importing.undo.assetSold', { name });
    }
    const traces = (await traceBatchesOf(repo, importId)).flatMap((batch) => batch.traces);
    for (const [id, day] of paymentsIn(traces)) {
      // A payment that the user has moved since is their own.
      if ((await repo.transactions.get(id))?.paidOn !== day) continue;
      await repo.transactions.update(id, { paidOn: null, updatedAt: books.now().toISOString() });
    }
    await removeImport(
      repo,
      importId,
      assets.map(({ id }) => id),
    );
  });
