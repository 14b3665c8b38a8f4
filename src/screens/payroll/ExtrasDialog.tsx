import type { ReactElement } from 'react';
import { AmountField, Fold, FormDialog, Text, TextField, useSchemaForm } from '../../components';
import { useBooks } from '../../contexts';
import { asTyped } from '../../domain/payroll/amounts';
import { useT } from '../../i18n/useT';
import { saveExtras } from '../../services/books/payrollRuns';
import type { RunView } from '../../services/books/payrollViews';
import { extrasForm, NO_EXTRAS } from '../../types/payrollRun';

export interface Payee {
  id: string;
  name: string;
}

/** One employee's bonus, after-tax deduction and adjustments in a draft. */
export function ExtrasDialog({
  view,
  payee,
  onClose,
}: {
  view: RunView;
  payee: Payee;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const books = useBooks();
  const saved = view.extras.find(({ employeeId }) => employeeId === payee.id) ?? NO_EXTRAS;
  const start = {
    bonus: asTyped(saved.bonus),
    deduction: asTyped(saved.deduction),
    payAdjustment: asTyped(saved.payAdjustment),
    afterTaxAdjustment: asTyped(saved.afterTaxAdjustment),
    note: saved.note,
  };
  const form = useSchemaForm(extrasForm, start);
  const amount = (name: Exclude<keyof typeof start, 'note'>, signed = false): ReactElement => (
    <AmountField
      control={form.control}
      name={name}
      signed={signed}
      label={t(`payroll.line.${name}`)}
      hint={t(`payroll.extras.${name}`)}
    />
  );
  return (
    <FormDialog
      title={payee.name}
      form={form}
      onSave={(values) => saveExtras(books, view.run.month, payee.id, values)}
      onClose={onClose}
    >
      <Text variant="small">{t('payroll.extras.text', { month: view.run.month })}</Text>
      {amount('bonus')}
      {amount('deduction')}
      <Fold
        title={t('payroll.extras.correct')}
        startOpen={Boolean(start.payAdjustment || start.afterTaxAdjustment)}
      >
        {amount('payAdjustment', true)}
        {amount('afterTaxAdjustment', true)}
      </Fold>
      <TextField control={form.control} name="note" label={t('payroll.extras.note')} optional />
    </FormDialog>
  );
}
