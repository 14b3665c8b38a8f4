import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';
import { Card, ListRow, useNav } from '../../../components';
import { useBooks, useChooseYear } from '../../../contexts';
import { NO_FILTERS } from '../../../domain/ledger/filters';
import { noteText } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import type { ClosingCheck } from '../../../services/books/yearClose';
import { filtersChanged } from '../../../store/ledgerFilters';
import type { Translate } from '../../../types/message';
import type { Note } from '../../../types/yearFigures';
import type { Day } from '../../../utils/dates';

type Topic = 'notEnded' | 'drafts' | 'uncategorised' | 'uncounted' | Note['kind'];

interface Finding {
  topic: Topic;
  passed: boolean;
  title: string;
  text?: string;
}

/** Facts that closing would freeze as nil. The engine's own sentences say what is missing. */
const MISSING_FACTS: readonly Note['kind'][] = [
  'openingMissing',
  'capexNotRegistered',
  'startDateMissing',
  'personalMissing',
];

export function findingsOf({ year, figures, draftRuns }: ClosingCheck, today: Day, t: Translate): Finding[] {
  const countIn = (kind: Note['kind']): number =>
    Number(figures.notes.find((note) => note.kind === kind)?.values.count ?? 0);
  const counted = (topic: 'drafts' | 'uncategorised' | 'uncounted', count: number): Finding =>
    count === 0
      ? { topic, passed: true, title: t(`years.close.passed.${topic}`) }
      : {
          topic,
          passed: false,
          title: t(`years.close.${topic}`, { count }),
          text: t(`years.close.${topic}Text`),
        };
  const notEnded: Finding = {
    topic: 'notEnded',
    passed: false,
    title: t('years.close.notEnded', { date: year.endDate }),
    text: t('years.close.notEndedText'),
  };
  return [
    ...(today <= year.endDate ? [notEnded] : []),
    counted('drafts', draftRuns.length),
    counted('uncategorised', countIn('uncategorised')),
    counted('uncounted', countIn('stockUncounted')),
    ...figures.notes
      .filter(({ kind }) => MISSING_FACTS.includes(kind))
      .map((note) => ({
        topic: note.kind,
        passed: false,
        title: t('years.close.missing'),
        text: noteText(note, t),
      })),
  ];
}

/** The short check before closing. Each point that fails leads to where it is put right. */
export function ClosingChecks({ check }: { check: ClosingCheck }): ReactElement {
  const t = useT();
  const nav = useNav();
  const dispatch = useDispatch();
  const chooseYear = useChooseYear();
  const today = useBooks().today();
  const cures: Partial<Record<Topic, () => void>> = {
    drafts: () => nav.navigate('PayrollRun', { month: check.draftRuns[0] ?? '' }),
    uncategorised: () => {
      dispatch(filtersChanged({ ...NO_FILTERS, status: 'uncategorised' }));
      nav.popTo('Tabs', { screen: 'Ledger' });
    },
    uncounted: () => nav.navigate('Inventory'),
    openingMissing: () => nav.navigate('OpeningBalances'),
    capexNotRegistered: () => nav.navigate('Assets'),
    startDateMissing: () => nav.navigate('Profile'),
    personalMissing: () => nav.popTo('Tabs', { screen: 'Tax' }),
  };

  return (
    <Card list title={t('years.close.checks')}>
      {findingsOf(check, today, t).map(({ topic, passed, title, text }) => {
        const cure = passed ? undefined : cures[topic];
        const go = (): void => {
          chooseYear(check.year.id);
          cure?.();
        };
        return (
          <ListRow
            key={topic}
            icon={passed ? 'check' : 'alert-triangle'}
            tone={passed ? 'success' : 'warning'}
            title={title}
            subtitle={text}
            onPress={cure && go}
          />
        );
      })}
    </Card>
  );
}
