import { DAY, MINUTE } from '@spanlight/shared';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { commuter, reporter } from '../support/people';
import { tablesHolding } from '../support/tables';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.stop());

it('makes one account per provider and subject, whatever the address', async () => {
  const first = await world.signIn('same', {
    provider: 'apple',
    language: 'es',
  });
  const again = await world.signIn('same', {
    provider: 'apple',
    language: 'en',
  });
  const other = await world.signIn('same', { provider: 'facebook' });
  expect(again.user).toMatchObject({ uid: first.uid, language: 'es' });
  expect(other.uid).not.toBe(first.uid);
});

it('takes an ID token once, even when requests race', async () => {
  const credential = await world.simulator.identity.credentialFor(
    'google',
    'replayed'
  );
  const replies = await Promise.all(
    [1, 2, 3].map(() => world.api.post('/auth/session', credential))
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

it('refuses a token that is meant for another app', async () => {
  const credential = await world.simulator.identity.credentialFor(
    'google',
    'x',
    { claims: { aud: 'other' } }
  );
  await world.api.post('/auth/session', credential).expect(401);
});

it("keeps each account's data to itself", async () => {
  const owner = await commuter(world, 'fremont');
  const other = await world.signIn();
  await other
    .put('/favorites', { bridgeId: 'fremont', starred: false, uid: owner.uid })
    .expect(200, []);
  await other.get(`/alert-windows?uid=${owner.uid}`).expect(200, []);
  await other.patch('/account', { uid: owner.uid, language: 'es' }).expect(400);
  expect((await owner.get('/alert-windows')).body).toHaveLength(1);
});

it("removes a bridge's windows with its star", async () => {
  const driver = await commuter(world, 'fremont');
  await driver
    .put('/favorites', { bridgeId: 'fremont', starred: false })
    .expect(200, []);
  await driver.get('/alert-windows').expect(200, []);
});

it('signs out one phone, and forgets its push token', async () => {
  const first = await commuter(world, 'fremont', undefined, {
    subject: 'two-phones',
  });
  const second = await world.signIn('two-phones');
  await first.delete('/auth/session').expect(204);
  await first.get('/account').expect(401);
  await second.get('/account').expect(200);
  expect(await tablesHolding(world.db, first.pushToken, second.token)).toEqual(
    []
  );
});

it('leaves no trace of a deleted account, even when the mail and Apple fail at first', async () => {
  const subject = 'leaving-driver';
  const driver = await commuter(world, '63rd-st', undefined, {
    subject,
    provider: 'apple',
    language: 'es',
  });
  const witness = await reporter(world);
  await world.buyPro(driver);
  await driver.patch('/account', { ageConfirmed: true, rulesAccepted: true });
  await witness.report('63rd-st', 'up');
  await driver
    .post('/reports', { bridgeId: '63rd-st', state: 'up', nearBridge: true })
    .expect(200);
  await driver
    .put('/down-watches', { bridgeId: '63rd-st', watching: true })
    .expect(200);
  await driver.post('/test-alert').expect(204);
  const traces = [driver.uid, subject, driver.pushToken];
  expect((await tablesHolding(world.db, ...traces)).length).toBeGreaterThan(6);

  world.simulator.identity.fail('revoke', true);
  await world.sim.post('/mail-server', { working: false });
  await driver.delete('/account').expect(204);
  await driver.get('/account').expect(401);
  await world.settle();

  world.simulator.identity.fail('revoke', false);
  await world.sim.post('/mail-server', { working: true });
  await world.advance(2 * MINUTE);
  await expect
    .poll(() => world.backend.services.errands.backlog(), { timeout: 10_000 })
    .toBe(0);
  expect(world.simulator.identity.revoked()).toContain(subject);
  expect((await world.sim.get('/mail')).body).toMatchObject([
    {
      to: `${subject}@example.com`,
      subject: 'Tu cuenta de Spanlight se eliminó',
    },
  ]);
  expect(await tablesHolding(world.db, ...traces)).toEqual([]);
  expect(await witness.latest()).toMatchObject({
    status: 'confirmed',
    confirmedBy: null,
  });
  expect(world.logLines.join()).not.toMatch(
    new RegExp(`@example|eyJ|${driver.token}|${driver.pushToken}`)
  );
});

it('lets a session lapse only after long disuse, and prunes what has run out', async () => {
  const [regular, absent] = [await world.signIn(), await world.signIn()];
  await world.advance(200 * DAY);
  await regular.get('/account').expect(200);
  await world.advance(200 * DAY);
  await regular.get('/account').expect(200);
  await absent.get('/account').expect(401);

  const rows = table => world.db.selectFrom(table).selectAll().execute();
  for (const table of ['used_nonces', 'alert_events', 'reports'])
    expect(await rows(table)).toEqual([]);
  expect(await rows('sessions')).toHaveLength(1);
  expect(await rows('raises')).toHaveLength(1);
});
