import type { LayoutRow, LayoutSection } from '../../../domain/tax/layouts';
import {
  lineExplanation,
  lineLabel,
  lineOf,
  lineSection,
  notesOn,
  noteText,
  rateCharged,
  type TaxView,
} from '../../../domain/tax/lines';
import type { Translate } from '../../../types/message';
import type { Note } from '../../../types/yearFigures';
import type { SpanSource } from '../spanReport';
import type { StatementLine, StatementSection } from '../statement';
import { type ColumnOf, columnOf } from '../tables';

/** Puts the tax engine's lines into a report. Nothing in this folder works out a tax. */

const STYLES: Record<LayoutRow['weight'], StatementLine['style']> = {
  item: undefined,
  detail: 'detail',
  memo: 'detail',
  subtotal: 'subtotal',
  total: 'total',
};

function statementLine({ line, amount, weight }: LayoutRow, t: Translate): StatementLine {
  const label = lineLabel(line, t);
  const rate = rateCharged(line);
  return {
    label: rate === undefined ? label : t('reports.tax.atRate', { label, rate }),
    amount,
    style: STYLES[weight],
    law: lineSection(line),
    working: lineExplanation(line, t),
  };
}

export const sectionOf = ({ title, values, rows }: LayoutSection, t: Translate): StatementSection => ({
  title: t(title, values),
  lines: rows.map((row) => statementLine(row, t)),
});

/** A column for rows that are each the stem of some lines' ids, such as `asset/2026/ID`. */
export const lineColumn = ({ figures }: SpanSource, heading: string, name: string): ColumnOf<string> =>
  columnOf(heading, 'amount', (stem) => lineOf(figures, `${stem}/${name}`).amount);

export const warningsOn = ({ figures, t }: SpanSource, tax: TaxView): string[] =>
  notesOn(figures, tax).map((note) => noteText(note, t));

/** Those of the year's notes that bear on one schedule. */
export const notesOfKind = ({ figures, t }: SpanSource, ...kinds: Note['kind'][]): string[] =>
  figures.notes.filter(({ kind }) => kinds.includes(kind)).map((note) => noteText(note, t));

/** The mark for a period that lies wholly before the Act. */
export const oldLawStamp = ({ figures, span, t }: SpanSource): string | undefined =>
  figures.months.some(({ month, oldLaw }) => oldLaw && month === span.to) ? t('payroll.oldLaw') : undefined;
