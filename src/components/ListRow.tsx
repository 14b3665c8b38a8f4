import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { corner, space, themedStyles, useIsCramped, useViewport, type Palette, type Tone } from '../theme';
import type { MoneyLike } from '../utils/money';
import { Amount } from './Amount';
import { Icon, IconTile, type IconName } from './Icon';
import { Pill, type PillProps } from './Pill';
import { Text, type Ink } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  amount?: MoneyLike;
  amountTone?: Ink;
  signed?: boolean;
  /** Small text under the amount, or alone at the end of the row. */
  detail?: string;
  pills?: readonly PillProps[];
  onPress?: () => void;
  /** Shown by default on a pressable row that has no amount and no `trailing`. */
  chevron?: boolean;
  /** Controls at the end, outside the pressable part. */
  trailing?: ReactNode;
  /** Draws the row as a card of its own, for a FlashList. Leave it off inside `<Card list>`. */
  card?: boolean;
  testID?: string;
}

const WORDS_WIDTH = 110;

/** A row of a list. An amount that does not fit beside the title moves under it. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, tone, amount, detail, pills, onPress, trailing, card, testID } = props;
  const { chevron = onPress !== undefined && amount === undefined && !trailing } = props;
  const styles = useStyles();
  const icon = useIsCramped() ? undefined : props.icon;
  const flexBasis = WORDS_WIDTH * useViewport().fontScale;
  const beside = (icon ? 48 : 0) + (chevron ? 30 : 0) + (trailing ? 36 : 0);
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis }]}>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
          {pills && pills.length > 0 && (
            <View style={styles.pills}>
              {pills.map((pill) => (
                <Pill key={pill.label} {...pill} />
              ))}
            </View>
          )}
        </View>
        {amount !== undefined || detail ? (
          <View style={styles.end}>
            {amount !== undefined && (
              <Amount value={amount} tone={props.amountTone} signed={props.signed} beside={beside} />
            )}
            {detail ? (
              <Text variant="small" align="right">
                {detail}
              </Text>
            ) : null}
          </View>
        ) : null}
      </View>
      {chevron && <Icon name="chevron-right" size={18} />}
    </>
  );
  const mainStyle = [styles.main, Boolean(trailing) && styles.beforeTrailing];
  return (
    <View style={[styles.row, card && styles.card]} testID={testID}>
      {onPress ? (
        <Touchable onPress={onPress} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

/** The frame of a row that stands alone in a list. */
export const rowCardStyle = (palette: Palette): ViewStyle => ({
  marginBottom: space.sm,
  borderRadius: corner.lg,
  borderWidth: 1,
  borderColor: palette.hairline,
  overflow: 'hidden',
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
  card: rowCardStyle(palette),
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeTrailing: { paddingRight: space.xs },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  end: { marginLeft: 'auto', maxWidth: '100%', alignItems: 'flex-end' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
}));
