import { useNavigation, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, type ComponentType, type ReactNode } from 'react';
import type { MessageKey } from '../types/message';

/* eslint-disable @typescript-eslint/no-empty-object-type -- src/navigation fills these in from each area's routes.ts. */
export interface StackRoutes {}
export interface TabRoutes {}
/* eslint-enable @typescript-eslint/no-empty-object-type */

export type TabParams = { [Name in keyof TabRoutes]: TabRoutes[Name] };
export type StackParams = { [Name in keyof StackRoutes]: StackRoutes[Name] } & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

/** A screen's props: `function EntryScreen({ route }: ScreenProps<'Entry'>)`. */
export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: RouteProp<StackParams & TabParams, Name>;
}

export interface RouteEntry {
  title: MessageKey;
  /** The browser's address. Only string params survive a reload, so make the others optional. */
  path: string;
  /** A function, so that the screen's code is not run until it is first opened. */
  screen: () => ComponentType<never>;
  /** Also reachable before the books are set up. */
  inFirstRun?: boolean;
}

export type RouteTable<Params> = Record<keyof Params, RouteEntry>;

export type Nav = NativeStackNavigationProp<StackParams>;

/** Typed navigation. For a tab: `nav.popTo('Tabs', { screen: 'Ledger' })`. */
export const useNav = (): Nav => useNavigation<Nav>();

/** What the navigator tells a Screen about its place. */
export interface Place {
  title?: string;
  isTab?: boolean;
  goBack?: () => void;
  banner?: ReactNode;
}

export const PlaceContext = createContext<Place>({});
