import type { Profile } from '../../domain/profile';

/** What can be asked for. This file stays small, because the rest of the folder loads only when it is needed. */

export const EXPORT_FORMATS = ['pdf', 'xlsx', 'excelCsv', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** About a hundred pages, which is as much as a phone's printer can be trusted with. */
export const MOST_PDF_ROWS = 3000;
export const PREVIEW_ROWS = 25;

export const REPORT_GROUPS = ['tax', 'books', 'payroll'] as const;

/** A `span` is a fiscal year or one of its months. A `run` is a payroll month, and a `payYear` a calendar year. */
export type PeriodKind = 'year' | 'span' | 'run' | 'payYear';

interface Listing {
  group: (typeof REPORT_GROUPS)[number];
  period: PeriodKind;
  /** Left out where all are offered. */
  formats?: readonly ExportFormat[];
}

/** Each id also names the report's file. */
const LISTINGS = {
  'company-tax': { group: 'tax', period: 'year' },
  'personal-tax': { group: 'tax', period: 'year' },
  'vat-schedule': { group: 'tax', period: 'span' },
  'wht-schedule': { group: 'tax', period: 'span' },
  'wht-credits': { group: 'tax', period: 'span' },
  'capital-allowances': { group: 'tax', period: 'year' },
  'capital-gains': { group: 'tax', period: 'year' },
  'profit-and-loss': { group: 'books', period: 'year' },
  'cash-flow': { group: 'books', period: 'span' },
  inventory: { group: 'books', period: 'year' },
  ledger: { group: 'books', period: 'span' },
  'payroll-summary': { group: 'payroll', period: 'run' },
  'paye-schedule': { group: 'payroll', period: 'run' },
  'paye-lagos-upload': { group: 'payroll', period: 'run', formats: ['csv', 'excelCsv', 'xlsx'] },
  'paye-annual-return': { group: 'payroll', period: 'payYear' },
  'pension-list': { group: 'payroll', period: 'run' },
  'nhf-list': { group: 'payroll', period: 'run' },
  'bank-payments': { group: 'payroll', period: 'run' },
} as const satisfies Record<string, Listing>;

export type ReportId = keyof typeof LISTINGS;
export const REPORTS: Record<ReportId, Listing> = LISTINGS;

/** A company or an NGO has no personal computation, and an individual no corporate one. */
export const reportsFor = ({ company }: Profile): ReportId[] =>
  (Object.keys(REPORTS) as ReportId[]).filter(
    (id) => id !== (company.entityType === 'individual' ? 'company-tax' : 'personal-tax'),
  );

export interface ReportRequest {
  report: ReportId;
  /** A month, `2026-03`, or a year, `2026`: a fiscal year's id, or for the annual return a calendar year. */
  period: string;
  /** Narrows a return to one authority: a state for PAYE, and `federal` or `state` for WHT. */
  authority?: string;
}
