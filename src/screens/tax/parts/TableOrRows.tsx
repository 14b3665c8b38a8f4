import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Card, type Column, DataTable, useSizedColumns } from '../../../components';
import { space, useIsWide } from '../../../theme';

interface TableOrRowsProps<Item> {
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  columns: readonly Column<Item>[];
  onPress: (item: Item) => void;
  /** The item as a keyed ListRow. */
  row: (item: Item) => ReactElement;
}

/** A table where every column fits, and rows elsewhere, so that no amount is ever scrolled out of sight. */
export function TableOrRows<Item>({
  label,
  items,
  keyOf,
  columns,
  onPress,
  row,
}: TableOrRowsProps<Item>): ReactElement {
  const isWide = useIsWide();
  const [room, setRoom] = useState(Infinity);
  const sized = useSizedColumns(isWide ? columns : [], items);
  const fits = isWide && sized.reduce((sum, { box }) => sum + box.width, 2 * space.sm) < room;
  return (
    // A screen that is out of view measures nil.
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}>
      {fits ? (
        <DataTable label={label} columns={columns} rows={items} keyOf={keyOf} onRowPress={onPress} />
      ) : (
        <Card list>{items.map(row)}</Card>
      )}
    </View>
  );
}
