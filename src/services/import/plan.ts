import type { Profile } from '../../domain/profile';
import { openYearFor } from '../../domain/years';
import type { Category } from '../../types/category';
import { type Label, NO_LABEL } from '../../types/import';
import { type Message, Refusal, type Translate } from '../../types/message';
import type { Day } from '../../utils/dates';
import type { Books } from '../books/books';
import { profileIn } from '../books/profile';
import { booksStamp } from '../database/importQueries';
import { findMatches, type Match } from './matching';
import { createPace, type Pace, partOf, ROWS_EACH_STEP } from './pacing';
import type { BankLine, SkippedRow, Statement } from './statement/types';
import { createSorter, type Likeness, type Suggestion, typeOfLine } from './suggestions';

export interface PlannedLine {
  line: BankLine;
  likeness: Likeness;
  match: Match | undefined;
}

/** A statement held against the books. Nothing is written until `runImport`. */
export interface StatementPlan {
  source: 'statement';
  stamp: string;
  profile: Profile;
  statement: Statement;
  lines: PlannedLine[];
  /** The statement's own skipped rows, and those dated outside the open years. */
  skipped: SkippedRow[];
}

/** What the user has said about a plan. */
export interface Decisions {
  /** Entries that are not what their lines were matched to, so those lines are new. */
  overruled: ReadonlySet<string>;
  /** By the key of a set of lines. */
  labels: ReadonlyMap<string, Label>;
  /** Sets whose lines are categorised one by one. */
  split: ReadonlySet<string>;
}

export const NO_DECISIONS: Decisions = { overruled: new Set(), labels: new Map(), split: new Set() };

/** Says why a day cannot take an entry, or null if it can. */
export function createDayCheck({ years }: Profile): (day: Day) => Message | null {
  const known = new Map<Day, Message | null>();
  return (day) => {
    if (!known.has(day)) {
      try {
        openYearFor(years, day);
        known.set(day, null);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        known.set(day, error.reason);
      }
    }
    return known.get(day) ?? null;
  };
}

/** `english` names the built-in categories as a file would. */
export const planStatement = (
  books: Books,
  statement: Statement,
  english: Translate,
  pace: Pace = createPace(),
): Promise<StatementPlan> =>
  books.read(async (repo) => {
    const profile = await profileIn(repo);
    const faultOf = createDayCheck(profile);
    const skipped = [...statement.skipped];
    const inOpenYears = statement.lines.filter(({ day, sheet, row, description }) => {
      const reason = faultOf(day);
      if (reason) skipped.push({ sheet, row, text: description, reason, isProblem: true });
      return !reason;
    });

    const hasLines = inOpenYears.length > 0;
    const matches = hasLines
      ? await findMatches(repo, profile, statement, inOpenYears, partOf(pace, 0, 0.6))
      : undefined;
    const likenessOf = await createSorter(repo, profile, inOpenYears, english);
    const lines: PlannedLine[] = [];
    for (const line of inOpenYears) {
      if (lines.length % ROWS_EACH_STEP === 0) await pace(0.6 + (0.4 * lines.length) / inOpenYears.length);
      const invoice = matches?.part.get(line);
      const likeness = invoice
        ? { key: `part/${invoice.entryId}`, suggestion: null, invoice }
        : likenessOf(line);
      lines.push({ line, likeness, match: matches?.whole.get(line) });
    }
    return { source: 'statement', stamp: await booksStamp(repo), profile, statement, lines, skipped };
  });

export const standingMatch = ({ match }: PlannedLine, { overruled }: Decisions): Match | undefined =>
  match && !overruled.has(match.entryId) ? match : undefined;

const keyOf = ({ line, likeness }: PlannedLine, { split }: Decisions): string =>
  split.has(likeness.key) ? `${likeness.key}#${line.sheet}#${line.row}` : likeness.key;

export function labelOf(planned: PlannedLine, decisions: Decisions): Label {
  const { key, suggestion } = planned.likeness;
  const chosen = decisions.labels.get(keyOf(planned, decisions)) ?? decisions.labels.get(key);
  return chosen ?? (suggestion && suggestion.from !== 'offer' ? suggestion.label : NO_LABEL);
}

/** New lines that are alike, and so share one category, VAT and WHT. */
export interface LineSet {
  key: string;
  type: Category['type'];
  lines: [BankLine, ...BankLine[]];
  cash: bigint;
  label: Label;
  /** Null once the user has chosen. */
  suggestion: Suggestion | null;
  invoice: Likeness['invoice'];
}

/** The lines that would be added, in sets, those with the most lines first. */
export function lineSetsOf(plan: StatementPlan, decisions: Decisions): LineSet[] {
  const sets = new Map<string, LineSet>();
  for (const planned of plan.lines) {
    if (standingMatch(planned, decisions)) continue;
    const { line, likeness } = planned;
    const key = keyOf(planned, decisions);
    const set = sets.get(key);
    if (set) {
      set.lines.push(line);
      set.cash += line.cash;
      continue;
    }
    const isChosen = decisions.labels.has(key) || decisions.labels.has(likeness.key);
    const [label, suggestion] = [labelOf(planned, decisions), isChosen ? null : likeness.suggestion];
    const { invoice } = likeness;
    sets.set(key, {
      key,
      type: typeOfLine(line),
      lines: [line],
      cash: line.cash,
      label,
      suggestion,
      invoice,
    });
  }
  return [...sets.values()].sort((a, b) => b.lines.length - a.lines.length);
}
