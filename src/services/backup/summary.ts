import { type LedgerTotals, ledgerTotals } from '../../domain/ledger/ledgerTotals';
import type { EntryGroup } from '../../domain/ledger/totals';
import type { Company } from '../../types/company';
import type { FiscalYear } from '../../types/year';
import type { BookTable } from '../database/backupQueries';

export type Tally = Pick<EntryGroup, 'type' | 'kind' | 'count' | 'amount'>;
export type YearSummary = Pick<FiscalYear, 'id' | 'label' | 'status'> & LedgerTotals;

/** A set of books in brief. A file and this device are both put into this shape, to stand side by side. */
export interface BooksSummary {
  company: Company;
  years: YearSummary[];
  counts: Record<BookTable, number>;
}

export const summariseYears = (
  years: readonly FiscalYear[],
  talliesOf: (year: FiscalYear) => readonly Tally[],
): YearSummary[] =>
  years.map((year) => ({
    id: year.id,
    label: year.label,
    status: year.status,
    ...ledgerTotals(talliesOf(year)),
  }));
