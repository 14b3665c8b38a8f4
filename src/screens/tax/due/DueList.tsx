import type { ReactElement } from 'react';
import { Card, type Column, useNav } from '../../../components';
import { useBooksQuery } from '../../../contexts';
import type { DueItem } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { loadDues } from '../../../services/books/taxes';
import { dayText } from '../../../utils/dates';
import { Pills } from '../parts/Pills';
import { TableOrRows } from '../parts/TableOrRows';
import { DueRow, statusPills } from './DueRow';

/** Empty until they have loaded: these only add to a page that reports its own failure to read the same books. */
export const useDueItems = (): readonly DueItem[] => useBooksQuery([], loadDues).data?.items ?? [];

export function DueList({ items }: { items: readonly DueItem[] }): ReactElement {
  const t = useT();
  const nav = useNav();
  const figure = (name: 'amount' | 'paid' | 'outstanding'): Column<DueItem> => ({
    title: t(`due.${name}`),
    amount: (item) => (item.lineId === null ? null : item[name]),
  });
  const columns: Column<DueItem>[] = [
    { title: t('due.columns.item'), text: ({ title }) => t(title.key, title.values), width: 170, grow: 3 },
    { title: t('due.columns.date'), text: ({ dueOn }) => dayText(dueOn), width: 110, grow: 0 },
    {
      title: t('due.columns.status'),
      render: (item) => <Pills pills={statusPills(item, t)} />,
      width: 130,
      grow: 2,
    },
    figure('amount'),
    figure('paid'),
    figure('outstanding'),
  ];
  return (
    <TableOrRows
      label={t('due.heading')}
      items={items}
      keyOf={({ id }) => id}
      columns={columns}
      onPress={({ id }) => nav.navigate('DueItem', { id })}
      row={(item) => <DueRow key={item.id} item={item} />}
    />
  );
}

/** Leads from a computation to its date, its payments and its filing. */
export function DueLink({ id }: { id: string }): ReactElement | null {
  const t = useT();
  const item = useDueItems().find((due) => due.id === id);
  if (!item) return null;
  return (
    <Card list title={t('due.fileAndPay')}>
      <DueRow item={item} />
    </Card>
  );
}
