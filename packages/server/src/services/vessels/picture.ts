// Every process's copy of the published tracks, so that reads never touch the
// database. If that is out of reach, the copy goes on being served, and ages.

import { MINUTE, type Radar } from '@spanlight/shared';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { typicalDurationSec } from '../history/durations';
import { vesselsNear, type TypicalRaises } from './approach';
import type { Channel } from './channel';
import { isOnRadar, type Track } from './track';
import { readHeardAt, readTracks } from './vesselRows';

/** Even one moored vessel is heard every 3 minutes. */
const RECEIVER_SILENT_AFTER = 4 * MINUTE;
const TYPICAL_RAISES_KEEP = MINUTE;

interface Picture {
  radarOf(bridgeId: string): Radar;
  typicalRaises(): Promise<TypicalRaises>;
  reread(): Promise<void>;
}

export function createPicture(
  { db, clock }: Core,
  channels: Channel[]
): Picture {
  const waters = new Map(
    channels.map(channel => [
      channel.id,
      { channel, tracks: new Map<string, Track>() },
    ])
  );
  const raises = new Map<string, number | null>();
  let raisesReadAt = -Infinity;
  let heardAt = new Map<string, number>();
  let revision = '0';

  async function typicalRaises(): Promise<TypicalRaises> {
    const now = clock.now();
    if (now - raisesReadAt < TYPICAL_RAISES_KEEP) return raises;
    for (const { id } of channels.flatMap(channel => channel.bridges)) {
      raises.set(id, await typicalDurationSec(db, id));
    }
    raisesReadAt = now;
    return raises;
  }

  return {
    typicalRaises,
    radarOf(bridgeId) {
      const { id } = findBridge(bridgeId);
      const outlook = { now: clock.now(), typicalRaises: raises };
      for (const { channel, tracks } of waters.values()) {
        const bridge = channel.bridges.find(one => one.id === id);
        if (!bridge) continue;
        const quietFor = outlook.now - (heardAt.get(channel.id) ?? -Infinity);
        return {
          receiver: quietFor > RECEIVER_SILENT_AFTER ? 'silent' : 'live',
          centreLine: channel.centreLine,
          vessels: vesselsNear(bridge, [...tracks.values()], outlook),
        };
      }
      return { receiver: 'none', centreLine: [], vessels: [] };
    },
    async reread() {
      await typicalRaises();
      for (const row of await readTracks(db, revision)) {
        waters.get(row.waterwayId)?.tracks.set(row.track.mmsi, row.track);
        revision = row.revision;
      }
      heardAt = await readHeardAt(db);
      for (const { tracks } of waters.values()) {
        for (const track of tracks.values()) {
          if (!isOnRadar(track, clock.now())) tracks.delete(track.mmsi);
        }
      }
    },
  };
}
