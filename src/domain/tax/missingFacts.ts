import { amountOfKobo } from '../../utils/money';
import { countOf } from '../ledger/ledgerTotals';
import { cashOf } from '../ledger/totals';
import { ACT_START } from '../rules/defaults';
import type { YearContext } from './context';

/** Notes what the year's figures lack, so that nothing passes silently as nil. */
export function noteMissingFacts({ sheet, facts, year, span, previous }: YearContext): void {
  if (year.startDate < ACT_START) sheet.note('beganUnderOldLaw');
  const { opening, businessStartedOn } = facts.company;
  // A business that began inside its first year has nothing to bring in.
  if (!previous && opening === null && (businessStartedOn ?? '') < year.startDate)
    sheet.note('openingMissing');

  const groups = facts.groups.filter(({ month }) => span.from <= month && month <= span.to);

  const waiting = groups.filter(({ kind }) => kind === 'uncategorised');
  if (waiting.length > 0) {
    sheet.note('uncategorised', {
      count: countOf(waiting),
      amount: amountOfKobo(waiting.reduce((total, group) => total + cashOf(group), 0n)),
    });
  }

  const registered = facts.assets.filter(
    ({ sourceTransactionId, acquiredOn }) =>
      sourceTransactionId !== null && year.startDate <= acquiredOn && acquiredOn <= year.endDate,
  );
  const unregistered = countOf(groups.filter(({ kind }) => kind === 'capex')) - registered.length;
  if (unregistered > 0) sheet.note('capexNotRegistered', { count: unregistered });
}
