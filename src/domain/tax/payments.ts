import type { Filing } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import { type Day, lastDayOf } from '../../utils/dates';
import { amountOfKobo, atLeastNil, koboOf, type Money, sumOf } from '../../utils/money';
import type { EntryGroup } from '../ledger/totals';
import type { Profile } from '../profile';
import { listsBy } from './context';
import { type DueKind, type Obligation, obligationsOf, PAID_BY } from './dueItems';

export interface DueItem extends Obligation {
  paid: string;
  /** Negative when more was paid than is owed. */
  outstanding: string;
  filing: Filing | undefined;
  /** `running` is a period that has not ended; `settled` has nothing left to pay or file. */
  status: 'overdue' | 'due' | 'running' | 'settled';
}

export interface Dues {
  /** Soonest first. */
  items: DueItem[];
  /** Tax payments in the ledger that name no period and that no ended period needed. */
  unmatched: string;
}

/** These are filed even when nothing is to be paid. */
const RETURNS: readonly DueKind[] = ['vat', 'employerReturn', 'cit', 'pit'];
const PAYMENT_CATEGORIES = new Set(Object.values(PAID_BY).map((entry) => entry?.category));

const purseOf = (entry: { category: string | null; whtAuthority: string } | null): string =>
  `${entry?.category} ${entry?.whtAuthority}`;

/** Kobo paid towards each obligation. A payment that names no period settles the oldest that had ended before its month. */
function sharePayments(
  items: readonly Obligation[],
  payments: readonly EntryGroup[],
): { paid: Map<Obligation, bigint>; unmatched: bigint } {
  const paid = new Map(items.map((item) => [item, 0n]));
  const purses = listsBy(items, (item) => purseOf(PAID_BY[item.kind]));
  const pay = (item: Obligation, kobo: bigint): void => void paid.set(item, (paid.get(item) ?? 0n) + kobo);
  let unmatched = 0n;

  for (const payment of payments.filter(({ taxPeriod }) => taxPeriod !== null)) {
    const item = purses.get(purseOf(payment))?.find(({ period }) => period === payment.taxPeriod);
    // With no such item, it pays a period from before the books began.
    if (item) pay(item, payment.amount);
  }
  const unnamed = payments
    .filter(({ taxPeriod }) => taxPeriod === null)
    .sort((a, b) => ((a.paidMonth ?? '') < (b.paidMonth ?? '') ? -1 : 1));
  for (const payment of unnamed) {
    let left = payment.amount;
    for (const item of purses.get(purseOf(payment)) ?? []) {
      const owed = koboOf(item.amount) - (paid.get(item) ?? 0n);
      if (owed <= 0n || item.lastMonth >= (payment.paidMonth ?? '')) continue;
      const share = owed < left ? owed : left;
      pay(item, share);
      left -= share;
    }
    unmatched += left;
  }
  return { paid, unmatched };
}

function statusOf(item: Obligation, outstanding: bigint, isFiled: boolean, today: Day): DueItem['status'] {
  // A return with something to pay is taken to be filed with its payment; a nil one must be marked.
  const isNilReturn = RETURNS.includes(item.kind) && koboOf(item.amount) === 0n;
  if (outstanding <= 0n && (isFiled || !isNilReturn)) return 'settled';
  if (today > item.dueOn) return 'overdue';
  return today > lastDayOf(item.lastMonth) ? 'due' : 'running';
}

/** What must be filed and paid, by when, and how much of it has been. */
export function duesOf(
  facts: Profile & { groups: readonly EntryGroup[] },
  years: readonly YearFigures[],
  filings: readonly Filing[],
  today: Day,
): Dues {
  const filed = new Map(filings.map((filing) => [filing.id, filing]));
  const payments = facts.groups.filter(
    ({ category, paidMonth }) => paidMonth !== null && category !== null && PAYMENT_CATEGORIES.has(category),
  );
  const named = new Set(payments.map((payment) => `${purseOf(payment)} ${payment.taxPeriod}`));
  const obligations = obligationsOf(
    facts,
    years,
    today,
    (item) => filed.has(item.id) || named.has(`${purseOf(PAID_BY[item.kind])} ${item.period}`),
  );
  const { paid, unmatched } = sharePayments(obligations, payments);

  const items = obligations.map((item): DueItem => {
    const outstanding = koboOf(item.amount) - (paid.get(item) ?? 0n);
    return {
      ...item,
      paid: amountOfKobo(paid.get(item) ?? 0n),
      outstanding: amountOfKobo(outstanding),
      filing: filed.get(item.id),
      status: statusOf(item, outstanding, filed.has(item.id), today),
    };
  });
  return { items, unmatched: amountOfKobo(unmatched) };
}

/** The declared figures that differ between two states of a return, the amount payable first. */
export const changedFigures = (
  before: Filing['figures'],
  after: Filing['figures'],
): { id: string; before: string; after: string }[] =>
  Object.entries(before).flatMap(([id, amount]) => {
    const now = after[id] ?? amount;
    return now === amount ? [] : [{ id, before: amount, after: now }];
  });

/** What is still to pay for periods that have ended. An overpayment of one does not reduce another. */
export const owedNow = (items: readonly DueItem[]): Money =>
  sumOf(
    items
      .filter(({ status }) => status === 'overdue' || status === 'due')
      .map(({ outstanding }) => atLeastNil(outstanding)),
  );

export const differsFromFiled = ({ filing, figures }: DueItem): boolean =>
  filing !== undefined && changedFigures(filing.figures, figures).length > 0;
