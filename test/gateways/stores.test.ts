// The store gateways against the simulated stores.

import { randomUUID } from 'node:crypto';
import { DAY, HOUR, Refusal } from '@spanlight/shared';
import { describe, expect, it } from 'vitest';
import { simulateStores } from '../../dev/simulator/stores';
import { createStoreGateways } from '../../packages/server/src/gateways/stores';
import { gatewaySettings, postJson, startSimContext } from './simContext';

const uid = randomUUID();
const refused = { code: 'invalid_proof' };

async function startWithPurchase(
  store,
  environment = {},
  playAuthorities = _url => ({})
) {
  const context = await startSimContext();
  const { clock, url } = context;
  const sim = await simulateStores(context, `${url}/notices`);
  const { apple, google } = sim.authorities;
  const gateway = createStoreGateways(
    gatewaySettings({ ...sim.settings, ...environment }),
    { apple, google: { ...google, ...playAuthorities(url) } },
    clock
  )[store];
  const { proof } = await (
    await postJson(`${url}/purchase`, { uid, store })
  ).json();
  async function hear(event, claims?) {
    const { body, bearerToken } = await sim.hold(uid, event, claims);
    return gateway.readNotice(body, bearerToken);
  }
  return { clock, sim, gateway, proof, hear };
}

describe.each(['apple', 'google'])('the %s gateway', store => {
  it('reads a trial, and whom it was bought for', async () => {
    const { clock, gateway, proof } = await startWithPurchase(store);
    expect(await gateway.readProof(proof)).toMatchObject({
      store,
      boughtFor: uid,
      standing: { trial: true, expiresAt: clock.now() + 14 * DAY },
    });
  });

  it("refuses another app's proofs and notices", async () => {
    const { gateway, proof, hear } = await startWithPurchase(store, {
      APP_ID: 'app.other',
    });
    await expect(gateway.readProof(proof)).rejects.toMatchObject(refused);
    await expect(hear('renew')).rejects.toMatchObject(refused);
  });

  it("refuses another product's proof, and lets its notices pass", async () => {
    const { gateway, proof, hear } = await startWithPurchase(store, {
      PRO_PRODUCT_IDS: 'other',
    });
    await expect(gateway.readProof(proof)).rejects.toMatchObject(refused);
    expect(await hear('renew')).toBeNull();
  });

  it('refuses malformed notices', async () => {
    const { sim, gateway } = await startWithPurchase(store);
    const { bearerToken } = await sim.hold(uid, 'renew');
    for (const body of [
      {},
      { signedPayload: 'a.b.c' },
      { message: { data: btoa('{') } },
    ]) {
      await expect(gateway.readNotice(body, bearerToken)).rejects.toMatchObject(
        refused
      );
    }
  });
});

describe('an App Store transaction', () => {
  it.each([
    ['made in production', { environment: 'Production' }, { boughtFor: uid }],
    ['that names no account', { appAccountToken: '' }, { boughtFor: null }],
    [
      'at a paid introductory price',
      { offerDiscountType: 'PAY_AS_YOU_GO' },
      { standing: { trial: false } },
    ],
  ])('is read when %s', async (_name, claims, expected) => {
    const { sim, gateway } = await startWithPurchase('apple');
    expect(
      await gateway.readProof(await sim.proofFor(uid, claims))
    ).toMatchObject(expected);
  });
});

describe('a Play notice', () => {
  it.each([
    { aud: 'another-service' },
    { email: 'stranger@example.com' },
    { email_verified: false },
    { iss: 'another-issuer' },
    { exp: undefined },
  ])('is refused with %o in its token', async claims => {
    const { hear } = await startWithPurchase('google');
    await expect(hear('renew', claims)).rejects.toMatchObject(refused);
  });

  it('is refused with no token, a wrong signature or a stale token', async () => {
    const { clock, sim, gateway } = await startWithPurchase('google');
    const { body, bearerToken } = await sim.hold(uid, 'renew');
    for (const token of ['', bearerToken.replace(/[^.]+$/, 'AAAA')]) {
      await expect(gateway.readNotice(body, token)).rejects.toMatchObject(
        refused
      );
    }
    clock.advance(2 * HOUR);
    await expect(gateway.readNotice(body, bearerToken)).rejects.toMatchObject(
      refused
    );
  });

  it("follows up a voided purchase, and passes over the console's test", async () => {
    const { sim, gateway, proof } = await startWithPurchase('google');
    const { bearerToken } = await sim.hold(uid, 'refund');
    const read = content => {
      const data = btoa(
        JSON.stringify({ packageName: 'app.spanlight', ...content })
      );
      return gateway.readNotice({ message: { data } }, bearerToken);
    };
    expect(
      await read({ voidedPurchaseNotification: { purchaseToken: proof } })
    ).toMatchObject({ id: proof });
    expect(await read({ testNotification: { version: '1.0' } })).toBeNull();
  });

  it("is not blamed when Google's keys can't be read", async () => {
    const { hear } = await startWithPurchase('google', {}, url => ({
      keysUrl: `${url}/missing`,
    }));
    await expect(hear('renew')).rejects.not.toBeInstanceOf(Refusal);
  });
});
