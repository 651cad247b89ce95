// Follows every vessel of one waterway, and finds the heads-ups that are due.
// It does no I/O, so the server and the backtest run the very same code.

import { MINUTE } from '@spanlight/shared';
import type { AisMessage } from '../../gateways/ais/decoder';
import { etaMinOf, type Outlook } from './approach';
import type { Channel } from './channel';
import {
  HEADS_UP_LAPSES_AFTER,
  isInChannel,
  nextTrack,
  type Track,
} from './track';

export const HEADS_UP_WITHIN_MIN = 20;
const SWEEP_EVERY = MINUTE;

interface HeadsUp {
  mmsi: string;
  vesselName: string;
  bridgeId: string;
  etaMin: number;
}

export interface News {
  /** When any message last came, from a vessel in the channel or not. */
  heardAt: number;
  headsUps: HeadsUp[];
  /** The changed tracks. They remember the heads-ups, so store both or neither. */
  tracks: Track[];
}

export interface Tracker {
  hear(message: AisMessage, at: number): void;
  /** What has happened since the last call, if anything was heard. */
  takeNews(outlook: Outlook): News | null;
}

export function createTracker(channel: Channel, saved: Track[] = []): Tracker {
  const tracks = new Map(saved.map(track => [track.mmsi, track]));
  // A name comes every 6 minutes, often before the vessel is in the channel.
  const names = new Map<string, { name: string; at: number }>();
  const changed = new Map<string, Track>();
  let heardAt: number | null = null;
  let sweptAt = -Infinity;

  function keep(track: Track): void {
    tracks.set(track.mmsi, track);
    changed.set(track.mmsi, track);
  }

  function sweep(now: number): void {
    sweptAt = now;
    const oldest = now - HEADS_UP_LAPSES_AFTER;
    names.forEach(({ at }, mmsi) => at < oldest && names.delete(mmsi));
    tracks.forEach(({ fix }, mmsi) => fix.at < oldest && tracks.delete(mmsi));
  }

  function announce(track: Track, outlook: Outlook): HeadsUp[] {
    const { mmsi, name: vesselName, leg } = track;
    if (!leg?.believed || !isInChannel(track, outlook.now)) return [];
    const { direction } = leg;
    const due: HeadsUp[] = [];
    for (const bridge of channel.bridges) {
      const isRepeat = track.announced.some(
        made => made.bridgeId === bridge.id && made.direction === direction
      );
      const etaMin = isRepeat ? null : etaMinOf(track, bridge, outlook);
      if (etaMin === null || etaMin > HEADS_UP_WITHIN_MIN) continue;
      due.push({ mmsi, vesselName, bridgeId: bridge.id, etaMin });
    }
    if (due.length === 0) return due;

    const announced = track.announced
      .filter(made => !due.some(({ bridgeId }) => bridgeId === made.bridgeId))
      .concat(
        due.map(({ bridgeId }) => ({ bridgeId, direction, at: outlook.now }))
      );
    keep({ ...track, announced });
    return due;
  }

  return {
    hear({ mmsi, name: sentName, position }, at) {
      heardAt = at;
      if (sentName) names.set(mmsi, { name: sentName, at });
      const known = tracks.get(mmsi);
      const name = names.get(mmsi)?.name ?? known?.name ?? '';
      if (position) {
        const fix = { at, ...position };
        const track = nextTrack(channel, known, { mmsi, name, fix });
        if (track) keep(track);
      } else if (known && known.name !== name) {
        keep({ ...known, name });
      }
    },
    takeNews(outlook) {
      if (heardAt === null) return null;
      if (outlook.now - sweptAt >= SWEEP_EVERY) sweep(outlook.now);
      // Only on a fresh report: a vessel that has gone quiet may have stopped.
      const headsUps = [...changed.values()].flatMap(track =>
        announce(track, outlook)
      );
      const news = { heardAt, headsUps, tracks: [...changed.values()] };
      heardAt = null;
      changed.clear();
      return news;
    },
  };
}
