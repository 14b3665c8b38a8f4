import { sumOfAmounts } from '../../../domain/payroll/amounts';
import type { PayAmounts } from '../../../domain/payroll/totals';
import type { Person } from '../../../types/employee';
import type { Translate } from '../../../types/message';
import type { Payslip } from '../../../types/payslip';
import { STATES } from '../../../types/states';
import { rosterIn } from '../../books/employees';
import type { Column, Report, Table } from '../model';
import { type ReportSource, titleOf } from '../source';
import { type ColumnOf, columnOf, firstRowsOf, SHEET_ONLY, tableOf, withTotals } from '../tables';

/** What the payroll lists share. */

/** One employee's pay, for a month or a year. */
export type PayRow = PayAmounts & Pick<Payslip, 'employee'>;
type Options = Pick<Column, 'sheetOnly'>;

export const personColumn = (t: Translate, field: keyof Person, options?: Options): ColumnOf<PayRow> =>
  columnOf(
    t(`reports.column.${field === 'name' ? 'employee' : field === 'bankName' ? 'bank' : field}`),
    /(Id|Pin|Number|Account)$/.test(field) ? 'id' : 'text',
    (row) => row.employee[field],
    options,
  );

export const payColumn = (t: Translate, field: keyof PayAmounts, options?: Options): ColumnOf<PayRow> =>
  columnOf(t(`payroll.line.${field}`), 'amount', (row) => row[field], options);

export const sumColumn = (heading: string, ...fields: (keyof PayAmounts)[]): ColumnOf<PayRow> =>
  columnOf(heading, 'amount', (row) => sumOfAmounts(fields.map((field) => row[field])));

/** A spreadsheet gets every part of the pay, and a page only the gross. */
export const grossColumns = (t: Translate): ColumnOf<PayRow>[] => [
  ...(['basic', 'housing', 'transport', 'otherAllowances', 'bonus', 'payAdjustment'] as const).map((field) =>
    payColumn(t, field, SHEET_ONLY),
  ),
  payColumn(t, 'gross'),
];

export const listTable = <Item>(
  source: ReportSource,
  columns: readonly ColumnOf<Item>[],
  items: readonly Item[],
): Table =>
  firstRowsOf(
    withTotals(tableOf(titleOf(source), columns, items), source.t('common.total')),
    source.rowLimit,
  );

/** A return needs IDs that may have been entered only after the run was locked. What a slip does hold stands. */
export async function withLaterDetails<Slip extends Payslip>(
  { repo }: ReportSource,
  slips: readonly Slip[],
): Promise<Slip[]> {
  const roster = new Map((await rosterIn(repo)).map((employee) => [employee.id, employee]));
  return slips.map((slip) => {
    const now = roster.get(slip.employeeId);
    const gaps = (Object.keys(slip.employee) as (keyof Person)[]).filter(
      (field) => slip.employee[field] === null && now?.[field],
    );
    if (gaps.length === 0) return slip;
    return {
      ...slip,
      employee: { ...slip.employee, ...Object.fromEntries(gaps.map((field) => [field, now?.[field]])) },
    };
  });
}

const MOST_NAMED = 3;
type Needed =
  'taxId' | 'state' | 'pensionPin' | 'pensionAdministrator' | 'nhfNumber' | 'bankName' | 'bankAccount';

/** Says who lacks each detail that the list needs, and where to add it. */
export const missingDetails = (rows: readonly PayRow[], needed: readonly Needed[], t: Translate): string[] =>
  needed.flatMap((field) => {
    const lacking = [
      ...new Map(
        rows
          .filter((row) => row.employee[field] === null)
          .map(({ employee }) => [employee.staffId, employee.name]),
      ).values(),
    ];
    const names = lacking.slice(0, MOST_NAMED).join(', ') + (lacking.length > MOST_NAMED ? ', …' : '');
    const detail = t(`reports.detail.${field}`);
    return lacking.length === 0 ? [] : t('reports.note.staffLack', { count: lacking.length, detail, names });
  });

export const inState = <Item extends PayRow>(
  rows: readonly Item[],
  state: string | undefined,
): readonly Item[] => (state === undefined ? rows : rows.filter((row) => row.employee.state === state));

/** The states to choose from, and the name of the one chosen. */
export const stateChoice = (
  { request: { authority }, t }: ReportSource,
  rows: readonly PayRow[],
): Pick<Report, 'authorities' | 'facts'> => {
  const present = new Set(rows.map((row) => row.employee.state));
  return {
    authorities: STATES.filter((state) => present.has(state) || state === authority).map((state) => ({
      value: state,
      label: state,
    })),
    facts: [[t('reports.column.state'), authority ?? t('reports.page.allStates')]],
  };
};
