import type { Company } from '../types/company';
import { Refusal } from '../types/message';
import type { FiscalYear } from '../types/year';
import {
  calendarYearOf,
  type Day,
  firstDayOf,
  lastDayOf,
  type Month,
  monthAt,
  monthNumberOf,
  monthOf,
  monthRange,
  shiftMonth,
} from '../utils/dates';
import { ACT_START } from './rules/defaults';

export const yearStartingIn = (year: number, startMonth: number): FiscalYear => {
  const first = monthAt(year, startMonth);
  return {
    id: String(year),
    label: startMonth === 1 ? String(year) : `${year}/${String(year + 1).slice(2)}`,
    startDate: firstDayOf(first),
    endDate: lastDayOf(shiftMonth(first, 11)),
    status: 'open',
    turnoverEstimate: null,
    fixedAssetsTotal: null,
    personal: null,
    snapshotJson: null,
    lossBroughtForward: null,
    wdvCarriedJson: null,
  };
};

/** The calendar year in which the fiscal year that holds this day starts. */
export const startYearOf = (day: Day | Month, startMonth: number): number =>
  calendarYearOf(day) - (monthNumberOf(day) < startMonth ? 1 : 0);

/** The years that first run offers, oldest first: the current one and any earlier that ends under the Act. */
export function startableYears(today: Day, startMonth: number): FiscalYear[] {
  const earliest = startYearOf(ACT_START, startMonth);
  const count = Math.max(0, startYearOf(today, startMonth) - earliest) + 1;
  return Array.from({ length: count }, (_, index) => yearStartingIn(earliest + index, startMonth));
}

export const monthsOfYear = (year: FiscalYear): Month[] =>
  monthRange(monthOf(year.startDate), monthOf(year.endDate));

export const yearHolding = (years: readonly FiscalYear[], day: Day): FiscalYear | undefined =>
  years.find((year) => year.startDate <= day && day <= year.endDate);

/** The open year that a record of this date belongs to, or a refusal on the named form field. */
export function openYearFor(years: readonly FiscalYear[], date: Day, field?: string): FiscalYear {
  const year = yearHolding(years, date);
  if (!year) {
    const span = { date, from: years[0]?.startDate ?? date, to: years.at(-1)?.endDate ?? date };
    throw new Refusal(date < span.from ? 'faults.year.beforeBooks' : 'faults.year.notAdded', span, { field });
  }
  if (year.status === 'closed') throw new Refusal('faults.year.closed', { year: year.label }, { field });
  return year;
}

export const vatRegisteredOn = (company: Company, day: Day): boolean =>
  company.vatChanges.findLast((change) => change.from <= day)?.registered ?? company.vatRegistered;
