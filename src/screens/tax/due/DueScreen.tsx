import { type ReactElement, useState } from 'react';
import { EmptyState, EstimateNote, Notice, QueryView, Screen, Segmented, Text } from '../../../components';
import { useBooks, useBooksQuery, useConfirm, useProfile } from '../../../contexts';
import { nilBacklogOf, type Stage, stageOf, STAGES } from '../../../domain/tax/agenda';
import type { DueItem, Dues } from '../../../domain/tax/payments';
import { useT } from '../../../i18n/useT';
import { markFiled } from '../../../services/books/filings';
import { loadDues } from '../../../services/books/taxes';
import { NIL_AMOUNT } from '../../../utils/money';
import { Paged } from '../../ledger/import/Paged';
import { DueList } from './DueList';
import { DueTotals } from './DueSummary';

const FIRST_ROWS = 40;

/** Someone who starts on a past year has often filed its nil returns already. */
function PastNilReturns({ items }: { items: readonly DueItem[] }): ReactElement | null {
  const t = useT();
  const books = useBooks();
  const confirm = useConfirm();
  const ids = nilBacklogOf(items).map(({ id }) => id);
  if (ids.length === 0) return null;
  const label = t('due.nilReturns.mark');
  const mark = async (): Promise<void> => {
    if (await confirm({ title: t('due.nilReturns.ask', { count: ids.length }), confirmLabel: label }))
      await markFiled(books, ids);
  };
  return <Notice text={t('due.nilReturns.text', { count: ids.length })} action={{ label, onPress: mark }} />;
}

function Lists({ dues: { items, unmatched } }: { dues: Dues }): ReactElement {
  const t = useT();
  const [stage, setStage] = useState<Stage>('toDo');
  const paysLevies = useProfile().ruleVersions.some(
    ({ rules }) => rules.payroll.nsitfOn || rules.payroll.itfOn,
  );
  const inStage = (wanted: Stage): DueItem[] => items.filter((item) => stageOf(item) === wanted);
  const listed = stage === 'done' ? inStage(stage).reverse() : inStage(stage);
  return (
    <>
      <DueTotals items={items} />
      <EstimateNote />
      {unmatched !== NIL_AMOUNT && <Notice tone="warning" text={t('due.unmatched', { amount: unmatched })} />}
      {paysLevies && <Notice text={t('due.leviesLeftOut')} />}
      <Segmented
        label={t('due.heading')}
        value={stage}
        onChange={setStage}
        options={STAGES.map((value) => ({
          value,
          label: t(`due.lists.${value}`),
          count: inStage(value).length,
        }))}
      />
      <PastNilReturns items={listed} />
      {listed.length === 0 ? (
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t(`due.empty.${stage}`)}
          text={t('due.empty.text')}
        />
      ) : (
        <Paged key={stage} items={listed} first={FIRST_ROWS}>
          {(shown) => <DueList items={shown} />}
        </Paged>
      )}
      <Text variant="small">{t('due.datesHint')}</Text>
    </>
  );
}

export function DueScreen(): ReactElement {
  const query = useBooksQuery([], loadDues);
  return (
    <Screen>
      <QueryView query={query}>{(dues) => <Lists dues={dues} />}</QueryView>
    </Screen>
  );
}
