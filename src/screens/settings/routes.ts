import type { RouteEntry, RouteTable } from '../../components';
import { DeviceLockScreen } from './DeviceLockScreen';
import { DisclaimerScreen } from './DisclaimerScreen';
import { OpeningBalancesScreen } from './OpeningBalancesScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsTab } from './SettingsTab';
import { VatRegistrationScreen } from './VatRegistrationScreen';

export type SettingsTabParams = undefined;

export const settingsTab: RouteEntry = {
  title: 'common.tabs.settings',
  path: 'settings',
  screen: () => SettingsTab,
};

export type SettingsParams = {
  Profile: undefined;
  OpeningBalances: undefined;
  VatRegistration: undefined;
  DeviceLock: undefined;
  Disclaimer: undefined;
};

export const settingsRoutes: RouteTable<SettingsParams> = {
  Profile: { title: 'settings.profile.title', path: 'profile', screen: () => ProfileScreen },
  OpeningBalances: {
    title: 'settings.opening.title',
    path: 'opening-balances',
    screen: () => OpeningBalancesScreen,
  },
  VatRegistration: {
    title: 'settings.vat.title',
    path: 'vat-registration',
    screen: () => VatRegistrationScreen,
  },
  DeviceLock: { title: 'settings.lock.title', path: 'device-lock', screen: () => DeviceLockScreen },
  Disclaimer: {
    title: 'disclaimer.title',
    path: 'disclaimer',
    screen: () => DisclaimerScreen,
    inFirstRun: true,
  },
};
