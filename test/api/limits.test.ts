import { once } from 'node:events';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { metricsServer } from '../../packages/server/src/routes/metrics';
import { commuter, listener } from '../support/people';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld({
    settings: { REQUESTS_PER_MINUTE: '30', PROXY_HOPS: '1' },
  });
});
afterAll(() => world.stop());

it('refuses a large body, and a deep one', async () => {
  await world.api
    .post('/auth/session', { idToken: 'x'.repeat(70_000) })
    .expect(413);
  await world.api
    .post('/auth/session')
    .type('json')
    .send('['.repeat(30_000) + ']'.repeat(30_000))
    .expect(400);
});

it('limits each address behind the proxy, which a caller cannot fake', async () => {
  const from = addresses =>
    world.api.get('/statuses').set('X-Forwarded-For', addresses);
  for (let n = 0; n < 30; n++) await from('192.0.2.1').expect(200);
  await from('192.0.2.9, 192.0.2.1').expect(429).expect('Retry-After', /^\d+$/);
  await from('192.0.2.2').expect(200);
});

it('limits test alerts', async () => {
  const driver = await commuter(world, 'fremont');
  for (let n = 0; n < 6; n++) await driver.post('/test-alert').expect(204);
  await driver.post('/test-alert').expect(429);
});

it.each([
  ['too large a message', 1, 2000],
  ['too many', 130, 1],
])('closes a socket that sends %s', async (_name, count, size) => {
  const { socket } = await listener(world);
  for (let n = 0; n < count; n++) socket.emit('unwatch', 'x'.repeat(size));
  expect((await once(socket, 'disconnect'))[0]).toBe('transport close');
});

it('tells Prometheus of feeds, pushes, queues and failures, on its own port only', async () => {
  await world.setBridge('fremont', 'up');
  await world.api.get('/metrics').expect(404);
  const { core, services } = world.backend;
  const { text } = await supertest(metricsServer(core.metrics, services)).get(
    '/metrics'
  );
  expect(text).toMatch(/spanlight_feed_age_seconds\{feed="seattle"\} \d/);
  expect(text).toContain('spanlight_change_to_push_seconds_count 7');
  expect(text).toContain('spanlight_queue_depth{queue="pushes"} 0');
  expect(text).toContain('spanlight_failures_total{part="regulations"}');
});
