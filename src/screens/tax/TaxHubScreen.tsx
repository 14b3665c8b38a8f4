import type { ReactElement } from 'react';
import { Columns, EstimateNote, QueryView, Screen, Section, Text, YearSwitcher } from '../../components';
import { useActiveYear, useBooksQuery, useProfile } from '../../contexts';
import { useT } from '../../i18n/useT';
import { figuresOfYear, loadDues, loadTaxPosition } from '../../services/books/taxes';
import { DueSummary } from './due/DueSummary';
import { Notes } from './parts/Notes';
import { TaxCard, TAXES } from './TaxCard';

/** The others stand beside the tax that they concern. */
const HUB_NOTES = ['beganUnderOldLaw', 'uncategorised', 'estimateDecides', 'vatOutgrown', 'vatProfessional'];

export function TaxHubScreen(): ReactElement {
  const t = useT();
  const year = useActiveYear();
  const { company } = useProfile();
  const query = useBooksQuery([year.id], async (books) => ({
    figures: figuresOfYear(await loadTaxPosition(books), year.id),
    dues: await loadDues(books),
  }));
  return (
    <Screen subtitle={company.name} actions={<YearSwitcher />}>
      <QueryView query={query}>
        {({ figures, dues }) => (
          <>
            <DueSummary items={dues.items} />
            <EstimateNote />
            <Notes
              yearId={figures.yearId}
              notes={figures.notes.filter(({ kind }) => HUB_NOTES.includes(kind))}
            />
            <Section title={t('tax.hub.year', { year: year.label })}>
              <Columns min={300} gap="md">
                {TAXES.map((tax) => (
                  <TaxCard key={tax} tax={tax} figures={figures} />
                ))}
              </Columns>
            </Section>
            <Text variant="small">{t('tax.ruleSet', { version: figures.ruleVersion })}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
