// The real server, with the simulator handed in. `npm run dev` and the tests
// both run this.

import { toIso } from '@spanlight/shared';
import { z } from 'zod';
import { startBackend, type Backend } from '../packages/server/src/backend';
import {
  readSettings,
  type Environment,
} from '../packages/server/src/config/settings';
import { CATALOG } from '../packages/server/src/services/bridges/catalog';
import { tokenHash } from '../packages/server/src/services/secrets';
import { typicalDurationSec } from '../packages/server/src/services/history/durations';
import type { Log } from '../packages/server/src/telemetry/log';
import type { Host } from './host';
import { openMemory } from './memory';
import { startSimulator, type SimOptions, type Simulator } from './simulator';
import { createSimClock, type SimClock } from './simulator/clock';
import type { WorldView } from './simulator/protocol';
import { startTimekeeper, type Timekeeper } from './timekeeper';

interface ProductOptions extends Pick<SimOptions, 'traffic' | 'live'> {
  databaseUrl: string;
  log: Log;
  /** Where the clock of a new database starts. */
  startAt?: number;
  settings?: Environment;
}

export interface Product extends Timekeeper {
  isNew: boolean;
  clock: SimClock;
  simulator: Simulator;
  backend: Backend;
}

function addControls(
  product: Product,
  about: Pick<WorldView, 'id' | 'live'>
): void {
  const { router, spans, feeds, boats } = product.simulator;
  const time = (): object => ({ at: toIso(product.clock.now()) });
  let camerasWork = true;

  router.post('/clock', async (request, response) => {
    const { at } = z
      .object({ at: z.iso.datetime({ offset: true }) })
      .parse(request.body);
    await product.jumpTo(Date.parse(at));
    response.json(time());
  });
  router.post('/settle', async (_request, response) => {
    await product.settle();
    response.json(time());
  });
  router.post('/visit', (_request, response) => {
    boats.greetVisitor();
    response.json(time());
  });
  router.post('/cameras', (request, response) => {
    camerasWork = z
      .object({ working: z.boolean() })
      .parse(request.body).working;
    response.json({ working: camerasWork });
  });
  router.get('/world', (_request, response) => {
    const view: WorldView = {
      ...about,
      clockOffset: product.clock.offset(),
      camerasWork,
      feeds: feeds.modes,
      bridges: CATALOG.map(({ id, name, lat, lng, cameraUrl, feedId }) => ({
        id,
        name,
        lat,
        lng,
        cameraUrl,
        hasFeed: feedId !== null,
        state: spans.stateOf(id),
        held: spans.heldAs(id) !== null,
      })),
    };
    response.json(view);
  });
}

export async function startProduct(
  host: Host,
  options: ProductOptions
): Promise<Product> {
  const { databaseUrl, log, startAt, live } = options;
  const memory = await openMemory(
    databaseUrl,
    startAt ? startAt - Date.now() : 0
  );
  const clock = createSimClock(memory.clockOffset);
  const simulator = await startSimulator({
    ...options,
    clock,
    origin: host.origin,
  });
  for (const hold of Object.entries(memory.holds))
    simulator.spans.hold(...hold);
  simulator.spans.events.on('held', holds => void memory.save({ holds }));
  // Served before the server starts, since that polls the feeds at once.
  host.simulator = simulator;
  const settings = readSettings({
    ...simulator.settings,
    ...options.settings,
    DATABASE_URL: databaseUrl,
    SECRET_KEY: memory.secretKey,
  });
  const { authorities } = simulator;
  const backend = await startBackend({ settings, authorities, clock, log });
  host.backend = backend;
  simulator.vessels.takeTypicalRaisesFrom(id =>
    typicalDurationSec(backend.core.db, id)
  );
  const timekeeper = startTimekeeper(clock, simulator, backend);

  const product: Product = {
    isNew: memory.isNew,
    clock,
    simulator,
    backend,
    settle: timekeeper.settle,
    async jumpTo(at) {
      await timekeeper.jumpTo(at);
      await memory.save({ clockOffset: clock.offset() });
    },
    async stop() {
      await timekeeper.stop();
      host.backend = undefined;
      await backend.stop();
      host.simulator = undefined;
      await Promise.all([simulator.stop(), memory.close()]);
    },
  };
  addControls(product, { id: tokenHash(memory.secretKey).slice(0, 8), live });
  return product;
}
