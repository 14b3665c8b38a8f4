import type { ReactElement } from 'react';
import {
  AmountField,
  Card,
  FormScreen,
  type ScreenProps,
  typedAmountOf,
  useNav,
  useSchemaForm,
} from '../../../components';
import { useBooks, useProfile } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { savePersonal } from '../../../services/books/years';
import { PERSONAL_FIELDS, personalForm, type PersonalInput } from '../../../types/year';

const INCOME_FIELDS = 3;

/** An individual's income and reliefs outside the business, for one year. */
export function PersonalScreen({ route }: ScreenProps<'Personal'>): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const year = useProfile().years.find(({ id }) => id === route.params.year);
  const form = useSchemaForm(
    personalForm,
    Object.fromEntries(
      PERSONAL_FIELDS.map((name) => [name, typedAmountOf(year?.personal?.[name] ?? null)]),
    ) as PersonalInput,
  );
  const save = async (input: PersonalInput): Promise<void> => {
    await savePersonal(books, route.params.year, input);
    nav.goBack();
  };
  const fields = PERSONAL_FIELDS.map((name) => (
    <AmountField
      key={name}
      control={form.control}
      name={name}
      label={t(`lines.pit.${name}.label`)}
      hint={t(`tax.personal.hints.${name}`)}
    />
  ));
  return (
    <FormScreen
      form={form}
      onSave={save}
      subtitle={t('tax.personal.subtitle', { year: year?.label ?? route.params.year })}
      readOnly={year?.status !== 'open'}
    >
      <Card title={t('tax.personal.income')} icon="user">
        {fields.slice(0, INCOME_FIELDS)}
      </Card>
      <Card title={t('lines.pit.deductions.label')} icon="shield" tone="success">
        {fields.slice(INCOME_FIELDS)}
      </Card>
    </FormScreen>
  );
}
