import type { Translate } from '../../types/message';
import type { Cell, Row, Table } from './model';

export interface StatementLine extends Pick<Row, 'style'> {
  label: string;
  amount: Cell;
}

export interface StatementSection {
  title?: string;
  lines: readonly StatementLine[];
}

/** Labels with their figures. A page shows each section's title as a heading, and a spreadsheet as a column. */
export function statementTable(title: string, sections: readonly StatementSection[], t: Translate): Table {
  const filled = sections.filter(({ lines }) => lines.length > 0);
  return {
    title,
    columns: [
      { heading: t('reports.column.section'), kind: 'text', sheetOnly: true },
      { heading: t('reports.column.item'), kind: 'text' },
      { heading: t('reports.column.amount'), kind: 'amount' },
    ],
    rows: filled.flatMap((section): Row[] => [
      ...(section.title ? [{ cells: [null, section.title], style: 'heading' as const }] : []),
      ...section.lines.map(({ label, amount, style }) => ({
        cells: [section.title ?? title, label, amount],
        style,
      })),
    ]),
  };
}
