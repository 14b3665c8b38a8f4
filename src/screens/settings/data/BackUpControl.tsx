import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button, Notice, Progress, Stack } from '../../../components';
import { useBooks, useDevice } from '../../../contexts';
import { refreshQueries } from '../../../contexts/queries';
import { useT } from '../../../i18n/useT';
import { type Backup, createBackup, handOverBackup } from '../../../services/backup/createBackup';
import { inspectBackup, loadConstraints } from '../../../services/backup/inspectBackup';
import type { Handover } from '../../../services/device/types';
import { Cancelled } from '../../../services/import/pacing';
import { failureText } from './wording';

type Stage =
  | { is: 'idle' }
  | { is: 'making'; fraction: number }
  | { is: 'made'; name: string; handover: Handover }
  | { is: 'failed' | 'unsound'; error: unknown };

/** The button that makes a backup, with its progress and what came of it. */
export function BackUpControl({ label, kind }: { label: string; kind?: 'secondary' }): ReactElement {
  const t = useT();
  const books = useBooks();
  const device = useDevice();
  const queryClient = useQueryClient();
  const [stage, setStage] = useState<Stage>({ is: 'idle' });
  const fail = (error: unknown): void => setStage({ is: 'failed', error });

  const readingBack = useRef<AbortController>(undefined);
  useEffect(() => () => readingBack.current?.abort(), []);

  /** A file that restore would refuse must be found out now, while the books are still here. */
  async function readBack({ bytes }: Backup): Promise<void> {
    const { signal } = (readingBack.current = new AbortController());
    try {
      await inspectBackup(await loadConstraints(books), device, bytes, { signal });
    } catch (error) {
      if (!(error instanceof Cancelled)) setStage({ is: 'unsound', error });
    }
  }

  async function handOver(backup: Backup): Promise<void> {
    setStage({ is: 'idle' });
    const handover = await handOverBackup(books, device, backup);
    setStage({ is: 'made', name: backup.name, handover });
    // A backup is no change to the books, so nothing else would have the screens read its date again.
    await refreshQueries(queryClient);
    await readBack(backup);
  }

  async function backUp(): Promise<void> {
    const show = (fraction: number): void => setStage({ is: 'making', fraction });
    readingBack.current?.abort();
    show(0);
    // The button does not wait for the share sheet, because a dismissed one may never answer.
    await createBackup(books, device, show).then((backup) => void handOver(backup).catch(fail), fail);
  }

  return (
    <Stack>
      {(stage.is === 'failed' || stage.is === 'unsound') && (
        <Notice tone="danger" title={t(`backup.${stage.is}`)} text={failureText(stage.error, t)} />
      )}
      <Button
        kind={kind}
        icon="download"
        label={stage.is === 'failed' ? t('common.tryAgain') : label}
        onPress={backUp}
      />
      {stage.is === 'making' && <Progress label={t('backup.making')} fraction={stage.fraction} />}
      {stage.is === 'made' && (
        <Stack role="status">
          <Notice
            title={t('backup.made.title')}
            text={t(`backup.made.${stage.handover}`, { name: stage.name })}
          />
        </Stack>
      )}
    </Stack>
  );
}
