import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLock } from '../contexts/lock';
import { useT } from '../i18n/useT';
import { corner, LARGE_TEXT_FROM, PHONE_BELOW, space, themedStyles, useViewport } from '../theme';
import { IconButton } from './Button';
import { Row } from './layout';
import { Pinned } from './pinned';
import { useQuestionOutlet } from './questionOutlet';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  /** Called by Escape, Android's Back, the close button and a press outside. */
  onClose: () => void;
  visible?: boolean;
  /** Buttons, kept in view under the scrolling content. */
  actions?: ReactNode;
  /** Kept in view above the scrolling content. */
  pinned?: ReactNode;
  /** No side padding, for ListRows. */
  list?: boolean;
  /** Its content has no control, so the keyboard needs a stop from which to scroll it. */
  wordsOnly?: boolean;
  children?: ReactNode;
}

/** A sheet at the foot of a phone and a centred box on a desktop. The focus stays inside it while it is open. */
export function Dialog({ visible = true, ...props }: DialogProps): ReactElement | null {
  // A native modal would otherwise stay above the lock screen.
  const { locked } = useLock();
  return visible && !locked ? <OpenDialog {...props} /> : null;
}

/** The browser's Modal notes its opener too late when a field inside takes the focus at once. */
function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === 'web' ? (document.activeElement as HTMLElement | null) : null,
  );
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}

function OpenDialog({
  title,
  onClose,
  actions,
  pinned,
  list,
  wordsOnly,
  children,
}: DialogProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  useFocusReturn();
  const { question, covered } = useQuestionOutlet();
  const insets = useSafeAreaInsets();
  const sheet = useViewport().width < PHONE_BELOW;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A browser draws the dialog on top beside this one, and a phone inside it.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          !sheet && (pinned && list ? styles.high : styles.centred),
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          accessibilityViewIsModal
          testID="dialog"
          style={[styles.panel, sheet ? { paddingBottom: insets.bottom + space.lg } : styles.box]}
        >
          <Row style={styles.head}>
            <Text
              variant="title"
              level={2}
              numberOfLines={3}
              maxFontSizeMultiplier={LARGE_TEXT_FROM}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {pinned ? (
            <View style={styles.pinned}>
              <Pinned value>{pinned}</Pinned>
            </View>
          ) : null}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={wordsOnly ? 0 : undefined}
            style={styles.scroller}
            contentContainerStyle={!list && styles.content}
          >
            <Pinned value={false}>{children}</Pinned>
          </ScrollView>
          {actions ? (
            <Row wrap justify="flex-end" style={styles.actions}>
              <Pinned value>{actions}</Pinned>
            </Row>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      {question}
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  // A list that is searched would jump as it shortens, if it were centred.
  high: { justifyContent: 'flex-start' },
  panel: {
    width: '100%',
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    boxShadow: palette.liftedShadow,
  },
  box: {
    maxWidth: 520,
    maxHeight: 720,
    borderRadius: corner.xl,
    paddingBottom: space.lg,
    marginVertical: space.xl,
  },
  head: { paddingLeft: space.lg, padding: space.sm, paddingTop: space.md },
  title: { flex: 1 },
  pinned: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingVertical: 2, gap: space.lg },
  actions: { paddingHorizontal: space.lg, paddingTop: space.lg },
}));
