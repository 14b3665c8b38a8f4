import {
  BLANK_EMPLOYEE,
  type Employee,
  employeeForm,
  type EmployeeInput,
  type EmployeeValues,
} from '../../types/employee';
import { type Message, readFault, Refusal } from '../../types/message';
import { cellAt, type Cells, columnLetters, isBlankCell, isEmptyRow, type Sheet } from '../import/cells';
import { createDateReader, type DateOrder, provenOrder, weighDates } from '../import/dateCell';
import { type Columns, findHeadings, headingKey, type HeadingRow } from '../import/headings';
import { cashPayOf } from './contributions';
import { createCellReader } from './rosterCells';
import { ROSTER_FIELDS, ROSTER_HEADINGS, type RosterField } from './rosterColumns';

export const MOST_ROSTER_ROWS = 10_000;

export interface RosterFault {
  /** As the spreadsheet numbers it. */
  row: number;
  heading: string;
  cell: string;
  reason: Message;
}

export interface RosterReading {
  employees: { row: number; values: EmployeeValues }[];
  faults: RosterFault[];
  /** The headings of columns that hold something and match no field. */
  unread: string[];
  /** A date that shows why the user must say whether days or months come first. */
  doubtfulDate: string | undefined;
}

const isEnough = (columns: Columns<RosterField>): boolean =>
  columns.staffId !== undefined &&
  columns.basic !== undefined &&
  (columns.name ?? columns.surname) !== undefined;

export const rosterHeadingsIn = (sheet: Sheet): HeadingRow<RosterField> | null =>
  findHeadings(sheet.rows, ROSTER_HEADINGS, isEnough);

type Fault = [RosterField, Message];
type Typed = Partial<Record<RosterField, string | boolean>>;

/** Checks one row's cells with the employee form's own rules, and a few that only a file needs. */
function checkRow({ firstName, middleName, surname, gross, ...typed }: Typed): EmployeeValues | Fault[] {
  const nameParts = [typed.name ?? firstName, middleName, surname].filter(Boolean).map(String);
  const [first = '', ...others] = nameParts;
  const name = [first, ...others.filter((part) => !typed.name || !first.includes(part))].join(' ');
  const parsed = employeeForm.safeParse({ ...BLANK_EMPLOYEE, ...(typed as Partial<EmployeeInput>), name });
  const faults = (parsed.error?.issues ?? []).map((issue): Fault => [
    issue.path[0] as RosterField,
    readFault(issue.message),
  ]);
  // An empty cell here is more often a formula with no saved value than a wage of nil.
  if (!typed.basic) faults.push(['basic', { key: 'faults.amount.empty' }]);
  if (!typed.earlierYear && (typed.earlierGross || typed.earlierContributions || typed.earlierPaye)) {
    faults.push(['earlierYear', { key: 'roster.faults.earlierYear' }]);
  }
  if (!parsed.success || faults.length > 0) return faults;
  const sum = cashPayOf(parsed.data);
  return gross && gross !== sum
    ? [['gross', { key: 'roster.import.faults.gross', values: { amount: sum } }]]
    : parsed.data;
}

/** The database compares staff IDs without the case of plain letters. */
const idKey = (staffId: string): string => staffId.toLowerCase();

/** Reads a sheet of employees, and lists every fault in it. Nobody is left out without one. */
export function readRoster(
  sheet: Sheet,
  roster: readonly Employee[],
  chosenOrder: DateOrder | null = null,
): RosterReading {
  const found = rosterHeadingsIn(sheet);
  if (!found) throw new Refusal('roster.import.faults.headings');
  const { columns } = found;
  const headings = sheet.rows[found.row] ?? [];
  const at = (cells: Cells, field: RosterField): string => cellAt(cells, columns[field]);
  const isHeadingAgain = (cells: Cells): boolean =>
    at(cells, 'staffId') === at(headings, 'staffId') && at(cells, 'basic') === at(headings, 'basic');
  const isTotal = (cells: Cells): boolean => {
    const words =
      [at(cells, 'staffId'), at(cells, 'name'), at(cells, 'surname')].join('') || cellAt(cells, 0);
    return /^(grand|sub)?totals?$/.test(headingKey(words));
  };
  const body = sheet.rows
    .map((cells, index) => ({ cells, row: index + 1 }))
    .slice(found.row + 1)
    .filter(({ cells }) => !isEmptyRow(cells) && !isHeadingAgain(cells) && !isTotal(cells));
  if (body.length === 0) throw new Refusal('roster.import.faults.nobody');
  if (body.length > MOST_ROSTER_ROWS) {
    throw new Refusal('roster.import.faults.tooMany', { limit: MOST_ROSTER_ROWS.toLocaleString('en') });
  }

  const readDate = createDateReader();
  const evidence = weighDates(
    body.flatMap(({ cells }) => [at(cells, 'startedOn'), at(cells, 'leftOn')]),
    readDate,
  );
  const proven = provenOrder(evidence);
  const readCell = createCellReader(readDate, proven ?? chosenOrder);
  const holders = new Map<string, Message>(
    roster.map(({ name, staffId }) => [
      idKey(staffId),
      { key: 'roster.faults.staffIdTaken', values: { name, staffId } },
    ]),
  );
  const reading: RosterReading = {
    employees: [],
    faults: [],
    unread: unreadColumns(
      headings,
      columns,
      body.map(({ cells }) => cells),
    ),
    doubtfulDate: proven ? undefined : (evidence.doubtful ?? evidence.proof.dayFirst),
  };

  for (const { cells, row } of body) {
    const typed: Typed = {};
    const faults = new Map<RosterField, Message>();
    for (const field of ROSTER_FIELDS) {
      const value = readCell(field, at(cells, field));
      if (typeof value === 'object') faults.set(field, value);
      else if (value !== undefined) typed[field] = value;
    }
    if (typed.staffId) {
      const key = idKey(String(typed.staffId));
      const holder = holders.get(key);
      if (holder) faults.set('staffId', holder);
      else holders.set(key, { key: 'roster.import.faults.repeated', values: { row } });
    }
    // An unquoted `300,000` in a CSV splits in two, and pushes every later cell into the wrong column.
    if (cells.slice(headings.length).some((cell) => cell !== '')) {
      const cell = cells.findLast((extra) => extra !== '') ?? '';
      reading.faults.push({
        row,
        heading: columnLetters(cells.lastIndexOf(cell)),
        cell,
        reason: { key: 'roster.import.faults.extraCells' },
      });
      continue;
    }
    const checked = checkRow(typed);
    if (Array.isArray(checked)) {
      for (const [field, reason] of checked) if (!faults.has(field)) faults.set(field, reason);
    } else if (faults.size === 0) {
      reading.employees.push({ row, values: checked });
    }
    for (const [field, reason] of faults) {
      reading.faults.push({
        row,
        heading: at(headings, field) || ROSTER_HEADINGS[field][0],
        cell: at(cells, field),
        reason,
      });
    }
  }
  return reading;
}

function unreadColumns(headings: Cells, columns: Columns<RosterField>, rows: readonly Cells[]): string[] {
  const used = new Set(Object.values(columns));
  return headings.flatMap((heading, column) => {
    const isSerialNumber = /^(sn|sno|no|serial(no|number)?)$/.test(headingKey(heading));
    const isUnread =
      !used.has(column) && !isSerialNumber && rows.some((cells) => !isBlankCell(cellAt(cells, column)));
    return isUnread ? [heading || columnLetters(column)] : [];
  });
}
