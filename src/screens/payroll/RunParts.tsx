import { type ReactElement, useState } from 'react';
import { Button, Card, Columns, FigureRow, Fold, Notice, Stack, Text, useNav } from '../../components';
import { useBooksQuery } from '../../contexts';
import { sumOfAmounts } from '../../domain/payroll/amounts';
import { owedFrom, type PayAmounts } from '../../domain/payroll/totals';
import { useT } from '../../i18n/useT';
import { loadRunChanges } from '../../services/books/payrollViews';
import { type Message, reasonFor } from '../../types/message';
import type { Month } from '../../utils/dates';
import { money, NIL_AMOUNT } from '../../utils/money';
import { EmployerCost, GrossToNet } from './PayBreakdown';

export function RunWarnings({ warnings }: { warnings: readonly Message[] }): ReactElement | null {
  const t = useT();
  if (warnings.length === 0) return null;
  return (
    <Notice tone="warning" title={t('payroll.warning.title')}>
      {warnings.map(({ key, values }) => (
        <Text key={key} variant="small" tone="warning">
          {t(key, values)}
        </Text>
      ))}
    </Notice>
  );
}

/** What a run leaves to be paid onwards. */
export function OwedRows({ totals }: { totals: PayAmounts }): ReactElement[] {
  const t = useT();
  const owed = { ...owedFrom(totals), nsitf: totals.nsitf, itf: totals.itf };
  return (Object.keys(owed) as (keyof typeof owed)[])
    .filter((name) => name === 'paye' || owed[name] !== NIL_AMOUNT)
    .map((name) => (
      <FigureRow
        key={name}
        label={t(`payroll.line.${name}`)}
        note={t(`payroll.owedTo.${name}`)}
        amount={owed[name]}
      />
    ));
}

export function RunTotals({ totals }: { totals: PayAmounts }): ReactElement {
  const t = useT();
  return (
    <Columns>
      <Card title={t('payroll.run.totals')} gap="none" fill>
        <GrossToNet pay={totals} />
        <EmployerCost pay={totals} />
      </Card>
      <Card title={t('payroll.run.owed')} gap="none" fill>
        <OwedRows totals={totals} />
      </Card>
    </Columns>
  );
}

const CHANGES_AT_A_TIME = 30;

export function RunChanges({ month }: { month: Month }): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const [limit, setLimit] = useState(CHANGES_AT_A_TIME);
  const { data, error } = useBooksQuery([month], (books) => loadRunChanges(books, month));
  if (error) return <Notice tone="danger" text={t(reasonFor(error).key, reasonFor(error).values)} />;
  if (!data) return null;
  const { since, changes } = data;
  if (changes.length === 0)
    return <Notice tone="success" text={t('payroll.change.none', { month: since })} />;
  const netChange = money(sumOfAmounts(changes.map((change) => change.netChange)));
  const summary = [
    t('payroll.employees', { count: changes.length }),
    t(netChange.isNegative() ? 'payroll.change.netDown' : 'payroll.change.netUp', {
      amount: netChange.abs().toFixed(),
    }),
  ];
  return (
    <Card>
      <Fold title={t('payroll.change.title', { month: since })} summary={summary.join(' · ')}>
        <Stack gap="none">
          {changes.slice(0, limit).map(({ employeeId, name, reasons, netChange }) => (
            <FigureRow
              key={employeeId}
              label={name}
              note={reasons.map(({ key, values }) => t(key, values)).join(' · ')}
              amount={netChange}
              signed
              onPress={() => nav.navigate('Employee', { id: employeeId })}
            />
          ))}
          {changes.length > limit && (
            <Button
              kind="text"
              label={t('payroll.change.more')}
              onPress={() => setLimit(limit + CHANGES_AT_A_TIME)}
            />
          )}
        </Stack>
      </Fold>
    </Card>
  );
}
