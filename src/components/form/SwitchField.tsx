import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { View } from 'react-native';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

/** Yes or no. */
export function SwitchField<Values extends FieldValues>(
  props: FieldProps<Values> & { checkbox?: boolean; onPicked?: (value: boolean) => void },
): ReactElement {
  const { label, hint, disabled, checkbox, onPicked } = props;
  const field = useField<Values, View>(props);
  return (
    <FieldFrame ref={field.frame.ref} fault={field.frame.fault}>
      <SwitchRow
        ref={field.inputRef}
        label={label}
        hint={hint}
        disabled={disabled}
        checkbox={checkbox}
        value={field.value === true}
        onChange={(value) => {
          field.onChange(value);
          onPicked?.(value);
        }}
      />
    </FieldFrame>
  );
}
