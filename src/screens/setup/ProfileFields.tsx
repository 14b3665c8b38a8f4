import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import {
  AmountField,
  Card,
  ChoiceField,
  Columns,
  DateField,
  Fold,
  SelectField,
  SwitchField,
  TextField,
} from '../../components';
import { useT } from '../../i18n/useT';
import { ENTITY_TYPES, SECTORS, type ProfileInput } from '../../types/company';

/** The parts of the company profile, which first run and Settings share. */
interface PartProps {
  control: Control<ProfileInput>;
}

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: String(index + 1),
  label: format(new Date(2026, index), 'MMMM'),
}));

export function BusinessCard({ control }: PartProps): ReactElement {
  const t = useT();
  const [entityType, sector] = useWatch({ control, name: ['entityType', 'sector'] });
  const isFarm = entityType === 'company' && sector === 'agriculture';
  return (
    <Card title={t('setup.business')} icon="briefcase">
      <ChoiceField
        control={control}
        name="entityType"
        label={t('setup.entityType')}
        hint={t(`setup.entityHints.${entityType}`)}
        options={ENTITY_TYPES.map((value) => ({ value, label: t(`setup.entityTypes.${value}`) }))}
      />
      <TextField
        control={control}
        name="name"
        label={t('setup.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        control={control}
        name="sector"
        label={t('setup.sector')}
        options={SECTORS.map((value) => ({ value, label: t(`setup.sectors.${value}`) }))}
      />
      <Columns min={240}>
        <TextField
          control={control}
          name="taxId"
          label={t('setup.taxId')}
          hint={t('setup.taxIdHint')}
          autoCorrect={false}
          optional
        />
        <DateField
          control={control}
          name="businessStartedOn"
          label={t('setup.startedOn')}
          hint={t(isFarm ? 'setup.startedOnFarmHint' : 'setup.startedOnHint')}
          optional
        />
      </Columns>
    </Card>
  );
}

export function YearStartField({
  control,
  onPicked,
}: PartProps & { onPicked?: (month: string) => void }): ReactElement {
  const t = useT();
  return (
    <SelectField
      control={control}
      name="fyStartMonth"
      label={t('setup.fyStartMonth')}
      options={MONTHS}
      onPicked={onPicked}
    />
  );
}

export function SizeCard({ control }: PartProps): ReactElement {
  const t = useT();
  const { address, etrInScope } = useWatch({ control });
  return (
    <Card title={t('setup.size')} subtitle={t('setup.sizeHint')} icon="bar-chart-2" tone="success">
      <Columns min={240}>
        <AmountField
          control={control}
          name="turnoverEstimate"
          label={t('setup.turnover')}
          hint={t('setup.turnoverHint')}
          optional
        />
        <AmountField
          control={control}
          name="fixedAssetsTotal"
          label={t('setup.fixedAssets')}
          hint={t('setup.fixedAssetsHint')}
          optional
        />
      </Columns>
      <Fold title={t('setup.more')} startOpen={Boolean(address) || etrInScope}>
        <TextField control={control} name="address" label={t('setup.address')} multiline optional />
        <SwitchField
          control={control}
          name="etrInScope"
          label={t('setup.etrInScope')}
          hint={t('setup.etrInScopeHint')}
        />
      </Fold>
    </Card>
  );
}
