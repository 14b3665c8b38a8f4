import { monthOf } from '../../utils/dates';
import type { Books } from '../books/books';
import { entryGroupsIn, profileIn } from '../books/profile';
import { BOOK_TABLE_NAMES, type BookTable, countRecords, forEachColumnPage } from '../database/backupQueries';
import { readAppMeta } from '../database/metaQueries';
import type { Repository } from '../database/repository';
import { type Block, blockText, valueAt } from './blocks';
import { ROWS_EACH_BLOCK } from './format';
import type { CheckedBackup } from './inspectBackup';
import { createPace, type OnProgress } from './pace';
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

/** Sets a file against this device's books, record by record. Null before first run. It changes nothing. */
export const compareWithBooks = (
  books: Books,
  backup: CheckedBackup,
  onProgress?: OnProgress,
): Promise<Comparison | null> =>
  books.read(async (repo) => {
    if ((await repo.company.count()) === 0) return null;
    const here = await summariseHere(repo);
    const { lastBackupAt } = await readAppMeta(repo);
    const { createdAt, summary, index } = backup;
    const pace = createPace(onProgress);
    const byTable = Object.fromEntries(
      BOOK_TABLE_NAMES.map((table) => [table, { lost: 0, changed: 0, added: summary.counts[table] }]),
    ) as Comparison['byTable'];
    // If this device has made or restored that file or a later one, whatever differs here came after it.
    let laterHere = lastBackupAt !== null && lastBackupAt >= createdAt;

    await forEachColumnPage(repo.sql, ROWS_EACH_BLOCK, async (page) => {
      await pace(page.fraction);
      const ours = JSON.parse(blockText(page)) as Block;
      const effect = byTable[page.table];
      const matchers = new Map<Block, ReturnType<typeof rowMatcher>>();
      for (let row = 0; row < ours.rows; row++) {
        const theirs = index.find(page.table, valueAt(ours, 'id', row) as string);
        if (theirs) {
          effect.added -= 1;
          const matches = matchers.get(theirs.block) ?? rowMatcher(ours, theirs.block);
          matchers.set(theirs.block, matches);
          if (matches(row, theirs.row)) continue;
        }
        effect[theirs ? 'changed' : 'lost'] += 1;
        laterHere ||= STAMP_FIELDS.some((field) => String(valueAt(ours, field, row) ?? '') > createdAt);
      }
    });

    const total = sumEffects(Object.values(byTable));
    const sameBooks = here.company.id === summary.company.id;
    const differs = total.lost + total.changed + total.added > 0;
    return { here, sameBooks, older: sameBooks && differs && laterHere, byTable, total };
  });
