import type { RouteTable } from '../../../components';
import { Screen } from '../../../components';

export type ImportParams = {
  ImportStatement: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {
  ImportStatement: { title: 'common.appName', path: 'import', screen: () => Screen },
};
