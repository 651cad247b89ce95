// The part of the map that holds some positions, with room for their markers.

import type { Position } from '@spanlight/shared';
import type { Region } from 'react-native-maps';

const MARGIN = 1.3;
/** About a kilometre, so that a lone bridge still shows its surroundings. */
const MIN_DEGREES = 0.01;

function extent(degrees: number[]): { middle: number; size: number } {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  return {
    middle: (low + high) / 2,
    size: Math.max((high - low) * MARGIN, MIN_DEGREES),
  };
}

export function regionAround(positions: Position[]): Region {
  const lat = extent(positions.map(position => position.lat));
  const lng = extent(positions.map(position => position.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: lat.size,
    longitudeDelta: lng.size,
  };
}
