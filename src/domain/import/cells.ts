/** One table of a file. `rows[n]` is the file's row n + 1; a row may be shorter than its neighbours. */
export interface Sheet {
  /** Blank for a CSV. */
  name: string;
  /** Trimmed text. A workbook's own dates read `2026-12-31 23:59:59`, and its numbers keep every digit. */
  rows: readonly Cells[];
}

export type Cells = readonly string[];

export const cellAt = (cells: Cells, column: number | undefined): string =>
  column === undefined ? '' : (cells[column] ?? '');

export const isEmptyRow = (cells: Cells): boolean => cells.every((cell) => cell === '');

/** Banks fill an empty cell with dashes or a word. */
export const isBlankCell = (cell: string): boolean =>
  cell === '' || (cell.length <= 4 && /^([-–—−_]+|n\/?a|nil|null|none)$/i.test(cell));

const PLAIN = /^[ -~]*$/;

/** Full-width letters, no-break spaces and long dashes become their plain forms. */
export const plainText = (cell: string): string =>
  PLAIN.test(cell)
    ? cell
    : cell
        .normalize('NFKC')
        .replace(/[‐-―−]/g, '-')
        .replace(/\p{Cf}/gu, '')
        .replace(/\s/g, ' ');

/** What a terminal's colours leave in text that was copied from one. */
const COLOUR_CODE = /\x1B\[[\d;]*m/g;

/** A cell as text that can be stored: one line, with no control characters, cut to a length. */
export function storableText(cell: string, most: number): string {
  if (cell.length <= most && PLAIN.test(cell) && !cell.includes('  ')) return cell;
  return cell
    .replace(COLOUR_CODE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .slice(0, most)
    .replace(/\p{Cs}/gu, '')
    .trim();
}

/** Undoes the apostrophe that an export puts before text that a spreadsheet would run as a formula. */
export const withoutFormulaGuard = (cell: string): string =>
  cell.startsWith("'") ? cell.replace(/^'(?=[=+\-@\t\r])/, '') : cell;

/** `A`, `B` … `AA`, as a spreadsheet names its columns. */
export const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));
