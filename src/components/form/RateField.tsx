import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { space } from '../../theme';
import { Text } from '../Text';
import { TypedField } from './TextField';
import { useField, type FieldProps } from './useField';

/** A percentage, held as typed. */
export function RateField<Values extends FieldValues>(
  props: FieldProps<Values> & { placeholder?: string },
): ReactElement {
  return (
    <TypedField
      field={useField(props)}
      disabled={props.disabled}
      placeholder={props.placeholder ?? '0'}
      keyboardType="decimal-pad"
      after={
        <Text aria-hidden variant="strong" tone="muted" style={{ paddingRight: space.md }}>
          %
        </Text>
      }
    />
  );
}
