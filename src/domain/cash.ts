import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { dateOfDay, type Day, dayOfDate, type Month, monthOf } from '../utils/dates';
import { amountOfKobo, atLeastNil, money, type Money, sumOf, toAmount } from '../utils/money';
import { isMoneyIn, movesNoCash } from './ledger/categories';
import { cashOf, type EntryGroup, signedCashOf } from './ledger/totals';
import type { DueItem } from './tax/payments';

/** One month's cash, in kobo. */
export interface CashMonth {
  month: Month;
  opening: bigint;
  inflow: bigint;
  outflow: bigint;
  closing: bigint;
}

/** Cash in, less cash out, in kobo. It does not look at whether or when the groups were paid. */
export const netCashOf = (groups: readonly EntryGroup[]): bigint =>
  groups.reduce((sum, group) => sum + signedCashOf(group), 0n);

/** Cash by month of payment, for months that follow one another. `openingCash` is that of the day the books began. */
export function cashByMonth(
  groups: readonly EntryGroup[],
  openingCash: bigint,
  months: readonly Month[],
): CashMonth[] {
  const [first = ''] = months;
  let balance =
    openingCash + netCashOf(groups.filter(({ paidMonth }) => paidMonth !== null && paidMonth < first));
  return months.map((month) => {
    const flow = { month, opening: balance, inflow: 0n, outflow: 0n };
    for (const group of groups) {
      if (group.paidMonth === month) flow[isMoneyIn(group.type) ? 'inflow' : 'outflow'] += cashOf(group);
    }
    balance += flow.inflow - flow.outflow;
    return { ...flow, closing: balance };
  });
}

/** VAT, WHT and payroll's deductions up to this month that are not paid over yet. Income tax is the business's own. */
export const heldForOthers = (dues: readonly DueItem[], today: Day): string =>
  toAmount(
    sumOf(
      dues
        .filter(({ kind, lastMonth }) => kind !== 'cit' && kind !== 'pit' && lastMonth <= monthOf(today))
        .map(({ outstanding }) => atLeastNil(outstanding)),
    ),
  );

/** Capital, loans received and transfers say nothing of how fast a business spends. */
export const countsTowardsBurn = ({ kind }: EntryGroup): boolean =>
  kind !== 'funding' && kind !== 'transfer' && !movesNoCash(kind);

const BURN_MONTHS = 3;

/** The days over which burn is averaged, both ends included. */
export interface BurnWindow {
  from: Day;
  to: Day;
  months: Money;
}

/** The three months that end on `to`, or less where the first payment is later than their start. */
export function burnWindow(to: Day, firstPayment: Day | null): BurnWindow {
  const startOfLast = (months: number): Date => addMonths(addDays(dateOfDay(to), 1), -months);
  const from = dayOfDate(startOfLast(BURN_MONTHS));
  if (firstPayment === null || firstPayment <= from) return { from, to, months: money(String(BURN_MONTHS)) };

  let whole = 0;
  while (dayOfDate(startOfLast(whole + 1)) >= firstPayment) whole += 1;
  const daysBackTo = (date: Date): string => String(differenceInCalendarDays(startOfLast(whole), date));
  const part = money(daysBackTo(dateOfDay(firstPayment))).div(daysBackTo(startOfLast(whole + 1)));
  return { from: firstPayment, to, months: part.plus(whole) };
}

export type Runway =
  { state: 'cashPositive' | 'notEnoughData' } | { state: 'burning'; months: Money; runsOutOn: Day | null };

export interface Burn {
  /** Average net outflow a month; negative when more came in. Null with under a month of data. */
  burn: Money | null;
  runway: Runway;
}

interface BurnFacts {
  balance: bigint;
  window: BurnWindow;
  /** Of the entries that count towards burn and were paid in the window. */
  netOutflow: bigint;
  /** Whether any such entry had been paid by the window's end. */
  hasPayments: boolean;
}

/** Beyond a hundred years, a date tells nobody anything. */
const MOST_DATED_MONTHS = 1200;

function dayAfterMonths(from: Day, months: Money): Day | null {
  if (months.isZero() || months.gt(MOST_DATED_MONTHS)) return null;
  const whole = months.floor().toNumber();
  const start = addMonths(dateOfDay(from), whole);
  const length = differenceInCalendarDays(addMonths(dateOfDay(from), whole + 1), start);
  return dayOfDate(addDays(start, months.minus(whole).times(length).floor().toNumber()));
}

export function burnAndRunway({ balance, window, netOutflow, hasPayments }: BurnFacts): Burn {
  const burn =
    hasPayments && window.months.gte(1) ? money(amountOfKobo(netOutflow)).div(window.months) : null;
  if (hasPayments && netOutflow <= 0n) return { burn, runway: { state: 'cashPositive' } };
  if (burn === null) return { burn, runway: { state: 'notEnoughData' } };
  // Multiplying first keeps a whole count of months exact.
  const months = atLeastNil(money(amountOfKobo(balance)).times(window.months).div(amountOfKobo(netOutflow)));
  return { burn, runway: { state: 'burning', months, runsOutOn: dayAfterMonths(window.to, months) } };
}
