import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { AmountField, Columns, SelectField, Stack, SwitchField, Text, TextField } from '../../components';
import { useProfile } from '../../contexts';
import { isSamePay } from '../../domain/payroll/employment';
import { monthsOfYear } from '../../domain/years';
import { useT } from '../../i18n/useT';
import type { EmployeeToEdit } from '../../services/books/payrollViews';
import { type EmployeeInput, payTermsForm } from '../../types/employee';
import { STATES } from '../../types/states';
import { calendarYearOf, monthText } from '../../utils/dates';
import { useCurrentRules } from './PayQuote';

/** The employee form's groups of fields. */

interface Fields {
  control: Control<EmployeeInput>;
}

/** Two fields share a line from this width each. */
export const HALF = 240;
export const AS_ID = { autoCapitalize: 'characters', autoCorrect: false } as const;

/** Asks when new pay starts, once the typed pay differs from the saved one. */
export function PayStartField({ control, saved }: Fields & { saved: EmployeeToEdit }): ReactElement | null {
  const t = useT();
  const { years } = useProfile();
  const terms = payTermsForm.safeParse(useWatch({ control })).data;
  if (!terms || isSamePay(terms, saved.employee)) return null;
  const months = years.flatMap(monthsOfYear).filter((month) => month > (saved.lastPaid ?? ''));
  return (
    <SelectField
      control={control}
      name="payFrom"
      label={t('roster.form.payFrom')}
      hint={t('roster.form.payFromHint')}
      options={[
        { value: '', label: t('roster.form.nextRun') },
        ...months.map((value) => ({ value, label: monthText(value) })),
      ]}
    />
  );
}

export function ContributionFields({ control }: Fields): ReactElement {
  const t = useT();
  const { payroll } = useCurrentRules();
  return (
    <Stack gap="sm">
      <SwitchField
        control={control}
        name="pensionOptIn"
        label={t('payroll.line.pension')}
        hint={t('roster.form.pensionHint', {
          rate: payroll.pensionRate,
          employerRate: payroll.employerPensionRate,
        })}
      />
      <SwitchField
        control={control}
        name="nhfOptIn"
        label={t('roster.form.nhf')}
        hint={t(`roster.form.shareOf.${payroll.nhfBase}`, { rate: payroll.nhfRate })}
      />
      <SwitchField
        control={control}
        name="nhisOptIn"
        label={t('roster.form.nhis')}
        hint={t('roster.form.shareOf.basic', { rate: payroll.nhisRate })}
      />
    </Stack>
  );
}

export function ReturnFields({ control }: Fields): ReactElement {
  const t = useT();
  const text = (name: 'nationality' | 'pensionAdministrator' | 'bankName'): ReactElement => (
    <TextField control={control} name={name} label={t(`roster.field.${name}`)} autoCapitalize="words" />
  );
  const id = (name: 'taxId' | 'pensionPin' | 'nhfNumber'): ReactElement => (
    <TextField control={control} name={name} label={t(`roster.field.${name}`)} {...AS_ID} />
  );
  return (
    <Columns min={HALF}>
      {id('taxId')}
      {text('nationality')}
      {text('pensionAdministrator')}
      {id('pensionPin')}
      {text('bankName')}
      <TextField
        control={control}
        name="bankAccount"
        label={t('roster.field.bankAccount')}
        hint={t('roster.form.accountHint')}
        inputMode="numeric"
      />
      {id('nhfNumber')}
    </Columns>
  );
}

export function StateField({ control }: Fields): ReactElement {
  const t = useT();
  const options = [
    { value: '', label: t('roster.form.notKnown') },
    ...STATES.map((value) => ({ value, label: value })),
  ];
  return (
    <SelectField
      control={control}
      name="state"
      label={t('roster.field.state')}
      hint={t('roster.form.stateHint')}
      options={options}
    />
  );
}

export function EarlierPayFields({ control }: Fields): ReactElement {
  const t = useT();
  const { years } = useProfile();
  const year = useWatch({ control, name: 'earlierYear' });
  const offered = years.flatMap(({ startDate, endDate }) =>
    [startDate, endDate].map((day) => String(calendarYearOf(day))),
  );
  return (
    <>
      <Text variant="small">{t('roster.earlier.text')}</Text>
      <SelectField
        control={control}
        name="earlierYear"
        label={t('roster.earlier.year')}
        options={[...new Set(['', ...offered, year])].map((value) => ({
          value,
          label: value || t('roster.form.notKnown'),
        }))}
      />
      {year !== '' && (
        <>
          <AmountField
            control={control}
            name="earlierGross"
            label={t('roster.earlier.gross')}
            hint={t('roster.earlier.grossHint')}
          />
          <Columns min={HALF}>
            <AmountField
              control={control}
              name="earlierContributions"
              label={t('roster.earlier.contributions')}
            />
            <AmountField control={control} name="earlierPaye" label={t('roster.earlier.paye')} />
          </Columns>
        </>
      )}
    </>
  );
}
