import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';

export type PayrollTabParams = undefined;

export const payrollTab: RouteEntry = { title: 'common.tabs.payroll', path: 'payroll', screen: () => Screen };

export type PayrollParams = {
  PayrollRun: { month: string };
  Employee: { id: string };
};

export const payrollRoutes: RouteTable<PayrollParams> = {
  PayrollRun: { title: 'common.appName', path: 'payroll/run/:month', screen: () => Screen },
  Employee: { title: 'common.appName', path: 'payroll/employee/:id', screen: () => Screen },
};
