import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  type Column,
  Row,
  TableHead,
  TableRow,
  useListPadding,
  useSizedColumns,
} from '../../../components';
import { space, useIsWide } from '../../../theme';

interface RegisterListProps<Item> {
  rows: readonly Item[];
  columns: readonly Column<Item>[];
  card: (item: Item) => ReactNode;
  onOpen?: (item: Item) => void;
  head: ReactNode;
  foot?: ReactElement;
}

/** A register's rows: a table where its figures fit the window, and cards where they do not. */
export function RegisterList<Item extends { id: string }>(props: RegisterListProps<Item>): ReactElement {
  const { rows, card, onOpen, head, foot } = props;
  const columns = useSizedColumns(props.columns, rows);
  const [room, setRoom] = useState(Infinity);
  const asTable = useIsWide() && columns.reduce((width, { box }) => width + box.width, 2 * space.sm) <= room;
  return (
    <FlashList
      data={rows}
      extraData={asTable}
      keyExtractor={(row) => row.id}
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={
        <>
          <View style={styles.head} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
            {head}
          </View>
          {asTable && rows.length > 0 && <TableHead columns={columns} />}
        </>
      }
      ListFooterComponent={foot}
      renderItem={({ item }) =>
        asTable ? (
          <TableRow columns={columns} item={item} onPress={onOpen} />
        ) : (
          <View style={styles.card}>{card(item)}</View>
        )
      }
    />
  );
}

/** The main action, for a Screen's footer. */
export const AddButton = (props: { label: string; onPress: () => void }): ReactElement => (
  <Row justify="flex-end">
    <Button {...props} grow={!useIsWide()} icon="plus" />
  </Row>
);

const styles = StyleSheet.create({
  head: { gap: space.lg, paddingBottom: space.lg },
  card: { paddingBottom: space.sm },
});
