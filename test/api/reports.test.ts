import { HOUR, MINUTE, SECOND } from '@spanlight/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { commuter, reporter } from '../support/people';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => {
  world = await startWorld();
  await world.advance(3 * MINUTE);
});
afterAll(() => world.stop());

const reporters = count =>
  Promise.all(Array.from({ length: count }, () => reporter(world)));

async function earnThreeStrikes(driver) {
  for (const id of ['nw-5th-st', 'nw-12th-ave', 'nw-17th-ave'])
    await driver.report(id, 'up').expect(200);
  await world.advance(3 * MINUTE);
}

it('needs the age, the rules and nearness, and an "under 13" is final', async () => {
  const driver = await world.signIn();
  const refusal = async (extra = {}) =>
    (
      await driver.post('/reports', {
        bridgeId: '63rd-st',
        state: 'up',
        nearBridge: true,
        ...extra,
      })
    ).body.error.code;

  expect(await refusal()).toBe('age_required');
  await driver.patch('/account', { ageConfirmed: true });
  expect(await refusal()).toBe('rules_required');
  await driver.patch('/account', { rulesAccepted: true });
  expect(await refusal({ nearBridge: false })).toBe('too_far');
  expect(await refusal({ lat: 25.8 })).toBe('invalid_request');
  await driver.patch('/account', { ageConfirmed: false });
  await driver.patch('/account', { ageConfirmed: true }).expect(403);
  expect(await refusal()).toBe('under_age');
});

describe('racing requests', () => {
  it('cannot beat the five-minute limit', async () => {
    const driver = await reporter(world);
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => driver.report('davie-blvd', 'up'))
    );
    const [taken, refused] = replies.sort((a, b) => a.status - b.status);
    expect(replies.map(({ status }) => status)).toEqual([200, 429, 429, 429]);
    expect(
      Date.parse(refused.body.error.retryAt) - Date.parse(taken.body.createdAt)
    ).toBe(5 * MINUTE);
  });

  it("never sign a driver out because another's account is being deleted", async () => {
    for (const id of [
      'sunrise-blvd',
      'commercial-blvd',
      'ne-163rd-st',
      'hallandale-beach-blvd',
    ]) {
      const [leaving, staying] = await reporters(2);
      await leaving.report(id, 'up');
      await Promise.all([
        staying.report(id, 'up').expect(200),
        leaving.delete('/account').expect(204),
      ]);
    }
  });

  it('make one raise and one alert', async () => {
    const listener = await commuter(world, 'andrews-ave');
    await Promise.all(
      (await reporters(6)).map(driver =>
        driver.report('andrews-ave', 'up').expect(200)
      )
    );
    await world.settle();
    expect(
      (await listener.get('/bridges/andrews-ave/raises')).body
    ).toMatchObject([{ source: 'community' }]);
    expect(listener.pushes()).toMatchObject([
      { body: expect.stringContaining('Reported by drivers') },
    ]);
  });
});

it('lets nobody confirm their own report, not even from a new account', async () => {
  const driver = await reporter(world, 'lone');
  await driver.report('se-3rd-ave', 'up');
  await world.advance(5 * MINUTE);
  await driver.report('se-3rd-ave', 'up').expect(200);
  await driver.delete('/account');
  await (await reporter(world, 'lone')).report('se-3rd-ave', 'up').expect(200);
  await world.settle();
  expect(await world.statusOf('se-3rd-ave')).toMatchObject({
    state: 'unknown',
    waitingReport: { state: 'up' },
  });
});

describe('against a fresh feed', () => {
  it('gives no strike to drivers who knew a minute before it did', async () => {
    const drivers = await reporters(2);
    for (const driver of drivers) await driver.report('brickell', 'up');
    await world.advance(60 * SECOND);
    expect(await world.statusOf('brickell')).toMatchObject({
      state: 'down',
      disputedUntil: expect.any(String),
    });

    await world.setBridge('brickell', 'up');
    await world.advance(11 * MINUTE);
    expect((await drivers[0].latest()).status).toBe('confirmed');
    expect((await drivers[0].account()).reportStrikes).toBe(0);
  });

  it('puts a caution beside it when a second driver backs a rejected one', async () => {
    for (const driver of await reporters(2)) {
      await driver.report('ballard', 'up');
      await world.advance(3 * MINUTE);
    }
    expect(await world.statusOf('ballard')).toMatchObject({
      state: 'down',
      disputedUntil: expect.any(String),
    });
  });

  it('suspends for a week at the third strike, also across a deletion', async () => {
    const driver = await reporter(world, 'liar');
    await earnThreeStrikes(driver);
    const { suspendedUntil, ...account } = await driver.account();
    expect(account).toMatchObject({
      reportStrikes: 0,
      suspensionReason: 'strikes',
    });
    expect(suspendedUntil).toMatch(/^2027-01-18/);
    await expect
      .poll(async () => (await world.sim.get('/mail')).body.at(-1), {
        timeout: 10_000,
      })
      .toMatchObject({
        to: 'liar@example.com',
        text: expect.stringContaining('January 18'),
      });

    await driver.delete('/account');
    const { body } = await (
      await reporter(world, 'liar')
    )
      .report('63rd-st', 'up')
      .expect(403);
    expect(body.error).toMatchObject({
      code: 'suspended',
      retryAt: suspendedUntil,
    });
  });

  it('undoes strikes and suspensions once the feed proves frozen', async () => {
    await world.sim.post('/feeds/florida', { mode: 'frozen' });
    const driver = await reporter(world);
    await earnThreeStrikes(driver);
    expect((await driver.account()).suspendedUntil).not.toBeNull();
    await world.advance(5 * HOUR);
    expect(await driver.account()).toMatchObject({
      reportStrikes: 0,
      suspendedUntil: null,
    });
  });
});

it('lets drivers speak for a silent feed, which overrides them once it is back', async () => {
  await world.sim.post('/feeds/seattle', { missing: ['fremont'] });
  const listener = await commuter(world, 'fremont');
  await world.advance(20 * SECOND);
  for (const driver of await reporters(2)) await driver.report('fremont', 'up');
  await world.advance(6 * MINUTE);
  expect(listener.titles()).toEqual(['Fremont Bridge is up']);
  expect(await world.statusOf('fremont')).toMatchObject({
    state: 'up',
    source: 'community',
  });

  await world.sim.post('/feeds/seattle', {});
  await world.settle();
  expect(await world.statusOf('fremont')).toMatchObject({
    state: 'down',
    source: 'official',
  });
});
