// `npm run dev`: the real server with the simulator handed in, and the preview.

import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { createServer as createVite } from 'vite';
import { exitWith } from '../packages/server/src/config/process';
import { openLog } from '../packages/server/src/telemetry/log';
import { ownDatabase } from './database';
import { openHost, type Host } from './host';
import { startProduct, type Product } from './product';
import { seed, TIME_TO_EARN_FLAGS } from './seed';

const {
  PORT = '8080',
  DEV_DATABASE = 'spanlight_dev',
  LOG_LEVEL = 'error',
} = process.env;
const {
  SIM_TRAFFIC,
  SEATTLE_FEED_URL,
  FLORIDA_FEED_URL,
  REGULATIONS_URL,
  AIS_RECEIVERS,
} = process.env;
const REAL_SOURCES = {
  SEATTLE_FEED_URL,
  FLORIDA_FEED_URL,
  REGULATIONS_URL,
  AIS_RECEIVERS,
};

async function begin(
  host: Host,
  live: boolean
): Promise<Product & { drop(): Promise<void> }> {
  const traffic = !live && SIM_TRAFFIC !== 'off';
  const { url, drop } = await ownDatabase(
    live ? `${DEV_DATABASE}_live` : DEV_DATABASE
  );
  const product = await startProduct(host, {
    databaseUrl: url,
    log: openLog(LOG_LEVEL),
    live,
    traffic,
    startAt: traffic ? Date.now() - TIME_TO_EARN_FLAGS : undefined,
    settings: live ? REAL_SOURCES : {},
  });
  if (product.isNew) await seed(product, { traffic });
  if (!live) await product.jumpTo(Math.max(Date.now(), product.clock.now()));
  return { ...product, drop };
}

async function main(): Promise<void> {
  const { live } = parseArgs({
    options: { live: { type: 'boolean', default: false } },
  }).values;
  const host = await openHost(Number(PORT)).catch(() => {
    throw new Error(
      `Port ${PORT} is not free. Choose another: PORT=8090 npm run dev`
    );
  });
  const vite = await createVite({
    root: fileURLToPath(new URL('preview', import.meta.url)),
    server: { middlewareMode: true, hmr: { server: host.server } },
  });
  // Vite's first run prepares the libraries, which would starve the server.
  await vite.warmupRequest('react');
  let product = await begin(host, live);

  host.app.post('/sim/reset', async (_request, response) => {
    await product.stop();
    await product.drop();
    product = await begin(host, live);
    response.json({});
  });
  host.app.use(vite.middlewares);
  console.log(
    `Spanlight is at ${host.origin.replace('127.0.0.1', 'localhost')}`
  );

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await product.stop();
  process.exit(0);
}

await main().catch(exitWith);
