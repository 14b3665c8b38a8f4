import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  type Column,
  type SizedColumn,
  Stack,
  TableHead,
  TableRow,
  TableTotals,
  useListPadding,
  useSizedColumns,
} from '../../components';
import { space, TOUCH_SIZE, useIsWide } from '../../theme';

interface PeopleListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  columns: readonly Column<Item>[];
  /** Tried when `columns` do not fit. */
  fewerColumns?: readonly Column<Item>[];
  /** The row as a card, for where the table does not fit. */
  card: (item: Item) => ReactElement;
  onPress?: (item: Item) => void;
  trailing?: (item: Item) => ReactNode;
  header: ReactNode;
  empty?: ReactElement;
}

const NO_ROWS: readonly never[] = [];
const MARGINS = 2 * (space.xxl + space.sm);

/** A long list under a header: a table where its columns fit, and cards elsewhere. */
export function PeopleList<Item>(props: PeopleListProps<Item>): ReactElement {
  const { items, keyOf, card, onPress, trailing, header, empty } = props;
  const wide = useIsWide();
  const [room, setRoom] = useState(Infinity);
  const fits = (sized: readonly SizedColumn<Item>[]): boolean =>
    sized.reduce((sum, { box }) => sum + box.width, MARGINS + (trailing ? TOUCH_SIZE : 0)) <= room;
  const all = useSizedColumns(props.columns, wide ? items : NO_ROWS);
  const cramped = wide && !fits(all) && props.fewerColumns;
  const fewer = useSizedColumns(cramped || NO_ROWS, items);
  const columns = cramped ? fewer : all;
  const asTable = wide && fits(columns) && items.length > 0;
  const band = { columns, trailing: trailing !== undefined };

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <FlashList
        // Without a control in its rows, the keyboard needs a stop from which to scroll the list.
        tabIndex={onPress ? undefined : 0}
        data={items}
        keyExtractor={keyOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListPadding()}
        renderItem={({ item }) =>
          asTable ? (
            <TableRow columns={columns} item={item} onPress={onPress} trailing={trailing?.(item)} />
          ) : (
            card(item)
          )
        }
        ListHeaderComponent={
          <Stack style={!asTable && { paddingBottom: space.md }}>
            <Stack gap="lg">{header}</Stack>
            {asTable && <TableHead {...band} />}
          </Stack>
        }
        ListEmptyComponent={empty}
        ListFooterComponent={
          asTable && columns.some(({ total }) => total !== undefined) ? <TableTotals {...band} /> : null
        }
      />
    </View>
  );
}
