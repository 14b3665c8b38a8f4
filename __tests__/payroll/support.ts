import { DEFAULT_RULES } from '../../src/domain/rules/defaults';
import type { Books } from '../../src/services/books/books';
import { rosterIn, saveEmployee } from '../../src/services/books/employees';
import { lockRun, saveExtras, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { BLANK_EMPLOYEE, type EmployeeInput, payTermsForm } from '../../src/types/employee';
import { BLANK_EXTRAS, type ExtrasInput, PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import type { Rules } from '../../src/types/rules';

/** Gross 450,000; pension 36,000; NHF 7,500; PAYE 55,670; net 350,830. */
export const ADA: EmployeeInput = {
  ...BLANK_EMPLOYEE,
  name: 'Ada Obi',
  staffId: '007',
  state: 'Lagos',
  basic: '300000',
  housing: '100000',
  transport: '50000',
};
export const NO_DEDUCTIONS = { housing: '', transport: '', pensionOptIn: false, nhfOptIn: false };

export const termsOf = (changes: Partial<EmployeeInput> = {}) => payTermsForm.parse({ ...ADA, ...changes });
export const rulesWith = (payroll: Partial<Rules['payroll']>): Rules => ({
  ...DEFAULT_RULES,
  payroll: { ...DEFAULT_RULES.payroll, ...payroll },
});

/** Adds or edits the employee with this id. */
export const saveStaff = (books: Books, changes: Partial<EmployeeInput> = {}, id = 'ada') =>
  saveEmployee(books, id, { ...ADA, ...changes });

export const loadRoster = (books: Books) => books.read(rosterIn);
export const lockedSlipsIn = (books: Books) => books.read((repo) => repo.payslips.select('ORDER BY month'));

export const slipsIn = async (books: Books, month: string) => (await loadRunSlips(books, month))!.slips;

export async function draftMonth(books: Books, month: string, extras?: Partial<ExtrasInput>) {
  await startRun(books, month);
  if (extras) await saveExtras(books, month, 'ada', { ...BLANK_EXTRAS, ...extras });
  return slipsIn(books, month);
}

/** Locks a month, and returns its first slip as stored. */
export async function payMonth(books: Books, month: string, extras?: Partial<ExtrasInput>) {
  await lockRun(books, month, await draftMonth(books, month, extras), PAID_AT_MONTH_END);
  return (await slipsIn(books, month))[0]!;
}

export const postedIn = async (books: Books) =>
  (await books.read((repo) => repo.transactions.all())).map(({ category, amount, date, paidOn }) => ({
    category,
    amount,
    date,
    paidOn,
  }));
