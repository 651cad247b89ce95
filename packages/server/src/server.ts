// The production entry: reads the settings, builds the real gateways, listens.

import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { SECOND } from '@spanlight/shared';
import { collectDefaultMetrics } from 'prom-client';
import { startBackend } from './backend';
import { exitWith, processSettings } from './config/process';
import { REAL_AUTHORITIES } from './gateways';
import { metricsServer } from './routes/metrics';
import { openLog } from './telemetry/log';

const SHUTDOWN_LIMIT = 20 * SECOND;

async function main(): Promise<void> {
  const settings = processSettings();
  const { HOST, PORT, METRICS_PORT } = settings;
  const log = openLog(settings.LOG_LEVEL);
  const { server, core, services, stop } = await startBackend({
    settings,
    authorities: REAL_AUTHORITIES,
    clock: Date,
    log,
  });

  async function listen(listener: Server, port: number): Promise<number> {
    await once(listener.listen(port, HOST), 'listening');
    return (listener.address() as AddressInfo).port;
  }

  let metricsPort: number | undefined;
  if (METRICS_PORT !== undefined) {
    collectDefaultMetrics({ register: core.metrics.registry });
    const metrics = metricsServer(core.metrics, services);
    metricsPort = await listen(metrics, METRICS_PORT);
  }
  const port = await listen(server, PORT);
  log.info({ port, metricsPort }, 'Spanlight is listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('Finishing the work in hand');
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT);
  await stop();
  process.exit(0);
}

await main().catch(exitWith);
