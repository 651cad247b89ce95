// The real server and the simulator, on a database of their own, with no
// traffic but what a test asks for.

import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { scratchDatabase } from '../../dev/database';
import { openHost } from '../../dev/host';
import { startProduct } from '../../dev/product';
import { openLog } from '../../packages/server/src/telemetry/log';

/** A working Monday: 11:00 in Miami, 08:00 in Seattle. */
export const MONDAY = Date.parse('2027-01-11T16:00:00Z');

/** `client.put(path, body)` and its kin return Supertest requests. */
export function clientOf(baseUrl, token?) {
  const call = method => (path, body?) => {
    const request = supertest(baseUrl)[method](path).send(body);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map(method => [method, call(method)]));
}

export async function startWorld({ startAt = MONDAY, settings = {} } = {}) {
  const database = await scratchDatabase();
  const host = await openHost();
  const logLines = [];
  const product = await startProduct(host, {
    databaseUrl: database.url,
    log: openLog('info', { write: line => logLines.push(line) }),
    traffic: false,
    live: false,
    startAt,
    settings,
  });
  await product.settle();

  const apiUrl = `${host.origin}/api`;
  const api = clientOf(apiUrl);
  const sim = clientOf(`${host.origin}/sim`);

  return {
    ...product,
    host,
    apiUrl,
    api,
    sim,
    logLines,
    databaseUrl: database.url,
    db: product.backend.core.db,

    /** A client with a session, and that account's `uid`, `token` and `user`. */
    async signIn(
      subject = randomUUID(),
      { provider = 'google', ...extra } = {}
    ) {
      const credential = await sim
        .post('/sign-in', { provider, subject })
        .expect(200);
      const { body } = await api
        .post('/auth/session', { ...credential.body, ...extra })
        .expect(200);
      return { ...clientOf(apiUrl, body.token), ...body, uid: body.user.uid };
    },

    async buyPro(driver) {
      const { body } = await sim
        .post('/purchase', { uid: driver.uid })
        .expect(200);
      await driver.put('/entitlement', body).expect(200);
    },

    /** Holds a bridge up or down, and lets the server see it. */
    async setBridge(bridgeId, state) {
      product.simulator.spans.hold(bridgeId, state);
      await product.settle();
    },

    advance: ms => product.jumpTo(product.clock.now() + ms),

    statusOf: async bridgeId =>
      (await api.get(`/bridges/${bridgeId}/status`).expect(200)).body,

    async stop() {
      await product.stop();
      host.close();
      await database.drop();
    },
  };
}
