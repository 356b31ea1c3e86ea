import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Data } from '../types/data';
import { dataSlice } from './slices/data';
import { deviceSlice, type DeviceState } from './slices/device';

export interface RootState {
  data: Data;
  device: DeviceState;
}

export type AppStore = Store<RootState>;

export const makeStore = (): AppStore =>
  configureStore({
    reducer: { data: dataSlice.reducer, device: deviceSlice.reducer },
    // The development checks walk every session on every action; zod has checked them already.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
  });
