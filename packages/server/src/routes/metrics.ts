// Prometheus metrics, on a port of their own so that they are never public.

import { createServer, type Server } from 'node:http';
import type { Services } from '../services';
import type { Metrics } from '../telemetry/metrics';

export function metricsServer(
  { registry, feedAge, queueDepth }: Metrics,
  { health, alerts, errands }: Services
): Server {
  async function readGauges(): Promise<void> {
    for (const [feed, { ageSec }] of Object.entries((await health()).feeds)) {
      feedAge.set({ feed }, ageSec ?? Infinity);
    }
    queueDepth.set({ queue: 'pushes' }, await alerts.backlog());
    queueDepth.set({ queue: 'errands' }, await errands.backlog());
  }

  return createServer(async (_request, response) => {
    // The counters matter most when the database is out of reach.
    await readGauges().catch(() => {});
    response.setHeader('Content-Type', registry.contentType);
    response.end(await registry.metrics());
  });
}
