import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Segmented, type Segment } from '../Segmented';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Segment<Value>[];
  /** Called after the user picks, to set other fields. */
  onPicked?: (value: Value) => void;
}

/** One of two to four short options, all in view. */
export function ChoiceField<Values extends FieldValues, Value>(
  props: ChoiceFieldProps<Values, Value>,
): ReactElement {
  const { label, options, disabled, onPicked } = props;
  const field = useField(props);
  return (
    <FieldFrame {...field.frame}>
      <Segmented
        label={label}
        options={options}
        disabled={disabled}
        value={field.value as Value}
        onChange={(value) => {
          field.onChange(value);
          onPicked?.(value);
        }}
      />
    </FieldFrame>
  );
}
