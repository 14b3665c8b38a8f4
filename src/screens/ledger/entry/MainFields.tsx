import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import {
  AmountField,
  Card,
  ChoiceField,
  Columns,
  DateField,
  Notice,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import { useBooks } from '../../../contexts';
import { isMoneyIn, movesNoCash } from '../../../domain/ledger/categories';
import type { Draft } from '../../../domain/ledger/entryDraft';
import { takesVat } from '../../../domain/ledger/entryFigures';
import { startYearOf, yearStartingIn } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { addYearAfter } from '../../../services/books/years';
import { TRANSACTION_TYPES } from '../../../types/transaction';
import { CategoryExtras, CategoryField, SoldAssetField } from './CategoryFields';
import type { EntryFields } from './useEntryForm';

/** A date in the year after the last one needs only that year to be added. */
function NextYearOffer({ draft: { date, profile } }: { draft: Draft }): ReactElement | null {
  const t = useT();
  const books = useBooks();
  const { fyStartMonth } = profile.company;
  const lastId = profile.years.at(-1)?.id ?? '';
  const startYear = startYearOf(date, fyStartMonth);
  if (startYear !== Number(lastId) + 1) return null;
  const year = yearStartingIn(startYear, fyStartMonth).label;
  const action = { label: t('entry.addYear', { year }), onPress: () => addYearAfter(books, lastId) };
  return <Notice tone="warning" text={t('entry.yearMissing', { year })} action={action} />;
}

export function MainFields(fields: EntryFields): ReactElement {
  const { control, draft, choices } = fields;
  const { input, kind } = draft;
  const t = useT();
  const asksAboutVat = takesVat(draft.context) && input.vatStatus === 'standard' && !input.amountIsCash;
  const isPaidFor = !movesNoCash(kind) && !input.scrapped;
  const parties = [
    { value: '', label: t('entry.nobody') },
    ...choices.counterparties.map(({ name }) => ({ value: name, label: name })),
  ];
  return (
    <Card>
      <ChoiceField
        control={control}
        name="type"
        label={t('entry.type')}
        hint={kind === 'capex' || kind === 'disposal' ? t(`entry.typeHints.${kind}`) : undefined}
        options={TRANSACTION_TYPES.map((value) => ({ value, label: t(`entry.types.${value}`) }))}
      />
      <Columns min={240}>
        {!input.scrapped && (
          <AmountField
            control={control}
            name="amount"
            label={t('entry.amount')}
            hint={input.amountIsCash ? t('entry.amountIsCash') : undefined}
            autoFocus={Platform.OS === 'web' || !draft.before}
          />
        )}
        {kind === 'disposal' && <SoldAssetField {...fields} />}
        {(input.type === 'income' || input.type === 'expense') && (
          <CategoryField {...fields} type={input.type} />
        )}
      </Columns>
      {kind === 'disposal' && (
        <SwitchField
          control={control}
          name="scrapped"
          label={t('entry.disposal.scrapped')}
          hint={t('entry.disposal.scrappedHint')}
        />
      )}
      {asksAboutVat && (
        <SwitchField
          control={control}
          name="includesVat"
          label={t('entry.vat.included')}
          hint={t(input.includesVat ? 'entry.amountWithVat' : 'entry.amountBeforeVat', {
            rate: draft.context.vatRate,
          })}
        />
      )}
      <CategoryExtras {...fields} />
      <Columns min={240}>
        <SelectField
          control={control}
          name="counterparty"
          label={t('entry.counterparty')}
          hint={t(isMoneyIn(input.type) ? 'entry.counterpartyIn' : 'entry.counterpartyOut')}
          optional
          options={parties}
          onAdd={(name) => name}
        />
        <TextField control={control} name="description" label={t('entry.description')} optional />
      </Columns>
      <Columns min={240}>
        <DateField control={control} name="date" label={t('entry.date')} hint={t('entry.dateHint')} />
        {isPaidFor && input.paid && (
          <DateField
            control={control}
            name="paidOn"
            label={t('entry.paidOn')}
            hint={t('entry.paidOnHint')}
            optional
          />
        )}
      </Columns>
      <NextYearOffer draft={draft} />
      {isPaidFor && (
        <SwitchField
          control={control}
          name="paid"
          label={t('entry.paid')}
          hint={t(input.paid ? 'entry.paidHint' : 'entry.unpaidHint')}
        />
      )}
    </Card>
  );
}
