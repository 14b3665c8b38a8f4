import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  Button,
  IconButton,
  QueryView,
  Screen,
  Stack,
  TableHead,
  useListPadding,
  useNav,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooksPages, useBooksQuery, useProfile } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import {
  type EntryCursor,
  type EntryMark,
  type ListedEntry,
  loadLedgerPage,
  loadLedgerSummary,
} from '../../../services/books/ledger';
import { space, useIsWide } from '../../../theme';
import { BackupReminder } from '../../settings/data/BackupReminder';
import { useRowActions } from '../useRowActions';
import { EntryRow } from './EntryRow';
import { FilterBar } from './FilterBar';
import { LedgerEmpty } from './LedgerEmpty';
import { LedgerHead } from './LedgerHead';
import { AddedNotice, UncategorisedNotice } from './LedgerNotices';
import { type Selection, SelectionBar } from './SelectionBar';
import { useEntryColumns } from './useEntryColumns';
import { useLedgerFilters } from './useLedgerFilters';

const NO_ENTRIES: ListedEntry[] = [];
/** A phone's default. A browser's is twice as far, and every row drawn out of sight delays those in it. */
const ROWS_AHEAD_PX = 250;
const NOTHING_TICKED: Selection = new Map();

export function LedgerScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const wide = useIsWide();
  const year = useActiveYear();
  const { company } = useProfile();
  const [filters, changeFilters] = useLedgerFilters();
  const view = JSON.stringify([year.startDate, filters]);
  const pages = useBooksPages<ListedEntry, EntryCursor>([view], (books, after) =>
    loadLedgerPage(books, year, filters, after),
  );
  const summary = useBooksQuery([view], (books) => loadLedgerSummary(books, year, filters));
  const entries = pages.error ? NO_ENTRIES : (pages.data ?? NO_ENTRIES);
  const columns = useEntryColumns(entries);
  const [rowActions, rowDialog] = useRowActions();

  // Ticks belong to the view that they were made in, so nothing out of sight is ever changed or deleted.
  const [ticks, setTicks] = useState<{ view: string; selection: Selection } | null>(null);
  const selection = ticks && (ticks.view === view ? ticks.selection : NOTHING_TICKED);
  const select = (next: Selection | null): void => setTicks(next && { view, selection: next });
  const toggle = useLatestCallback((entry: EntryMark): void => {
    const next = new Map(selection);
    if (!next.delete(entry.id)) next.set(entry.id, entry);
    select(next);
  });

  const add = (): void => nav.navigate('Entry');
  const hasEntries = (summary.data?.entriesByYear[year.id] ?? 0) > 0;
  const head = (
    <Stack style={{ paddingBottom: wide ? space.none : space.md }}>
      <QueryView query={summary}>{(data) => <LedgerHead summary={data} filters={filters} />}</QueryView>
      {summary.data && (
        <UncategorisedNotice summary={summary.data} filters={filters} onChange={changeFilters} />
      )}
      <AddedNotice entries={summary.isFetching ? undefined : pages.data} />
      <BackupReminder />
      {hasEntries && (
        <FilterBar
          filters={filters}
          counts={summary.data?.counts}
          onChange={changeFilters}
          selecting={selection !== null}
          onSelecting={(on) => select(on ? NOTHING_TICKED : null)}
        />
      )}
      {wide && entries.length > 0 && <TableHead columns={columns} trailing />}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      subtitle={company.name}
      actions={
        <>
          <YearSwitcher />
          {wide ? (
            <Button icon="plus" label={t('ledger.addTransaction')} onPress={add} />
          ) : (
            <IconButton icon="plus-circle" tone="info" label={t('ledger.addTransaction')} onPress={add} />
          )}
        </>
      }
      footer={selection && <SelectionBar selection={selection} filters={filters} onChange={select} />}
    >
      <FlashList
        testID="ledger-list"
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <EntryRow
            entry={item}
            columns={wide ? columns : null}
            ticked={selection?.has(item.id)}
            onToggle={toggle}
            rowActions={rowActions}
          />
        )}
        ListHeaderComponent={head}
        ListEmptyComponent={
          <QueryView query={pages}>
            {() => summary.data && <LedgerEmpty summary={summary.data} onChange={changeFilters} />}
          </QueryView>
        }
        drawDistance={ROWS_AHEAD_PX}
        onEndReached={pages.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useListPadding()}
      />
      {rowDialog}
    </Screen>
  );
}
