import { type ReactElement, useState } from 'react';
import { EmptyState, EstimateNote, Notice, Screen, Segmented } from '../../../components';
import { useBooks, useBooksQuery, useConfirm } from '../../../contexts';
import { differsFromFiled, type DueItem } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { markFiled } from '../../../services/books/filings';
import { loadDues } from '../../../services/books/taxes';
import { NIL_AMOUNT } from '../../../utils/money';
import { PagedList } from '../parts/PagedList';
import { DueRow } from './DueRow';

const LISTS = ['toDo', 'coming', 'done'] as const;
type List = (typeof LISTS)[number];

function listOf(item: DueItem): List {
  if (item.status === 'running') return 'coming';
  return item.status === 'settled' && !differsFromFiled(item) ? 'done' : 'toDo';
}

/** Someone who starts on a past year has often filed its nil returns already. */
function PastNilReturns({ items }: { items: readonly DueItem[] }): ReactElement | null {
  const t = useT();
  const books = useBooks();
  const confirm = useConfirm();
  const ids = items
    .filter(({ kind, status, amount }) => kind === 'vat' && status === 'overdue' && amount === NIL_AMOUNT)
    .map(({ id }) => id);
  if (ids.length < 2) return null;
  const label = t('due.nilReturns.mark');
  const mark = async (): Promise<void> => {
    if (await confirm({ title: t('due.nilReturns.ask', { count: ids.length }), confirmLabel: label }))
      await markFiled(books, ids);
  };
  return <Notice text={t('due.nilReturns.text', { count: ids.length })} action={{ label, onPress: mark }} />;
}

export function DueScreen(): ReactElement {
  const t = useT();
  const [list, setList] = useState<List>('toDo');
  const { data, error, refetch } = useBooksQuery([], loadDues);
  const inList = (wanted: List): DueItem[] | undefined =>
    data?.items.filter((item) => listOf(item) === wanted);
  const shown = inList(list);
  return (
    <Screen width="form" scroll={false}>
      <PagedList
        pages={{ data: list === 'done' ? shown?.reverse() : shown, error, refetch }}
        keyOf={({ id }) => id}
        row={(item) => <DueRow card item={item} />}
        head={
          <>
            <Segmented
              label={t('due.heading')}
              value={list}
              onChange={setList}
              options={LISTS.map((value) => ({
                value,
                label: t(`due.lists.${value}`),
                count: inList(value)?.length,
              }))}
            />
            <EstimateNote />
            {data && data.unmatched !== NIL_AMOUNT && (
              <Notice tone="warning" text={t('due.unmatched', { amount: data.unmatched })} />
            )}
            {list === 'toDo' && <PastNilReturns items={shown ?? []} />}
          </>
        }
        empty={
          <EmptyState
            icon="check-circle"
            tone="success"
            title={t(`due.empty.${list}`)}
            text={t('due.empty.text')}
          />
        }
      />
    </Screen>
  );
}
