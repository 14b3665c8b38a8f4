import { sumOf, toAmount } from '../../utils/money';
import { type Cell, type CellKind, type Column, type Row, type Table, valueOf } from './model';

/** A column that knows how to fill itself from a record. */
export interface ColumnOf<Item> extends Column {
  read(item: Item): Cell;
}

export const columnOf = <Item>(
  heading: string,
  kind: CellKind,
  read: (item: Item) => Cell,
  options: Pick<Column, 'sheetOnly'> = {},
): ColumnOf<Item> => ({ heading, kind, read, ...options });

export const SHEET_ONLY = { sheetOnly: true } as const;

export const rowOf = <Item>(columns: readonly ColumnOf<Item>[], item: Item): Row => ({
  cells: columns.map((column) => column.read(item)),
});

export const tableOf = <Item>(
  title: string,
  columns: readonly ColumnOf<Item>[],
  items: readonly Item[],
): Table => ({
  title,
  columns,
  rows: items.map((item) => rowOf(columns, item)),
});

/** A totals row: the label under the first column that a page shows, and what `total` gives under each amount. */
export function totalsRow<Each extends Column>(
  columns: readonly Each[],
  label: string,
  total: (column: Each, index: number) => Cell,
): Cell[] {
  const first = columns.findIndex((column) => !column.sheetOnly);
  return columns.map((column, index) => {
    if (index === first) return { kind: 'text', value: label };
    return column.kind === 'amount' ? total(column, index) : null;
  });
}

/** Adds up each amount column of a table whose rows are all loaded. */
export const withTotals = (table: Table, label: string): Table => ({
  ...table,
  totals: totalsRow(table.columns, label, (_, index) =>
    toAmount(sumOf(table.rows.flatMap(({ cells }) => valueOf(cells[index]) ?? []))),
  ),
});

export const firstRowsOf = (table: Table, limit: number): Table => ({
  ...table,
  rows: table.rows.slice(0, limit),
  rowCount: table.rows.length,
});
