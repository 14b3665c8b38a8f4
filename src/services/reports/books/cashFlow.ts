import { cashByMonth, type CashMonth, netCashOf } from '../../../domain/cash';
import { categoryName, isMoneyIn, movesNoCash } from '../../../domain/ledger/categories';
import type { EntryGroup } from '../../../domain/ledger/totals';
import { listsBy } from '../../../domain/tax/context';
import { amountOfKobo, koboOf, NIL_AMOUNT } from '../../../utils/money';
import { type ReportSource, titleOf } from '../source';
import { spanReport } from '../spanReport';
import { type StatementLine, statementTable } from '../statement';
import { type ColumnOf, columnOf, tableOf } from '../tables';

const ACTIVITIES = ['operating', 'investing', 'financing', 'transfers'] as const;

function activityOf({ kind, category }: EntryGroup): (typeof ACTIVITIES)[number] {
  if (kind === 'capex' || kind === 'disposal') return 'investing';
  if (kind === 'transfer' || category === 'transfer-in') return 'transfers';
  return kind === 'funding' || category === 'drawings' || category === 'loan-repayment'
    ? 'financing'
    : 'operating';
}

function labelOf({ profile, t }: ReportSource, { type, category }: EntryGroup): string {
  if (type === 'capex' || type === 'disposal') return t(`reports.cash.${type}`);
  const known = category === null ? undefined : profile.categories.get(category);
  if (known) return categoryName(known, t);
  return t(isMoneyIn(type) ? 'reports.cash.uncategorisedIn' : 'reports.cash.uncategorisedOut');
}

/** Receipts and then payments, the largest of each first. */
function linesOf(source: ReportSource, groups: readonly EntryGroup[]): StatementLine[] {
  const flows = [...listsBy(groups, (group) => labelOf(source, group))].map(([label, own]) => ({
    label,
    kobo: netCashOf(own),
  }));
  flows.sort((a, b) => Number(a.kobo < 0n && b.kobo < 0n ? a.kobo - b.kobo : b.kobo - a.kobo));
  return flows.map(({ label, kobo }) => ({ label, amount: amountOfKobo(kobo) }));
}

export const cashFlowStatement = spanReport((source) => {
  const {
    profile,
    span,
    facts: { groups },
    t,
  } = source;
  const { opening } = profile.company;
  const months = cashByMonth(groups, koboOf(opening?.cash ?? NIL_AMOUNT), span.months);
  const paid = groups.filter(
    ({ kind, paidMonth }) => paidMonth !== null && span.months.includes(paidMonth) && !movesNoCash(kind),
  );

  const activities = ACTIVITIES.map((activity) => {
    const own = paid.filter((group) => activityOf(group) === activity);
    const net: StatementLine = {
      label: t(`reports.cash.${activity}Net`),
      amount: amountOfKobo(netCashOf(own)),
      style: 'subtotal',
    };
    return {
      title: t(`reports.cash.${activity}`),
      lines: own.length === 0 ? [] : [...linesOf(source, own), net],
    };
  });
  const balances: StatementLine[] = [
    { label: t('reports.cash.opening'), amount: amountOfKobo(months[0]?.opening ?? 0n) },
    { label: t('reports.cash.change'), amount: amountOfKobo(netCashOf(paid)) },
    { label: t('reports.cash.closing'), amount: amountOfKobo(months.at(-1)?.closing ?? 0n), style: 'total' },
  ];
  const flow = (field: Exclude<keyof CashMonth, 'month'>): ColumnOf<CashMonth> =>
    columnOf(t(`reports.cash.${field}`), 'amount', (month) => amountOfKobo(month[field]));
  const byMonth = tableOf<CashMonth>(
    t('reports.table.byMonth'),
    [
      columnOf(t('reports.column.month'), 'month', ({ month }) => month),
      ...(['opening', 'inflow', 'outflow', 'closing'] as const).map(flow),
    ],
    months,
  );
  return {
    tables: [
      statementTable(
        titleOf(source),
        [...activities, { title: t('reports.cash.balance'), lines: balances }],
        t,
      ),
      ...(months.length > 1 ? [byMonth] : []),
    ],
    warnings: opening ? [] : [t('reports.cash.openingMissing')],
    footnotes: [t('reports.cash.basis')],
  };
});
