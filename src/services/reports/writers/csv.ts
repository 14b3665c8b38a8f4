import { strToU8 } from 'fflate';
import { type Cell, type Column, dataRowsOf, kindOf, looksLikeFormula, type Table, valueOf } from '../model';
import { amountText, inBatches, joinBytes } from './shared';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// Some spreadsheets split on a semicolon or a tab, which would start a new, unguarded cell.
const NEEDS_QUOTES = /[",;\t\r\n&<>']/;

function textField(text: string): string {
  const guarded = looksLikeFormula(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

function field(cell: Cell | undefined, column: Column): string {
  const value = valueOf(cell);
  if (value === null) return '';
  const kind = kindOf(cell, column);
  if (kind === 'text' || kind === 'id') return textField(value);
  return kind === 'amount' ? amountText(value) : value;
}

/** One heading row and then the rows, in UTF-8. Excel reads UTF-8 only after a byte-order mark. */
export async function writeCsv(table: Table, { forExcel }: { forExcel: boolean }): Promise<Uint8Array> {
  const { columns } = table;
  const headings = columns.map((column) => textField(column.heading)).join();
  const parts: Uint8Array[] = [strToU8(`${forExcel ? BYTE_ORDER_MARK : ''}${headings}${LINE_END}`)];
  await inBatches(dataRowsOf(table), (rows) => {
    const lines = rows.map(({ cells }) => columns.map((column, index) => field(cells[index], column)).join());
    parts.push(strToU8(lines.join(LINE_END) + LINE_END));
  });
  return joinBytes(parts);
}
