import { type ReactElement, useState } from 'react';
import { Button, Card, EmptyState, Notice, Screen, Text, useNav } from '../../../components';
import { useChooseYear, useDevice, useProfile } from '../../../contexts';
import { yearHolding } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { LIMIT_IN_MEGABYTES, MOST_ROWS, TABLE_FILES } from '../../../services/import/limits';
import { readTables } from '../../../services/import/readTables';
import type { Import } from '../../../types/import';
import { type Message, Refusal } from '../../../types/message';
import { ImportPreview, type OpenFile } from './ImportPreview';
import { PastImports } from './PastImports';
import { JobProgress, useJob } from './useJob';

function Imported({ record, onPick }: { record: Import; onPick: () => Promise<void> }): ReactElement {
  const t = useT();
  const nav = useNav();
  const chooseYear = useChooseYear();
  const year = yearHolding(useProfile().years, record.lastDay);

  function openLedger(): void {
    if (year) chooseYear(year.id);
    nav.popTo('Tabs', { screen: 'Ledger' });
  }

  return (
    <Card testID="import-done">
      <EmptyState
        icon="check"
        tone="success"
        title={t('importing.done.title', { count: record.added })}
        text={record.markedPaid > 0 ? t('importing.done.paid', { count: record.markedPaid }) : undefined}
        action={{ label: t('importing.done.open'), onPress: openLedger }}
      >
        <Button kind="text" label={t('importing.otherFile')} onPress={onPick} />
      </EmptyState>
    </Card>
  );
}

export function ImportScreen(): ReactElement {
  const t = useT();
  const device = useDevice();
  const reading = useJob();
  const [file, setFile] = useState<OpenFile | null>(null);
  const [refused, setRefused] = useState<{ name: string; reason: Message } | null>(null);
  const [imported, setImported] = useState<Import | null>(null);

  async function pick(): Promise<void> {
    const picked = await device.files.pick(TABLE_FILES);
    if (!picked) return;
    const { name, bytes } = picked;
    setRefused(null);
    setImported(null);
    try {
      setFile({ name, sheets: await reading.run((pace) => readTables(bytes, pace)) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefused({ name, reason: error.reason });
    }
  }

  function close(record: Import | null): void {
    setImported(record);
    setFile(null);
  }

  if (file) return <ImportPreview file={file} onClose={close} />;
  return (
    <Screen width="form">
      {refused && (
        <Notice
          tone="danger"
          title={t('importing.start.refused', { name: refused.name })}
          text={t(refused.reason.key, refused.reason.values)}
        />
      )}
      {reading.isRunning ? (
        <JobProgress label={t('importing.reading')} job={reading} onCancel={reading.cancel} />
      ) : imported ? (
        <Imported record={imported} onPick={pick} />
      ) : (
        <Card>
          <EmptyState
            icon="upload"
            title={t('importing.start.title')}
            text={t('importing.start.text')}
            action={{ label: t('importing.start.pick'), icon: 'folder', onPress: pick }}
          >
            <Text variant="small" align="center">
              {t('importing.start.limit', { rows: MOST_ROWS, megabytes: LIMIT_IN_MEGABYTES })}
            </Text>
          </EmptyState>
        </Card>
      )}
      <PastImports onUndone={() => setImported(null)} />
    </Screen>
  );
}
