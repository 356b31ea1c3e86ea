import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Data } from '../../types/data';
import { DEFAULT_SETTINGS } from '../../types/settings';

const initialState: Data = { sessions: [], settings: DEFAULT_SETTINGS };

/** Mirrors the database. Only the command runner writes it, after the transaction. */
export const dataSlice = createSlice({
  name: 'data',
  initialState,
  reducers: {
    dataChanged: (_state, action: PayloadAction<Data>) => action.payload,
  },
});

export const { dataChanged } = dataSlice.actions;
