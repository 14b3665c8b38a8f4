import { z } from 'zod';
import type { BookTable, ColumnPage } from '../database/backupQueries';
import { type Columns, scanRows } from '../database/columns';
import type { BOOK_TABLES } from '../database/repository';
import { ROWS_EACH_BLOCK } from './format';

/** The unit of a backup: some rows of one table. */
export interface Block extends Columns {
  table: string;
}

export const blockSchema: z.ZodType<Block> = z
  .strictObject({
    table: z.string().max(80),
    rows: z.int().min(1).max(ROWS_EACH_BLOCK),
    same: z.record(z.string(), z.unknown()),
    each: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
  })
  .refine(({ rows, each }) => Object.values(each).every((values) => values.length === rows));

// A number, a word such as null, or a short string with no escapes.
const FIRST_PLAIN_VALUE = /^\[("[^"\\]{0,200}"|[\w.-]+)[,\]]/;

/** The one value that a column repeats, found without parsing it. */
function repeatedValue(column: string, rows: number): string | undefined {
  const first = FIRST_PLAIN_VALUE.exec(column)?.[1];
  if (first === undefined || column.length !== (first.length + 1) * rows + 1) return undefined;
  return column === `[${`${first},`.repeat(rows - 1)}${first}]` ? first : undefined;
}

/** A page of the database as the JSON of a block. */
export function blockText({ table, rows, columns }: ColumnPage): string {
  const same: string[] = [];
  const each: string[] = [];
  for (const [field, column] of columns) {
    const value = repeatedValue(column, rows);
    (value === undefined ? each : same).push(`"${field}":${value ?? column}`);
  }
  return `{"table":"${table}","rows":${rows},"same":{${same.join()}},"each":{${each.join()}}}`;
}

export type EntityOf<Table extends BookTable> = z.infer<(typeof BOOK_TABLES)[Table]['schema']>;

/** One table's records out of a file. Only for blocks whose rows have been checked, and not for the long ledger. */
export function recordsOf<Table extends BookTable>(
  blocks: readonly Block[],
  table: Table,
): EntityOf<Table>[] {
  const records: EntityOf<Table>[] = [];
  for (const block of blocks) {
    if (block.table === table)
      scanRows<EntityOf<Table>>(block, (row) => records.push({ ...row } as EntityOf<Table>));
  }
  return records;
}

export function countRows(blocks: readonly Block[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { table, rows } of blocks) counts.set(table, (counts.get(table) ?? 0) + rows);
  return counts;
}
