import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button, Row, Stack, Text } from '../../../components';
import { useAndroidBack } from '../../../components/useAndroidBack';
import { useActiveYear, useBooks } from '../../../contexts';
import type { LedgerFilters } from '../../../domain/ledger/filters';
import { useT } from '../../../i18n/useT';
import { type EntryMark, loadEditable } from '../../../services/books/ledger';
import { LARGE_TEXT_FROM } from '../../../theme';
import { useDeleteEntries } from '../useEntryChanges';
import { RecategoriseDialog } from './RecategoriseDialog';

/** The ticked entries, by id. */
export type Selection = ReadonlyMap<string, EntryMark>;

interface SelectionBarProps {
  selection: Selection;
  filters: LedgerFilters;
  /** Null stops selecting. */
  onChange: (selection: Selection | null) => void;
}

export function SelectionBar({ selection, filters, onChange }: SelectionBarProps): ReactElement {
  const t = useT();
  const books = useBooks();
  const year = useActiveYear();
  const remove = useDeleteEntries();
  const [recategorising, setRecategorising] = useState(false);
  useAndroidBack(useIsFocused(), () => onChange(null));
  const ticked = [...selection.values()];
  const categorisable = ticked.filter(({ type }) => type === 'income' || type === 'expense');
  const select = (marks: EntryMark[]): void => onChange(new Map(marks.map((mark) => [mark.id, mark])));

  const keepRest = (changedIds: ReadonlySet<string>): void => {
    const rest = ticked.filter(({ id }) => !changedIds.has(id));
    if (rest.length > 0) select(rest);
    else onChange(null);
  };

  return (
    <Row wrap>
      <Row wrap gap="none" style={{ flexGrow: 1000, flexBasis: 280 }}>
        <Stack style={{ flexGrow: 1 }}>
          <Text variant="strong" maxFontSizeMultiplier={LARGE_TEXT_FROM} aria-live="polite">
            {t('ledger.selecting.count', { count: ticked.length })}
          </Text>
        </Stack>
        <Button
          kind="text"
          label={t('ledger.selecting.all')}
          onPress={async () => select(await loadEditable(books, year, filters))}
        />
        <Button kind="text" label={t('common.done')} onPress={() => onChange(null)} />
      </Row>
      <Row wrap style={{ flexGrow: 1, maxWidth: '100%' }}>
        <Button
          grow
          kind="danger"
          icon="trash-2"
          label={t('common.delete')}
          disabled={ticked.length === 0}
          onPress={async () => (await remove([...selection.keys()])) && onChange(null)}
        />
        <Button
          grow
          icon="tag"
          label={t('ledger.recategorise.title')}
          disabled={categorisable.length === 0}
          onPress={() => setRecategorising(true)}
        />
      </Row>
      {recategorising && (
        <RecategoriseDialog
          entries={categorisable}
          onDone={keepRest}
          onClose={() => setRecategorising(false)}
        />
      )}
    </Row>
  );
}
