import { type DecimalMark, readAmountCell } from '../../../domain/import/amountCell';
import { cellAt, type Sheet } from '../../../domain/import/cells';
import { Refusal } from '../../../types/message';
import { createPace, type Pace, partOf } from '../pacing';
import { dateReaderFor, headingsOf, layoutOf } from './layout';
import { quoted } from './movements';
import { namesMoney } from './roles';
import { type Scan, scanRows, type Table } from './scanRows';
import { settleOrder } from './settleDates';
import { sheetStatement, totalsOf } from './sheetStatement';
import { type ReadingChoices, type Statement, Unsettled } from './types';

/** Nigeria writes kobo after a point. A figure that makes sense only with a decimal comma raises the question. */
function refuseDecimalCommas({ sheet, row, columns }: Table, { skipped }: Scan): void {
  const { amount, moneyIn, moneyOut, balance } = columns;
  const suspects = [...skipped.filter(({ isProblem }) => isProblem).map((skip) => skip.row - 1), row + 1];
  for (const index of suspects) {
    const cell = [amount, moneyIn, moneyOut, balance]
      .map((column) => cellAt(sheet.rows[index] ?? [], column))
      .find(
        (text) => readAmountCell(text) === 'unreadable' && typeof readAmountCell(text, 'comma') === 'bigint',
      );
    if (cell !== undefined) throw new Unsettled('mark', { row: index + 1, ...quoted(cell) });
  }
}

/** Whether one sheet picks up where another stops, as months or a PDF's pages do, and is not a second account. */
const carriesOn = (earlier: Statement, later: Statement): boolean =>
  earlier.lastDay <= later.firstDay &&
  (earlier.account ?? later.account) === (later.account ?? earlier.account) &&
  (earlier.lines.at(-1)?.balance ?? null) === (later.lines[0]?.balance === null ? null : startOf(later));

const startOf = ({ lines: [first] }: Statement): bigint | null =>
  first && first.balance !== null ? first.balance - first.cash : null;

function joined(earlier: Statement, later: Statement): Statement {
  const lines = [...earlier.lines, ...later.lines];
  const last = later.lines.at(-1)?.balance ?? null;
  return {
    ...earlier,
    ...totalsOf(lines),
    lines,
    skipped: [...earlier.skipped, ...later.skipped],
    closing: later.closing ?? last,
    statedIn: null,
    statedOut: null,
    firstBreak: earlier.firstBreak ?? later.firstBreak,
    account: earlier.account ?? later.account,
  };
}

/** Adds to the main sheet those that carry on from it at either end, and names the rest. */
function gather(main: Statement, others: readonly [name: string, statement: Statement | null][]): Statement {
  const left = new Set(others);
  let whole = main;
  for (let size = -1; size !== left.size;) {
    size = left.size;
    for (const other of left) {
      const [, statement] = other;
      if (!statement || statement.lines.length === 0) continue;
      if (carriesOn(whole, statement)) whole = joined(whole, statement);
      else if (carriesOn(statement, whole)) whole = joined(statement, whole);
      else continue;
      left.delete(other);
    }
  }
  return { ...whole, otherSheets: [...left].map(([name]) => name) };
}

/**
 * The one reader for every bank's statement. It finds the table, works out what the columns mean, and proves what it
 * can from the file's own balances and titles. What it cannot prove it asks, by throwing `Unsettled`.
 */
export async function readStatement(
  sheets: readonly Sheet[],
  choices: ReadingChoices = {},
  pace: Pace = createPace(),
): Promise<Statement> {
  const readDate = dateReaderFor(sheets);
  const layout = layoutOf(sheets, choices, readDate);
  if (layout.columns.date === undefined) throw new Refusal('importing.statement.noDateColumn');
  const isOneSided = (choices.columns?.moneyIn ?? choices.columns?.moneyOut) !== undefined;
  if (!namesMoney(layout.columns) && !isOneSided) throw new Refusal('importing.statement.noMoneyColumn');
  const mark: DecimalMark = choices.mark ?? 'point';

  const scanned: (Scan & { table: Table })[] = [];
  for (const [index, sheet] of sheets.entries()) {
    const isMain = index === layout.sheet;
    if (!isMain && choices.sheet !== undefined) continue;
    // A later page of a converted PDF may have no headings of its own.
    const own = isMain ? layout : headingsOf(sheet, readDate);
    const table = {
      sheet,
      mark,
      readDate,
      row: own?.row ?? -1,
      columns: choices.columns ?? (own ?? layout).columns,
    };
    const scan = await scanRows(table, partOf(pace, index / sheets.length, (index + 1) / sheets.length));
    if (isMain) scanned.unshift({ ...scan, table });
    else if (scan.movements.some(({ dates }) => dates !== null)) scanned.push({ ...scan, table });
  }
  const [main, ...rest] = scanned;
  if (!main) throw new Refusal('importing.file.empty');
  if (!choices.mark) refuseDecimalCommas(main.table, main);

  const order = settleOrder(main, scanned, choices.order);
  await pace(1);
  const statementOf = (scan: typeof main): Statement =>
    sheetStatement(scan.table, scan, order ?? 'dayFirst', choices);
  const statement = statementOf(main);
  const others = rest.map((scan): [string, Statement | null] => {
    try {
      return [scan.table.sheet.name, statementOf(scan)];
    } catch (error) {
      // It is named as left out, and asks its own questions when the user turns to it.
      if (error instanceof Refusal) return [scan.table.sheet.name, null];
      throw error;
    }
  });
  const whole = gather(statement, others);
  if (whole.lines.length === 0 && !whole.skipped.some(({ isProblem }) => isProblem)) {
    throw new Refusal('importing.statement.noRows');
  }
  return { ...whole, answers: { ...statement.answers, order, mark: choices.mark } };
}
