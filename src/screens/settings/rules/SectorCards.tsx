import type { ReactElement } from 'react';
import { type Control, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Card,
  Columns,
  FieldFrame,
  IconButton,
  RateField,
  Select,
  Stack,
  SwitchRow,
  TextField,
} from '../../../components';
import { useProfile } from '../../../contexts';
import { categoryName } from '../../../domain/ledger/categories';
import type { RuleSetting } from '../../../domain/rules/catalogue';
import type { SectionInput } from '../../../domain/rules/edits';
import type { TypedSector } from '../../../domain/rules/valueKinds';
import { useT } from '../../../i18n/useT';
import { differsFromDefault, EditedMark, type SettingProps, SourceMark } from './marks';

type SectorsForm = { values: Record<string, TypedSector> };

const NO_TERMS: TypedSector = { exemptIncomeCategories: [], exemptMonths: '', citRateOverride: '' };

interface SectorCardProps extends SettingProps {
  terms: TypedSector;
  onChange: (terms: TypedSector | null) => void;
}

function SectorCard({ terms, onChange, ...props }: SectorCardProps): ReactElement {
  const t = useT();
  const { setting } = props;
  const control = props.control as unknown as Control<SectorsForm>;
  const name = `values.${setting.id}` as const;
  const income = [...useProfile().categories.values()].filter(({ treatment }) => treatment === 'turnover');
  const exempt = terms.exemptIncomeCategories;
  const tick = (id: string, on: boolean): void =>
    onChange({
      ...terms,
      exemptIncomeCategories: on ? [...exempt, id].sort() : exempt.filter((other) => other !== id),
    });
  const remove = t('rules.sector.remove', { name: setting.label(t) });

  return (
    <Card
      title={setting.label(t)}
      testID={setting.id}
      action={<IconButton icon="trash-2" tone="muted" label={remove} onPress={() => onChange(null)} />}
    >
      <FieldFrame label={t('rules.sector.exempt')}>
        <Columns min={240} gap="none">
          {income.map((category) => (
            <SwitchRow
              checkbox
              key={category.id}
              label={categoryName(category, t)}
              value={exempt.includes(category.id)}
              onChange={(on) => tick(category.id, on)}
            />
          ))}
        </Columns>
      </FieldFrame>
      <Columns min={240}>
        <TextField
          optional
          control={control}
          name={`${name}.exemptMonths`}
          inputMode="numeric"
          label={t('rules.sector.months')}
          hint={t('rules.sector.monthsHint')}
        />
        <RateField
          optional
          control={control}
          name={`${name}.citRateOverride`}
          placeholder=""
          label={t('rules.sector.rate')}
          hint={t('rules.sector.rateHint')}
        />
      </Columns>
      <Stack gap="sm">
        <SourceMark source={setting.source} />
        <EditedMark {...props} />
      </Stack>
    </Card>
  );
}

interface SectorCardsProps {
  form: UseFormReturn<SectionInput>;
  settings: readonly RuleSetting[];
}

/** A card for each sector that has a rule, and a list from which to add another. */
export function SectorCards({ form, settings }: SectorCardsProps): ReactElement {
  const t = useT();
  const { control } = form;
  const values = useWatch({ control, name: 'values' }) as Record<string, TypedSector | null>;
  // The whole form is replaced, since a rule's fields come and go together.
  const change = (id: string, terms: TypedSector | null): void =>
    form.reset({ ...form.getValues(), values: { ...values, [id]: terms } }, { keepDefaultValues: true });
  const without = settings.filter(({ id }) => !values[id]);

  return (
    <>
      {settings.map((setting) => {
        const terms = values[setting.id];
        const props = { control, setting };
        if (terms) {
          return (
            <SectorCard
              key={setting.id}
              {...props}
              terms={terms}
              onChange={(next) => change(setting.id, next)}
            />
          );
        }
        return (
          differsFromDefault(setting, null) && (
            <Card key={setting.id} title={t('rules.sector.removed', { name: setting.label(t) })}>
              <EditedMark {...props} />
            </Card>
          )
        );
      })}
      {without.length > 0 && (
        <FieldFrame label={t('rules.sector.add')}>
          <Select
            label={t('rules.sector.add')}
            value=""
            options={without.map((setting) => ({ value: setting.id, label: setting.label(t) }))}
            onChange={(id) => change(id, NO_TERMS)}
          />
        </FieldFrame>
      )}
    </>
  );
}
