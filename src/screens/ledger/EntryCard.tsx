import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Amount, Pill, type PillProps, type RowAction, Text, Touchable } from '../../components';
import { rowCardStyle } from '../../components/ListRow';
import { SwipeActions } from '../../components/SwipeActions';
import { useProfile } from '../../contexts';
import { isMoneyIn } from '../../domain/ledger/categories';
import { useT } from '../../i18n/useT';
import type { ListedEntry } from '../../services/books/ledger';
import { space, themedStyles, TOUCH_SIZE } from '../../theme';
import { dayText } from '../../utils/dates';
import { kindNameOf, titleOf } from './entryWords';

interface EntryCardProps {
  entry: ListedEntry;
  amount: string;
  pills: readonly PillProps[];
  /** Small text after the pills. */
  detail?: string;
  onPress: () => void;
  swipeActions?: readonly RowAction[];
  /** One control, outside the pressable part. */
  trailing: ReactNode;
}

/** An entry on a phone. Its details run under the amount, where a ListRow would squeeze them in beside it. */
export function EntryCard(props: EntryCardProps): ReactElement {
  const { entry, amount, pills, detail, onPress, swipeActions, trailing } = props;
  const t = useT();
  const styles = useStyles();
  const profile = useProfile();
  const title = titleOf(entry, profile, t);
  const moneyIn = isMoneyIn(entry.type);
  const about = [dayText(entry.date), kindNameOf(entry, profile, t), entry.counterparty, entry.invoiceNumber];
  const row = (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.main}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          <Amount value={amount} beside={space.xl} signed={moneyIn} tone={moneyIn ? 'success' : 'ink'} />
        </View>
        <Text variant="small" numberOfLines={2}>
          {about.filter((part) => part && part !== title).join(' · ')}
        </Text>
        {(pills.length > 0 || detail !== undefined) && (
          <View style={[styles.line, styles.marks]}>
            {pills.map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
            {detail !== undefined && (
              <Text variant="small" style={styles.detail}>
                {detail}
              </Text>
            )}
          </View>
        )}
      </Touchable>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
  return (
    <View style={styles.card}>
      {swipeActions ? (
        <SwipeActions id={entry.id} actions={swipeActions}>
          {row}
        </SwipeActions>
      ) : (
        row
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: rowCardStyle(palette),
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
  main: { flex: 1, gap: 2, paddingVertical: space.md - 2, paddingLeft: space.md + 2, paddingRight: space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minWidth: 0 },
  marks: { alignItems: 'center', columnGap: space.xs, rowGap: space.xs, marginTop: 2 },
  detail: { marginLeft: 'auto' },
  trailing: { width: TOUCH_SIZE },
}));
