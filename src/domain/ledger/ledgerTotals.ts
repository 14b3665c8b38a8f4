import type { TransactionType } from '../../types/transaction';
import { amountOfKobo } from '../../utils/money';
import { type EntryKind, isCashOnly } from './categories';
import type { EntryGroup } from './totals';

/** As much of a group as the ledger's totals need. */
type Tally = Pick<EntryGroup, 'type' | 'kind' | 'count' | 'amount'>;

export interface LedgerTotals {
  /** Every entry, whatever its kind. */
  count: number;
  income: string;
  expense: string;
}

export const countOf = (groups: readonly Pick<Tally, 'count'>[]): number =>
  groups.reduce((count, group) => count + group.count, 0);

/** A loan is not income, tax paid over is not a cost, and an uncategorised bank line is not yet either. */
export const entersTotals = (kind: EntryKind): boolean => kind !== 'uncategorised' && !isCashOnly(kind);

/** The ledger's income and expense: by type, before VAT, leaving out cash-only and uncategorised entries. */
export function ledgerTotals(groups: readonly Tally[]): LedgerTotals {
  const totalOf = (type: TransactionType): string =>
    amountOfKobo(
      groups.reduce(
        (sum, group) => (group.type === type && entersTotals(group.kind) ? sum + group.amount : sum),
        0n,
      ),
    );
  return { count: countOf(groups), income: totalOf('income'), expense: totalOf('expense') };
}
