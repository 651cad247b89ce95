// The APNs and FCM clients against the simulated gateways.

import { DAY, HOUR, MINUTE, SECOND } from '@spanlight/shared';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { newAppleKeyPair, toPem } from '../../dev/simulator/identity/keys';
import { simulatePush } from '../../dev/simulator/push';
import { createPushGateways } from '../../packages/server/src/gateways/push';
import { gatewaySettings, postJson, startSimContext } from './simContext';

const MESSAGE = {
  title: 'Brickell Avenue: "tráfico" detenido',
  body: 'Subió a las 11:00.',
  tag: 'brickell',
  at: '2031-03-03T16:00:00.000Z',
  bridgeId: 'brickell',
};
const SENT = { kind: 'sent' };
const RETRY = { kind: 'retry', afterMs: 0 };

async function start(platform, change = settings => settings) {
  const context = await startSimContext();
  const { clock, router } = context;
  const oauth = vi.fn((_request, _reply, next) => next());
  router.use('/google-accounts', (request, reply, next) =>
    oauth(request, reply, next)
  );
  const sim = await simulatePush(context);
  const gateways = createPushGateways(
    gatewaySettings({ ...sim.settings, ...change(sim.settings) }),
    clock
  );
  onTestFinished(async () => {
    gateways[platform]?.close();
    await sim.stop();
  });
  const prepare = (changes = {}) =>
    gateways[platform].prepare(
      { ...MESSAGE, ...changes },
      clock.now() + 5 * MINUTE
    );
  const send = async (token = 'phone', changes = {}) =>
    (await prepare(changes))(token);
  return { ...context, sim, gateways, oauth, prepare, send };
}

const tokensOf = count => Array.from({ length: count }, (_, n) => `phone-${n}`);

describe.each(['ios', 'android'] as const)('a push to %s', platform => {
  it('arrives whole, with its tag and its expiry', async () => {
    const { prepare, send, clock, url } = await start(platform);
    const token = 'a:B_c.d-'.repeat(64);
    const expiresAt = clock.now() + 5 * MINUTE;
    const sendLater = await prepare();
    clock.advance(MINUTE);
    expect(await sendLater(token)).toEqual(SENT);
    expect(await send('other', { bridgeId: undefined })).toEqual(SENT);
    const reply = await fetch(`${url}/pushes?token=${token}`);
    expect(await reply.json()).toEqual([
      { ...MESSAGE, token, platform, expiresAt },
    ]);
  });

  it('keeps one connection and valid credentials for days', async () => {
    const { send, sim, clock } = await start(platform);
    for (const wait of [...Array(20).fill(7 * MINUTE), 3 * DAY]) {
      clock.advance(wait);
      expect(await send()).toEqual(SENT);
    }
    expect(sim.connectionsMade(platform)).toBe(1);
  });

  it('is retried when its credentials have lapsed', async () => {
    const { prepare, send, clock } = await start(platform);
    const sendLater = await prepare();
    clock.advance(2 * HOUR);
    expect(await sendLater('phone')).toEqual(RETRY);
    expect(await send()).toEqual(SENT);
  });

  it('finds a retired token gone, and no other', async () => {
    const { send, sim } = await start(platform);
    sim.retire('old');
    expect(await Promise.all([send('old'), send('new')])).toEqual([
      { kind: 'gone' },
      SENT,
    ]);
  });

  it('is refused over 4,096 bytes', async () => {
    const { send } = await start(platform);
    const reason = { ios: 'PayloadTooLarge', android: 'INVALID_ARGUMENT' }[
      platform
    ];
    expect(await send('phone', { body: 'ñ'.repeat(2048) })).toEqual({
      kind: 'refused',
      reason,
    });
  });

  it.each([429, 500] as const)(
    'is retried on %i, after any wait asked for',
    async fault => {
      const { send, sim, url } = await start(platform);
      await postJson(`${url}/push-gateways/${platform}`, { fault });
      expect(await send()).toEqual(RETRY);
      sim.fail(platform, fault, { after: 1, times: 1, retryAfterSec: 7 });
      expect([await send(), await send(), await send()]).toEqual([
        SENT,
        { kind: 'retry', afterMs: 7 * SECOND },
        SENT,
      ]);
      expect(sim.received()).toHaveLength(2);
    }
  );

  it('is retried on a new connection after a hang', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const { prepare, sim } = await start(platform);
    const send = await prepare();
    sim.fail(platform, 'hang', { after: 1, times: 1 });
    await send('first');
    const hung = send('hung');
    expect(await send('unhindered')).toEqual(SENT);
    const connectionsBefore = sim.connectionsMade(platform);
    vi.advanceTimersByTime(6 * SECOND);
    expect(await hung).toEqual(RETRY);
    expect(await send('hung')).toEqual(SENT);
    expect(sim.connectionsMade(platform)).toBeGreaterThan(connectionsBefore);
  });

  it('arrives once on each of 2,000 phones across a GOAWAY', async () => {
    const { prepare, sim } = await start(platform);
    const send = await prepare();
    const tokens = tokensOf(2000);
    sim.fail(platform, 'goaway', { after: 300, times: 1 });
    const outcomes = await Promise.all(tokens.map(send));
    const again = tokens.filter((_, n) => outcomes[n].kind === 'retry');
    expect(again).not.toEqual([]);
    await Promise.all(again.map(send));
    expect(
      sim
        .received()
        .map(({ token }) => token)
        .sort()
    ).toEqual(tokens.sort());
  });

  it('reaches 2,000 phones at once at nearly the largest size', async () => {
    const { prepare } = await start(platform);
    const send = await prepare({ body: 'x'.repeat(3800) });
    expect(await Promise.all(tokensOf(2000).map(send))).toEqual(
      Array(2000).fill(SENT)
    );
  });

  it('is off without its credentials', async () => {
    const { gateways } = await start(platform, () => ({
      APNS_KEY: '',
      FCM_SERVICE_ACCOUNT: '',
    }));
    expect(gateways[platform]).toBeNull();
  });
});

describe('APNs', () => {
  it.each([
    ['APNS_KEY', 'InvalidProviderToken', toPem(newAppleKeyPair().privateKey)],
    ['APNS_KEY_ID', 'InvalidProviderToken', 'OTHERKEY01'],
    ['APPLE_TEAM_ID', 'InvalidProviderToken', 'OTHERTEAM1'],
    ['APP_ID', 'DeviceTokenNotForTopic', 'other.app'],
  ])('refuses the wrong %s with %s', async (name, reason, value) => {
    const { send } = await start('ios', () => ({ [name]: value }));
    expect(await send()).toEqual({ kind: 'refused', reason });
  });

  it('does not call a token gone for BadDeviceToken', async () => {
    const { send } = await start('ios');
    expect(await send('a'.repeat(513))).toEqual({
      kind: 'refused',
      reason: 'BadDeviceToken',
    });
  });

  it('takes a collapse id of at most 64 bytes', async () => {
    const { send } = await start('ios');
    expect(await send('phone', { tag: 't'.repeat(64) })).toEqual(SENT);
    expect(await send('phone', { tag: 't'.repeat(65) })).toEqual({
      kind: 'refused',
      reason: 'BadCollapseId',
    });
  });

  it('never sees an old token again after a renewal', async () => {
    const { prepare, send, clock } = await start('ios');
    await send();
    clock.advance(29 * MINUTE);
    const sendEarlier = await prepare();
    clock.advance(2 * MINUTE);
    expect([await send(), await sendEarlier('phone')]).toEqual([SENT, SENT]);
  });
});

describe('FCM', () => {
  const withAccount =
    changes =>
    ({ FCM_SERVICE_ACCOUNT: keyFile }) => ({
      FCM_SERVICE_ACCOUNT: JSON.stringify({
        ...JSON.parse(keyFile),
        ...changes,
      }),
    });

  it('does not call a token gone for any other 404', async () => {
    const { send } = await start(
      'android',
      withAccount({ project_id: 'other' })
    );
    expect(await send()).toEqual({ kind: 'refused', reason: 'NOT_FOUND' });
  });

  it('gives no access to an unknown account', async () => {
    const { prepare } = await start(
      'android',
      withAccount({ client_email: 'other@example.com' })
    );
    await expect(prepare()).rejects.toThrow('400');
  });

  it('is asked for one access token by many messages', async () => {
    const { send, oauth } = await start('android');
    await Promise.all([send(), send(), send()]);
    await send();
    expect(oauth).toHaveBeenCalledOnce();
  });

  it('is asked again after giving no token, or one that it then refuses', async () => {
    const { send, oauth } = await start('android');
    oauth
      .mockImplementationOnce((_request, reply) => reply.sendStatus(503))
      .mockImplementationOnce((_request, reply) =>
        reply.json({ access_token: 'withdrawn', expires_in: 3600 })
      );
    await expect(send()).rejects.toThrow('503');
    expect([await send(), await send()]).toEqual([RETRY, SENT]);
  });
});
