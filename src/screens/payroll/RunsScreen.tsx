import type { ReactElement } from 'react';
import { Card, ListRow, QueryView, Screen, Text, YearSwitcher } from '../../components';
import { useAction, useActiveYear, useBooksQuery } from '../../contexts';
import { monthsOfYear } from '../../domain/years';
import { useT } from '../../i18n/useT';
import { loadRunCosts } from '../../services/books/payrollViews';
import { monthText } from '../../utils/dates';
import { runPills } from './pills';
import { useOpenRun } from './useOpenRun';

/** The active year's twelve months, each with its run or the way to start one. */
export function RunsScreen(): ReactElement {
  const t = useT();
  const year = useActiveYear();
  const openRun = useAction(useOpenRun());
  const query = useBooksQuery([], loadRunCosts);
  const isOpen = year.status === 'open';
  return (
    <Screen width="form" actions={<YearSwitcher />}>
      <Text tone="muted">{t(isOpen ? 'payroll.runs.text' : 'faults.year.closed', { year: year.label })}</Text>
      <QueryView query={query}>
        {(runs) => (
          <Card list>
            {monthsOfYear(year).map((month) => {
              const run = runs.find((other) => other.month === month);
              const count = run?.totals.reduce((sum, state) => sum + state.employees, 0);
              return (
                <ListRow
                  key={month}
                  title={monthText(month)}
                  pills={run && runPills(run, t)}
                  amount={run?.cost}
                  detail={
                    count ? t('payroll.employees', { count }) : run ? undefined : t('payroll.status.none')
                  }
                  onPress={run || isOpen ? () => void openRun(month, run !== undefined) : undefined}
                />
              );
            })}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
