import { useEffect, useRef, useState } from 'react';
import {
  get,
  useFormState,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { View } from 'react-native';
import { Declined } from '../../services/books/books';
import { fault, readFault, reasonFor, Refusal, type Message } from '../../types/message';
import type { FieldHandle } from './scope';
import { passesSchema } from './useSchemaForm';

export type Save<Values> = (values: Values) => unknown;

export interface Saving<Values> {
  fields: Map<string, FieldHandle>;
  run: (save: Save<Values>) => Promise<void>;
  /** True once a save has taken long enough to need a spinner. */
  busy: boolean;
  isRunning: () => boolean;
  /** Why the last save failed, where no field on screen can say so. */
  failure: Message | null;
  isDirty: boolean;
  /** False while saving, and from a save until the next change. */
  wouldLoseTyping: () => boolean;
}

const SPINNER_AFTER_MS = 150;

/** The first message in a tree of react-hook-form errors. */
function firstFault(errors: unknown): string | undefined {
  if (typeof errors !== 'object' || errors === null) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(firstFault).find(Boolean);
}

/** Checks and saves a form, once at a time, and leads the user to whatever stopped it. */
export function useSaving<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  scrollTo?: (box: View) => void,
): Saving<Values> {
  const [fields] = useState(() => new Map<string, FieldHandle>());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Message | null>(null);
  const [faulty, setFaulty] = useState<{ field: FieldHandle } | null>(null);
  const running = useRef(false);
  const saved = useRef(false);
  const submitted = useRef(false);
  const { isDirty } = useFormState({ control: form.control });

  useEffect(
    () =>
      form.watch((_values, { type }) => {
        if (type === 'change') saved.current = false;
      }).unsubscribe,
    [form],
  );

  // An effect, because a field can be reached only once its Fold has been drawn open.
  useEffect(() => {
    const box = faulty?.field.box();
    faulty?.field.focus();
    if (box) scrollTo?.(box);
  }, [faulty, scrollTo]);

  const leadTo = (handles: FieldHandle[]): void => {
    for (const handle of handles) handle.unfold();
    setFaulty(handles[0] ? { field: handles[0] } : null);
  };

  const showFaults = (errors: FieldErrors<Values>): void => {
    const shown = [...fields].filter(([name]) => firstFault(get(errors, name))).map(([, handle]) => handle);
    leadTo(shown);
    if (shown.length === 0) setFailure(readFault(firstFault(errors) ?? ''));
  };

  const showRefusal = (error: unknown): void => {
    if (error instanceof Declined) return;
    const reason = reasonFor(error);
    const name = error instanceof Refusal ? error.field : undefined;
    const handle = name === undefined ? undefined : fields.get(name);
    if (!handle) return setFailure(reason);
    form.setError(name as FieldPath<Values>, { message: fault(reason.key, reason.values) });
    leadTo([handle]);
  };

  // This draws every field twice, so a form that is right the first time is saved without it.
  // From then on, the form checks each field again as it is corrected.
  const submit = (onValid: Save<Values>): Promise<unknown> => {
    submitted.current = true;
    return form.handleSubmit(onValid, showFaults)();
  };

  const run = async (save: Save<Values>): Promise<void> => {
    if (running.current) return;
    running.current = true;
    const spinner = setTimeout(() => setBusy(true), SPINNER_AFTER_MS);
    setFailure(null);
    const store = async (values: Values): Promise<void> => {
      saved.current = (await save(values)) !== false;
    };
    try {
      await (!submitted.current && passesSchema(form) ? store(form.getValues()) : submit(store));
    } catch (error) {
      if (!submitted.current) await submit(() => undefined);
      showRefusal(error);
    } finally {
      running.current = false;
      clearTimeout(spinner);
      setBusy(false);
    }
  };

  return {
    fields,
    run,
    busy,
    isRunning: () => running.current,
    failure,
    isDirty,
    wouldLoseTyping: () => isDirty && !running.current && !saved.current,
  };
}
