import { memo, type ReactElement, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { Chip, Columns, FilterChip, Row, SearchBox, Segmented, Stack } from '../../../components';
import { useAction, useActiveYear, useBooks, useProfile } from '../../../contexts';
import { categoryName } from '../../../domain/ledger/categories';
import { ENTRY_STATUSES, isFiltered, type LedgerFilters, NO_FILTERS } from '../../../domain/ledger/filters';
import { monthsOfYear } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { type LedgerSummary, prepareSearch } from '../../../services/books/ledger';
import { TRANSACTION_TYPES } from '../../../types/transaction';
import { monthText } from '../../../utils/dates';
import type { ChangeFilters } from './useLedgerFilters';

/** Keys pressed closer together than this are searched for once, after the last. */
const TYPING_MS = 200;

/** The first key, or a paste, searches at once. A run of keys must not queue a search of the whole ledger for each. */
const LedgerSearch = memo(function LedgerSearch({
  search,
  onChange,
}: {
  search: string;
  onChange: ChangeFilters;
}): ReactElement {
  const t = useT();
  const books = useBooks();
  const prepare = useAction(() => prepareSearch(books));
  const [typing, setTyping] = useState<{ text: string; sent: string } | null>(null);
  // React 19.2 leaves a useEffectEvent stale inside memo.
  const finish = useLatestCallback(() => {
    // What was searched for already is not sent again, since the filters may have been cleared meanwhile.
    if (typing && typing.text !== typing.sent) onChange({ search: typing.text });
    setTyping(null);
  });
  useEffect(() => {
    if (!typing) return;
    const timer = setTimeout(finish, TYPING_MS);
    return () => clearTimeout(timer);
  }, [typing, finish]);
  return (
    <SearchBox
      label={t('ledger.filters.search')}
      onFocus={() => void prepare()}
      value={typing?.text ?? search}
      onChange={(text) => {
        if (!typing) onChange({ search: text });
        setTyping({ text, sent: typing?.sent ?? text });
      }}
    />
  );
});

interface FilterChipsProps extends Pick<LedgerFilters, 'month' | 'category' | 'status'> {
  filtered: boolean;
  onChange: ChangeFilters;
}

const FilterChips = memo(function FilterChips({
  filtered,
  onChange,
  ...filters
}: FilterChipsProps): ReactElement {
  const t = useT();
  const year = useActiveYear();
  const { categories } = useProfile();
  const categoryChoices = (['income', 'expense'] as const).flatMap((type) =>
    [...categories.values()]
      .filter((category) => category.type === type)
      .map((category) => ({
        value: category.id,
        label: categoryName(category, t),
        group: t(`entry.types.${type}`),
      })),
  );
  return (
    <Row wrap>
      <FilterChip
        label={t('ledger.filters.month')}
        allLabel={t('ledger.filters.allMonths')}
        options={monthsOfYear(year).map((value) => ({ value, label: monthText(value) }))}
        value={filters.month}
        onChange={(month) => onChange({ month })}
      />
      <FilterChip
        label={t('entry.category')}
        allLabel={t('ledger.filters.allCategories')}
        options={categoryChoices}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterChip
        label={t('ledger.filters.status')}
        allLabel={t('ledger.filters.anyStatus')}
        options={ENTRY_STATUSES.map((value) => ({ value, label: t(`ledger.statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      {filtered && <Chip icon="x" label={t('ledger.filters.clear')} onPress={() => onChange(NO_FILTERS)} />}
    </Row>
  );
});

interface FilterBarProps {
  filters: LedgerFilters;
  counts: LedgerSummary['counts'] | undefined;
  onChange: ChangeFilters;
  selecting: boolean;
  onSelecting: (on: boolean) => void;
}

export function FilterBar({
  filters,
  counts,
  onChange,
  selecting,
  onSelecting,
}: FilterBarProps): ReactElement {
  const t = useT();
  const year = useActiveYear();
  const types = [
    { value: null, label: t('common.all'), count: counts?.all },
    ...TRANSACTION_TYPES.map((value) => ({
      value,
      label: t(`entry.types.${value}`),
      count: counts?.[value],
    })),
  ];
  return (
    <Stack gap="sm">
      <Columns min={340} gap="sm">
        <Row>
          <Stack grow>
            <LedgerSearch search={filters.search} onChange={onChange} />
          </Stack>
          {year.status === 'open' && (
            <Chip
              icon="check-square"
              active={selecting}
              label={t('ledger.selecting.start')}
              onPress={() => onSelecting(!selecting)}
            />
          )}
        </Row>
        <Segmented
          label={t('entry.type')}
          options={types}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
      </Columns>
      <FilterChips
        month={filters.month}
        category={filters.category}
        status={filters.status}
        filtered={isFiltered(filters)}
        onChange={onChange}
      />
    </Stack>
  );
}
