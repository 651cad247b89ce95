// A failing push gateway is tried again for as long as the alert is worth it.

import { sql } from 'kysely';
import { afterEach, expect, it } from 'vitest';
import { eventually } from './cluster';

const PER_PLATFORM = 20;

export function gatewayDrills(cluster) {
  const counted = (platform, outcome) =>
    cluster.metric(
      `spanlight_pushes_total{platform="${platform}",outcome="${outcome}"}`
    );

  afterEach(() => {
    cluster.push.fail('ios', null);
    cluster.push.fail('android', null);
  });

  it.each([
    { ios: 429, android: 500, bridgeId: 'ballard' },
    { ios: 'goaway', android: 'hang', bridgeId: 'fremont' },
  ])(
    'retries only the pushes that met $ios or $android',
    async ({ bridgeId, ...faults }) => {
      const retriesBefore = {};
      for (const [platform, fault] of Object.entries(faults)) {
        retriesBefore[platform] = await counted(platform, 'retry');
        cluster.push.fail(platform, fault, { after: 5, times: 3 });
      }

      await cluster.raise(bridgeId, 2 * PER_PLATFORM);
      const pushes = await cluster.finishedAlert(bridgeId, 2 * PER_PLATFORM);

      expect(pushes).toHaveLength(2 * PER_PLATFORM);
      for (const [platform, before] of Object.entries(retriesBefore)) {
        expect(await counted(platform, 'retry')).toBeGreaterThan(before);
      }
    }
  );

  it('serves the other platform, and drops and counts the rest after five minutes', async () => {
    const retriesBefore = await counted('android', 'retry');
    cluster.push.fail('android', 500);
    await cluster.raise('university', 2 * PER_PLATFORM);
    await eventually(async () => {
      expect(await counted('android', 'retry')).toBeGreaterThan(retriesBefore);
      expect(await cluster.owedPushes()).toBe(PER_PLATFORM);
    });

    // The processes run on the real clock, so the alert is made older instead.
    await sql`update alert_events set at = at - interval '5 minutes'`.execute(
      cluster.db
    );
    const pushes = await cluster.finishedAlert('university', PER_PLATFORM);

    expect(pushes.filter(({ platform }) => platform !== 'ios')).toEqual([]);
    expect(await counted('android', 'expired')).toBe(PER_PLATFORM);
  });
}
