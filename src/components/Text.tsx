import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  browserFontScale,
  textScale,
  themedStyles,
  type Palette,
  type TextVariant,
  type Tone,
} from '../theme';
import { mostScaleFor } from './figureWidth';

const TONES = ['neutral', 'info', 'success', 'warning', 'danger', 'accent'] as const satisfies Tone[];
const INKS = [...TONES, 'ink', 'muted', 'primary', 'onPrimary', 'onHeadline', 'onHeadlineMuted'] as const;
export type Ink = (typeof INKS)[number];

export function inkColor(palette: Palette, ink: Ink): string {
  const entry = palette[ink];
  return typeof entry === 'string' ? entry : entry.text;
}

// Sheets rather than inline styles, which the web build would have to translate each time any text is drawn.
const useInks = themedStyles((palette) =>
  Object.fromEntries(INKS.map((ink) => [ink, { color: inkColor(palette, ink) }])),
);
const aligned = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Announces the text as a heading of this level. */
  level?: 1 | 2 | 3;
}

const sizeOf = (variant: TextVariant, scale: number): TextStyle => ({
  fontSize: textScale[variant].fontSize * scale,
  lineHeight: textScale[variant].lineHeight * scale,
});

const variants = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textScale).map(([name, style]) => [
      name,
      { ...style, ...sizeOf(name as TextVariant, browserFontScale) },
    ]),
  ),
);

/** React Native's way of saying that text may grow without limit. */
const NO_LIMIT = 0;

function mostScaleOf(words: unknown, variant: TextVariant): number {
  const figures = typeof words === 'string' && words.includes('₦') && words.match(/₦[\d,.]*/g);
  return figures ? mostScaleFor(figures, variant) : NO_LIMIT;
}

/** All text. `small` and `overline` are muted unless given a tone. */
export function Text({ variant = 'body', tone, align, level, style, ...rest }: TextProps): ReactElement {
  const quiet = variant === 'small' || variant === 'overline';
  const inks = useInks();
  const most = rest.maxFontSizeMultiplier ?? mostScaleOf(rest.children, variant);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={most}
      style={[
        variants[variant],
        inks[tone ?? (quiet ? 'muted' : 'ink')],
        align && aligned[align],
        most !== NO_LIMIT && most < browserFontScale && sizeOf(variant, most),
        style,
      ]}
    />
  );
}
