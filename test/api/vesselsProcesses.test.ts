// The radar with several processes, a restart and a database outage. Each
// "process" is the vessel service with connections of its own.

import { MINUTE } from '@spanlight/shared';
import { expect, it, onTestFinished } from 'vitest';
import { scratchDatabase } from '../../dev/database';
import { createSpans } from '../../dev/simulator/spans';
import { simulateVessels } from '../../dev/simulator/vessels';
import { openDatabase } from '../../packages/server/src/db/database';
import { migrate } from '../../packages/server/src/db/migrate';
import { listenForSignals } from '../../packages/server/src/db/signals';
import { createVessels } from '../../packages/server/src/services/vessels';
import { openLog } from '../../packages/server/src/telemetry/log';
import { createMetrics } from '../../packages/server/src/telemetry/metrics';
import { openDatabaseProxy } from '../drills/proxy';
import {
  gatewaySettings,
  postJson,
  startSimContext,
} from '../gateways/simContext';

const bridgeId = 'south-park';

async function startHarbour({ traffic = false } = {}) {
  const { clock, ...context } = await startSimContext();
  const spans = createSpans(clock);
  const water = await simulateVessels(
    { clock, ...context },
    { spans, traffic }
  );
  const database = await scratchDatabase();
  await migrate(database.url);
  const db = openDatabase(database.url);
  const stops = [];
  onTestFinished(async () => {
    await Promise.all([
      ...stops.map(stop => stop()),
      water.stop(),
      db.destroy(),
    ]);
    await database.drop();
  });

  async function startProcess() {
    const link = await openDatabaseProxy(database.url);
    const core = {
      db: openDatabase(link.url),
      clock,
      log: openLog('silent'),
      metrics: createMetrics(),
    };
    const signals = await listenForSignals(link.url);
    const settings = gatewaySettings({
      ...water.settings,
      DATABASE_URL: link.url,
    });
    const vessels = createVessels(core, { settings, signals });
    vessels.start();
    stops.push(async () => {
      await vessels.stop();
      await Promise.all([signals.close(), core.db.destroy()]);
      link.close();
    });
    return { ...vessels, link };
  }

  const eventually = read =>
    expect.poll(() => water.tick().then(read), {
      timeout: 30_000,
      interval: 200,
    });

  return {
    clock,
    spans,
    water,
    startProcess,
    eventually,
    send: etaMin => postJson(`${context.url}/vessels`, { bridgeId, etaMin }),
    async headsUpEtas() {
      const rows = await db
        .selectFrom('alert_events')
        .select('subject')
        .orderBy('id')
        .execute();
      return rows
        .filter(({ subject }) => subject.bridgeId === bridgeId)
        .map(({ subject }) => subject.etaMin);
    },
  };
}

const etasIn = ({ radarOf }) =>
  radarOf(bridgeId).vessels.map(({ etaMin }) => etaMin);

it('repeats no heads-up after a restart', async () => {
  const { clock, startProcess, send, eventually, headsUpEtas } =
    await startHarbour();
  const before = await startProcess();
  await send(18);
  await eventually(headsUpEtas).toEqual([18]);
  await before.stop();

  clock.advance(2 * MINUTE);
  const after = await startProcess();
  await send(5);
  await eventually(() => etasIn(after)).toEqual([5, 16]);
  expect(await headsUpEtas()).toEqual([18, 5]);
});

it('is served by every process, and read by another when the reader is cut off', async () => {
  const { clock, startProcess, send, eventually, headsUpEtas } =
    await startHarbour();
  const reader = await startProcess();
  await eventually(() => reader.radarOf(bridgeId).receiver).toBe('live');
  const other = await startProcess();
  await send(18);
  await eventually(() => [reader, other].map(etasIn)).toEqual([[18], [18]]);

  reader.link.cut();
  clock.advance(MINUTE);
  await send(5);
  await eventually(() => etasIn(other)).toEqual([5, 17]);
  expect(etasIn(reader)).toEqual([17]);

  other.link.cut();
  reader.link.mend();
  await send(3);
  await eventually(() => etasIn(reader)).toEqual([3, 5, 17]);
  expect(await headsUpEtas()).toEqual([18, 5, 3]);
});

it('has everyday traffic that keeps coming and raises the bridges', async () => {
  const { clock, spans, water, startProcess, eventually } = await startHarbour({
    traffic: true,
  });
  const bridges = ['fremont', 'first-ave-s', 'nw-12th-ave'];
  const raised = new Set();
  for (let minute = 0; minute < 480; minute++) {
    clock.advance(MINUTE);
    await water.tick();
    if (minute < 240) continue;
    for (const id of bridges) if (spans.stateOf(id) === 'up') raised.add(id);
  }
  expect(raised).toEqual(new Set(bridges));

  const { radarOf } = await startProcess();
  await eventually(() => bridges.map(id => radarOf(id).vessels.length)).toEqual(
    [4, 4, 4]
  );
});
