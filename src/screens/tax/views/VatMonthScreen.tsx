import type { ReactElement } from 'react';
import {
  Columns,
  EstimateNote,
  HeadlineCard,
  Notice,
  QueryView,
  Screen,
  type ScreenProps,
  Stack,
  StatCard,
  StatRow,
} from '../../../components';
import { useProfile } from '../../../contexts';
import { apportionmentLayout, vatLayout } from '../../../domain/tax/layouts';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { yearHolding } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import type { YearFigures } from '../../../types/yearFigures';
import { firstDayOf, isDay, type Month } from '../../../utils/dates';
import { DueLink } from '../due/DueList';
import { Basis } from '../parts/Basis';
import { LineCard } from '../parts/LineCard';
import { Notes } from '../parts/Notes';
import { useYearFigures } from '../parts/useYearFigures';

function Computation({ figures, month }: { figures: YearFigures; month: Month }): ReactElement {
  const t = useT();
  const amountOf = (name: string): string => lineOf(figures, `vat/${month}/${name}`).amount;
  const standing = figures.months.find((row) => row.month === month);
  const [sales, input, net] = vatLayout(figures, month);
  const apportionment = apportionmentLayout(figures, month);
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="percent"
          label={t('tax.vat.columns.payable')}
          amount={amountOf('payable')}
          caption={t('tax.beforePayments')}
          testID="headline"
        />
        <StatCard
          label={t('tax.vat.columns.creditCarried')}
          amount={amountOf('creditCarried')}
          caption={t('tax.vat.toNextMonth')}
        />
      </StatRow>
      <EstimateNote />
      {standing?.oldLaw && <Notice tone="warning" text={t('tax.vat.oldLaw')} />}
      {standing?.vatRegistered === false && <Notice text={t('tax.why.vat')} />}
      <Notes
        yearId={figures.yearId}
        notes={notesOn(figures, 'vat').filter(({ kind }) => kind === 'uncategorised')}
      />
      <Columns min={400}>
        <Stack gap="lg">
          {sales && <LineCard section={sales} />}
          {input && <LineCard section={input} />}
          {apportionment && <LineCard section={apportionment} subtitle={t('tax.vat.apportionmentHint')} />}
        </Stack>
        <Stack gap="lg">
          {net && <LineCard section={net} />}
          <DueLink id={`vat/${month}`} />
        </Stack>
      </Columns>
      <Basis figures={figures} report={{ report: 'vat-schedule', period: month }} />
    </>
  );
}

function MonthOfYear({ month, yearId }: { month: Month; yearId: string }): ReactElement {
  const t = useT();
  const query = useYearFigures(yearId);
  return (
    <Screen title={t('due.title.vat', { month })}>
      <QueryView query={query}>{(figures) => <Computation figures={figures} month={month} />}</QueryView>
    </Screen>
  );
}

export function VatMonthScreen({ route }: ScreenProps<'VatMonth'>): ReactElement {
  const t = useT();
  const { month } = route.params;
  const { years } = useProfile();
  // An address can outlive the books that it was for.
  const year = isDay(firstDayOf(month)) ? yearHolding(years, firstDayOf(month)) : undefined;
  if (year) return <MonthOfYear key={year.id} month={month} yearId={year.id} />;
  return (
    <Screen>
      <Notice tone="warning" text={t('tax.vat.noSuchMonth')} />
    </Screen>
  );
}
