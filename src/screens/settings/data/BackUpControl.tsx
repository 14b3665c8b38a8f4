import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Progress, Stack } from '../../../components';
import { useBooks, useDevice } from '../../../contexts';
import { refreshQueries } from '../../../contexts/queries';
import { useT } from '../../../i18n/useT';
import { type Backup, createBackup, handOverBackup } from '../../../services/backup/createBackup';
import type { Handover } from '../../../services/device/types';
import { failureText } from './wording';

type Stage =
  | { is: 'idle' }
  | { is: 'making'; fraction: number }
  | { is: 'made'; name: string; handover: Handover }
  | { is: 'failed'; error: unknown };

/** The button that makes a backup, with its progress and what came of it. */
export function BackUpControl({ label, kind }: { label: string; kind?: 'secondary' }): ReactElement {
  const t = useT();
  const books = useBooks();
  const device = useDevice();
  const queryClient = useQueryClient();
  const [stage, setStage] = useState<Stage>({ is: 'idle' });
  const fail = (error: unknown): void => setStage({ is: 'failed', error });

  async function handOver(backup: Backup): Promise<void> {
    setStage({ is: 'idle' });
    const handover = await handOverBackup(books, device, backup);
    setStage({ is: 'made', name: backup.name, handover });
    // A backup is no change to the books, so nothing else would have the screens read its date again.
    await refreshQueries(queryClient);
  }

  async function backUp(): Promise<void> {
    const show = (fraction: number): void => setStage({ is: 'making', fraction });
    show(0);
    // The button does not wait for the share sheet, because a dismissed one may never answer.
    await createBackup(books, device, show).then((backup) => void handOver(backup).catch(fail), fail);
  }

  return (
    <Stack>
      {stage.is === 'failed' && (
        <Notice tone="danger" title={t('backup.failed')} text={failureText(stage.error, t)} />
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
