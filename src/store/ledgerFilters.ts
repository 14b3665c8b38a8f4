import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type LedgerFilters, NO_FILTERS } from '../domain/ledger/filters';
import type { Transaction } from '../types/transaction';

type Added = Pick<Transaction, 'id' | 'date' | 'fiscalYearId'>;

/** `added` is the entry that was just added, which the ledger points to if it is not among the first rows. */
const initialState = { filters: NO_FILTERS, added: null as Added | null };

export const ledgerFilters = createSlice({
  name: 'ledgerFilters',
  initialState,
  reducers: {
    filtersChanged: (state, { payload }: PayloadAction<Partial<LedgerFilters>>) => ({
      filters: { ...state.filters, ...payload },
      added: null,
    }),
    entryAdded: (state, { payload }: PayloadAction<Added | null>) => ({ ...state, added: payload }),
  },
});

export const { filtersChanged, entryAdded } = ledgerFilters.actions;
