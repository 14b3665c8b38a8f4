import { useId, useState, type ReactElement } from 'react';
import { Button, Card, FieldFrame, InputBox, Notice, Screen, useNav } from '../../../components';
import { useBooks, useDevice, useProfile, useToast } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { eraseBooks } from '../../../services/backup/restore';
import { BackUpControl } from './BackUpControl';

export function ResetScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const device = useDevice();
  const toast = useToast();
  const { name } = useProfile().company;
  const hintId = useId();
  const [typed, setTyped] = useState('');
  // Keyboards differ in whether Ọ is one character or two, and the user cannot see which.
  const confirmed = typed.normalize('NFC') === name.normalize('NFC');

  async function erase(): Promise<void> {
    await eraseBooks(books, device);
    toast(t('backup.reset.done'));
  }

  return (
    <Screen
      width="form"
      footer={
        <Button
          grow
          kind="danger"
          icon="trash-2"
          label={t('backup.reset.confirm')}
          disabled={!confirmed}
          onPress={erase}
        />
      }
    >
      <Notice
        tone="danger"
        title={t('backup.reset.warning', { name })}
        text={t('backup.reset.warningText')}
      />
      <Notice
        icon="calendar"
        title={t('backup.reset.newYear')}
        text={t('backup.reset.newYearText')}
        action={{ label: t('backup.reset.toYears'), onPress: () => nav.navigate('Years') }}
      />
      <Card title={t('backup.reset.backUp')} subtitle={t('backup.reset.backUpText')}>
        <BackUpControl kind="secondary" label={t('backup.makeFirst')} />
      </Card>
      <Card title={t('backup.reset.confirmTitle')}>
        <FieldFrame label={t('backup.reset.label')} hint={t('backup.reset.hint', { name })} noteId={hintId}>
          <InputBox
            aria-label={t('backup.reset.label')}
            aria-describedby={hintId}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldFrame>
      </Card>
    </Screen>
  );
}
