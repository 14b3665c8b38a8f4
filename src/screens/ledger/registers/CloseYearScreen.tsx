import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  EstimateNote,
  FigureRow,
  Notice,
  QueryView,
  Row,
  Screen,
  type ScreenProps,
  Segmented,
  Stack,
  Text,
  useNav,
} from '../../../components';
import { useBooks, useBooksQuery, useFeedback } from '../../../contexts';
import { lineOf } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import {
  closeYear,
  type ClosingCheck,
  loadClosingCheck,
  needsTurnoverChoice,
  type TurnoverChoice,
} from '../../../services/books/yearClose';
import { useIsWide } from '../../../theme';
import type { MessageKey } from '../../../types/message';
import { monthOf } from '../../../utils/dates';
import { sumOf } from '../../../utils/money';
import { ClosingChecks, findingsOf } from './ClosingChecks';

function CarriedForward({ check: { year, figures } }: { check: ClosingCheck }): ReactElement {
  const t = useT();
  const { id } = year;
  const rows: [MessageKey, ...lineIds: string[]][] = [
    ['years.close.cash', `cash/${id}/closing`],
    ['assets.stock.closing', `stock/${id}/closing`],
    ['assets.wdv', ...figures.assetIds.map((asset) => `asset/${id}/${asset}/taxWdv`)],
    ['years.close.loss', `relief/${id}/lossCarried`],
    ['years.close.allowances', `relief/${id}/allowanceCarried`],
    ['years.close.capitalLoss', `cgt/${id}/lossCarried`],
    ['years.close.whtCredit', `${figures.incomeTax}/${id}/whtCarried`],
    ['years.close.vatCredit', `vat/${monthOf(year.endDate)}/creditCarried`],
  ];
  return (
    <Card gap="sm" title={t('years.close.carried')}>
      <Stack gap="none">
        {rows.map(([label, ...lineIds]) => (
          <FigureRow
            key={label}
            label={t(label)}
            amount={sumOf(lineIds.map((lineId) => lineOf(figures, lineId).amount))}
          />
        ))}
      </Stack>
    </Card>
  );
}

function Closing({ check }: { check: ClosingCheck }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const wide = useIsWide();
  const { confirm, toast } = useFeedback();
  const [choice, setChoice] = useState<TurnoverChoice | null>(null);
  const { year, figures } = check;
  const named = { year: year.label };
  const mustChoose = needsTurnoverChoice(figures);
  const waiting = mustChoose && choice === null;

  const close = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('years.close.confirmTitle', named),
      text: t('years.close.text'),
      points: findingsOf(check, books.today(), t).flatMap(({ passed, title, text }) =>
        passed ? [] : `${title}. ${text}`,
      ),
      confirmLabel: t('years.close.confirm'),
    });
    if (!agreed) return;
    await closeYear(books, year.id, choice);
    toast(t('years.close.done', named));
    nav.goBack();
  };

  const footer = (
    <>
      {waiting && (
        <Text variant="small" tone="warning">
          {t('years.faults.chooseTurnover')}
        </Text>
      )}
      <Row justify="flex-end">
        <Button
          grow={!wide}
          icon="lock"
          label={t('years.close.action', named)}
          disabled={waiting}
          onPress={close}
        />
      </Row>
    </>
  );
  const choices = (['ledger', 'estimate'] as const).map((value) => ({
    value,
    label: t(`years.close.choose.${value}`),
  }));
  return (
    <Screen width="form" title={t('years.close.action', named)} footer={footer}>
      <Text tone="muted">{t('years.close.text')}</Text>
      <ClosingChecks check={check} />
      <Card gap="sm" title={t('years.close.turnover')}>
        <Stack gap="none">
          <FigureRow
            label={t('years.close.ledgerTurnover')}
            amount={lineOf(figures, `profit/${year.id}/turnover`).amount}
          />
          <FigureRow
            label={t('years.size.turnoverEstimate')}
            amount={lineOf(figures, `size/${year.id}/estimate`).amount}
          />
        </Stack>
        {mustChoose && (
          <>
            <Notice tone="warning" text={t('years.close.turnoverText')} />
            <Segmented<TurnoverChoice | null>
              label={t('years.close.turnover')}
              options={choices}
              value={choice}
              onChange={setChoice}
            />
          </>
        )}
      </Card>
      <CarriedForward check={check} />
      <EstimateNote />
    </Screen>
  );
}

export function CloseYearScreen({ route }: ScreenProps<'CloseYear'>): ReactElement {
  const t = useT();
  const { yearId } = route.params;
  const query = useBooksQuery([yearId], (books) => loadClosingCheck(books, yearId));
  if (!query.error && query.data?.year.status === 'open') return <Closing check={query.data} />;
  return (
    <Screen width="form">
      <QueryView query={query}>
        {({ year }) => <EmptyState icon="lock" title={t('years.close.done', { year: year.label })} />}
      </QueryView>
    </Screen>
  );
}
