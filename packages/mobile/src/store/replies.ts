// The cache of what screens ask for while they are open. Each service file
// adds its own queries.

import { createApi } from '@reduxjs/toolkit/query/react';
import { toQueryResult } from '../helpers/problem';

/** A query is a thunk that calls the server. */
type Call = () => Promise<unknown>;

export const replies = createApi({
  reducerPath: 'replies',
  baseQuery: (call: unknown, { dispatch }) =>
    toQueryResult(dispatch(call as Call)),
  refetchOnMountOrArgChange: true,
  /** `Bridge` goes out of date when that bridge's status changes. */
  tagTypes: ['Bridge', 'Reports', 'Ads'],
  endpoints: () => ({}),
});

export function ofBridge(
  _reply: unknown,
  _error: unknown,
  { id }: { id: string }
): [{ type: 'Bridge'; id: string }] {
  return [{ type: 'Bridge', id }];
}

/** What a screen needs to know of a query. */
export interface Asked<T> {
  currentData?: T;
  error?: unknown;
  refetch(): unknown;
}
