import { useEffect, useEffectEvent, useLayoutEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback, type ToastAction } from '../contexts/feedback';
import { useT } from '../i18n/useT';
import { corner, LARGE_TEXT_FROM, space, themedStyles, TOUCH_SIZE } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToastContent {
  text: string;
  action?: ToastAction;
}

const READING_MS = 3500;
const DECIDING_MS = 9000;
/** Above the tab bar and a pinned footer together. */
const CLEARANCE = 144;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** A passing message. Presses go through it, except on its action. */
export function Toast(props: { content: ToastContent | null; onDone: (none: null) => void }): ReactElement {
  const { content, onDone } = props;
  const t = useT();
  const styles = useStyles();
  const { showFailure } = useFeedback();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + CLEARANCE;

  useEffect(() => {
    if (!content) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(content.text);
    const timer = setTimeout(() => onDone(null), content.action ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [content, onDone]);

  const act = (): void => {
    onDone(null);
    Promise.resolve(content?.action?.onPress()).catch(showFailure);
  };

  // After a row is deleted, its Undo button is many presses of Tab away.
  const undoable = content?.action?.label === t('common.undo');
  const undoOnShortcut = useEffectEvent((event: KeyboardEvent) => {
    const isUndo = (event.ctrlKey || event.metaKey) && !event.shiftKey && event.key.toLowerCase() === 'z';
    if (!isUndo || (event.target as Element).matches('input, textarea')) return;
    event.preventDefault();
    act();
  });
  // A layout effect, so that the keys work from the moment that the button can be seen.
  useLayoutEffect(() => {
    if (!undoable || Platform.OS !== 'web') return;
    document.addEventListener('keydown', undoOnShortcut);
    return () => document.removeEventListener('keydown', undoOnShortcut);
  }, [undoable]);

  return (
    <View role="status" aria-live="polite" style={[styles.place, { bottom }]}>
      {content && (
        <View style={[styles.toast, !content.action && styles.untouchable]}>
          <Text variant="cell" tone="onHeadline" maxFontSizeMultiplier={LARGE_TEXT_FROM} style={styles.words}>
            {content.text}
          </Text>
          {content.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" maxFontSizeMultiplier={LARGE_TEXT_FROM} style={styles.actionLabel}>
                {content.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.md,
    backgroundColor: palette.headline,
    boxShadow: palette.liftedShadow,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flexShrink: 1, padding: space.md },
  action: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.sm,
  },
  actionLabel: { color: palette.headlineAccent },
}));
