import { isUnderOldLaw } from '../../../domain/payroll/run';
import { type SlipLine, slipLines, slipRemarks } from '../../../domain/payroll/slipLines';
import type { Translate } from '../../../types/message';
import type { PayrollRun } from '../../../types/payrollRun';
import type { Payslip } from '../../../types/payslip';
import { daysInMonth, monthText } from '../../../utils/dates';
import { sumOf, toAmount } from '../../../utils/money';
import type { Report, Row } from '../model';

/** How a run's papers are marked. A spreadsheet has no room for a stamp, so a draft's file name says so too. */
export function marksOf(run: PayrollRun, t: Translate): { stamp?: string; name: string; warnings: string[] } {
  const warnings = isUnderOldLaw(run.month) ? [t('payroll.oldLaw')] : [];
  return run.status === 'draft'
    ? { stamp: t('reports.note.draft'), name: 'draft', warnings }
    : { name: '', warnings };
}

function factsOf({ employee, daysEmployed, month }: Payslip, t: Translate): Report['facts'] {
  const days = daysInMonth(month);
  const joined = (...parts: (string | null)[]): string => parts.filter(Boolean).join(', ');
  const facts: [string, string | null][] = [
    [t('reports.column.employee'), employee.name],
    [t('reports.column.staffId'), employee.staffId],
    [t('reports.column.jobTitle'), employee.jobTitle],
    [t('reports.column.taxId'), employee.taxId ?? t('reports.page.notGiven')],
    [t('reports.column.state'), employee.state],
    [
      t('reports.slip.daysPaid'),
      daysEmployed < days ? t('reports.slip.daysOf', { daysEmployed, days }) : null,
    ],
    [t('reports.column.pensionPin'), joined(employee.pensionPin, employee.pensionAdministrator)],
    [t('reports.column.nhfNumber'), employee.nhfNumber],
    [t('reports.column.bank'), joined(employee.bankName, employee.bankAccount)],
  ];
  return facts.flatMap(([label, value]) => (value ? [[label, value] as const] : []));
}

/** Everything here comes from the slip's own copy, so a reprint is the same after any later edit. */
export function slipReport(slip: Payslip, run: PayrollRun, t: Translate): Report {
  const { earnings, deductions, employerCosts } = slipLines(slip);
  const section = (heading: string, lines: readonly SlipLine[]): Row[] => [
    { cells: [heading], style: 'heading' },
    ...lines.map(({ id, amount }) => ({ cells: [t(`payroll.line.${id}`), amount] })),
  ];
  const deducted = toAmount(sumOf(deductions.map(({ amount }) => amount)));
  const rows: Row[] = [
    ...section(t('reports.slip.earnings'), earnings),
    { cells: [t('payroll.line.gross'), slip.gross], style: 'subtotal' },
    ...section(t('reports.slip.deductions'), deductions),
    { cells: [t('reports.slip.totalDeductions'), deducted], style: 'subtotal' },
    { cells: [t('payroll.line.net'), slip.net], style: 'total' },
    ...(employerCosts.length > 0 ? section(t('reports.slip.employerPays'), employerCosts) : []),
  ];
  const title = t('reports.slip.title');
  const { stamp, name, warnings } = marksOf(run, t);
  return {
    title,
    issuer: slip.employer,
    period: monthText(slip.month),
    ruleVersion: slip.ruleVersion,
    nameParts: ['pay-slip', monthText(slip.month), name, slip.employee.staffId, slip.employee.name],
    stamp,
    facts: factsOf(slip, t),
    warnings,
    tables: [
      {
        title,
        statement: true,
        columns: [
          { heading: t('reports.column.item'), kind: 'text' },
          { heading: t('reports.column.amount'), kind: 'amount' },
        ],
        rows,
      },
    ],
    footnotes: [
      ...(slip.note ? [slip.note] : []),
      ...slipRemarks(slip).map(({ key, values }) => t(key, values)),
    ],
  };
}
