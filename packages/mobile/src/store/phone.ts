// What is true of this phone at the moment: its time, link and position.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '@spanlight/shared';
import type { PermissionState } from '../platform/push';

interface PhoneState {
  /** The server's time, as well as we know it. Every rule reads this. */
  now: number;
  /** How far the phone's own clock is behind the server's. */
  skew: number;
  offline: boolean;
  /** A bridge that an alert has told of, which the server has yet to confirm. */
  alerted: string | null;
  /** Rises as each write starts and ends, to spot a read that overlapped one. */
  writes: number;
  position: Position | null;
  alertPermission: PermissionState;
}

const initialState: PhoneState = {
  now: 0,
  skew: 0,
  offline: false,
  alerted: null,
  writes: 0,
  position: null,
  alertPermission: 'undetermined',
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    phoneChanged: (state, { payload }: PayloadAction<Partial<PhoneState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { phoneChanged } = phoneSlice.actions;
