import { countOf } from '../../../domain/ledger/ledgerTotals';
import { classify, type EntryGroup } from '../../../domain/ledger/totals';
import type { LayoutRow } from '../../../domain/tax/layouts';
import { lineOf } from '../../../domain/tax/lines';
import { MEASURES } from '../../../domain/tax/measures';
import { WHT_AUTHORITIES } from '../../../types/transaction';
import type { MeasureId } from '../../../types/yearFigures';
import { whtGroups } from '../../database/reportQueries';
import type { Table } from '../model';
import { type SpanSource, spanReport } from '../spanReport';
import { statementTable } from '../statement';
import { columnOf, SHEET_ONLY } from '../tables';
import { notesOfKind, oldLawStamp, sectionOf } from './engineLines';
import { type EntryColumn, entryColumns, entryTable, measureColumn, summedColumn } from './entryList';

async function groupsOf(
  { repo, profile, span }: SpanSource,
  measures: readonly MeasureId[],
  options?: { lackingTaxId: boolean },
): Promise<EntryGroup[]> {
  const groups = (await whtGroups(repo, span, options)).map((group) => classify(group, profile.categories));
  return groups.filter((group) => measures.some((id) => MEASURES[id].counts(group)));
}

function sharedColumns(source: SpanSource): EntryColumn[] {
  const { t } = source;
  const common = entryColumns(source);
  return [
    columnOf(t('reports.column.paidOn'), 'day', ({ entry }) => entry.paidOn),
    common.party,
    common.taxId,
    columnOf(
      t('reports.column.partyKind'),
      'text',
      ({ party }) => (party?.kind ? t(`setup.entityTypes.${party.kind}`) : null),
      SHEET_ONLY,
    ),
    columnOf(
      t('reports.column.resident'),
      'text',
      ({ party }) => (party ? t(party.resident ? 'common.yes' : 'common.no') : null),
      SHEET_ONLY,
    ),
    common.state,
    common.address,
    { ...common.date, heading: t('reports.column.invoiceDate'), ...SHEET_ONLY },
    common.invoice,
    common.description,
    columnOf(t('reports.column.nature'), 'text', ({ entry }) =>
      entry.whtKind ? t(`rules.whtKinds.${entry.whtKind}`) : null,
    ),
    summedColumn(t('reports.column.beforeVat'), (group) => group.amount),
    columnOf(t('reports.column.whtRate'), 'rate', ({ entry }) => entry.whtRate),
  ];
}

/** The engine's own lines for the period, by the ends of their ids. */
function summaryOf({ figures, request, t }: SpanSource, items: readonly string[], total?: string): Table {
  const row = (name: string, weight: LayoutRow['weight']): LayoutRow => {
    const line = lineOf(figures, `wht/${request.period}/${name}`);
    return { line, amount: line.amount, weight };
  };
  const rows = [...items.map((name) => row(name, 'item')), ...(total ? [row(total, 'total')] : [])];
  const { lines } = sectionOf({ title: 'reports.table.summary', rows }, t);
  return statementTable(t('reports.table.summary'), [{ lines }], t);
}

const OWED_TO = { federal: 'whtFederal', state: 'whtState' } as const;

export const whtSchedule = spanReport(async (source) => {
  const { request, t } = source;
  const chosen = WHT_AUTHORITIES.filter((authority) => (request.authority ?? authority) === authority);
  const measures = chosen.map((authority) => OWED_TO[authority]);
  const columns: EntryColumn[] = [
    ...sharedColumns(source),
    measureColumn(t('lines.wht.deducted.label'), ...measures),
    columnOf(t('reports.column.owedTo'), 'text', ({ entry }) => t(`reports.wht.${entry.whtAuthority}`)),
  ];
  const groups = await groupsOf(source, measures);
  const lacking = countOf(await groupsOf(source, measures, { lackingTaxId: true }));
  return {
    stamp: oldLawStamp(source),
    authorities: WHT_AUTHORITIES.map((value) => ({ value, label: t(`reports.wht.${value}`) })),
    tables: [
      summaryOf(source, chosen, chosen.length > 1 ? 'deducted' : undefined),
      await entryTable(source, { title: t('reports.wht.deductions'), columns, groups, withWhtOnly: true }),
    ],
    warnings: [
      ...notesOfKind(source, 'beganUnderOldLaw', 'uncategorised'),
      ...(lacking > 0 ? [t('reports.wht.lackTaxId', { count: lacking })] : []),
    ],
    footnotes: [t('reports.wht.basis'), t('reports.note.checkTemplate')],
  };
});

export const whtCredits = spanReport(async (source) => {
  const { t } = source;
  const columns: EntryColumn[] = [
    ...sharedColumns(source),
    measureColumn(t('lines.wht.suffered.label'), 'whtSuffered'),
    measureColumn(t('lines.wht.final.label'), 'whtFinal'),
    columnOf(t('reports.column.creditNote'), 'text', ({ entry }) =>
      t(entry.whtNoteReceived ? 'common.yes' : 'common.no'),
    ),
  ];
  const groups = await groupsOf(source, ['whtSuffered', 'whtFinal']);
  return {
    stamp: oldLawStamp(source),
    tables: [
      summaryOf(source, ['suffered', 'final']),
      await entryTable(source, { title: t('reports.wht.receipts'), columns, groups, withWhtOnly: true }),
    ],
    warnings: notesOfKind(source, 'beganUnderOldLaw', 'uncategorised'),
    footnotes: [t('reports.wht.creditBasis')],
  };
});
