// How busy each simulated bridge is. The seeded weeks and the live simulator
// both draw on this, so the estimates fit what the preview then shows.

import { localTime, MINUTE, type Region } from '@spanlight/shared';
import type { CatalogBridge } from '../../packages/server/src/services/bridges/catalogEntry';
import { isDayOff } from '../../packages/server/src/services/forecast/halfHours';

const WEEKDAY_PEAK_PER_HOUR: Record<Region, number> = { SEA: 0.9, SFL: 1.3 };
const BUSIEST_HOUR = 14;
const BUSY_HOURS_EITHER_SIDE = 5.5;
const NIGHT_SHARE = 0.06;
const DAY_OFF_FACTOR = 1.5;

/** A number from 0 to 1 that tells one bridge from the next, and never changes. */
function characterOf(coordinate: number): number {
  return Math.abs(coordinate * 1000) % 1;
}

/** How often boats ask for an opening. The schedule may keep them waiting. */
export function raisesPerHour(bridge: CatalogBridge, at: number): number {
  const { date, minute } = localTime(at, bridge.tz);
  const fromPeak = (minute / 60 - BUSIEST_HOUR) / BUSY_HOURS_EITHER_SIDE;
  return (
    WEEKDAY_PEAK_PER_HOUR[bridge.region] *
    (0.7 + 0.6 * characterOf(bridge.lat)) *
    Math.max(NIGHT_SHARE, Math.exp(-(fromPeak ** 2))) *
    (isDayOff(date) ? DAY_OFF_FACTOR : 1)
  );
}

export function usualRaiseMs(bridge: CatalogBridge): number {
  return Math.round((4 + 3 * characterOf(bridge.lng)) * MINUTE);
}
