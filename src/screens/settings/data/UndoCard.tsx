import type { ReactElement } from 'react';
import { Button, Card, QueryView, Text, useNav } from '../../../components';
import { useBooks, useBooksQuery, useConfirm, useToast } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { loadUndoPoint, undoRestore } from '../../../services/backup/restore';
import { counted, momentText } from './wording';

/** Offers the books that the last restore replaced, while there are any. */
export function UndoCard(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const confirm = useConfirm();
  const toast = useToast();
  const query = useBooksQuery([], loadUndoPoint);

  async function undo(name: string): Promise<void> {
    const agreed = await confirm({
      title: t('backup.undo.question', { name }),
      text: t('backup.undo.warning'),
      confirmLabel: t('backup.undo.confirm'),
      danger: true,
    });
    if (!agreed) return;
    await undoRestore(books);
    toast(t('backup.undo.done'));
    nav.popTo('Tabs', { screen: 'Ledger' });
  }

  return (
    <QueryView query={query}>
      {(point) =>
        point && (
          <Card title={t('backup.undo.title')} icon="rotate-ccw" tone="warning">
            <Text tone="neutral">
              {t('backup.undo.text', {
                ...counted(point.entries),
                name: point.companyName,
                when: momentText(point.replacedAt, t),
              })}
            </Text>
            <Button
              kind="secondary"
              label={t('backup.undo.action')}
              onPress={() => undo(point.companyName)}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
