import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';

export type TaxTabParams = undefined;

export const taxTab: RouteEntry = { title: 'common.tabs.tax', path: 'tax', screen: () => Screen };

export type TaxParams = {
  Rules: undefined;
};

export const taxRoutes: RouteTable<TaxParams> = {
  Rules: { title: 'common.appName', path: 'rules', screen: () => Screen },
};
