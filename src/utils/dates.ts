import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';

/** A calendar date, `2026-12-31`. It is text throughout, so no time zone can move it and it sorts as it reads. */
export type Day = string;
/** A calendar month, `2026-12`. */
export type Month = string;

const two = (value: number): string => String(value).padStart(2, '0');
const field = (text: string, from: number, to: number): number => Number(text.slice(from, to));

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && isExists(field(text, 0, 4), field(text, 5, 7) - 1, field(text, 8, 10));

/** Local noon, which no daylight-saving change can push into another day. */
export const dateOfDay = (day: Day): Date =>
  new Date(field(day, 0, 4), field(day, 5, 7) - 1, field(day, 8, 10), 12);

/** The day that the device's own calendar shows at this instant. */
export const dayOfDate = (date: Date): Day => format(date, 'yyyy-MM-dd');

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const calendarYearOf = (dayOrMonth: Day | Month): number => field(dayOrMonth, 0, 4);
export const monthNumberOf = (dayOrMonth: Day | Month): number => field(dayOrMonth, 5, 7);
export const dayNumberOf = (day: Day): number => field(day, 8, 10);
export const monthAt = (year: number, monthNumber: number): Month => `${year}-${two(monthNumber)}`;

const monthsSinceYearNil = (month: Month): number => calendarYearOf(month) * 12 + monthNumberOf(month) - 1;

export function shiftMonth(month: Month, by: number): Month {
  const index = monthsSinceYearNil(month) + by;
  return monthAt(Math.floor(index / 12), (index % 12) + 1);
}

export const monthsBetween = (from: Month, to: Month): number =>
  monthsSinceYearNil(to) - monthsSinceYearNil(from);

/** Both ends included. */
export const monthRange = (from: Month, to: Month): Month[] =>
  Array.from({ length: Math.max(0, monthsBetween(from, to) + 1) }, (_, index) => shiftMonth(from, index));

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const daysInMonth = (month: Month): number => getDaysInMonth(dateOfDay(firstDayOf(month)));
/** That day of the month, or its last if the month is shorter. */
export const dayInMonth = (month: Month, day: number): Day =>
  `${month}-${two(Math.min(day, daysInMonth(month)))}`;
export const lastDayOf = (month: Month): Day => dayInMonth(month, 31);

/** `31 Dec 2026` */
export const dayText = (day: Day): string => format(dateOfDay(day), 'd MMM yyyy');
/** `December 2026` */
export const monthText = (month: Month): string => format(dateOfDay(firstDayOf(month)), 'MMMM yyyy');
