import type { ReactElement } from 'react';
import { AmountField, ChoiceField, RateField, Stack, SwitchField, TextField } from '../../../components';
import { useT } from '../../../i18n/useT';
import { EditedMark, type SettingProps, SourceMark } from './marks';

function Input({ control, setting }: SettingProps): ReactElement {
  const t = useT();
  const field = { control, name: `values.${setting.id}` as const, label: setting.label(t) };
  switch (setting.kind.control) {
    case 'rate':
      return <RateField {...field} placeholder={setting.kind.mayBeBlank ? t('rules.noRate') : ''} />;
    case 'amount':
      return <AmountField {...field} placeholder="" />;
    case 'switch':
      return <SwitchField {...field} />;
    case 'nhfBase': {
      const options = (['basic', 'gross'] as const).map((value) => ({
        value,
        label: t(`rules.nhfBases.${value}`),
      }));
      return <ChoiceField {...field} options={options} />;
    }
    default:
      return <TextField {...field} inputMode="numeric" />;
  }
}

/** A setting of one value, with its marks. A row of a table shows its source once, above its cells. */
export const SettingField = (props: SettingProps): ReactElement => (
  <Stack gap="sm">
    <Input {...props} />
    {!props.setting.group && <SourceMark source={props.setting.source} />}
    <EditedMark {...props} />
  </Stack>
);
