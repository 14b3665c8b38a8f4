import { subDays } from 'date-fns/subDays';
import {
  type Burn,
  burnAndRunway,
  burnWindow,
  type BurnWindow,
  cashByMonth,
  type CashMonth,
  countsTowardsBurn,
  heldForOthers,
  netCashOf,
} from '../../domain/cash';
import { countOf } from '../../domain/ledger/ledgerTotals';
import { classify, type EntryGroup } from '../../domain/ledger/totals';
import {
  dateOfDay,
  type Day,
  dayOfDate,
  firstDayOf,
  lastDayOf,
  monthOf,
  monthRange,
  shiftMonth,
} from '../../utils/dates';
import { amountOfKobo, koboOf, NIL_AMOUNT } from '../../utils/money';
import { firstPaymentDay, groupsPaidBetween } from '../database/cashQueries';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { entryGroupsIn, profileIn } from './profile';
import { duesIn } from './taxes';

export interface CashFlow extends Burn {
  /** Today, or the last day of a past year. */
  asOf: Day;
  balance: string;
  /** Opening cash was never entered, so the balance starts from nil. */
  openingMissing: boolean;
  /** Null for a past year, since it is known only as it stands today. */
  heldForOthers: string | null;
  window: BurnWindow;
  /** Up to twelve months, the last of them ending on `asOf`. */
  months: CashMonth[];
  /** How many entries are marked as paid on a day still to come. */
  paidLater: number;
}

const CHART_MONTHS = 12;

/** Everything paid by the end of a day. Only a part month is summed from its entries. */
async function groupsPaidBy(repo: Repository, day: Day): Promise<EntryGroup[]> {
  const { categories } = await profileIn(repo);
  const totals = await entryGroupsIn(repo);
  const month = monthOf(day);
  const earlier = totals.filter(({ paidMonth }) => paidMonth !== null && paidMonth < month);
  const inMonth = totals.filter(({ paidMonth }) => paidMonth === month);
  if (inMonth.length === 0 || day === lastDayOf(month)) return [...earlier, ...inMonth];
  const part = await groupsPaidBetween(repo, firstDayOf(month), day);
  return [...earlier, ...part.map((group) => classify(group, categories))];
}

export const loadCashFlow = (books: Books, yearId: string): Promise<CashFlow> =>
  books.read(async (repo) => {
    const { company, years } = await profileIn(repo);
    const totals = await entryGroupsIn(repo);
    const today = books.today();
    const yearEnd = years.find((year) => year.id === yearId)?.endDate ?? today;
    const asOf = yearEnd < today ? yearEnd : today;

    const paid = await groupsPaidBy(repo, asOf);
    const counted = paid.filter(countsTowardsBurn);
    const window = burnWindow(asOf, paid.length > 0 ? await firstPaymentDay(repo) : null);
    const paidBefore = await groupsPaidBy(repo, dayOfDate(subDays(dateOfDay(window.from), 1)));
    const netOutflow = netCashOf(paidBefore.filter(countsTowardsBurn)) - netCashOf(counted);

    const opening = koboOf(company.opening?.cash ?? NIL_AMOUNT);
    const balance = opening + netCashOf(paid);
    const months = monthRange(shiftMonth(monthOf(asOf), 1 - CHART_MONTHS), monthOf(asOf)).filter(
      (month) => month >= monthOf(years[0]?.startDate ?? asOf),
    );
    return {
      ...burnAndRunway({ balance, window, netOutflow, hasPayments: counted.length > 0 }),
      asOf,
      balance: amountOfKobo(balance),
      openingMissing: company.opening === null,
      heldForOthers: asOf === today ? heldForOthers((await duesIn(repo, today)).items, today) : null,
      window,
      months: cashByMonth(paid, opening, months),
      paidLater:
        asOf === today ? countOf(totals.filter((group) => group.paidMonth !== null)) - countOf(paid) : 0,
    };
  });
