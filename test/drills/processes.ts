// A process is killed, or asked to stop, with an alert on its way.

import { SECOND } from '@spanlight/shared';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BATCHES_AT_ONCE } from '../../packages/server/src/jobs/alertDelivery';
import { PEOPLE_PER_PAGE } from '../../packages/server/src/services/alerts/matching';
import { COMMUTERS, eventually, openPhone } from './cluster';
import { openProxy } from './proxy';

/** TEST_SEED draws other points. */
const [[PAGE, PUSH]] = fc.sample(
  fc.noBias(
    fc.tuple(
      fc.integer({ min: 1, max: COMMUTERS / PEOPLE_PER_PAGE }),
      fc.integer({ min: 1, max: COMMUTERS - 1 })
    )
  ),
  1
);

export function processDrills(cluster) {
  function onStatement(words, listener) {
    for (const server of cluster.servers) {
      server.proxy.traffic.on('sent', chunk => {
        if (chunk.includes(words)) listener(server);
      });
    }
  }

  const pushesReach = (bridgeId, count) =>
    vi.waitUntil(() => cluster.pushesOf(bridgeId).length >= count, {
      timeout: 40 * SECOND,
      interval: 5,
    });

  /** The process that sends the `count`th statement with these words. */
  const senderOf = (words, count) =>
    new Promise(resolve =>
      onStatement(words, server => --count === 0 && resolve(server))
    );

  /** The process that has most lately begun a batch, once `count` have arrived. */
  async function senderOfPush(bridgeId, count) {
    let latest;
    onStatement('from "devices"', server => (latest = server));
    await pushesReach(bridgeId, count);
    return latest;
  }

  it.each([
    [
      'as it stores the change',
      'montlake',
      () => senderOf('insert into "alert_events"', 1),
    ],
    [
      `as it matches page ${PAGE}`,
      'spokane-st',
      () => senderOf('insert into alert_batches', PAGE),
    ],
    [`after push ${PUSH}`, 'first-ave-s', id => senderOfPush(id, PUSH)],
  ])('loses no alert to a SIGKILL %s', async (_point, bridgeId, findVictim) => {
    const found = findVictim(bridgeId);
    await cluster.raise(bridgeId, COMMUTERS);
    const victim = await found;
    await victim.stop('SIGKILL');
    const killedAt = Date.now();

    for (const times of Object.values(cluster.pollTimes)) {
      await eventually(() => expect(times.at(-1)).toBeGreaterThan(killedAt));
      const resumedAt = times.find(at => at > killedAt);
      expect(resumedAt - killedAt).toBeLessThan(15 * SECOND);
    }
    const [pushes] = await Promise.all([
      cluster.finishedAlert(bridgeId, COMMUTERS),
      // Not before, so that it was the survivor that took over the polls.
      cluster.replace(victim),
    ]);

    const inFlight = BATCHES_AT_ONCE * PEOPLE_PER_PAGE;
    expect(pushes.length - COMMUTERS).toBeLessThanOrEqual(inFlight);
    // A phone shows a repeat in place of the first, since both have one tag.
    expect(new Set(pushes.map(({ tag, at }) => tag + at)).size).toBe(1);
  });

  it('finishes its work on SIGTERM, and its phones move over one by one', async () => {
    const [leaving, staying] = cluster.servers;
    let { port } = leaving;
    const balancer = await openProxy(() => ({ host: '127.0.0.1', port }));
    const tunnel = await openProxy(() => ({ host: '127.0.0.1', port }));
    onTestFinished(balancer.close);
    onTestFinished(tunnel.close);
    const phones = await Promise.all(
      Array.from({ length: 30 }, () =>
        openPhone(`http://127.0.0.1:${balancer.port}`)
      )
    );
    await openPhone(`http://127.0.0.1:${tunnel.port}`);
    // A phone without signal never answers the goodbye.
    tunnel.silence();

    const isSending = new Promise(resolve =>
      onStatement('from "devices"', server => server === leaving && resolve())
    );
    await cluster.raise('south-park', COMMUTERS);
    await isSending;
    const isAnswering = senderOf('from "sessions"', 1);
    const request = leaving.api.get('/favorites').then(({ status }) => status);
    await isAnswering;
    ({ port } = staying);
    const exitCode = await leaving.stop('SIGTERM');

    expect([exitCode, await request]).toEqual([0, 200]);
    const pushes = await cluster.finishedAlert('south-park', COMMUTERS);
    expect(pushes).toHaveLength(COMMUTERS);
    await eventually(() => {
      for (const phone of phones) expect(phone.connectedAt).toHaveLength(2);
    });
    const returns = phones.map(({ connectedAt }) => connectedAt[1]);
    expect(Math.max(...returns) - Math.min(...returns)).toBeGreaterThan(
      SECOND / 2
    );
  });
}
