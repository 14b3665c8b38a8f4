import { Refusal, type Translate } from '../../types/message';
import { type Month, monthText } from '../../utils/dates';
import type { Books } from '../books/books';
import { profileIn } from '../books/profile';
import type { OutgoingFile, PdfMaker } from '../device/types';
import { cashFlowStatement } from './books/cashFlow';
import { ledgerReport } from './books/ledger';
import { type ExportFormat, MOST_PDF_ROWS, type ReportId, type ReportRequest } from './catalogue';
import { type OnProgress, pdfFile, sheetFile, zipOfPdfs } from './files';
import type { Report } from './model';
import { annualReturn } from './payroll/annualReturn';
import {
  bankPayments,
  lagosUpload,
  nhfList,
  payeSchedule,
  payrollSummary,
  pensionList,
  requireRun,
} from './payroll/monthly';
import { marksOf, slipReport } from './payroll/slip';
import type { BuildReport } from './source';
import { capitalAllowances, capitalGains, inventorySchedule } from './tax/schedules';
import { companyTax, personalTax, profitAndLoss } from './tax/computations';
import { vatSchedule } from './tax/vat';
import { whtCredits, whtSchedule } from './tax/wht';

/** The way in to the reports. Screens load it with `import()`, so that it costs nothing at start. */

const BUILDERS: Record<ReportId, BuildReport> = {
  'company-tax': companyTax,
  'personal-tax': personalTax,
  'vat-schedule': vatSchedule,
  'wht-schedule': whtSchedule,
  'wht-credits': whtCredits,
  'capital-allowances': capitalAllowances,
  'capital-gains': capitalGains,
  'profit-and-loss': profitAndLoss,
  'cash-flow': cashFlowStatement,
  inventory: inventorySchedule,
  ledger: ledgerReport,
  'payroll-summary': payrollSummary,
  'paye-schedule': payeSchedule,
  'paye-lagos-upload': lagosUpload,
  'paye-annual-return': annualReturn,
  'pension-list': pensionList,
  'nhf-list': nhfList,
  'bank-payments': bankPayments,
};

/** A long list asks for the same few words on every row, and translating is slow. */
function rememberingWords(t: Translate): Translate {
  const words = new Map<string, string>();
  return (key, values) => {
    if (values) return t(key, values);
    const word = words.get(key) ?? t(key);
    words.set(key, word);
    return word;
  };
}

/** With a `rowLimit`, a long list holds only its first rows, and still the totals of them all. */
export const buildReport = (
  books: Books,
  request: ReportRequest,
  t: Translate,
  rowLimit = Infinity,
): Promise<Report> =>
  books.read(async (repo) =>
    BUILDERS[request.report]({
      repo,
      profile: await profileIn(repo),
      request,
      t: rememberingWords(t),
      rowLimit,
    }),
  );

export interface Printing {
  pdf: PdfMaker;
  t: Translate;
  onProgress?: OnProgress;
}

export async function reportFile(
  books: Books,
  request: ReportRequest,
  format: ExportFormat,
  { pdf, t }: Printing,
): Promise<OutgoingFile> {
  return format === 'pdf'
    ? pdfFile(await buildReport(books, request, t, MOST_PDF_ROWS), pdf, t)
    : sheetFile(await buildReport(books, request, t), format, t);
}

export async function slipFile(
  books: Books,
  month: Month,
  employeeId: string,
  { pdf, t }: Printing,
): Promise<OutgoingFile> {
  const { run, slips } = await books.read((repo) => requireRun(repo, month));
  const slip = slips.find((each) => each.employeeId === employeeId);
  if (!slip) throw new Refusal('reports.fault.noSlip', { month });
  return pdfFile(slipReport(slip, run, t), pdf, t);
}

export async function allSlipsFile(books: Books, month: Month, printing: Printing): Promise<OutgoingFile> {
  const { t } = printing;
  const { run, slips } = await books.read((repo) => requireRun(repo, month));
  const [first] = slips;
  if (!first) throw new Refusal('reports.fault.noSlips', { month });
  const nameParts = [first.employer.name, 'pay-slips', monthText(month), marksOf(run, t).name];
  return zipOfPdfs(
    slips.map((slip) => slipReport(slip, run, t)),
    nameParts,
    printing,
  );
}
