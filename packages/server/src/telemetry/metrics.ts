// The figures that Prometheus reads.

import { Counter, Gauge, Histogram, Registry } from 'prom-client';

export interface Metrics {
  registry: Registry;
  feedAge: Gauge<'feed'>;
  queueDepth: Gauge<'queue'>;
  pushDelay: Histogram;
  pushes: Counter<'platform' | 'outcome'>;
  failures: Counter<'part'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    feedAge: new Gauge({
      name: 'spanlight_feed_age_seconds',
      help: 'Time since a feed last gave a usable answer',
      labelNames: ['feed'],
      registers,
    }),
    queueDepth: new Gauge({
      name: 'spanlight_queue_depth',
      help: 'Pushes and errands that are still to be sent',
      labelNames: ['queue'],
      registers,
    }),
    pushDelay: new Histogram({
      name: 'spanlight_change_to_push_seconds',
      help: "Time from seeing a change to a gateway's accepting the push",
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300],
      registers,
    }),
    pushes: new Counter({
      name: 'spanlight_pushes_total',
      help: 'Pushes by outcome: sent, gone, refused, retry, expired, overtaken',
      labelNames: ['platform', 'outcome'],
      registers,
    }),
    failures: new Counter({
      name: 'spanlight_failures_total',
      help: 'Failed polls, jobs, errands and requests',
      labelNames: ['part'],
      registers,
    }),
  };
}
