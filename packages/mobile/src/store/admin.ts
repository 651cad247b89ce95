// The admin build's state: whether a moderator is signed in, and what they
// have asked the server.

import {
  combineSlices,
  configureStore,
  createSlice,
  type PayloadAction,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { CoreParts } from '../platform/parts';
import { replies } from './replies';

const shiftSlice = createSlice({
  name: 'onShift',
  /** Null until the keystore has been read. */
  initialState: null as boolean | null,
  reducers: {
    shiftChanged: (_state, { payload }: PayloadAction<boolean>) => payload,
  },
});
export const { shiftChanged } = shiftSlice.actions;

const reducer = combineSlices(shiftSlice, replies);

type AdminState = ReturnType<typeof reducer>;
type AdminDispatch = ThunkDispatch<AdminState, CoreParts, UnknownAction>;
export type AdminThunk<Result = void> = ThunkAction<
  Promise<Result>,
  AdminState,
  CoreParts,
  UnknownAction
>;

export const useAdminSend = useDispatch.withTypes<AdminDispatch>();

export function useOnShift(): boolean | null {
  return useSelector((state: AdminState) => state.onShift);
}

export function openAdminStore(
  parts: CoreParts
): Store<AdminState> & { dispatch: AdminDispatch } {
  return configureStore({
    reducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: parts } }).concat(replies.middleware),
  });
}
