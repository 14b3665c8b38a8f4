import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, themedStyles, usePalette, type Tone } from '../../../theme';
import { atLeastNil, lesserOf, money, type MoneyLike } from '../../../utils/money';

/** A bar that shows how much of a band or a limit is filled. The words beside it say the same. */
export function Meter({
  filled,
  of,
  tone = 'info',
}: {
  filled: MoneyLike;
  of: MoneyLike;
  tone?: Tone;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].text;
  const percent = money(of).isZero() ? 0 : lesserOf(atLeastNil(filled), of).times(100).div(of).toNumber();
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    height: 8,
    marginBottom: 8,
    borderRadius: corner.round,
    backgroundColor: palette.hairline,
    overflow: 'hidden',
  },
  fill: { height: 8, borderRadius: corner.round },
}));
