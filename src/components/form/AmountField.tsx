import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDevice, useToast } from '../../contexts';
import { useT } from '../../i18n/useT';
import { IconButton } from '../Button';
import { mostScaleFor } from '../figureWidth';
import { Text } from '../Text';
import { textOf, TypedField } from './TextField';
import { useField, type FieldProps } from './useField';

interface AmountFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
  autoFocus?: boolean;
  placeholder?: string;
}

/** The margins, the ₦ sign and the paste button. */
const AROUND_DIGITS = 165;

/** Large text shrinks as an amount grows, so that all of it stays in its box. */
export const mostScaleWhileTyping = (text: string): number => mostScaleFor([text], 'heading', AROUND_DIGITS);

/** Naira. The form holds exactly what was typed or pasted; the schema reads it. */
export function AmountField<Values extends FieldValues>(props: AmountFieldProps<Values>): ReactElement {
  const { label, signed, disabled, autoFocus, placeholder = '0.00' } = props;
  const t = useT();
  const toast = useToast();
  const { clipboard } = useDevice();
  const field = useField(props);
  const text = textOf(field.value);

  const paste = async (): Promise<void> => {
    const copied = (await clipboard.read()).trim();
    if (copied === '') toast(t('common.nothingToPaste'));
    else field.onChange(copied);
  };

  return (
    <TypedField
      field={field}
      hint={text.includes('$') ? t('common.dollarIsNaira') : undefined}
      disabled={disabled}
      autoFocus={autoFocus}
      placeholder={placeholder}
      maxFontSizeMultiplier={mostScaleWhileTyping(text)}
      autoCorrect={false}
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      before={
        !text.includes('₦') && (
          <Text aria-hidden variant="strong" tone="muted">
            ₦
          </Text>
        )
      }
      after={
        !disabled && (
          <IconButton
            icon="clipboard"
            tone="muted"
            label={t('common.pasteInto', { label })}
            onPress={paste}
            tabIndex={Platform.OS === 'web' ? -1 : undefined}
          />
        )
      }
    />
  );
}
