import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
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
import { useActiveYear, useBooksPages, useProfile } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import {
  type EntryCursor,
  type EntryMark,
  type ListedEntry,
  type LedgerPage,
  loadLedgerView,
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
const NEAR_TOP_PX = 40;
/** At its top, FlashList draws a whole heading's height of rows beyond the window, plus twice this. */
const ROWS_AHEAD_AT_TOP_PX = -80;
const ROWS_AHEAD_PX = 400;
const SPARE_ROWS = 4;
const NOTHING_TICKED: Selection = new Map();

function LedgerActions(): ReactElement {
  const t = useT();
  const nav = useNav();
  const add = { label: t('ledger.addTransaction'), onPress: () => nav.navigate('Entry') };
  return (
    <>
      <YearSwitcher />
      {useIsWide() ? <Button icon="plus" {...add} /> : <IconButton icon="plus" primary {...add} />}
    </>
  );
}

// Made once, so that React passes over them each time the rows change.
const actions = <LedgerActions />;
const reminder = <BackupReminder />;

export function LedgerScreen(): ReactElement {
  const wide = useIsWide();
  const year = useActiveYear();
  const { company } = useProfile();
  const [filters, changeFilters] = useLedgerFilters();
  const view = JSON.stringify([year.startDate, filters]);
  const pages = useBooksPages<ListedEntry, EntryCursor, LedgerPage>(
    [view],
    (books, after) => loadLedgerView(books, year, filters, after),
    { aheadInTab: 'Ledger' },
  );
  const summary = { ...pages, data: pages.first?.summary };
  const entries = pages.error ? NO_ENTRIES : (pages.data ?? NO_ENTRIES);
  const columns = useEntryColumns(entries);
  const [rowActions, rowDialog] = useRowActions();

  const [nearTop, setNearTop] = useState(true);
  const scrolledTo = (y: number): void => {
    if (y < NEAR_TOP_PX && !nearTop) pages.dropLaterPages();
    setNearTop(y < NEAR_TOP_PX);
  };

  // Ticks belong to the view that they were made in, so nothing out of sight is ever changed or deleted.
  const [ticks, setTicks] = useState<{ view: string; selection: Selection } | null>(null);
  const selection = ticks && (ticks.view === view ? ticks.selection : NOTHING_TICKED);
  const select = (next: Selection | null): void => setTicks(next && { view, selection: next });
  const toggle = useLatestCallback((entry: EntryMark): void => {
    const next = new Map(selection);
    if (!next.delete(entry.id)) next.set(entry.id, entry);
    select(next);
  });

  const tableHead = useMemo(() => <TableHead columns={columns} trailing />, [columns]);
  const hasEntries = (summary.data?.entriesByYear[year.id] ?? 0) > 0;
  const head = (
    <Stack style={{ paddingBottom: wide ? space.none : space.md }}>
      <QueryView query={summary}>{(data) => <LedgerHead summary={data} filters={filters} />}</QueryView>
      {summary.data && (
        <UncategorisedNotice summary={summary.data} filters={filters} onChange={changeFilters} />
      )}
      <AddedNotice entries={pages.data} />
      {reminder}
      {hasEntries && (
        <FilterBar
          filters={filters}
          counts={summary.data?.counts}
          onChange={changeFilters}
          selecting={selection !== null}
          onSelecting={(on) => select(on ? NOTHING_TICKED : null)}
        />
      )}
      {wide && entries.length > 0 && tableHead}
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      subtitle={company.name}
      actions={actions}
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
          summary.data && !pages.error ? (
            <LedgerEmpty summary={summary.data} onChange={changeFilters} />
          ) : null
        }
        // Each row drawn out of sight delays those in it, when a filter changes them all.
        drawDistance={nearTop ? ROWS_AHEAD_AT_TOP_PX : ROWS_AHEAD_PX}
        maxItemsInRecyclePool={SPARE_ROWS}
        onScroll={({ nativeEvent }) => scrolledTo(nativeEvent.contentOffset.y)}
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
