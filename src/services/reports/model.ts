import { dayText, monthText } from '../../utils/dates';
import { naira, percentText } from '../../utils/money';

/** The one shape that every report takes. The preview and each writer read this and nothing else. */

/** An `id` is text that looks like a number and must keep its zeros. A `rate` is a percentage. */
export type CellKind = 'text' | 'id' | 'amount' | 'rate' | 'count' | 'day' | 'month';

/** A value in its stored form, of its column's kind unless it names its own. Null is an empty cell. */
export type Cell = string | null | { kind: CellKind; value: string };

export interface Column {
  heading: string;
  kind: CellKind;
  /** Left out of the PDF and the preview, where a page has no room for it. */
  sheetOnly?: boolean;
}

export interface Row {
  cells: readonly Cell[];
  /** A `heading` only divides a page, so spreadsheets leave it out. */
  style?: 'heading' | 'detail' | 'subtotal' | 'total';
}

export interface Table {
  title: string;
  columns: readonly Column[];
  rows: readonly Row[];
  /** The count of rows in all, where only the first of them were loaded. */
  rowCount?: number;
  /** Shown under the rows of a page. Spreadsheets stay clean tables. */
  totals?: readonly Cell[];
  /** This is the table that a CSV holds. Without one so marked, it is the first. */
  main?: boolean;
  /** Each row is a label and, in the last column of the page, its figure. */
  statement?: boolean;
}

export interface Issuer {
  name: string;
  taxId: string | null;
  address: string;
}

export interface Report {
  title: string;
  issuer: Issuer;
  period: string;
  ruleVersion: string;
  /** Joined to name the file. */
  nameParts: readonly string[];
  /** Such as a draft's mark. It is printed on every page. */
  stamp?: string;
  facts?: readonly (readonly [label: string, value: string])[];
  /** What the reader must know before trusting the figures. */
  warnings: readonly string[];
  tables: readonly Table[];
  footnotes: readonly string[];
  /** The authorities that the request can be narrowed to. */
  authorities?: readonly { value: string; label: string }[];
}

export const valueOf = (cell: Cell | undefined): string | null =>
  typeof cell === 'object' && cell !== null ? cell.value : (cell ?? null);

export const kindOf = (cell: Cell | undefined, column: Column): CellKind =>
  typeof cell === 'object' && cell !== null ? cell.kind : column.kind;

export const isFigure = (kind: CellKind): boolean => kind === 'amount' || kind === 'rate' || kind === 'count';

/** A spreadsheet would run such text as a formula. */
export const looksLikeFormula = (text: string): boolean => /^[=+\-@\t\r]/.test(text);

const READABLE: Partial<Record<CellKind, (value: string) => string>> = {
  amount: naira,
  rate: percentText,
  day: dayText,
  month: monthText,
};

/** A cell as people read it, on a page or on the screen. */
export function cellText(cell: Cell | undefined, column: Column): string {
  const value = valueOf(cell);
  return value === null ? '' : (READABLE[kindOf(cell, column)]?.(value) ?? value);
}

export const rowCountOf = (table: Table): number => table.rowCount ?? table.rows.length;

export const dataRowsOf = (table: Table): Row[] => table.rows.filter((row) => row.style !== 'heading');

export function mainTableOf({ tables, title }: Report): Table {
  const table = tables.find(({ main }) => main) ?? tables[0];
  if (!table) throw new Error(`The report "${title}" has no table.`);
  return table;
}

export interface ShownRow extends Pick<Row, 'style'> {
  texts: string[];
}

/** A table as a page shows it: fewer columns, cells as text, and the totals as a last row. */
export function shownTable(table: Table): { columns: Column[]; rows: ShownRow[] } {
  const shown = [...table.columns.entries()].filter(([, column]) => !column.sheetOnly);
  const totals: Row[] =
    table.totals && table.rows.length > 0 ? [{ cells: table.totals, style: 'total' }] : [];
  return {
    columns: shown.map(([, column]) => column),
    rows: [...table.rows, ...totals].map(({ cells, style }) => ({
      style,
      texts: shown.map(([index, column]) => cellText(cells[index], column)),
    })),
  };
}
