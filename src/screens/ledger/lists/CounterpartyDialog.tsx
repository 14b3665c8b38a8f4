import { type ReactElement, useState } from 'react';
import {
  ChoiceField,
  FormDialog,
  SelectField,
  SwitchField,
  TextField,
  useSchemaForm,
} from '../../../components';
import { useBooks } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { saveCounterparty } from '../../../services/books/counterparties';
import {
  type Counterparty,
  counterpartyForm,
  type CounterpartyInput,
  PARTY_KINDS,
  partyNamed,
} from '../../../types/counterparty';
import { STATES } from '../../../types/states';

interface CounterpartyDialogProps {
  /** One with a blank id is only named so far. */
  party?: Counterparty;
  onSaved?: (party: Counterparty) => void;
  onClose: () => void;
}

export function CounterpartyDialog({
  party = partyNamed('', ''),
  onSaved,
  onClose,
}: CounterpartyDialogProps): ReactElement {
  const t = useT();
  const books = useBooks();
  const [id] = useState(() => party.id || books.newId());
  const form = useSchemaForm(counterpartyForm, {
    name: party.name,
    taxId: party.taxId ?? '',
    kind: party.kind ?? '',
    resident: party.resident,
    address: party.address,
    state: party.state ?? '',
  });
  const { control } = form;
  const save = async (input: CounterpartyInput): Promise<void> => {
    const saved = await saveCounterparty(books, id, input);
    onSaved?.(saved);
  };
  return (
    <FormDialog
      title={t(party.name ? 'lists.parties.edit' : 'lists.parties.add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('lists.name')}
        autoCapitalize="words"
        autoFocus={!party.name}
      />
      <ChoiceField
        control={control}
        name="kind"
        label={t('lists.parties.kind')}
        hint={t('lists.parties.kindHint')}
        options={PARTY_KINDS.map((value) => ({ value, label: t(`lists.parties.kinds.${value}`) }))}
      />
      <TextField
        control={control}
        name="taxId"
        label={t('lists.parties.taxId')}
        hint={t('lists.parties.taxIdHint')}
        optional
        autoCorrect={false}
      />
      <SwitchField control={control} name="resident" label={t('lists.parties.resident')} />
      <TextField control={control} name="address" label={t('lists.parties.address')} optional />
      <SelectField
        control={control}
        name="state"
        label={t('lists.parties.state')}
        optional
        options={[
          { value: '', label: t('common.none') },
          ...STATES.map((value) => ({ value, label: value })),
        ]}
      />
    </FormDialog>
  );
}
