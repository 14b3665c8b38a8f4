import { zipSync } from 'fflate';
import { Refusal, type Translate } from '../../types/message';
import { safeFileName } from '../device/fileRules';
import type { OutgoingFile, PdfMaker } from '../device/types';
import { type ExportFormat, MOST_PDF_ROWS } from './catalogue';
import { mainTableOf, type Report, rowCountOf } from './model';
import { layOut } from './paper/layOut';
import { writeCsv } from './writers/csv';
import { pause } from './writers/shared';
import { writeXlsx, XLSX_TYPE } from './writers/xlsx';

export async function sheetFile(
  report: Report,
  format: Exclude<ExportFormat, 'pdf'>,
  t: Translate,
): Promise<OutgoingFile> {
  if (format === 'xlsx') {
    return {
      name: safeFileName(report.nameParts, 'xlsx'),
      mimeType: XLSX_TYPE,
      bytes: await writeXlsx(report, t),
    };
  }
  const bytes = await writeCsv(mainTableOf(report), { forExcel: format === 'excelCsv' });
  return { name: safeFileName(report.nameParts, 'csv'), mimeType: 'text/csv', bytes };
}

export async function pdfFile(report: Report, pdf: PdfMaker, t: Translate): Promise<OutgoingFile> {
  const rows = report.tables.reduce((count, table) => count + rowCountOf(table), 0);
  if (rows > MOST_PDF_ROWS) throw new Refusal('reports.fault.tooManyRows', { rows, most: MOST_PDF_ROWS });
  const bytes = await pdf.make(layOut(report, t));
  return { name: safeFileName(report.nameParts, 'pdf'), mimeType: 'application/pdf', bytes };
}

export type OnProgress = (done: number, total: number) => void;

/** A ZIP with a PDF for each report, so that nobody is handed a file that holds another's pay. */
export async function zipOfPdfs(
  reports: readonly Report[],
  nameParts: readonly string[],
  { pdf, t, onProgress }: { pdf: PdfMaker; t: Translate; onProgress?: OnProgress },
): Promise<OutgoingFile> {
  const entries: Record<string, Uint8Array> = {};
  // Different staff IDs can give one name, and Windows ignores case, so a name that is taken gets a number.
  const timesUsed = new Map<string, number>();
  for (const [index, report] of reports.entries()) {
    onProgress?.(index, reports.length);
    await pause();
    const { name, bytes } = await pdfFile(report, pdf, t);
    const times = (timesUsed.get(name.toLowerCase()) ?? 0) + 1;
    timesUsed.set(name.toLowerCase(), times);
    entries[times === 1 ? name : name.replace(/\.pdf$/, ` (${times}).pdf`)] = bytes;
  }
  onProgress?.(reports.length, reports.length);
  // A PDF is compressed already.
  return {
    name: safeFileName(nameParts, 'zip'),
    mimeType: 'application/zip',
    bytes: zipSync(entries, { level: 0 }),
  };
}
