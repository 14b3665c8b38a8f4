import { cellAt } from '../../../domain/import/cells';
import { headingKey } from '../../../domain/import/headings';
import { saysReversal } from '../../../domain/import/narration';
import { type Movement, quoted, sizeOf } from './movements';
import type { Table } from './scanRows';
import { type Answers, type BankFigures, Unsettled } from './types';
import { outcomeOf } from './words';

/** Settles what each row's figure means: which way it went, and whether a fee comes on top. The balance decides where it can. */

const countOf = (movements: readonly Movement[], test: (movement: Movement) => boolean): number =>
  movements.reduce((count, movement) => count + Number(test(movement)), 0);

const bearsOut = ({ change, fee }: Movement, cash: bigint): boolean =>
  change === cash || change === cash - fee;

/** Turns a row the way that its balance moved. False if the balance does not say. */
function turnByBalance(movement: Movement): boolean {
  if (bearsOut(movement, movement.cash)) return true;
  if (!bearsOut(movement, -movement.cash)) return false;
  movement.cash = -movement.cash;
  return true;
}

export const isDone = ({ cells }: Movement, { columns }: Table): boolean =>
  columns.status === undefined || outcomeOf(cellAt(cells, columns.status)) === 'done';

/** A bare figure in a single column is money in only where others carry a minus. */
function settleUnmarked(moved: readonly Movement[], table: Table, given: Answers): Answers {
  if (moved.some(({ written }) => written === 'signed')) return {};
  const named = moved.filter(({ written }) => written === 'named');
  const isOnlyOutNamed = named.length > 0 && named.every(({ cash }) => cash < 0n);
  const open = moved.filter((movement) => movement.written === 'plain' && !turnByBalance(movement));
  const example = open.find((movement) => isDone(movement, table));
  if (!example) return {};
  const unmarked = given.unmarked ?? (isOnlyOutNamed ? 'in' : undefined);
  if (!unmarked) {
    throw new Unsettled('unmarked', {
      row: example.index + 1,
      ...quoted(cellAt(example.cells, table.columns.amount)),
    });
  }
  if (unmarked === 'out') for (const movement of open) movement.cash = -movement.cash;
  return { unmarked };
}

/** Some banks put a minus on every debit. Where only a few have one, those may be money coming back. */
function doubtOddDebits(moved: readonly Movement[], { columns }: Table): void {
  const debits = moved.filter(({ cash, doubt }) => cash < 0n && doubt === null);
  const signed = countOf(debits, ({ written }) => written === 'signed');
  if (signed === 0 || signed === debits.length) return;
  const odd = signed * 2 > debits.length ? 'plain' : 'signed';
  for (const movement of debits) {
    if (turnByBalance(movement) || movement.written !== odd) continue;
    movement.doubt = {
      key: 'importing.skip.direction',
      values: quoted(cellAt(movement.cells, columns.moneyOut)),
    };
  }
}

/** A cash book calls money in a debit, and a loan's balance grows as money goes out. Only the user knows which this is. */
function settleSides(moved: readonly Movement[], given: Answers): Answers {
  const against = countOf(moved, ({ change, cash }) => change === -cash);
  if (!given.sides && against > countOf(moved, ({ change, cash }) => change === cash))
    throw new Unsettled('sides');
  if (given.sides === 'swapped') for (const movement of moved) movement.cash = -movement.cash;
  return { sides: given.sides ?? 'asWritten' };
}

function provenFees(movements: readonly Movement[], table: Table, stated: BankFigures): Answers['fees'] {
  const charged = movements.filter(({ fee }) => fee !== 0n);
  const lead =
    countOf(charged, ({ change, cash, fee }) => change === cash - fee) -
    countOf(charged, ({ change, cash }) => change === cash && cash !== 0n);
  if (lead !== 0) return lead > 0 ? 'extra' : 'included';

  const { columns, sheet, row } = table;
  const heading = headingKey(cellAt(sheet.rows[row] ?? [], columns.amount ?? columns.moneyOut));
  if (/^net|settle/.test(heading)) return 'included';
  const done = movements.filter((movement) => isDone(movement, table));
  const net = done.reduce((sum, { cash }) => sum + cash, 0n);
  const fees = done.reduce((sum, { fee }) => sum + fee, 0n);
  const moved = stated.opening === null || stated.closing === null ? null : stated.closing - stated.opening;
  if (fees === 0n || moved === net) return 'included';
  return moved === net - fees ? 'extra' : undefined;
}

function settleFees(
  movements: readonly Movement[],
  table: Table,
  stated: BankFigures,
  given: Answers,
): Answers {
  const example = movements.find(({ fee }) => fee !== 0n);
  if (!example) return {};
  const fees = given.fees ?? provenFees(movements, table, stated);
  if (!fees)
    throw new Unsettled('fees', {
      row: example.index + 1,
      ...quoted(cellAt(example.cells, table.columns.fee)),
    });
  for (const movement of movements) {
    const { change, cash, fee } = movement;
    const isProven = !given.fees && (change === cash || change === cash - fee);
    if (isProven ? change !== cash : fees === 'extra') movement.cash -= fee;
  }
  return { fees };
}

export function settleMoney(
  movements: readonly Movement[],
  table: Table,
  stated: BankFigures,
  given: Answers,
): Answers {
  const moved = movements.filter(({ cash }) => cash !== 0n);
  let answers: Answers = {};
  if (table.columns.amount === undefined) doubtOddDebits(moved, table);
  else answers = settleUnmarked(moved, table, given);
  answers = { ...answers, ...settleSides(moved, given) };
  for (const movement of moved) {
    const isAboutDirection = movement.doubt?.key === 'importing.skip.direction';
    if (isAboutDirection ? turnByBalance(movement) : bearsOut(movement, movement.cash)) movement.doubt = null;
  }
  return { ...answers, ...settleFees(movements, table, stated, given) };
}

/** Tells whether a row that is not marked as successful moved money all the same. */
export function createMovedTest(
  movements: readonly Movement[],
  table: Table,
): (movement: Movement) => boolean {
  const givenBack = new Map<bigint, number>();
  for (const movement of table.columns.status === undefined ? [] : movements) {
    const words = `${cellAt(movement.cells, table.columns.description)} ${cellAt(movement.cells, table.columns.kind)}`;
    if (!isDone(movement, table) || !saysReversal(words)) continue;
    givenBack.set(-movement.cash, (givenBack.get(-movement.cash) ?? 0) + 1);
  }
  return (movement) => {
    if (isDone(movement, table)) return true;
    if (movement.change !== null) return sizeOf(movement.change) === sizeOf(movement.cash);
    // Its reversal has a row of its own, so leaving this one out would count the money coming back alone.
    const waiting = givenBack.get(movement.cash) ?? 0;
    givenBack.set(movement.cash, Math.max(0, waiting - 1));
    return waiting > 0;
  };
}
