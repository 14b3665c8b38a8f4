import type { ReactElement } from 'react';
import { Notice, SelectField, Stack, useNav } from '../../../components';
import { taxPeriodsOf, taxPeriodUnitOf } from '../../../domain/ledger/entryDefaults';
import { useT } from '../../../i18n/useT';
import type { Category } from '../../../types/category';
import { GENERAL_STOCK } from '../../../types/inventory';
import { monthOf, monthText } from '../../../utils/dates';
import { categoryOptions } from '../options';
import type { EntryFields } from './useEntryForm';
import { AuthorityField } from './WhtFields';

function TaxPeriodField({ control, draft: { input, profile } }: EntryFields): ReactElement | null {
  const t = useT();
  const unit = taxPeriodUnitOf(input.category);
  if (!unit) return null;
  const periods = new Set([...taxPeriodsOf(input.category, profile.years), input.taxPeriod].filter(Boolean));
  const options = [...periods].map((value) => ({
    value,
    label: value.includes('-')
      ? monthText(value)
      : (profile.years.find(({ id }) => id === value)?.label ?? value),
  }));
  return (
    <SelectField
      control={control}
      name="taxPeriod"
      label={t(`entry.taxPeriod.${unit}`)}
      hint={t('entry.taxPeriod.hint')}
      options={[...options, { value: '', label: t('entry.taxPeriod.none') }]}
    />
  );
}

export function CategoryField({
  control,
  draft,
  type,
}: EntryFields & { type: Category['type'] }): ReactElement {
  const t = useT();
  const { categories } = draft.profile;
  const treatment = categories.get(draft.input.category)?.treatment;
  return (
    <SelectField
      control={control}
      name="category"
      label={t('entry.category')}
      hint={treatment && t(`lists.treatmentHints.${treatment}`)}
      options={categoryOptions(categories, type, t, draft.input.category)}
    />
  );
}

/** The fields that only some categories have. */
export function CategoryExtras(fields: EntryFields): ReactElement {
  const { control, draft, choices, choose } = fields;
  const { input } = draft;
  const t = useT();
  const month = monthOf(draft.date);
  return (
    <>
      {input.category === 'wages' && choices.lockedRunMonths.includes(month) && (
        <Notice
          tone="warning"
          text={t('entry.netPay.text', { month })}
          action={{ label: t('entry.netPay.use'), onPress: () => choose('category', 'net-pay') }}
        />
      )}
      {draft.kind === 'stock' && (
        <SelectField
          control={control}
          name="inventoryItemId"
          label={t('entry.stockItem')}
          options={choices.stockItems.map(({ id, name }) => ({
            // Stock bought with no item counts under general stock.
            value: id === GENERAL_STOCK && input.inventoryItemId !== id ? '' : id,
            label: name ?? t('entry.generalStock'),
          }))}
        />
      )}
      <TaxPeriodField {...fields} />
      {input.category === 'wht-paid' && <AuthorityField {...fields} />}
    </>
  );
}

export function SoldAssetField({ control, choices }: EntryFields): ReactElement {
  const t = useT();
  const nav = useNav();
  const options = choices.assetsForSale.map(({ id, name, cost, acquiredOn }) => ({
    value: id,
    label: name,
    hint: t('entry.disposal.bought', { cost, date: acquiredOn }),
  }));
  return (
    <Stack>
      <SelectField control={control} name="assetId" label={t('entry.disposal.asset')} options={options} />
      {options.length === 0 && (
        <Notice
          text={t('entry.disposal.noAssets')}
          action={{ label: t('entry.disposal.addAsset'), onPress: () => nav.navigate('Asset') }}
        />
      )}
    </Stack>
  );
}
