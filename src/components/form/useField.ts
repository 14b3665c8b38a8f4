import { useContext, useEffect, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, type TextInput, type View } from 'react-native';
import { useT } from '../../i18n/useT';
import { readFault } from '../../types/message';
import { Unfold } from '../Fold';
import { FormScope } from './scope';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Says "Optional" beside the label. */
  optional?: boolean;
  disabled?: boolean;
}

export interface BoundField<Input> {
  value: unknown;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  /** Saves the form on a desktop. A phone's return key only puts the keyboard away. */
  onEnter: (() => void) | undefined;
  inputRef: RefObject<Input | null>;
  /** Spread on FieldFrame. */
  frame: { label: string; hint?: string; optional?: boolean; fault?: string; ref: RefObject<View | null> };
}

/** Binds a control to its form, so that it shows its fault and can be brought into view. */
export function useField<Values extends FieldValues, Input extends View | TextInput = TextInput>(
  props: FieldProps<Values>,
): BoundField<Input> {
  const { control, name, label, hint, optional } = props;
  const t = useT();
  const { field, fieldState } = useController({ control, name });
  const scope = useContext(FormScope);
  const unfold = useContext(Unfold);
  const boxRef = useRef<View>(null);
  const inputRef = useRef<Input>(null);
  const fields = scope?.fields;

  useEffect(() => {
    fields?.set(name, {
      box: () => boxRef.current,
      unfold: () => unfold?.(),
      focus: () => inputRef.current?.focus(),
    });
    return () => void fields?.delete(name);
  }, [fields, name, unfold]);

  const message = fieldState.error?.message ? readFault(fieldState.error.message) : undefined;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    onEnter: Platform.OS === 'web' ? scope?.submit : undefined,
    inputRef,
    frame: { label, hint, optional, fault: message && t(message.key, message.values), ref: boxRef },
  };
}
