import { strFromU8, strToU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import type { Sheet } from '../../domain/import/cells';
import { Refusal } from '../../types/message';
import { MOST_CELLS, MOST_ROWS, MOST_UNPACKED_BYTES, tooManyCells, tooManyRows } from './limits';
import { Cancelled, type Pace } from './pacing';

type Parts = Record<string, Uint8Array>;

const PIECE = 32 * 1024;
/** Real workbooks unpack to about 10 or 20 times their size. */
const MOST_GROWTH = 100;
const ALWAYS_ALLOWED_BYTES = 16 * 1024 * 1024;
const MOST_CELL_STYLES = 65_490;
const isNeeded = (name: string): boolean => /^xl\/.*\.(xml|rels)$/.test(name);

/** Unpacks piece by piece, so that a file that lies about its size is stopped at the first byte too many. */
async function unpack(bytes: Uint8Array, pace: Pace): Promise<Parts> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, { filter: ({ name, originalSize }) => (sizes.set(name, originalSize), false) });
  const total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
  const allowed = Math.min(MOST_UNPACKED_BYTES, Math.max(ALWAYS_ALLOWED_BYTES, bytes.length * MOST_GROWTH));
  if (total > allowed) throw new Refusal('importing.file.unpacksTooLarge');
  if (!sizes.has('xl/workbook.xml')) throw new Refusal('importing.file.notWorkbook');

  const parts: Parts = {};
  const archive = new Unzip((file) => {
    if (!isNeeded(file.name) || file.name in parts) return;
    const part = (parts[file.name] = new Uint8Array(sizes.get(file.name) ?? 0));
    let filled = 0;
    file.ondata = (error, piece) => {
      if (error) throw error;
      if (filled + piece.length > part.length) throw new Refusal('importing.file.unpacksTooLarge');
      part.set(piece, filled);
      filled += piece.length;
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    archive.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    await pace((0.4 * at) / bytes.length);
  }
  return parts;
}

/** The reader fills every gap between cells, so one far-off cell could take all the memory. */
function cellsSpannedBy(xml: string): number {
  if (/ r="[A-Z]*\d{8}/.test(xml)) throw tooManyRows();
  let [rows, letters] = [0, 'A'];
  for (const [, column = '', row] of xml.matchAll(/ r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
    rows = Math.max(rows, Number(row));
    if (column.length > letters.length || (column.length === letters.length && column > letters))
      letters = column;
  }
  if (rows > MOST_ROWS) throw tooManyRows();
  return rows * [...letters].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Checks the sheets' size, and mends what the reader would get wrong without a word. */
function prepare(parts: Parts): void {
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (name === 'xl/workbook.xml') parts[name] = strToU8(xml.replace('date1904="true"', 'date1904="1"'));
    if (!xml.includes('sheetData')) continue;
    cells += cellsSpannedBy(xml);
    if (cells > MOST_CELLS) throw tooManyCells();
    // It reads `#VALUE!` as an empty cell.
    if (xml.includes(' t="e"')) parts[name] = strToU8(xml.replace(/(<[^<>]*) t="e"/g, '$1 t="str"'));
  }
}

// Stored, not deflated: the reader needs a Worker to inflate, and phones have none.
const parse = (parts: Parts): ReturnType<typeof readXlsxFile<string>> =>
  readXlsxFile(zipSync(parts, { level: 0 }).buffer as ArrayBuffer, { parseNumber: (digits) => digits });

/** Some banks write styles that do not exist. Without styles a date is its serial number, which reads as well. */
function parseUnstyled(parts: Parts, cause: unknown): ReturnType<typeof parse> {
  if (strFromU8(parts['xl/workbook.xml'] ?? new Uint8Array()).includes('date1904="1"')) throw cause;
  const styles = `<styleSheet><cellXfs>${'<xf/>'.repeat(MOST_CELL_STYLES)}</cellXfs></styleSheet>`;
  return parse({ ...parts, 'xl/styles.xml': strToU8(styles) });
}

function textOf(value: unknown): string {
  if (!(value instanceof Date)) return value === null ? '' : String(value);
  // The reader rounds down to the millisecond, which can put midnight in the day before.
  const instant = new Date(value.getTime() + 1).toJSON() as string | null;
  return instant?.slice(0, 19).replace('T', ' ').replace(' 00:00:00', '') ?? '#DATE!';
}

export async function readWorkbook(bytes: Uint8Array, pace: Pace): Promise<Sheet[]> {
  try {
    const parts = await unpack(bytes, pace);
    prepare(parts);
    await pace(0.5);
    const sheets = await parse(parts).catch((error: unknown) => parseUnstyled(parts, error));
    await pace(0.9);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(textOf)) }));
  } catch (cause) {
    if (cause instanceof Refusal || cause instanceof Cancelled) throw cause;
    throw new Refusal('importing.file.damaged', undefined, { cause });
  }
}
