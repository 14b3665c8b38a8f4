import type { ReactElement } from 'react';
import { Button, Card, HeadlineCard, ListRow, Section, StatCard, StatRow, useNav } from '../../../components';
import { useBooks } from '../../../contexts';
import { nilBacklogOf, pressingOf, stageOf } from '../../../domain/tax/agenda';
import { type DueItem, owedNow } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { dayText } from '../../../utils/dates';
import { DueList } from './DueList';

interface DueProps {
  items: readonly DueItem[];
}

/** What is owed now, and the next date. */
export function DueTotals({ items, onPress }: DueProps & { onPress?: () => void }): ReactElement {
  const t = useT();
  const nav = useNav();
  const today = useBooks().today();
  const overdue = items.filter(({ status }) => status === 'overdue').length;
  const next = items.find(({ status, dueOn }) => status !== 'settled' && dueOn >= today);
  return (
    <StatRow>
      <HeadlineCard
        icon="calendar"
        label={t('due.owed')}
        amount={owedNow(items)}
        caption={overdue > 0 ? t('due.overdueCount', { count: overdue }) : t('due.noneOverdue')}
        testID="owed-now"
        onPress={onPress}
      />
      <StatCard
        icon="clock"
        label={t('due.next')}
        text={next ? dayText(next.dueOn) : t('common.none')}
        caption={next && t(next.title.key, next.title.values)}
        onPress={next && (() => nav.navigate('DueItem', { id: next.id }))}
      />
    </StatRow>
  );
}

/** The head of the Tax hub: the totals, and the most pressing items. */
export function DueSummary({ items }: DueProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const openAll = (): void => nav.navigate('Due');
  const [pressing, backlog] = [pressingOf(items), nilBacklogOf(items)];
  const count = items.filter((item) => stageOf(item) !== 'done').length;
  return (
    <>
      <DueTotals items={items} onPress={openAll} />
      <Section
        title={t('due.heading')}
        action={<Button kind="text" label={t('due.seeAll', { count })} onPress={openAll} />}
      >
        {pressing.length > 0 && <DueList items={pressing} />}
        {backlog.length > 0 && (
          <Card list>
            <ListRow
              title={t('due.nilReturns.title', { count: backlog.length })}
              subtitle={t('due.nilReturns.since', { month: backlog[0]?.period ?? '' })}
              onPress={openAll}
            />
          </Card>
        )}
      </Section>
    </>
  );
}
