import type { ReactElement } from 'react';
import {
  Card,
  Columns,
  EmptyState,
  EstimateNote,
  HeadlineCard,
  Section,
  Stack,
  StatCard,
  StatRow,
  useNav,
} from '../../../components';
import { cgtLayout, movementLayouts } from '../../../domain/tax/layouts';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import type { YearFigures } from '../../../types/yearFigures';
import { Paged } from '../../ledger/import/Paged';
import { Basis } from '../parts/Basis';
import { LineCard, MovementCard } from '../parts/LineCard';
import { Notes, splitNotes } from '../parts/Notes';
import { TaxScreen } from '../parts/TaxScreen';

function Computation({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { yearId, incomeTax } = figures;
  const { disposals, summary } = cgtLayout(figures);
  const notes = splitNotes(notesOn(figures, 'cgt'));
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="trending-up"
          label={t('lines.cgt.tax.label')}
          amount={lineOf(figures, `cgt/${yearId}/tax`).amount}
          caption={t(`tax.cgt.partOf.${incomeTax}`)}
          testID="headline"
        />
        <StatCard
          label={t('lines.cgt.chargeableGains.label')}
          amount={lineOf(figures, `cgt/${yearId}/chargeableGains`).amount}
          caption={t('tax.tapAnyLine')}
        />
      </StatRow>
      <EstimateNote />
      <Notes yearId={yearId} notes={notes.before} />
      <Columns min={400}>
        <Section title={t('tax.cgt.disposals')}>
          {disposals.length === 0 ? (
            <Card>
              <EmptyState
                icon="truck"
                title={t('tax.cgt.none')}
                text={t('tax.cgt.noneText')}
                action={{
                  label: t('tax.remedies.capexNotRegistered'),
                  onPress: () => nav.navigate('Assets'),
                }}
              />
            </Card>
          ) : (
            <Paged items={disposals}>
              {(shown) => (
                <Stack gap="lg">
                  {shown.map((section) => (
                    <LineCard
                      key={section.rows[0]?.line.id}
                      section={section}
                      subtitle={t('tax.cgt.sold', section.values)}
                    />
                  ))}
                </Stack>
              )}
            </Paged>
          )}
        </Section>
        <Section title={t('tax.cgt.year')}>
          <Stack gap="lg">
            {summary.map((section) => (
              <LineCard key={section.title} section={section} />
            ))}
            <MovementCard section={movementLayouts(figures).capitalLosses} />
            <Notes yearId={yearId} notes={notes.after} />
          </Stack>
        </Section>
      </Columns>
      <Basis figures={figures} report={{ report: 'capital-gains' }} />
    </>
  );
}

export function CgtScreen(): ReactElement {
  return <TaxScreen>{(figures) => <Computation figures={figures} />}</TaxScreen>;
}
