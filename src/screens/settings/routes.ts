import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';

export type SettingsTabParams = undefined;

export const settingsTab: RouteEntry = {
  title: 'common.tabs.settings',
  path: 'settings',
  screen: () => Screen,
};

export type SettingsParams = {
  Profile: undefined;
  OpeningBalances: undefined;
  VatRegistration: undefined;
  Disclaimer: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Profile: { title: 'settings.profile.title', path: 'profile', screen: () => Screen },
  OpeningBalances: { title: 'settings.opening.title', path: 'opening-balances', screen: () => Screen },
  VatRegistration: { title: 'settings.vat.title', path: 'vat-registration', screen: () => Screen },
  Disclaimer: { title: 'disclaimer.title', path: 'disclaimer', screen: () => Screen, inFirstRun: true },
};
