import { type Day, isDay } from '../../utils/dates';
import { plainText } from './cells';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december',
];
const LONGEST = 80;
const TIME_AFTER =
  /(?<=\d)(?:[ T,]+|,? at | ?[|@(] ?| - |(?<=20\d\d):?)\d{1,2}(?:[:h]\d\d(?::\d\d(?:[.,:]\d+)?)?|\.\d\d\.\d\d(?:\.\d+)?|(?= ?[ap]m)) ?(?:[ap]\.?m\.?)? ?(?:z|wat|utc|gmt)? ?(?:[+-]\d\d?:?\d{0,2})?(?: ?\([a-z ]+)?\)?$/i;
const TIME_BEFORE = /^\d\d?:\d\d(?::\d\d)? ?(?:[ap]m)?[ ,|]+/i;
/** As Java prints a date: `Mon Mar 02 10:15:00 WAT 2026`. */
const TIME_BEFORE_YEAR = / \d\d:\d\d:\d\d(?: [a-z]{3,4}(?:[+-]\d\d:\d\d)?)?(?= \d{4}$)/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d\d?|[a-z]+)[-/. ]+(\d\d?)$|^((?:19|20)\d\d)(\d\d)(\d\d)(?:\d{6})?$/;
const NUMERIC = /^(\d\d?) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?(?: of)?[-/. ]*([a-z]+)[-/., ']*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]+)[-/. ]*(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const NO_YEAR = /^(?:\d\d?(?:st|nd|rd|th)?[-/. ]*[a-z]{3,9}|[a-z]{3,9} \d\d?)$/i;
/** Spreadsheets count days from the end of 1899. These span 1982 to 2091. */
const SERIAL = /^([3-6]\d{4})(?:\.\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const DAY_IN_MS = 86_400_000;

/** A bare date is parsed as UTC, so no time zone can move it. */
export const serialOfDay = (day: Day): number => Date.parse(day) / DAY_IN_MS + SERIAL_OF_1970;

/** A spreadsheet's count of days as `2026-12-31 23:59:59`, with no time at midnight. */
export function dateOfSerial(serial: number): string | undefined {
  // Binary fractions can leave midnight a hair short, in the day before.
  const instant = new Date((serial - SERIAL_OF_1970) * DAY_IN_MS + 1).toJSON() as string | null;
  return instant?.slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');
}

function dayOf(year = '', month = '', day = ''): Day | null {
  const monthNumber = /\d/.test(month)
    ? month
    : String(month.length < 3 ? 0 : MONTHS.findIndex((name) => name.startsWith(month)) + 1);
  const fullYear = year.length === 4 ? year : `${year < '70' ? '20' : '19'}${year}`;
  const found = `${fullYear}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return fullYear >= '1900' && isDay(found) ? found : null;
}

/** What a cell means in each order; null where it is no date in that order. */
export type DateReadings = Record<DateOrder, Day | null>;

const either = (day: Day | null): DateReadings => ({ dayFirst: day, monthFirst: day });

function readingsOf(written: string): DateReadings {
  const text = written.toLowerCase().replace(/^'/, '').replace(/ +/g, ' ').trim().replace(WEEKDAY, '');
  let parts: RegExpExecArray | null;
  if ((parts = NUMERIC.exec(text))) {
    return { dayFirst: dayOf(parts[3], parts[2], parts[1]), monthFirst: dayOf(parts[3], parts[1], parts[2]) };
  }
  if ((parts = YEAR_FIRST.exec(text))) {
    return either(dayOf(parts[1] ?? parts[4], parts[2] ?? parts[5], parts[3] ?? parts[6]));
  }
  if ((parts = DAY_THEN_NAME.exec(text))) return either(dayOf(parts[3], parts[2], parts[1]));
  if ((parts = NAME_THEN_DAY.exec(text))) return either(dayOf(parts[3], parts[1], parts[2]));
  if ((parts = SERIAL.exec(text))) return either(dateOfSerial(Number(parts[1])) ?? null);
  return either(null);
}

/** The first and last day that a file says it covers, as written. */
export type Period = readonly [from: string, to: string];

/** A day and a month's name are a date only if the periods hold exactly one such day, and none spans three years. */
function readingsWithin(written: string, periods: readonly Period[]): DateReadings {
  const dayIn = (order: DateOrder): Day | null => {
    const days = new Set<Day>();
    for (const period of periods) {
      const [from, to] = period.map((end) => readingsOf(end)[order]);
      if (!from || !to) continue;
      const [first, last] = [Number(from.slice(0, 4)), Number(to.slice(0, 4))];
      if (last - first > 1) return null;
      for (const year of [first, last]) {
        const day = readingsOf(`${written} ${year}`)[order];
        if (day && from <= day && day <= to) days.add(day);
      }
    }
    return days.size === 1 ? ([...days][0] ?? null) : null;
  };
  return { dayFirst: dayIn('dayFirst'), monthFirst: dayIn('monthFirst') };
}

export type DateReader = (cell: string) => DateReadings;

/** Makes a reader for one file. It takes the day as written, whatever time or zone follows, and reads each day once. */
export function createDateReader(periods: readonly Period[] = []): DateReader {
  const known = new Map<string, DateReadings>();
  return (cell) => {
    const seen = known.get(cell);
    if (seen) return seen;
    const written =
      cell.length > LONGEST
        ? ''
        : plainText(cell).replace(TIME_BEFORE_YEAR, '').replace(TIME_AFTER, '').replace(TIME_BEFORE, '');
    const readings =
      known.get(written) ?? (NO_YEAR.test(written) ? readingsWithin(written, periods) : readingsOf(written));
    known.set(written, readings);
    return readings;
  };
}

export interface DateEvidence {
  /** For each order, a cell that can be read only that way. */
  proof: Partial<Record<DateOrder, string>>;
  /** A cell that is a different day in each order. */
  doubtful: string | undefined;
}

export function weighDates(cells: Iterable<string>, read: DateReader): DateEvidence {
  const evidence: DateEvidence = { proof: {}, doubtful: undefined };
  for (const cell of cells) {
    const { dayFirst, monthFirst } = read(cell);
    if (dayFirst === monthFirst) continue;
    if (monthFirst === null) evidence.proof.dayFirst ??= cell;
    else if (dayFirst === null) evidence.proof.monthFirst ??= cell;
    else evidence.doubtful ??= cell;
  }
  return evidence;
}

/** The order that a file's dates prove. Null means ask: nothing proves one, or the cells disagree. */
export function provenOrder({ proof, doubtful }: DateEvidence): DateOrder | null {
  if (proof.monthFirst !== undefined) return proof.dayFirst === undefined ? 'monthFirst' : null;
  return proof.dayFirst !== undefined || doubtful === undefined ? 'dayFirst' : null;
}
