import type { ReactElement } from 'react';
import { DateField, FigureRow, FormDialog, useSchemaForm } from '../../components';
import { useBooks, useToast } from '../../contexts';
import { settlementOf } from '../../domain/ledger/totals';
import { useT } from '../../i18n/useT';
import { setPaymentDay } from '../../services/books/entryChanges';
import { paymentForm, type Transaction } from '../../types/transaction';
import { cashLabelOf } from './entryWords';

export function MarkPaidDialog({
  entry,
  onClose,
}: {
  entry: Transaction;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const books = useBooks();
  const toast = useToast();
  const form = useSchemaForm(paymentForm, { paidOn: entry.paidOn ?? books.today() });

  const save = async ({ paidOn }: { paidOn: string }): Promise<void> => {
    await setPaymentDay(books, entry.id, paidOn);
    toast(t('ledger.paying.done', { date: paidOn }), {
      label: t('common.undo'),
      onPress: () => setPaymentDay(books, entry.id, entry.paidOn),
    });
  };

  return (
    <FormDialog
      title={t('ledger.markPaid')}
      saveLabel={t('ledger.markPaid')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FigureRow
        kind="strong"
        label={cashLabelOf(entry.type, true, t)}
        note={entry.description}
        amount={settlementOf(entry)}
      />
      <DateField
        control={form.control}
        name="paidOn"
        label={t('entry.paidOn')}
        hint={t('ledger.paying.hint')}
      />
    </FormDialog>
  );
}
