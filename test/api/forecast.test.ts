// The figures of a prediction, through the API.

import { DAY, endpoints, HOUR, MINUTE, SECOND, WEEK } from '@spanlight/shared';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createForecast } from '../../packages/server/src/services/forecast';
import { toBridgeLogs } from '../../packages/server/src/services/history/importing/raises';
import { storeLogs } from '../../packages/server/src/services/history/importing/storeLogs';
import { MONDAY, startWorld } from '../support/world';

let world, pro;

async function predict(bridgeId) {
  const { body } = await pro.get(`/bridges/${bridgeId}/prediction`).expect(200);
  return endpoints.readPrediction.reply.parse(body);
}

/** A raise for each duration, newest first, one `step` apart. */
function addHistory(bridgeId, step, durationsSec, before = MONDAY) {
  const raises = durationsSec.map((seconds, index) => {
    const upAt = before - (index + 1) * step;
    return {
      bridgeId,
      upAt,
      downAt: seconds === null ? null : upAt + seconds * SECOND,
    };
  });
  return storeLogs(world.db, toBridgeLogs(raises));
}

beforeAll(async () => {
  world = await startWorld();
  pro = await world.signIn();
  await world.buyPro(pro);
});
afterAll(() => world.stop());

it('gives no numbers without history', async () => {
  expect(await predict('spokane-st')).toEqual({
    bridgeId: 'spokane-st',
    last30Raises: 0,
    next30Probability: null,
    inNoRaiseWindow: false,
    expectedInMin: null,
    typicalDurationSec: null,
    backDownInMin: null,
  });
});

it('reads zero inside a no-raise window, and says why', async () => {
  await addHistory('ballard', WEEK, Array(8).fill(300), MONDAY + 5 * MINUTE);
  expect(await predict('ballard')).toMatchObject({
    next30Probability: 0,
    inNoRaiseWindow: true,
  });
});

it('takes the median of the last 50 raises whose end was seen', async () => {
  const last50 = Array.from({ length: 50 }, (_, index) => 100 + 2 * index);
  await addHistory('montlake', HOUR, [
    null,
    null,
    ...last50,
    ...Array(60).fill(900),
  ]);
  expect((await predict('montlake')).typicalDurationSec).toBe(149);
});

it('reads no more rows with ten years of history than with one', async () => {
  const rowsSoFar = async tx => {
    const { rows } =
      await sql`select sum(seq_tup_read + idx_tup_fetch)::int as count
      from pg_stat_xact_user_tables where relname = 'raises'`.execute(tx);
    return rows[0].count;
  };
  async function rowsReadWith(years) {
    await addHistory(
      'south-park',
      HOUR,
      Array((years * 365 * DAY) / HOUR).fill(300)
    );
    return world.db.transaction().execute(async tx => {
      const { core, services } = world.backend;
      const forecast = createForecast({ ...core, db: tx }, services.board);
      const before = await rowsSoFar(tx);
      await forecast.predict('south-park');
      await forecast.bridgesWithHistory();
      return (await rowsSoFar(tx)) - before;
    });
  }
  const withOne = await rowsReadWith(1);
  expect(withOne).toBeGreaterThan((8 * WEEK) / HOUR);
  expect(withOne).toBeLessThan((10 * WEEK) / HOUR);
  expect(await rowsReadWith(10)).toBeLessThan(1.05 * withOne);
});

it('counts a raise at once, and for 30 minutes', async () => {
  expect((await predict('fremont')).last30Raises).toBe(0);
  await world.setBridge('fremont', 'up');
  expect((await predict('fremont')).last30Raises).toBe(1);
  await world.setBridge('fremont', 'down');
  await world.advance(28 * MINUTE);
  await world.setBridge('fremont', 'up');
  expect((await predict('fremont')).last30Raises).toBe(2);
  await world.advance(3 * MINUTE);
  expect((await predict('fremont')).last30Raises).toBe(1);
});

describe('back down in about N min', () => {
  const backDown = async () => (await predict('university')).backDownInMin;

  beforeAll(() =>
    addHistory('university', HOUR, [
      ...Array(20).fill(310),
      ...Array(5).fill(1810),
    ])
  );

  it('counts down, then turns to the longer raises', async () => {
    expect(await backDown()).toBeNull();
    await world.setBridge('university', 'up');
    expect(await backDown()).toBe(5);
    await world.advance(4 * MINUTE);
    expect(await backDown()).toBe(1);
    await world.advance(2 * MINUTE);
    expect(await backDown()).toBe(24);
  });

  it('stops once the status is stale', async () => {
    world.simulator.feeds.modes.seattle = 'silent';
    await world.advance(11 * MINUTE);
    expect((await world.statusOf('university')).state).toBe('up');
    expect(await backDown()).toBeNull();
  });
});
