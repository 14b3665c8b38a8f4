import type { Transaction } from '../../types/transaction';
import { amountOfKobo, koboOf } from '../../utils/money';

export interface CashTerms {
  /** A percentage; `0` unless the entry is standard-rated. */
  vatRate: string;
  whtRate: string;
  /** The customer paid the VAT to the tax office, so it is no part of the cash. */
  vatWithheld: boolean;
}

export type CashSplit = Pick<Transaction, 'amount' | 'vatAmount' | 'whtAmount'>;

/** Rates have at most six decimals, so in millionths of a percent they are whole numbers. */
const RATE_PLACES = 6;
const WHOLE = 100n * 10n ** BigInt(RATE_PLACES);

function scaled(rate: string): bigint {
  const [whole = '', fraction = ''] = rate.split('.');
  return BigInt(whole + fraction.padEnd(RATE_PLACES, '0'));
}

const halfUp = (dividend: bigint, divisor: bigint): bigint => (2n * dividend + divisor) / (2n * divisor);

/**
 * Works back from the cash on a bank line to the value, VAT and WHT that give exactly that cash.
 * Rounding leaves some sums of cash that no value gives; the odd kobo then goes to the VAT, or else to the WHT.
 * Null when the rates leave no cash at all, or the value would be too large to store.
 */
export function splitCash(cash: string, terms: CashTerms): CashSplit | null {
  const paid = koboOf(cash);
  const [vatRate, whtRate] = [scaled(terms.vatRate), scaled(terms.whtRate)];
  const vatInCash = terms.vatWithheld ? 0n : vatRate;
  const cashShare = WHOLE + vatInCash - whtRate;
  if (cashShare <= 0n || paid <= 0n) return null;

  const taxOn = (value: bigint, rate: bigint): bigint => halfUp(value * rate, WHOLE);
  const shortfallAt = (value: bigint): bigint =>
    paid - value - taxOn(value, vatInCash) + taxOn(value, whtRate);
  const nearest = halfUp(paid * WHOLE, cashShare);
  const value =
    [nearest, nearest - 1n, nearest + 1n].find((tried) => tried > 0n && shortfallAt(tried) === 0n) ?? nearest;
  if (value >= 10n ** 17n) return null;

  const odd = shortfallAt(value);
  const vat = taxOn(value, vatRate);
  const vatTakesOdd = vatInCash > 0n && vat + odd >= 0n;
  return {
    amount: amountOfKobo(value),
    vatAmount: amountOfKobo(vatTakesOdd ? vat + odd : vat),
    whtAmount: amountOfKobo(taxOn(value, whtRate) - (vatTakesOdd ? 0n : odd)),
  };
}
