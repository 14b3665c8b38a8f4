import type { Transaction } from '../../types/transaction';
import { amountOfKobo, koboOf, NIL_AMOUNT } from '../../utils/money';
import { readTypedAmount } from '../../utils/typedAmount';
import { settlementOf } from './totals';

const HOOKED_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Drops case, tone marks and Hausa hooks, so that `oja` finds `Ọjà`. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter] ?? letter);
}

/** People remember the invoice's total or the bank's figure rather than the value, so those are searched too. */
export function otherAmountsOf(entry: Transaction): string {
  if ([entry.vatAmount, entry.whtAmount, entry.sellingCosts].every((part) => part === NIL_AMOUNT)) return '';
  return ` ${amountOfKobo(koboOf(entry.amount) + koboOf(entry.vatAmount))} ${settlementOf(entry)}`;
}

export interface SearchTerm {
  text: string;
  /** What a stored amount must start with, where the term reads as one. */
  amount: string | null;
}

const MOST_TERMS = 8;

function amountStartOf(word: string): string | null {
  // While `1,250,000` is being typed its last group is short, which is no reason to find nothing.
  const digits = word.replace(/[₦$,\s]/g, '');
  return typeof readTypedAmount(digits) === 'string' ? digits.replace(/^0+(?=\d)/, '') : null;
}

/** An entry is found when it has every word of the search. `₦1 250 000` is one word. */
export function searchTermsOf(search: string): SearchTerm[] {
  const text = foldText(search).replaceAll('\0', '').trim();
  const words = typeof readTypedAmount(text) === 'string' ? [text] : text.split(/\s+/);
  return [...new Set(words)]
    .filter((word) => word !== '' && word !== '₦')
    .slice(0, MOST_TERMS)
    .map((word) => ({ text: word, amount: amountStartOf(word) }));
}
