import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertProblem } from '../../services/alerts/types';
import type { Damage } from '../../types/data';

export type StoragePhase =
  | 'opening'
  | 'waitingForTab'
  | 'open'
  | 'unreadable'
  | 'newer';

export interface DeviceState {
  storage: StoragePhase;
  damage: Damage[];
  alertProblem: AlertProblem | null;
  /** The browser will not speak until the page is touched. */
  speechNeedsTap: boolean;
  /** Changes with the date and the zone, so that clock times are written again. */
  calendar: string;
}

const initialState: DeviceState = {
  storage: 'opening',
  damage: [],
  alertProblem: null,
  speechNeedsTap: false,
  calendar: '',
};

/** What is known about the device. None of it is stored. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;
