import type { RouteEntry, RouteTable } from '../../components';
import { DueItemScreen } from './due/DueItemScreen';
import { DueScreen } from './due/DueScreen';
import { ExplainScreen } from './ExplainScreen';
import { TaxHubScreen } from './TaxHubScreen';
import { CgtScreen } from './views/CgtScreen';
import { CitScreen } from './views/CitScreen';
import { PersonalScreen } from './views/PersonalScreen';
import { PitScreen } from './views/PitScreen';
import { VatMonthScreen } from './views/VatMonthScreen';
import { VatScreen } from './views/VatScreen';
import { WhtScreen } from './views/WhtScreen';

export type TaxTabParams = undefined;

export const taxTab: RouteEntry = { title: 'common.tabs.tax', path: 'tax', screen: () => TaxHubScreen };

export type TaxParams = {
  Due: undefined;
  DueItem: { id: string };
  Pit: undefined;
  Personal: { year: string };
  Vat: undefined;
  VatMonth: { month: string };
  Wht: undefined;
  Cgt: undefined;
  Cit: undefined;
  Explain: { line: string };
};

export const taxRoutes: RouteTable<TaxParams> = {
  Due: { title: 'due.heading', path: 'tax/due', screen: () => DueScreen },
  DueItem: { title: 'due.heading', path: 'tax/due-item', screen: () => DueItemScreen },
  Pit: { title: 'tax.short.pit', path: 'tax/pit', screen: () => PitScreen },
  Personal: { title: 'tax.personal.title', path: 'tax/personal/:year', screen: () => PersonalScreen },
  Vat: { title: 'tax.names.vat', path: 'tax/vat', screen: () => VatScreen },
  VatMonth: { title: 'tax.names.vat', path: 'tax/vat/:month', screen: () => VatMonthScreen },
  Wht: { title: 'tax.names.wht', path: 'tax/wht', screen: () => WhtScreen },
  Cgt: { title: 'tax.names.cgt', path: 'tax/cgt', screen: () => CgtScreen },
  Cit: { title: 'tax.names.cit', path: 'tax/cit', screen: () => CitScreen },
  Explain: { title: 'tax.explain.title', path: 'tax/explain', screen: () => ExplainScreen },
};
