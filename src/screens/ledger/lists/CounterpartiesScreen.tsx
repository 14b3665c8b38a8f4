import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  EmptyState,
  QueryView,
  type RowAction,
  Screen,
  SearchBox,
  Stack,
  SwipeRow,
  useListPadding,
  useNav,
} from '../../../components';
import { useBooks, useBooksQuery, useFeedback } from '../../../contexts';
import { NO_FILTERS } from '../../../domain/ledger/filters';
import { foldText } from '../../../domain/ledger/searchText';
import { useT } from '../../../i18n/useT';
import {
  deleteCounterparty,
  type ListedCounterparty,
  loadCounterparties,
  mergeCounterparties,
} from '../../../services/books/counterparties';
import { filtersChanged } from '../../../store/ledgerFilters';
import { space } from '../../../theme';
import { CounterpartyDialog } from './CounterpartyDialog';
import { MergeDialog } from './MergeDialog';

type Task = { kind: 'edit'; party?: ListedCounterparty } | { kind: 'merge'; party: ListedCounterparty };

export function CounterpartiesScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const dispatch = useDispatch();
  const { toast, confirm } = useFeedback();
  const query = useBooksQuery([], loadCounterparties);
  const [search, setSearch] = useState('');
  const [task, setTask] = useState<Task | null>(null);
  const parties = query.data ?? [];
  const sought = foldText(search.trim());
  const found = parties.filter(({ name, taxId }) => foldText(`${name} ${taxId ?? ''}`).includes(sought));
  const add = {
    icon: 'plus',
    label: t('common.add'),
    name: t('lists.parties.add'),
    onPress: () => setTask({ kind: 'edit' }),
  } as const;

  function showEntries({ name }: ListedCounterparty): void {
    dispatch(filtersChanged({ ...NO_FILTERS, search: name }));
    nav.popTo('Tabs', { screen: 'Ledger' });
  }

  async function remove({ id, name }: ListedCounterparty): Promise<void> {
    const question = {
      title: t('lists.parties.deleteTitle', { name }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) await deleteCounterparty(books, id);
  }

  function actionsFor(party: ListedCounterparty): RowAction[] {
    const merge: RowAction = {
      label: t('lists.merge.action'),
      icon: 'git-merge',
      onPress: () => setTask({ kind: 'merge', party }),
    };
    return [
      ...(parties.length > 1 ? [merge] : []),
      party.entries > 0
        ? { label: t('lists.showEntries'), icon: 'list', onPress: () => showEntries(party) }
        : { label: t('common.delete'), icon: 'trash-2', danger: true, onPress: () => remove(party) },
    ];
  }

  const row = ({ item: party }: { item: ListedCounterparty }): ReactElement => (
    <SwipeRow
      id={party.id}
      icon={party.kind === 'individual' ? 'user' : 'briefcase'}
      title={party.name}
      subtitle={[
        party.kind && t(`lists.parties.kinds.${party.kind}`),
        party.resident ? party.state : t('lists.parties.abroad'),
        party.taxId ?? t('lists.parties.noTaxId'),
        t('lists.entries', { count: party.entries }),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => setTask({ kind: 'edit', party })}
      actions={actionsFor(party)}
    />
  );

  return (
    <Screen scroll={false} width="form" actions={<Button {...add} />}>
      <FlashList
        data={query.error ? [] : found}
        keyExtractor={(party) => party.id}
        renderItem={row}
        ListHeaderComponent={
          <Stack style={{ paddingBottom: space.md }}>
            {parties.length > 0 && (
              <SearchBox label={t('lists.parties.search')} value={search} onChange={setSearch} />
            )}
          </Stack>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {({ length }) =>
              length > 0 ? (
                <EmptyState icon="search" title={t('common.noMatches')} />
              ) : (
                <EmptyState
                  icon="users"
                  title={t('lists.parties.empty')}
                  text={t('lists.parties.emptyText')}
                />
              )
            }
          </QueryView>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useListPadding()}
      />
      {task?.kind === 'edit' && <CounterpartyDialog party={task.party} onClose={() => setTask(null)} />}
      {task?.kind === 'merge' && (
        <MergeDialog
          name={task.party.name}
          text={t('lists.parties.mergeText')}
          options={parties
            .filter(({ id }) => id !== task.party.id)
            .map(({ id, name }) => ({ value: id, label: name }))}
          onMerge={async (intoId) => {
            await mergeCounterparties(books, task.party.id, intoId);
            toast(t('lists.merge.done'));
          }}
          onClose={() => setTask(null)}
        />
      )}
    </Screen>
  );
}
