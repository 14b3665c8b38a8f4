import type { ReactElement, ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { themedStyles, usePalette } from '../theme';
import { onKeys } from './keys';

export interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'testID' | 'accessibilityValue' | 'accessibilityHint' | 'tabIndex'
> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
  'aria-label'?: string;
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
  'aria-expanded'?: boolean;
  'aria-busy'?: boolean;
}

/** The base of everything that can be pressed: it shows the press and the keyboard's focus. */
export function Touchable(props: TouchableProps): ReactElement {
  const { role = 'button', onPress, style, children, ...rest } = props;
  const { pressed } = usePalette();
  const styles = useStyles();
  // A browser gives Space to buttons only.
  const spacePresses = onKeys((event) => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    onPress();
  });
  return (
    <TouchableRipple
      {...rest}
      {...spacePresses}
      role={role}
      borderless
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => onPress()}
      style={[styles.focusRing, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((palette) => ({
  focusRing: { outlineOffset: -2, outlineColor: palette.primary },
}));
