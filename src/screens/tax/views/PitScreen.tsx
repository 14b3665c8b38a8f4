import { Fragment, type ReactElement } from 'react';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  EstimateNote,
  HeadlineCard,
  Notice,
  Section,
  Stack,
  StatCard,
  StatRow,
  useNav,
} from '../../../components';
import { useActiveYear } from '../../../contexts';
import { type LayoutSection, movementLayouts, payeLayout, pitLayout } from '../../../domain/tax/layouts';
import { lineOf, notesOn } from '../../../domain/tax/lines';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import type { YearFigures } from '../../../types/yearFigures';
import { percentText } from '../../../utils/money';
import { DueLink } from '../due/DueList';
import { Basis } from '../parts/Basis';
import { LineCard, LineRow, Movements } from '../parts/LineCard';
import { Meter } from '../parts/Meter';
import { Notes } from '../parts/Notes';
import { TaxScreen } from '../parts/TaxScreen';
import { Adjustments } from './Adjustments';

/** Income fills each band in turn, and only the part in a band bears that band's rate. */
function Bands({ section }: { section: LayoutSection }): ReactElement {
  const t = useT();
  return (
    <Card title={t(section.title)} subtitle={t('tax.pit.bandsHint')} gap="none">
      <Stack gap="none" style={{ marginTop: space.sm }}>
        {section.rows.map((row) => {
          const { income, width, rate } = row.line.values ?? {};
          return (
            <Fragment key={row.line.id}>
              <LineRow
                row={row}
                note={income && t(income === '0' ? 'tax.pit.notReached' : 'tax.pit.inBand', { income })}
              />
              {income !== undefined && income !== '0' && (
                <Meter filled={income} of={width || income} tone={rate === '0' ? 'success' : 'info'} />
              )}
            </Fragment>
          );
        })}
      </Stack>
    </Card>
  );
}

function OwnTax({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  const isOpen = useActiveYear().status === 'open';
  const { yearId, effectiveRate, marginalRate } = figures;
  const { business, income, bands, payable } = pitLayout(figures);
  return (
    <>
      <StatRow>
        <HeadlineCard
          icon="user"
          label={t('lines.pit.payable.label')}
          amount={lineOf(figures, `pit/${yearId}/payable`).amount}
          caption={t('tax.beforePayments')}
          testID="headline"
        />
        <StatCard
          label={t('tax.effectiveRate')}
          text={percentText(effectiveRate ?? '0')}
          caption={t('tax.pit.marginal', { rate: marginalRate ?? '0' })}
        />
      </StatRow>
      <EstimateNote />
      <Notes yearId={yearId} notes={notesOn(figures, 'pit')} />
      <Columns min={400}>
        <Stack gap="lg">
          <LineCard section={business} />
          <Adjustments />
          <LineCard section={income}>
            {isOpen && (
              <Stack style={{ marginTop: space.sm }}>
                <Button
                  kind="secondary"
                  icon="edit-2"
                  label={t('tax.personal.title')}
                  onPress={() => nav.navigate('Personal', { year: yearId })}
                />
              </Stack>
            )}
          </LineCard>
        </Stack>
        <Stack gap="lg">
          <Bands section={bands} />
          <LineCard section={payable} />
          <DueLink id={`incomeTax/${yearId}`} />
        </Stack>
      </Columns>
      <Movements sections={Object.values(movementLayouts(figures))} />
    </>
  );
}

function StaffPaye({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const nav = useNav();
  if (lineOf(figures, `paye/${figures.yearId}/total`).sum?.length === 0) {
    const open = { label: t('tax.paye.open'), onPress: () => nav.popTo('Tabs', { screen: 'Payroll' }) };
    return (
      <Card>
        <EmptyState icon="users" title={t('tax.paye.none')} text={t('tax.paye.noneText')} action={open} />
      </Card>
    );
  }
  return (
    <Columns min={400}>
      {payeLayout(figures).map((section, index) => (
        <LineCard
          key={section.title}
          section={section}
          subtitle={t(index === 0 ? 'tax.paye.slipsHint' : 'tax.paye.statesHint')}
        />
      ))}
    </Columns>
  );
}

function Computation({ figures }: { figures: YearFigures }): ReactElement {
  const t = useT();
  const { yearId } = figures;
  const isIndividual = figures.incomeTax === 'pit';
  const payeNotes = notesOn(figures, 'paye').filter(
    (note) => !isIndividual || !notesOn(figures, 'pit').includes(note),
  );
  return (
    <>
      {isIndividual ? (
        <OwnTax figures={figures} />
      ) : (
        <>
          <HeadlineCard
            icon="users"
            label={t('lines.paye.year.label')}
            amount={lineOf(figures, `paye/${yearId}/total`).amount}
            caption={t('tax.beforePayments')}
            testID="headline"
          />
          <EstimateNote />
          <Notice text={t('tax.why.pit')} />
        </>
      )}
      <Section title={t('tax.paye.title')}>
        <Notes yearId={yearId} notes={payeNotes} />
        <StaffPaye figures={figures} />
      </Section>
      <Basis figures={figures} report={isIndividual ? { report: 'personal-tax' } : undefined} />
    </>
  );
}

export function PitScreen(): ReactElement {
  return <TaxScreen>{(figures) => <Computation figures={figures} />}</TaxScreen>;
}
