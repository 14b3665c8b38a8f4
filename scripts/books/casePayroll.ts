import { z } from 'zod';
import type { Books } from '../../src/services/books/books';
import { saveEmployee } from '../../src/services/books/employees';
import { discardDraft, loadRuns, lockRun, saveExtras, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { BLANK_EMPLOYEE, type EmployeeInput } from '../../src/types/employee';
import { BLANK_EXTRAS, PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import * as stored from '../../src/types/stored';
import { calendarYearOf, type Month } from '../../src/utils/dates';

const employeeFields = z
  .strictObject({
    basic: z.string(),
    housing: z.string(),
    transport: z.string(),
    otherAllowances: z.string(),
    benefitsInKind: z.string(),
    annualRent: z.string(),
    homeLoanInterest: z.string(),
    lifePremium: z.string(),
    pensionOptIn: z.boolean(),
    nhfOptIn: z.boolean(),
    nhisOptIn: z.boolean(),
    startedOn: z.string().nullable(),
    leftOn: z.string().nullable(),
    earlierPay: z
      .strictObject({ gross: z.string(), contributions: z.string(), paye: z.string() })
      .partial()
      .nullable(),
  })
  .partial();

export const caseEmployeeSchema = employeeFields.extend({ staffId: z.string() });
export const caseRunSchema = z.strictObject({
  month: stored.month,
  changes: z.record(z.string(), employeeFields).optional(),
  bonus: z.record(z.string(), z.string()).optional(),
});
type CaseEmployee = z.infer<typeof caseEmployeeSchema>;
type CaseRun = z.infer<typeof caseRunSchema>;

interface Loaded {
  id: string;
  fields: CaseEmployee;
  firstPaid?: Month;
}

/** A case gives earlier pay for the calendar year of the employee's first run. */
function formOf(
  { earlierPay, startedOn, leftOn, ...fields }: CaseEmployee,
  firstRun: Month | undefined,
): EmployeeInput {
  return {
    ...BLANK_EMPLOYEE,
    ...fields,
    name: fields.staffId,
    startedOn: startedOn ?? '',
    leftOn: leftOn ?? '',
    earlierYear: earlierPay && firstRun ? String(calendarYearOf(firstRun)) : '',
    earlierGross: earlierPay?.gross ?? '',
    earlierContributions: earlierPay?.contributions ?? '',
    earlierPaye: earlierPay?.paye ?? '0',
  };
}

/** Enters a case's employees, then starts and locks each of its runs, as the screens would. */
export async function loadCasePayroll(
  books: Books,
  employees: readonly CaseEmployee[],
  payroll: readonly CaseRun[],
): Promise<void> {
  const staff = new Map<string, Loaded>();
  const named = (staffId: string): Loaded => {
    const found = staff.get(staffId);
    if (!found) throw new Error(`The case has no employee ${staffId}.`);
    return found;
  };
  for (const fields of employees) {
    const { id } = await saveEmployee(books, books.newId(), formOf(fields, undefined));
    staff.set(fields.staffId, { id, fields });
  }

  for (const { month, changes = {}, bonus = {} } of payroll) {
    for (const [staffId, changed] of Object.entries(changes))
      Object.assign(named(staffId), { fields: { ...named(staffId).fields, ...changed } });
    for (const [staffId, { id, fields, firstPaid }] of staff) {
      const mayBeFirstRun = fields.earlierPay && !firstPaid;
      if (staffId in changes || mayBeFirstRun)
        await saveEmployee(books, id, formOf(fields, firstPaid ?? month));
    }
    await startRun(books, month);
    for (const [staffId, amount] of Object.entries(bonus)) {
      await saveExtras(books, month, named(staffId).id, { ...BLANK_EXTRAS, bonus: amount });
    }
    const slips = (await loadRunSlips(books, month))?.slips ?? [];
    await (slips.length > 0 ? lockRun(books, month, slips, PAID_AT_MONTH_END) : discardDraft(books, month));
    for (const slip of slips) named(slip.employee.staffId).firstPaid ??= month;
  }
}

const FIGURES = ['gross', 'pension', 'nhf', 'nhis', 'paye', 'net', 'employerPension'] as const;

/** Every slip's figures, keyed `payslip/MONTH/STAFF/FIGURE`. */
export async function payslipFigures(books: Books): Promise<Map<string, string>> {
  const figures = new Map<string, string>();
  for (const { month } of await loadRuns(books)) {
    for (const slip of (await loadRunSlips(books, month))?.slips ?? []) {
      for (const name of FIGURES)
        figures.set(`payslip/${month}/${slip.employee.staffId}/${name}`, slip[name]);
    }
  }
  return figures;
}
