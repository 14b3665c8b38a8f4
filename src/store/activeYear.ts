import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const activeYear = createSlice({
  name: 'activeYear',
  initialState: { id: null as string | null },
  reducers: {
    yearChosen: (_state, { payload }: PayloadAction<string>) => ({ id: payload }),
  },
});

export const { yearChosen } = activeYear.actions;
