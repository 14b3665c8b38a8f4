import { holdsMonth } from '../../domain/ledger/filters';
import { lineOf } from '../../domain/tax/lines';
import { Refusal } from '../../types/message';
import type { FiscalYear } from '../../types/year';
import type { YearFigures } from '../../types/yearFigures';
import type { Month } from '../../utils/dates';
import { atLeastNil, toAmount } from '../../utils/money';
import type { Repository } from '../database/repository';
import type { Books } from './books';
import { profileIn } from './profile';
import { writeYearAfter, yearWithFigures } from './years';

export interface ClosingCheck {
  year: FiscalYear;
  /** Its notes name the other things to look at. */
  figures: YearFigures;
  draftRuns: Month[];
}

export const loadClosingCheck = (books: Books, yearId: string): Promise<ClosingCheck> =>
  books.read(async (repo) => {
    const { year, figures } = await yearWithFigures(repo, yearId);
    const drafts = (await repo.payrollRuns.all()).filter(
      (run) => run.status === 'draft' && holdsMonth(year, run.month),
    );
    return { year, figures, draftRuns: drafts.map((run) => run.month) };
  });

/** Which figure is the year's final turnover, where the estimate alone makes the company not small. */
export type TurnoverChoice = 'ledger' | 'estimate';

export const needsTurnoverChoice = ({ notes }: YearFigures): boolean =>
  notes.some(({ kind }) => kind === 'estimateDecides');

async function writeLedgerTurnover(repo: Repository, yearId: string): Promise<void> {
  const { amount } = lineOf((await yearWithFigures(repo, yearId)).figures, `profit/${yearId}/turnover`);
  await repo.years.update(yearId, { turnoverEstimate: toAmount(atLeastNil(amount)) });
}

/** Replaces the year's turnover estimate with the ledger's figure. */
export const adoptLedgerTurnover = (books: Books, yearId: string): Promise<void> =>
  books.write((repo) => writeLedgerTurnover(repo, yearId));

/**
 * Freezes the year's figures, which also locks its records. Nothing is copied into the next year, which reads what it
 * brings forward from this snapshot, so closing again after a reopen cannot carry anything twice.
 */
export const closeYear = (
  books: Books,
  yearId: string,
  turnover: TurnoverChoice | null = null,
): Promise<void> =>
  books.write(async (repo) => {
    const before = await yearWithFigures(repo, yearId);
    if (before.year.status === 'closed') return;
    const older = before.facts.years.find(({ id, status }) => id < yearId && status === 'open');
    if (older) throw new Refusal('years.faults.oldestFirst', { year: older.label });

    if (needsTurnoverChoice(before.figures)) {
      if (turnover === null) throw new Refusal('years.faults.chooseTurnover');
      if (turnover === 'ledger') await writeLedgerTurnover(repo, yearId);
    }

    const { figures } = await yearWithFigures(repo, yearId);
    const writtenDown = figures.assetIds.map((id) => [
      id,
      lineOf(figures, `asset/${yearId}/${id}/taxWdv`).amount,
    ]);
    await repo.years.update(yearId, {
      status: 'closed',
      snapshotJson: JSON.stringify(figures),
      lossBroughtForward: lineOf(figures, `relief/${yearId}/lossBroughtForward`).amount,
      wdvCarriedJson: JSON.stringify(Object.fromEntries(writtenDown)),
    });
    await writeYearAfter(repo, yearId);
  });

export const reopenYear = (books: Books, yearId: string): Promise<void> =>
  books.write(async (repo) => {
    const newer = (await profileIn(repo)).years.findLast(
      ({ id, status }) => id > yearId && status === 'closed',
    );
    if (newer) throw new Refusal('years.faults.newestFirst', { year: newer.label });
    await repo.years.update(yearId, {
      status: 'open',
      snapshotJson: null,
      lossBroughtForward: null,
      wdvCarriedJson: null,
    });
  });
