import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space, usePalette } from '../theme';
import { useRunAction, type RowAction } from './ActionMenu';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SwipeActionsProps {
  id: string;
  actions: readonly RowAction[];
  children: ReactNode;
}

/** The buttons that a swipe uncovers. Screen readers use the row's menu instead. */
export function SwipeActions({ id, actions, children }: SwipeActionsProps): ReactElement {
  const palette = usePalette();
  const run = useRunAction();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [id]);

  const buttons = (): ReactElement => (
    <View aria-hidden style={styles.buttons}>
      {actions.map((action) => {
        const tone = action.danger ? 'danger' : 'info';
        return (
          <Touchable
            key={action.label}
            onPress={() => {
              swipeable.current?.close();
              run(action);
            }}
            style={[styles.button, { backgroundColor: palette[tone].tint }]}
          >
            <Icon name={action.icon} tone={tone} />
            <Text variant="tag" tone={tone} align="center">
              {action.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  return (
    <Swipeable ref={swipeable} overshootRight={false} renderRightActions={buttons}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
  button: { width: 80, alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
