import {
  Children,
  createContext,
  isValidElement,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { corner, LARGE_TEXT_FROM, PHONE_BELOW, space, themedStyles, useViewport } from '../theme';
import { naira, type MoneyLike } from '../utils/money';
import { Amount, figureWidth, useFigureFit } from './Amount';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text, type Ink } from './Text';
import { Touchable } from './Touchable';

interface StatProps {
  label: string;
  amount?: MoneyLike;
  /** In place of an amount: a count, or words such as "Cash positive". */
  text?: string;
  caption?: string;
  icon?: IconName;
  tone?: Ink;
  onPress?: () => void;
  testID?: string;
  children?: ReactNode;
}

/** `pairScale` is set when a StatRow shrinks its two figures to keep them side by side. */
const InStatRow = createContext<{ pairScale: number | null } | null>(null);

const PAIR_INSET = space.md + 1;
const LEAST_PAIR_SCALE = 0.72;

/** Longer words than this, such as a company's name, are set smaller. */
const LONGEST_HEADLINE = 24;
const COUNT_WIDTH = 96;
/** Room for the label over a short amount. */
const LEAST_AMOUNT_WIDTH = 132;

/** The width of a card's amount or count. Words cannot be shrunk, so they have none and never share a line this way. */
function pairWidth({ amount, text = '' }: StatProps): number | undefined {
  if (amount !== undefined) return Math.max(LEAST_AMOUNT_WIDTH, figureWidth(naira(amount), 'title'));
  return /^[\d,]{1,6}$/.test(text) ? COUNT_WIDTH : undefined;
}

function Stat({ navy, ...props }: StatProps & { navy: boolean }): ReactElement {
  const { label, amount, text, caption, icon, onPress, testID, children } = props;
  const styles = useStyles();
  const row = useContext(InStatRow);
  const pairScale = row?.pairScale ?? undefined;
  const variant = navy && !pairScale ? 'display' : 'title';
  const quiet = navy ? 'onHeadlineMuted' : 'muted';
  const tone = navy ? 'onHeadline' : props.tone;
  const { width } = useFigureFit(naira(amount ?? '0'), variant);
  const share = pairScale
    ? {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: (pairWidth(props) ?? 0) * pairScale + 2 * PAIR_INSET,
        paddingHorizontal: space.md,
      }
    : { flexGrow: navy ? 1.5 : 1, flexBasis: Math.max(width + 2 * space.lg + 2, 140) };
  const style = [styles.card, navy ? styles.navy : styles.white, row && share];
  const content = (
    <>
      <Row>
        {icon && <Icon name={icon} size={16} tone={quiet} />}
        <Text variant="overline" tone={quiet} style={styles.label}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={16} tone={quiet} />}
      </Row>
      {amount === undefined ? (
        <Text
          variant={text && text.length > LONGEST_HEADLINE ? 'title' : variant}
          tone={tone}
          maxFontSizeMultiplier={LARGE_TEXT_FROM}
        >
          {text}
        </Text>
      ) : (
        <Amount value={amount} variant={variant} tone={tone} scale={pairScale} />
      )}
      {caption ? (
        <Text variant="small" tone={quiet}>
          {caption}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

/** The navy card with a screen's main figure. Text inside it takes the tones `onHeadline` and `onHeadlineMuted`. */
export const HeadlineCard = (props: Omit<StatProps, 'tone'>): ReactElement => <Stat {...props} navy />;

/** The white card beside a HeadlineCard. */
export const StatCard = (props: StatProps): ReactElement => <Stat {...props} navy={false} />;

/** On a phone, two plain figures share a line if they need shrink only a little to do so. */
function usePairScale(children: ReactNode): number | null {
  const { width, fontScale } = useViewport();
  const cards = Children.toArray(children);
  const widths = cards.flatMap((card) =>
    isValidElement<StatProps>(card) && !card.props.children ? (pairWidth(card.props) ?? []) : [],
  );
  if (width >= PHONE_BELOW || fontScale > 1.15 || cards.length !== 2 || widths.length !== 2) return null;
  const room = width - 2 * space.lg - space.md - 4 * PAIR_INSET;
  const scale = Math.min(1, room / (widths.reduce((sum, each) => sum + each) * fontScale));
  return scale >= LEAST_PAIR_SCALE ? scale : null;
}

/** Sets headline and stat cards side by side, moving one down when its figure needs the room. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  const pairScale = usePairScale(children);
  return (
    <Row wrap={pairScale === null} gap="md" align="stretch">
      <InStatRow value={{ pairScale }}>{children}</InStatRow>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: corner.xl - 4, padding: space.lg, gap: space.xs, boxShadow: palette.softShadow },
  navy: { backgroundColor: palette.headline, outlineOffset: 2 },
  white: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
  label: { flex: 1 },
}));
