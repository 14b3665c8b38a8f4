import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { useFeedback } from '../../contexts/feedback';
import type { Option } from '../OptionPicker';
import { Select } from '../Select';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  /** To allow no choice, include an option for it. */
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Offers to add the typed text. The field takes what this returns, unless that is undefined. */
  onAdd?: (text: string) => Value | undefined | Promise<Value | undefined>;
  /** Called after the user picks, to set other fields. */
  onPicked?: (value: Value) => void;
}

/** One of a list, which can be searched once it is long. */
export function SelectField<Values extends FieldValues, Value>(
  props: SelectFieldProps<Values, Value>,
): ReactElement {
  const { label, options, placeholder, disabled, onAdd, onPicked } = props;
  const { showFailure } = useFeedback();
  const field = useField<Values, View>(props);
  const take = (value: Value): void => {
    field.onChange(value);
    onPicked?.(value);
  };
  const add = async (text: string): Promise<void> => {
    const value = await onAdd?.(text);
    if (value !== undefined) take(value);
  };
  return (
    <FieldFrame {...field.frame}>
      <Select
        ref={field.inputRef}
        label={label}
        options={options}
        value={field.value as Value}
        onChange={take}
        onAdd={onAdd && ((text) => void add(text).catch(showFailure))}
        placeholder={placeholder}
        disabled={disabled}
        faulty={Boolean(field.frame.fault)}
      />
    </FieldFrame>
  );
}
