import {
  combineSlices,
  configureStore,
  createAction,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { activeYear } from './activeYear';
import { ledgerFilters } from './ledgerFilters';

const slices = combineSlices(activeYear, ledgerFilters);

export type AppState = ReturnType<typeof slices>;

/** Another business's books are open now, so no year or filter carries over. */
export const booksReplaced = createAction('booksReplaced');

const reducer = (state: Partial<AppState> | undefined, action: UnknownAction): AppState =>
  slices(booksReplaced.match(action) ? undefined : state, action);

export const createStore = (activeYearId: string | null): Store<AppState> =>
  configureStore({ reducer, preloadedState: { activeYear: { id: activeYearId } } });

export const useAppSelector = useSelector.withTypes<AppState>();
