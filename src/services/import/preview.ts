import type { Sheet } from '../../domain/import/cells';
import type { Translate } from '../../types/message';
import type { Books } from '../books/books';
import type { ImportPlan } from './imports';
import { planLedgerFile } from './ledgerFile';
import { ledgerTableIn } from './ledgerRows';
import { createPace, type Pace, partOf } from './pacing';
import { type Decisions, planStatement, standingMatch } from './plan';
import { shortfallOf } from './statement/balances';
import { readStatement } from './statement/readStatement';
import type { ReadingChoices } from './statement/types';

/** Works out what importing a file would do, be it a bank's statement or this app's own ledger. It writes nothing. */
export async function previewImport(
  books: Books,
  sheets: readonly Sheet[],
  choices: ReadingChoices,
  english: Translate,
  pace: Pace = createPace(),
): Promise<ImportPlan> {
  const ledger = ledgerTableIn(sheets);
  if (ledger) return planLedgerFile(books, ledger, english, choices.order, pace);
  const statement = await readStatement(sheets, choices, partOf(pace, 0, 0.6));
  return planStatement(books, statement, english, partOf(pace, 0.6, 1));
}

export interface Outcome {
  added: number;
  /** Lines that add no entry, but are tied to one for the first time. */
  matched: number;
  problems: number;
  /** By how much the rows differ from the bank's figures, if they do. */
  shortfall: string | null;
}

export function outcomeOf(plan: ImportPlan, decisions: Decisions): Outcome {
  const problems = plan.skipped.filter(({ isProblem }) => isProblem).length;
  if (plan.source === 'ledger')
    return { added: plan.additions.entries.length, matched: 0, problems, shortfall: null };
  const outcome = { added: 0, matched: 0, problems, shortfall: shortfallOf(plan.statement) };
  for (const line of plan.lines) {
    const match = standingMatch(line, decisions);
    if (!match) outcome.added += 1;
    else if (match.kind !== 'imported') outcome.matched += 1;
  }
  return outcome;
}
