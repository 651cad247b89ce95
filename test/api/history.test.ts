// History through the API: who may see how much, and what the days hold.

import {
  DAY,
  endpoints,
  inNoRaiseWindow,
  MINUTE,
  nextRoutineOpening,
} from '@spanlight/shared';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedHistory } from '../../dev/seed/history';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import { MONDAY, startWorld } from '../support/world';

let world, free, pro;

const read = async (client, path) =>
  (await client.get(`/bridges/${path}`).expect(200)).body;

async function raiseFor(bridgeId, minutes) {
  await world.setBridge(bridgeId, 'up');
  await world.advance(minutes * MINUTE);
  await world.setBridge(bridgeId, 'down');
}

beforeAll(async () => {
  world = await startWorld();
  [free, pro] = [await world.signIn(), await world.signIn()];
  await world.buyPro(pro);
});
afterAll(() => world.stop());

describe('access', () => {
  const PRO_PATHS = [
    'raises?days=7',
    'raises?days=30',
    'days?days=7',
    'pattern',
    'prediction',
  ];

  it.each(PRO_PATHS)(
    'keeps %s for Pro, on a bridge that exists',
    async path => {
      const { body } = await free.get(`/bridges/ballard/${path}`).expect(403);
      expect(body.error.code).toBe('pro_required');
      await pro.get(`/bridges/ballard/${path}`).expect(200);
      await pro.get(`/bridges/tower/${path}`).expect(404);
    }
  );

  it('needs an account for today, and a depth that exists', async () => {
    await world.api.get('/bridges/ballard/raises').expect(401);
    await pro.get('/bridges/ballard/raises?days=365').expect(400);
  });
});

describe('live raises', () => {
  it('are listed newest first, the running one without an end', async () => {
    await raiseFor('ballard', 4);
    await world.advance(5 * MINUTE);
    await world.setBridge('ballard', 'up');
    const [running, ended] = endpoints.listRaises.reply.parse(
      await read(free, 'ballard/raises')
    );
    expect(running).toMatchObject({
      downAt: null,
      durationSec: null,
      source: 'official',
    });
    expect(Math.round(ended.durationSec / 60)).toBe(4);
    await world.setBridge('ballard', 'down');
  });

  it("leave today at the bridge's own midnight", async () => {
    await raiseFor('brickell', 4);
    await world.jumpTo(Date.parse('2027-01-12T00:30-05:00'));
    expect(await read(free, 'brickell/raises')).toHaveLength(0);
    expect(await read(free, 'ballard/raises')).toHaveLength(2);
    expect(await read(pro, 'brickell/raises?days=7')).toHaveLength(1);
  });

  it('show a day that we did not watch apart from a day with no raises', async () => {
    const days = await read(pro, 'brickell/days?days=7');
    expect(days.slice(4)).toEqual([
      { date: '2027-01-10', raises: 0, watchedShare: 0 },
      { date: '2027-01-11', raises: 1, watchedShare: expect.any(Number) },
      { date: '2027-01-12', raises: 0, watchedShare: expect.any(Number) },
    ]);
    expect(days[6].watchedShare).toBeGreaterThan(0);
  });
});

describe('the simulated weeks of a dev database', () => {
  beforeAll(() => seedHistory(world.db, MONDAY));

  it('have two unwatched days, and raises on all the others', async () => {
    const days = (await read(pro, 'fremont/days?days=30')).slice(0, -1);
    const unwatched = days.filter(day => day.watchedShare === 0);
    expect(unwatched.map(day => day.date)).toEqual([
      '2026-12-23',
      '2027-01-07',
    ]);
    expect(days.filter(day => day.raises === 0)).toEqual(unwatched);
  });

  it("keep to each bridge's schedule and source", async () => {
    for (const bridge of CATALOG) {
      const raises = await world.backend.services.history.raises(bridge.id, 30);
      const seeded = raises.filter(
        raise => Date.parse(raise.upAt) < MONDAY - DAY
      );
      const upTimes = seeded.map(raise => Date.parse(raise.upAt));
      const sources = new Set(seeded.map(raise => raise.source));
      expect([...sources]).toEqual([bridge.feedId ? 'official' : 'community']);
      expect(upTimes.filter(at => inNoRaiseWindow(bridge, at))).toEqual([]);
      expect(upTimes.map(at => nextRoutineOpening(bridge, at))).toEqual(
        upTimes
      );
    }
  });

  it('give a weekly pattern with busy afternoons and quiet nights', async () => {
    const { weeks, raisesPerHour } = await read(pro, 'fremont/pattern');
    expect([weeks, raisesPerHour.length, raisesPerHour[6].length]).toEqual([
      8, 7, 24,
    ]);
    expect(raisesPerHour[6][14]).toBeGreaterThan(raisesPerHour[6][3]);
  });

  it('give every feed bridge a probability, and no other', async () => {
    const { forecast } = world.backend.services;
    const withFeed = CATALOG.filter(bridge => bridge.feedId).map(
      bridge => bridge.id
    );
    const predictions = await Promise.all(
      CATALOG.map(bridge => forecast.predict(bridge.id))
    );
    const withNumber = predictions.filter(
      each => each.next30Probability !== null
    );
    expect(withNumber.map(each => each.bridgeId)).toEqual(withFeed);
    expect(await forecast.bridgesWithHistory()).toEqual(new Set(withFeed));
  });
});
