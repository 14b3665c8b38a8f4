import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { corner, space, themedStyles, TOUCH_SIZE, useViewport } from '../theme';
import { naira, type MoneyLike } from '../utils/money';
import { Amount, figureWidth } from './Amount';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Give a column one of `text`, `amount` and `render`. */
export interface Column<Item> {
  title: string;
  text?: (item: Item) => string;
  /** Set to the right, in a column as wide as its widest figure. Null leaves the cell empty. */
  amount?: (item: Item) => MoneyLike | null | undefined;
  render?: (item: Item) => ReactNode;
  /** What the totals row shows: an amount in an `amount` column, and text in any other. */
  total?: MoneyLike;
  /** The least width in px. */
  width?: number;
  /** Its share of spare width: 1 by default, 0 for a fixed column. */
  grow?: number;
  align?: 'left' | 'right';
}

export type SizedColumn<Item> = Column<Item> & { box: ViewStyle & { width: number } };

function widthFor<Item>(column: Column<Item>, rows: readonly Item[]): number {
  const { amount, total, width = amount ? 104 : 128 } = column;
  const figures = amount ? [total, ...rows.map(amount)] : [];
  return figures.reduce(
    (most: number, figure) =>
      figure ? Math.max(most, figureWidth(naira(figure), 'label') + 2 * space.sm) : most,
    width,
  );
}

/** Sizes columns for these rows, once, so that TableHead, TableRow and TableTotals line up in a FlashList. */
export function useSizedColumns<Item>(
  columns: readonly Column<Item>[],
  rows: readonly Item[],
): SizedColumn<Item>[] {
  const { fontScale } = useViewport();
  // As text, so that new rows that need the same widths leave the columns as they were.
  const widths = useMemo(() => columns.map((column) => widthFor(column, rows)).join(), [columns, rows]);
  return useMemo(
    () =>
      columns.map((column, index) => {
        const { amount, grow = 1 } = column;
        const toRight = (column.align ?? (amount ? 'right' : 'left')) === 'right';
        const box = {
          width: Number(widths.split(',')[index]) * fontScale,
          flexGrow: grow,
          flexShrink: amount || grow === 0 ? 0 : 1,
          alignItems: toRight ? 'flex-end' : 'flex-start',
        } as const;
        return { ...column, align: toRight ? 'right' : 'left', box };
      }),
    [columns, widths, fontScale],
  );
}

interface Sized<Item> {
  columns: readonly SizedColumn<Item>[];
  /** Leaves room for each row's `trailing` button. */
  trailing?: boolean;
}

function Band<Item>(props: Sized<Item> & { cell: (column: Column<Item>) => ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cells, styles.band]}>
      {props.columns.map((column, index) => (
        <View key={index} style={[styles.cell, column.box]}>
          {props.cell(column)}
        </View>
      ))}
      {props.trailing && <View style={styles.trailing} />}
    </View>
  );
}

export const TableHead = <Item,>(props: Sized<Item>): ReactElement => (
  <Band
    {...props}
    cell={({ title, align }) => (
      <Text variant="tag" tone="muted" align={align}>
        {title}
      </Text>
    )}
  />
);

export const TableTotals = <Item,>(props: Sized<Item>): ReactElement => (
  <Band
    {...props}
    cell={({ amount, total }) =>
      total !== undefined &&
      (amount ? <Amount value={total} variant="label" /> : <Text variant="label">{String(total)}</Text>)
    }
  />
);

interface TableRowProps<Item> {
  columns: readonly SizedColumn<Item>[];
  item: Item;
  onPress?: (item: Item) => void;
  strong?: boolean;
  /** One icon button or ActionMenu, outside the pressable part. */
  trailing?: ReactNode;
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
  strong,
  trailing,
}: TableRowProps<Item>): ReactElement {
  const styles = useStyles();
  const variant = strong ? 'label' : 'cell';
  const cells = columns.map(({ box, text, amount, render, align }, index) => {
    // Words and figures are their own cells, since a box around each would add half again to a row's cost.
    const style = [styles.cell, box];
    const figure = amount?.(item);
    if (figure) return <Amount key={index} value={figure} variant={variant} style={[style, styles.figure]} />;
    return text ? (
      <Text key={index} variant={variant} align={align} style={style}>
        {text(item)}
      </Text>
    ) : (
      <View key={index} style={style}>
        {render?.(item)}
      </View>
    );
  });
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress(item)} style={[styles.cells, styles.rest]}>
          {cells}
        </Touchable>
      ) : (
        <View style={[styles.cells, styles.rest]}>{cells}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface DataTableProps<Item> {
  /** The table's name for screen readers. */
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  keyOf?: (item: Item) => string;
  onRowPress?: (item: Item) => void;
  isStrong?: (item: Item) => boolean;
}

/** A table of up to a few hundred rows, which scrolls sideways where it does not fit. */
export function DataTable<Item>(props: DataTableProps<Item>): ReactElement {
  const { label, rows, keyOf, onRowPress, isStrong } = props;
  const styles = useStyles();
  const columns = useSizedColumns(props.columns, rows);
  const width = columns.reduce((sum, { box }) => sum + box.width, 2 * space.sm);
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={styles.fill}
    >
      <View style={[styles.fill, { width }]}>
        <TableHead columns={columns} />
        {rows.map((item, index) => (
          <TableRow
            key={keyOf?.(item) ?? index}
            columns={columns}
            item={item}
            onPress={onRowPress}
            strong={isStrong?.(item)}
          />
        ))}
        {columns.some(({ total }) => total !== undefined) && <TableTotals columns={columns} />}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    flexGrow: 0,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  fill: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  cells: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  rest: { flex: 1 },
  band: { backgroundColor: palette.sunken },
  cell: { padding: space.sm },
  figure: { textAlign: 'right' },
  trailing: { width: TOUCH_SIZE + space.xs },
}));
