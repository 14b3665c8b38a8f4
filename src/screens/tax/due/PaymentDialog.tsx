import { type ReactElement, useState } from 'react';
import {
  AmountField,
  DateField,
  FormDialog,
  TextField,
  typedAmountOf,
  useSchemaForm,
} from '../../../components';
import { useBooks, useDevice } from '../../../contexts';
import type { DueItem } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { countMilestone } from '../../../services/books/milestones';
import { recordTaxPayment } from '../../../services/books/taxPayments';
import { taxPaymentForm, type TaxPaymentInput } from '../../../types/year';
import { atLeastNil, toAmount } from '../../../utils/money';

export function PaymentDialog({ item, onClose }: { item: DueItem; onClose: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const device = useDevice();
  const [entryId] = useState(books.newId);
  const form = useSchemaForm(taxPaymentForm, {
    amount: typedAmountOf(toAmount(atLeastNil(item.outstanding))),
    date: books.today(),
    description: t(item.title.key, item.title.values),
  });
  const save = async (input: TaxPaymentInput): Promise<void> => {
    await recordTaxPayment(books, entryId, item, input);
    void countMilestone(books, device);
  };
  return (
    <FormDialog title={t('due.record')} form={form} onSave={save} onClose={onClose}>
      <AmountField
        control={form.control}
        name="amount"
        label={t('due.form.amount')}
        hint={t('due.form.hint')}
      />
      <DateField control={form.control} name="date" label={t('due.form.date')} />
      <TextField control={form.control} name="description" label={t('due.form.description')} />
    </FormDialog>
  );
}
