import type { ReactElement } from 'react';
import { AmountField, Card, ListRow, SelectField, SwitchField, useNav } from '../../../components';
import { assetClassName } from '../../../domain/assets';
import { gainReliefsFor } from '../../../domain/ledger/gainReliefs';
import { assetClassesFor } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import type { Asset } from '../../../types/asset';
import { GAIN_RELIEFS } from '../../../types/transaction';
import type { EntryFields } from './useEntryForm';

export function CapexFields({ control, draft, asset }: EntryFields & { asset?: Asset | null }): ReactElement {
  const t = useT();
  const nav = useNav();
  if (asset) {
    return (
      <Card list>
        <ListRow
          icon="box"
          title={asset.name}
          subtitle={t('entry.capex.linked')}
          onPress={() => nav.navigate('Asset', { id: asset.id })}
        />
      </Card>
    );
  }
  const classes = Object.entries(assetClassesFor(draft.profile, draft.date)).map(([value, rate]) => ({
    value,
    label: assetClassName(value, t),
    hint: rate === '0' ? t('entry.capex.noAllowance') : t('entry.capex.allowance', { rate }),
  }));
  const { addToRegister } = draft.input;
  return (
    <Card>
      <SwitchField
        control={control}
        name="addToRegister"
        label={t('entry.capex.addToRegister')}
        hint={t(addToRegister ? 'entry.capex.onHint' : 'entry.capex.offHint')}
      />
      {addToRegister && (
        <SelectField
          control={control}
          name="assetClass"
          label={t('entry.capex.assetClass')}
          options={classes}
        />
      )}
    </Card>
  );
}

export function DisposalFields({ control, draft }: EntryFields): ReactElement {
  const t = useT();
  const { input, profile, assetClass, rules } = draft;
  const offered = gainReliefsFor(profile.company.entityType, assetClass);
  const reliefs = GAIN_RELIEFS.filter((relief) => offered.includes(relief) || relief === input.gainRelief);
  const options = [
    {
      value: '',
      label: t('entry.disposal.noRelief'),
      hint: assetClass === 'shares' ? t('entry.disposal.sharesTested', rules.gains) : undefined,
    },
    ...reliefs.map((value) => ({
      value,
      label: t(`entry.reliefs.${value}`),
      hint: t(`entry.reliefHints.${value}`, rules.gains),
    })),
  ];
  return (
    <Card title={t('entry.disposal.title')}>
      {!input.scrapped && (
        <AmountField
          control={control}
          name="sellingCosts"
          label={t('entry.disposal.sellingCosts')}
          hint={t('entry.disposal.sellingCostsHint')}
          optional
        />
      )}
      <SelectField
        control={control}
        name="gainRelief"
        label={t('entry.disposal.relief')}
        hint={options.find(({ value }) => value === input.gainRelief)?.hint}
        options={options}
      />
      {input.gainRelief === 'reinvested' && (
        <AmountField control={control} name="reinvested" label={t('entry.disposal.reinvested')} />
      )}
    </Card>
  );
}
