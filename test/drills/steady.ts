// Two healthy processes act as one server.

import { SECOND } from '@spanlight/shared';
import { expect, it } from 'vitest';
import { eventually, openPhone } from './cluster';

export function steadyDrills(cluster) {
  it("tells both processes' sockets of a change, and each phone once", async () => {
    const phones = await Promise.all(
      cluster.servers.map(({ url }) => openPhone(url))
    );

    await cluster.raise('brickell', 100);
    await eventually(() => {
      for (const phone of phones)
        expect(phone.changes).toContain('brickell up');
    });
    expect(await cluster.finishedAlert('brickell', 100)).toHaveLength(100);
  });

  it.each([
    ['seattle', 5 * SECOND],
    ['florida', 7 * SECOND],
  ])('polls %s once per %i ms', async (feed, interval) => {
    const times = cluster.pollTimes[feed];
    await eventually(() => expect(times.length).toBeGreaterThan(2));

    const intervalsPassed = (times.at(-1) - times[0]) / interval;
    expect(times.length - 1).toBe(Math.round(intervalsPassed));
  });
}
