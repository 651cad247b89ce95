// Reads a vessel's fixes as a leg, a spell of travel one way along the channel,
// and decides when to believe it and at what speed to time it.

import { MINUTE, SECOND } from '@spanlight/shared';
import type { Direction } from './channel';

/** Slower than this along the channel is drifting or manoeuvring. */
export const UNDER_WAY_KN = 1.5;
/** A leg is first believed on a course within about 45° of the channel's. */
const ALIGNED = 0.7;
export const AGREEING_FIXES = 3;
/** Transponders may report every 2 s, so after a turn fixes alone prove little. */
const PROVING_TIME = 100 * SECOND;

const SAMPLE_EVERY = 30 * SECOND;
const RECENT = 8 * MINUTE;
/** A speed has settled once its recent low is this share of its recent best. */
const SETTLED = 0.8;
const USUAL_KN = 6;

export interface Movement {
  at: number;
  alongM: number;
  speedKn: number;
  /** The part of the speed that follows the channel, with its sign. */
  alongKn: number;
}

export interface Leg {
  direction: Direction;
  since: number;
  fromM: number;
  fixes: number;
  provenAt: number;
  believed: boolean;
  /** Thinned, so that a leg is as small at any rate of reports. */
  speeds: [at: number, speedKn: number][];
  /** The speed at which the vessel is timed. */
  paceKn: number;
}

/** Slow vessels tend to speed up, and an early bridge is the worse mistake. */
function paceOf(speedsKn: number[], lasted: number): number {
  const best = Math.max(...speedsKn);
  const settled = lasted >= RECENT && Math.min(...speedsKn) >= SETTLED * best;
  return settled ? best : Math.max(best, USUAL_KN);
}

function extend(leg: Leg, { at, speedKn, alongKn }: Movement): Leg {
  const speeds = leg.speeds.filter(([sampledAt]) => at - sampledAt <= RECENT);
  const [sampledAt = -Infinity] = speeds.at(-1) ?? [];
  if (at - sampledAt >= SAMPLE_EVERY) speeds.push([at, speedKn]);
  const fixes = leg.fixes + 1;
  const isAligned = Math.abs(alongKn) >= ALIGNED * speedKn;
  return {
    ...leg,
    fixes,
    believed:
      leg.believed ||
      (isAligned && fixes >= AGREEING_FIXES && at >= leg.provenAt),
    speeds,
    paceKn: paceOf([speedKn, ...speeds.map(([, kn]) => kn)], at - leg.since),
  };
}

/** A vessel that is under way when first heard has no turn to prove. */
export function nextLeg(
  leg: Leg | null,
  movement: Movement,
  { firstHeard }: { firstHeard: boolean }
): Leg | null {
  const { at, alongM, speedKn, alongKn } = movement;
  if (Math.abs(alongKn) < UNDER_WAY_KN) return null;
  const direction = alongKn > 0 ? 1 : -1;
  if (leg?.direction === direction) return extend(leg, movement);
  return {
    direction,
    since: at,
    fromM: alongM,
    fixes: 1,
    provenAt: firstHeard ? at : at + PROVING_TIME,
    believed: false,
    speeds: [[at, speedKn]],
    paceKn: paceOf([speedKn], 0),
  };
}
