import { HOUR, MINUTE, SECOND, toIso } from '@spanlight/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedHistory } from '../../dev/seed/history';
import { recordHeadsUp } from '../../packages/server/src/services/outbox/alertEvents';
import { ALWAYS, commuter, reporter } from '../support/people';
import { tablesHolding } from '../support/tables';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
  await seedHistory(world.db, world.clock.now() - MINUTE);
});
afterAll(() => world.stop());

async function raiseAndLower(bridgeId) {
  await world.setBridge(bridgeId, 'up');
  await world.setBridge(bridgeId, 'down');
}

it('tells each of two phones once, in the language of the account, however many windows overlap', async () => {
  const iphone = await commuter(world, 'ballard', [], { subject: 'both' });
  const android = await commuter(world, 'ballard', [ALWAYS, ALWAYS], {
    subject: 'both',
    platform: 'android',
  });
  await iphone.patch('/account', { language: 'es' });
  await raiseAndLower('ballard');

  for (const phone of [iphone, android]) {
    expect(phone.pushes()).toMatchObject([
      {
        title: 'Ballard Bridge está levantado',
        tag: 'ballard',
        body: expect.stringMatching(
          /^Tráfico detenido desde las 8:0\d a\.m\. PST/
        ),
      },
      { title: 'Ballard Bridge ya bajó', tag: 'ballard' },
    ]);
  }
});

it('adds the wait for Pro only, and names no crossing that is in doubt', async () => {
  const [free, pro] = [
    await commuter(world, 'fremont'),
    await commuter(world, 'fremont'),
  ];
  await world.buyPro(pro);
  await (await reporter(world)).report('university', 'up');
  await raiseAndLower('fremont');

  expect(free.pushes()[0].body).toMatch(/PST\. Ballard Bridge is flowing\.$/);
  expect(pro.pushes()[0].body).toMatch(
    /Back down in about \d+ min \(a prediction\)/
  );
});

it('gives a push token to one account at a time, and an account ten of them', async () => {
  const before = await commuter(world, 'montlake');
  const after = await world.signIn();
  await after.put('/device-token', {
    token: before.pushToken,
    platform: 'ios',
  });
  await raiseAndLower('montlake');
  expect(before.pushes()).toEqual([]);

  for (let n = 0; n < 10; n++)
    await after.put('/device-token', { token: `spare-${n}`, platform: 'ios' });
  expect(await tablesHolding(world.db, before.pushToken)).toEqual([]);
});

describe('when things fail', () => {
  it('a dead token and a failing gateway delay nobody else', async () => {
    const dead = await commuter(world, 'south-park');
    const unlucky = await commuter(world, 'south-park', undefined, {
      platform: 'android',
    });
    const lucky = await commuter(world, 'south-park');
    world.simulator.push.retire(dead.pushToken);
    world.simulator.push.fail('android', 500);
    await world.setBridge('south-park', 'up');
    expect([lucky.pushes().length, unlucky.pushes().length]).toEqual([1, 0]);
    expect(await tablesHolding(world.db, dead.pushToken)).toEqual([]);

    // By the time that the gateway is back, "up" has been overtaken.
    await world.setBridge('south-park', 'down');
    world.simulator.push.fail('android', null);
    await world.advance(40 * SECOND);
    expect(unlucky.titles()).toEqual(['South Park Bridge is down']);
    expect(lucky.pushes()).toHaveLength(2);
  });

  it('an alert is dropped after five minutes', async () => {
    const driver = await commuter(world, 'spokane-st');
    world.simulator.push.fail('ios', 500);
    await world.setBridge('spokane-st', 'up');
    await world.advance(5 * MINUTE);
    world.simulator.push.fail('ios', null);
    await world.advance(MINUTE);
    expect(driver.pushes()).toEqual([]);
  });

  it('a heads-up that is waiting for a retry ends with Pro', async () => {
    const windows = [{ ...ALWAYS, vesselHeadsUp: true }];
    const drivers = await Promise.all(
      [1, 2].map(() => commuter(world, 'nw-5th-st', windows))
    );
    for (const driver of drivers) await world.buyPro(driver);
    world.simulator.push.fail('ios', 500);
    await recordHeadsUp(world.db, world.clock.now(), {
      bridgeId: 'nw-5th-st',
      vesselName: '',
      etaMin: 15,
    });
    await world.settle();

    await world.sim.post('/store/subscription', {
      uid: drivers[0].uid,
      event: 'refund',
    });
    world.simulator.push.fail('ios', null);
    await world.advance(MINUTE);
    expect(drivers.map(driver => driver.titles())).toEqual([
      [],
      ['NW 5th Street Bridge may rise in 11 min'],
    ]);
  });

  it('a feed that goes silent and comes back the same alerts nobody', async () => {
    const driver = await commuter(world, 'spokane-st');
    await world.sim.post('/feeds/seattle', { mode: 'silent' });
    await world.advance(70 * MINUTE);
    await world.sim.post('/feeds/seattle', {});
    await world.advance(2 * MINUTE);
    expect((await world.statusOf('spokane-st')).state).toBe('up');
    expect(driver.pushes()).toEqual([]);
  });
});

describe('beside the windows', () => {
  const watch = (driver, watching = true) =>
    driver.put('/down-watches', { bridgeId: 'brickell', watching });

  it('a pause silences them until it ends, but not a watch or a test', async () => {
    const driver = await commuter(world, 'brickell');
    await driver.patch('/account', {
      alertsPausedUntil: toIso(world.clock.now() + 5 * MINUTE),
    });
    await world.setBridge('brickell', 'up');
    await watch(driver).expect(200);
    await world.setBridge('brickell', 'down');
    await driver.post('/test-alert').expect(204);
    await world.advance(6 * MINUTE);
    await world.setBridge('brickell', 'up');
    expect(driver.titles()).toEqual([
      'Brickell Avenue Bridge is down',
      'Test alert from Spanlight',
      'Brickell Avenue Bridge is up',
    ]);
  });

  it('a watch needs no star, and ends with its alert, by cancelling, or after two hours', async () => {
    const [lapsed, told, cancelled] = await Promise.all(
      [1, 2, 3].map(() => commuter(world, 'brickell', []))
    );
    await watch(lapsed).expect(200);
    await world.advance(2 * HOUR);
    await Promise.all([watch(told), watch(cancelled)]);
    await watch(cancelled, false).expect(200, []);
    await world.setBridge('brickell', 'down');
    await watch(told).expect(409);
    await raiseAndLower('brickell');

    expect(
      [lapsed, told, cancelled].map(driver => driver.pushes().length)
    ).toEqual([0, 1, 0]);
    await told.get('/down-watches').expect(200, []);
    await told.get('/favorites').expect(200, []);
  });
});
