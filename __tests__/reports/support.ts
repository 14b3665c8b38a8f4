import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { saveEmployee } from '../../src/services/books/employees';
import { lockRun, startRun } from '../../src/services/books/payrollRuns';
import { loadRunSlips } from '../../src/services/books/payslips';
import { reportFile } from '../../src/services/reports';
import type { ExportFormat, ReportRequest } from '../../src/services/reports/catalogue';
import { BLANK_EMPLOYEE, type EmployeeInput } from '../../src/types/employee';
import { PAID_AT_MONTH_END } from '../../src/types/payrollRun';
import { fakeDevice } from '../support/fakeDevice';

export const printing = () => ({ pdf: fakeDevice().pdf, t: inEnglish });

export const exported = (books: Books, request: ReportRequest, format: ExportFormat) =>
  reportFile(books, request, format, printing());

/** The fake device's PDF is its lines of text. */
export const linesOf = ({ bytes }: { bytes: Uint8Array }) => strFromU8(bytes).split('\n');

export function csvRecords(bytes: Uint8Array) {
  const { data, errors } = Papa.parse<Record<string, string>>(strFromU8(bytes), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

export const recordsOf = async (books: Books, request: ReportRequest) =>
  csvRecords((await exported(books, request, 'csv')).bytes);

/** The pay of acceptance check 2. */
export const OLA: EmployeeInput = {
  ...BLANK_EMPLOYEE,
  name: 'Ọláyínká Ṣẹ́gun',
  staffId: '007',
  taxId: '0012345678901',
  state: 'Lagos',
  basic: '300000',
  housing: '100000',
  transport: '50000',
};

export const hire = (books: Books, id: string, changes: Partial<EmployeeInput> = {}) =>
  saveEmployee(books, id, { ...OLA, ...changes });

export async function lockMonth(books: Books, month: string) {
  await startRun(books, month);
  const { slips } = (await loadRunSlips(books, month))!;
  await lockRun(books, month, slips, PAID_AT_MONTH_END);
  return slips;
}
