import type { ReactElement } from 'react';
import {
  AmountField,
  Card,
  FormScreen,
  Notice,
  QueryView,
  Screen,
  SwitchField,
  typedAmountOf,
  useNav,
  useSchemaForm,
} from '../../components';
import { useBooks, useBooksQuery, useProfile, useToast } from '../../contexts';
import { useT } from '../../i18n/useT';
import { loadOpeningBalances, saveOpeningBalances } from '../../services/books/company';
import { openingForm, type OpeningInput } from '../../types/company';

const BROUGHT_FORWARD = ['loss', 'unusedAllowances', 'capitalLoss', 'vatCredit', 'whtCredit'] as const;

function OpeningForm({ saved }: { saved: OpeningInput }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const [firstYear] = useProfile().years;
  const closed = firstYear?.status === 'closed';
  const { overdrawn, ...amounts } = saved;
  const typed = Object.entries(amounts).map(([name, amount]) => [name, typedAmountOf(amount)]);
  const form = useSchemaForm(openingForm, { ...(Object.fromEntries(typed) as typeof amounts), overdrawn });
  const shared = { control: form.control, disabled: closed };

  const save = async (values: OpeningInput): Promise<void> => {
    await saveOpeningBalances(books, values);
    toast(t('settings.opening.saved'));
    nav.goBack();
  };

  return (
    <FormScreen form={form} onSave={save} readOnly={closed}>
      {firstYear && <Notice text={t('settings.opening.intro', { date: firstYear.startDate })} />}
      {closed && (
        <Notice
          tone="warning"
          text={t('settings.opening.closed', { year: firstYear.label })}
          action={{ label: t('settings.links.years'), onPress: () => nav.navigate('Years') }}
        />
      )}
      <Card title={t('settings.opening.held')} icon="credit-card">
        <AmountField
          {...shared}
          name="cash"
          label={t('settings.opening.cash')}
          hint={t('settings.opening.cashHint')}
        />
        <SwitchField {...shared} name="overdrawn" label={t('settings.opening.overdrawn')} />
        <AmountField
          {...shared}
          name="stock"
          label={t('settings.opening.stock')}
          hint={t('settings.opening.stockHint')}
        />
      </Card>
      <Card
        title={t('settings.opening.tax')}
        subtitle={t('settings.opening.taxHint')}
        icon="corner-down-right"
        tone="accent"
      >
        {BROUGHT_FORWARD.map((name) => (
          <AmountField {...shared} key={name} name={name} label={t(`settings.opening.${name}`)} />
        ))}
      </Card>
    </FormScreen>
  );
}

export function OpeningBalancesScreen(): ReactElement {
  const query = useBooksQuery([], loadOpeningBalances, { once: true });
  if (query.data) return <OpeningForm saved={query.data} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
