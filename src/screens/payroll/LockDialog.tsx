import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, DateField, FigureRow, FormDialog, SelectField, Text, useSchemaForm } from '../../components';
import { useBooks, useToast } from '../../contexts';
import { costToEmployer } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { lockRun } from '../../services/books/payrollRuns';
import type { RunView } from '../../services/books/payrollViews';
import { lockForm, type LockInput, NET_PAY_CHOICES, PAID_AT_MONTH_END } from '../../types/payrollRun';
import { lastDayOf } from '../../utils/dates';
import { OwedRows, RunWarnings } from './RunParts';

/** Shows what locking will post, and then locks exactly the slips behind those figures. */
export function LockDialog({ view, onClose }: { view: RunView; onClose: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const toast = useToast();
  const { run, slips, totals, warnings } = view;
  const when = { month: run.month, date: lastDayOf(run.month) };
  const form = useSchemaForm(lockForm, PAID_AT_MONTH_END);
  const netPay = useWatch({ control: form.control, name: 'netPay' });

  const lock = async (input: LockInput): Promise<void> => {
    await lockRun(books, run.month, slips, input);
    toast(t('payroll.lock.done', when));
  };

  return (
    <FormDialog
      title={t('payroll.lock.title', when)}
      form={form}
      saveLabel={t('payroll.lock.confirm')}
      onSave={lock}
      onClose={onClose}
    >
      <Text tone="neutral">{t('payroll.lock.text', { count: slips.length })}</Text>
      <RunWarnings warnings={warnings} />
      <Card title={t('payroll.lock.posted')} gap="none">
        <FigureRow
          label={t('payroll.cost')}
          note={t('payroll.lock.costNote', when)}
          amount={costToEmployer(totals)}
        />
        <FigureRow label={t('payroll.line.net')} note={t('payroll.lock.netNote')} amount={totals.net} />
      </Card>
      <SelectField
        control={form.control}
        name="netPay"
        label={t('payroll.lock.netPay')}
        hint={netPay === 'fromBank' ? t('payroll.lock.fromBankHint') : undefined}
        options={NET_PAY_CHOICES.map((value) => ({ value, label: t(`payroll.lock.${value}`, when) }))}
      />
      {netPay === 'otherDay' && (
        <DateField control={form.control} name="paidOn" label={t('payroll.lock.paidOn')} />
      )}
      <Card title={t('payroll.lock.owed')} gap="none">
        <OwedRows totals={totals} />
      </Card>
    </FormDialog>
  );
}
