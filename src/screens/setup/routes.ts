import type { RouteTable } from '../../components';
import { SetupScreen } from './SetupScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type SetupParams = {
  Welcome: undefined;
  Setup: undefined;
};

export const setupRoutes: RouteTable<SetupParams> = {
  Welcome: { title: 'setup.welcome.title', path: 'welcome', screen: () => WelcomeScreen },
  Setup: { title: 'setup.title', path: 'setup', screen: () => SetupScreen },
};
