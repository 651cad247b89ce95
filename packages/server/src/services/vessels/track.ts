// All that we know of one vessel, and how one fix changes it. A track is plain
// JSON, so another process can show it or carry it on.

import { MINUTE, nextRoutineOpening, SECOND } from '@spanlight/shared';
import type { PositionReport } from '../../gateways/ais/decoder';
import {
  KNOT,
  nextBridge,
  shareAlong,
  type Channel,
  type Direction,
  type Place,
} from './channel';
import { nextLeg, type Leg, type Movement } from './leg';

/** A vessel at rest reports every 3 minutes, and some reports are lost. */
export const SILENT_AFTER = 10 * MINUTE;
/** A heads-up this old no longer covers a vessel that has broken its journey. */
export const HEADS_UP_LAPSES_AFTER = 30 * MINUTE;

/** In half-widths. A vessel that leaves a berth has begun its leg out there. */
const WATCHED_BAND = 2;
/** Vessels hold, or circle, within this distance of a closed bridge. */
const HOLDING_ROOM_M = 500;
/** One that lets an opening go by for this long has tied up. */
const PATIENCE = 30 * MINUTE;
/** Over less time, the jitter of a position would pass for speed. */
const SHORTEST_BASELINE = 20 * SECOND;

export interface Fix extends PositionReport {
  at: number;
}

interface Wait {
  bridgeId: string;
  direction: Direction;
  until: number;
}

export interface Track {
  mmsi: string;
  name: string;
  fix: Fix;
  alongM: number;
  /** From the centre line, in the channel's half-widths. */
  offset: number;
  /** Speed by positions alone, for a vessel that sends no speed or course. */
  reckoned: { at: number; alongM: number; alongKn: number | null };
  leg: Leg | null;
  wait: Wait | null;
  /** When it was last under way or waiting. */
  activeAt: number;
  /** The bridges that have had a heads-up, and which way it was going. */
  announced: { bridgeId: string; direction: Direction; at: number }[];
}

function isWatched({ offset, fix }: Track, now: number): boolean {
  return offset <= WATCHED_BAND && now - fix.at <= SILENT_AFTER;
}

export function isInChannel(track: Track, now: number): boolean {
  return track.offset <= 1 && isWatched(track, now);
}

/** The centre line is a rough one, so a vessel that follows it may stray. */
export function isOnRadar(track: Track, now: number): boolean {
  const isFollowing = track.leg?.believed || track.wait;
  return isFollowing ? isWatched(track, now) : isInChannel(track, now);
}

function reckon(
  last: Track['reckoned'] | undefined,
  at: number,
  alongM: number
): Track['reckoned'] {
  if (!last) return { at, alongM, alongKn: null };
  if (at - last.at < SHORTEST_BASELINE) return last;
  const alongKn = (alongM - last.alongM) / (at - last.at) / KNOT;
  return { at, alongM, alongKn };
}

function movementOf(
  { at, speedKn, courseDeg }: Fix,
  { alongM, bearingDeg }: Place,
  reckonedKn: number
): Movement {
  if (speedKn === null || courseDeg === null) {
    const knots = speedKn ?? Math.abs(reckonedKn);
    const alongKn = Math.max(-knots, Math.min(knots, reckonedKn));
    return { at, alongM, speedKn: knots, alongKn };
  }
  const alongKn = speedKn * shareAlong(courseDeg, bearingDeg);
  return { at, alongM, speedKn, alongKn };
}

/** A vessel waits if its approach ended just short of a bridge. */
function nextWait(
  channel: Channel,
  { leg, wait }: Track,
  { at, saysMoored }: Fix,
  alongM: number
): Wait | null {
  const direction = leg?.believed ? leg.direction : wait?.direction;
  if (!direction || saysMoored) return null;
  const bridge = nextBridge(channel, alongM, direction);
  if (!bridge || Math.abs(bridge.alongM - alongM) > HOLDING_ROOM_M) return null;
  if (wait) return wait.bridgeId === bridge.id && at < wait.until ? wait : null;

  const { id: bridgeId, schedule } = bridge;
  const opensAt = schedule ? nextRoutineOpening(schedule, at) : at;
  return { bridgeId, direction, until: opensAt + PATIENCE };
}

/** An approach is over once the vessel has really gone back, or given it up. */
function stillAnnounced(
  { announced, activeAt }: Track,
  leg: Leg | null,
  { at, alongM }: Movement
): Track['announced'] {
  const brokeJourney = at - activeAt > SILENT_AFTER;
  const hasGoneFar = leg && Math.abs(alongM - leg.fromM) > HOLDING_ROOM_M;
  return announced.filter(headsUp => {
    const wentBack = hasGoneFar && leg.direction !== headsUp.direction;
    const lapsed = brokeJourney && at - headsUp.at > HEADS_UP_LAPSES_AFTER;
    return !wentBack && !lapsed;
  });
}

/** Null for a vessel that is far from the channel and has not just left it. */
export function nextTrack(
  channel: Channel,
  known: Track | undefined,
  { mmsi, name, fix }: Pick<Track, 'mmsi' | 'name' | 'fix'>
): Track | null {
  const place = channel.locate(fix);
  const offset = place.offM / channel.halfWidthM;
  const last = known && isWatched(known, fix.at) ? known : undefined;
  if (offset > WATCHED_BAND && !last) return null;

  const reckoned = reckon(last?.reckoned, fix.at, place.alongM);
  const movement = movementOf(fix, place, reckoned.alongKn ?? 0);
  const leg = nextLeg(last?.leg ?? null, movement, { firstHeard: !last });
  const wait =
    last && !leg?.believed ? nextWait(channel, last, fix, place.alongM) : null;
  return {
    mmsi,
    name,
    fix,
    alongM: place.alongM,
    offset,
    reckoned,
    leg,
    wait,
    activeAt: !known || leg?.believed || wait ? fix.at : known.activeAt,
    announced: known ? stillAnnounced(known, leg, movement) : [],
  };
}
