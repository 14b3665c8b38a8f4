import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { monthsOfYear } from '../../src/domain/years';
import { inEnglish } from '../../src/i18n';
import type { Books } from '../../src/services/books/books';
import { loadRuns } from '../../src/services/books/payrollRuns';
import { profileIn } from '../../src/services/books/profile';
import { buildReport } from '../../src/services/reports';
import { REPORTS, type ReportRequest, reportsFor } from '../../src/services/reports/catalogue';
import { sheetFile } from '../../src/services/reports/files';
import { calendarYearOf } from '../../src/utils/dates';
import { loadCase } from './loadCase';

/** Each report of the first year, by file name. One that payroll issues more than once carries its period. */
async function firstYearRequests(books: Books): Promise<Map<string, ReportRequest>> {
  const profile = await books.read(profileIn);
  const [year] = profile.years;
  const requests = new Map<string, ReportRequest>();
  if (!year) return requests;
  const runs = (await loadRuns(books))
    .map(({ month }) => month)
    .filter((month) => monthsOfYear(year).includes(month));
  const payYears = runs.map((month) => String(calendarYearOf(month)));
  for (const report of reportsFor(profile)) {
    const kind = REPORTS[report].period;
    if (kind === 'year' || kind === 'span') requests.set(report, { report, period: year.id });
    else
      for (const period of kind === 'run' ? runs : payYears)
        requests.set(`${report}-${period}`, { report, period });
  }
  return requests;
}

/** `books reports CASE DIR` */
export async function run(args: string[]): Promise<void> {
  const [casePath, folder] = args;
  if (casePath === undefined || folder === undefined || args.length > 2)
    throw new Error('Usage: books reports CASE DIR');
  const { books } = await loadCase(casePath);
  mkdirSync(folder, { recursive: true });
  for (const [name, request] of await firstYearRequests(books)) {
    const report = await buildReport(books, request, inEnglish);
    for (const format of ['csv', 'xlsx'] as const) {
      writeFileSync(join(folder, `${name}.${format}`), (await sheetFile(report, format, inEnglish)).bytes);
    }
  }
}
