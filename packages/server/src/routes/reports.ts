// Drivers' reports.

import { endpoints } from '@spanlight/shared';
import type { Services } from '../services';
import type { Serve } from './serve';

export function reportRoutes(serve: Serve, { reports }: Services): void {
  serve(endpoints.submitReport, ({ uid, body }) => reports.submit(uid, body));
  serve(endpoints.listReports, ({ uid }) => reports.list(uid));
}
