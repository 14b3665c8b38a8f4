import { useState, type ReactElement } from 'react';
import { Button, Card, Notice, Progress, Row, Screen, Stack, Text, useNav } from '../../../components';
import { useBooks, useDevice, useProfileIfSetUp, useToast } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { BACKUP_FILES } from '../../../services/backup/format';
import { beginPreview, type Preview } from '../../../services/backup/preview';
import { restoreBackup } from '../../../services/backup/restore';
import { RestorePreview } from './RestorePreview';
import { UndoCard } from './UndoCard';
import { failureText } from './wording';

type Stage =
  | { is: 'choosing'; refused?: { name: string; error: unknown } }
  | { is: 'checking'; fraction: number }
  | ({ is: 'previewing'; name: string } & Preview);

interface PreviewStepProps extends Preview {
  name: string;
  onCancel: () => void;
}

function PreviewStep({ name, backup, comparison, onCancel }: PreviewStepProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function restore(): Promise<void> {
    setFailure(null);
    setFraction(0);
    try {
      await restoreBackup(books, backup, setFraction);
    } catch (error) {
      setFraction(null);
      return setFailure({ error });
    }
    toast(t('backup.restore.done'));
    // At first run the navigator turns to the ledger by itself.
    if (comparison && nav.isFocused()) nav.popTo('Tabs', { screen: 'Ledger' });
  }

  const footer = (
    <Stack grow>
      {failure && (
        <Notice tone="danger" title={t('backup.restore.failed')} text={failureText(failure.error, t)} />
      )}
      {fraction === null ? (
        <Row wrap justify="flex-end">
          <Button grow kind="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button
            grow
            kind={comparison && comparison.total.lost + comparison.total.changed > 0 ? 'danger' : 'primary'}
            label={t(
              failure ? 'common.tryAgain' : comparison ? 'backup.restore.replace' : 'backup.restore.confirm',
            )}
            onPress={restore}
          />
        </Row>
      ) : (
        <Progress label={t('backup.restore.restoring')} fraction={fraction} />
      )}
    </Stack>
  );
  return (
    <Screen title={t('backup.preview.title')} subtitle={name} footer={footer}>
      <RestorePreview backup={backup} comparison={comparison} />
    </Screen>
  );
}

/** Pick a file, look inside it, and only then restore. First run reaches this too. */
export function RestoreScreen(): ReactElement {
  const t = useT();
  const books = useBooks();
  const device = useDevice();
  const isSetUp = useProfileIfSetUp() !== null;
  const [stage, setStage] = useState<Stage>({ is: 'choosing' });

  async function choose(): Promise<void> {
    const previewOf = beginPreview(books, device);
    const file = await device.files.pick(BACKUP_FILES);
    if (!file) return;
    const { name, bytes } = file;
    const onProgress = (fraction: number): void => setStage({ is: 'checking', fraction });
    onProgress(0);
    try {
      setStage({ is: 'previewing', name, ...(await previewOf(bytes, onProgress)) });
    } catch (error) {
      setStage({ is: 'choosing', refused: { name, error } });
    }
  }

  if (stage.is === 'previewing')
    return <PreviewStep {...stage} onCancel={() => setStage({ is: 'choosing' })} />;
  const refused = stage.is === 'choosing' && stage.refused;
  return (
    <Screen width="form">
      {refused && (
        <Notice
          tone="danger"
          title={t('backup.restore.refused', { name: refused.name })}
          text={failureText(refused.error, t)}
        >
          <Text variant="small" tone="danger">
            {t('backup.restore.untouched')}
          </Text>
        </Notice>
      )}
      <Card title={t('backup.restore.cardTitle')} icon="upload" tone="success">
        <Text tone="neutral">{t('backup.restore.intro')}</Text>
        {stage.is === 'choosing' ? (
          <Button
            icon="folder"
            label={t(refused ? 'backup.restore.chooseAnother' : 'backup.restore.choose')}
            onPress={choose}
          />
        ) : (
          <Progress label={t('backup.restore.checking')} fraction={stage.fraction} />
        )}
      </Card>
      {isSetUp && stage.is === 'choosing' && <UndoCard />}
    </Screen>
  );
}
