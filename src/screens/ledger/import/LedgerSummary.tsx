import type { ReactElement } from 'react';
import { Card, FigureRow, Notice } from '../../../components';
import { useT } from '../../../i18n/useT';
import type { LedgerPlan } from '../../../services/import/ledgerFile';

export function LedgerSummary({ plan }: { plan: LedgerPlan }): ReactElement {
  const t = useT();
  const { entries, assets, categories } = plan.additions;
  const counted = (label: string, count: number): ReactElement | false =>
    count > 0 && <FigureRow label={label} text={count.toLocaleString('en')} />;
  return (
    <>
      <Card title={t('importing.ledger.title')} subtitle={t('importing.ledger.text')} gap="none">
        {counted(t('importing.ledger.entries'), entries.length)}
        <FigureRow label={t('importing.ledger.income')} amount={plan.income} />
        <FigureRow label={t('importing.ledger.expense')} amount={plan.expense} />
        {counted(t('importing.ledger.assets'), assets.length)}
        {counted(t('importing.ledger.categories'), categories.length)}
        {counted(t('importing.ledger.known'), plan.known)}
      </Card>
      {plan.hasPayroll && <Notice tone="warning" text={t('importing.ledger.payroll')} />}
    </>
  );
}
