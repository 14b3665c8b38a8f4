import type { ReactElement } from 'react';
import {
  Bullets,
  Card,
  HeadlineCard,
  Notice,
  QueryView,
  Screen,
  StatCard,
  StatRow,
} from '../../../components';
import { useBooksQuery } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { loadBackupStatus } from '../../../services/backup/reminder';
import { dayOfDate, dayText } from '../../../utils/dates';
import { BackUpControl } from './BackUpControl';
import { usePersistent } from './usePersistent';
import { countText } from './wording';

export function BackupScreen(): ReactElement {
  const t = useT();
  const status = useBooksQuery([], loadBackupStatus);
  const persistent = usePersistent();
  return (
    <Screen width="form" subtitle={t('backup.subtitle')}>
      <QueryView query={status}>
        {({ lastBackupAt, changes }) => (
          <StatRow>
            <HeadlineCard
              label={t('backup.last')}
              text={lastBackupAt ? dayText(dayOfDate(new Date(lastBackupAt))) : t('backup.never')}
              testID="last-backup"
            />
            <StatCard
              label={t(lastBackupAt ? 'backup.since' : 'backup.unprotected')}
              text={countText(changes)}
              testID="changes-since"
            />
          </StatRow>
        )}
      </QueryView>
      <BackUpControl label={t('backup.make')} />
      <Notice tone="warning" icon="unlock" title={t('backup.plain.title')} text={t('backup.plain.text')} />
      {!persistent && (
        <Notice tone="warning" title={t('backup.atRisk.title')} text={t('backup.atRisk.text')} />
      )}
      <Card title={t('backup.about.title')} icon="shield" tone="success">
        <Bullets points={[t('backup.about.holds'), t('backup.about.noCloud'), t('backup.about.anywhere')]} />
      </Card>
    </Screen>
  );
}
