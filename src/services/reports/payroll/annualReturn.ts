import { sumOfAmounts } from '../../../domain/payroll/amounts';
import { inNameOrder, isUnderOldLaw } from '../../../domain/payroll/run';
import { sumOfSlips } from '../../../domain/payroll/totals';
import { rulesOn } from '../../../domain/rules/versions';
import { listsBy } from '../../../domain/tax/context';
import { calendarYearOf, type Month, monthText } from '../../../utils/dates';
import { type PayStretch, payStretches } from '../../database/reportQueries';
import { type BuildReport, titleOf } from '../source';
import { type ColumnOf, columnOf, SHEET_ONLY, tableOf, withTotals } from '../tables';
import {
  grossColumns,
  inState,
  listTable,
  missingDetails,
  payColumn,
  personColumn,
  stateChoice,
  withLaterDetails,
} from './lists';

/**
 * Someone who moved has a row in each state's return, holding what was deducted for that state. Two stretches
 * become one where a state was supplied after some runs were locked.
 */
function employeeYears(stretches: readonly PayStretch[]): PayStretch[] {
  const groups = listsBy(stretches, ({ employeeId, employee }) => `${employeeId} ${employee.state}`);
  const years = [...groups.values()].flatMap((own) =>
    own.length === 1
      ? own
      : own.slice(-1).map((last) => ({ ...last, ...sumOfSlips(own), paid: own.flatMap(({ paid }) => paid) })),
  );
  return inNameOrder(years, (year) => year.employee);
}

type MonthPaid = [Month, PayStretch['paid']];

export const annualReturn: BuildReport = async (source) => {
  const { repo, profile, request, t } = source;
  const year = Number(request.period);
  const everyone = await withLaterDetails(source, await payStretches(repo, year));
  const rows = employeeYears(inState(everyone, request.authority));
  const slips = rows.flatMap(({ paid }) => paid);
  const relief = (field: 'rentRelief' | 'homeLoanInterest' | 'lifePremium'): ColumnOf<PayStretch> =>
    columnOf(t(`reports.column.${field}`), 'amount', (row) => row.working[field], SHEET_ONLY);
  const columns = [
    ...(['name', 'staffId', 'taxId', 'state'] as const).map((field) => personColumn(t, field)),
    personColumn(t, 'jobTitle', SHEET_ONLY),
    personColumn(t, 'nationality', SHEET_ONLY),
    columnOf<PayStretch>(t('reports.column.monthsPaid'), 'count', (row) => String(row.paid.length)),
    columnOf<PayStretch>(t('reports.column.lastMonthPaid'), 'month', (row) => row.month, SHEET_ONLY),
    ...grossColumns(t),
    ...(['benefitsInKind', 'pension', 'nhf', 'nhis'] as const).map((field) => payColumn(t, field)),
    ...(['rentRelief', 'homeLoanInterest', 'lifePremium'] as const).map(relief),
    payColumn(t, 'paye'),
  ];
  const total = (field: 'gross' | 'paye'): ColumnOf<MonthPaid> =>
    columnOf(t(`payroll.line.${field}`), 'amount', ([, own]) => sumOfAmounts(own.map((slip) => slip[field])));
  const byMonth = tableOf<MonthPaid>(
    t('reports.table.byMonth'),
    [
      columnOf(t('reports.column.month'), 'month', ([month]) => month),
      columnOf(t('reports.column.employees'), 'count', ([, own]) => String(own.length)),
      total('gross'),
      total('paye'),
    ],
    [...listsBy(slips, (slip) => slip.month)].sort(([a], [b]) => (a < b ? -1 : 1)),
  );

  const drafts = (await repo.payrollRuns.all()).filter(
    (run) => run.status === 'draft' && calendarYearOf(run.month) === year,
  );
  const versions = [...new Set(everyone.flatMap(({ paid }) => paid.map((slip) => slip.ruleVersion)))]
    .sort()
    .join(', ');
  return {
    ...stateChoice(source, everyone),
    title: titleOf(source),
    issuer: profile.company,
    period: t('common.yearSpan', { from: `${year}-01-01`, to: `${year}-12-31` }),
    ruleVersion: versions || rulesOn(profile.ruleVersions, `${year}-12-31`).version,
    nameParts: [profile.company.name, request.report, request.authority ?? '', request.period],
    warnings: [
      ...(isUnderOldLaw(`${year}-12`) ? [t('payroll.oldLaw')] : []),
      ...(drafts.length > 0
        ? [t('reports.note.draftsLeftOut', { months: drafts.map((run) => monthText(run.month)).join(', ') })]
        : []),
      ...missingDetails(everyone, ['state'], t),
      ...missingDetails(rows, ['taxId'], t),
    ],
    tables: [listTable(source, columns, rows), withTotals(byMonth, t('common.total'))],
    footnotes: [t('reports.note.annualReturn'), t('reports.note.checkTemplate')],
  };
};
