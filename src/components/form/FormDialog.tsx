import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useT } from '../../i18n/useT';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { SaveFailure } from './SaveFailure';
import { FormScope } from './scope';
import { useDiscardQuestion } from './useDiscardQuestion';
import { usePageGuard } from './usePageGuard';
import { useSaving, type Save } from './useSaving';

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The dialog closes once this succeeds, unless it returns false. */
  onSave: Save<Values>;
  onClose: () => void;
  saveLabel?: string;
  children: ReactNode;
}

/** A form of a few fields in a dialog, which saves and fails as FormScreen does. Mount it only while it is open. */
export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactElement {
  const t = useT();
  const { title, form, onSave, onClose, saveLabel = t('common.save'), children } = props;
  const saving = useSaving(form);
  usePageGuard(saving);
  const askToDiscard = useDiscardQuestion();

  const submit = (): void =>
    void saving.run(async (values) => {
      const outcome = await onSave(values);
      if (outcome !== false) onClose();
      return outcome;
    });
  const leave = async (): Promise<void> => {
    if (saving.isRunning()) return;
    if (!saving.wouldLoseTyping() || (await askToDiscard())) onClose();
  };

  const buttons = (
    <>
      <Button grow kind="secondary" label={t('common.cancel')} onPress={() => void leave()} />
      <Button grow label={saveLabel} busy={saving.busy} onPress={submit} />
    </>
  );
  const failure = saving.failure && <SaveFailure failure={saving.failure} />;
  return (
    <Dialog title={title} onClose={() => void leave()} pinned={failure} actions={buttons}>
      <FormScope value={{ fields: saving.fields, submit }}>{children}</FormScope>
    </Dialog>
  );
}
