import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, usePalette, useViewport, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
  tone?: Tone;
}

const tonesInTurn: Tone[] = ['info', 'success', 'accent', 'warning'];

/** The row of tinted tiles that lead to other screens. Four fit across a phone; keep labels to a word or two. */
export function Shortcuts({ items }: { items: readonly Shortcut[] }): ReactElement {
  const palette = usePalette();
  const flexBasis = 72 * useViewport().fontScale;
  return (
    <Row wrap align="stretch">
      {items.map(({ label, icon, onPress, tone: chosen }, index) => {
        const tone = chosen ?? tonesInTurn[index % tonesInTurn.length] ?? 'info';
        const { tint, border } = palette[tone];
        return (
          <Touchable
            key={label}
            onPress={onPress}
            style={[styles.tile, { flexBasis, backgroundColor: tint, borderColor: border }]}
          >
            <Icon name={icon} tone={tone} />
            <Text variant="tag" tone={tone} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm - 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: corner.lg,
    borderWidth: 1,
  },
});
