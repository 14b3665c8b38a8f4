import type { ReactElement } from 'react';
import { Card, ChoiceField, Notice } from '../../../components';
import { isSale } from '../../../domain/ledger/categories';
import { takesVat } from '../../../domain/ledger/entryFigures';
import { useT } from '../../../i18n/useT';
import { vatStatusOptions } from '../options';
import { TaxAmountField } from './TaxAmountField';
import type { EntryFields } from './useEntryForm';

export function VatFields({ control, draft }: EntryFields): ReactElement | null {
  const t = useT();
  const { input, kind, context, figures } = draft;
  if (!takesVat(context)) return null;
  const rate = context.vatRate;
  return (
    <Card>
      <ChoiceField
        control={control}
        name="vatStatus"
        label={t('entry.vat.status')}
        hint={t(`entry.vat.hints.${input.vatStatus}`, { rate })}
        options={vatStatusOptions(t)}
      />
      {input.vatStatus === 'standard' && (
        <>
          <TaxAmountField
            control={control}
            name="vatAmount"
            label={t('entry.vat.amount')}
            hint={t(input.vatAmount === '' ? 'entry.workedOut' : 'entry.typedOver', { rate })}
            worked={figures?.vatAmount}
          />
          {!context.vatRegistered && (
            <Notice
              text={t(isSale(kind) ? 'entry.vat.saleUnregistered' : 'entry.vat.purchaseUnregistered')}
            />
          )}
        </>
      )}
    </Card>
  );
}
