// The production entry: reads the settings, builds the real gateways, listens.

import { once } from 'node:events';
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

  if (METRICS_PORT !== undefined) {
    collectDefaultMetrics({ register: core.metrics.registry });
    const metrics = metricsServer(core.metrics, services);
    await once(metrics.listen(METRICS_PORT, HOST), 'listening');
  }
  await once(server.listen(PORT, HOST), 'listening');
  log.info({ address: server.address() }, 'Spanlight is listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('Finishing the work in hand');
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT);
  await stop();
  process.exit(0);
}

await main().catch(exitWith);
