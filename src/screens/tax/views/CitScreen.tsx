import type { ReactElement } from 'react';
import {
  Columns,
  EmptyState,
  EstimateNote,
  FigureRow,
  HeadlineCard,
  Stack,
  StatCard,
  StatRow,
  Text,
  useNav,
} from '../../../components';
import { citLayout, etrLayout, movementLayouts } from '../../../domain/tax/layouts';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import type { SizeTest, YearFigures } from '../../../types/yearFigures';
import { percentText } from '../../../utils/money';
import { DueLink } from '../due/DueList';
import { Basis } from '../parts/Basis';
import { LineCard, Movements } from '../parts/LineCard';
import { Notes } from '../parts/Notes';
import { TaxScreen } from '../parts/TaxScreen';
import { Adjustments } from './Adjustments';
import { SizeCard } from './SizeCard';

function EffectiveRate({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const { effectiveRate, yearId, lines } = figures;
  const isTested = `cit/${yearId}/etrShortfall` in lines;
  return (
    <LineCard section={etrLayout(figures)}>
      {effectiveRate !== null && (
        <FigureRow kind="strong" label={t('tax.effectiveRate')} text={percentText(effectiveRate)} />
      )}
      {!isTested && (
        <Text variant="small">{t(effectiveRate === null ? 'tax.cit.noRate' : 'tax.cit.outOfScope')}</Text>
      )}
    </LineCard>
  );
}

function Computation({ figures, test }: { figures: YearFigures; test: SizeTest }): ReactElement {
  const t = useT();
  const amountOf = (name: string): string => lineOf(figures, `cit/${figures.yearId}/${name}`).amount;
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="briefcase"
          label={t('lines.cit.payable.label')}
          amount={amountOf('payable')}
          caption={t(test.small ? 'tax.cit.small' : 'tax.beforePayments')}
          testID="headline"
        />
        <StatCard
          label={t('lines.cit.taxableProfit.label')}
          amount={amountOf('taxableProfit')}
          caption={t('tax.tapAnyLine')}
        />
      </StatRow>
      <EstimateNote />
      <Notes yearId={figures.yearId} notes={notesOn(figures, 'cit')} />
      <Columns min={400}>
        <Stack gap="lg">
          {citLayout(figures).map((section) => (
            <LineCard key={section.title} section={section} />
          ))}
        </Stack>
        <Stack gap="lg">
          <DueLink id={`incomeTax/${figures.yearId}`} />
          <SizeCard figures={figures} test={test} />
          <EffectiveRate figures={figures} />
          <Adjustments />
        </Stack>
      </Columns>
      <Movements sections={Object.values(movementLayouts(figures))} />
      <Basis figures={figures} report={{ report: 'company-tax' }} />
    </>
  );
}

export function CitScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <TaxScreen>
      {(figures) =>
        figures.sizeTest ? (
          <Computation figures={figures} test={figures.sizeTest} />
        ) : (
          <EmptyState
            icon="briefcase"
            title={t('tax.notApplicable')}
            text={t('tax.why.cit')}
            action={{ label: t('tax.cit.seePit'), onPress: () => nav.replace('Pit') }}
          />
        )
      }
    </TaxScreen>
  );
}
