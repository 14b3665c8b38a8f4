import { ledgerTotals } from '../../../domain/ledger/ledgerTotals';
import { naira } from '../../../utils/money';
import { listEntries } from '../../database/reportQueries';
import { LEDGER_COLUMNS, type LedgerField, type LedgerLine } from '../../import/ledgerColumns';
import { titleOf } from '../source';
import { spanReport } from '../spanReport';
import { type ColumnOf, columnOf, rowOf } from '../tables';

// prettier-ignore
const ON_THE_PAGE: readonly LedgerField[] = [
  'date', 'category', 'type', 'description', 'counterparty', 'amount', 'vatAmount', 'whtAmount', 'cash', 'paidOn',
];

/** Its columns are the import's own, so the file can be read back. */
export const ledgerReport = spanReport(async (source) => {
  const { repo, profile, span, facts, t, rowLimit } = source;
  const groups = facts.groups.filter(({ month }) => span.months.includes(month));
  const { assets } = facts;
  const sold = new Map<string | null, LedgerLine['asset']>(assets.map((asset) => [asset.id, asset]));
  const bought = new Map(assets.map((asset) => [asset.sourceTransactionId, asset]));
  const items = new Map<string | null, LedgerLine['item']>(facts.items.map((item) => [item.id, item]));
  const columns = Object.entries(LEDGER_COLUMNS).map(([field, column]): ColumnOf<LedgerLine> =>
    columnOf(
      column.heading,
      column.kind === 'money' ? 'amount' : column.kind,
      (line) => column.cell(line, t),
      {
        sheetOnly: !ON_THE_PAGE.includes(field as LedgerField),
      },
    ),
  );
  const rows = await listEntries(
    repo,
    { groups, limit: rowLimit, wholeMonths: true },
    (entry, counterparty) =>
      rowOf(columns, {
        entry,
        counterparty,
        category: entry.category === null ? undefined : profile.categories.get(entry.category),
        asset: entry.type === 'capex' ? bought.get(entry.id) : sold.get(entry.assetId),
        item: items.get(entry.inventoryItemId),
      }),
  );
  const { count, income, expense } = ledgerTotals(groups);
  return {
    facts: [
      [t('reports.ledger.income'), naira(income)],
      [t('reports.ledger.expense'), naira(expense)],
    ],
    tables: [{ title: titleOf(source), columns, rows, rowCount: count }],
    footnotes: [t('reports.ledger.basis')],
  };
});
