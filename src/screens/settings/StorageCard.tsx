import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Button, Card, QueryView, Row, Stack, Text, useNav } from '../../components';
import { useBooksQuery, useDevice } from '../../contexts';
import { useT } from '../../i18n/useT';
import { loadStorageSummary, type StorageSummary } from '../../services/books/storageSummary';
import type { Translate } from '../../types/message';
import { dayOfDate } from '../../utils/dates';

const COUNTED = ['transactions', 'assets', 'employees'] as const;

function backupState({ lastBackupAt, changesSinceBackup: count }: StorageSummary, t: Translate): string {
  if (!lastBackupAt) return t('settings.storage.neverBackedUp');
  const made = t('settings.storage.lastBackup', { date: dayOfDate(new Date(lastBackupAt)) });
  return `${made} ${count === 0 ? t('settings.storage.unchanged') : t('settings.storage.changes', { count })}`;
}

/** What this device holds, and how much of it no backup has. */
export function StorageCard(): ReactElement {
  const t = useT();
  const nav = useNav();
  const device = useDevice();
  const query = useBooksQuery([], loadStorageSummary);
  const persistent = useBooksQuery([], () => device.persistence.request(), { once: true }).data;
  // Making a backup is no change to the books, so nothing else would read the date again.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Card>
      <QueryView query={query}>
        {(summary) => (
          <>
            <Row wrap gap="lg" justify="space-around">
              {COUNTED.map((kind) => (
                <Stack key={kind} gap="none" align="center" testID={`count-${kind}`}>
                  <Text variant="title">{summary[kind].toLocaleString('en')}</Text>
                  <Text variant="small">{t(`settings.storage.${kind}`)}</Text>
                </Stack>
              ))}
            </Row>
            <Stack gap="xs">
              <Text variant="label" tone={summary.lastBackupAt ? 'neutral' : 'warning'}>
                {backupState(summary, t)}
              </Text>
              {persistent === false && <Text variant="small">{t('settings.storage.mayEvict')}</Text>}
            </Stack>
          </>
        )}
      </QueryView>
      <Button icon="download" label={t('settings.storage.backUp')} onPress={() => nav.navigate('Backup')} />
    </Card>
  );
}
