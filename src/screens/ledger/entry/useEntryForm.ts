import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components';
import { useBooks, useFeedback, useProfile } from '../../../contexts';
import {
  changesAfter,
  type Draft,
  draftOf,
  type EntryField,
  rememberedFrom,
} from '../../../domain/ledger/entryDraft';
import { foldText } from '../../../domain/ledger/searchText';
import { whtAuthorityFor } from '../../../domain/ledger/whtAdvice';
import { type EntryChoices, loadLastEntryWith, type OpenedEntry } from '../../../services/books/entryForm';
import { type Counterparty, partyNamed } from '../../../types/counterparty';
import { transactionForm, type TransactionInput } from '../../../types/transaction';

export interface Start {
  input: TransactionInput;
  /** Fields that no default may replace. */
  chosen: readonly EntryField[];
  /** Set when a stored entry is being edited. */
  opened?: OpenedEntry;
}

/** What each group of fields is given. */
export interface EntryFields {
  id: string;
  control: Control<TransactionInput>;
  draft: Draft;
  choices: EntryChoices;
  /** Sets a field as if the user had. */
  choose: (field: 'category', value: string) => void;
  /** Takes in an edit of the counterparty's own record. */
  partySaved: (party: Counterparty) => void;
}

function partyCalled(name: string, known: readonly Counterparty[]): Counterparty | undefined {
  if (name === '') return undefined;
  const folded = foldText(name);
  return (
    known.find((party) => party.name === name) ??
    known.find((party) => foldText(party.name) === folded) ??
    partyNamed('', name)
  );
}

/** The form's values, with each default following the fields that it depends on until the user overrules it. */
export function useEntryForm(
  start: Start,
  choices: EntryChoices,
): { form: UseFormReturn<TransactionInput>; fields: EntryFields } {
  const books = useBooks();
  const profile = useProfile();
  const { showFailure } = useFeedback();
  const form = useSchemaForm(transactionForm, start.input);
  const { opened } = start;
  const [id] = useState(() => opened?.entry.id ?? books.newId());
  const [chosen] = useState(() => new Set(start.chosen));

  const draftFor = (
    input: TransactionInput,
    party = partyCalled(input.counterparty, choices.counterparties),
  ): Draft =>
    draftOf(input, {
      profile,
      today: books.today(),
      before: opened?.entry,
      party,
      assetClass:
        input.type === 'capex'
          ? input.assetClass
          : choices.assetsForSale.find((asset) => asset.id === input.assetId)?.assetClass,
    });

  function apply(changes: Partial<TransactionInput>): void {
    for (const [field, value] of Object.entries(changes) as [EntryField, string | boolean][]) {
      if (form.getValues(field) === value) continue;
      form.setValue(field, value, { shouldDirty: true });
      form.clearErrors(field);
    }
  }

  async function recall({ party, input }: Draft): Promise<void> {
    if (opened || !party?.id) return;
    const last = await loadLastEntryWith(books, party.id, input.type);
    const now = form.getValues();
    if (last && now.counterparty === input.counterparty && now.type === input.type) {
      apply(rememberedFrom(last, draftFor(now), chosen));
    }
  }

  function follow(field: EntryField): void {
    chosen.add(field);
    if (field === 'type') chosen.delete('category');
    if (field === 'whtKind') chosen.delete('whtRate');
    const draft = draftFor(form.getValues());
    apply(changesAfter(field, draft, chosen));
    if (field === 'counterparty' || field === 'type') recall(draft).catch(showFailure);
  }

  const onChange = useEffectEvent(follow);
  useEffect(
    () =>
      form.watch((_values, { name, type }) => {
        if (type === 'change' && name) onChange(name);
      }).unsubscribe,
    [form],
  );

  const draft = draftFor(useWatch({ control: form.control }) as TransactionInput);
  const fields: EntryFields = {
    id,
    control: form.control,
    draft,
    choices,
    choose(field, value) {
      apply({ [field]: value });
      follow(field);
    },
    partySaved(party) {
      const keepsAuthority = whtAuthorityFor(party) === whtAuthorityFor(draft.party);
      const kept = new Set<EntryField>(keepsAuthority ? [...chosen, 'whtAuthority'] : chosen);
      apply({
        counterparty: party.name,
        ...changesAfter('counterparty', draftFor(form.getValues(), party), kept),
      });
    },
  };
  return { form, fields };
}
