import { MINUTE } from '@spanlight/shared';
import { moderationEndpoints } from '@spanlight/shared/moderation';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import { removeModerator } from '../../packages/server/src/services/moderation/roster';
import { mailedCode, signInModerator } from '../support/moderator';
import { commuter, reporter } from '../support/people';
import { tablesHolding } from '../support/tables';
import { startWorld } from '../support/world';

let world, moderator;
beforeAll(async () => {
  world = await startWorld();
  moderator = await signInModerator(world);
});
afterAll(() => world.stop());

const flags = async (query = '') =>
  (await moderator.get(`/moderation/flags${query}`).expect(200)).body;
const act = ({ id }, action) =>
  moderator.post(`/moderation/flags/${id}/actions`, { action });

describe('a sign-in code', () => {
  const answer = (email, code) =>
    world.api.post('/moderation/session', { email, code });

  it('works once, as people type it, and is never stored or logged', async () => {
    const code = await mailedCode(world, 'once@example.com');
    expect(await tablesHolding(world.db, code)).toEqual([]);
    await answer(
      ' Once@Example.com ',
      `${code.slice(0, 4)} ${code.slice(4)}`
    ).expect(200);
    await answer('once@example.com', code).expect(401);
    expect(world.logLines.join()).not.toMatch(new RegExp(`@example|${code}`));
  });

  it('dies after five tries or ten minutes', async () => {
    const guessed = await mailedCode(world, 'guessed@example.com');
    const late = await mailedCode(world, 'late@example.com');
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => answer('guessed@example.com', late).expect(401))
    );
    await answer('guessed@example.com', guessed).expect(401);
    await world.advance(11 * MINUTE);
    await answer('late@example.com', late).expect(401);
  });

  it('is not sent to a stranger, who gets the same reply', async () => {
    await world.api
      .post('/moderation/codes', { email: 'stranger@example.com' })
      .expect(204);
    await mailedCode(world, 'after@example.com');
    expect(JSON.stringify((await world.sim.get('/mail')).body)).not.toContain(
      'stranger'
    );
  });
});

it('opens no route to a driver, or to a moderator who has been removed', async () => {
  const removed = await signInModerator(world, 'gone@example.com');
  await removeModerator(world.db, 'gone@example.com');
  const guarded = Object.values(moderationEndpoints).filter(
    ({ access }) => access === 'moderator'
  );
  for (const caller of [await world.signIn(), removed, world.api]) {
    for (const { method, path } of guarded)
      await caller[method](path.replace(':id', '1')).expect(401);
  }
  await moderator.get('/account').expect(401);
});

it('flags a pair who keep confirming each other, and voiding undoes their status', async () => {
  const pair = [await reporter(world), await reporter(world)];
  for (const state of ['down', 'up', 'up']) {
    await world.advance(11 * MINUTE);
    for (const driver of pair)
      await driver.report('63rd-st', state).expect(200);
  }
  const { items } = await flags();
  expect(items).toMatchObject([
    {
      reason: 'same_pair',
      report: { state: 'up', feedState: null },
      reporter: { confirmed: 3 },
    },
  ]);
  expect(JSON.stringify(items)).not.toMatch(new RegExp(`@|${pair[1].uid}`));

  await act(items[0], 'void_report').expect(200);
  await act(items[0], 'void_report').expect(409);
  await act(items[0], 'dismiss').expect(200);
  await world.settle();
  const status = await world.statusOf('63rd-st');
  expect(status.state).toBe('down');
  // What is restored keeps its old age, so it comes back grey and not green.
  expect(world.clock.now() - Date.parse(status.fetchedAt)).toBeGreaterThan(
    10 * MINUTE
  );
  await pair[0].get('/bridges/63rd-st/raises').expect(200, []);
});

it('corrects the alert when a false "down" is voided', async () => {
  const listener = await commuter(world, 'davie-blvd');
  let report;
  for (const state of ['up', 'up', 'down', 'down']) {
    ({ body: report } = await (
      await reporter(world)
    ).report('davie-blvd', state));
    await world.settle();
  }
  await world.db
    .transaction()
    .execute(tx => world.backend.services.reports.void(tx, report));
  await world.settle();
  expect(listener.titles().map(title => title.split(' ').at(-1))).toEqual([
    'up',
    'down',
    'up',
  ]);
});

it('voids a strike, suspends and reinstates, and logs each', async () => {
  const driver = await reporter(world);
  for (const id of ['ballard', 'fremont', 'montlake'])
    await driver.report(id, 'up');
  await world.advance(3 * MINUTE);
  const {
    items: [flag],
    counts,
  } = await flags('?view=suspended');
  expect(counts).toEqual({ open: 3, suspended: 1, closed: 1 });
  expect(flag).toMatchObject({
    reason: 'rejected',
    report: { feedState: 'down' },
  });

  await act(flag, 'void_strike').expect(200);
  expect(await driver.account()).toMatchObject({
    reportStrikes: 2,
    suspendedUntil: null,
  });
  await act(flag, 'suspend').expect(200);
  await driver.report('63rd-st', 'up').expect(403);
  await act(flag, 'reinstate').expect(200);
  await driver.report('63rd-st', 'up').expect(200);

  const { body: log } = await moderator.get('/moderation/log');
  expect(log.items.map(({ action }) => action)).toEqual([
    'reinstate',
    'suspend',
    'void_strike',
    'dismiss',
    'void_report',
  ]);
});

it('pages the queue', async () => {
  for (const driver of [await reporter(world), await reporter(world)]) {
    for (const { id, feedId } of CATALOG)
      if (feedId) await driver.report(id, 'up');
  }
  await world.advance(3 * MINUTE);

  let page = await flags();
  const ids = new Set(page.items.map(({ id }) => id));
  expect(ids.size).toBe(20);
  while (page.next) {
    page = await flags(`?before=${page.next}`);
    for (const { id } of page.items) ids.add(id);
  }
  expect(ids.size).toBe(page.counts.open);
});
