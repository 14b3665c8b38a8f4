import { dateOfSerial } from '../../../domain/import/dateCell';
import { MOST_ROWS, tooManyCells, tooManyRows } from '../limits';
import type { Pace } from '../pacing';
import { type Attributes, cellText, walkXml } from './xml';

/** What a workbook's sheets share. */
export interface Shared {
  strings: readonly string[];
  /** The styles, by number, that show a figure as a date. */
  dateStyles: ReadonlySet<string | undefined>;
  /** Old Mac workbooks count days from 1904, which is this many days after the usual start. */
  epochShift: number;
}

/** `AB12` is column 27, counted from nil. */
function columnOf(place: string): number {
  let column = 0;
  for (let at = 0; place.charCodeAt(at) > 64; at += 1) column = column * 26 + place.charCodeAt(at) - 64;
  return column - 1;
}

function createValueReader({
  strings,
  dateStyles,
  epochShift,
}: Shared): (cell: Attributes, text: string) => string {
  const dates = new Map<string, string>();
  return ({ t: type = 'n', s: style }, text) => {
    if (text === '') return '';
    if (type === 'b') return String(text === '1');
    if (type === 's') {
      const shared = strings[Number(text)];
      if (shared === undefined) throw new Error(`The workbook has no text number ${text}.`);
      return shared;
    }
    // A number stays as it is written, with every digit.
    if (type !== 'n' || !dateStyles.has(style)) return cellText(text);
    if (!dates.has(text)) dates.set(text, dateOfSerial(Number(text) + epochShift) ?? text);
    return dates.get(text) ?? text;
  };
}

/** A sheet's rows, all of one width. Gaps are filled, so one far-off cell could take all the memory without `mostCells`. */
export async function sheetRows(
  part: Uint8Array,
  shared: Shared,
  mostCells: number,
  pace: Pace,
): Promise<string[][]> {
  const valueOf = createValueReader(shared);
  const rows: string[][] = [];
  let cell: Attributes = {};
  let [row, column, width] = [-1, -1, 0];

  // A row or cell may leave out its place, and is then the next one.
  function advance(from: number, to = from + 1): number {
    if (!(to > from)) throw new Error('The workbook has a row or cell out of place.');
    return to;
  }

  function open(name: string, attributes: () => Attributes): void {
    if (name === 'c') {
      cell = attributes();
      column = advance(column, cell.r === undefined ? undefined : columnOf(cell.r));
    } else if (name === 'row') {
      const { r: number } = attributes();
      row = advance(row, number === undefined ? undefined : Number(number) - 1);
      column = -1;
    }
  }

  function close(name: string, text: string): void {
    const value = name === 'c' ? valueOf(cell, text) : '';
    if (value === '') return;
    width = Math.max(width, column + 1);
    if (row >= MOST_ROWS) throw tooManyRows();
    if ((row + 1) * width > mostCells) throw tooManyCells();
    while (rows.length <= row) rows.push([]);
    fillTo(rows[row] ?? [], column).push(value);
  }

  await walkXml(part, { open, close }, pace);
  return rows.map((cells) => fillTo(cells, width));
}

function fillTo(cells: string[], length: number): string[] {
  while (cells.length < length) cells.push('');
  return cells;
}
