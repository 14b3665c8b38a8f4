import type { RouteEntry, RouteTable } from '../../components';
import type { ReportRequest } from '../../services/reports/catalogue';
import { PaySlipsScreen } from './PaySlipsScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsTabParams = undefined;

export const reportsTab: RouteEntry = {
  title: 'common.tabs.reports',
  path: 'reports',
  screen: () => ReportsScreen,
};

export type ReportParams = {
  /** Without a period, it opens on the active year, or on the latest payroll run. */
  Report: Pick<ReportRequest, 'report'> & Partial<ReportRequest>;
  PaySlips: undefined;
};

export const reportRoutes: RouteTable<ReportParams> = {
  Report: { title: 'reports.page.report', path: 'report/:report', screen: () => ReportScreen },
  PaySlips: { title: 'reports.slip.name', path: 'pay-slips', screen: () => PaySlipsScreen },
};
