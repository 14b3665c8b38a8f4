import { type ReactElement, useState } from 'react';
import {
  AmountField,
  Button,
  Card,
  ChoiceField,
  FormDialog,
  IconButton,
  ListRow,
  QueryView,
  TextField,
  typedAmountOf,
  useSchemaForm,
} from '../../../components';
import { useActiveYear, useBooks, useBooksQuery, useConfirm } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { loadTaxPosition } from '../../../services/books/taxes';
import { deleteAdjustment, saveAdjustment } from '../../../services/books/years';
import { type Adjustment, adjustmentForm } from '../../../types/year';

function AdjustmentDialog({
  adjustment,
  onClose,
}: {
  adjustment: Adjustment;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const books = useBooks();
  const { id, fiscalYearId, kind, label, amount } = adjustment;
  const form = useSchemaForm(adjustmentForm, { kind, label, amount: typedAmountOf(amount) });
  return (
    <FormDialog
      title={t('tax.own.dialog')}
      form={form}
      onSave={(input) => saveAdjustment(books, id, fiscalYearId, input)}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="kind"
        label={t('tax.own.kind')}
        options={adjustmentForm.shape.kind.options.map((value) => ({
          value,
          label: t(`tax.own.kinds.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="label"
        label={t('tax.own.label')}
        hint={t('tax.own.labelHint')}
      />
      <AmountField control={form.control} name="amount" label={t('tax.own.amount')} />
    </FormDialog>
  );
}

/** An accountant's own add-backs and deductions for the active year. */
export function Adjustments(): ReactElement | null {
  const t = useT();
  const books = useBooks();
  const confirm = useConfirm();
  const year = useActiveYear();
  const [editing, setEditing] = useState<Adjustment | null>(null);
  const query = useBooksQuery([year.id], async (open) =>
    (await loadTaxPosition(open)).facts.adjustments.filter(({ fiscalYearId }) => fiscalYearId === year.id),
  );
  if (year.status === 'closed') return null;

  const remove = async ({ id, label }: Adjustment): Promise<void> => {
    if (
      await confirm({
        title: t('tax.own.deleteAsk', { name: label }),
        confirmLabel: t('common.delete'),
        danger: true,
      })
    )
      await deleteAdjustment(books, id);
  };
  const add = (): void =>
    setEditing({ id: books.newId(), fiscalYearId: year.id, kind: 'addBack', label: '', amount: '' });
  return (
    <>
      <QueryView query={query}>
        {(adjustments) => (
          <Card
            list
            title={t('tax.own.title')}
            subtitle={t('tax.own.hint')}
            action={
              <Button kind="text" icon="plus" label={t('common.add')} name={t('tax.own.add')} onPress={add} />
            }
          >
            {adjustments.map((adjustment) => (
              <ListRow
                key={adjustment.id}
                title={adjustment.label}
                subtitle={t(`tax.own.kinds.${adjustment.kind}`)}
                amount={adjustment.amount}
                onPress={() => setEditing(adjustment)}
                trailing={
                  <IconButton
                    icon="trash-2"
                    label={t('tax.own.delete', { name: adjustment.label })}
                    onPress={() => remove(adjustment)}
                  />
                }
              />
            ))}
          </Card>
        )}
      </QueryView>
      {editing && <AdjustmentDialog adjustment={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
