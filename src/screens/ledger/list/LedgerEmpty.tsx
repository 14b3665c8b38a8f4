import type { ReactElement } from 'react';
import { Button, EmptyState, useNav } from '../../../components';
import { useActiveYear, useChooseYear, useProfile } from '../../../contexts';
import { NO_FILTERS } from '../../../domain/ledger/filters';
import { useT } from '../../../i18n/useT';
import type { LedgerSummary } from '../../../services/books/ledger';
import type { ChangeFilters } from './useLedgerFilters';

export function LedgerEmpty({
  summary,
  onChange,
}: {
  summary: LedgerSummary;
  onChange: ChangeFilters;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const active = useActiveYear();
  const chooseYear = useChooseYear();
  const countIn = (yearId: string): number => summary.entriesByYear[yearId] ?? 0;
  const other = useProfile().years.findLast(({ id }) => id !== active.id && countIn(id) > 0);

  if (countIn(active.id) > 0) {
    return (
      <EmptyState
        icon="search"
        title={t('ledger.empty.noMatch')}
        text={t('ledger.empty.noMatchText', { year: active.label })}
        action={{ kind: 'secondary', label: t('ledger.filters.clear'), onPress: () => onChange(NO_FILTERS) }}
      >
        {other && (
          <Button
            kind="text"
            label={t('ledger.empty.lookIn', { year: other.label })}
            onPress={() => chooseYear(other.id)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="book-open"
      title={t('ledger.empty.title')}
      text={t('ledger.empty.text', { year: active.label })}
      action={{ icon: 'plus', label: t('ledger.empty.add'), onPress: () => nav.navigate('Entry') }}
    >
      {other && (
        <Button
          kind="text"
          label={t('ledger.empty.otherYear', { year: other.label, count: countIn(other.id) })}
          onPress={() => chooseYear(other.id)}
        />
      )}
    </EmptyState>
  );
}
