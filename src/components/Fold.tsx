import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, TOUCH_SIZE } from '../theme';
import { FormScope } from './form/scope';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Opens every Fold around the caller. */
export const Unfold = createContext<(() => void) | null>(null);

interface FoldProps {
  title: string;
  /** A line under the title, to say what is inside. */
  summary?: string;
  startOpen?: boolean;
  children: ReactNode;
}

/** Keeps rare fields or detail out of the way. It opens by itself when a field inside has a fault. */
export function Fold({ title, summary, startOpen = false, children }: FoldProps): ReactElement {
  const [open, setOpen] = useState(startOpen);
  const inForm = useContext(FormScope) !== null;
  const unfoldOuter = useContext(Unfold);
  const unfold = useCallback(() => {
    setOpen(true);
    unfoldOuter?.();
  }, [unfoldOuter]);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Stack grow gap="none">
          <Text variant="strong">{title}</Text>
          {summary ? <Text variant="small">{summary}</Text> : null}
        </Stack>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {(open || inForm) && (
        <Stack gap="lg" style={open ? styles.body : styles.shut}>
          <Unfold value={unfold}>{children}</Unfold>
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corner.sm,
    outlineOffset: 2,
  },
  body: { paddingTop: space.md },
  shut: { display: 'none' },
});
