import { useId, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { InputBox, type InputBoxProps } from '../InputBox';
import { FieldFrame } from './FieldFrame';
import { useField, type BoundField, type FieldProps } from './useField';

export const textOf = (value: unknown): string =>
  value === null || value === undefined ? '' : String(value);

interface TypedFieldProps extends InputBoxProps {
  field: BoundField<TextInput>;
  /** Takes the place of the field's own hint. */
  hint?: string;
  disabled?: boolean;
}

/** The frame and box that every typed field shares. */
export function TypedField({ field, hint, disabled, ...input }: TypedFieldProps): ReactElement {
  const { frame } = field;
  const noteId = useId();
  const note = frame.fault ?? hint ?? frame.hint;
  const described = { 'aria-invalid': Boolean(frame.fault), 'aria-describedby': note ? noteId : undefined };
  return (
    <FieldFrame {...frame} hint={hint ?? frame.hint} noteId={noteId}>
      <InputBox
        ref={field.inputRef}
        aria-label={frame.label}
        accessibilityHint={note}
        {...described}
        faulty={Boolean(frame.fault)}
        readOnly={disabled}
        value={textOf(field.value)}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={input.multiline ? undefined : field.onEnter}
        {...input}
      />
    </FieldFrame>
  );
}

type Typing = Pick<
  InputBoxProps,
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'inputMode'
  | 'secureTextEntry'
>;

/** Free text. */
export function TextField<Values extends FieldValues>(props: FieldProps<Values> & Typing): ReactElement {
  const { control, name, label, hint, optional, ...input } = props;
  return <TypedField field={useField(props)} {...input} />;
}
