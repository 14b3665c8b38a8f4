import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { StackParams } from '../components/routing';
import { BOOK_ROUTES, FIRST_RUN_ROUTES, tabHolding, TABS, type NamedRoute } from './routes';

type State = Parameters<typeof getPathFromState>[0];

const pathsOf = (routes: readonly NamedRoute[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Anything but text would come back from a reload as text, and a prefilled form has no place in the browser's history. */
function withTextParams(state: State): State {
  const routes = state.routes.map((route) => ({
    ...route,
    params:
      route.params &&
      Object.fromEntries(Object.entries(route.params).filter(([, value]) => typeof value === 'string')),
    state: route.state && withTextParams(route.state),
  }));
  return { ...state, routes } as State;
}

/** A screen that is opened by its address has its own tab beneath it, for the side rail and for Back. */
function overItsTab(state: ReturnType<typeof getStateFromPath>): ReturnType<typeof getStateFromPath> {
  const [first, opened] = state?.routes ?? [];
  const name = opened && first?.name === 'Tabs' && tabHolding(opened.name);
  return name ? { ...state, routes: [{ name: 'Tabs', state: { routes: [{ name }] } }, opened] } : state;
}

/** Gives each screen an address, so that the browser's Back and reload work. A phone takes no outside links. */
export const linkingFrom = (firstScreen: 'Tabs' | 'Welcome'): LinkingOptions<StackParams> => ({
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: firstScreen,
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf([...BOOK_ROUTES, ...FIRST_RUN_ROUTES]) },
  },
  getStateFromPath: (path, config) => overItsTab(getStateFromPath(path, config)),
  getPathFromState: (state, config) => getPathFromState(withTextParams(state), config),
});
