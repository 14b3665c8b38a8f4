import { plainText } from '../../../domain/import/cells';
import { headingKey } from '../../../domain/import/headings';
import type { BankFigures } from './types';

/** The words by which statements mark a row's direction, its outcome, and rows that are no transaction. */

const MONEY_IN =
  /^(c|cr|crdt|credit(ed)?|in|inflow|inward|incoming|income|deposit|lodge?ment|receipt|received|(money|cash|transfer|pay)(in|received)|(inward|incoming)(transfer|payment)|(wallet|account)credit)$/;
const MONEY_OUT =
  /^(d|dr|db|dbit|debit(ed)?|out|outflow|outward|outgoing|expense|withdrawal|sent|spent|(money|cash|transfer|pay)(out|sent)|(outward|outgoing)(transfer|payment)|(wallet|account)debit)$/;

export function directionOf(cell: string): 1n | -1n | null {
  const word = headingKey(cell);
  if (cell === '+' || MONEY_IN.test(word)) return 1n;
  return cell === '-' || MONEY_OUT.test(word) ? -1n : null;
}

export function outcomeOf(status: string): 'done' | 'failed' | 'reversed' {
  const word = headingKey(status);
  if (/^(reversed|refunded|returned)/.test(word)) return 'reversed';
  return /fail|declin|reject|cancel|abandon|expire|unsuccess|not(success|complet)|incomplete|error|pending|processing|progress|void|unpaid|timeout|insufficient|denied|invalid|exceed|honou?r|initiated|queued|awaiting/.test(
    word,
  )
    ? 'failed'
    : 'done';
}

export const saysSuccess = (cell: string): boolean => /^(success(ful)?|approved|completed?)$/i.test(cell);

const FIGURE_LABELS: [keyof BankFigures, RegExp][] = [
  [
    'opening',
    /^((open(ing)?|start(ing)?|begin(ning)?|previous|initial) bal(ance)?|bal(ance)? at (the )?(period )?(start|beginning)|(bal(ance)? )?(b(rought)? (fwd|forward)|b ?[fd])|bal(ance)? from (the )?(previous|last) statement)/,
  ],
  [
    'closing',
    /^((clos(e|ing)|end(ing)?|final) bal(ance)?|bal(ance)? at (the )?(period )?end|(bal(ance)? )?(c(arried)? (fwd|forward)|c ?[fd]))/,
  ],
  ['statedIn', /^(total (credits?|deposits?|lodge?ments?|inflows?)|(total )?money in)/],
  ['statedOut', /^(total (debits?|withdrawals?|outflows?)|(total )?money out)/],
];

const wordsOf = (cell: string): string =>
  plainText(cell)
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** What may follow a label without making it a narration: `Opening balance as at 1 May 2026: NGN 50.00`. */
const AFTER_LABEL =
  /^( (as|at|of|on|for|the|period|is|ngn|n|cr|dr|[bcfd]|brought|carried|forward|amount|n?\d+\w*|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*))*$/;

export function figureLabelled(cell: string): keyof BankFigures | null {
  if (cell.length > 80 || !/bal|total|money|forward|fwd|^\W*[bc]\W?[fd]/i.test(cell)) return null;
  const words = wordsOf(cell);
  const found = FIGURE_LABELS.find(
    ([, label]) => label.test(words) && AFTER_LABEL.test(words.replace(label, '')),
  );
  return found?.[0] ?? null;
}

/** It could be the opening balance or the closing one, but it is no payment. */
export const isBalanceAsAt = (cell: string): boolean =>
  /^bal(ance)? as /i.test(cell) && AFTER_LABEL.test(wordsOf(cell).replace(/^\w+/, ''));

const SUMMARY_WORD =
  /\b(totals?|subtotals?|sum|summary|balance|count|turnover|uncleared|number|no|period|page)\b/;
const SUMMARY_FILLER =
  /\b(grand|sub|net|of|for|the|this|and|all|debits?|credits?|dr|cr|money|in|out|inflows?|outflows?|deposits?|withdrawals?|lodge?ments?|transactions?|items?|entries|amount|ngn|available|cleared|ledger|book|current|usable|average|account|effects|daily|monthly|month|day|movement|fees?|charges|(jan|febr)uary|march|april|may|june|july|august|(septem|octo|novem|decem)ber|\d+)\b/g;

/** `Grand total` or `Debit count`, but not `Total Energies`. */
export function isSummaryLabel(cell: string): boolean {
  if (cell.length > 60 || !SUMMARY_WORD.test(cell.toLowerCase())) return false;
  return wordsOf(cell).replace(SUMMARY_FILLER, '').replace(new RegExp(SUMMARY_WORD, 'g'), '').trim() === '';
}

export const isNaira = (currency: string): boolean => /^(|ngn|n|₦|566)$|naira/i.test(currency);
