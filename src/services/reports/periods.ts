import type { Profile } from '../../domain/profile';
import { monthsOfYear, yearHolding } from '../../domain/years';
import { Refusal, type Translate } from '../../types/message';
import type { PayrollRun } from '../../types/payrollRun';
import type { FiscalYear } from '../../types/year';
import { calendarYearOf, firstDayOf, isDay, type Month, monthOf, monthText } from '../../utils/dates';
import type { PeriodKind } from './catalogue';

/** A fiscal year, or one month of it. */
export interface Span {
  year: FiscalYear;
  months: Month[];
  from: Month;
  to: Month;
  text: string;
}

const yearText = (year: FiscalYear, t: Translate): string =>
  t('common.yearSpan', { from: year.startDate, to: year.endDate });

export function spanOf({ years }: Profile, period: string, t: Translate): Span {
  const isMonth = isDay(firstDayOf(period));
  const year = isMonth ? yearHolding(years, firstDayOf(period)) : years.find(({ id }) => id === period);
  if (!year) throw new Refusal('reports.fault.noPeriod');
  if (isMonth) return { year, months: [period], from: period, to: period, text: monthText(period) };
  const [from, to] = [monthOf(year.startDate), monthOf(year.endDate)];
  return { year, months: monthsOfYear(year), from, to, text: yearText(year, t) };
}

export interface PeriodChoice {
  value: string;
  label: string;
  hint?: string;
  group?: string;
}

/** The periods that a report can cover, the newest year first. */
export function periodsFor(
  kind: PeriodKind,
  { years }: Profile,
  runs: readonly PayrollRun[],
  t: Translate,
): PeriodChoice[] {
  const newestFirst = [...runs].reverse();
  if (kind === 'run') {
    return newestFirst.map(({ month, status }) => ({
      value: month,
      label: monthText(month),
      hint: status === 'draft' ? t('reports.screen.draft') : undefined,
    }));
  }
  if (kind === 'payYear') {
    return [...new Set(newestFirst.map(({ month }) => String(calendarYearOf(month))))].map((value) => ({
      value,
      label: value,
    }));
  }
  return [...years].reverse().flatMap((year): PeriodChoice[] => {
    const whole = {
      value: year.id,
      label: t('reports.screen.wholeYear', { year: year.label }),
      hint: yearText(year, t),
    };
    if (kind === 'year') return [whole];
    const months = monthsOfYear(year).map((month) => ({ value: month, label: monthText(month) }));
    return [whole, ...months].map((choice) => ({ ...choice, group: year.label }));
  });
}
