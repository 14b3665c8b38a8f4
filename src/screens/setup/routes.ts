import type { RouteTable } from '../../components';
import { Screen } from '../../components';

export type SetupParams = {
  Welcome: undefined;
};

export const setupRoutes: RouteTable<SetupParams> = {
  Welcome: { title: 'setup.title', path: 'welcome', screen: () => Screen },
};
