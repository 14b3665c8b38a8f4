import { type ReactElement, useState } from 'react';
import { EmptyState, QueryView, Screen, type ScreenProps } from '../../../components';
import { useActiveYear, useBooks, useBooksQuery, useProfile } from '../../../contexts';
import { carriesVat } from '../../../domain/ledger/categories';
import { lockOf } from '../../../domain/ledger/entry';
import { newEntryInput, usualDate } from '../../../domain/ledger/entryDefaults';
import type { EntryField } from '../../../domain/ledger/entryDraft';
import { inputOfCopy, inputOfEntry } from '../../../domain/ledger/entryInput';
import { kindOfEntry } from '../../../domain/ledger/totals';
import type { Profile } from '../../../domain/profile';
import { useT } from '../../../i18n/useT';
import { loadEntry, loadEntryChoices, type OpenedEntry } from '../../../services/books/entryForm';
import type { Transaction, TransactionInput } from '../../../types/transaction';
import { EntryForm } from './EntryForm';
import { LockedEntry } from './LockedEntry';
import type { Start } from './useEntryForm';

/** The fields of a stored entry that stay as they are when others are edited. */
function settledIn(entry: Transaction, { categories }: Profile): EntryField[] {
  const kind = kindOfEntry(entry, categories);
  return carriesVat(kind) ? ['category', 'vatStatus', 'whtRate'] : [];
}

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactElement {
  const { id, copyOf, prefill } = route.params ?? {};
  return (
    <Entry key={`${id}/${copyOf}/${JSON.stringify(prefill)}`} id={id} copyOf={copyOf} prefill={prefill} />
  );
}

function Entry({ id, copyOf, prefill }: NonNullable<ScreenProps<'Entry'>['route']['params']>): ReactElement {
  const t = useT();
  const books = useBooks();
  const profile = useProfile();
  const year = useActiveYear();
  // Each "save and add another" starts a fresh form, with the type and date of the last.
  const [next, setNext] = useState<{
    round: number;
    given: Pick<TransactionInput, 'type' | 'date' | 'includesVat'>;
  } | null>(null);
  const sourceId = id ?? copyOf;
  const source = useBooksQuery(
    [sourceId],
    async () => (sourceId === undefined ? null : loadEntry(books, sourceId)),
    { once: true },
  );
  const choices = useBooksQuery([id], () => loadEntryChoices(books, id));

  function startFrom(opened: OpenedEntry | null): Start {
    const date = usualDate(books.today(), year);
    if (next) return { input: newEntryInput(next.given, profile), chosen: [] };
    if (!opened) {
      return {
        input: newEntryInput({ date, ...prefill }, profile),
        chosen: Object.keys(prefill ?? {}) as EntryField[],
      };
    }
    const input = inputOfEntry(opened.entry, opened.counterparty, profile);
    const chosen = settledIn(opened.entry, profile);
    if (id !== undefined) return { input, chosen: [...chosen, 'taxPeriod'], opened };
    const assetClass = opened.asset?.assetClass ?? input.assetClass;
    return { input: { ...inputOfCopy(input, date, profile), assetClass }, chosen };
  }

  if (source.data === undefined || choices.data === undefined) {
    return (
      <Screen width="form">
        <QueryView<unknown> query={source.data === undefined ? source : choices}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (sourceId !== undefined && source.data === null) {
    return (
      <Screen width="form">
        <EmptyState icon="file-minus" title={t('entry.faults.gone')} />
      </Screen>
    );
  }
  if (id !== undefined && source.data && lockOf(source.data.entry, profile.years)) {
    return <LockedEntry opened={source.data} />;
  }
  return (
    <EntryForm
      key={next?.round}
      start={startFrom(source.data)}
      choices={choices.data}
      staysInYear={prefill !== undefined}
      onAnother={({ type, date, includesVat }) =>
        setNext({ round: (next?.round ?? 0) + 1, given: { type, date, includesVat } })
      }
    />
  );
}
