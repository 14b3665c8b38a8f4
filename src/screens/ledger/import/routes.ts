import type { RouteTable } from '../../../components';
import { ImportScreen } from './ImportScreen';

export type ImportParams = {
  ImportStatement: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {
  ImportStatement: { title: 'importing.title', path: 'import', screen: () => ImportScreen },
};
