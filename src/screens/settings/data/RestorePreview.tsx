import type { ReactElement } from 'react';
import { Columns, HeadlineCard, StatCard, StatRow, Text } from '../../../components';
import { useT } from '../../../i18n/useT';
import type { Preview } from '../../../services/backup/preview';
import type { BooksSummary } from '../../../services/backup/summary';
import { useIsWide } from '../../../theme';
import { businessFacts, recordFacts, yearFacts } from './previewFacts';
import { RestoreEffect } from './RestoreEffect';
import { type Fact, LEAST_CARD_WIDTH, SideBySide } from './SideBySide';
import { countText, momentText } from './wording';

/** What is in a file, beside what is on this device. */
export function RestorePreview({ backup, comparison }: Preview): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const file = backup.summary;
  const here = comparison?.here;
  const both = (factsOf: (summary: BooksSummary) => Fact[]): { file: Fact[]; here?: Fact[] } => ({
    file: factsOf(file),
    here: here && factsOf(here),
  });
  // By label, because 2026 and 2026/27 share an id and are not the same months.
  const years = [...new Set([...(here?.years ?? []), ...file.years].map(({ label }) => label))]
    .sort()
    .reverse();
  const heading = (
    <HeadlineCard
      icon="check-circle"
      label={t('backup.preview.sound')}
      caption={t('backup.preview.made', { when: momentText(backup.createdAt, t) })}
      text={file.company.name}
      testID="backup-heading"
    />
  );
  const counts = (['transactions', 'assets'] as const).map((kind) => (
    <StatCard
      key={kind}
      label={t(`backup.records.${kind}`)}
      text={countText(file.counts[kind])}
      testID={`backup-${kind}`}
    />
  ));

  return (
    <>
      {wide ? (
        <StatRow>
          {heading}
          {counts}
        </StatRow>
      ) : (
        <>
          {heading}
          <StatRow>{counts}</StatRow>
        </>
      )}
      {comparison && <RestoreEffect backup={backup} comparison={comparison} />}
      <Columns min={LEAST_CARD_WIDTH}>
        <SideBySide
          title={t('backup.preview.business')}
          icon="briefcase"
          cell={108}
          testID="preview-business"
          {...both((books) => businessFacts(books, t))}
        />
        <SideBySide
          title={t('backup.preview.records')}
          icon="layers"
          testID="preview-records"
          {...both((books) => recordFacts(books, t))}
        />
        {years.map((label) => (
          <SideBySide
            key={label}
            title={t('backup.preview.year', { year: label })}
            icon="calendar"
            testID={`preview-${label}`}
            {...both((books) => yearFacts(books, label, t))}
          />
        ))}
      </Columns>
      <Text variant="small">{t('backup.preview.totalsNote')}</Text>
    </>
  );
}
