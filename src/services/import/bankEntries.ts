import { carriesVat, carriesWht } from '../../domain/ledger/categories';
import { buildEntry, figureContextOf } from '../../domain/ledger/entry';
import { usualTaxPeriod } from '../../domain/ledger/entryDefaults';
import { kindOfEntry } from '../../domain/ledger/totals';
import { type CashSplit, type CashTerms, splitCash } from '../../domain/ledger/workBack';
import type { Profile } from '../../domain/profile';
import type { Label } from '../../types/import';
import { Refusal } from '../../types/message';
import type { Transaction } from '../../types/transaction';
import { amountOfKobo, koboOf, NIL_AMOUNT } from '../../utils/money';
import type { Books } from '../books/books';
import { type Additions, blankValues, createPartyFinder, noAdditions } from './additions';
import { type Pace, ROWS_EACH_STEP } from './pacing';
import { type Decisions, labelOf, standingMatch, type StatementPlan } from './plan';
import { sizeOf } from './statement/movements';
import type { BankLine } from './statement/types';
import { typeOfLine } from './suggestions';
import { traceOf } from './traces';

/** What every line of one label, direction and day has in common. */
interface Pattern {
  entry: Transaction;
  terms: CashTerms;
}

/** Any value would do: it only lets the ledger's own rules say which taxes apply. */
const SAMPLE_AMOUNT = '1000000.00';
const NO_LINKS = { id: '', counterpartyId: null, payrollRunId: null, importId: null, updatedAt: '' };

/** Asks the ledger's rules once for each label and day, and not for each of 100,000 lines. */
function createPatternFinder(profile: Profile): (line: BankLine, label: Label) => Pattern {
  const blank = blankValues();
  const patterns = new Map<Label, Map<string, Pattern>>();

  function patternFor(line: BankLine, label: Label): Pattern {
    const taxPeriod = usualTaxPeriod(label.category, line.day, profile.years) || null;
    const values = {
      ...blank,
      ...label,
      type: typeOfLine(line),
      date: line.day,
      amount: SAMPLE_AMOUNT,
      taxPeriod,
    };
    // An engine keeps parsed objects in a form that it copies several times sooner.
    const entry = JSON.parse(JSON.stringify(buildEntry(values, NO_LINKS, profile))) as Transaction;
    const vatRate = entry.vatStatus === 'standard' ? figureContextOf(profile, values).vatRate : '0';
    return { entry, terms: { vatRate, whtRate: entry.whtRate, vatWithheld: entry.vatWithheld } };
  }

  return (line, label) => {
    const ofLabel = patterns.get(label) ?? new Map<string, Pattern>();
    const key = line.cash > 0n ? line.day : `-${line.day}`;
    const pattern = ofLabel.get(key) ?? patternFor(line, label);
    patterns.set(label, ofLabel.set(key, pattern));
    return pattern;
  };
}

function splitOf(line: BankLine, terms: CashTerms): CashSplit | null {
  const cash = amountOfKobo(sizeOf(line.cash));
  const isUntaxed = terms.vatRate === '0' && terms.whtRate === '0';
  return isUntaxed ? { amount: cash, vatAmount: NIL_AMOUNT, whtAmount: NIL_AMOUNT } : splitCash(cash, terms);
}

const noCashLeft = (): Refusal => new Refusal('importing.label.noCashLeft', undefined, { field: 'whtRate' });

/** The value, VAT and WHT that some lines would have in all, or null if no value gives the cash of one of them. */
export function sumsUnder(label: Label, lines: readonly BankLine[], profile: Profile): CashSplit | null {
  const patternOf = createPatternFinder(profile);
  let [amount, vat, wht] = [0n, 0n, 0n];
  for (const line of lines) {
    const split = splitOf(line, patternOf(line, label).terms);
    if (!split) return null;
    amount += koboOf(split.amount);
    vat += koboOf(split.vatAmount);
    wht += koboOf(split.whtAmount);
  }
  return { amount: amountOfKobo(amount), vatAmount: amountOfKobo(vat), whtAmount: amountOfKobo(wht) };
}

/** A label as the form gave it, without the taxes that its category cannot carry. */
export function labelFor(label: Label, lines: readonly [BankLine, ...BankLine[]], profile: Profile): Label {
  if (!sumsUnder(label, lines, profile)) throw noCashLeft();
  const kind = kindOfEntry({ type: typeOfLine(lines[0]), category: label.category }, profile.categories);
  return {
    ...label,
    vatStatus: carriesVat(kind) ? label.vatStatus : 'none',
    whtRate: carriesWht(kind) ? label.whtRate : '0',
  };
}

/** Turns a plan's new lines into entries whose cash is the bank's figure. */
export async function statementAdditions(
  books: Books,
  plan: StatementPlan,
  decisions: Decisions,
  pace: Pace,
): Promise<Additions> {
  const additions = noAdditions({
    id: books.newId(),
    source: 'statement',
    account: plan.statement.account,
    stamp: plan.stamp,
  });
  const partyIdOf = createPartyFinder(
    await books.read((repo) => repo.counterparties.all()),
    additions,
    books.newId,
  );
  const patternOf = createPatternFinder(plan.profile);
  const updatedAt = books.now().toISOString();

  for (const [index, planned] of plan.lines.entries()) {
    if (index % ROWS_EACH_STEP === 0) await pace(index / plan.lines.length);
    const { line } = planned;
    const match = standingMatch(planned, decisions);
    if (match) {
      if (match.kind !== 'imported')
        additions.traces.push(traceOf(line, match.entryId, match.kind === 'unpaid'));
      continue;
    }
    const label = labelOf(planned, decisions);
    const pattern = patternOf(line, label);
    const split = splitOf(line, pattern.terms);
    if (!split) throw noCashLeft();
    const entry = { ...pattern.entry };
    // These sort in the bank's order, and cost far less to make than ids of their own.
    entry.id = `${additions.id}.${index.toString(36).padStart(4, '0')}`;
    entry.description = line.description;
    entry.counterpartyId = partyIdOf(label.counterparty ?? line.payee);
    entry.importId = additions.id;
    entry.updatedAt = updatedAt;
    Object.assign(entry, split);
    additions.entries.push(entry);
    additions.traces.push(traceOf(line, entry.id, false));
  }
  return additions;
}
