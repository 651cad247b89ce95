// A process is killed between a change and its last push.

import { SECOND } from '@spanlight/shared';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { BATCHES_AT_ONCE } from '../../packages/server/src/jobs/alertDelivery';
import { PEOPLE_PER_PAGE } from '../../packages/server/src/services/alerts/matching';
import { COMMUTERS, eventually } from './cluster';

const IN_FLIGHT = BATCHES_AT_ONCE * PEOPLE_PER_PAGE;

/** TEST_SEED draws other points. */
const draw = max => fc.sample(fc.noBias(fc.integer({ min: 1, max })), 1)[0];
const PAGE = draw(COMMUTERS / PEOPLE_PER_PAGE);
const BATCH = draw((2 * COMMUTERS) / PEOPLE_PER_PAGE);

export function killDrills(cluster) {
  /** The process that sends the `nth` such statement, which never arrives. */
  const lastWords = (words, nth) =>
    cluster.senderOf(words, ({ proxy }) => {
      if (--nth === 0) proxy.silence();
      return nth === 0;
    });

  /** Checks that nothing is lost, and returns the number of repeats. */
  async function raiseAndKill(bridgeId, followers, findingVictim) {
    await cluster.raise(bridgeId, followers);
    const victim = await findingVictim;
    await victim.stop('SIGKILL');
    const killedAt = Date.now();

    for (const times of Object.values(cluster.pollTimes)) {
      await eventually(() => expect(times.at(-1)).toBeGreaterThan(killedAt));
      const resumedAt = times.find(at => at > killedAt);
      expect(resumedAt - killedAt).toBeLessThan(15 * SECOND);
    }
    const [pushes] = await Promise.all([
      cluster.finishedAlert(bridgeId, followers),
      // Not before, so that it was the survivor that took over the polls.
      cluster.replace(victim),
    ]);
    // A phone shows a repeat in place of the first, since both have one tag.
    expect(new Set(pushes.map(({ tag, at }) => tag + at)).size).toBe(1);
    return pushes.length - followers;
  }

  it('loses no alert as it stores the change', async () => {
    const victim = lastWords('insert into "alert_events"', 1);

    expect(await raiseAndKill('montlake', 100, victim)).toBe(0);
  });

  it(`loses none as it matches page ${PAGE}`, async () => {
    const victim = lastWords('insert into alert_batches', PAGE);

    const repeats = await raiseAndKill('spokane-st', COMMUTERS, victim);
    expect(repeats).toBeLessThanOrEqual(IN_FLIGHT);
  });

  it(`repeats only what was in flight as it ends batch ${BATCH}`, async () => {
    const victim = lastWords('delete from "alert_batches"', BATCH);

    const repeats = await raiseAndKill('first-ave-s', COMMUTERS, victim);
    expect(repeats).toBeGreaterThan(0);
    expect(repeats).toBeLessThanOrEqual(IN_FLIGHT);
  });

  it('repeats nothing of a batch that waits for just one reply', async () => {
    cluster.push.fail('ios', 'hang', { after: 10, times: 1 });
    const victim = eventually(async () =>
      expect(await cluster.owedPushes()).toBe(1)
    ).then(() => cluster.senderOf('update "alert_batches"'));

    expect(await raiseAndKill('nw-5th-st', 100, victim)).toBe(0);
  });
}
