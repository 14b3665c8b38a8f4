import type { BuiltInCategoryId } from '../ledger/categories';
import { foldText } from '../ledger/searchText';

/** Words that banks put on every line, or that change from one month's line to the next. */
const NOISE = new Set(
  `nip nibss neft trf tfr trsf transfer trans txn from frm to via for of the and by on at in ref mobile mob web ussd app
   online instant inward outward received send sent payment pmt ltd limited plc nig jan feb mar apr may jun jul aug sep
   sept oct nov dec january february march april june july august september october november december`.split(
    /\s+/,
  ),
);

const WORD = /[a-z0-9\u00C0-\u1FFF\u3040-\uD7FF]{2,}/g;
const DIGIT = /\d/;

/** The words of a narration that say who or what it was, without references, dates and the bank's own jargon. */
export const tellingWords = (text: string): string[] =>
  (foldText(text).match(WORD) ?? []).filter((word) => !DIGIT.test(word) && !NOISE.has(word));

const WORDS_COMPARED = 5;

/** Equal for narrations that differ only in their numbers and jargon. Blank where nothing else is left. */
export const likenessOf = (text: string): string => tellingWords(text).slice(0, WORDS_COMPARED).join(' ');

const OWN_MONEY =
  /owealth|auto.?save|spend ?(\+|and|&) ?save|\bsavings? (pocket|account|plan|balance)|\b(to|from) savings?\b|own (account|acct)|\bsweep|cashbox|safebox|piggyvest|cowrywise|(to|from) self\b|self transfer|between (my|own|customers?) accounts/i;
const BANK_CHARGE =
  /stamp dut|\bemtl|money transfer levy|sms (alert|charge|notif)|maintenance (fee|charge)|(nip|transfer|trf|ussd|bank|card|cot) (charge|fee|commission)|^commission$/i;

/** What a line plainly is, by its words alone. The user is offered it, and it is never applied unasked. */
export function obviousCategory(text: string, isMoneyIn: boolean): BuiltInCategoryId | null {
  if (/\binterest\b/i.test(text)) return null;
  if (OWN_MONEY.test(text)) return isMoneyIn ? 'transfer-in' : 'transfer-out';
  return !isMoneyIn && BANK_CHARGE.test(text) ? 'bank-charges' : null;
}

export const saysReversal = (text: string): boolean => /\b(revers|rvsl|rev\b|rsvl)/i.test(text);
export const saysSalary = (text: string): boolean => /salar|payroll|wages|net pay|\bsal\b/i.test(text);

/** FNV-1a of the letters and digits, so that spacing, case and punctuation do not count. Nil for none. */
export function hashOfWords(text: string): number {
  const folded = foldText(text);
  let hash = 0x811c9dc5;
  let isEmpty = true;
  for (let at = 0; at < folded.length; at += 1) {
    const code = folded.charCodeAt(at);
    if (code < 48 || (code > 57 && code < 97) || (code > 122 && code < 192)) continue;
    hash = Math.imul(hash ^ code, 0x01000193);
    isEmpty = false;
  }
  return isEmpty ? 0 : hash >>> 0;
}
