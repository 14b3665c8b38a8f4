import type { ReactElement } from 'react';
import { ListRow, type PillProps, useNav } from '../../../components';
import { differsFromFiled, type DueItem } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import type { Translate } from '../../../types/message';
import { money, NIL_AMOUNT } from '../../../utils/money';

export function duePills(item: DueItem, t: Translate): PillProps[] {
  const outstanding = money(item.outstanding);
  const pills: (PillProps | false)[] = [
    item.status === 'overdue' && { label: t('due.pills.overdue'), tone: 'danger' },
    item.status === 'running' && { label: t('due.pills.running') },
    item.amount === NIL_AMOUNT && { label: t(item.lineId === null ? 'due.returnOnly' : 'due.pills.nil') },
    item.paid !== NIL_AMOUNT && outstanding.gt(0) && { label: t('due.pills.partPaid'), tone: 'warning' },
    item.paid !== NIL_AMOUNT && outstanding.isZero() && { label: t('due.pills.paid'), tone: 'success' },
    outstanding.lt(0) && { label: t('due.pills.overpaid'), tone: 'info' },
    item.filing !== undefined && { label: t('due.pills.filed'), tone: 'success' },
    differsFromFiled(item) && { label: t('due.pills.changed'), tone: 'warning' },
  ];
  return pills.filter((pill) => pill !== false);
}

/** For a status column, which is never left blank. A row's own date says the same. */
export function statusPills(item: DueItem, t: Translate): PillProps[] {
  const pills = duePills(item, t);
  return pills.length > 0 ? pills : [{ label: t('due.pills.due'), tone: 'warning' }];
}

export function DueRow({ item }: { item: DueItem }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { amount, paid, dueOn } = item;
  const isPayment = item.lineId !== null;
  return (
    <ListRow
      testID={`due-${item.id}`}
      title={t(item.title.key, item.title.values)}
      subtitle={t(paid === NIL_AMOUNT ? 'due.by' : 'due.byPaid', { date: dueOn, amount, paid })}
      amount={isPayment ? item.outstanding : undefined}
      pills={duePills(item, t)}
      onPress={() => nav.navigate('DueItem', { id: item.id })}
    />
  );
}
