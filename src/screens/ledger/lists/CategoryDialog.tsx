import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormDialog, SelectField, TextField, useSchemaForm } from '../../../components';
import { useBooks } from '../../../contexts';
import { carriesVat, categoryName, isPurchase } from '../../../domain/ledger/categories';
import { useT } from '../../../i18n/useT';
import { saveCategory } from '../../../services/books/categories';
import { type Category, categoryForm, TREATMENTS_OF } from '../../../types/category';
import { vatStatusOptions } from '../options';

interface CategoryDialogProps {
  type: Category['type'];
  /** Left out for a new one. */
  category?: Category;
  onClose: () => void;
}

export function CategoryDialog({ type, category, onClose }: CategoryDialogProps): ReactElement {
  const t = useT();
  const books = useBooks();
  const [id] = useState(() => category?.id ?? books.newId());
  const form = useSchemaForm(categoryForm, {
    type,
    name: category ? categoryName(category, t) : '',
    treatment: category?.treatment ?? (type === 'income' ? 'turnover' : 'deductible'),
    defaultVat: category?.defaultVat ?? 'standard',
    supply: category?.supply ?? 'services',
  });
  const { control } = form;
  const treatment = useWatch({ control, name: 'treatment' });
  return (
    <FormDialog
      title={t(category ? 'lists.categories.edit' : `lists.categories.new.${type}`)}
      form={form}
      onSave={(input) => saveCategory(books, id, input, t)}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('lists.name')} autoFocus={!category} />
      <SelectField
        control={control}
        name="treatment"
        label={t('lists.categories.treatment')}
        hint={`${t(`lists.treatmentHints.${treatment}`)} ${t('lists.categories.treatmentStays')}`}
        disabled={category !== undefined}
        options={TREATMENTS_OF[type].map((value) => ({
          value,
          label: t(`lists.treatments.${value}`),
          hint: t(`lists.treatmentHints.${value}`),
        }))}
      />
      {carriesVat(treatment) && (
        <ChoiceField
          control={control}
          name="defaultVat"
          label={t('lists.categories.usualVat')}
          hint={t('lists.categories.usualVatHint')}
          options={vatStatusOptions(t)}
        />
      )}
      {isPurchase(treatment) && (
        <ChoiceField
          control={control}
          name="supply"
          label={t('lists.categories.supply')}
          hint={t('lists.categories.supplyHint')}
          options={(['goods', 'services'] as const).map((value) => ({
            value,
            label: t(`lists.categories.supplies.${value}`),
          }))}
        />
      )}
    </FormDialog>
  );
}
