import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  type Column,
  FigureRow,
  HeadlineCard,
  Notice,
  Pill,
  type PillProps,
  QueryView,
  Row,
  Screen,
  Stack,
  StatCard,
  StatRow,
  TableHead,
  TableRow,
  Text,
  useListPadding,
  useSizedColumns,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooksQuery } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { type Inventory, loadInventory, type StockRow } from '../../../services/books/inventory';
import { space, useIsWide } from '../../../theme';
import type { Translate } from '../../../types/message';
import { money } from '../../../utils/money';
import { ItemDialog } from './ItemDialog';

const STEPS = ['opening', 'purchases', 'closing'] as const;

const nameOf = (row: StockRow, t: Translate): string => row.name ?? t('assets.stock.general');

function warningsOf(row: StockRow, t: Translate): PillProps[] {
  if (row.needsCount) return [{ label: t('assets.stock.uncounted'), tone: 'warning' }];
  return money(row.cogs).lt(0) ? [{ label: t('assets.stock.aboveBought'), tone: 'danger' }] : [];
}

function Summary({ inventory: { year, rows, totals } }: { inventory: Inventory }): ReactElement {
  const t = useT();
  const uncounted = rows.filter((row) => row.needsCount).length;
  return (
    <Stack gap="lg" style={styles.summary}>
      <StatRow>
        <HeadlineCard
          label={t('assets.stock.cogs')}
          icon="package"
          amount={totals.cogs}
          caption={t('assets.stock.formula')}
          testID="cogs"
        />
        {STEPS.map((step) => (
          <StatCard
            key={step}
            label={t(`assets.stock.${step}`)}
            amount={totals[step]}
            testID={`stock-${step}`}
          />
        ))}
      </StatRow>
      {year.status === 'closed' ? (
        <Notice icon="lock" text={t('assets.stock.closed', { year: year.label })} />
      ) : (
        uncounted > 0 && <Notice tone="warning" text={t('assets.stock.provisional', { count: uncounted })} />
      )}
    </Stack>
  );
}

function Items({
  inventory,
  onOpen,
}: {
  inventory: Inventory;
  onOpen?: (row: StockRow) => void;
}): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const described = useMemo(
    (): Column<StockRow>[] => [
      { title: t('assets.stock.item'), text: (row) => nameOf(row, t), width: 160, grow: 3 },
      {
        title: t('assets.status'),
        render: (row) => warningsOf(row, t).map((pill) => <Pill key={pill.label} {...pill} />),
      },
      ...[...STEPS, 'cogs' as const].map((step) => ({
        title: t(`assets.stock.${step}`),
        amount: (row: StockRow) => row[step],
      })),
    ],
    [t],
  );
  const columns = useSizedColumns(described, inventory.rows);
  return (
    <FlashList
      data={inventory.rows}
      keyExtractor={(row) => row.id}
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={
        <>
          <Summary inventory={inventory} />
          {wide && <TableHead columns={columns} />}
        </>
      }
      ListFooterComponent={
        <Text variant="small" style={styles.help}>
          {t('assets.stock.howToBuy')}
        </Text>
      }
      renderItem={({ item }) =>
        wide ? (
          <TableRow columns={columns} item={item} onPress={onOpen} />
        ) : (
          <Stack style={styles.item}>
            <Card gap="none" title={nameOf(item, t)} onPress={onOpen && (() => onOpen(item))}>
              <Row>
                {warningsOf(item, t).map((pill) => (
                  <Pill key={pill.label} {...pill} />
                ))}
              </Row>
              {STEPS.map((step) => (
                <FigureRow key={step} label={t(`assets.stock.${step}`)} amount={item[step]} />
              ))}
              <FigureRow kind="strong" label={t('assets.stock.cogsShort')} amount={item.cogs} />
            </Card>
          </Stack>
        )
      }
    />
  );
}

export function InventoryScreen(): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const year = useActiveYear();
  const query = useBooksQuery([year.id], (books) => loadInventory(books, year.id));
  const [editing, setEditing] = useState<{ row: StockRow | null } | null>(null);
  const isOpen = year.status === 'open';
  const footer = isOpen && (
    <Row justify="flex-end">
      <Button
        grow={!wide}
        icon="plus"
        label={t('assets.stock.add')}
        onPress={() => setEditing({ row: null })}
      />
    </Row>
  );
  // While another year loads, the rows on screen are still the last one's.
  const open = isOpen && !query.isPlaceholderData ? (row: StockRow): void => setEditing({ row }) : undefined;
  return (
    <Screen scroll={false} actions={<YearSwitcher />} footer={footer}>
      <QueryView query={query}>{(inventory) => <Items inventory={inventory} onOpen={open} />}</QueryView>
      {editing && <ItemDialog year={year} row={editing.row} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: space.lg },
  item: { paddingBottom: space.sm },
  help: { paddingTop: space.md },
});
