import type { Translate } from '../../types/message';
import type { Cell, Column, Row, Table } from './model';

export interface StatementLine {
  style?: Exclude<Row['style'], 'heading'>;
  label: string;
  amount: Cell;
  /** The section of the Act, and how the figure was reached. */
  law?: string;
  working?: string;
}

export interface StatementSection {
  title?: string;
  lines: readonly StatementLine[];
}

/** Labels with their figures. A page shows each section's title as a heading, and a spreadsheet as a column. */
export function statementTable(title: string, sections: readonly StatementSection[], t: Translate): Table {
  const filled = sections.filter(({ lines }) => lines.length > 0);
  const has = (part: 'law' | 'working'): boolean =>
    filled.some(({ lines }) => lines.some((line) => line[part]));
  const [hasLaw, hasWorking] = [has('law'), has('working')];
  const text = (heading: string, sheetOnly: boolean): Column => ({ heading, kind: 'text', sheetOnly });
  return {
    title,
    statement: true,
    columns: [
      text(t('reports.column.section'), true),
      text(t('reports.column.item'), false),
      ...(hasLaw ? [{ heading: t('reports.column.law'), kind: 'id' as const }] : []),
      { heading: t('reports.column.amount'), kind: 'amount' },
      // Without this, a sum of the amounts in a spreadsheet would count some twice.
      text(t('reports.column.rowKind'), true),
      ...(hasWorking ? [text(t('reports.column.working'), true)] : []),
    ],
    rows: filled.flatMap((section): Row[] => [
      ...(section.title ? [{ cells: [null, section.title], style: 'heading' as const }] : []),
      ...section.lines.map(({ label, law = null, amount, working = null, style }) => ({
        style,
        cells: [
          section.title ?? title,
          label,
          ...(hasLaw ? [law] : []),
          amount,
          t(`reports.rowKind.${style ?? 'item'}`),
          ...(hasWorking ? [working] : []),
        ],
      })),
    ]),
  };
}
