import type { RouteTable } from '../../../components';
import { BackupScreen } from './BackupScreen';
import { ResetScreen } from './ResetScreen';
import { RestoreScreen } from './RestoreScreen';

export type DataParams = {
  Backup: undefined;
  Restore: undefined;
  Reset: undefined;
};

export const dataRoutes: RouteTable<DataParams> = {
  Backup: { title: 'backup.title', path: 'backup', screen: () => BackupScreen },
  Restore: { title: 'backup.restore.title', path: 'restore', screen: () => RestoreScreen, inFirstRun: true },
  Reset: { title: 'backup.reset.title', path: 'reset', screen: () => ResetScreen },
};
