import type { ReactElement } from 'react';
import { EstimateNote, HeadlineCard, Notice, QueryView, Screen, type ScreenProps } from '../../../components';
import { useProfile } from '../../../contexts';
import { vatLayout } from '../../../domain/tax/layouts';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { startYearOf } from '../../../domain/years';
import { useT } from '../../../i18n/useT';
import { Basis } from '../parts/Basis';
import { LineCard } from '../parts/LineCard';
import { Notes } from '../parts/Notes';
import { useYearFigures } from '../parts/useYearFigures';

export function VatMonthScreen({ route }: ScreenProps<'VatMonth'>): ReactElement {
  const t = useT();
  const { month } = route.params;
  const query = useYearFigures(String(startYearOf(month, useProfile().company.fyStartMonth)));
  return (
    <Screen width="form" title={t('due.title.vat', { month })}>
      <QueryView query={query}>
        {(figures) => (
          <>
            <HeadlineCard
              icon="percent"
              label={t('tax.vat.columns.payable')}
              amount={lineOf(figures, `vat/${month}/payable`).amount}
              caption={t('tax.beforePayments')}
              testID="headline"
            />
            <EstimateNote />
            {figures.months.some((row) => row.month === month && row.oldLaw) && (
              <Notice tone="warning" text={t('tax.vat.oldLaw')} />
            )}
            <Notes
              yearId={figures.yearId}
              notes={notesOn(figures, 'vat').filter(({ kind }) => kind === 'uncategorised')}
            />
            {vatLayout(figures, month).map((section) => (
              <LineCard key={section.title} section={section} />
            ))}
            <Basis figures={figures} report={{ report: 'vat-schedule', period: month }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
