import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { corner, usePalette, type Tone } from '../theme';
import { inkColor, type Ink } from './Text';

/** The names at feathericons.com. */
export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

/** A line icon, hidden from screen readers. Its font is loaded at start-up, so it is drawn as plain text. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'muted', color }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, color: color ?? inkColor(palette, tone) }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </NativeText>
  );
});

/** An icon on a tinted tile, to lead a row, a card or an empty state. */
export function IconTile(props: { name: IconName; tone?: Tone; size?: number }): ReactElement {
  const { name, tone = 'info', size = 36 } = props;
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'feather', userSelect: 'none' },
  tile: { borderRadius: corner.md, alignItems: 'center', justifyContent: 'center' },
});
