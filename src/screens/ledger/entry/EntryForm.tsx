import { type ReactElement, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { FormScreen, IconButton, Screen, useNav } from '../../../components';
import { useActiveYear, useBooks, useCatchUp, useChooseYear, useDevice, useToast } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { saveEntry } from '../../../services/books/entries';
import type { EntryChoices } from '../../../services/books/entryForm';
import { countMilestone } from '../../../services/books/milestones';
import { entryAdded } from '../../../store/ledgerFilters';
import type { TransactionInput } from '../../../types/transaction';
import { dayText } from '../../../utils/dates';
import { useDeleteEntries } from '../useEntryChanges';
import { CapexFields, DisposalFields } from './AssetFields';
import { FiguresSummary } from './FiguresSummary';
import { MainFields } from './MainFields';
import { MoreFields } from './MoreFields';
import { type Start, useEntryForm } from './useEntryForm';
import { VatFields } from './VatFields';
import { WhtFields } from './WhtFields';

interface EntryFormProps {
  start: Start;
  choices: EntryChoices;
  /** Another screen opened the form, and is still looking at its own year. */
  staysInYear: boolean;
  onAnother: (saved: TransactionInput) => void;
}

export function EntryForm({ start, choices, staysInYear, onAnother }: EntryFormProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const device = useDevice();
  const catchUp = useCatchUp();
  const toast = useToast();
  const dispatch = useDispatch();
  const activeYear = useActiveYear();
  const chooseYear = useChooseYear();
  const remove = useDeleteEntries();
  const [deleted, setDeleted] = useState(false);
  const { form, fields } = useEntryForm(start, choices);
  const { id, draft } = fields;
  const before = start.opened?.entry;

  /** Gives the id of the asset that it added to the register, if any. */
  async function store(input: TransactionInput): Promise<string | null> {
    const { entry, newAssetId } = await saveEntry(books, id, input);
    const { date, fiscalYearId } = entry;
    toast(t('entry.saved', { date }));
    // The form stays until the ledger beneath it shows the change.
    await catchUp();
    if (!staysInYear && fiscalYearId !== before?.fiscalYearId) {
      if (fiscalYearId !== activeYear.id) chooseYear(fiscalYearId);
      dispatch(entryAdded({ id, date, fiscalYearId }));
    }
    void countMilestone(books, device);
    return newAssetId;
  }

  async function saveAndLeave(input: TransactionInput): Promise<void> {
    const assetId = await store(input);
    if (!nav.isFocused()) return;
    if (assetId === null) nav.goBack();
    else nav.replace('Asset', { id: assetId });
  }

  async function saveAndAddAnother(input: TransactionInput): Promise<void> {
    const assetId = await store(input);
    onAnother(input);
    if (assetId !== null) nav.navigate('Asset', { id: assetId });
  }

  // The form goes first, so that leaving does not ask about changes to an entry that is no longer there.
  useEffect(() => {
    if (deleted) nav.goBack();
  }, [deleted, nav]);
  if (deleted) return <Screen width="form" />;

  const actions = before && (
    <>
      <IconButton
        icon="copy"
        label={t('ledger.duplicate')}
        onPress={() => nav.replace('Entry', { copyOf: id })}
      />
      <IconButton
        icon="trash-2"
        tone="danger"
        label={t('common.delete')}
        onPress={async () => setDeleted(await remove([id]))}
      />
    </>
  );

  return (
    <FormScreen
      title={t(before ? 'entry.editTitle' : 'entry.newTitle')}
      subtitle={dayText(draft.date)}
      actions={actions}
      form={form}
      onSave={saveAndLeave}
      otherSave={before ? undefined : { label: t('entry.saveAndAdd'), onSave: saveAndAddAnother }}
      summary={<FiguresSummary draft={draft} />}
    >
      <MainFields {...fields} />
      {draft.kind === 'capex' && (
        <CapexFields {...fields} asset={before?.type === 'capex' ? start.opened?.asset : null} />
      )}
      {draft.kind === 'disposal' && <DisposalFields {...fields} />}
      {!draft.input.scrapped && (
        <>
          <VatFields {...fields} />
          <WhtFields {...fields} />
        </>
      )}
      <MoreFields {...fields} />
    </FormScreen>
  );
}
