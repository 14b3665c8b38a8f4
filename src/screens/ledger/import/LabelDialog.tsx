import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Button,
  Card,
  ChoiceField,
  FigureRow,
  Fold,
  FormDialog,
  Notice,
  RateField,
  SelectField,
  SwitchField,
  Text,
  useSchemaForm,
} from '../../../components';
import { useBooksQuery, useProfile } from '../../../contexts';
import {
  canBeDisallowed,
  carriesWht,
  isRefund,
  isSale,
  entryKindOf,
} from '../../../domain/ledger/categories';
import { usualVatStatus } from '../../../domain/ledger/entryDefaults';
import { takesVat } from '../../../domain/ledger/entryFigures';
import { whtAuthorityFor, whtToDeduct, whtToSuffer } from '../../../domain/ledger/whtAdvice';
import { rulesOn } from '../../../domain/rules/versions';
import { vatRegisteredOn } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { loadCounterparties } from '../../../services/books/counterparties';
import { labelFor, sumsUnder } from '../../../services/import/bankEntries';
import type { LineSet } from '../../../services/import/plan';
import { parseForm } from '../../../types/fields';
import { type Label, labelForm, labelInputOf } from '../../../types/import';
import { WHT_KINDS, type WhtKind } from '../../../types/rules';
import { WHT_AUTHORITIES } from '../../../types/transaction';
import { dayText } from '../../../utils/dates';
import { amountOfKobo } from '../../../utils/money';
import { categoryOptions, vatStatusOptions } from '../options';

interface LabelDialogProps {
  set: LineSet;
  onApply: (label: Label) => void;
  onSplit: () => void;
  onClose: () => void;
}

const LINES_SHOWN = 5;

/** Gives a set of bank lines a category, VAT and WHT, and shows the value that is worked back from their cash. */
export function LabelDialog({ set, onApply, onSplit, onClose }: LabelDialogProps): ReactElement {
  const t = useT();
  const profile = useProfile();
  const parties = useBooksQuery([], loadCounterparties).data ?? [];
  const { type, lines } = set;
  const form = useSchemaForm(labelForm, labelInputOf(set.suggestion?.label ?? set.label));
  const { control } = form;
  const typed = labelForm.safeParse(useWatch({ control })).data;
  const [categoryId, vatStatus, whtRate] = useWatch({ control, name: ['category', 'vatStatus', 'whtRate'] });

  const date = (lines.at(-1) ?? lines[0]).day;
  const category = profile.categories.get(categoryId);
  const kind = entryKindOf(type, category);
  const sums = typed && category && sumsUnder(typed, lines, profile);
  const authorities = WHT_AUTHORITIES.map((value) => ({ value, label: t(`entry.wht.authorities.${value}`) }));
  const hasAuthority =
    categoryId === 'wht-paid' || (type === 'expense' && carriesWht(kind) && whtRate !== '');

  function suggestWht(whtKind: WhtKind | ''): void {
    if (whtKind === '') return form.setValue('whtRate', '');
    const { rules } = rulesOn(profile.ruleVersions, date);
    const party = parties.find(({ name }) => name === form.getValues('counterparty'));
    const { rate } =
      type === 'income' ? whtToSuffer(rules, whtKind, profile.company) : whtToDeduct(rules, whtKind, party);
    form.setValue('whtRate', rate ?? '');
    form.setValue('whtAuthority', whtAuthorityFor(party));
  }

  return (
    <FormDialog
      title={t('importing.label.title', { count: lines.length })}
      form={form}
      saveLabel={t('importing.label.apply')}
      onSave={async (input) => onApply(labelFor(parseForm(labelForm, input), lines, profile))}
      onClose={onClose}
    >
      <Fold
        title={lines[0].description.slice(0, 120) || t('importing.sets.noWords')}
        summary={t('importing.label.see', { count: lines.length })}
      >
        {lines.slice(0, LINES_SHOWN).map(({ sheet, row, day, description, cash }) => (
          <FigureRow
            key={`${sheet}/${row}`}
            label={dayText(day)}
            note={description}
            amount={amountOfKobo(cash)}
          />
        ))}
        {lines.length > LINES_SHOWN && (
          <Text variant="small">{t('importing.label.others', { more: lines.length - LINES_SHOWN })}</Text>
        )}
        {lines.length > 1 && (
          <Button
            kind="secondary"
            label={t('importing.label.split')}
            onPress={() => (onSplit(), onClose())}
          />
        )}
      </Fold>
      <SelectField
        control={control}
        name="category"
        label={t('entry.category')}
        hint={category && t(`lists.treatmentHints.${category.treatment}`)}
        options={[
          { value: '', label: t('importing.sets.none') },
          ...categoryOptions(profile.categories, type, t).filter(
            ({ value }) => profile.categories.get(value)?.treatment !== 'depreciation',
          ),
        ]}
        onPicked={(id) => form.setValue('vatStatus', usualVatStatus({ type, category: id, date }, profile))}
      />
      {set.invoice && (
        <Notice
          tone="warning"
          text={t('importing.label.part', { date: set.invoice.day, title: set.invoice.title.slice(0, 120) })}
        />
      )}
      {categoryId === 'wages' && <Notice tone="warning" text={t('importing.label.wages')} />}
      {takesVat({ kind, vatRegistered: vatRegisteredOn(profile.company, date) }) && (
        <ChoiceField
          control={control}
          name="vatStatus"
          label={t('entry.vat.status')}
          options={vatStatusOptions(t)}
        />
      )}
      <SelectField
        control={control}
        name="counterparty"
        label={t('entry.counterparty')}
        optional
        options={[
          { value: '', label: t('entry.nobody') },
          ...parties.map(({ name }) => ({ value: name, label: name })),
        ]}
        onAdd={(name) => name}
      />
      {carriesWht(kind) && (
        <Fold title={t('importing.label.more')} startOpen={whtRate !== ''}>
          <SelectField
            control={control}
            name="whtKind"
            label={t('entry.wht.kind')}
            hint={t('entry.wht.kindHint')}
            options={[
              { value: '' as const, label: t('common.none') },
              ...WHT_KINDS.map((value) => ({ value, label: t(`rules.whtKinds.${value}`) })),
            ]}
            onPicked={suggestWht}
          />
          <RateField control={control} name="whtRate" label={t('entry.wht.rate')} optional />
          {isSale(kind) && !isRefund(kind) && vatStatus === 'standard' && (
            <SwitchField
              control={control}
              name="vatWithheld"
              label={t('entry.vat.withheld')}
              hint={t('entry.vat.withheldHint')}
            />
          )}
          {canBeDisallowed(kind) && (
            <SwitchField
              control={control}
              name="deductible"
              label={t('entry.deductible')}
              hint={t('entry.deductibleHint')}
            />
          )}
        </Fold>
      )}
      {hasAuthority && (
        <ChoiceField
          control={control}
          name="whtAuthority"
          label={t('entry.wht.authority')}
          options={authorities}
        />
      )}
      {sums && (
        <Card gap="none" testID="worked-back">
          <FigureRow label={t('entry.figures.value')} amount={sums.amount} />
          <FigureRow label={t('entry.figures.vat')} amount={sums.vatAmount} />
          <FigureRow label={t('entry.figures.wht')} amount={sums.whtAmount} />
          <FigureRow
            kind="total"
            label={t('importing.label.cash')}
            amount={amountOfKobo(set.cash).replace('-', '')}
          />
        </Card>
      )}
    </FormDialog>
  );
}
