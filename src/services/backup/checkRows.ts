import { z } from 'zod';
import { Refusal } from '../../types/message';
import {
  BOOK_TABLE_NAMES,
  type BookTable,
  type Constraints,
  fieldsOf,
  type TableConstraints,
  type UniqueField,
} from '../database/backupQueries';
import { valueAt } from '../database/columns';
import type { Block } from './blocks';
import { ROWS_EACH_BLOCK } from './format';
import type { Pace } from '../import/pacing';

/** Holds each record of a file to its entity, and to the references and unique fields of its table. */

/** Finds a file's records by id. */
export interface RecordIndex {
  find(table: BookTable, id: string): { block: Block; row: number } | undefined;
}

/** Text from the file is shown in a message, so it is kept short. */
const brief = (value: unknown): string => String(value).slice(0, 80);
const idAt = (block: Block, row: number): string => brief(valueAt(block, 'id', row));

const valuesOf = (block: Block, field: string): unknown[] => block.each[field] ?? [block.same[field]];

function tableOf(block: Block): BookTable {
  const table = BOOK_TABLE_NAMES.find((name) => name === block.table);
  if (!table) throw new Refusal('backup.refused.table', { table: block.table });
  const expected = fieldsOf(table).map(([field]) => field);
  const given = [...Object.keys(block.same), ...Object.keys(block.each)];
  const odd =
    given.find((field, index) => !expected.includes(field) || given.indexOf(field) !== index) ??
    expected.find((field) => !given.includes(field));
  if (odd !== undefined) throw new Refusal('backup.refused.field', { table, field: brief(odd) });
  return table;
}

// Dates and categories recur all through a column, and are worth remembering. Ids and amounts are not.
const MOST_REMEMBERED = 1000;

function checkValues(block: Block, table: BookTable): void {
  const refuse = (row: number, field: string): Refusal =>
    new Refusal('backup.refused.value', { table, id: idAt(block, row), field });
  const { validate } = z;
  for (const [field, schema] of fieldsOf(table)) {
    const passed = new Set<unknown>();
    const values = valuesOf(block, field);
    for (let row = 0; row < values.length; row++) {
      const value = values[row];
      const recurs = passed.size < MOST_REMEMBERED;
      if (recurs && passed.has(value)) continue;
      if (!validate(schema, value)) throw refuse(row, field);
      if (recurs) passed.add(value);
    }
  }
}

function checkReferences(
  block: Block,
  { references }: TableConstraints,
  ids: Record<BookTable, Map<unknown, number>>,
): void {
  for (const { field, target } of references) {
    const known = ids[target];
    const row = valuesOf(block, field).findIndex((id) => id !== null && !known.has(id));
    if (row >= 0)
      throw new Refusal('backup.refused.reference', { table: block.table, id: idAt(block, row), field });
  }
}

/** SQLite's NOCASE folds only these letters. */
const withoutCase = (value: unknown): unknown =>
  typeof value === 'string' ? value.replace(/[A-Z]/g, (letter) => letter.toLowerCase()) : value;

function checkUnique(block: Block, unique: readonly UniqueField[], seen: Set<string>): void {
  const fields = unique.map(({ field }) => field);
  if (fields.some((field) => block.same[field] === null)) return;
  for (let row = 0; row < block.rows; row++) {
    const values = unique.map(({ field, caseless }) => {
      const value = valueAt(block, field, row);
      return caseless ? withoutCase(value) : value;
    });
    if (values.includes(null)) continue;
    const key = JSON.stringify([fields, values]);
    if (seen.has(key)) {
      throw new Refusal('backup.refused.repeated', {
        table: block.table,
        id: idAt(block, row),
        field: fields.join(', '),
      });
    }
    seen.add(key);
  }
}

const forEachTable = <Value>(make: () => Value): Record<BookTable, Value> =>
  Object.fromEntries(BOOK_TABLE_NAMES.map((table) => [table, make()])) as Record<BookTable, Value>;

export async function checkRows(
  blocks: readonly Block[],
  constraints: Constraints,
  pace: Pace,
): Promise<RecordIndex> {
  // A record's place is one number, because a million small objects would cost too much memory.
  const places = forEachTable(() => new Map<unknown, number>());
  const uniqueKeys = forEachTable(() => new Set<string>());

  for (const [index, block] of blocks.entries()) {
    const table = tableOf(block);
    checkValues(block, table);
    const ids = places[table];
    for (let row = 0; row < block.rows; row++) {
      const before = ids.size;
      ids.set(valueAt(block, 'id', row), index * ROWS_EACH_BLOCK + row);
      if (ids.size === before)
        throw new Refusal('backup.refused.repeated', { table, id: idAt(block, row), field: 'id' });
    }
    for (const fields of constraints[table].unique) checkUnique(block, fields, uniqueKeys[table]);
    await pace(index / blocks.length);
  }
  for (const block of blocks) {
    checkReferences(block, constraints[block.table as BookTable], places);
    await pace(1);
  }

  return {
    find(table, id) {
      const place = places[table].get(id);
      if (place === undefined) return undefined;
      const block = blocks[Math.floor(place / ROWS_EACH_BLOCK)];
      return block && { block, row: place % ROWS_EACH_BLOCK };
    },
  };
}
