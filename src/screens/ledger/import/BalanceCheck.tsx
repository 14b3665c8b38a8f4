import type { ReactElement } from 'react';
import { Card, FigureRow, HeadlineCard, Notice, Pill, StatCard, StatRow, Text } from '../../../components';
import { useT } from '../../../i18n/useT';
import { differenceOf, shortfallOf } from '../../../services/import/statement/balances';
import type { Statement } from '../../../services/import/statement/types';
import { amountOfKobo } from '../../../utils/money';
import { rowsText } from './rowsText';

/** The file's totals, and opening + in − out beside the bank's closing balance. */
export function BalanceCheck({ statement }: { statement: Statement }): ReactElement | null {
  const t = useT();
  const { lines, opening, closing, totalIn, totalOut, firstBreak, otherSheets } = statement;
  if (lines.length === 0) return null;
  const shortfall = shortfallOf(statement);
  const verdict =
    shortfall === null ? (
      <Pill tone="success" icon="check" label={t('importing.balance.agrees')} />
    ) : (
      <Pill tone="danger" label={t('importing.balance.differs')} />
    );
  const warning = shortfall !== null && [
    t('importing.balance.out', { amount: shortfall }),
    ...(firstBreak ? [t('importing.balance.firstBreak', { row: firstBreak.row })] : []),
  ];

  return (
    <>
      <Text variant="label">{rowsText(lines.length, statement.firstDay, statement.lastDay, t)}</Text>
      <StatRow>
        <HeadlineCard label={t('importing.balance.in')} amount={amountOfKobo(totalIn)} testID="import-in" />
        <StatCard label={t('importing.balance.spent')} amount={amountOfKobo(totalOut)} testID="import-out" />
      </StatRow>
      {opening !== null && closing !== null && (
        <Card title={t('importing.balance.title')} action={verdict} gap="none" testID="import-balance">
          <FigureRow label={t('importing.balance.opening')} amount={amountOfKobo(opening)} />
          <FigureRow label={t('importing.balance.net')} amount={amountOfKobo(totalIn - totalOut)} signed />
          <FigureRow
            kind="total"
            label={t('importing.balance.worked')}
            amount={amountOfKobo(opening + totalIn - totalOut)}
          />
          <FigureRow kind="strong" label={t('importing.balance.closing')} amount={amountOfKobo(closing)} />
        </Card>
      )}
      {warning && <Notice tone="danger" text={warning.join(' ')} />}
      {differenceOf(statement) === null && <Notice tone="warning" text={t('importing.balance.unproved')} />}
      {otherSheets.length > 0 && (
        <Notice
          tone="warning"
          text={t('importing.mapping.otherSheets', {
            count: otherSheets.length,
            names: otherSheets.join(', '),
          })}
        />
      )}
    </>
  );
}
