import { type DecimalMark, namesItsSide, readAmountCell } from '../../../domain/import/amountCell';
import { cellAt, type Cells } from '../../../domain/import/cells';
import type { DateReadings } from '../../../domain/import/dateCell';
import type { Columns } from '../../../domain/import/headings';
import type { Message } from '../../../types/message';
import type { Role } from './roles';
import { directionOf } from './words';

/** A row with money in it, before the balances have had their say. */
export interface Movement {
  /** Its index in the sheet's rows. */
  index: number;
  cells: Cells;
  /** Null where the date cell is blank. */
  dates: DateReadings | null;
  cash: bigint;
  /** `signed` has a minus or brackets, `plain` nothing, and `named` says its direction outright. */
  written: 'named' | 'plain' | 'signed';
  fee: bigint;
  balance: bigint | null;
  /** How far the balance moved on this row, where that can be told. */
  change: bigint | null;
  /** Why the row cannot be trusted unless the balance bears it out. */
  doubt: Message | null;
  /** Narration that ran on into the rows beneath. */
  more: string;
}

export type Money = Pick<Movement, 'cash' | 'written' | 'doubt'>;

export const sizeOf = (kobo: bigint): bigint => (kobo < 0n ? -kobo : kobo);

export const quoted = (cell: string): { value: string } => ({ value: cell.slice(0, 40) });

function koboIn(cell: string, mark: DecimalMark): bigint | Message {
  const read = readAmountCell(cell, mark);
  if (read === 'unreadable') return { key: 'importing.skip.amount', values: quoted(cell) };
  return read === 'blank' ? 0n : read;
}

function fromOneColumn(cells: Cells, columns: Columns<Role>, mark: DecimalMark): Money | Message {
  const cell = cellAt(cells, columns.amount);
  const cash = koboIn(cell, mark);
  if (typeof cash !== 'bigint') return cash;
  const isNamed = cell.includes('+') || namesItsSide(cell);
  const written = isNamed ? 'named' : cash < 0n ? 'signed' : 'plain';
  if (columns.direction === undefined) return { cash, written, doubt: null };

  const word = cellAt(cells, columns.direction);
  const direction = directionOf(word);
  const isAtOdds = direction === null ? written === 'plain' : written !== 'plain' && direction * cash < 0n;
  return {
    cash: direction === null ? cash : direction * sizeOf(cash),
    written: 'named',
    doubt: isAtOdds ? { key: 'importing.skip.direction', values: quoted(`${cell} ${word}`.trim()) } : null,
  };
}

function fromTwoColumns(cells: Cells, columns: Columns<Role>, mark: DecimalMark): Money | Message {
  const [inCell, outCell] = [cellAt(cells, columns.moneyIn), cellAt(cells, columns.moneyOut)];
  const [moneyIn, moneyOut] = [koboIn(inCell, mark), koboIn(outCell, mark)];
  if (typeof moneyIn !== 'bigint') return moneyIn;
  if (typeof moneyOut !== 'bigint') return moneyOut;
  let doubt: Message | null = null;
  if (moneyIn !== 0n && moneyOut !== 0n) doubt = { key: 'importing.skip.bothSides' };
  else if (moneyIn < 0n) doubt = { key: 'importing.skip.direction', values: quoted(inCell) };
  return { cash: moneyIn - sizeOf(moneyOut), written: moneyOut < 0n ? 'signed' : 'plain', doubt };
}

/** A row's money, or why it cannot be read. */
export const moneyIn = (cells: Cells, columns: Columns<Role>, mark: DecimalMark): Money | Message =>
  (columns.amount === undefined ? fromTwoColumns : fromOneColumn)(cells, columns, mark);

export function figureAt(cells: Cells, column: number | undefined, mark: DecimalMark): bigint | null {
  const read = readAmountCell(cellAt(cells, column), mark);
  return typeof read === 'bigint' ? read : null;
}
