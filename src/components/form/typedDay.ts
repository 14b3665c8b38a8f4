import { isDay, type Day } from '../../utils/dates';

const monthNames =
  'january february march april may june july august september october november december'.split(' ');

/** Reads `31/12/2026`, `31 Dec 2026`, `31122026` or `2026-12-31`. The day comes before the month, and the year is in full. */
export function readTypedDay(typed: string): Day | null {
  const text = typed.trim().toLowerCase();
  if (isDay(text)) return text;
  const parts =
    /^(\d\d?)[-/. ]+(\d\d?|[a-z]{3,})[-/., ]+(\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  if (!parts) return null;
  const [, dayNumber = '', month = '', year = ''] = parts;
  const monthNumber = /\d/.test(month)
    ? month
    : String(monthNames.findIndex((name) => name.startsWith(month)) + 1);
  const day = `${year}-${monthNumber.padStart(2, '0')}-${dayNumber.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** `31/12/2026` */
export const writeTypedDay = (day: Day): string => day.split('-').reverse().join('/');
