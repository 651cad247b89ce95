// A subscription's life, in both stores: buying, notices, restoring and deleting.

import { DAY, endpoints } from '@spanlight/shared';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { listenForSignals } from '../../packages/server/src/db/signals';
import { startWorld } from '../support/world';

const YEARLY = 'app.spanlight.pro.yearly';

let world;
let stores;
beforeAll(async () => {
  world = await startWorld();
  stores = world.simulator.stores;
});
afterAll(() => world.stop());

const entitlementOf = async driver =>
  (await driver.get('/entitlement').expect(200)).body;
const isPro = async driver => (await entitlementOf(driver)).pro;
const redeem = async (driver, receipt) =>
  (await driver.put('/entitlement', receipt).expect(200)).body;
const happen = ({ uid }, event) =>
  world.sim.post('/store/subscription', { uid, event }).expect(204);

async function daysLeft(driver) {
  const { expiresAt } = await entitlementOf(driver);
  return Math.round((Date.parse(expiresAt) - world.clock.now()) / DAY);
}

/** The distinct outcomes of every call that needs Pro. */
async function proOutcomes(driver) {
  const calls = [
    ...Object.values(endpoints).filter(({ access }) => access === 'pro'),
    ...[7, 30].map(days => ({
      method: 'get',
      path: `${endpoints.listRaises.path}?days=${days}`,
    })),
  ];
  const replies = await Promise.all(
    calls.map(({ method, path }) =>
      driver[method](path.replace(':id', 'fremont'))
    )
  );
  return [
    ...new Set(
      replies.map(({ status, body }) => `${status} ${body.error?.code ?? 'ok'}`)
    ),
  ];
}

describe.each(['apple', 'google'])('a subscription from %s', store => {
  const buy = async ({ uid }, productId?) =>
    (await world.sim.post('/purchase', { uid, store, productId }).expect(200))
      .body;

  async function subscribe() {
    const driver = await world.signIn();
    const receipt = await buy(driver);
    await redeem(driver, receipt);
    return { driver, receipt };
  }

  it('opens every Pro route with a 14-day trial', async () => {
    const driver = await world.signIn();
    const { uid } = driver;
    expect(await entitlementOf(driver)).toEqual({
      uid,
      pro: false,
      trial: false,
      expiresAt: null,
      store: null,
    });
    expect(await proOutcomes(driver)).toEqual(['403 pro_required']);

    expect(await redeem(driver, await buy(driver))).toMatchObject({
      uid,
      pro: true,
      trial: true,
      store,
    });
    expect(await daysLeft(driver)).toBe(14);
    expect(await proOutcomes(driver)).toEqual(['200 ok']);
  });

  it.each(['expire', 'refund'])(
    'closes every Pro route for good on %s',
    async event => {
      const { driver, receipt } = await subscribe();
      await happen(driver, event);
      expect(await proOutcomes(driver)).toEqual(['403 pro_required']);
      expect(await redeem(driver, receipt)).toMatchObject({
        pro: false,
        trial: false,
      });
    }
  );

  it('runs to its end once cancelled, and closes with no notice', async () => {
    const { driver } = await subscribe();
    await happen(driver, 'cancel');
    await world.advance(13 * DAY);
    expect(await isPro(driver)).toBe(true);
    await world.advance(DAY);
    expect(await proOutcomes(driver)).toEqual(['403 pro_required']);
  });

  it('lasts through a grace period, whatever the phone sends', async () => {
    const { driver } = await subscribe();
    await happen(driver, 'grace');
    await redeem(driver, { store, proof: await stores.proofFor(driver.uid) });
    expect(await daysLeft(driver)).toBe(16);
    await happen(driver, 'expire');
    expect(await isPro(driver)).toBe(false);
  });

  it('is not granted by a forged proof', async () => {
    const driver = await world.signIn();
    const { proof } = await buy(driver);
    for (const forged of [
      proof.slice(0, -8) + 'AAAAAAAA',
      'pro',
      '..',
      'a/b?c#d%',
    ]) {
      const { body } = await driver
        .put('/entitlement', { store, proof: forged })
        .expect(400);
      expect(body.error.code).toBe('invalid_proof');
    }
    expect(await isPro(driver)).toBe(false);
  });

  it('is not ended by an unsigned notice', async () => {
    const { driver } = await subscribe();
    const { body } = await stores.hold(driver.uid, 'refund');
    const unsigned = {
      ...body,
      signedPayload: body.signedPayload?.replace(/[^.]+$/, ''),
    };
    const reply = await world.api
      .post(`/store-notices/${store}`, unsigned)
      .expect(400);
    expect(reply.body.error.code).toBe('invalid_proof');
    expect(await isPro(driver)).toBe(true);
  });

  it.each([
    ['purchase', true],
    ['refund', false],
  ])("heeds a notice of %s that beats the app's proof", async (event, pro) => {
    const driver = await world.signIn();
    const receipt = await buy(driver);
    await (await stores.hold(driver.uid, event)).deliver();
    expect(await isPro(driver)).toBe(pro);
    expect(await redeem(driver, receipt)).toMatchObject({ pro });
  });

  describe.each([
    [['purchase', 'renew', 'cancel', 'refund'], false],
    [['purchase', 'grace', 'expire', 'renew'], true],
  ])('after %j', (events, pro) => {
    async function holdAll() {
      const driver = await world.signIn();
      const receipt = await buy(driver);
      const arrivals = [() => redeem(driver, receipt)];
      for (const event of events)
        arrivals.push((await stores.hold(driver.uid, event)).deliver);
      return { driver, arrivals: [...arrivals, ...arrivals] };
    }

    it('is right when all arrives twice and backwards', async () => {
      const { driver, arrivals } = await holdAll();
      for (const arrive of arrivals.reverse()) {
        await arrive();
        expect(await entitlementOf(driver)).toMatchObject({
          pro,
          trial: false,
        });
      }
    });

    it('is right when all arrives at once', async () => {
      const { driver, arrivals } = await holdAll();
      await Promise.all(arrivals.map(arrive => arrive()));
      expect(await entitlementOf(driver)).toMatchObject({ pro, trial: false });
    });
  });

  it('moves on restoring, says so, and takes its renewals along', async () => {
    const { driver, receipt } = await subscribe();
    const heir = await world.signIn();
    const signals = await listenForSignals(world.databaseUrl);
    onTestFinished(signals.close);
    const announced = new Promise(resolve => signals.on('access', resolve));

    await redeem(heir, receipt);
    expect(await announced).toBe(driver.uid);
    await happen(driver, 'renew');
    expect(await daysLeft(heir)).toBe(14 + 30);
    expect(await isPro(driver)).toBe(false);
  });

  it('serves one account when many hand it in at once', async () => {
    const drivers = await Promise.all([1, 2, 3, 4].map(() => world.signIn()));
    const receipt = await buy(drivers[0]);
    await Promise.all(drivers.map(driver => redeem(driver, receipt)));
    expect(
      (await Promise.all(drivers.map(isPro))).filter(Boolean)
    ).toHaveLength(1);
  });

  it("stays with its holder through a change of plan, and voids the old plan's proof", async () => {
    const { driver, receipt } = await subscribe();
    const heir = await world.signIn();
    await redeem(heir, receipt);
    await buy(driver, YEARLY);
    await (await stores.hold(driver.uid, 'purchase')).deliver();
    expect(await redeem(driver, receipt)).toMatchObject({ pro: false });
    expect(await daysLeft(heir)).toBe(365);
  });

  it('gives a new account nothing for a refunded proof, even once bought again', async () => {
    const { driver, receipt } = await subscribe();
    const newcomer = await world.signIn();
    await happen(driver, 'refund');
    expect(await redeem(newcomer, receipt)).toMatchObject({ pro: false });
    await redeem(driver, await buy(driver));
    expect(await redeem(newcomer, receipt)).toMatchObject({ pro: false });
    expect(await entitlementOf(driver)).toMatchObject({
      pro: true,
      trial: false,
    });
  });

  it.each([
    [['refund', 'delete'], false],
    [['delete', 'refund'], false],
    [['delete', 'cancel'], true],
  ])('outlives %j with no trace of the account', async (steps, pro) => {
    const { driver, receipt } = await subscribe();
    for (const step of steps) {
      await (step === 'delete'
        ? driver.delete('/account').expect(204)
        : happen(driver, step));
    }
    await world.settle();
    const rows = await world.db
      .selectFrom('subscriptions')
      .selectAll()
      .execute();
    expect(JSON.stringify(rows)).not.toContain(driver.uid);
    expect(await redeem(await world.signIn(), receipt)).toMatchObject({ pro });
  });
});
