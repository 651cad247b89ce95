// Alert windows, one-off watches and devices.

import { endpoints, type Clock } from '@spanlight/shared';
import { LIMITS } from '../config/limits';
import type { Services } from '../services';
import { perMinute } from './rateLimit';
import type { Serve } from './serve';

export function alertRoutes(
  serve: Serve,
  { windows, downWatches, devices }: Services,
  clock: Clock
): void {
  const limitTests = perMinute(LIMITS.testAlertsPerAccountPerMinute, clock);

  serve(endpoints.listWindows, ({ uid }) => windows.list(uid));
  serve(endpoints.replaceWindows, ({ uid, body }) =>
    windows.replace(uid, body)
  );
  serve(endpoints.listDownWatches, ({ uid }) => downWatches.list(uid));
  serve(endpoints.changeDownWatch, ({ uid, body }) =>
    downWatches.change(uid, body)
  );
  serve(endpoints.registerDevice, call => devices.register(call, call.body));
  serve(endpoints.sendTestAlert, async ({ uid }) => {
    await limitTests(uid);
    await devices.sendTest(uid);
  });
}
