import { type ReactElement, useState } from 'react';
import { Bullets, Button, Card, Screen } from '../../components';
import { useBooks, useDevice } from '../../contexts';
import { useT } from '../../i18n/useT';
import { TABLE_FILES } from '../../services/import/limits';
import { rosterSheetsIn, rosterTemplate } from '../../services/import/rosterImport';
import { type RosterFile, RosterPreview } from './RosterPreview';

const TIPS = ['needed', 'monthly', 'zeros', 'flags', 'allOrNothing'] as const;

export function RosterImportScreen(): ReactElement {
  const t = useT();
  const books = useBooks();
  const { files } = useDevice();
  const [file, setFile] = useState<RosterFile & { id: string }>();

  const pick = async (): Promise<void> => {
    const picked = await files.pick(TABLE_FILES);
    if (picked) setFile({ id: books.newId(), name: picked.name, sheets: await rosterSheetsIn(picked.bytes) });
  };

  if (file) return <RosterPreview key={file.id} file={file} onPickAnother={pick} />;
  return (
    <Screen width="form">
      <Card icon="upload" title={t('roster.import.intro')}>
        <Bullets points={TIPS.map((tip) => t(`roster.import.tips.${tip}`))} />
        <Button icon="folder" label={t('roster.import.pick')} onPress={pick} />
        <Button
          kind="secondary"
          icon="download"
          label={t('roster.import.template')}
          onPress={() => files.handOver(rosterTemplate())}
        />
      </Card>
    </Screen>
  );
}
