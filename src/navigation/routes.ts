import type { IconName, RouteEntry } from '../components';
import type { TabParams } from '../components/routing';
import { importRoutes, type ImportParams } from '../screens/ledger/import/routes';
import {
  registerRoutes,
  yearRoutes,
  type RegisterParams,
  type YearParams,
} from '../screens/ledger/registers/routes';
import { ledgerRoutes, ledgerTab, type LedgerParams, type LedgerTabParams } from '../screens/ledger/routes';
import {
  payrollRoutes,
  payrollTab,
  type PayrollParams,
  type PayrollTabParams,
} from '../screens/payroll/routes';
import {
  reportRoutes,
  reportsTab,
  type ReportParams,
  type ReportsTabParams,
} from '../screens/reports/routes';
import { dataRoutes, type DataParams } from '../screens/settings/data/routes';
import {
  settingsRoutes,
  settingsTab,
  type SettingsParams,
  type SettingsTabParams,
} from '../screens/settings/routes';
import { ruleRoutes, type RuleParams } from '../screens/settings/rules/routes';
import { setupRoutes, type SetupParams } from '../screens/setup/routes';
import { taxRoutes, taxTab, type TaxParams, type TaxTabParams } from '../screens/tax/routes';

declare module '../components/routing' {
  interface StackRoutes
    extends
      LedgerParams,
      ImportParams,
      RegisterParams,
      YearParams,
      PayrollParams,
      TaxParams,
      ReportParams,
      DataParams,
      RuleParams,
      SettingsParams,
      SetupParams {}

  interface TabRoutes {
    Ledger: LedgerTabParams;
    Payroll: PayrollTabParams;
    Tax: TaxTabParams;
    Reports: ReportsTabParams;
    Settings: SettingsTabParams;
  }
}

export type NamedRoute = RouteEntry & { name: string };
export type TabRoute = RouteEntry & { name: keyof TabParams; icon: IconName };

const named = (table: Record<string, RouteEntry>): NamedRoute[] =>
  Object.entries(table).map(([name, entry]) => ({ name, ...entry }));

export const TABS: readonly TabRoute[] = [
  { name: 'Ledger', icon: 'book-open', ...ledgerTab },
  { name: 'Payroll', icon: 'users', ...payrollTab },
  { name: 'Tax', icon: 'percent', ...taxTab },
  { name: 'Reports', icon: 'file-text', ...reportsTab },
  { name: 'Settings', icon: 'settings', ...settingsTab },
];

const ROUTES_OF_TAB: Record<TabRoute['name'], Record<string, RouteEntry>> = {
  Ledger: { ...ledgerRoutes, ...importRoutes, ...registerRoutes },
  Payroll: payrollRoutes,
  Tax: taxRoutes,
  Reports: reportRoutes,
  Settings: { ...dataRoutes, ...ruleRoutes, ...settingsRoutes, ...yearRoutes },
};

/** The screens that open over the tabs. */
export const BOOK_ROUTES = Object.values(ROUTES_OF_TAB).flatMap(named);

export const tabHolding = (routeName: string): TabRoute['name'] | undefined =>
  TABS.find(({ name }) => routeName in ROUTES_OF_TAB[name])?.name;

export const FIRST_RUN_ROUTES = [...named(setupRoutes), ...BOOK_ROUTES.filter((route) => route.inFirstRun)];

export const routeNamed = (name: string | undefined): RouteEntry | undefined =>
  [...TABS, ...BOOK_ROUTES, ...FIRST_RUN_ROUTES].find((route) => route.name === name);
