import type { MessageKey } from '../../types/message';
import type { Line, YearFigures } from '../../types/yearFigures';
import { NIL_AMOUNT, toAmount } from '../../utils/money';
import { lineOf, signedAmountOf } from './lines';

export interface LayoutRow {
  line: Line;
  /** As it counts in the column: negative where the line is subtracted. */
  amount: string;
  /** A `detail` is part of the row above it; a `memo` is outside the column's sum. */
  weight: 'item' | 'detail' | 'memo' | 'subtotal' | 'total';
  /** For a screen, where the card's title already says the rest of the line's label. */
  shortLabel?: MessageKey;
}

export interface LayoutSection {
  title: MessageKey;
  values?: Record<string, string>;
  rows: LayoutRow[];
}

type RowMaker = (id: string) => LayoutRow[];

export const shortened = (rows: LayoutRow[], shortLabel: MessageKey): LayoutRow[] =>
  rows.map((row) => ({ ...row, shortLabel }));

/** Ways to turn a line's id into rows. A leading `-` on the id subtracts the line. */
export function rowsOf(
  figures: YearFigures,
): Record<'item' | 'optional' | 'details' | 'terms' | 'memo' | 'subtotal' | 'total', RowMaker> {
  const row = (id: string, weight: LayoutRow['weight']): LayoutRow => {
    const line = lineOf(figures, id);
    return { line, weight, amount: signedAmountOf(line, id) };
  };
  const unlessNil = (rows: LayoutRow[]): LayoutRow[] =>
    rows.filter(({ amount }) => toAmount(amount) !== NIL_AMOUNT);
  /** The terms of a sum, with the sign that they take where the sum itself is subtracted. */
  const termsOf = (id: string, weight: LayoutRow['weight']): LayoutRow[] =>
    unlessNil(
      (lineOf(figures, id).sum ?? []).map((term) =>
        row(id.startsWith('-') ? `-${term}`.replace('--', '') : term, weight),
      ),
    );
  return {
    item: (id) => [row(id, 'item')],
    optional: (id) => unlessNil([row(id, 'item')]),
    details: (id) => [row(id, 'item'), ...termsOf(id, 'detail')],
    terms: (id) => termsOf(id, 'item'),
    memo: (id) => unlessNil([row(id, 'memo')]),
    subtotal: (id) => [row(id, 'subtotal')],
    total: (id) => [row(id, 'total')],
  };
}
