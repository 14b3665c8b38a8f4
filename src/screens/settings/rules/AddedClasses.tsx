import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  FormDialog,
  IconButton,
  ListRow,
  RateField,
  Text,
  TextField,
  useSchemaForm,
} from '../../../components';
import { useBooks } from '../../../contexts';
import { assetClassName, isBuiltInClass } from '../../../domain/assets';
import { assetClassForm } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import { addAssetClass, removeAssetClass } from '../../../services/books/rules';
import type { Rules } from '../../../types/rules';

function ClassDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const form = useSchemaForm(assetClassForm, { name: '', rate: '' });
  return (
    <FormDialog
      title={t('rules.classes.add')}
      form={form}
      saveLabel={t('common.add')}
      onSave={(values) => addAssetClass(books, values)}
      onClose={onClose}
    >
      <Text tone="muted">{t('rules.classes.addText')}</Text>
      <TextField control={form.control} name="name" label={t('rules.classes.name')} autoFocus />
      <RateField control={form.control} name="rate" label={t('rules.classes.rate')} placeholder="" />
    </FormDialog>
  );
}

/** Adds and removes the user's own asset classes. Their rates are edited with the others. */
export function AddedClasses({ rules }: { rules: Rules }): ReactElement {
  const t = useT();
  const books = useBooks();
  const [adding, setAdding] = useState(false);
  const added = Object.keys(rules.assetClasses).filter((id) => !isBuiltInClass(id));
  return (
    <>
      {added.length > 0 && (
        <Card list title={t('rules.classes.added')}>
          {added.map((id) => {
            const name = assetClassName(id, t);
            const remove = (): Promise<unknown> => removeAssetClass(books, id);
            const button = (
              <IconButton icon="trash-2" label={t('rules.classes.remove', { name })} onPress={remove} />
            );
            return <ListRow key={id} title={name} trailing={button} />;
          })}
        </Card>
      )}
      <Button kind="secondary" icon="plus" label={t('rules.classes.add')} onPress={() => setAdding(true)} />
      {adding && <ClassDialog onClose={() => setAdding(false)} />}
    </>
  );
}
