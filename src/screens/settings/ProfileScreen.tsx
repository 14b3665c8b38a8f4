import type { ReactElement } from 'react';
import { Card, FormScreen, Notice, typedAmountOf, useNav, useSchemaForm } from '../../components';
import { useBooks, useProfile, useToast } from '../../contexts';
import { useT } from '../../i18n/useT';
import { saveProfile } from '../../services/books/company';
import { profileForm, type ProfileInput } from '../../types/company';
import { BusinessCard, SizeCard, YearStartField } from '../setup/ProfileFields';

export function ProfileScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const { company } = useProfile();
  const form = useSchemaForm(profileForm, {
    entityType: company.entityType,
    name: company.name,
    taxId: company.taxId ?? '',
    address: company.address,
    sector: company.sector,
    fyStartMonth: String(company.fyStartMonth),
    turnoverEstimate: typedAmountOf(company.turnoverEstimate),
    fixedAssetsTotal: typedAmountOf(company.fixedAssetsTotal),
    businessStartedOn: company.businessStartedOn ?? '',
    etrInScope: company.etrInScope,
  });

  const save = async (values: ProfileInput): Promise<void> => {
    await saveProfile(books, values);
    toast(t('settings.profile.saved'));
    nav.goBack();
  };

  return (
    <FormScreen form={form} onSave={save}>
      <Notice text={t('settings.profile.effect')} />
      <BusinessCard control={form.control} />
      <Card title={t('setup.year')} icon="calendar" tone="accent">
        <YearStartField control={form.control} />
      </Card>
      <SizeCard control={form.control} />
    </FormScreen>
  );
}
