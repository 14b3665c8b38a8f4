import { format } from 'date-fns/format';
import type { BooksSummary } from '../../../services/backup/summary';
import type { Translate } from '../../../types/message';
import { dateOfDay, firstDayOf, monthAt } from '../../../utils/dates';
import type { Fact } from './SideBySide';
import { countText } from './wording';

/** The kinds of record that the preview names. */
export const NAMED_RECORDS = [
  'transactions',
  'assets',
  'employees',
  'payrollRuns',
  'counterparties',
  'ruleSets',
] as const;

export function businessFacts({ company }: BooksSummary, t: Translate): Fact[] {
  const firstDay = dateOfDay(firstDayOf(monthAt(2026, company.fyStartMonth)));
  return [
    { label: t('backup.preview.name'), value: company.name },
    { label: t('backup.preview.entityType'), value: t(`setup.entityTypes.${company.entityType}`) },
    { label: t('backup.preview.taxId'), value: company.taxId ?? t('backup.preview.notGiven') },
    { label: t('backup.preview.sector'), value: t(`setup.sectors.${company.sector}`) },
    { label: t('backup.preview.address'), value: company.address || t('backup.preview.notGiven') },
    { label: t('backup.preview.yearStarts'), value: format(firstDay, 'MMMM') },
  ];
}

export const recordFacts = ({ counts }: BooksSummary, t: Translate): Fact[] =>
  NAMED_RECORDS.map((kind) => ({ label: t(`backup.records.${kind}`), value: countText(counts[kind]) }));

export function yearFacts({ years }: BooksSummary, yearLabel: string, t: Translate): Fact[] {
  const year = years.find(({ label }) => label === yearLabel);
  const isAmount = year !== undefined;
  return [
    { label: t('backup.preview.status'), value: t(`backup.preview.${year?.status ?? 'absent'}`) },
    { label: t('backup.records.transactions'), value: year ? countText(year.count) : '–' },
    { label: t('backup.preview.income'), value: year?.income ?? '–', isAmount },
    { label: t('backup.preview.expense'), value: year?.expense ?? '–', isAmount },
  ];
}
