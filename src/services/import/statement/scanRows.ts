import type { DecimalMark } from '../../../domain/import/amountCell';
import {
  cellAt,
  type Cells,
  isBlankCell,
  isEmptyRow,
  type Sheet,
  storableText,
} from '../../../domain/import/cells';
import type { DateReader } from '../../../domain/import/dateCell';
import { type Columns, type HeadingRow, matchHeadings } from '../../../domain/import/headings';
import type { Message } from '../../../types/message';
import { type Pace, ROWS_EACH_STEP } from '../pacing';
import { isDated, withoutRivals } from './layout';
import { figureAt, type Money, moneyIn, type Movement, quoted, sizeOf } from './movements';
import { isStatement, type Role, ROLE_HEADINGS } from './roles';
import { figuresIn } from './titles';
import type { BankFigures, SkippedRow } from './types';
import { directionOf, figureLabelled, isBalanceAsAt, isNaira, isSummaryLabel } from './words';

export interface Table extends HeadingRow<Role> {
  sheet: Sheet;
  mark: DecimalMark;
  readDate: DateReader;
}

export interface Scan {
  movements: Movement[];
  skipped: SkippedRow[];
  /** Balances and totals that rows of the table state, from the top down, with the count of movements above each. */
  stated: (Partial<BankFigures> & { after: number })[];
}

export const skippedRow = (sheet: Sheet, index: number, reason: Message, isProblem: boolean): SkippedRow => ({
  sheet: sheet.name,
  row: index + 1,
  text: storableText((sheet.rows[index] ?? []).filter((cell) => cell !== '').join(' · '), 160),
  reason,
  isProblem,
});

/** The rest of a number that an unquoted comma has cut in two. */
const NUMBER_TAIL = /^(\d{3}(\.\d+)?|\d\d)$/;

/** Whether a stray separator may have pushed the row's cells out of their columns. */
function createOverflowTest({ sheet, row, columns }: Table): (cells: Cells) => boolean {
  const width = sheet.rows[row]?.length ?? Infinity;
  const widths = sheet.rows.slice(row + 1, row + 200).map((cells) => cells.length);
  const usual = Math.min(...widths.filter((length) => length >= width));
  const endsInWords = columns.description === width - 1;
  return (cells) =>
    cells.length > width &&
    (cells.slice(width - Number(endsInWords)).some((cell) => NUMBER_TAIL.test(cell)) ||
      (cells.length > usual && !endsInWords));
}

/** A later page of a converted PDF can set its columns elsewhere. This puts its cells where the first page has them. */
function realigned(cells: Cells, from: Columns<Role>, to: Columns<Role>): Cells {
  const moved: string[] = [];
  for (const [role, column] of Object.entries(to) as [Role, number | undefined][]) {
    if (column !== undefined) moved[column] = cellAt(cells, from[role]);
  }
  return Array.from(moved, (cell = '') => cell);
}

function balanceOn(cells: Cells, { columns, mark, sheet, row }: Table): bigint | null {
  const balance = figureAt(cells, columns.balance, mark);
  if (balance === null || columns.balance === undefined) return null;
  // An overdraft can be marked in a nameless column of its own.
  const beside =
    cellAt(sheet.rows[row] ?? [], columns.balance + 1) === '' ? cellAt(cells, columns.balance + 1) : '';
  return beside.length === 2 && directionOf(beside) === -1n ? -sizeOf(balance) : balance;
}

const labelIn = (cells: Cells): keyof BankFigures | undefined =>
  cells.map(figureLabelled).find((found) => found !== null);

/** The head of a summary whose figures stand in the row beneath. */
const isRowOfLabels = (cells: Cells): boolean =>
  cells.filter((cell) => figureLabelled(cell) !== null).length > 1 && !/\d/.test(cells.join());

/** Sorts each row under the headings into a movement of money, or a skipped row with its reason. */
export async function scanRows(table: Table, pace: Pace): Promise<Scan> {
  const { sheet, columns, mark, readDate } = table;
  const scan: Scan = { movements: [], skipped: [], stated: [] };
  const overflows = createOverflowTest(table);
  const firstPage = withoutRivals(matchHeadings(sheet.rows[table.row] ?? [], ROLE_HEADINGS));
  let laterPage: Columns<Role> | null = null;
  /** Whether the last dated row held nothing else, and so heads a day's payments. */
  let isUnderDay = false;
  let [net, lastUsed, figuresRow] = [0n, -1, -1];

  const skip = (index: number, reason: Message, isProblem = false): void =>
    void scan.skipped.push(skippedRow(sheet, index, reason, isProblem));

  function takeStated(index: number, cells: Cells, label: keyof BankFigures): void {
    if (isRowOfLabels(cells)) figuresRow = index + 1;
    const beneath = figuresRow > index ? (sheet.rows[figuresRow] ?? []) : [];
    const balance = label === 'opening' || label === 'closing' ? balanceOn(cells, table) : null;
    const figures = balance === null ? figuresIn(cells, beneath, mark) : { [label]: balance };
    scan.stated.push({ ...figures, after: scan.movements.length });
    skip(index, { key: 'importing.skip.summary' });
  }

  function takeMovement(index: number, cells: Cells, money: Money, hasDate: boolean): void {
    const currency = cellAt(cells, columns.currency);
    if (!isNaira(currency))
      return skip(index, { key: 'importing.skip.currency', values: quoted(currency) }, true);
    const [balance, before] = [balanceOn(cells, table), figureAt(cells, columns.balanceBefore, mark)];
    let { doubt } = money;
    const isNamed = cellAt(cells, columns.description) !== '';
    if (!hasDate && !(isUnderDay && isNamed)) doubt = { key: 'importing.skip.noDate' };
    else if (overflows(cells)) doubt = { key: 'importing.skip.overflow' };
    scan.movements.push({
      index,
      cells,
      dates: hasDate ? readDate(cellAt(cells, columns.date)) : null,
      cash: money.cash,
      written: money.written,
      fee: sizeOf(figureAt(cells, columns.fee, mark) ?? 0n),
      balance,
      change: balance === null || before === null ? null : balance - before,
      doubt,
      more: '',
    });
    net += money.cash;
    lastUsed = index;
  }

  /** A sum of the rows above it, whatever it is called. */
  const isTotal = (money: Money | Message): boolean =>
    'cash' in money && scan.movements.length > 1 && money.cash === net;

  function takeDated(index: number, cells: Cells, money: Money | Message): void {
    isUnderDay = cells.every((cell, column) => column === columns.date || cell === '');
    if (isUnderDay) return takeMovement(index, cells, { cash: 0n, written: 'named', doubt: null }, true);
    const description = cellAt(cells, columns.description);
    const label = description === '' ? labelIn(cells) : figureLabelled(description);
    if (label === 'opening' || label === 'closing') return takeStated(index, cells, label);
    if (isBalanceAsAt(description) || (isTotal(money) && isSummaryLabel(description)))
      return skip(index, { key: 'importing.skip.summary' });
    return 'key' in money ? skip(index, money, true) : takeMovement(index, cells, money, true);
  }

  function takeUndated(index: number, cells: Cells, money: Money | Message): void {
    const moneyCells = [columns.amount, columns.moneyIn, columns.moneyOut].map((column) =>
      cellAt(cells, column),
    );
    const hasMoney = 'key' in money ? /\d/.test(moneyCells.join('')) : money.cash !== 0n;
    const date = cellAt(cells, columns.date);
    // It may be the next day's heading, mistyped.
    if (!isBlankCell(date)) isUnderDay = false;
    // A row with a mistyped date is a transaction, even if its narration is only "Balance".
    const filled = /^\d+[-/. ]/.test(date) ? [] : cells.filter((cell) => !isBlankCell(cell));
    const label = labelIn(filled);
    if (label) return takeStated(index, cells, label);
    if (index === figuresRow) return skip(index, { key: 'importing.skip.summary' });
    const isNameless = isBlankCell(date) && cellAt(cells, columns.description) === '';
    if (filled.some(isSummaryLabel) || (hasMoney && isNameless && isTotal(money))) {
      return skip(index, { key: 'importing.skip.summary' });
    }
    if (hasMoney && !isBlankCell(date)) {
      // The titles again, at the top of a later page.
      if (!/\d/.test(date) && 'key' in money) return skip(index, { key: 'importing.skip.note' });
      return skip(index, { key: 'importing.skip.date', values: quoted(date) }, true);
    }
    if (hasMoney) return 'key' in money ? skip(index, money, true) : takeMovement(index, cells, money, false);

    const last = scan.movements.at(-1);
    const runsOn = cellAt(cells, columns.description);
    if (last && lastUsed === index - 1 && runsOn !== '' && !/[a-z]{5}/i.test(date)) {
      last.more += ` ${runsOn}`;
      lastUsed = index;
    } else skip(index, { key: 'importing.skip.note' });
  }

  function isHeadings(cells: Cells): boolean {
    if (cells.filter((cell) => cell !== '').length < 2) return false;
    const again = matchHeadings(cells, ROLE_HEADINGS);
    if (!isStatement(again)) return false;
    const page = withoutRivals(again);
    laterPage = JSON.stringify(page) === JSON.stringify(firstPage) ? null : page;
    return true;
  }

  for (let index = table.row + 1; index < sheet.rows.length; index += 1) {
    if (index % ROWS_EACH_STEP === 0) await pace(index / sheet.rows.length);
    const written = sheet.rows[index] ?? [];
    if (isEmptyRow(written)) continue;
    const cells = laterPage ? realigned(written, laterPage, columns) : written;
    const money = moneyIn(cells, columns, mark);
    if (isDated(cellAt(cells, columns.date), readDate)) takeDated(index, cells, money);
    else if (isHeadings(written)) skip(index, { key: 'importing.skip.headings' });
    else if (moneyOutOfPlace(written, table)) skip(index, { key: 'importing.skip.outOfPlace' }, true);
    else takeUndated(index, cells, money);
  }
  return scan;
}

/** A date and a sum of money, neither in its column, on a row that is no summary. */
function moneyOutOfPlace(cells: Cells, { columns, mark, readDate }: Table): boolean {
  const first = cells.findIndex((cell) => cell !== '');
  return (
    first !== columns.valueDate &&
    /[-/ ]/.test(cellAt(cells, first)) &&
    isDated(cellAt(cells, first), readDate) &&
    cells.some((_, column) => figureAt(cells, column, mark) !== null) &&
    !cells.some((cell) => figureLabelled(cell) !== null)
  );
}

/** Transactions above the row that was taken for the headings, which would otherwise be lost without a word. */
export function rowsAboveHeadings({ sheet, row, columns, mark, readDate }: Table): SkippedRow[] {
  const found = sheet.rows.slice(0, Math.max(0, row)).flatMap((cells, index) => {
    const hasFigure = cells.some(
      (_, column) => column !== columns.date && figureAt(cells, column, mark) !== null,
    );
    return hasFigure && isDated(cellAt(cells, columns.date), readDate)
      ? [skippedRow(sheet, index, { key: 'importing.skip.outOfPlace' }, true)]
      : [];
  });
  // One such row is the statement's own summary.
  return found.length > 1 ? found : [];
}
