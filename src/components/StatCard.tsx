import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, space, themedStyles } from '../theme';
import { naira, type MoneyLike } from '../utils/money';
import { Amount, useFigureFit } from './Amount';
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

const InStatRow = createContext(false);

function Stat({ navy, ...props }: StatProps & { navy: boolean }): ReactElement {
  const { label, amount, text, caption, icon, onPress, testID, children } = props;
  const styles = useStyles();
  const variant = navy ? 'display' : 'title';
  const quiet = navy ? 'onHeadlineMuted' : 'muted';
  const tone = navy ? 'onHeadline' : props.tone;
  const { width } = useFigureFit(naira(amount ?? '0'), variant);
  const share = { flexGrow: navy ? 1.5 : 1, flexBasis: Math.max(width + 2 * space.lg + 2, 140) };
  const style = [styles.card, navy ? styles.navy : styles.white, useContext(InStatRow) && share];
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
        <Text variant={variant} tone={tone}>
          {text}
        </Text>
      ) : (
        <Amount value={amount} variant={variant} tone={tone} />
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

/** Sets headline and stat cards side by side, moving one down when its figure needs the room. */
export const StatRow = ({ children }: { children: ReactNode }): ReactElement => (
  <Row wrap gap="md" align="stretch">
    <InStatRow value>{children}</InStatRow>
  </Row>
);

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: corner.xl - 4, padding: space.lg, gap: space.xs, boxShadow: palette.softShadow },
  navy: { backgroundColor: palette.headline, outlineOffset: 2 },
  white: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.hairline },
  label: { flex: 1 },
}));
