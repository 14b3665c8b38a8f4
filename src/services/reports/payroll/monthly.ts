import { sumOfAmounts } from '../../../domain/payroll/amounts';
import { rulesOn } from '../../../domain/rules/versions';
import { Refusal } from '../../../types/message';
import type { Payslip } from '../../../types/payslip';
import { lastDayOf, type Month, monthText } from '../../../utils/dates';
import { money, NIL_AMOUNT, toAmount } from '../../../utils/money';
import { type RunSlips, runSlipsIn } from '../../books/payslips';
import type { Repository } from '../../database/repository';
import { type BuildReport, type ReportBody, type ReportSource, titleOf } from '../source';
import { type ColumnOf, columnOf, SHEET_ONLY, tableOf, withTotals } from '../tables';
import {
  grossColumns,
  inState,
  listTable,
  missingDetails,
  payColumn,
  personColumn,
  stateChoice,
  sumColumn,
  withLaterDetails,
} from './lists';
import { marksOf } from './slip';

export async function requireRun(repo: Repository, month: Month): Promise<RunSlips> {
  const found = await runSlipsIn(repo, month);
  if (!found) throw new Refusal('payroll.faults.noRun', { month });
  return found;
}

const runReport =
  (bodyOf: (source: ReportSource, slips: readonly Payslip[]) => ReportBody): BuildReport =>
  async (source) => {
    const { repo, profile, request, t } = source;
    const { run, slips } = await requireRun(repo, request.period);
    const body = bodyOf(source, await withLaterDetails(source, slips));
    const { stamp, name, warnings } = marksOf(run, t);
    return {
      footnotes: [],
      ...body,
      title: titleOf(source),
      issuer: profile.company,
      period: monthText(run.month),
      ruleVersion: run.ruleVersion ?? rulesOn(profile.ruleVersions, lastDayOf(run.month)).version,
      nameParts: [
        profile.company.name,
        request.report,
        body.authorities ? (request.authority ?? '') : '',
        run.month,
        name,
      ],
      stamp,
      warnings: [...warnings, ...(body.warnings ?? [])],
    };
  };

const monthColumn = ({ t }: ReportSource): ColumnOf<Payslip> =>
  columnOf(t('reports.column.month'), 'month', (slip) => slip.month, SHEET_ONLY);

export const payrollSummary = runReport((source, slips) => {
  const { t } = source;
  const columns = [
    personColumn(t, 'name'),
    personColumn(t, 'staffId'),
    ...grossColumns(t),
    ...(['pension', 'nhf', 'nhis', 'paye'] as const).map((field) => payColumn(t, field)),
    columnOf<Payslip>(t('reports.column.afterTax'), 'amount', (slip) =>
      toAmount(money(slip.deduction).minus(slip.afterTaxAdjustment)),
    ),
    payColumn(t, 'net'),
    payColumn(t, 'employerPension'),
    ...(['employerNhis', 'nsitf', 'itf', 'benefitsInKind', 'payeOwed'] as const).map((field) =>
      payColumn(t, field, SHEET_ONLY),
    ),
    monthColumn(source),
  ];
  return { tables: [listTable(source, columns, slips)] };
});

export const payeSchedule = runReport((source, everyone) => {
  const { t, request } = source;
  const slips = inState(everyone, request.authority);
  const columns = [
    personColumn(t, 'name'),
    personColumn(t, 'staffId'),
    personColumn(t, 'taxId'),
    personColumn(t, 'state'),
    personColumn(t, 'jobTitle', SHEET_ONLY),
    personColumn(t, 'nationality', SHEET_ONLY),
    ...grossColumns(t),
    ...(['benefitsInKind', 'pension', 'nhf', 'nhis'] as const).map((field) => payColumn(t, field)),
    columnOf<Payslip>(
      t('reports.column.rentRelief'),
      'amount',
      (slip) => slip.working.rentRelief,
      SHEET_ONLY,
    ),
    payColumn(t, 'paye'),
    monthColumn(source),
  ];
  const states = [...new Set(slips.map((slip) => slip.employee.state))].sort();
  const residentsOf = (state: string | null): Payslip[] =>
    slips.filter((slip) => slip.employee.state === state);
  const byState = tableOf<string | null>(
    t('reports.table.byState'),
    [
      columnOf(t('reports.column.state'), 'text', (state) => state ?? t('reports.page.notGiven')),
      columnOf(t('reports.column.employees'), 'count', (state) => String(residentsOf(state).length)),
      columnOf(t('payroll.line.paye'), 'amount', (state) =>
        sumOfAmounts(residentsOf(state).map((slip) => slip.paye)),
      ),
    ],
    states,
  );
  return {
    ...stateChoice(source, everyone),
    tables: [
      listTable(source, columns, slips),
      ...(states.length > 1 ? [withTotals(byState, t('common.total'))] : []),
    ],
    warnings: [...missingDetails(everyone, ['state'], t), ...missingDetails(slips, ['taxId'], t)],
  };
});

const nil = (heading: string): ColumnOf<Payslip> => columnOf(heading, 'amount', () => NIL_AMOUNT, SHEET_ONLY);

/** The portal matches these headings letter for letter, so they are not translated. */
const LAGOS_COLUMNS: readonly ColumnOf<Payslip>[] = [
  columnOf('name', 'text', (slip) => slip.employee.name),
  columnOf('tax_payer_number', 'id', (slip) => slip.employee.taxId),
  columnOf('nationality', 'text', (slip) => slip.employee.nationality),
  columnOf('designation', 'text', (slip) => slip.employee.jobTitle),
  columnOf('no_of_months', 'count', () => '1'),
  sumColumn('1-Basic Salary', 'basic'),
  sumColumn('2-Housing', 'housing'),
  sumColumn('3-Transport', 'transport'),
  ...['4-Furniture', '5-Education', '6-Lunch', '7-Passage', '8-Leave'].map(nil),
  sumColumn('9-Bonus', 'bonus'),
  ...['10-13th Month', '11-Utility'].map(nil),
  sumColumn('12-Other Allowances', 'otherAllowances', 'benefitsInKind', 'payAdjustment'),
  sumColumn('13-NHF', 'nhf'),
  sumColumn('14-NHIS', 'nhis'),
  sumColumn('15-National Pension Scheme', 'pension'),
  columnOf('16-Life Assurance', 'amount', (slip) => toAmount(money(slip.working.lifePremium).div(12))),
  sumColumn('gross_income', 'gross', 'benefitsInKind'),
  sumColumn('tax_payable', 'paye'),
];

export const lagosUpload = runReport((source, everyone) => {
  const { t } = source;
  const slips = inState(everyone, 'Lagos');
  return {
    tables: [listTable(source, LAGOS_COLUMNS, slips)],
    warnings: [
      t('reports.note.checkTemplate'),
      ...missingDetails(everyone, ['state'], t),
      ...missingDetails(slips, ['taxId'], t),
    ],
    footnotes: [t('reports.note.lagosColumns')],
  };
});

export const pensionList = runReport((source, everyone) => {
  const { t } = source;
  const slips = everyone.filter((slip) => slip.pension !== NIL_AMOUNT || slip.employerPension !== NIL_AMOUNT);
  const columns = [
    ...(['name', 'staffId', 'pensionAdministrator', 'pensionPin'] as const).map((field) =>
      personColumn(t, field),
    ),
    sumColumn(t('reports.column.employeeShare'), 'pension'),
    sumColumn(t('reports.column.employerShare'), 'employerPension'),
    sumColumn(t('common.total'), 'pension', 'employerPension'),
    monthColumn(source),
  ];
  return {
    tables: [listTable(source, columns, slips)],
    warnings: missingDetails(slips, ['pensionAdministrator', 'pensionPin'], t),
  };
});

export const nhfList = runReport((source, everyone) => {
  const { t } = source;
  const slips = everyone.filter((slip) => slip.nhf !== NIL_AMOUNT);
  const columns = [
    ...(['name', 'staffId', 'nhfNumber'] as const).map((field) => personColumn(t, field)),
    payColumn(t, 'nhf'),
    monthColumn(source),
  ];
  return { tables: [listTable(source, columns, slips)], warnings: missingDetails(slips, ['nhfNumber'], t) };
});

export const bankPayments = runReport((source, everyone) => {
  const { t, request } = source;
  const slips = everyone.filter((slip) => money(slip.net).gt(0));
  const narration = t('reports.page.narration', { month: request.period });
  const columns = [
    ...(['name', 'staffId', 'bankName', 'bankAccount'] as const).map((field) => personColumn(t, field)),
    payColumn(t, 'net'),
    columnOf(t('reports.column.narration'), 'text', () => narration, SHEET_ONLY),
  ];
  return {
    tables: [listTable(source, columns, slips)],
    warnings: missingDetails(slips, ['bankName', 'bankAccount'], t),
  };
});
