// Plays random orders of polls, reports, silences and clock steps against the
// real server, and checks the specification's rules after every step.

import { MINUTE, SECOND } from '@spanlight/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { reporter } from '../support/people';
import { startWorld } from '../support/world';

const BRIDGE = 'fremont';
const state = fc.constantFrom('up', 'down');
const steps = fc.oneof(
  { weight: 6, arbitrary: fc.record({ driver: fc.nat(3), says: state }) },
  {
    weight: 4,
    arbitrary: fc.record({ seconds: fc.constantFrom(30, 80, 170, 320) }),
  },
  { weight: 1, arbitrary: fc.record({ bridgeGoes: state }) },
  { weight: 1, arbitrary: fc.record({ missing: fc.subarray([BRIDGE]) }) }
);

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.stop());

async function play({ driver, says, seconds, bridgeGoes, missing }, drivers) {
  if (says)
    expect([200, 403, 429]).toContain(
      (await drivers[driver].report(BRIDGE, says)).status
    );
  if (bridgeGoes) world.simulator.spans.hold(BRIDGE, bridgeGoes);
  if (missing) await world.sim.post('/feeds/seattle', { missing });
  await world.advance((seconds ?? 0) * SECOND);
}

function checkReports(reports, feedLog) {
  for (const report of reports) {
    const apart = at => Math.abs(at - report.created_at);
    const others = reports.filter(other => other !== report);
    expect(
      others.filter(
        ({ uid, created_at }) =>
          uid === report.uid && apart(created_at) < 5 * MINUTE
      )
    ).toEqual([]);
    expect(report.strike !== null).toBe(report.status === 'rejected');

    const holds = {
      pending: () => apart(feedLog.at(-1).at) <= 10 * MINUTE + 5 * SECOND,
      expired: () => apart(world.clock.now()) > 10 * MINUTE,
      confirmed: () =>
        report.confirmed_by !== report.uid &&
        others.some(
          other =>
            other.uid === report.confirmed_by &&
            other.state === report.state &&
            apart(other.created_at) <= 10 * MINUTE
        ),
      rejected: () =>
        !feedLog.some(
          ({ at, says }) => says === report.state && apart(at) < 110 * SECOND
        ),
    };
    expect(holds[report.status](), JSON.stringify(report)).toBe(true);
  }
}

it('holds the rules whatever the order of events', async () => {
  const feedLog = [];
  const sources = new Set();
  let reports = [];
  let isSilent = false;

  for (const run of fc.sample(
    fc.array(fc.noBias(steps), { minLength: 14, maxLength: 14 }),
    6
  )) {
    const drivers = await Promise.all([0, 1, 2, 3].map(() => reporter(world)));
    const opening = [{ missing: isSilent ? [] : [BRIDGE] }, { seconds: 320 }];
    for (const step of [...opening, ...run]) {
      await play(step, drivers);
      isSilent = step.missing ? step.missing.length > 0 : isSilent;
      const says = isSilent ? null : world.simulator.spans.stateOf(BRIDGE);
      feedLog.push({ at: world.clock.now(), says });

      const status = await world.statusOf(BRIDGE);
      reports = await world.db.selectFrom('reports').selectAll().execute();
      checkReports(reports, feedLog);
      sources.add(status.source);
      if (says)
        expect(status).toMatchObject({ state: says, source: 'official' });
      if (status.source !== 'community') continue;

      const setAt = Date.parse(status.fetchedAt);
      expect(
        setAt - (feedLog.findLast(entry => entry.says)?.at ?? 0)
      ).toBeGreaterThan(295 * SECOND);
      expect(reports).toContainEqual(
        expect.objectContaining({
          status: 'confirmed',
          created_at: new Date(setAt),
        })
      );
    }
  }
  // The runs must have reached every outcome, or they have shown little.
  expect(reports.map(({ status }) => status)).toEqual(
    expect.arrayContaining(['confirmed', 'expired', 'rejected'])
  );
  expect(sources.size).toBe(2);
}, 180_000);
