import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog, Notice, RateField, SelectField, Text, useSchemaForm } from '../../../components';
import { useActiveYear, useBooks, useProfile } from '../../../contexts';
import { carriesVat, carriesWht } from '../../../domain/ledger/categories';
import { usualVatStatus } from '../../../domain/ledger/entryDefaults';
import { useT } from '../../../i18n/useT';
import { recategoriseEntries } from '../../../services/books/entryChanges';
import type { EntryMark } from '../../../services/books/ledger';
import { recategoriseForm, type RecategoriseInput } from '../../../types/category';
import { categoryOptions, vatStatusOptions } from '../options';
import { useUndoOffer } from '../useEntryChanges';

interface RecategoriseDialogProps {
  entries: readonly EntryMark[];
  onDone: (changedIds: ReadonlySet<string>) => void;
  onClose: () => void;
}

export function RecategoriseDialog({ entries, onDone, onClose }: RecategoriseDialogProps): ReactElement {
  const t = useT();
  const books = useBooks();
  const profile = useProfile();
  const year = useActiveYear();
  const offerUndo = useUndoOffer();
  const form = useSchemaForm(recategoriseForm, { category: '', vatStatus: '', whtRate: '' });
  const { control } = form;
  const category = profile.categories.get(useWatch({ control, name: 'category' }));
  const others = category ? entries.filter(({ type }) => type !== category.type).length : 0;
  const options = (['income', 'expense'] as const)
    .filter((type) => entries.some((entry) => entry.type === type))
    .flatMap((type) => categoryOptions(profile.categories, type, t));

  /** Bank lines that never had a category have no VAT of their own to keep, so they start from the category's. */
  function suggestVat(id: string): void {
    const type = profile.categories.get(id)?.type ?? 'expense';
    const areNew = entries.every((entry) => entry.type !== type || entry.category === null);
    form.setValue(
      'vatStatus',
      areNew ? usualVatStatus({ type, category: id, date: year.endDate }, profile) : '',
    );
    form.setValue('whtRate', '');
  }

  async function save(input: RecategoriseInput): Promise<void> {
    const change = await recategoriseEntries(
      books,
      entries.map(({ id }) => id),
      input,
    );
    offerUndo(t('ledger.recategorise.done', { count: change.entries.length }), change);
    onDone(new Set(change.entries.map(({ id }) => id)));
  }

  return (
    <FormDialog title={t('ledger.recategorise.title')} form={form} onSave={save} onClose={onClose}>
      <Text tone="neutral">{t('ledger.recategorise.text', { count: entries.length })}</Text>
      <SelectField
        control={control}
        name="category"
        label={t('entry.category')}
        hint={category && t(`lists.treatmentHints.${category.treatment}`)}
        options={options}
        onPicked={suggestVat}
      />
      {others > 0 && <Notice text={t('ledger.recategorise.others', { count: others })} />}
      {category && carriesVat(category.treatment) && (
        <SelectField
          control={control}
          name="vatStatus"
          label={t('entry.vat.status')}
          options={[{ value: '', label: t('ledger.recategorise.keep') }, ...vatStatusOptions(t)]}
        />
      )}
      {category && carriesWht(category.treatment) && (
        <RateField
          control={control}
          name="whtRate"
          label={t('entry.wht.rate')}
          placeholder={t('ledger.recategorise.keep')}
          optional
        />
      )}
    </FormDialog>
  );
}
