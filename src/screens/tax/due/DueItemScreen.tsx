import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  EstimateNote,
  FigureRow,
  HeadlineCard,
  ListRow,
  Notice,
  QueryView,
  Screen,
  type ScreenProps,
  Section,
  Text,
  useNav,
} from '../../../components';
import { useBooks, useBooksQuery } from '../../../contexts';
import type { DueKind } from '../../../domain/tax/dueItems';
import { lineLabel } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import { markFiled, unmarkFiled } from '../../../services/books/filings';
import { type DueDetail, loadDueDetail } from '../../../services/books/taxPayments';
import type { ReportRequest } from '../../../services/reports/catalogue';
import { dayText } from '../../../utils/dates';
import { money, sumOf } from '../../../utils/money';
import { Pills } from '../parts/Pills';
import { statusPills } from './DueRow';
import { PaymentDialog } from './PaymentDialog';

/** The report that goes with each return or payment. */
const SCHEDULES: Record<DueKind, Omit<ReportRequest, 'period'>> = {
  vat: { report: 'vat-schedule' },
  whtFederal: { report: 'wht-schedule', authority: 'federal' },
  whtState: { report: 'wht-schedule', authority: 'state' },
  paye: { report: 'paye-schedule' },
  pension: { report: 'pension-list' },
  nhf: { report: 'nhf-list' },
  nhis: { report: 'payroll-summary' },
  employerReturn: { report: 'paye-annual-return' },
  cit: { report: 'company-tax' },
  pit: { report: 'personal-tax' },
};

function Filed({ detail: { item, differences } }: { detail: DueDetail }): ReactElement {
  const t = useT();
  const books = useBooks();
  const mark = (): Promise<void> => markFiled(books, [item.id]);
  return (
    <Card title={t('due.filing.title')} gap="md">
      <Text variant="small">
        {item.filing ? t('due.filing.filedOn', { date: item.filing.filedOn }) : t('due.filing.hint')}
      </Text>
      {differences.length > 0 && (
        <Notice
          tone="warning"
          title={t('due.filing.changed')}
          action={{ label: t('due.filing.again'), onPress: mark }}
        >
          {differences.map(({ line, before, after }) => (
            <Text key={line?.id ?? item.id} variant="small" tone="warning">
              {t('due.filing.difference', {
                name: line ? lineLabel(line, t) : t('tax.short.paye'),
                before,
                after,
                difference: money(after).minus(before).toFixed(),
              })}
            </Text>
          ))}
        </Notice>
      )}
      {item.filing ? (
        <Button kind="secondary" label={t('due.filing.unmark')} onPress={() => unmarkFiled(books, item.id)} />
      ) : (
        <Button kind="secondary" icon="check" label={t('due.filing.mark')} onPress={mark} />
      )}
    </Card>
  );
}

function Payments({ detail: { item, payments } }: { detail: DueDetail }): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const unnamed = money(item.paid).minus(sumOf(payments.map(({ amount }) => amount)));
  if (money(item.paid).isZero()) return null;
  return (
    <Section title={t('due.payments')}>
      <Card list>
        {payments.map(({ id, paidOn, date, description, amount }) => (
          <ListRow
            key={id}
            title={dayText(paidOn ?? date)}
            subtitle={description}
            amount={amount}
            onPress={() => nav.navigate('Entry', { id })}
          />
        ))}
        {!unnamed.isZero() && (
          <ListRow title={t('due.unnamed')} subtitle={t('due.unnamedHint')} amount={unnamed} />
        )}
      </Card>
    </Section>
  );
}

function Detail({ detail }: { detail: DueDetail }): ReactElement {
  const t = useT();
  const nav = useNav();
  const [isPaying, setPaying] = useState(false);
  const { item } = detail;
  const { lineId } = item;
  const outstanding = money(item.outstanding);
  const balance = {
    label: t(outstanding.lt(0) ? 'due.pills.overpaid' : 'due.outstanding'),
    amount: outstanding.abs(),
  };
  const due = t('due.by', { date: item.dueOn });
  return (
    <>
      {lineId === null ? (
        <HeadlineCard label={t('due.columns.date')} text={dayText(item.dueOn)} />
      ) : (
        <HeadlineCard label={balance.label} amount={balance.amount} caption={due} testID="outstanding" />
      )}
      <Pills pills={statusPills(item, t)} />
      <Text>{t(`due.about.${item.kind}`)}</Text>
      {item.status === 'overdue' && <Text variant="small">{t('due.penalties')}</Text>}
      {lineId !== null && (
        <>
          <Card gap="none">
            <FigureRow
              label={t('due.amount')}
              amount={item.amount}
              onPress={() => nav.push('Explain', { line: lineId })}
            />
            <FigureRow label={t('due.paid')} amount={money(item.paid).neg()} />
            <FigureRow kind="total" {...balance} />
          </Card>
          <Button
            kind={outstanding.gt(0) ? 'primary' : 'secondary'}
            icon="credit-card"
            label={t('due.record')}
            onPress={() => setPaying(true)}
          />
        </>
      )}
      <Button
        kind={lineId === null ? 'primary' : 'secondary'}
        icon="download"
        label={t(lineId === null ? 'due.openReturn' : 'due.openSchedule')}
        onPress={() => nav.navigate('Report', { ...SCHEDULES[item.kind], period: item.period })}
      />
      <Payments detail={detail} />
      <Filed detail={detail} />
      <EstimateNote />
      {isPaying && <PaymentDialog item={item} onClose={() => setPaying(false)} />}
    </>
  );
}

export function DueItemScreen({ route }: ScreenProps<'DueItem'>): ReactElement {
  const t = useT();
  const { id } = route.params;
  const query = useBooksQuery([id], (books) => loadDueDetail(books, id));
  const title = query.data?.item.title;
  return (
    <Screen width="form" title={title && t(title.key, title.values)}>
      <QueryView query={query}>{(detail) => <Detail detail={detail} />}</QueryView>
    </Screen>
  );
}
