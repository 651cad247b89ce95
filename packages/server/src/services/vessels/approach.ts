// A track as one bridge sees it: what the vessel is doing, and when it will
// need the bridge up.

import { MINUTE, SECOND, toIso, type Vessel } from '@spanlight/shared';
import { KNOT, type ChannelBridge } from './channel';
import { UNDER_WAY_KN } from './leg';
import { isOnRadar, type Track } from './track';

/** Stands in until a bridge has a typical raise of its own. */
const USUAL_RAISE_SEC = 300;

/** Each bridge's typical raise in seconds, by its id. */
export type TypicalRaises = ReadonlyMap<string, number | null>;

export interface Outlook {
  now: number;
  typicalRaises: TypicalRaises;
}

/** How long before a vessel crosses the bridge begins to rise. */
export function halfRaise(typicalSec?: number | null): number {
  return ((typicalSec ?? USUAL_RAISE_SEC) * SECOND) / 2;
}

function motionOf(track: Track, bridge: ChannelBridge): Vessel['motion'] {
  const { leg, wait, fix, reckoned, alongM } = track;
  if (wait?.bridgeId === bridge.id) return 'waiting';
  if (leg?.believed) {
    const isAhead = (bridge.alongM - alongM) * leg.direction > 0;
    return isAhead ? 'approaching' : 'departing';
  }
  const speedKn = fix.speedKn ?? reckoned.alongKn;
  return speedKn !== null && Math.abs(speedKn) < UNDER_WAY_KN
    ? 'still'
    : 'unsure';
}

/** It counts down between reports, since the vessel keeps coming. */
export function etaMinOf(
  track: Track,
  bridge: ChannelBridge,
  { now, typicalRaises }: Outlook
): number | null {
  const motion = motionOf(track, bridge);
  if (motion === 'waiting') return 0;
  if (motion !== 'approaching' || !track.leg) return null;

  const distanceM = Math.abs(bridge.alongM - track.alongM);
  const crossesAt = track.fix.at + distanceM / (track.leg.paceKn * KNOT);
  const risesAt = crossesAt - halfRaise(typicalRaises.get(bridge.id));
  return Math.max(0, Math.round((risesAt - now) / MINUTE));
}

function toVessel(
  track: Track,
  bridge: ChannelBridge,
  outlook: Outlook
): Vessel {
  const { lat, lng, speedKn, headingDeg, courseDeg, at } = track.fix;
  return {
    mmsi: track.mmsi,
    name: track.name,
    lat,
    lng,
    speedKn,
    headingDeg: headingDeg ?? courseDeg,
    etaMin: etaMinOf(track, bridge, outlook),
    motion: motionOf(track, bridge),
    distanceM: Math.round(Math.abs(bridge.alongM - track.alongM)),
    bridgeId: bridge.id,
    updatedAt: toIso(at),
  };
}

/** Soonest first, then those with no ETA, nearest first. */
export function vesselsNear(
  bridge: ChannelBridge,
  tracks: Track[],
  outlook: Outlook
): Vessel[] {
  const never = Number.MAX_SAFE_INTEGER;
  return tracks
    .filter(track => isOnRadar(track, outlook.now))
    .map(track => toVessel(track, bridge, outlook))
    .sort(
      (a, b) =>
        (a.etaMin ?? never) - (b.etaMin ?? never) || a.distanceM - b.distanceM
    );
}
