import { koboOf, NIL_AMOUNT } from '../../utils/money';
import { differsFromFiled, type DueItem } from './payments';

/** How the due items are put before an owner. */

export const STAGES = ['toDo', 'coming', 'done'] as const;
export type Stage = (typeof STAGES)[number];

/** A settled return whose figures have moved since it was filed needs attention again. */
export function stageOf(item: DueItem): Stage {
  if (item.status === 'running') return 'coming';
  return item.status === 'settled' && !differsFromFiled(item) ? 'done' : 'toDo';
}

/** Overdue VAT returns with nothing to pay, where there are enough to handle as one. Starting on a past year leaves many. */
export function nilBacklogOf(items: readonly DueItem[]): DueItem[] {
  const late = items.filter(
    ({ kind, status, amount }) => kind === 'vat' && status === 'overdue' && amount === NIL_AMOUNT,
  );
  return late.length < 2 ? [] : late;
}

const ON_HUB = 5;
const KEPT_FOR_RETURNS = 2;

/** The few items for the hub. Money owed and returns to file each have their own places, so neither can hide the other. */
export function pressingOf(items: readonly DueItem[]): DueItem[] {
  const backlog = new Set(nilBacklogOf(items));
  const toDo = items.filter((item) => stageOf(item) === 'toDo' && !backlog.has(item));
  const isOwed = ({ outstanding }: DueItem): boolean => koboOf(outstanding) > 0n;
  const returns = toDo.filter((item) => !isOwed(item));
  const owed = toDo.filter(isOwed).slice(0, ON_HUB - Math.min(KEPT_FOR_RETURNS, returns.length));
  return [...owed, ...returns, ...items.filter((item) => stageOf(item) === 'coming')].slice(0, ON_HUB);
}
