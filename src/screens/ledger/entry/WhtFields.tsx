import { type ReactElement, useState } from 'react';
import {
  Card,
  ChoiceField,
  Columns,
  Fold,
  Notice,
  RateField,
  SelectField,
  SwitchField,
  Text,
} from '../../../components';
import { useBooksQuery } from '../../../contexts';
import { carriesWht, isMoneyIn } from '../../../domain/ledger/categories';
import { useT } from '../../../i18n/useT';
import { loadPurchasesFrom } from '../../../services/books/entryForm';
import { WHT_KINDS } from '../../../types/rules';
import { WHT_AUTHORITIES } from '../../../types/transaction';
import { monthOf } from '../../../utils/dates';
import { money, NIL_AMOUNT, toAmount } from '../../../utils/money';
import { CounterpartyDialog } from '../lists/CounterpartyDialog';
import { TaxAmountField } from './TaxAmountField';
import type { EntryFields } from './useEntryForm';

export function AuthorityField({ control }: EntryFields): ReactElement {
  const t = useT();
  return (
    <ChoiceField
      control={control}
      name="whtAuthority"
      label={t('entry.wht.authority')}
      hint={t('entry.wht.authorityHint')}
      options={WHT_AUTHORITIES.map((value) => ({ value, label: t(`entry.wht.authorities.${value}`) }))}
    />
  );
}

/** Why this rate is suggested, with a way to supply what is not known of the payee. */
function RateAdvice({ draft: { wht, party, input }, partySaved }: EntryFields): ReactElement | null {
  const t = useT();
  const [editing, setEditing] = useState(false);
  if (!wht) return null;
  const payee = t(`entry.wht.payees.${wht.payee}`);
  const payeeParty = isMoneyIn(input.type) ? undefined : party;
  const name = party?.name ?? '';
  const sentences = [
    wht.rate === null
      ? t('entry.wht.noRate', { payee })
      : t('entry.wht.suggested', { rate: wht.rate, payee }),
    wht.taxId === 'doubled' && t('entry.wht.doubled', { name }),
    wht.taxId === 'wouldDouble' && t('entry.wht.wouldDouble'),
    payeeParty?.kind === null && t('entry.wht.kindUnknown'),
  ];
  return (
    <>
      <Notice
        tone={wht.taxId === 'doubled' || wht.rate === null ? 'warning' : 'info'}
        text={sentences.filter(Boolean).join(' ')}
        action={payeeParty && { label: t('entry.wht.editParty'), onPress: () => setEditing(true) }}
      />
      {editing && <CounterpartyDialog party={party} onSaved={partySaved} onClose={() => setEditing(false)} />}
    </>
  );
}

/** Who need not deduct at all: an individual, or a small payer whose supplier has a tax ID. */
function PayerRelief({ id, draft }: EntryFields): ReactElement {
  const t = useT();
  const { party, figures, profile } = draft;
  const month = monthOf(draft.date);
  const partyId = party?.taxId ? party.id : null;
  const earlier = useBooksQuery([partyId, month], async (books) =>
    partyId === null ? null : loadPurchasesFrom(books, partyId, month, id),
  ).data;
  if (profile.company.entityType === 'individual')
    return <Text variant="small">{t('entry.wht.individuals')}</Text>;

  const limit = draft.rules.wht.smallPayerLimit;
  const total = earlier && money(earlier).plus(figures?.amount ?? NIL_AMOUNT);
  const standing =
    total &&
    t(total.lte(limit) ? 'entry.wht.withinLimit' : 'entry.wht.overLimit', { month, total: toAmount(total) });
  return (
    <Text variant="small">{[t('entry.wht.smallPayer', { limit }), standing].filter(Boolean).join(' ')}</Text>
  );
}

export function WhtFields(fields: EntryFields): ReactElement | null {
  const { control, draft } = fields;
  const { input, figures } = draft;
  const t = useT();
  if (!carriesWht(draft.kind)) return null;
  const side = isMoneyIn(input.type) ? 'in' : 'out';
  const hasWht = input.whtRate !== '' || input.whtAmount !== '';
  const rate = figures?.whtRate ?? '0';
  const kinds = WHT_KINDS.map((value) => ({ value, label: t(`rules.whtKinds.${value}`) }));
  return (
    <Card>
      <Fold
        title={t('entry.wht.title')}
        summary={
          figures && figures.whtAmount !== NIL_AMOUNT
            ? t(`entry.wht.applied.${side}`, { amount: figures.whtAmount })
            : t(`entry.wht.summary.${side}`)
        }
        startOpen={hasWht}
      >
        <SelectField
          control={control}
          name="whtKind"
          label={t('entry.wht.kind')}
          hint={t('entry.wht.kindHint')}
          options={[{ value: '', label: t('common.none') }, ...kinds]}
        />
        <RateAdvice {...fields} />
        <Columns min={240}>
          <RateField control={control} name="whtRate" label={t('entry.wht.rate')} />
          <TaxAmountField
            control={control}
            name="whtAmount"
            label={t('entry.wht.amount')}
            hint={
              rate === '0'
                ? undefined
                : t(input.whtAmount === '' ? 'entry.workedOut' : 'entry.typedOver', { rate })
            }
            worked={hasWht ? figures?.whtAmount : undefined}
          />
        </Columns>
        {hasWht && side === 'out' && <AuthorityField {...fields} />}
        {hasWht && side === 'in' && draft.kind !== 'dividend' && (
          <SwitchField
            control={control}
            name="whtNoteReceived"
            label={t('entry.wht.noteReceived')}
            hint={t('entry.wht.noteHint')}
          />
        )}
        {side === 'out' && <PayerRelief {...fields} />}
      </Fold>
    </Card>
  );
}
