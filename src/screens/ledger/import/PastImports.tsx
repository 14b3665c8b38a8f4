import type { ReactElement } from 'react';
import { Button, Card, ListRow, QueryView, Section } from '../../../components';
import { useBooks, useBooksQuery, useConfirm, useToast } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { loadImports, loadUndoReach, undoImport } from '../../../services/import/imports';
import type { Import } from '../../../types/import';
import { dayOfDate } from '../../../utils/dates';
import { Paged } from './Paged';

export function PastImports({ onUndone }: { onUndone: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useBooksQuery([], loadImports);

  async function undo({ id, fileName, markedPaid }: Import): Promise<void> {
    const { entries, assets } = await loadUndoReach(books, id);
    const points = [
      t('importing.undo.entries', { count: entries }),
      ...(assets > 0 ? [t('importing.undo.assets', { count: assets })] : []),
      ...(markedPaid > 0 ? [t('importing.undo.paid')] : []),
    ];
    const confirmLabel = t('importing.undo.confirm');
    if (
      !(await confirm({
        title: t('importing.undo.title'),
        text: fileName,
        points,
        confirmLabel,
        danger: true,
      }))
    )
      return;
    await undoImport(books, id);
    onUndone();
    toast(t('importing.undo.done'));
  }

  const row = (record: Import): ReactElement => (
    <ListRow
      key={record.id}
      title={record.fileName}
      subtitle={t('importing.past.span', {
        from: record.firstDay,
        to: record.lastDay,
        date: dayOfDate(new Date(record.importedAt)),
      })}
      pills={[
        { label: t('importing.past.added', { count: record.added }) },
        ...(record.markedPaid > 0 ? [{ label: t('importing.done.paid', { count: record.markedPaid }) }] : []),
      ]}
      trailing={
        <Button
          kind="text"
          label={t('common.undo')}
          name={t('importing.undo.name', { name: record.fileName })}
          onPress={() => undo(record)}
        />
      }
    />
  );

  return (
    <QueryView query={query}>
      {(records) =>
        records.length > 0 && (
          <Section title={t('importing.past.title')}>
            <Paged items={records}>{(shown) => <Card list>{shown.map(row)}</Card>}</Paged>
          </Section>
        )
      }
    </QueryView>
  );
}
