import type { TransactionType } from '../../types/transaction';
import type { FiscalYear } from '../../types/year';
import { type Month, monthOf } from '../../utils/dates';
import type { EntryGroup } from './totals';

export const ENTRY_STATUSES = ['unpaid', 'uncategorised'] as const;

export interface LedgerFilters {
  type: TransactionType | null;
  category: string | null;
  month: Month | null;
  status: (typeof ENTRY_STATUSES)[number] | null;
  search: string;
}

export const NO_FILTERS: LedgerFilters = {
  type: null,
  category: null,
  month: null,
  status: null,
  search: '',
};

export const isFiltered = ({ search, ...choices }: LedgerFilters): boolean =>
  search.trim() !== '' || Object.values(choices).some((choice) => choice !== null);

export const holdsMonth = (year: FiscalYear, month: Month): boolean =>
  monthOf(year.startDate) <= month && month <= monthOf(year.endDate);

/** The year's groups that pass every filter but the search, which only the entries themselves can answer. */
export const groupsPassing = (
  groups: readonly EntryGroup[],
  year: FiscalYear,
  { type, category, month, status }: LedgerFilters,
): EntryGroup[] =>
  groups.filter(
    (group) =>
      holdsMonth(year, group.month) &&
      (month === null || group.month === month) &&
      (type === null || group.type === type) &&
      (category === null || group.category === category) &&
      (status !== 'unpaid' || group.paidMonth === null) &&
      (status !== 'uncategorised' || group.kind === 'uncategorised'),
  );
