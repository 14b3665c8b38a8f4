import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  type Column,
  EmptyState,
  EstimateNote,
  HeadlineCard,
  ListRow,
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
  useListPadding,
  useNav,
  useSizedColumns,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooksQuery } from '../../../contexts';
import { assetClassName } from '../../../domain/assets';
import { useT } from '../../../i18n/useT';
import {
  type AssetRegister,
  loadAssetRegister,
  type RegisterRow,
} from '../../../services/books/assetRegister';
import { space, useIsWide } from '../../../theme';
import type { Translate } from '../../../types/message';
import { dayText } from '../../../utils/dates';

const MOST_UNREGISTERED_SHOWN = 5;

function statusOf({ soldOn, taxWdv }: RegisterRow, t: Translate): PillProps {
  if (soldOn) return { label: t('assets.soldOn', { date: soldOn }), tone: 'warning' };
  return taxWdv === null ? { label: t('assets.boughtLater') } : { label: t('assets.held'), tone: 'success' };
}

function Summary({ register }: { register: AssetRegister }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { year, rows, unregistered } = register;
  const more = unregistered.length - MOST_UNREGISTERED_SHOWN;
  return (
    <Stack gap="lg" style={styles.summary}>
      {rows.length > 0 && (
        <>
          <StatRow>
            <HeadlineCard
              label={t('assets.wdv')}
              amount={register.taxWdv}
              caption={t('assets.wdvOn', { date: year.endDate })}
            />
            <StatCard label={t('assets.allowance', { year: year.label })} amount={register.allowance} />
          </StatRow>
          <EstimateNote />
        </>
      )}
      {unregistered.length > 0 && (
        <Card
          list
          icon="alert-triangle"
          tone="warning"
          title={t('assets.unregistered.title')}
          subtitle={`${t('assets.unregistered.text')} ${more > 0 ? t('assets.unregistered.more', { count: more }) : ''}`}
        >
          {unregistered.slice(0, MOST_UNREGISTERED_SHOWN).map((entry) => (
            <ListRow
              chevron
              key={entry.sourceTransactionId}
              title={entry.name}
              subtitle={dayText(entry.acquiredOn)}
              amount={entry.cost}
              onPress={() => nav.navigate('Asset', { sourceTransactionId: entry.sourceTransactionId })}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}

function Register({ register }: { register: AssetRegister }): ReactElement {
  const t = useT();
  const nav = useNav();
  const wide = useIsWide();
  const { rows, year } = register;
  const described = useMemo(
    (): Column<RegisterRow>[] => [
      { title: t('assets.name'), text: (row) => row.name, width: 150, grow: 3 },
      { title: t('assets.class'), text: (row) => assetClassName(row.assetClass, t), grow: 2 },
      { title: t('assets.acquired'), text: (row) => dayText(row.acquiredOn), width: 112, grow: 0 },
      { title: t('assets.cost'), amount: (row) => row.cost },
      { title: t('assets.allowance', { year: year.label }), amount: (row) => row.allowance },
      { title: t('assets.wdv'), amount: (row) => row.taxWdv },
      { title: t('assets.status'), render: (row) => <Pill {...statusOf(row, t)} />, width: 148, grow: 0 },
    ],
    [t, year.label],
  );
  const columns = useSizedColumns(described, rows);
  const open = ({ id }: RegisterRow): void => nav.navigate('Asset', { id });

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.id}
      contentContainerStyle={useListPadding()}
      ListHeaderComponent={
        <>
          <Summary register={register} />
          {wide && rows.length > 0 && <TableHead columns={columns} />}
        </>
      }
      ListEmptyComponent={
        <EmptyState icon="truck" title={t('assets.emptyTitle')} text={t('assets.emptyText')} />
      }
      renderItem={({ item }) =>
        wide ? (
          <TableRow columns={columns} item={item} onPress={open} />
        ) : (
          <ListRow
            card
            title={item.name}
            subtitle={`${assetClassName(item.assetClass, t)}\n${t('assets.costOf', { amount: item.cost })}`}
            amount={item.taxWdv ?? undefined}
            detail={item.taxWdv === null ? undefined : t('assets.wdvShort')}
            pills={[statusOf(item, t)]}
            onPress={() => open(item)}
          />
        )
      }
    />
  );
}

export function AssetsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const wide = useIsWide();
  const { id } = useActiveYear();
  const query = useBooksQuery([id], (books) => loadAssetRegister(books, id));
  const footer = (
    <Row justify="flex-end">
      <Button grow={!wide} icon="plus" label={t('assets.add')} onPress={() => nav.navigate('Asset')} />
    </Row>
  );
  return (
    <Screen scroll={false} actions={<YearSwitcher />} footer={footer}>
      <QueryView query={query}>{(register) => <Register register={register} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.lg } });
