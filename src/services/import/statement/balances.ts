import { amountOfKobo } from '../../../utils/money';
import { type Movement, sizeOf } from './movements';
import type { BankFigures, BankLine, Place, Statement } from './types';

/** The running balance is the bank's own proof of how its rows are meant. */

const explains = ({ cash, fee }: Movement, change: bigint): boolean =>
  sizeOf(change) === sizeOf(cash) || (fee !== 0n && sizeOf(change + fee) === sizeOf(cash));

/** Whether the balances run from the bottom up. Null where they fit both ways equally, or there are none. */
export function runsUpwards(movements: readonly Movement[]): boolean | null {
  let lead = 0;
  movements.forEach((lower, index) => {
    const upper = movements[index - 1];
    if (!upper || upper.balance === null || lower.balance === null) return;
    const change = lower.balance - upper.balance;
    // Only the sign tells two rows of one size apart.
    if (explains(lower, change)) lead -= change === lower.cash ? 2 : 1;
    if (explains(upper, -change)) lead += -change === upper.cash ? 2 : 1;
  });
  return lead === 0 ? null : lead > 0;
}

/** Fills in how far the balance moved on each row, oldest first. */
export function markChanges(movements: readonly Movement[], opening: bigint | null): void {
  let before = opening;
  for (const movement of movements) {
    if (before !== null && movement.balance !== null) movement.change ??= movement.balance - before;
    // A row with no balance breaks the chain, unless it moved nothing.
    if (movement.balance !== null || movement.cash !== 0n) before = movement.balance;
  }
}

/** If every row starts where another ended, in whatever order they are listed, these are the two loose ends. */
function looseEnds(lines: readonly BankLine[]): [opening: bigint, closing: bigint] | null {
  const surplus = new Map<bigint, number>();
  for (const { balance, cash } of lines) {
    if (balance === null) return null;
    surplus.set(balance, (surplus.get(balance) ?? 0) + 1);
    surplus.set(balance - cash, (surplus.get(balance - cash) ?? 0) - 1);
  }
  const [first, second, ...rest] = [...surplus]
    .filter(([, count]) => count !== 0)
    .sort((a, b) => a[1] - b[1]);
  return first && second && rest.length === 0 && second[1] === 1 ? [first[0], second[0]] : null;
}

export function followBalances(
  lines: readonly BankLine[],
  stated: Pick<BankFigures, 'opening' | 'closing'>,
): Pick<Statement, 'opening' | 'closing' | 'firstBreak'> {
  let opening: bigint | null = null;
  let closing: bigint | null = null;
  let firstBreak: Place | null = null;
  let net = 0n;
  for (const line of lines) {
    net += line.cash;
    if (line.balance === null) {
      if (closing !== null) closing += line.cash;
      continue;
    }
    opening ??= line.balance - net;
    if (line.balance !== (stated.opening ?? opening) + net) firstBreak ??= line;
    closing = line.balance;
  }
  const ends = firstBreak && looseEnds(lines);
  if (ends) [opening, closing, firstBreak] = [...ends, null];
  return {
    opening: stated.opening ?? opening,
    closing: stated.closing ?? closing,
    firstBreak,
  };
}

/** How far the rows fall short of the bank's own figures: nil when they agree, null when it gives none. */
export function differenceOf(statement: Statement): bigint | null {
  const { opening, closing, statedIn, statedOut, totalIn, totalOut } = statement;
  if (opening !== null && closing !== null) return closing - (opening + totalIn - totalOut);
  return statedIn !== null && statedOut !== null ? statedIn - statedOut - (totalIn - totalOut) : null;
}

/** The size of that difference as an amount, or null when there is none to report. */
export function shortfallOf(statement: Statement): string | null {
  const difference = differenceOf(statement);
  return difference ? amountOfKobo(sizeOf(difference)) : null;
}
