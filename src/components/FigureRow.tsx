import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles, TOUCH_SIZE, useViewport } from '../theme';
import type { MoneyLike } from '../utils/money';
import { Amount } from './Amount';
import { Icon } from './Icon';
import { Text, type Ink } from './Text';
import { Touchable } from './Touchable';

interface FigureRowProps {
  label: string;
  amount?: MoneyLike;
  /** In place of an amount: a rate, a date or a count. */
  text?: string;
  note?: string;
  /** A `detail` is part of the row above it. `total` is ruled off from the rows above it. */
  kind?: 'plain' | 'detail' | 'strong' | 'total';
  tone?: Ink;
  signed?: boolean;
  onPress?: () => void;
  testID?: string;
}

const WORDS_WIDTH = 120;
const variants = { plain: 'body', detail: 'small', strong: 'strong', total: 'heading' } as const;

/** A label and its figure. Stack them in `<Card gap="none">`. */
export function FigureRow(props: FigureRowProps): ReactElement {
  const { label, amount, text, note, kind = 'plain', tone, signed, onPress, testID } = props;
  const styles = useStyles();
  const variant = variants[kind];
  const flexBasis = WORDS_WIDTH * useViewport().fontScale;
  const content = (
    <>
      <View style={[styles.words, { flexBasis }, kind === 'detail' && styles.detail]}>
        <Text variant={variant} tone={kind === 'plain' || kind === 'detail' ? 'neutral' : 'ink'}>
          {label}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </View>
      <View style={styles.figure}>
        {amount === undefined ? (
          <Text variant={variant} tone={tone} align="right" style={styles.text}>
            {text}
          </Text>
        ) : (
          <Amount value={amount} variant={variant} tone={tone} signed={signed} />
        )}
        {onPress && <Icon name="chevron-right" size={16} />}
      </View>
    </>
  );
  const style = [styles.row, onPress && styles.pressable, kind === 'total' && styles.total];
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

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    paddingVertical: space.sm - 2,
  },
  // The chevron hangs in the margin, so that figures line up whether or not their rows can be pressed.
  pressable: { minHeight: TOUCH_SIZE, marginHorizontal: -space.lg, paddingLeft: space.lg },
  total: {
    marginTop: space.sm - 2,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.neutral.border,
  },
  detail: { paddingLeft: space.lg },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  figure: { marginLeft: 'auto', maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
}));
