import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { corner, space, themedStyles, TOUCH_SIZE, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { usePinnedScale } from './pinned';
import { inkColor, Text, type Ink } from './Text';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

export type ButtonKind = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is busy until that settles, and shows its failure. */
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares out the spare width of a Row. */
  grow?: boolean;
  /** A fuller name for screen readers, where several buttons have one label. */
  name?: string;
  testID?: string;
}

const inks: Record<ButtonKind, Ink> = {
  primary: 'onPrimary',
  secondary: 'ink',
  text: 'info',
  danger: 'danger',
};

/** Fills the width of a Stack, and takes only what it needs in a Row. */
export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'primary', icon, disabled, grow, name, testID } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { press, busy: running } = usePress(props.onPress);
  const mostScale = usePinnedScale();
  const busy = running || props.busy;
  return (
    <Touchable
      onPress={() => !props.busy && press()}
      disabled={disabled}
      aria-label={name}
      aria-busy={busy}
      testID={testID}
      style={[styles.button, styles[kind], grow && styles.grow, disabled && styles.disabled]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={inkColor(palette, inks[kind])} />
      ) : (
        icon && <Icon name={icon} size={18} tone={inks[kind]} />
      )}
      <Text
        variant="strong"
        tone={inks[kind]}
        align="center"
        maxFontSizeMultiplier={mostScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'disabled' | 'testID'> {
  icon: IconName;
  /** What a screen reader says, and what tests find it by. */
  label: string;
  tone?: Ink;
  /** Filled, for a screen's main action. */
  primary?: boolean;
  /** -1 keeps it from the Tab key, where the keyboard has a way of its own. */
  tabIndex?: -1;
}

/** A 44 px button that shows only an icon. */
export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, primary, tone = primary ? 'onPrimary' : 'neutral', onPress, ...rest } = props;
  const styles = useStyles();
  const { press, busy } = usePress(onPress);
  return (
    <Touchable
      {...rest}
      onPress={press}
      aria-label={label}
      aria-busy={busy}
      style={[styles.iconButton, primary && styles.primary, (rest.disabled || busy) && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary, outlineOffset: 2 },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.neutral.border },
  text: { paddingHorizontal: space.md },
  danger: { backgroundColor: palette.danger.tint, borderWidth: 1, borderColor: palette.danger.border },
  grow: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  iconButton: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: corner.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
