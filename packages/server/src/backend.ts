// Puts one server process together. The production entry and the dev entry
// both start here, each with its own parts.

import type { Server } from 'node:http';
import type { Clock } from '@spanlight/shared';
import { buildFront } from './app';
import type { Settings } from './config/settings';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { listenForSignals } from './db/signals';
import { buildGateways, type Authorities } from './gateways';
import { startJobs } from './jobs';
import { openQueues } from './jobs/queues';
import type { Task } from './jobs/task';
import { buildServices, type Services } from './services';
import type { Core } from './services/core';
import { addMissingStatuses } from './services/status/statusRows';
import type { Log } from './telemetry/log';
import { createMetrics } from './telemetry/metrics';

interface BackendParts {
  settings: Settings;
  authorities: Authorities;
  clock: Clock;
  log: Log;
}

export interface Backend {
  /** Not yet listening. */
  server: Server;
  core: Core;
  services: Services;
  tasks: Task[];
  stop(): Promise<void>;
}

export async function startBackend(parts: BackendParts): Promise<Backend> {
  const { settings, authorities, clock, log } = parts;
  const url = settings.DATABASE_URL;
  const gateways = buildGateways(settings, authorities, clock);

  // First, because a queue worker that is made without its tables spins.
  await migrate(url);
  const core = { db: openDatabase(url), clock, log, metrics: createMetrics() };
  await addMissingStatuses(core.db);

  const signals = await listenForSignals(url);
  const services = buildServices(core, gateways, { settings, signals });
  await Promise.all([services.board.reread(), services.directory.reread()]);

  const { server, sockets } = buildFront(core, services, settings);
  signals.on('access', sockets.recheckAccess);
  const queues = openQueues(url, core);
  const jobs = await startJobs(core, services, { queues, signals });
  if (gateways.off.length > 0) {
    log.info(
      { off: gateways.off },
      'These parts lack their settings, and are off'
    );
  }

  return {
    server,
    core,
    services,
    tasks: jobs.tasks,
    async stop() {
      await Promise.all([sockets.close(), jobs.stop()]);
      for (const gateway of Object.values(gateways.push)) gateway?.close();
      await core.db.destroy();
    },
  };
}
