import { cellAt, type Cells, isEmptyRow, type Sheet } from '../../../domain/import/cells';
import { createDateReader, type DateReader, type Period } from '../../../domain/import/dateCell';
import { type Columns, findHeadings, type HeadingRow, matchHeadings } from '../../../domain/import/headings';
import { isStatement, type Role, ROLE_HEADINGS } from './roles';
import { datesInTitles } from './titles';
import type { ReadingChoices } from './types';
import { directionOf, saysSuccess } from './words';

/** Where a statement's table is, and what its columns mean. */
export interface Layout {
  sheet: number;
  /** -1 where the table has no headings. */
  row: number;
  columns: Columns<Role>;
}

const ROWS_SAMPLED = 200;

/** A reader for a statement's dates, which takes a missing year from the period in its titles. */
export function dateReaderFor(sheets: readonly Sheet[]): DateReader {
  const periods = sheets.flatMap(({ rows }): Period[] => {
    const headings = findHeadings(rows, ROLE_HEADINGS, isStatement);
    const [from, to, another] = datesInTitles(rows.slice(0, headings?.row ?? 0));
    // With a third date, the period could be any two of them.
    return from && to && !another ? [[from, to]] : [];
  });
  return createDateReader(periods);
}

export function isDated(cell: string, readDate: DateReader): boolean {
  const { dayFirst, monthFirst } = readDate(cell);
  return (dayFirst ?? monthFirst) !== null;
}

/** Finds the column that says debit or credit by what it holds, since it goes by many headings, or none. */
function directionColumn(
  { rows }: Sheet,
  { row, columns }: HeadingRow<Role>,
  readDate: DateReader,
): number | undefined {
  const dated = rows
    .slice(row + 1, row + ROWS_SAMPLED)
    .filter((cells) => isDated(cellAt(cells, columns.date), readDate));
  const taken = [columns.moneyIn, columns.moneyOut, columns.amount, columns.fee, columns.description];
  const saysDirection = (cell: string): boolean => cell !== '-' && directionOf(cell) !== null;
  const counts = (dated[0] ?? []).map((_, column) =>
    taken.includes(column) ? 0 : dated.filter((cells) => saysDirection(cellAt(cells, column))).length,
  );
  // The one beside a balance speaks of the balance.
  const column = counts.findIndex(
    (count, at) =>
      count > dated.length * 0.6 && (at - 1 !== columns.balance || cellAt(rows[row] ?? [], at) !== ''),
  );
  return column < 0 ? undefined : column;
}

/** Failed rows would pass for payments if the column that marks them went unseen, so it is found by what it holds too. */
function statusColumn({ rows }: Sheet, headings: number): number | undefined {
  const body = rows.slice(headings + 1, headings + ROWS_SAMPLED).filter((cells) => !isEmptyRow(cells));
  const column = (rows[headings] ?? []).findIndex(
    (_, at) => body.filter((cells) => saysSuccess(cellAt(cells, at))).length > body.length / 3,
  );
  return column < 0 ? undefined : column;
}

/** Headings split over two rows, as `Money` above `In`. */
const joinedWithRowAbove = (rows: readonly Cells[]): Cells[] =>
  rows.slice(0, ROWS_SAMPLED).map((cells, row) => {
    const above = rows[row - 1] ?? [];
    return Array.from({ length: Math.max(cells.length, above.length) }, (_, column) =>
      /\d/.test(cellAt(cells, column)) ? '' : `${cellAt(above, column)} ${cellAt(cells, column)}`,
    );
  });

/** Keeps either the two money columns or the single one, and lets a less sure heading stand in for a missing one. */
export function withoutRivals({
  amount,
  moneyIn,
  moneyOut,
  receipt,
  payment,
  ...rest
}: Columns<Role>): Columns<Role> {
  const hasBothSides = moneyIn !== undefined && moneyOut !== undefined;
  const money =
    hasBothSides || amount === undefined
      ? { moneyIn: moneyIn ?? (payment === undefined ? undefined : receipt), moneyOut: moneyOut ?? payment }
      : { amount };
  return { ...rest, ...money, date: rest.date ?? rest.valueDate };
}

const rolesIn = (found: HeadingRow<Role> | null): number => Object.keys(found?.columns ?? {}).length;

export function headingsOf(sheet: Sheet, readDate: DateReader): HeadingRow<Role> | null {
  // A summary above the table can name a date and both totals too, but it has no narration.
  const find = (rows: readonly Cells[]): HeadingRow<Role> | null =>
    findHeadings(
      rows,
      ROLE_HEADINGS,
      (columns) => isStatement(columns) && columns.description !== undefined,
    ) ?? findHeadings(rows, ROLE_HEADINGS, isStatement);
  const [single, joined] = [find(sheet.rows), find(joinedWithRowAbove(sheet.rows))];
  const found =
    rolesIn(joined) > rolesIn(single) && (joined?.row ?? 0) >= (single?.row ?? 0) ? joined : single;
  if (!found) return null;
  const columns = withoutRivals(found.columns);
  // "Transaction Time" may hold the time of day alone.
  const hasDates = (column?: number): boolean =>
    sheet.rows.some((cells, row) => row > found.row && isDated(cellAt(cells, column), readDate));
  if (!hasDates(columns.date)) {
    const others = (sheet.rows[found.row] ?? []).map((cell, column) => (column === columns.date ? '' : cell));
    columns.date =
      [matchHeadings(others, ROLE_HEADINGS).date, columns.valueDate].find(hasDates) ?? columns.date;
  }
  columns.status ??= statusColumn(sheet, found.row);
  if (columns.amount !== undefined) {
    columns.direction ??= directionColumn(sheet, { ...found, columns }, readDate);
  }
  return { row: found.row, columns };
}

/** For a table whose headings are unknown or missing: its first dated row, for the user to map. */
function bareLayout({ rows }: Sheet, readDate: DateReader): HeadingRow<Role> {
  const dateIn = (cells: Cells): number =>
    cells.findIndex((cell) => /\D/.test(cell) && isDated(cell, readDate));
  const first = rows.slice(0, ROWS_SAMPLED).findIndex((cells) => cells.length > 2 && dateIn(cells) >= 0);
  const named = findHeadings(rows, ROLE_HEADINGS, (columns) => Object.keys(columns).length > 1);
  if (named && (first < 0 || named.row < first)) return named;
  return first < 0
    ? { row: -1, columns: {} }
    : { row: first - 1, columns: { date: dateIn(rows[first] ?? []) } };
}

/** The chosen sheet, or else the first whose headings say the most. A savings pocket's sheet gives way to the account's. */
export function layoutOf(sheets: readonly Sheet[], choices: ReadingChoices, readDate: DateReader): Layout {
  const found = sheets.map((sheet) => headingsOf(sheet, readDate));
  const scores = sheets.map(({ name, rows }, index) => {
    const headings = found[index];
    if (!headings) return 0;
    if (/saving|owealth/i.test(name)) return 1;
    const hasRows = rows.some((cells) => isDated(cellAt(cells, headings.columns.date), readDate));
    return hasRows ? 2 + rolesIn(headings) : 2;
  });
  const sheet = choices.sheet ?? scores.indexOf(Math.max(...scores));
  const { row, columns } = found[sheet] ?? bareLayout(sheets[sheet] ?? { name: '', rows: [] }, readDate);
  return { sheet, row, columns: choices.columns ?? columns };
}

/** The mapping once the user gives a column a role. The column loses any other, and the money columns stay one kind. */
export function remapped(columns: Columns<Role>, role: Role, column: number | undefined): Columns<Role> {
  const isSide = role === 'moneyIn' || role === 'moneyOut';
  const rivals: string[] = role === 'amount' ? ['moneyIn', 'moneyOut'] : isSide ? ['amount'] : [];
  const kept = Object.entries(columns).filter(
    ([other, at]) => column === undefined || (at !== column && !rivals.includes(other)),
  );
  return { ...Object.fromEntries(kept), [role]: column };
}
