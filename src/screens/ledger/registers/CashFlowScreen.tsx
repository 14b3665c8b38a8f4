import type { ReactElement } from 'react';
import {
  Card,
  type Column,
  DataTable,
  EmptyState,
  FigureRow,
  HeadlineCard,
  Notice,
  QueryView,
  Screen,
  Section,
  Stack,
  StatCard,
  StatRow,
  useNav,
  YearSwitcher,
} from '../../../components';
import { useActiveYear, useBooksQuery } from '../../../contexts';
import type { CashMonth, Runway } from '../../../domain/cash';
import { useT } from '../../../i18n/useT';
import { type CashFlow, loadCashFlow } from '../../../services/books/cashFlow';
import { useIsWide } from '../../../theme';
import { monthText } from '../../../utils/dates';
import { amountOfKobo, money, NIL_AMOUNT, toAmount } from '../../../utils/money';
import { CashChart } from './CashChart';

function RunwayCard({ runway }: { runway: Runway }): ReactElement {
  const t = useT();
  const card = { label: t('cash.runway'), icon: 'clock', testID: 'runway' } as const;
  if (runway.state !== 'burning') {
    const tone = runway.state === 'cashPositive' ? 'success' : 'muted';
    return (
      <StatCard
        {...card}
        tone={tone}
        text={t(`cash.${runway.state}`)}
        caption={t(`cash.${runway.state}Text`)}
      />
    );
  }
  const { months, runsOutOn } = runway;
  const shown = months.toDP(1);
  const noDate = months.isZero() ? t('cash.noCashLeft') : undefined;
  return (
    <StatCard
      {...card}
      tone={months.lt(3) ? 'danger' : 'ink'}
      text={t('cash.months', { count: shown.toNumber(), months: shown.toFixed() })}
      caption={runsOutOn ? t('cash.runsOut', { date: runsOutOn }) : noDate}
    />
  );
}

const MONTH_FIGURES = ['inflow', 'outflow', 'closing'] as const;

function MonthTable({ months }: { months: readonly CashMonth[] }): ReactElement {
  const t = useT();
  const wide = useIsWide();
  const rows = [...months].reverse();
  if (wide) {
    const columns: Column<CashMonth>[] = [
      { title: t('cash.month'), text: (row) => monthText(row.month) },
      ...MONTH_FIGURES.map((figure) => ({
        title: t(`cash.${figure}`),
        amount: (row: CashMonth) => amountOfKobo(row[figure]),
      })),
    ];
    return <DataTable label={t('cash.byMonth')} columns={columns} rows={rows} keyOf={(row) => row.month} />;
  }
  return (
    <Stack gap="sm">
      {rows.map((row) => (
        <Card key={row.month} gap="none" title={monthText(row.month)}>
          {MONTH_FIGURES.map((figure) => (
            <FigureRow
              key={figure}
              kind={figure === 'closing' ? 'strong' : 'plain'}
              label={t(`cash.${figure}`)}
              amount={amountOfKobo(row[figure])}
            />
          ))}
        </Card>
      ))}
    </Stack>
  );
}

function Figures({ flow }: { flow: CashFlow }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { balance, burn, heldForOthers, months, window } = flow;
  const own = money(balance).minus(heldForOthers ?? '0');
  return (
    <>
      <StatRow>
        <HeadlineCard
          label={t('cash.balance')}
          icon="credit-card"
          amount={balance}
          caption={t('cash.asOf', { date: flow.asOf })}
          testID="balance"
        />
        {heldForOthers !== null && heldForOthers !== NIL_AMOUNT && (
          <StatCard
            label={t('cash.held')}
            icon="shield"
            amount={heldForOthers}
            caption={`${t('cash.heldText')} ${own.lt(0) ? '' : t('cash.ownCash', { amount: toAmount(own) })}`}
            onPress={() => nav.popTo('Tabs', { screen: 'Tax' })}
            testID="held"
          />
        )}
      </StatRow>
      <StatRow>
        <RunwayCard runway={flow.runway} />
        {burn && (
          <StatCard
            label={t(burn.lt(0) ? 'cash.surplus' : 'cash.burn')}
            icon={burn.lt(0) ? 'trending-up' : 'trending-down'}
            amount={burn.abs()}
            caption={t('cash.burnText', { from: window.from, to: window.to })}
            testID="burn"
          />
        )}
      </StatRow>
      {flow.openingMissing && (
        <Notice
          tone="warning"
          text={t('cash.openingMissing')}
          action={{ label: t('cash.enterOpening'), onPress: () => nav.navigate('OpeningBalances') }}
        />
      )}
      {flow.paidLater > 0 && <Notice text={t('cash.paidLater', { count: flow.paidLater })} />}
      {months.some(({ inflow, outflow }) => inflow !== 0n || outflow !== 0n) ? (
        <>
          <Card title={t('cash.chart')}>
            <CashChart months={months} />
          </Card>
          <Section title={t('cash.byMonth')}>
            <MonthTable months={months} />
          </Section>
        </>
      ) : (
        <EmptyState
          icon="bar-chart-2"
          title={t('cash.emptyTitle')}
          text={t('cash.emptyText')}
          action={{ icon: 'plus', label: t('cash.addEntry'), onPress: () => nav.navigate('Entry') }}
        />
      )}
    </>
  );
}

export function CashFlowScreen(): ReactElement {
  const { id } = useActiveYear();
  const query = useBooksQuery([id], (books) => loadCashFlow(books, id));
  return (
    <Screen actions={<YearSwitcher />}>
      <QueryView query={query}>{(flow) => <Figures flow={flow} />}</QueryView>
    </Screen>
  );
}
