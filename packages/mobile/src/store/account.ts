// The signed-in account, as the server last told it.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  alertWindowSchema,
  bridgeIdSchema,
  downWatchSchema,
  entitlementSchema,
  userSchema,
} from '@spanlight/shared';
import { z } from 'zod';

export const accountSchema = z.object({
  user: userSchema.nullable(),
  entitlement: entitlementSchema.nullable(),
  starred: z.array(bridgeIdSchema),
  /** Null until loaded: editing before then could overwrite what is there. */
  windows: z.array(alertWindowSchema).nullable(),
  downWatches: z.array(downWatchSchema),
});
type AccountState = z.infer<typeof accountSchema>;

const initialState: AccountState = {
  user: null,
  entitlement: null,
  starred: [],
  windows: null,
  downWatches: [],
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (
      state,
      { payload }: PayloadAction<Partial<AccountState>>
    ) => ({ ...state, ...payload }),
    accountLeft: () => initialState,
  },
});

export const { accountChanged, accountLeft } = accountSlice.actions;
