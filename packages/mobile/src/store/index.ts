// The app's shared state. Thunks reach the host through the parts.

import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Parts } from '../platform/parts';
import { accountSlice } from './account';
import { bridgesSlice } from './bridges';
import { phoneSlice } from './phone';
import { preferencesSlice } from './preferences';
import { replies } from './replies';

const reducer = combineSlices(
  accountSlice,
  bridgesSlice,
  phoneSlice,
  preferencesSlice,
  replies
);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Parts, UnknownAction>;
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  State,
  Parts,
  UnknownAction
>;
export type SpanlightStore = Store<State> & { dispatch: Dispatch };

export const useStored = useSelector.withTypes<State>();
export const useSend = useDispatch.withTypes<Dispatch>();

export function openStore(
  parts: Parts,
  preloadedState: Partial<State>
): SpanlightStore {
  return configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: parts },
        // These walk the whole state on every tick of the clock.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(replies.middleware),
  });
}
