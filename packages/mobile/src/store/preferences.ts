// Choices that hold on this phone, with or without an account.

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { languageSchema, viewModeSchema } from '@spanlight/shared';
import { z } from 'zod';

export const preferencesSchema = z.object({
  /** Null means the phone's. */
  language: languageSchema.nullable(),
  viewMode: viewModeSchema,
  sortByDistance: z.boolean(),
  /** Kept here too, so that a new account is no way round an "under 13". */
  ageConfirmed: z.boolean().nullable(),
});
type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  language: null,
  viewMode: 'simple',
  sortByDistance: false,
  ageConfirmed: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferencesSlice.actions;
