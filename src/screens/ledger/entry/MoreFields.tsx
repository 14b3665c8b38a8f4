import type { ReactElement } from 'react';
import { Card, Fold, SelectField, SwitchField, TextField } from '../../../components';
import { canBeDisallowed, isPurchase, isRefund, isSale } from '../../../domain/ledger/categories';
import { takesVat } from '../../../domain/ledger/entryFigures';
import { useT } from '../../../i18n/useT';
import { VAT_USES } from '../../../types/transaction';
import { NIL_AMOUNT } from '../../../utils/money';
import type { EntryFields } from './useEntryForm';

export function MoreFields({ control, draft }: EntryFields): ReactElement {
  const t = useT();
  const { input, kind, context, figures } = draft;
  const hasVat = takesVat(context) && input.vatStatus === 'standard';
  const shows = {
    deductible: canBeDisallowed(kind),
    vatNotCharged: canBeDisallowed(kind) && (!hasVat || figures?.vatAmount === NIL_AMOUNT),
    vatUse: hasVat && isPurchase(kind) && context.vatRegistered,
    vatWithheld: hasVat && isSale(kind) && !isRefund(kind),
  };
  // Whatever changes the tax stays in sight while the fields are folded away.
  const unusual = [
    shows.deductible && !input.deductible && t('ledger.pills.notDeductible'),
    shows.vatNotCharged && input.vatNotCharged && t('entry.vat.notCharged'),
    shows.vatUse && input.vatUse !== 'shared' && t(`entry.vat.uses.${input.vatUse}`),
    shows.vatWithheld && input.vatWithheld && t('entry.vat.withheld'),
    input.invoiceNumber,
  ].filter(Boolean);
  const usualSummary = t(Object.values(shows).includes(true) ? 'entry.moreSummary' : 'entry.invoiceNumber');
  return (
    <Card>
      <Fold title={t('entry.more')} summary={unusual.join(' · ') || usualSummary}>
        <TextField
          control={control}
          name="invoiceNumber"
          label={t('entry.invoiceNumber')}
          optional
          autoCorrect={false}
        />
        {shows.deductible && (
          <SwitchField
            control={control}
            name="deductible"
            label={t('entry.deductible')}
            hint={t(kind === 'capex' ? 'entry.deductibleAssetHint' : 'entry.deductibleHint')}
          />
        )}
        {shows.vatNotCharged && (
          <SwitchField
            control={control}
            name="vatNotCharged"
            label={t('entry.vat.notCharged')}
            hint={t('entry.vat.notChargedHint')}
          />
        )}
        {shows.vatUse && (
          <SelectField
            control={control}
            name="vatUse"
            label={t('entry.vat.use')}
            hint={t(`entry.vat.useHints.${input.vatUse}`)}
            options={VAT_USES.map((value) => ({ value, label: t(`entry.vat.uses.${value}`) }))}
          />
        )}
        {shows.vatWithheld && (
          <SwitchField
            control={control}
            name="vatWithheld"
            label={t('entry.vat.withheld')}
            hint={t('entry.vat.withheldHint')}
          />
        )}
      </Fold>
    </Card>
  );
}
