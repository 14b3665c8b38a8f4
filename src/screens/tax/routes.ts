import type { RouteEntry, RouteTable } from '../../components';
import { Screen } from '../../components';

export type TaxTabParams = undefined;

export const taxTab: RouteEntry = { title: 'common.tabs.tax', path: 'tax', screen: () => Screen };

export type TaxParams = Record<never, never>;

export const taxRoutes: RouteTable<TaxParams> = {};
