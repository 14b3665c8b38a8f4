import { CASH_PAY_FIELDS, type PayTerms } from '../../types/employee';
import type { Rules } from '../../types/rules';
import { amountOfKobo, koboOf } from '../../utils/money';
import { cashPayOf } from './contributions';
import { grossToNet, ORDINARY_MONTH } from './grossToNet';

/** In kobo: the most that can be typed as an amount. */
const MOST_GROSS = 10n ** 17n - 1n;
/** Rounding each line makes net pay wobble by a few kobo as gross rises, so the search ends by trying this many each way. */
const WOBBLE = 12n;

/** Shares a gross between the cash components as they are shared now. Basic takes the odd kobo, or all if none is set. */
function withGross(terms: PayTerms, gross: bigint): PayTerms {
  const current = koboOf(cashPayOf(terms));
  const shared = { ...terms };
  let rest = gross;
  for (const name of CASH_PAY_FIELDS.filter((field) => field !== 'basic')) {
    const share = current === 0n ? 0n : (koboOf(terms[name]) * gross) / current;
    shared[name] = amountOfKobo(share);
    rest -= share;
  }
  return { ...shared, basic: amountOfKobo(rest) };
}

/** The lowest pay that leaves the wanted net in an ordinary month, or null if none can. */
export function termsForNet(terms: PayTerms, wantedNet: string, rules: Rules): PayTerms | null {
  const wanted = koboOf(wantedNet);
  const netOf = (gross: bigint): bigint =>
    koboOf(grossToNet(withGross(terms, gross), rules, ORDINARY_MONTH).net);

  // Net pay drops just above the minimum wage, so each side of that cliff is searched by itself.
  const cliff = koboOf(rules.pit.monthlyMinimumWage) - koboOf(terms.benefitsInKind);
  const isBelowCliff = cliff > 0n && netOf(cliff) >= wanted;
  let [low, high] = isBelowCliff ? [0n, cliff] : [cliff > 0n ? cliff : 0n, MOST_GROSS];
  if (netOf(high) < wanted) return null;
  while (low < high) {
    const middle = (low + high) / 2n;
    if (netOf(middle) >= wanted) high = middle;
    else low = middle + 1n;
  }
  for (let gross = high > WOBBLE ? high - WOBBLE : 0n; gross <= high + WOBBLE; gross += 1n) {
    if (netOf(gross) === wanted) return withGross(terms, gross);
  }
  return withGross(terms, high);
}
