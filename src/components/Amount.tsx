import type { ReactElement } from 'react';
import { Platform, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { browserFontScale, pageWidth, textScale, useViewport, type TextVariant } from '../theme';
import { naira, type MoneyLike } from '../utils/money';
import { figureWidth } from './figureWidth';
import { Text, type Ink } from './Text';

export { figureWidth };

/** What a page's and a card's padding leave out of the window's width. */
const MARGINS = 72;

/** How much of its size a figure keeps, with the reader's text size counted in, and the width that it then takes. */
export function useFigureFit(
  text: string,
  variant: TextVariant,
  beside = 0,
): { scale: number; width: number } {
  const { width: windowWidth, fontScale } = useViewport();
  const wanted = figureWidth(text, variant) * fontScale;
  const width = Math.min(wanted, Math.min(windowWidth, pageWidth.form) - MARGINS - beside);
  return { scale: width / wanted, width };
}

export interface AmountProps {
  value: MoneyLike;
  variant?: TextVariant;
  tone?: Ink;
  /** Puts a plus before an amount above nil. */
  signed?: boolean;
  /** The px that icons or buttons take on the same line. */
  beside?: number;
  /** Sets it smaller than its variant. */
  scale?: number;
  style?: StyleProp<TextStyle>;
}

/** A naira figure. It is never cut short or broken: where the window is too narrow, it is set smaller. */
export function Amount({
  value,
  variant = 'strong',
  tone = 'ink',
  signed,
  beside,
  scale: most = 1,
  style,
}: AmountProps): ReactElement {
  const written = naira(value);
  const text = signed && /^₦.*[1-9]/.test(written) ? `+${written}` : written;
  const scale = Math.min(most, useFigureFit(text, variant, beside).scale);
  return (
    <Text
      variant={variant}
      tone={tone}
      maxFontSizeMultiplier={0}
      {...onOneLine}
      style={[
        styles.figure,
        scale < 1 && { fontSize: textScale[variant].fontSize * scale * browserFontScale },
        style,
      ]}
    >
      {text}
    </Text>
  );
}

const onOneLine = Platform.OS === 'web' ? {} : { numberOfLines: 1, adjustsFontSizeToFit: true };

const styles = StyleSheet.create({
  figure: {
    fontVariant: ['tabular-nums'],
    flexShrink: 0,
    ...Platform.select({ web: { whiteSpace: 'nowrap' } as TextStyle }),
  },
});
