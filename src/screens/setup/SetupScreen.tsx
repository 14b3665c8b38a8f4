import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import {
  Card,
  Columns,
  EstimateNote,
  FormScreen,
  SelectField,
  SwitchField,
  useSchemaForm,
} from '../../components';
import { useBooks } from '../../contexts';
import { startableYears } from '../../domain/years';
import { useT } from '../../i18n/useT';
import { setUpBooks } from '../../services/books/company';
import { firstRunForm, type ProfileInput } from '../../types/company';
import { fault } from '../../types/message';
import { Hero } from './Hero';
import { BusinessCard, SizeCard, YearStartField } from './ProfileFields';

const setupForm = firstRunForm.extend({ accepted: z.boolean().refine(Boolean, fault('setup.mustAccept')) });

/** The company profile and the disclaimer. Saving creates the books, and the navigator then opens the ledger. */
export function SetupScreen(): ReactElement {
  const t = useT();
  const books = useBooks();
  const yearsFrom = (month: string) => startableYears(books.today(), Number(month));
  // Last year's returns fall due this year, so the year before the current one is where most need to begin.
  const usualFirstYear = (month: string): string => yearsFrom(month).slice(-2)[0]?.id ?? '';

  const form = useSchemaForm(setupForm, {
    entityType: 'company',
    name: '',
    taxId: '',
    address: '',
    sector: 'general',
    fyStartMonth: '1',
    firstYear: usualFirstYear('1'),
    turnoverEstimate: '',
    fixedAssetsTotal: '',
    businessStartedOn: '',
    vatRegistered: false,
    etrInScope: false,
    accepted: false,
  });
  const { control } = form;
  // Control is invariant in its values, though this form holds every field of the profile.
  const profile = control as unknown as Control<ProfileInput>;
  const years = yearsFrom(useWatch({ control, name: 'fyStartMonth' }));

  return (
    <FormScreen form={form} saveLabel={t('setup.finish')} onSave={(values) => setUpBooks(books, values)}>
      <Hero step={2} headline={t('setup.headline')} lead={t('setup.lead')} />
      <BusinessCard control={profile} />
      <Card title={t('setup.yearAndVat')} icon="calendar" tone="accent">
        <Columns min={240}>
          <YearStartField
            control={profile}
            onPicked={(month) => form.setValue('firstYear', usualFirstYear(month))}
          />
          <SelectField
            control={control}
            name="firstYear"
            label={t('setup.firstYear')}
            hint={t('setup.firstYearHint')}
            options={years.map(({ id, label, startDate, endDate }) => ({
              value: id,
              label,
              hint: t('common.yearSpan', { from: startDate, to: endDate }),
            }))}
          />
        </Columns>
        <SwitchField
          control={control}
          name="vatRegistered"
          label={t('setup.vatRegistered')}
          hint={t('setup.vatRegisteredHint')}
        />
      </Card>
      <SizeCard control={profile} />
      <Card gap="sm">
        <EstimateNote />
        <SwitchField control={control} name="accepted" label={t('setup.accept')} checkbox />
      </Card>
    </FormScreen>
  );
}
