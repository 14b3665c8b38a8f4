import { type ReactElement, useState } from 'react';
import { Button, Card, FigureRow, Notice, Row, Screen, useNav } from '../../../components';
import { useBooks, useBooksQuery, useProfile } from '../../../contexts';
import { movesNoCash } from '../../../domain/ledger/categories';
import { isClosedOn } from '../../../domain/ledger/entry';
import { kindOfEntry, settlementOf } from '../../../domain/ledger/totals';
import { useT } from '../../../i18n/useT';
import { setPaymentDay } from '../../../services/books/entryChanges';
import { loadEntry, type OpenedEntry } from '../../../services/books/entryForm';
import { dayText } from '../../../utils/dates';
import { NIL_AMOUNT } from '../../../utils/money';
import { cashLabelOf, kindNameOf, titleOf } from '../entryWords';
import { MarkPaidDialog } from '../MarkPaidDialog';

/** An entry of a closed year, or one that payroll posted. Only its payment can still change. */
export function LockedEntry({ opened }: { opened: OpenedEntry }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const profile = useProfile();
  const [paying, setPaying] = useState(false);
  const { id } = opened.entry;
  const { entry, counterparty, asset } = useBooksQuery([id], () => loadEntry(books, id)).data ?? opened;
  const month = entry.payrollRunId;
  const movesCash = !movesNoCash(kindOfEntry(entry, profile.categories));
  const facts = [
    [t('entry.type'), t(`entry.types.${entry.type}`)],
    [t('entry.category'), entry.category && kindNameOf(entry, profile, t)],
    [t('entry.locked.asset'), asset?.name],
    [t('entry.counterparty'), counterparty],
    [t('entry.invoiceNumber'), entry.invoiceNumber],
    [t('entry.date'), dayText(entry.date)],
    [t('entry.paidOn'), movesCash && (entry.paidOn ? dayText(entry.paidOn) : t('ledger.statuses.unpaid'))],
    [t('entry.vat.status'), entry.vatStatus !== 'none' && t(`entry.vat.statuses.${entry.vatStatus}`)],
    [t('entry.deductible'), (!entry.deductible || entry.vatNotCharged) && t('common.no')],
  ] as const;

  const footer = movesCash && !isClosedOn(entry.paidOn, profile.years) && (
    <Row wrap justify="flex-end">
      {entry.paidOn !== null && (
        <Button
          kind="secondary"
          label={t('entry.locked.markUnpaid')}
          onPress={() => setPaymentDay(books, id, null)}
        />
      )}
      <Button
        icon="check-circle"
        label={t(entry.paidOn === null ? 'ledger.markPaid' : 'entry.locked.changePayment')}
        onPress={() => setPaying(true)}
      />
    </Row>
  );
  return (
    <Screen width="form" footer={footer}>
      <Notice
        icon="lock"
        text={t(month ? 'faults.entry.posted' : 'faults.year.locked')}
        action={
          month
            ? { label: t('entry.locked.openRun'), onPress: () => nav.navigate('PayrollRun', { month }) }
            : { label: t('entry.locked.seeYears'), onPress: () => nav.navigate('Years') }
        }
      />
      <Card title={titleOf({ ...entry, counterparty: counterparty || null }, profile, t)} gap="none">
        {facts.map(([label, text]) => (text ? <FigureRow key={label} label={label} text={text} /> : null))}
      </Card>
      <Card gap="none">
        <FigureRow label={t('entry.figures.value')} amount={entry.amount} />
        <FigureRow label={t('entry.figures.vat')} amount={entry.vatAmount} />
        <FigureRow label={t('entry.figures.wht')} amount={entry.whtAmount} />
        {entry.sellingCosts !== NIL_AMOUNT && (
          <FigureRow label={t('entry.disposal.sellingCosts')} amount={entry.sellingCosts} />
        )}
        <FigureRow
          kind="total"
          label={cashLabelOf(entry.type, entry.paidOn !== null, t)}
          amount={movesCash ? settlementOf(entry) : NIL_AMOUNT}
        />
      </Card>
      {paying && <MarkPaidDialog entry={entry} onClose={() => setPaying(false)} />}
    </Screen>
  );
}
