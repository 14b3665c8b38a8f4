import { dateOfSerial, serialOfDay } from '../../domain/import/dateCell';
import { saysSalary, tellingWords } from '../../domain/import/narration';
import { foldText } from '../../domain/ledger/searchText';
import { kindOfEntry, koboOfEntry, signedCashOf } from '../../domain/ledger/totals';
import type { Profile } from '../../domain/profile';
import type { Day } from '../../utils/dates';
import { koboOf } from '../../utils/money';
import {
  type BriefEntry,
  entriesAwaitingBankLine,
  netPayOfSlips,
  type Span,
} from '../database/importQueries';
import type { Repository } from '../database/repository';
import { type Pace, partOf } from './pacing';
import { addTo, createPairing } from './pairing';
import { linesPayingPart } from './partPayments';
import type { BankLine, Statement } from './statement/types';
import { earlierRows, pairWithEarlier } from './traces';

/** The entry that a bank line stands for already. Several lines share one that was paid in parts. */
export interface Match {
  entryId: string;
  /** `unpaid` is marked paid by the import; the others are left as they are. */
  kind: 'imported' | 'typed' | 'unpaid';
  title: string;
  day: Day;
}

export interface Matches {
  whole: Map<BankLine, Match>;
  /** The unpaid entry that a line may be paying part of. The line is new, but a category could count it twice. */
  part: Map<BankLine, Match>;
}

interface Candidate extends BriefEntry {
  cash: bigint;
  party: string;
  /** The day it was paid, or else its own, as a count of days. */
  when: number;
}

/** How many days a bank may post a payment before or after the day that was typed. */
const POSTING_DAYS = 3;
/** An unpaid invoice older than this is matched only if the line names its counterparty or number. */
const UNNAMED_INVOICE_DAYS = 90;
/** Net pay is dated at the month's end, and is paid well before it or, when money is short, well after. */
const NET_PAY_DAYS = { before: 15, after: 45, eitherSideOfPaid: 12 };

const shifted = (day: Day, days: number): Day => dateOfSerial(serialOfDay(day) + days) ?? day;
const widened = ({ firstDay, lastDay }: Statement, days: number): Span => ({
  from: shifted(firstDay, -days),
  to: shifted(lastDay, days),
});

const cashIn = (lines: readonly BankLine[]): bigint => lines.reduce((sum, { cash }) => sum + cash, 0n);

function candidateOf(entry: BriefEntry, profile: Profile, parties: ReadonlyMap<string, string>): Candidate {
  const cash = signedCashOf({
    type: entry.type,
    kind: kindOfEntry(entry, profile.categories),
    vatWithheld: entry.vatWithheld === 1,
    ...koboOfEntry(entry),
  });
  return Object.assign(entry, {
    cash,
    party: parties.get(entry.counterpartyId ?? '') ?? '',
    when: serialOfDay(entry.paidOn ?? entry.date),
  });
}

function namesIt(line: BankLine, { party, description, invoiceNumber }: Candidate): boolean {
  const text = foldText(`${line.description} ${line.payee}`);
  if (invoiceNumber.length > 2 && text.includes(foldText(invoiceNumber))) return true;
  const words = tellingWords(text);
  return tellingWords(party || description).some((word) => word.length > 2 && words.includes(word));
}

async function pairSingly(
  lines: readonly BankLine[],
  candidates: readonly Candidate[],
  pace: Pace,
): Promise<Map<BankLine, Candidate>> {
  const sums = new Set(candidates.map(({ cash }) => cash));
  const rows = lines
    .filter(({ cash }) => sums.has(cash))
    .map((line) => ({ line, when: serialOfDay(line.day) }));
  const pairing = createPairing(rows, candidates);
  const gaps = Array.from({ length: POSTING_DAYS }, (_, index) => [index + 1, -index - 1]).flat();

  for (const mustBeNamed of [true, false]) {
    const isNamed = (line: BankLine, known: Candidate): boolean => !mustBeNamed || namesIt(line, known);
    for (const gap of [0, ...gaps]) {
      pairing.by(
        ({ line, when }) => `${line.cash}|${when - gap}`,
        ({ cash, when, paidOn }) => (paidOn === null ? null : `${cash}|${when}`),
        ({ line }, known) => isNamed(line, known),
      );
      await pace(0.5);
    }
    pairing.by(
      ({ line }) => String(line.cash),
      ({ cash, paidOn }) => (paidOn === null ? String(cash) : null),
      ({ line, when }, known) =>
        when >= known.when - POSTING_DAYS &&
        (mustBeNamed ? namesIt(line, known) : when <= known.when + UNNAMED_INVOICE_DAYS),
    );
  }
  return new Map([...pairing.pairs].map(([{ line }, known]) => [line, known]));
}

/** The lines that paid a run: one for the whole, one for each slip, or the salary lines of a day or of the period. */
function linesPaying(netPay: Candidate, slips: readonly string[], lines: readonly BankLine[]): BankLine[] {
  const { before, after, eitherSideOfPaid } = NET_PAY_DAYS;
  const [early, late] = netPay.paidOn === null ? [before, after] : [eitherSideOfPaid, eitherSideOfPaid];
  const [from, to] = [-early, late].map((days) => shifted(netPay.paidOn ?? netPay.date, days)) as [Day, Day];
  const near = lines.filter(({ cash, day }) => cash < 0n && from <= day && day <= to);
  const salaries = near.filter(({ description }) => saysSalary(description));

  const bySlip = createPairing([...slips.entries()], [...new Set([...salaries, ...near])]);
  bySlip.by(
    ([, net]) => String(-koboOf(net)),
    ({ cash }) => String(cash),
  );
  const byDay = new Map<Day, BankLine[]>();
  for (const line of salaries) addTo(byDay, line.day, line);
  const whole = near.filter(({ cash }) => cash === netPay.cash).slice(0, 1);
  return (
    [whole, [...bySlip.pairs.values()], ...byDay.values(), salaries].find(
      (some) => cashIn(some) === netPay.cash,
    ) ?? []
  );
}

/** Recognises the lines that are in the books already: imported before, typed by hand, or paying something unpaid. */
export async function findMatches(
  repo: Repository,
  profile: Profile,
  statement: Statement,
  lines: readonly BankLine[],
  pace: Pace,
): Promise<Matches> {
  const matches = new Map<BankLine, Match>();
  const earlier = await earlierRows(repo, 'statement', widened(statement, NET_PAY_DAYS.after));
  const imports = new Map((await repo.imports.all()).map((record) => [record.id, record]));
  await pace(0.2);
  for (const [line, { trace, batch }] of pairWithEarlier(lines, earlier, statement)) {
    const title = imports.get(batch.importId)?.fileName ?? '';
    matches.set(line, { entryId: trace[0], kind: 'imported', title, day: line.day });
  }

  const spokenFor = new Set(earlier.map(({ trace }) => trace[0]));
  const parties = new Map((await repo.counterparties.all()).map(({ id, name }) => [id, name]));
  const candidates = (await entriesAwaitingBankLine(repo, widened(statement, NET_PAY_DAYS.eitherSideOfPaid)))
    .filter(({ id }) => !spokenFor.has(id))
    .map((entry) => candidateOf(entry, profile, parties))
    .filter(({ cash }) => cash !== 0n);
  const matchTo = (
    line: BankLine,
    { id, paidOn, date, party, description, invoiceNumber }: Candidate,
    into = matches,
  ): void =>
    void into.set(line, {
      entryId: id,
      kind: paidOn === null ? 'unpaid' : 'typed',
      title: [party, description, invoiceNumber].filter(Boolean).join(' · '),
      day: paidOn ?? date,
    });
  const free = (): BankLine[] => lines.filter((line) => !matches.has(line));

  for (const netPay of candidates) {
    if (netPay.payrollRunId === null) continue;
    const slips = await netPayOfSlips(repo, netPay.payrollRunId);
    for (const line of linesPaying(netPay, slips, free())) matchTo(line, netPay);
  }
  const others = candidates.filter(({ payrollRunId }) => payrollRunId === null);
  const pairs = await pairSingly(free(), others, pace);
  for (const [line, known] of pairs) matchTo(line, known);

  const paired = new Set(pairs.values());
  const unpaid = others.filter((known) => known.paidOn === null && !paired.has(known));
  const part = new Map<BankLine, Match>();
  for (const [known, parts] of await linesPayingPart(free(), unpaid, partOf(pace, 0.5, 1))) {
    const into = cashIn(parts) === known.cash ? matches : part;
    for (const line of parts) matchTo(line, known, into);
  }
  return { whole: matches, part };
}
