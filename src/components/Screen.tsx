import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useT } from '../i18n/useT';
import {
  LARGE_TEXT_FROM,
  pageWidth,
  space,
  textScale,
  type TextVariant,
  themedStyles,
  useIsCramped,
  useIsWide,
  useViewport,
} from '../theme';
import { IconButton } from './Button';
import { FadeIn } from './FadeIn';
import { Row } from './layout';
import { Pinned } from './pinned';
import { PlaceContext } from './routing';
import { Text } from './Text';

export interface ScreenLayout {
  /** By default, the title in the area's routes.ts. */
  title?: string;
  /** For a screen whose content has its own heading. */
  untitled?: boolean;
  subtitle?: string;
  /** Buttons at the end of the title. */
  actions?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** `form` is a narrow column, for fields and reading. */
  width?: keyof typeof pageWidth;
  /** False for a screen that is one FlashList; give the list `contentContainerStyle={useListPadding()}`. */
  scroll?: boolean;
  /** Sets short content in the middle of the window. */
  centred?: boolean;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children?: ReactNode;
}

/** The least room for a title, which holds its longest word, and all of it in two lines. With less, the actions move under it. */
const titleWidth = (title: string, variant: TextVariant): number =>
  Math.max(9, title.length * 0.6, ...title.split(' ').map(({ length }) => length)) *
  0.56 *
  textScale[variant].fontSize;

/** The page's margins, for the content of a FlashList in `<Screen scroll={false}>`. */
export function useListPadding(): ViewStyle {
  const styles = useStyles();
  return useIsWide() ? styles.listWide : styles.listNarrow;
}

/** Every screen's frame: title and Back, safe areas, scrolling, keyboard avoidance and a centred column. */
export function Screen(props: ScreenLayout): ReactElement {
  const place = useContext(PlaceContext);
  const { title = place.title, subtitle, actions, footer, width = 'page', scroll = true, children } = props;
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const { fontScale } = useViewport();
  const cramped = useIsCramped();
  const variant = (place.isTab && !cramped) || wide ? 'display' : 'title';
  const column = [styles.column, { maxWidth: pageWidth[width] }];
  const margins = { paddingHorizontal: wide ? space.xxl : space.lg };
  // On a phone the tab bar already clears the home bar, and the side rail a notch at the left.
  const paddingBottom = place.isTab && !wide ? 0 : insets.bottom;
  const safe = {
    paddingTop: insets.top,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
    paddingBottom,
  };

  return (
    <View style={[styles.screen, safe]} testID={props.testID}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pinned value>{place.banner}</Pinned>
        {title !== undefined && !props.untitled && (
          <Row wrap style={[column, margins, styles.head, wide && styles.headWide]}>
            {place.goBack && (
              <View style={styles.back}>
                <IconButton icon="arrow-left" tone="ink" label={t('common.back')} onPress={place.goBack} />
              </View>
            )}
            <View
              style={[
                styles.titles,
                { flexBasis: titleWidth(title, variant) * Math.min(fontScale, LARGE_TEXT_FROM) },
              ]}
            >
              <Text variant={variant} level={1} numberOfLines={2} maxFontSizeMultiplier={LARGE_TEXT_FROM}>
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="small"
                  numberOfLines={place.isTab ? 1 : 2}
                  maxFontSizeMultiplier={LARGE_TEXT_FROM}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions ? (
              <Row wrap style={styles.actions}>
                <Pinned value>{actions}</Pinned>
              </Row>
            ) : null}
          </Row>
        )}
        <FadeIn style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={props.scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={props.centred && styles.centred}
            >
              <View style={[column, margins, styles.content, props.untitled && styles.untitled]}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View style={[column, styles.fill]}>{children}</View>
          )}
        </FadeIn>
        {footer ? (
          <View style={styles.footer}>
            <View style={[column, margins, styles.footerContent]}>
              <Pinned value>{footer}</Pinned>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  head: { minHeight: 64, paddingTop: space.md, paddingBottom: space.sm, alignContent: 'center' },
  headWide: { paddingTop: space.xl, paddingBottom: space.md },
  back: { marginLeft: -space.md, marginRight: -space.xs },
  titles: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  actions: { maxWidth: '100%' },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  untitled: { paddingTop: space.lg },
  centred: { flexGrow: 1, justifyContent: 'center' },
  listNarrow: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  listWide: { paddingHorizontal: space.xxl, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  footerContent: { gap: space.sm, paddingVertical: space.md },
}));
