// The bridges and their latest statuses.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bridge, BridgeStatus } from '@spanlight/shared';

interface BridgesState {
  list: Bridge[];
  statuses: Record<string, BridgeStatus>;
  /** When the server was last heard from. */
  heardAt: number | null;
}

const initialState: BridgesState = { list: [], statuses: {}, heardAt: null };

export const bridgesSlice = createSlice({
  name: 'bridges',
  initialState,
  reducers: {
    bridgesListed(state, { payload }: PayloadAction<Bridge[]>) {
      state.list = payload;
    },
    statusesHeard(
      state,
      { payload }: PayloadAction<{ statuses: BridgeStatus[]; at: number }>
    ) {
      state.heardAt = payload.at;
      for (const status of payload.statuses) {
        // A reply or an event that arrives late never replaces a newer one.
        const held = state.statuses[status.bridgeId];
        if (!held || status.version > held.version) {
          state.statuses[status.bridgeId] = status;
        }
      }
    },
  },
});

export const { bridgesListed, statusesHeard } = bridgesSlice.actions;
