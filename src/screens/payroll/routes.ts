import type { RouteEntry, RouteTable } from '../../components';
import { EmployeeFormScreen } from './EmployeeFormScreen';
import { EmployeeScreen } from './EmployeeScreen';
import { PayrollScreen } from './PayrollScreen';
import { PayslipScreen } from './PayslipScreen';
import { RosterImportScreen } from './RosterImportScreen';
import { RunScreen } from './RunScreen';
import { RunsScreen } from './RunsScreen';

export type PayrollTabParams = undefined;

export const payrollTab: RouteEntry = {
  title: 'common.tabs.payroll',
  path: 'payroll',
  screen: () => PayrollScreen,
};

export type PayrollParams = {
  PayrollRuns: undefined;
  PayrollRun: { month: string };
  Payslip: { month: string; employeeId: string };
  Employee: { id: string };
  /** `open` unfolds the details for returns, or the earlier pay. */
  EmployeeForm: { id?: string; open?: 'details' | 'earlier' } | undefined;
  RosterImport: undefined;
};

export const payrollRoutes: RouteTable<PayrollParams> = {
  PayrollRuns: { title: 'payroll.runs.title', path: 'payroll/runs', screen: () => RunsScreen },
  PayrollRun: { title: 'payroll.run.title', path: 'payroll/run/:month', screen: () => RunScreen },
  Payslip: {
    title: 'payroll.slip.title',
    path: 'payroll/slip/:month/:employeeId',
    screen: () => PayslipScreen,
  },
  Employee: { title: 'roster.employee', path: 'payroll/employee/:id', screen: () => EmployeeScreen },
  EmployeeForm: {
    title: 'roster.form.title',
    path: 'payroll/employee-form',
    screen: () => EmployeeFormScreen,
  },
  RosterImport: { title: 'roster.import.title', path: 'payroll/import', screen: () => RosterImportScreen },
};
