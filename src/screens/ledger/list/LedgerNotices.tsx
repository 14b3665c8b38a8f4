import { type ReactElement, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { Notice, useNav } from '../../../components';
import { useActiveYear } from '../../../contexts';
import { type LedgerFilters, NO_FILTERS } from '../../../domain/ledger/filters';
import { useT } from '../../../i18n/useT';
import type { LedgerSummary, ListedEntry } from '../../../services/books/ledger';
import { useAppSelector } from '../../../store';
import { entryAdded } from '../../../store/ledgerFilters';
import type { ChangeFilters } from './useLedgerFilters';

interface UncategorisedProps {
  summary: LedgerSummary;
  filters: LedgerFilters;
  onChange: ChangeFilters;
}

export function UncategorisedNotice({ summary, filters, onChange }: UncategorisedProps): ReactElement | null {
  const t = useT();
  const { count, cash } = summary.uncategorised;
  if (count === 0) return null;
  const show = {
    label: t('ledger.waiting.show'),
    onPress: () => onChange({ ...NO_FILTERS, status: 'uncategorised' }),
  };
  return (
    <Notice
      tone="warning"
      icon="tag"
      text={t('ledger.waiting.text', { count, cash })}
      action={filters.status === 'uncategorised' ? undefined : show}
    />
  );
}

/** How many rows someone can be expected to look through for what they have just saved. */
const ROWS_IN_SIGHT = 10;

/** An entry with an earlier date, or one that the filters leave out, would otherwise seem not to have been saved. */
export function AddedNotice({
  entries,
}: {
  entries: readonly ListedEntry[] | undefined;
}): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const year = useActiveYear();
  const added = useAppSelector((state) => state.ledgerFilters.added);
  const dispatch = useDispatch();
  useEffect(() => nav.addListener('blur', () => dispatch(entryAdded(null))), [nav, dispatch]);
  if (
    !entries ||
    added?.fiscalYearId !== year.id ||
    entries.slice(0, ROWS_IN_SIGHT).some(({ id }) => id === added.id)
  )
    return null;
  return (
    <Notice
      tone="success"
      text={t('ledger.added.text', { date: added.date })}
      action={{ label: t('ledger.added.open'), onPress: () => nav.navigate('Entry', { id: added.id }) }}
    />
  );
}
