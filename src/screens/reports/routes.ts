import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';

export type ReportsTabParams = undefined;

export const reportsTab: RouteEntry = { title: 'common.tabs.reports', path: 'reports', screen: () => Screen };

export type ReportParams = Record<never, never>;

export const reportRoutes: RouteTable<ReportParams> = {};
