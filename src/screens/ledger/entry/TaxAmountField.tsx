import { type ReactElement, useState } from 'react';
import { Text } from '../../../components';
import { mostScaleWhileTyping } from '../../../components/form/AmountField';
import { textOf, TypedField } from '../../../components/form/TextField';
import { type FieldProps, useField } from '../../../components/form/useField';
import type { TransactionInput } from '../../../types/transaction';
import { groupedAmount } from '../../../utils/money';

/** VAT or WHT. It shows what the rate gives, until the user types the invoice's own figure over it. */
export function TaxAmountField(
  props: FieldProps<TransactionInput> & { worked: string | undefined },
): ReactElement {
  const field = useField(props);
  const [emptied, setEmptied] = useState(false);
  const worked = props.worked === undefined ? '' : groupedAmount(props.worked);
  const shown = textOf(field.value) || (emptied ? '' : worked);
  return (
    <TypedField
      field={field}
      value={shown}
      maxFontSizeMultiplier={mostScaleWhileTyping(shown)}
      placeholder={worked || '0.00'}
      keyboardType="decimal-pad"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={(text) => {
        setEmptied(text === '');
        field.onChange(text);
      }}
      onBlur={() => {
        setEmptied(false);
        field.onBlur();
      }}
      before={
        <Text aria-hidden variant="strong" tone="muted">
          ₦
        </Text>
      }
    />
  );
}
