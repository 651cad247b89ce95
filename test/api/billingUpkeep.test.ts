// Purchases that go wrong: at the checkout, in an outage, and long afterwards.

import { DAY } from '@spanlight/shared';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBilling } from '../../packages/server/src/services/billing';
import { startWorld } from '../support/world';

let world;
let driver;
beforeAll(async () => void (world = await startWorld()));
beforeEach(async () => void (driver = await world.signIn()));
afterAll(() => world.stop());

const order = async details =>
  (await world.sim.post('/purchase', { uid: driver.uid, ...details })).body;

describe('the checkout', () => {
  const ask = async what =>
    (await world.sim.get(`/store/${what}?buyer=${driver.uid}`).expect(200))
      .body;
  const trialDays = async () =>
    (await ask('offers')).map(offer => offer.trialDays);

  it.each(['cancelled', 'failed'])(
    'changes nothing when a purchase is %s',
    async outcome => {
      await world.sim.post('/store/next-purchase', { outcome }).expect(204);
      expect(await order({})).toEqual({ outcome });
      expect(await ask('receipt')).toBeNull();
      expect(await trialDays()).toEqual([14, 14]);
      expect((await driver.get('/entitlement')).body).toMatchObject({
        pro: false,
        expiresAt: null,
      });
    }
  );

  it('offers one trial, and keeps a receipt unfinished until told', async () => {
    const { transactionId } = await order({});
    expect(await trialDays()).toEqual([null, null]);
    expect(await ask('receipt')).toMatchObject({
      transactionId,
      uid: driver.uid,
      finished: false,
    });
    await world.sim.post('/store/finish', { buyer: driver.uid }).expect(204);
    expect(await ask('receipt')).toMatchObject({
      transactionId,
      finished: true,
    });
  });
});

describe('a store that is out of reach', () => {
  it('is unavailable when it is off', async () => {
    const billing = createBilling(world.backend.core, {
      apple: null,
      google: null,
    });
    const unavailable = { code: 'unavailable' };
    await expect(
      billing.redeem(driver.uid, await order({}))
    ).rejects.toMatchObject(unavailable);
    await expect(billing.receiveNotice('google', {}, '')).rejects.toMatchObject(
      unavailable
    );
  });

  it.each([401, 403, 429, 500])(
    'loses nothing when Play answers %i',
    async status => {
      const { stores } = world.simulator;
      const receipt = await order({ store: 'google' });
      const notice = await stores.hold(driver.uid, 'purchase');
      stores.failPlay('read', status);
      await driver.put('/entitlement', receipt).expect(503);
      await expect(notice.deliver()).rejects.toMatchObject({ status: 503 });

      stores.failPlay('read', null);
      expect((await driver.put('/entitlement', receipt)).body.pro).toBe(true);
      expect(world.logLines.join()).toContain(`The reply had status ${status}`);
      expect(world.logLines.join()).not.toContain(receipt.proof);
    }
  );
});

describe('upkeep', () => {
  it.each([
    ['saves a Play purchase once it can be acknowledged', null, true],
    ['cannot save one that Play never hears of', 503, false],
  ])('%s', async (_name, laterFault, pro) => {
    const { failPlay } = world.simulator.stores;
    const receipt = await order({ store: 'google' });
    failPlay('acknowledge', 503);
    expect((await driver.put('/entitlement', receipt)).body.pro).toBe(true);

    failPlay('acknowledge', laterFault);
    await world.backend.services.billing.upkeep();
    await world.advance(4 * DAY);
    failPlay('acknowledge', null);
    expect((await driver.put('/entitlement', receipt)).body.pro).toBe(pro);
  });

  it('forgets a refund only after its proof has run out', async () => {
    await order({});
    const receipt = await order({ productId: 'app.spanlight.pro.yearly' });
    await world.sim
      .post('/store/subscription', { uid: driver.uid, event: 'refund' })
      .expect(204);

    for (const [days, isKept] of [
      [360, true],
      [420, false],
    ]) {
      await world.advance(days * DAY);
      await world.backend.services.billing.upkeep();
      const rows = await world.db
        .selectFrom('subscriptions')
        .select('id')
        .execute();
      expect(rows.length > 0).toBe(isKept);
      const newcomer = await world.signIn();
      expect((await newcomer.put('/entitlement', receipt)).body.pro).toBe(
        false
      );
    }
  });
});
