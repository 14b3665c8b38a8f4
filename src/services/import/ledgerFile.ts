import { cellAt, isEmptyRow } from '../../domain/import/cells';
import type { DateOrder } from '../../domain/import/dateCell';
import { hashOfWords } from '../../domain/import/narration';
import { buildEntry } from '../../domain/ledger/entry';
import { ledgerTotals } from '../../domain/ledger/ledgerTotals';
import { groupOfEntry } from '../../domain/ledger/totals';
import type { Trace } from '../../types/import';
import { Refusal, type Translate } from '../../types/message';
import type { Transaction } from '../../types/transaction';
import { monthOf } from '../../utils/dates';
import type { Books } from '../books/books';
import { profileIn } from '../books/profile';
import { booksStamp, entriesDated } from '../database/importQueries';
import type { Repository } from '../database/repository';
import { type Additions, noAdditions } from './additions';
import { createLedgerLinks, type LedgerLinks } from './ledgerLinks';
import { createRowReader, type LedgerRow, type LedgerTable } from './ledgerRows';
import { createPace, type Pace, ROWS_EACH_STEP } from './pacing';
import { createPairing } from './pairing';
import { skippedRow } from './statement/scanRows';
import type { SkippedRow } from './statement/types';
import { earlierRows } from './traces';

/** A file that the ledger report wrote, held against the books. Nothing is written until `runImport`. */
export interface LedgerPlan {
  source: 'ledger';
  additions: Additions;
  income: string;
  expense: string;
  /** Rows that the books hold already. */
  known: number;
  /** Whether it brings payroll's postings, which come without their runs and slips. */
  hasPayroll: boolean;
  skipped: SkippedRow[];
}

type Numbered = LedgerRow & { index: number };

const traceOf = (
  id: string,
  { date, amount, type, description }: Pick<Transaction, 'date' | 'amount' | 'type' | 'description'>,
): Trace => [id, date, amount, hashOfWords(`${type} ${description}`), null, 0, false];
const keyOf = ([, day, amount, words]: Trace): string => `${day}|${amount}|${words}`;

/** The rows that no entry stands for, whether as it was imported or as it is now. */
async function newRowsAmong(repo: Repository, rows: readonly Numbered[]): Promise<Numbered[]> {
  const days = [...new Set(rows.map(({ values }) => values.date))].sort();
  const span = { from: days[0] ?? '', to: days.at(-1) ?? '' };
  const imported = (await earlierRows(repo, 'ledger', span)).map(({ trace }) => trace);
  const first = createPairing(rows, imported);
  first.by(({ values }) => keyOf(traceOf('', values)), keyOf);
  const claimed = new Set([...first.pairs.values()].map(([id]) => id));
  const present = (await entriesDated(repo, span)).filter(({ id }) => !claimed.has(id));
  const second = createPairing(first.freeRows(), present);
  second.by(
    ({ values }) => keyOf(traceOf('', values)),
    (entry) => keyOf(traceOf('', entry)),
  );
  return second.freeRows();
}

function entryOf(
  row: LedgerRow,
  links: LedgerLinks,
  own: Pick<Transaction, 'id' | 'importId' | 'updatedAt'>,
): Transaction {
  const { values, vatRegistered } = row;
  values.category = links.categoryOf(row);
  // Only a run may post payroll's cost. One from a file is built as if it had its run, and kept without.
  const payrollRunId = values.category === 'payroll' ? own.id : null;
  const entry = buildEntry(values, { ...own, counterpartyId: null, payrollRunId }, links.profile);
  const isSameStanding = (vatRegistered ?? entry.vatRegistered) === entry.vatRegistered;
  if (!isSameStanding && values.vatStatus !== 'none') throw new Refusal('importing.ledger.vatStanding');
  if (entry.vatAmount !== values.vatAmount || entry.whtAmount !== values.whtAmount) {
    throw new Refusal('importing.ledger.taxNotCarried');
  }
  if (entry.type === 'disposal') entry.assetId = links.sell(row);
  links.register(entry, row);
  entry.payrollRunId = null;
  entry.counterpartyId = links.partyOf(row);
  if (links.profile.categories.get(entry.category ?? '')?.treatment === 'stock')
    entry.inventoryItemId = links.itemOf(row);
  return entry;
}

/** `english` names the built-in categories as the file does. */
export const planLedgerFile = (
  books: Books,
  table: LedgerTable,
  english: Translate,
  order?: DateOrder,
  pace: Pace = createPace(),
): Promise<LedgerPlan> =>
  books.read(async (repo) => {
    const { sheet, columns } = table;
    const skipped: SkippedRow[] = [];
    function attempt(index: number, work: () => unknown): void {
      try {
        work();
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        skipped.push(skippedRow(sheet, index, error.reason, true));
      }
    }

    const readRow = createRowReader(table, order);
    const rows: Numbered[] = [];
    for (const [index, cells] of sheet.rows.entries()) {
      if (index % ROWS_EACH_STEP === 0) await pace((0.5 * index) / sheet.rows.length);
      if (index <= table.row || isEmptyRow(cells)) continue;
      if (cellAt(cells, columns.type) === '' && !/\d/.test(cellAt(cells, columns.date))) {
        skipped.push(skippedRow(sheet, index, { key: 'importing.skip.summary' }, false));
      } else attempt(index, () => rows.push(Object.assign(readRow(cells), { index })));
    }

    const fresh = await newRowsAmong(repo, rows);
    const additions = noAdditions({
      id: books.newId(),
      source: 'ledger',
      account: null,
      stamp: await booksStamp(repo),
    });
    const links = await createLedgerLinks(repo, books, await profileIn(repo), additions, english);
    const runMonths = new Set(
      (await repo.payrollRuns.all()).filter(({ status }) => status === 'locked').map(({ month }) => month),
    );
    const updatedAt = books.now().toISOString();
    // An asset must be bought before it is sold, whatever order the file is in.
    const isSale = ({ values }: LedgerRow): boolean => values.type === 'disposal';
    for (const [count, row] of [
      ...fresh.filter((other) => !isSale(other)),
      ...fresh.filter(isSale),
    ].entries()) {
      if (count % ROWS_EACH_STEP === 0) await pace(0.5 + (0.5 * count) / fresh.length);
      attempt(row.index, () => {
        const month = monthOf(row.values.date);
        if (row.treatment === 'payroll' && runMonths.has(month))
          throw new Refusal('importing.ledger.runLocked', { month });
        const entry = entryOf(row, links, { id: books.newId(), importId: additions.id, updatedAt });
        additions.entries.push(entry);
        additions.traces.push(traceOf(entry.id, entry));
      });
    }

    const { income, expense } = ledgerTotals(
      additions.entries.map((entry) => groupOfEntry(entry, links.profile.categories)),
    );
    return {
      source: 'ledger',
      additions,
      income,
      expense,
      known: rows.length - fresh.length,
      hasPayroll: additions.entries.some(({ category }) => category === 'payroll'),
      skipped: skipped.sort((a, b) => a.row - b.row),
    };
  });
