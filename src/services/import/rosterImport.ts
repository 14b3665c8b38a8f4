import type { Sheet } from '../../domain/import/cells';
import type { DateOrder } from '../../domain/import/dateCell';
import { buildEmployee } from '../../domain/payroll/employment';
import { TEMPLATE_HEADINGS } from '../../domain/payroll/rosterColumns';
import { readRoster, rosterHeadingsIn, type RosterReading } from '../../domain/payroll/rosterSheet';
import { Refusal } from '../../types/message';
import type { Books } from '../books/books';
import { rosterIn } from '../books/employees';
import type { OutgoingFile } from '../device/types';
import { readTables } from './readTables';

/** The sheets of a CSV or XLSX file that have a roster's headings. There is at least one. */
export async function rosterSheetsIn(bytes: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
  const [first, ...others] = (await readTables(bytes)).filter((sheet) => rosterHeadingsIn(sheet) !== null);
  if (!first) throw new Refusal('roster.import.faults.headings');
  return [first, ...others];
}

export const previewRoster = (
  books: Books,
  sheet: Sheet,
  dateOrder: DateOrder | null,
): Promise<RosterReading> => books.read(async (repo) => readRoster(sheet, await rosterIn(repo), dateOrder));

/** Adds everyone in the sheet, or nobody if any row has a fault. Returns how many were added. */
export const importRoster = (books: Books, sheet: Sheet, dateOrder: DateOrder | null): Promise<number> =>
  books.write(async (repo) => {
    const { employees, faults } = readRoster(sheet, await rosterIn(repo), dateOrder);
    if (faults[0]) throw new Refusal('roster.import.faults.notImported', { row: faults[0].row });
    await repo.employees.putMany(employees.map(({ values }) => buildEmployee(books.newId(), values)));
    return employees.length;
  });

export const rosterTemplate = (): OutgoingFile => ({
  name: 'roster-template.csv',
  mimeType: 'text/csv',
  bytes: new TextEncoder().encode(`${TEMPLATE_HEADINGS.join()}\r\n`),
});
