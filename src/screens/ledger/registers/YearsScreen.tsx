import { type ReactElement, useState } from 'react';
import { Button, Card, FigureRow, Pill, Row, Screen, Stack, Text, useNav } from '../../../components';
import { useActiveYear, useBooks, useChooseYear, useFeedback, useProfile } from '../../../contexts';
import { yearStartingIn } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { reopenYear } from '../../../services/books/yearClose';
import { addYearAfter } from '../../../services/books/years';
import type { FiscalYear } from '../../../types/year';
import { SIZE_FIELDS, YearSizeDialog } from './YearSizeDialog';

function YearCard({ year }: { year: FiscalYear }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const { company, years } = useProfile();
  const { confirm, toast } = useFeedback();
  const chooseYear = useChooseYear();
  const isActive = useActiveYear().id === year.id;
  const [sizing, setSizing] = useState(false);
  const isOpen = year.status === 'open';
  const named = { year: year.label };

  const reopen = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('years.reopen.title', named),
      text: t('years.reopen.text'),
      confirmLabel: t('years.reopen.action', named),
    });
    if (!agreed) return;
    await reopenYear(books, year.id);
    toast(t('years.reopen.done', named));
  };

  const button = { grow: true, kind: 'secondary' } as const;
  return (
    <Card
      gap="md"
      title={year.label}
      subtitle={t('common.yearSpan', { from: year.startDate, to: year.endDate })}
      testID={`year-${year.id}`}
    >
      <Row wrap>
        <Pill
          label={t(`years.${year.status}`)}
          tone={isOpen ? 'success' : 'neutral'}
          icon={isOpen ? 'unlock' : 'lock'}
        />
        {isActive && <Pill label={t('years.active')} tone="info" />}
      </Row>
      {isOpen && (
        <Stack gap="none">
          {SIZE_FIELDS.map((name) => (
            <FigureRow
              key={name}
              label={t(`years.size.${name}`)}
              note={year[name] === null ? t('years.size.fromProfile') : undefined}
              amount={year[name] ?? company[name]}
              onPress={() => setSizing(true)}
            />
          ))}
        </Stack>
      )}
      <Row wrap>
        {!isActive && (
          <Button {...button} label={t('years.switchTo', named)} onPress={() => chooseYear(year.id)} />
        )}
        {year === years.find(({ status }) => status === 'open') && (
          <Button
            {...button}
            icon="lock"
            label={t('years.close.action', named)}
            onPress={() => nav.navigate('CloseYear', { yearId: year.id })}
          />
        )}
        {year === years.findLast(({ status }) => status === 'closed') && (
          <Button {...button} icon="unlock" label={t('years.reopen.action', named)} onPress={reopen} />
        )}
      </Row>
      {sizing && <YearSizeDialog year={year} onClose={() => setSizing(false)} />}
    </Card>
  );
}

export function YearsScreen(): ReactElement {
  const t = useT();
  const books = useBooks();
  const { company, years } = useProfile();
  const last = years.at(-1);
  return (
    <Screen width="form">
      <Text tone="muted">{t('years.intro')}</Text>
      {years.map((year) => (
        <YearCard key={year.id} year={year} />
      ))}
      {last && last.startDate <= books.today() && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('years.add', { year: yearStartingIn(Number(last.id) + 1, company.fyStartMonth).label })}
          onPress={() => addYearAfter(books, last.id)}
        />
      )}
    </Screen>
  );
}
