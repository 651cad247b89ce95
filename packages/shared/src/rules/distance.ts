// Distances between places, and the other ways across the same water.

import { distance } from '@turf/distance';
import type { Bridge } from '../schemas/bridge';
import type { Position } from '../schemas/common';

const OTHER_CROSSING_REACH_M = 5000;

export function metresBetween(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

type Place = Pick<Bridge, 'id' | 'waterway' | 'lat' | 'lng'>;

export interface Crossing<B extends Place> {
  bridge: B;
  metres: number;
}

/** Bridges over the same water within 5 km, nearest first. */
export function otherCrossings<B extends Place>(
  from: Place,
  bridges: readonly B[]
): Crossing<B>[] {
  return bridges
    .filter(({ id, waterway }) => id !== from.id && waterway === from.waterway)
    .map(bridge => ({ bridge, metres: metresBetween(from, bridge) }))
    .filter(({ metres }) => metres <= OTHER_CROSSING_REACH_M)
    .sort((a, b) => a.metres - b.metres);
}
