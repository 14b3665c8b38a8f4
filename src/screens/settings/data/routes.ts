import type { RouteTable } from '../../../components';
import { Screen } from '../../../components';

export type DataParams = {
  Backup: undefined;
  Restore: undefined;
  Reset: undefined;
};

export const dataRoutes: RouteTable<DataParams> = {
  Backup: { title: 'common.appName', path: 'backup', screen: () => Screen },
  Restore: { title: 'common.appName', path: 'restore', screen: () => Screen, inFirstRun: true },
  Reset: { title: 'common.appName', path: 'reset', screen: () => Screen },
};
