import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  StackActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNav } from '../components';
import { CrashGuard } from '../components/CrashGuard';
import { PlaceContext } from '../components/routing';
import { useProfileIfSetUp } from '../contexts';
import { useT } from '../i18n/useT';
import { SampleBanner } from '../screens/setup/SampleBanner';
import { useIsWide, usePalette } from '../theme';
import { navigationThemeFor } from '../theme/libraryThemes';
import { linkingFrom } from './linking';
import { BOOK_ROUTES, FIRST_RUN_ROUTES, routeNamed, TABS, type NamedRoute } from './routes';
import { Scene, stackOptions } from './Scene';
import { SideRail, TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** Tells a Screen its title and way back, and keeps its crash to itself. */
function Place({ name, children }: { name: string; children: ReactNode }): ReactElement {
  const t = useT();
  const nav = useNav();
  const place = useMemo(() => {
    const key = routeNamed(name)?.title;
    const isTab = TABS.some((tab) => tab.name === name);
    return {
      title: key && t(key),
      isTab,
      banner: <SampleBanner />,
      goBack: isTab || name === 'Welcome' ? undefined : () => nav.goBack(),
    };
  }, [name, nav, t]);
  return (
    <PlaceContext value={place}>
      <Scene>
        <CrashGuard>{children}</CrashGuard>
      </Scene>
    </PlaceContext>
  );
}

const inPlace = ({ route, children }: { route: { name: string }; children: ReactNode }): ReactElement => (
  <Place name={route.name}>{children}</Place>
);

const screenProps = ({ name, screen }: NamedRoute) => ({
  name,
  getComponent: screen as () => ComponentType,
  layout: inPlace,
});

function Tabs(): ReactElement {
  const wide = useIsWide();
  return (
    <Scene>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) =>
          !wide && (
            <TabBar current={state.routes[state.index]?.name} onOpen={(name) => navigation.navigate(name)} />
          )
        }
      >
        {TABS.map((tab) => (
          <Tab.Screen key={tab.name} {...screenProps(tab)} />
        ))}
      </Tab.Navigator>
    </Scene>
  );
}

interface ShellProps {
  state: NavigationState;
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** Sets the side rail beside whichever screen is open. */
function Shell({ state, navigation, children }: ShellProps): ReactElement {
  const wide = useIsWide();
  const tabs = state.routes.find((route) => route.name === 'Tabs');
  return (
    <View style={styles.shell}>
      {wide && tabs && (
        <SideRail
          current={getFocusedRouteNameFromRoute(tabs) ?? 'Ledger'}
          onOpen={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );
}

/** Five tabs inside a stack, or first run until the books are set up. */
export function AppNavigation(): ReactElement {
  const t = useT();
  const palette = usePalette();
  const isSetUp = useProfileIfSetUp() !== null;
  const theme = useMemo(() => navigationThemeFor(palette), [palette]);
  const linking = useMemo(() => linkingFrom(isSetUp ? 'Tabs' : 'Welcome'), [isSetUp]);
  // The browser keeps titles in its history, so they name the screen and never a record.
  const formatter = (_options: unknown, route?: { name: string }): string =>
    [routeNamed(route?.name)?.title, 'common.appName' as const]
      .flatMap((key) => (key ? t(key) : []))
      .join(' · ');

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
      <Stack.Navigator screenOptions={stackOptions} layout={(props) => <Shell {...props} />}>
        {/* The key closes a screen that both groups hold, such as Restore, once the books arrive or go. */}
        <Stack.Group navigationKey={isSetUp ? 'books' : 'firstRun'}>
          {isSetUp && <Stack.Screen name="Tabs" component={Tabs} />}
          {(isSetUp ? BOOK_ROUTES : FIRST_RUN_ROUTES).map((route) => (
            <Stack.Screen key={route.name} {...screenProps(route)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1, minWidth: 0 },
});
