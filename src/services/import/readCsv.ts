import Papa from 'papaparse';
import type { Sheet } from '../../domain/import/cells';
import { Refusal } from '../../types/message';
import { MOST_CELLS, MOST_ROWS, tooManyCells, tooManyRows } from './limits';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32_000;

/** Papa Parse takes a quote as opening a cell only straight after the separator. */
function withoutSpaceBeforeQuotes(text: string, separator: string): string {
  if (!text.includes(`${separator} "`)) return text;
  return text.replace(new RegExp(`(^|[\\n${separator}]) {0,8}("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

const parse = (text: string, delimiter: string): Papa.ParseResult<string[]> =>
  Papa.parse<string[]>(withoutSpaceBeforeQuotes(text, delimiter), { delimiter, newline: '\n' });

/**
 * Papa Parse's own guess is misled by title rows and by thousands commas. The right separator is the one that
 * gives a row of words, the headings, and the most cells in rows of that same width.
 */
function fitOf(sample: string, separator: string): number {
  const rows = parse(sample, separator).data;
  const isWords = (cells: string[]): boolean =>
    cells.filter((cell) => cell.trim() !== '').length > 1 &&
    !cells.some((cell) => /^\W*\d[\d\W]*$/.test(cell));
  const widths = new Set(rows.filter(isWords).map((cells) => cells.length));
  const fits = [...widths].map(
    (width) => (width - 1) * rows.filter((cells) => cells.length === width).length,
  );
  return Math.max(0, ...fits);
}

function occursMoreThan(text: string, character: string, most: number): boolean {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= most; at = text.indexOf(character, at + 1))
    count += 1;
  return count > most;
}

/** An export keeps a spreadsheet from changing `007` or a date by writing `="007"`. */
const withoutTextFormula = (cell: string): string =>
  cell.startsWith('="') && cell.endsWith('"') ? cell.slice(2, -1).trim() : cell;

export function readCsv(written: string): Sheet {
  const text = written.replace(/\r\n?/g, '\n').trimEnd();
  // A quoted cell can hold line ends, so the exact count waits until the rows are known.
  if (occursMoreThan(text, '\n', MOST_ROWS * 4)) throw tooManyRows();
  const fits = SEPARATORS.map((separator) => fitOf(text.slice(0, SAMPLE_LENGTH), separator));
  const separator = SEPARATORS[fits.indexOf(Math.max(...fits))] ?? ',';
  if (occursMoreThan(text, separator, MOST_CELLS)) throw tooManyCells();

  const { data, errors } = parse(text, separator);
  // A stray quote swallows the rows after it.
  const [broken] = errors;
  if (broken) throw new Refusal('importing.file.quote', { row: (broken.row ?? 0) + 1 });
  if (data.length > MOST_ROWS) throw tooManyRows();
  for (const cells of data)
    cells.forEach((cell, column) => (cells[column] = withoutTextFormula(cell.trim())));
  return { name: '', rows: data };
}
