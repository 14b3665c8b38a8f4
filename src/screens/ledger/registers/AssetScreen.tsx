import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  Card,
  DateField,
  EmptyState,
  FormScreen,
  Notice,
  QueryView,
  Screen,
  type ScreenProps,
  SelectField,
  SwitchField,
  TextField,
  typedAmountOf,
  useNav,
  useSchemaForm,
} from '../../../components';
import { useBooks, useBooksQuery, useProfile } from '../../../contexts';
import { assetClassName } from '../../../domain/assets';
import { assetClassesFor } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import {
  type AssetChoices,
  type AssetFromCapex,
  loadAssetChoices,
} from '../../../services/books/assetRegister';
import { saveAsset } from '../../../services/books/assets';
import { type Asset, assetForm, type AssetInput } from '../../../types/asset';
import { dayText, isDay } from '../../../utils/dates';
import { groupedAmount, naira } from '../../../utils/money';
import { AssetActions } from './AssetActions';

const inputOf = (asset: Asset | AssetFromCapex): AssetInput => ({
  name: asset.name,
  assetClass: asset.assetClass,
  cost: typedAmountOf(asset.cost),
  acquiredOn: asset.acquiredOn,
  sourceTransactionId: asset.sourceTransactionId ?? '',
  earnsAllowance: asset.earnsAllowance,
  openingWdv: asset.openingWdv === null ? '' : groupedAmount(asset.openingWdv),
  yearsClaimed: String(asset.yearsClaimed),
});

const BLANK: AssetInput = {
  name: '',
  assetClass: '',
  cost: '',
  acquiredOn: '',
  sourceTransactionId: '',
  earnsAllowance: true,
  openingWdv: '',
  yearsClaimed: '0',
};

interface AssetFormProps extends AssetChoices {
  sourceId?: string;
  onDeleted: () => void;
}

function AssetForm({ asset, sources, sourceId, onDeleted }: AssetFormProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const profile = useProfile();
  const [id] = useState(() => asset?.id ?? books.newId());
  const sourceWithId = (entryId?: string): AssetFromCapex | undefined =>
    sources.find((source) => source.sourceTransactionId === entryId);
  const start = asset ?? sourceWithId(sourceId);
  const form = useSchemaForm(assetForm, start ? inputOf(start) : BLANK);
  const { control } = form;

  // Editing the purchase from here changes the asset, and a stale form would undo that when saved.
  useEffect(() => {
    if (asset) form.reset(inputOf(asset), { keepDirtyValues: true });
  }, [asset, form]);

  const acquiredOn = useWatch({ control, name: 'acquiredOn' });
  const began = profile.years[0]?.startDate ?? '';
  const isOlder = isDay(acquiredOn) && acquiredOn < began;
  const locked = profile.years.some(
    (year) => year.status === 'closed' && asset !== null && asset.acquiredOn <= year.endDate,
  );
  const fixed = { control, disabled: locked };

  const classes = Object.entries(
    assetClassesFor(profile, isDay(acquiredOn) ? acquiredOn : books.today()),
  ).map(([value, rate]) => ({
    value,
    label: assetClassName(value, t),
    hint: rate === '0' ? t('assets.noAllowance') : t('assets.classRate', { rate }),
  }));
  const sourceOptions = sources.map((source) => ({
    value: source.sourceTransactionId,
    label: source.name,
    hint: `${dayText(source.acquiredOn)} · ${naira(source.cost)}`,
  }));
  const takeSource = (entryId: string): void => {
    const source = sourceWithId(entryId);
    if (!source) return;
    const { name, cost, earnsAllowance } = inputOf(source);
    const typed = form.getValues();
    const taken = {
      name: typed.name || name,
      cost: typed.cost || cost,
      acquiredOn: source.acquiredOn,
      earnsAllowance,
    };
    form.reset({ ...typed, ...taken }, { keepDefaultValues: true });
  };

  const save = async (values: AssetInput): Promise<void> => {
    await saveAsset(books, id, values);
    nav.goBack();
  };

  return (
    <FormScreen title={t(asset ? 'assets.form.edit' : 'assets.form.new')} form={form} onSave={save}>
      {locked && <Notice icon="lock" text={t('assets.form.locked')} />}
      <Card>
        <TextField control={control} name="name" label={t('assets.name')} />
        <SelectField {...fixed} name="assetClass" label={t('assets.class')} options={classes} />
        <AmountField {...fixed} name="cost" label={t('assets.cost')} hint={t('assets.form.costHint')} />
        <DateField
          {...fixed}
          name="acquiredOn"
          label={t('assets.acquired')}
          hint={t('assets.form.acquiredHint', { date: began })}
        />
        {!isOlder && (
          <SelectField
            {...fixed}
            optional
            name="sourceTransactionId"
            label={t('assets.form.source')}
            hint={t('assets.form.sourceHint')}
            options={[{ value: '', label: t('common.none') }, ...sourceOptions]}
            onPicked={takeSource}
          />
        )}
        <SwitchField
          {...fixed}
          name="earnsAllowance"
          label={t('assets.form.earns')}
          hint={t('assets.form.earnsHint')}
        />
      </Card>
      {isOlder && (
        <Card title={t('assets.form.older')}>
          <AmountField
            {...fixed}
            name="openingWdv"
            placeholder=""
            label={t('assets.form.openingWdv', { date: began })}
            hint={t('assets.form.openingWdvHint')}
          />
          <TextField
            {...fixed}
            name="yearsClaimed"
            inputMode="numeric"
            label={t('assets.form.yearsClaimed')}
          />
        </Card>
      )}
      {asset && <AssetActions asset={asset} locked={locked} onDeleted={onDeleted} />}
    </FormScreen>
  );
}

export function AssetScreen({ route }: ScreenProps<'Asset'>): ReactElement {
  const t = useT();
  const { id, sourceTransactionId } = route.params ?? {};
  const query = useBooksQuery([id, sourceTransactionId], (books) =>
    loadAssetChoices(books, { id, sourceTransactionId }),
  );
  const { data } = query;

  // The form is taken away before leaving, so that nobody is asked about unsaved changes to a deleted asset.
  const nav = useNav();
  const [deleted, setDeleted] = useState(false);
  useEffect(() => {
    if (deleted) nav.goBack();
  }, [deleted, nav]);

  if (data && !deleted && !query.isPlaceholderData && (id === undefined || data.asset)) {
    return <AssetForm {...data} sourceId={sourceTransactionId} onDeleted={() => setDeleted(true)} />;
  }
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <EmptyState icon="truck" title={t('assets.form.gone')} />}</QueryView>
    </Screen>
  );
}
