import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, usePalette, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A word or two of status. Put it in a Row, or it fills the width. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { tint, border } = usePalette()[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint, borderColor: border }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
