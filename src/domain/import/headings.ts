import { type Cells, plainText } from './cells';

/**
 * The headings that each field may have, the surest first. Case, spaces, punctuation and a currency do not count,
 * and a pattern is tried on what `headingKey` leaves.
 */
export type Synonyms<Field extends string> = Record<Field, readonly (string | RegExp)[]>;
export type Columns<Field extends string> = Partial<Record<Field, number>>;

export interface HeadingRow<Field extends string> {
  /** Its index in the sheet's rows. */
  row: number;
  columns: Columns<Field>;
}

const LONGEST_HEADING = 80;
const ROWS_SEARCHED = 200;

/** `Debit (NGN)` and ` DEBIT(₦)` are both `debit`. */
export const headingKey = (cell: string): string =>
  cell.length > LONGEST_HEADING
    ? ''
    : plainText(cell)
        .toLowerCase()
        .replace(/(?:\bin )?(?<![a-z])(?:ngn|naira)\b|\(n\)|â‚¦/g, '')
        .replace(/[^a-z0-9]/g, '');

/** Gives each field the column with its surest heading. A column serves one field, the first listed. */
export function matchHeadings<Field extends string>(cells: Cells, synonyms: Synonyms<Field>): Columns<Field> {
  const keys = cells.map(headingKey);
  const columnNamed = (name: string | RegExp): number =>
    typeof name === 'string' ? keys.indexOf(headingKey(name)) : keys.findIndex((key) => name.test(key));
  const columns: Columns<Field> = {};
  for (const field of Object.keys(synonyms) as Field[]) {
    const column = synonyms[field].map(columnNamed).find((at) => at >= 0);
    if (column === undefined) continue;
    columns[field] = column;
    keys[column] = '';
  }
  return columns;
}

/** Finds, below any titles, the row that names the most fields among those that name enough. */
export function findHeadings<Field extends string>(
  rows: readonly Cells[],
  synonyms: Synonyms<Field>,
  isEnough: (columns: Columns<Field>) => boolean,
): HeadingRow<Field> | null {
  let best: HeadingRow<Field> | null = null;
  for (const [row, cells] of rows.slice(0, ROWS_SEARCHED).entries()) {
    if (cells.length < 2) continue;
    const columns = matchHeadings(cells, synonyms);
    const isBetter = Object.keys(columns).length > Object.keys(best?.columns ?? {}).length;
    if (isBetter && isEnough(columns)) best = { row, columns };
  }
  return best;
}
