import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_SIZE, usePalette } from '../theme';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** A tick box, for agreeing or for picking several, in place of a switch. */
  checkbox?: boolean;
  ref?: Ref<View>;
}

/** A switch with its words, for use outside a form. The whole row is the control. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  checkbox,
  ref,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { onPrimary } = usePalette();
  return (
    <Touchable
      ref={ref}
      role={checkbox ? 'checkbox' : 'switch'}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {checkbox && (
        <View style={[styles.box, value && styles.ticked]}>
          {value && <Icon name="check" size={16} color={onPrimary} />}
        </View>
      )}
      <Stack grow gap="none">
        <Text variant="label" tone="neutral">
          {label}
        </Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Stack>
      {!checkbox && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.sm,
    outlineOffset: 2,
  },
  disabled: { opacity: 0.6 },
  track: { width: 48, padding: 3, borderRadius: corner.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.primary, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: corner.round, backgroundColor: palette.card },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm - 2,
    borderWidth: 2,
    borderColor: palette.outline,
  },
  ticked: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
