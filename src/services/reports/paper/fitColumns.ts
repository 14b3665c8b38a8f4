import { type Column, isFigure, type ShownRow } from '../model';
import { textWidth } from './measure';

export const BODY_SIZE = 9;
const SNUG_SIZE = 8;
/** These three are in ems. */
export const CELL_PADDING = 0.5;
const NARROWEST_TEXT = 11;
const WIDEST_TEXT = 45;

export const isBold = (row: ShownRow): boolean => row.style !== undefined && row.style !== 'detail';

/** What a column needs, and what would let it show every cell on one line, in ems. */
export interface ColumnSpan {
  least: number;
  wanted: number;
  isText: boolean;
}

const total = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

export function measureColumns(columns: readonly Column[], rows: readonly ShownRow[]): ColumnSpan[] {
  const cellRows = rows.filter((row) => row.style !== 'heading');
  return columns.map(({ heading, kind }, index) => {
    const figures = isFigure(kind);
    const widthOf = (text: string, bold: boolean): number => textWidth(text, { size: 1, bold, figures });
    const content = cellRows.reduce(
      (most, row) => Math.max(most, widthOf(row.texts[index] ?? '', isBold(row))),
      0,
    );
    const longestWord = Math.max(...heading.split(' ').map((word) => widthOf(word, true)));
    // Figures and dates are never broken across lines.
    const wraps = kind === 'text' || kind === 'id';
    const least = Math.max(longestWord, wraps ? Math.min(content, NARROWEST_TEXT) : content);
    const wanted = Math.max(least, Math.min(content, WIDEST_TEXT), widthOf(heading, true));
    return { least: least + 2 * CELL_PADDING, wanted: wanted + 2 * CELL_PADDING, isText: kind === 'text' };
  });
}

/** Type gets a little smaller to save text from wrapping, and as small as it must for the columns to fit. */
export function sizeToFit(spans: readonly ColumnSpan[], room: number): number {
  const fitting = (need: 'least' | 'wanted'): number => room / total(spans.map((span) => span[need]));
  return Math.min(BODY_SIZE, Math.max(SNUG_SIZE, fitting('wanted')), fitting('least'));
}

/** Shares out the room: first what each column needs, then what it wants, and the rest among the text. */
export function columnWidths(spans: readonly ColumnSpan[], room: number, size: number): number[] {
  const spare = room / size - total(spans.map((span) => span.least));
  const wishes = total(spans.map((span) => span.wanted - span.least));
  const granted = wishes <= spare ? 1 : spare / wishes;
  const rest = Math.max(0, spare - wishes);
  const takers = spans.some((span) => span.isText) ? spans.filter((span) => span.isText) : spans;
  return spans.map(
    (span) =>
      size *
      (span.least +
        (span.wanted - span.least) * granted +
        (takers.includes(span) ? rest / takers.length : 0)),
  );
}
