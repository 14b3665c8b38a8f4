import type { ReactElement } from 'react';
import { Notice, useNav } from '../../../components';
import { useBooksQuery } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { backupIsDue, loadBackupStatus } from '../../../services/backup/reminder';
import { dayOfDate } from '../../../utils/dates';
import { usePersistent } from './usePersistent';
import { counted } from './wording';

/** Asks for a backup when much would be lost without one, and draws nothing otherwise. */
export function BackupReminder(): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const status = useBooksQuery([], loadBackupStatus).data;
  const persistent = usePersistent(status !== undefined && backupIsDue(status, false));
  if (!status || !backupIsDue(status, persistent)) return null;

  const { lastBackupAt, changes } = status;
  const atStake = lastBackupAt
    ? t('backup.reminder.behind', { ...counted(changes), date: dayOfDate(new Date(lastBackupAt)) })
    : t('backup.reminder.never', counted(changes));
  return (
    <Notice
      tone="warning"
      icon={persistent ? 'download' : undefined}
      title={t(persistent ? 'backup.reminder.title' : 'backup.atRisk.title')}
      text={persistent ? atStake : `${t('backup.atRisk.text')} ${atStake}`}
      action={{ label: t('backup.reminder.action'), onPress: () => nav.navigate('Backup') }}
      testID="backup-reminder"
    />
  );
}
