import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useActiveYear, useProfile } from '../../../contexts';
import { holdsMonth, type LedgerFilters } from '../../../domain/ledger/filters';
import { useAppSelector } from '../../../store';
import { filtersChanged } from '../../../store/ledgerFilters';

export type ChangeFilters = (changes: Partial<LedgerFilters>) => void;

/** The ledger's filters, without a month of another year or a category that has since been merged away. */
export function useLedgerFilters(): [LedgerFilters, ChangeFilters] {
  const dispatch = useDispatch();
  const year = useActiveYear();
  const { categories } = useProfile();
  const { month, category, ...rest } = useAppSelector((state) => state.ledgerFilters.filters);
  return [
    {
      ...rest,
      month: month !== null && holdsMonth(year, month) ? month : null,
      category: category !== null && categories.has(category) ? category : null,
    },
    useCallback<ChangeFilters>((changes) => dispatch(filtersChanged(changes)), [dispatch]),
  ];
}
