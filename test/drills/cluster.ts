// Two production processes on one database, each behind a proxy of its own.

import { fileURLToPath } from 'node:url';
import { SECOND } from '@spanlight/shared';
import { expect, onTestFinished, vi } from 'vitest';
import { scratchDatabase } from '../../dev/database';
import { simulatePush } from '../../dev/simulator/push';
import { createHttpBackend } from '../../packages/mobile/src/services/httpBackend';
import { openDatabase } from '../../packages/server/src/db/database';
import { countOwedPushes } from '../../packages/server/src/services/alerts/batches';
import { clientOf } from '../support/world';
import { addCommuters, follow, sessionOf } from './commuters';
import { openOutside } from './outside';
import { openDatabaseProxy } from './proxy';
import { startServerProcess } from './serverProcess';

const ENTRY = fileURLToPath(
  new URL('../../packages/server/src/server.ts', import.meta.url)
);

export const COMMUTERS = 4000;

export const eventually = check =>
  vi.waitFor(check, { timeout: 40 * SECOND, interval: 50 });

/** The app's own connection, and what it has heard. It ends with the test. */
export async function openPhone(url) {
  const phone = { connectedAt: [], changes: [] };
  const ignore = () => {};
  const connection = createHttpBackend(url).connect({
    connected: () => phone.connectedAt.push(Date.now()),
    status: ({ bridgeId, state }) => phone.changes.push(`${bridgeId} ${state}`),
    dropped: ignore,
    statuses: ignore,
    vessels: ignore,
    watchEnded: ignore,
  });
  onTestFinished(connection.close);
  await eventually(() => expect(phone.connectedAt).toHaveLength(1));
  return phone;
}

export async function startCluster() {
  const database = await scratchDatabase();
  const db = openDatabase(database.url, { max: 1 });
  const outside = await openOutside();
  const push = await simulatePush(outside.context);

  async function startServer() {
    const proxy = await openDatabaseProxy(database.url);
    const server = await startServerProcess(['--import', 'tsx', ENTRY], {
      ...outside.settings,
      ...push.settings,
      DATABASE_URL: proxy.url,
    });
    return {
      ...server,
      proxy,
      api: clientOf(server.url, sessionOf(0)),
      stop: signal => server.stop(signal).finally(proxy.close),
    };
  }

  const servers = await Promise.all([startServer(), startServer()]);
  await addCommuters(db, COMMUTERS);

  const pollTimes = { seattle: [], florida: [] };
  for (const [feed, times] of Object.entries(pollTimes)) {
    outside.polls.on(feed, () => times.push(Date.now()));
  }

  const pushesOf = bridgeId =>
    push.received().filter(sent => sent.bridgeId === bridgeId);

  /** A bridge that is up at first sight is no news. */
  async function seenDown(bridgeId) {
    for (const { api } of servers) {
      await eventually(() =>
        api.get(`/bridges/${bridgeId}/status`).expect(/"state":"down"/)
      );
    }
  }

  return {
    servers,
    db,
    push,
    spans: outside.spans,
    pollTimes,
    seenDown,
    owedPushes: () => countOwedPushes(db),

    /** Each drill raises a bridge of its own, so that none sees another's. */
    async raise(bridgeId, followers) {
      await follow(db, { bridgeId, count: followers });
      await seenDown(bridgeId);
      outside.spans.hold(bridgeId, 'up');
    },

    /** Its pushes, once that many phones have it and nothing more is owed. */
    async finishedAlert(bridgeId, phones) {
      await eventually(async () => {
        const tokens = new Set(pushesOf(bridgeId).map(({ token }) => token));
        expect(tokens.size).toBe(phones);
        expect(await countOwedPushes(db)).toBe(0);
      });
      return pushesOf(bridgeId);
    },

    async metric(series) {
      const [one, other] = await Promise.all(
        servers.map(server => server.metric(series))
      );
      return one + other;
    },

    /** The first process to send PostgreSQL these words when `isTime(it)` holds. */
    senderOf: (words, isTime = () => true) =>
      new Promise(resolve => {
        for (const server of servers) {
          server.proxy.traffic.removeAllListeners().on('sent', chunk => {
            if (chunk.includes(words) && isTime(server)) resolve(server);
          });
        }
      }),

    async replace(server) {
      servers[servers.indexOf(server)] = await startServer();
    },

    async stop() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      outside.close();
      await Promise.all([push.stop(), db.destroy()]);
      await database.drop();
    },
  };
}
