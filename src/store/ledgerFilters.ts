import { createSlice } from '@reduxjs/toolkit';

export const ledgerFilters = createSlice({ name: 'ledgerFilters', initialState: {}, reducers: {} });
