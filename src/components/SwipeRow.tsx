import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { ActionMenu, type RowAction } from './ActionMenu';
import { ListRow, rowCardStyle, type ListRowProps } from './ListRow';
import { SwipeActions } from './SwipeActions';

interface SwipeRowProps extends Omit<ListRowProps, 'trailing' | 'card'> {
  /** The record's id. A recycled row closes when it changes. */
  id: string;
  actions: readonly RowAction[];
}

/** A card row whose actions come with a swipe on a phone, and from its "⋮" button everywhere. */
export function SwipeRow({ id, actions, ...row }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SwipeActions id={id} actions={actions}>
        <ListRow
          {...row}
          trailing={actions.length > 0 && <ActionMenu title={row.title} actions={actions} />}
        />
      </SwipeActions>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: rowCardStyle(palette),
}));
