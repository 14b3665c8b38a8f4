import type { ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  DateField,
  FigureRow,
  FormScreen,
  Notice,
  useNav,
  useSchemaForm,
} from '../../components';
import { useBooks, useProfile, useToast } from '../../contexts';
import { vatRegisteredOn } from '../../domain/years';
import { useT } from '../../i18n/useT';
import { changeVatRegistration } from '../../services/books/company';
import { vatChangeForm, type VatChangeInput } from '../../types/company';

export function VatRegistrationScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const { company, years } = useProfile();
  const today = books.today();
  const form = useSchemaForm(vatChangeForm, { from: today, registered: !vatRegisteredOn(company, today) });
  const status = (registered: boolean): string =>
    t(registered ? 'settings.vat.registered' : 'settings.vat.notRegistered');

  const save = async (values: VatChangeInput): Promise<void> => {
    await changeVatRegistration(books, values);
    toast(t('settings.vat.saved'));
    nav.goBack();
  };

  return (
    <FormScreen form={form} onSave={save}>
      <Card title={t('settings.vat.history')} icon="clock" tone="neutral" gap="xs">
        <FigureRow label={t('settings.vat.fromStart')} text={status(company.vatRegistered)} />
        {company.vatChanges.map(({ from, registered }) => (
          <FigureRow key={from} label={t('settings.vat.fromDay', { date: from })} text={status(registered)} />
        ))}
      </Card>
      <Card title={t('settings.vat.change')} icon="edit-3">
        <ChoiceField
          control={form.control}
          name="registered"
          label={t('settings.vat.status')}
          options={[true, false].map((value) => ({ value, label: status(value) }))}
        />
        <DateField
          control={form.control}
          name="from"
          label={t('settings.vat.from')}
          min={years[0]?.startDate}
          max={years.at(-1)?.endDate}
        />
        <Notice text={t('settings.vat.effect')} />
      </Card>
    </FormScreen>
  );
}
