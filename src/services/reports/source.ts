import type { Profile } from '../../domain/profile';
import type { Translate } from '../../types/message';
import type { Repository } from '../database/repository';
import type { ReportRequest } from './catalogue';
import type { Report } from './model';

/** What a report is built from. */
export interface ReportSource {
  repo: Repository;
  profile: Profile;
  request: ReportRequest;
  t: Translate;
  /** How many rows of a long list to load. Totals always cover them all. */
  rowLimit: number;
}

export type BuildReport = (source: ReportSource) => Promise<Report>;

export const titleOf = ({ request, t }: ReportSource): string => t(`reports.name.${request.report}`);

/** The part of a report that differs from one to the next. */
export type ReportBody = Pick<Report, 'tables'> &
  Partial<Pick<Report, 'stamp' | 'warnings' | 'footnotes' | 'facts' | 'authorities'>>;
