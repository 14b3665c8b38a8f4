import type { ReactElement } from 'react';
import { AmountField, FormDialog, Text, useSchemaForm } from '../../../components';
import { useBooks, useProfile } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { saveYearSize } from '../../../services/books/years';
import { type FiscalYear, yearSizeForm } from '../../../types/year';
import { atLeastNil, groupedAmount } from '../../../utils/money';

export const SIZE_FIELDS = ['turnoverEstimate', 'fixedAssetsTotal'] as const;

const typed = (amount: string | null): string => (amount === null ? '' : groupedAmount(atLeastNil(amount)));

/** A year's own turnover estimate and fixed assets, in place of the profile's. */
export function YearSizeDialog({ year, onClose }: { year: FiscalYear; onClose: () => void }): ReactElement {
  const t = useT();
  const books = useBooks();
  const { company } = useProfile();
  const form = useSchemaForm(yearSizeForm, {
    turnoverEstimate: typed(year.turnoverEstimate),
    fixedAssetsTotal: typed(year.fixedAssetsTotal),
  });
  return (
    <FormDialog
      title={t('years.size.title', { year: year.label })}
      form={form}
      onSave={(values) => saveYearSize(books, year.id, values)}
      onClose={onClose}
    >
      <Text tone="muted">{t('years.size.text')}</Text>
      {SIZE_FIELDS.map((name) => (
        <AmountField
          optional
          key={name}
          control={form.control}
          name={name}
          placeholder=""
          label={t(`years.size.${name}`)}
          hint={t('years.size.hint', { amount: company[name] })}
        />
      ))}
    </FormDialog>
  );
}
