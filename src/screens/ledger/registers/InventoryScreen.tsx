import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  type Column,
  FigureRow,
  HeadlineCard,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  Stack,
  StatCard,
  StatRow,
  Text,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooksQuery } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { type Inventory, loadInventory, type StockRow } from '../../../services/books/inventory';
import { space, useIsWide } from '../../../theme';
import type { Translate } from '../../../types/message';
import { money } from '../../../utils/money';
import { ItemDialog } from './ItemDialog';
import { AddButton, RegisterList } from './RegisterList';

const STEPS = ['opening', 'purchases', 'closing'] as const;

const nameOf = (row: StockRow, t: Translate): string => row.name ?? t('assets.stock.general');

function warningOn(row: StockRow, t: Translate): ReactNode {
  if (row.needsCount) return <Pill label={t('assets.stock.uncounted')} tone="warning" />;
  return money(row.cogs).lt(0) && <Pill label={t('assets.stock.aboveBought')} tone="danger" />;
}

function Summary({ inventory: { year, rows, totals } }: { inventory: Inventory }): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const steps = STEPS.map((step) => ({
    label: t(`assets.stock.${step}`),
    amount: totals[step],
    testID: `stock-${step}`,
  }));
  const uncounted = rows.filter((row) => row.needsCount).length;
  return (
    <>
      <StatRow>
        <HeadlineCard
          label={t('assets.stock.cogs')}
          icon="package"
          amount={totals.cogs}
          caption={t('assets.stock.formula')}
          testID="cogs"
        />
        {wide && steps.map((step) => <StatCard key={step.testID} {...step} />)}
      </StatRow>
      {!wide && (
        <Card gap="none">
          {steps.map((step) => (
            <FigureRow key={step.testID} {...step} />
          ))}
        </Card>
      )}
      {year.status === 'closed' ? (
        <Notice icon="lock" text={t('assets.stock.closed', { year: year.label })} />
      ) : (
        uncounted > 0 && <Notice tone="warning" text={t('assets.stock.provisional', { count: uncounted })} />
      )}
    </>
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
  const columns = useMemo(
    (): Column<StockRow>[] => [
      { title: t('assets.stock.item'), text: (row) => nameOf(row, t), width: 160, grow: 3 },
      {
        title: t('assets.status'),
        render: (row) => warningOn(row, t),
      },
      ...[...STEPS, 'cogs' as const].map((step) => ({
        title: t(`assets.stock.${step}`),
        amount: (row: StockRow) => row[step],
      })),
    ],
    [t],
  );
  return (
    <RegisterList
      rows={inventory.rows}
      columns={columns}
      onOpen={onOpen}
      head={<Summary inventory={inventory} />}
      foot={
        <Text variant="small" style={styles.help}>
          {t('assets.stock.howToBuy')}
        </Text>
      }
      card={(row) => (
        <Card gap="xs" title={nameOf(row, t)} onPress={onOpen && (() => onOpen(row))}>
          <Row>{warningOn(row, t)}</Row>
          <Stack gap="none">
            {STEPS.map((step) => (
              <FigureRow key={step} label={t(`assets.stock.${step}`)} amount={row[step]} />
            ))}
            <FigureRow kind="strong" label={t('assets.stock.cogsShort')} amount={row.cogs} />
          </Stack>
        </Card>
      )}
    />
  );
}

export function InventoryScreen(): ReactElement {
  const t = useT();
  const year = useActiveYear();
  const query = useBooksQuery([year.id], (books) => loadInventory(books, year.id));
  const [editing, setEditing] = useState<{ row: StockRow | null } | null>(null);
  const isOpen = year.status === 'open';
  const footer = isOpen && (
    <AddButton label={t('assets.stock.add')} onPress={() => setEditing({ row: null })} />
  );
  // While another year loads, the rows on screen are still the last one's.
  const open = isOpen && !query.isPlaceholderData ? (row: StockRow): void => setEditing({ row }) : undefined;
  return (
    <Screen scroll={!query.data || query.isError} actions={<YearSwitcher />} footer={footer}>
      <QueryView query={query}>{(inventory) => <Items inventory={inventory} onOpen={open} />}</QueryView>
      {editing && <ItemDialog year={year} row={editing.row} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ help: { paddingTop: space.md } });
