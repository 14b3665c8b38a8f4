import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog, Notice, type Option, SelectField, Text, useSchemaForm } from '../../../components';
import { useT } from '../../../i18n/useT';
import { mergeForm } from '../../../types/category';

interface MergeDialogProps {
  name: string;
  /** What merging does. */
  text: string;
  options: readonly Option[];
  warningFor?: (intoId: string) => string | undefined;
  onMerge: (intoId: string) => Promise<void>;
  onClose: () => void;
}

export function MergeDialog({
  name,
  text,
  options,
  warningFor,
  onMerge,
  onClose,
}: MergeDialogProps): ReactElement {
  const t = useT();
  const form = useSchemaForm(mergeForm, { into: '' });
  const into = useWatch({ control: form.control, name: 'into' });
  const warning = into === '' ? undefined : warningFor?.(into);
  return (
    <FormDialog
      title={t('lists.merge.title', { name })}
      saveLabel={t('lists.merge.action')}
      form={form}
      onSave={(values) => onMerge(values.into)}
      onClose={onClose}
    >
      <Text tone="neutral">{text}</Text>
      <SelectField control={form.control} name="into" label={t('lists.merge.into')} options={options} />
      {warning && <Notice tone="warning" text={warning} />}
    </FormDialog>
  );
}
