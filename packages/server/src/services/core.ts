// What every service is handed.

import type { Clock } from '@spanlight/shared';
import type { Db } from '../db/database';
import type { Log } from '../telemetry/log';
import type { Metrics } from '../telemetry/metrics';

export interface Core {
  db: Db;
  clock: Clock;
  log: Log;
  metrics: Metrics;
}
