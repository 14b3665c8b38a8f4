import { carriesVat, isRefund } from '../../../domain/ledger/categories';
import type { EntryGroup } from '../../../domain/ledger/totals';
import { vatLayout } from '../../../domain/tax/layouts';
import { amountOfKobo } from '../../../utils/money';
import type { Table } from '../model';
import { type SpanSource, spanReport } from '../spanReport';
import { statementTable } from '../statement';
import { type ColumnOf, columnOf, SHEET_ONLY, tableOf, withTotals } from '../tables';
import { lineColumn, oldLawStamp, sectionOf, warningsOn } from './engineLines';
import { type EntryColumn, entryColumns, entryTable, measureColumn } from './entryList';

/** A dividend is no supply, so it is listed only if VAT was put on it. */
const isListed = ({ kind, vatStatus }: EntryGroup): boolean =>
  carriesVat(kind) && (kind !== 'dividend' || vatStatus === 'standard');

/** The return lists sales, their adjustments, and purchases of goods, services and assets apart. */
function placeOf({
  kind,
  supply,
}: EntryGroup): 'sale' | 'salesRefund' | 'disposal' | 'purchaseRefund' | 'capex' | 'goods' | 'services' {
  if (kind === 'turnover' || kind === 'dividend') return 'sale';
  if (kind === 'salesRefund' || kind === 'disposal' || kind === 'purchaseRefund' || kind === 'capex')
    return kind;
  return supply ?? 'services';
}

function listColumns(source: SpanSource): EntryColumn[] {
  const { figures, t } = source;
  const common = entryColumns(source);
  const oldMonths = figures.months.filter(({ oldLaw }) => oldLaw).map(({ month }) => month);
  const invoiced = (heading: string, kobo: (group: EntryGroup) => bigint, sheetOnly: boolean): EntryColumn =>
    columnOf(
      heading,
      'amount',
      ({ group }) => amountOfKobo(isRefund(group.kind) ? -kobo(group) : kobo(group)),
      { sheetOnly },
    );
  return [
    common.date,
    columnOf(t('reports.column.vatMonth'), 'month', ({ group }) => group.vatMonth, SHEET_ONLY),
    columnOf(t('reports.column.type'), 'text', ({ group }) => t(`reports.vat.place.${placeOf(group)}`)),
    common.party,
    common.taxId,
    common.state,
    common.invoice,
    common.description,
    columnOf(t('reports.column.vatStatus'), 'text', ({ entry }) =>
      t(`entry.vat.statuses.${entry.vatStatus}`),
    ),
    invoiced(t('reports.column.beforeVat'), (group) => group.amount, false),
    invoiced(t('reports.column.vat'), (group) => group.vatAmount, true),
    invoiced(t('reports.column.withVat'), (group) => group.amount + group.vatAmount, true),
    measureColumn(t('lines.vat.output.label'), 'vatOutput'),
    { ...measureColumn(t('lines.vat.withheld.label'), 'vatWithheld'), ...SHEET_ONLY },
    measureColumn(t('lines.vat.claimable.label'), 'vatOnGoods', 'vatOnServices', 'vatOnAssets'),
    columnOf(
      t('reports.column.note'),
      'text',
      ({ group }) => (oldMonths.includes(group.vatMonth) ? t('payroll.oldLaw') : null),
      {
        sheetOnly: oldMonths.length === 0,
      },
    ),
  ];
}

function monthByMonth(source: SpanSource): Table {
  const { span, t } = source;
  const line = (
    name: 'standard' | 'output' | 'withheld' | 'input' | 'creditBroughtForward' | 'creditCarried',
  ): ColumnOf<string> => lineColumn(source, t(`lines.vat.${name}.label`), name);
  const balances = [line('creditBroughtForward'), line('creditCarried')] as const;
  const columns = [
    columnOf<string>(t('reports.column.month'), 'month', (stem) => stem.replace('vat/', '')),
    ...(['standard', 'output', 'withheld', 'input'] as const).map(line),
    balances[0],
    lineColumn(source, t('reports.column.vatPayable'), 'payable'),
    balances[1],
  ];
  const table = withTotals(
    tableOf(
      t('reports.table.byMonth'),
      columns,
      span.months.map((month) => `vat/${month}`),
    ),
    t('common.total'),
  );
  // A balance that rolls from month to month has no total.
  return {
    ...table,
    totals: table.totals?.map((cell, index) =>
      balances.some((balance) => balance === columns[index]) ? null : cell,
    ),
  };
}

export const vatSchedule = spanReport(async (source) => {
  const { span, figures, facts, t } = source;
  const groups = facts.groups.filter((group) => isListed(group) && span.months.includes(group.vatMonth));
  const summary =
    span.months.length > 1
      ? monthByMonth(source)
      : statementTable(
          t('reports.vat.account'),
          vatLayout(figures, span.from).map((section) => sectionOf(section, t)),
          t,
        );
  const isRegistered = figures.months.some(
    ({ month, vatRegistered }) => vatRegistered && span.months.includes(month),
  );
  return {
    stamp: oldLawStamp(source),
    tables: [
      summary,
      await entryTable(source, { title: t('reports.vat.list'), columns: listColumns(source), groups }),
    ],
    warnings: [...(isRegistered ? [] : [t('reports.vat.notRegistered')]), ...warningsOn(source, 'vat')],
    footnotes: [t('reports.vat.basis'), t('reports.note.rounding'), t('reports.note.checkTemplate')],
  };
});
