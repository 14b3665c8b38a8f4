import { strFromU8, strToU8 } from 'fflate';
import { monthOf } from '../../utils/dates';
import type { Books } from '../books/books';
import { entryGroupsIn, loadProfile, profileIn } from '../books/profile';
import { BOOK_TABLE_NAMES, type BookTable, countRecords, forEachColumnPage } from '../database/backupQueries';
import { valueAt } from '../database/columns';
import { readAppMeta } from '../database/metaQueries';
import type { Repository } from '../database/repository';
import type { Hasher } from './archive';
import { type Block, blockText } from './blocks';
import { ROWS_EACH_BLOCK } from './format';
import { type CheckedBackup, inspectBackup, loadConstraints } from './inspectBackup';
import { createPace, type Pace, partOf, type Watcher } from '../import/pacing';
import { type BooksSummary, summariseYears } from './summary';

/** What a restore would do to this device's records. */
export interface Effect {
  /** Here, and not in the file. */
  lost: number;
  /** In both, with some field different. */
  changed: number;
  /** In the file, and not here. */
  added: number;
}

export interface Comparison {
  here: BooksSummary;
  /** Whether the file is a copy of these very books. A business set up twice has the same name but is not. */
  sameBooks: boolean;
  /** The file is a copy of these books from before their latest changes. */
  older: boolean;
  byTable: Record<BookTable, Effect>;
  total: Effect;
}

export interface Preview {
  backup: CheckedBackup;
  /** Null before first run. */
  comparison: Comparison | null;
}

export const sumEffects = (effects: readonly Effect[]): Effect => ({
  lost: effects.reduce((sum, { lost }) => sum + lost, 0),
  changed: effects.reduce((sum, { changed }) => sum + changed, 0),
  added: effects.reduce((sum, { added }) => sum + added, 0),
});

const isSame = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** Makes a test of whether a row of `ours` equals a row of `theirs`. What is constant in both is settled once. */
function rowMatcher(ours: Block, theirs: Block): (ourRow: number, theirRow: number) => boolean {
  const fields = [...Object.keys(ours.same), ...Object.keys(ours.each)];
  const open = fields
    .filter(
      (field) =>
        !(field in ours.same && field in theirs.same && isSame(ours.same[field], theirs.same[field])),
    )
    .map((field) => ({
      a: ours.each[field],
      onlyA: ours.same[field],
      b: theirs.each[field],
      onlyB: theirs.same[field],
    }));
  return (ourRow, theirRow) =>
    open.every(({ a, onlyA, b, onlyB }) => isSame(a ? a[ourRow] : onlyA, b ? b[theirRow] : onlyB));
}

const STAMP_FIELDS = ['updatedAt', 'createdAt'];

async function summariseHere(repo: Repository): Promise<BooksSummary> {
  const { company, years } = await profileIn(repo);
  const groups = await entryGroupsIn(repo);
  return {
    company,
    years: summariseYears(years, ({ startDate, endDate }) =>
      groups.filter(({ month }) => month >= monthOf(startDate) && month <= monthOf(endDate)),
    ),
    counts: await countRecords(repo.sql),
  };
}

/** This device's books at one moment, cut into blocks just as a backup of them would be. */
interface OwnBooks {
  summary: BooksSummary;
  lastBackupAt: string | null;
  blocks: { table: BookTable; rows: number; bytes: Uint8Array }[];
}

async function readOwnBooks(repo: Repository): Promise<OwnBooks | null> {
  if ((await repo.company.count()) === 0) return null;
  const blocks: OwnBooks['blocks'] = [];
  const pace = createPace();
  // Few calls, because each one waits for a gap in the checking of the file.
  await forEachColumnPage(
    repo.sql,
    { rowsEachPage: ROWS_EACH_BLOCK, pagesEachCall: 50 },
    (page, fraction) => {
      blocks.push({ table: page.table, rows: page.rows, bytes: strToU8(blockText(page)) });
      return pace(fraction);
    },
  );
  return { summary: await summariseHere(repo), lastBackupAt: (await readAppMeta(repo)).lastBackupAt, blocks };
}

/** Counts a block of this device's rows into its table's effect. Returns whether any is newer than the file. */
function compareRows(
  ours: Block,
  table: BookTable,
  { index, createdAt }: CheckedBackup,
  effect: Effect,
): boolean {
  const matchers = new Map<Block, ReturnType<typeof rowMatcher>>();
  let anyNewer = false;
  for (let row = 0; row < ours.rows; row++) {
    const theirs = index.find(table, valueAt(ours, 'id', row) as string);
    if (theirs) {
      effect.added -= 1;
      const matches = matchers.get(theirs.block) ?? rowMatcher(ours, theirs.block);
      matchers.set(theirs.block, matches);
      if (matches(row, theirs.row)) continue;
    }
    effect[theirs ? 'changed' : 'lost'] += 1;
    anyNewer ||= STAMP_FIELDS.some((field) => String(valueAt(ours, field, row) ?? '') > createdAt);
  }
  return anyNewer;
}

async function compare(
  own: OwnBooks,
  backup: CheckedBackup,
  hasher: Hasher,
  pace: Pace,
): Promise<Comparison> {
  const { createdAt, summary, digests } = backup;
  const byTable = Object.fromEntries(
    BOOK_TABLE_NAMES.map((table) => [table, { lost: 0, changed: 0, added: summary.counts[table] }]),
  ) as Comparison['byTable'];
  // If this device has made or restored that file or a later one, whatever differs here came after it.
  let laterHere = own.lastBackupAt !== null && own.lastBackupAt >= createdAt;

  for (const [position, { table, rows, bytes }] of own.blocks.entries()) {
    // Most of a ledger has not changed since its backup, and then whole blocks match to the byte.
    if (digests.has(await hasher.sha256(bytes))) byTable[table].added -= rows;
    else if (compareRows(JSON.parse(strFromU8(bytes)) as Block, table, backup, byTable[table]))
      laterHere = true;
    await pace(position / own.blocks.length);
  }

  const total = sumEffects(Object.values(byTable));
  const sameBooks = own.summary.company.id === summary.company.id;
  const differs = total.lost + total.changed + total.added > 0;
  return { here: own.summary, sameBooks, older: sameBooks && differs && laterHere, byTable, total };
}

/**
 * Starts reading this device's books, so that the work is done while the user is still picking a file. The function
 * that it returns checks a file and sets it against them, record by record. Neither changes anything.
 */
export function beginPreview(
  books: Books,
  hasher: Hasher,
): (bytes: Uint8Array, onProgress?: Watcher['onProgress']) => Promise<Preview> {
  const constraints = loadConstraints(books);
  const profile = loadProfile(books);
  const reading = books.read(readOwnBooks);
  // A failure is reported with the preview. If the picker is cancelled, nothing depends on either.
  void Promise.allSettled([constraints, profile, reading]);
  return async (bytes, onProgress) => {
    const backup = await inspectBackup(await constraints, hasher, bytes, {
      withDigests: (await profile) !== null,
      onProgress: (fraction) => onProgress?.(fraction * 0.8),
    });
    const own = await reading;
    return {
      backup,
      comparison: own && (await compare(own, backup, hasher, partOf(createPace({ onProgress }), 0.8, 1))),
    };
  };
}
