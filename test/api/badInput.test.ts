import { endpoints } from '@spanlight/shared';
import { moderationEndpoints } from '@spanlight/shared/moderation';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { signInModerator } from '../support/moderator';
import { ALWAYS, commuter, listener } from '../support/people';
import { dumpTables } from '../support/tables';
import { startWorld } from '../support/world';

let world, moderator;
beforeAll(async () => {
  world = await startWorld();
  moderator = await signInModerator(world);
});
afterAll(() => world.stop());

const junk = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    "'; drop table users; --",
    '__proto__',
    'x'.repeat(9000),
    1e99,
    -1,
    '0000-01-01T00:00:00Z'
  )
);

/** Right but for one field, so that the check of each field is reached. */
const GOOD_FIELDS = {
  bridgeId: 'fremont',
  starred: true,
  watching: false,
  windows: [ALWAYS],
  state: 'up',
  nearBridge: true,
  token: 'abc',
  platform: 'ios',
  provider: 'apple',
  idToken: 'a.b.c',
  nonce: 'n',
  store: 'apple',
  proof: 'a.b.c',
  email: 'a@example.com',
  code: '12345678',
  action: 'dismiss',
};

function bodiesFor({ body }) {
  const names = Object.keys(body?.shape ?? {});
  const good = Object.fromEntries(names.map(name => [name, GOOD_FIELDS[name]]));
  const spoilt = names.map(name =>
    junk.map(value => ({ ...good, [name]: value }))
  );
  return fc.oneof(fc.string(), fc.oneof(junk, ...spoilt).map(JSON.stringify));
}

const TAKING_INPUT = Object.entries({
  ...endpoints,
  ...moderationEndpoints,
}).filter(([, { params, query, body }]) => params || query || body);

it.each(TAKING_INPUT)(
  '%s never answers 500, and a refusal writes nothing',
  async (_name, endpoint) => {
    const driver = await commuter(world, 'fremont');
    await world.buyPro(driver);
    const caller = endpoint.access === 'moderator' ? moderator : driver;
    const inAddress = fc.oneof(
      junk.map(value =>
        encodeURIComponent(JSON.stringify(value).slice(0, 200))
      ),
      fc.constantFrom(
        '%00',
        '%E0%A4%A',
        'fremont',
        'apple',
        'google',
        '99999999999'
      )
    );
    const ownRows = async () =>
      Object.values(await dumpTables(world.db)).flatMap(text =>
        text.split('\n').filter(row => row.includes(driver.uid))
      );

    let before = await ownRows();
    for (const [id, query, body] of fc.sample(
      fc.tuple(inAddress, inAddress, bodiesFor(endpoint)),
      40
    )) {
      const path = `${endpoint.path.replace(/:\w+/, id)}?days=${query}&before=${query}`;
      const reply = await caller[endpoint.method](path)
        .type('json')
        .send(endpoint.body && body);
      expect(reply.status, `${path} ${body}`).toBeLessThan(500);
      if (reply.ok) before = await ownRows();
      else
        expect(reply.body.error).toMatchObject({
          code: expect.any(String),
          message: expect.any(String),
        });
    }
    expect(await ownRows()).toEqual(before);
  }
);

it('survives any socket message', async () => {
  const { socket } = await listener(world);
  const answers = [];
  socket.on('watchEnded', reason => answers.push(reason));
  const messages = fc.sample(
    fc.tuple(fc.constantFrom('watch', 'unwatch', 'error', 'other'), junk),
    100
  );
  for (const [event, value] of messages)
    if (JSON.stringify(value).length < 200) socket.emit(event, value);
  socket.emit('watch', { bridgeId: 'fremont', token: 'nobody' });

  await expect
    .poll(() => answers.at(-1), { timeout: 10_000 })
    .toBe('unauthorized');
  expect(new Set(answers)).toEqual(
    new Set(['invalid_request', 'unauthorized'])
  );
  expect(socket.connected).toBe(true);
});
