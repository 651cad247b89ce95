// The driver's own reports.

import { endpoints, type Report, type SpanState } from '@spanlight/shared';
import type { Thunk } from '../store';
import { replies } from '../store/replies';
import { ask } from './ask';

export const { useReportsQuery } = replies.injectEndpoints({
  endpoints: build => ({
    reports: build.query<Report[], void>({
      query: () => ask(endpoints.listReports, {}),
      providesTags: ['Reports'],
    }),
  }),
});

/** For a driver whom the phone has found to be at the bridge. */
export function submitReport(
  bridgeId: string,
  state: SpanState
): Thunk<Promise<Report>> {
  return async send => {
    const body = { bridgeId, state, nearBridge: true };
    const report = await send(ask(endpoints.submitReport, { body }));
    send(replies.util.invalidateTags(['Reports']));
    return report;
  };
}
