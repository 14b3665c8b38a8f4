import { type ReactElement, useMemo } from 'react';
import {
  Card,
  type Column,
  EmptyState,
  EstimateNote,
  FigureRow,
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
  useNav,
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
import type { Translate } from '../../../types/message';
import { dayText } from '../../../utils/dates';
import { AddButton, RegisterList } from './RegisterList';

const MOST_UNREGISTERED_SHOWN = 5;

function statusOf({ soldOn, scrapped, taxWdv }: RegisterRow, t: Translate): PillProps {
  if (soldOn)
    return { label: t(scrapped ? 'assets.scrappedOn' : 'assets.soldOn', { date: soldOn }), tone: 'warning' };
  return taxWdv === null ? { label: t('assets.boughtLater') } : { label: t('assets.held'), tone: 'success' };
}

function Summary({ register }: { register: AssetRegister }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { year, rows, unregistered } = register;
  const more = unregistered.length - MOST_UNREGISTERED_SHOWN;
  return (
    <>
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
    </>
  );
}

function Register({ register }: { register: AssetRegister }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { rows, year } = register;
  const columns = useMemo(
    (): Column<RegisterRow>[] => [
      { title: t('assets.name'), text: (row) => row.name, width: 130, grow: 3 },
      { title: t('assets.class'), text: (row) => assetClassName(row.assetClass, t), width: 112, grow: 2 },
      { title: t('assets.acquired'), text: (row) => dayText(row.acquiredOn), width: 112, grow: 0 },
      { title: t('assets.cost'), amount: (row) => row.cost },
      { title: t('assets.allowance', { year: year.label }), amount: (row) => row.allowance },
      { title: t('assets.wdv'), amount: (row) => row.taxWdv },
      { title: t('assets.status'), render: (row) => <Pill {...statusOf(row, t)} />, width: 148, grow: 0 },
    ],
    [t, year.label],
  );
  const open = ({ id }: RegisterRow): void => nav.navigate('Asset', { id });

  return (
    <RegisterList
      rows={rows}
      columns={columns}
      onOpen={open}
      head={<Summary register={register} />}
      foot={
        rows.length === 0 ? (
          <EmptyState icon="truck" title={t('assets.emptyTitle')} text={t('assets.emptyText')} />
        ) : undefined
      }
      card={(row) => (
        <Card
          gap="xs"
          title={row.name}
          subtitle={assetClassName(row.assetClass, t)}
          onPress={() => open(row)}
        >
          <Row>
            <Pill {...statusOf(row, t)} />
          </Row>
          <Stack gap="none">
            <FigureRow label={t('assets.cost')} amount={row.cost} />
            {row.taxWdv !== null && <FigureRow kind="strong" label={t('assets.wdv')} amount={row.taxWdv} />}
          </Stack>
        </Card>
      )}
    />
  );
}

export function AssetsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { id } = useActiveYear();
  const query = useBooksQuery([id], (books) => loadAssetRegister(books, id));
  const footer = <AddButton label={t('assets.add')} onPress={() => nav.navigate('Asset')} />;
  return (
    <Screen scroll={!query.data || query.isError} actions={<YearSwitcher />} footer={footer}>
      <QueryView query={query}>{(register) => <Register register={register} />}</QueryView>
    </Screen>
  );
}
