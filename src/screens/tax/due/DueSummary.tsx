import type { ReactElement } from 'react';
import { Button, Card, HeadlineCard, Section, StatCard, StatRow, useNav } from '../../../components';
import { useBooks } from '../../../contexts';
import { type DueItem, owedNow } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { dayText } from '../../../utils/dates';
import { DueRow } from './DueRow';

const ROWS_ON_HUB = 3;

/** The head of the Tax hub: what is owed, the next date, and the most pressing items. */
export function DueSummary({ items }: { items: readonly DueItem[] }): ReactElement {
  const t = useT();
  const nav = useNav();
  const today = useBooks().today();
  const open = items.filter(({ status }) => status !== 'settled');
  const overdue = open.filter(({ status }) => status === 'overdue').length;
  const next = open.find(({ dueOn }) => dueOn >= today);
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="calendar"
          label={t('due.owed')}
          amount={owedNow(items)}
          caption={overdue > 0 ? t('due.overdueCount', { count: overdue }) : t('due.noneOverdue')}
          testID="owed-now"
          onPress={() => nav.navigate('Due')}
        />
        <StatCard
          icon="clock"
          label={t('due.next')}
          text={next ? dayText(next.dueOn) : t('common.none')}
          caption={next && t(next.title.key, next.title.values)}
          onPress={next && (() => nav.navigate('DueItem', { id: next.id }))}
        />
      </StatRow>
      <Section
        title={t('due.heading')}
        action={
          <Button
            kind="text"
            label={t('due.seeAll', { count: open.length })}
            onPress={() => nav.navigate('Due')}
          />
        }
      >
        {open.length > 0 && (
          <Card list>
            {open.slice(0, ROWS_ON_HUB).map((item) => (
              <DueRow key={item.id} item={item} />
            ))}
          </Card>
        )}
      </Section>
    </>
  );
}
