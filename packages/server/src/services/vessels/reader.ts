// The duty of the one process that reads AIS: it tracks what the receivers
// hear, and publishes the tracks and their heads-ups every second.

import { SECOND } from '@spanlight/shared';
import type { Settings } from '../../config/settings';
import type { Db } from '../../db/database';
import { announce } from '../../db/signals';
import { holdSolely, pause } from '../../db/soleHolder';
import { listenToReceiver } from '../../gateways/ais/receiver';
import type { Core } from '../core';
import { recordHeadsUp } from '../outbox/alertEvents';
import type { TypicalRaises } from './approach';
import type { Channel } from './channel';
import { createTracker, type Tracker } from './tracker';
import { readTracks, saveTracks } from './vesselRows';

const PUBLISH_EVERY = SECOND;

interface Reader {
  run(signal: AbortSignal): Promise<void>;
  /** Does nothing in a process that does not have the duty. */
  publishNow(): Promise<void>;
}

interface ReaderParts {
  settings: Settings;
  channels: Channel[];
  typicalRaises(): Promise<TypicalRaises>;
}

export function createReader(
  { clock, log, metrics }: Core,
  parts: ReaderParts
): Reader {
  const { settings, channels } = parts;
  let publishInTurn: (() => Promise<void>) | undefined;

  async function publish(
    held: Db,
    trackers: Map<string, Tracker>
  ): Promise<void> {
    const typicalRaises = await parts.typicalRaises();
    await held.transaction().execute(async tx => {
      for (const [waterwayId, tracker] of trackers) {
        const now = clock.now();
        const news = tracker.takeNews({ now, typicalRaises });
        if (!news) continue;
        await saveTracks(tx, waterwayId, news.heardAt, news.tracks);
        for (const { bridgeId, vesselName, etaMin } of news.headsUps) {
          await recordHeadsUp(tx, now, { bridgeId, vesselName, etaMin });
        }
        await announce(tx, 'vessels');
      }
    });
  }

  /** A term starts from the stored tracks, and the first failure ends it. */
  async function read(held: Db, signal: AbortSignal): Promise<void> {
    const stored = await readTracks(held);
    const trackers = new Map<string, Tracker>();
    for (const channel of channels) {
      const own = stored.filter(row => row.waterwayId === channel.id);
      const tracks = own.map(row => row.track);
      trackers.set(channel.id, createTracker(channel, tracks));
    }
    const hangUps = settings.AIS_RECEIVERS.map(receiver =>
      listenToReceiver(receiver, log, message =>
        trackers.get(receiver.waterwayId)?.hear(message, clock.now())
      )
    );
    let turn = Promise.resolve();
    publishInTurn = () => (turn = turn.then(() => publish(held, trackers)));
    try {
      while (!signal.aborted) {
        await pause(PUBLISH_EVERY, signal);
        await publishInTurn();
      }
    } finally {
      publishInTurn = undefined;
      hangUps.forEach(hangUp => hangUp());
    }
  }

  return {
    run: signal =>
      holdSolely(settings.DATABASE_URL, {
        name: 'read AIS',
        signal,
        perform: held => read(held, signal),
        onFailure(err) {
          metrics.failures.inc({ part: 'ais' });
          log.warn({ err }, 'Reading AIS failed, and will be tried again');
        },
      }),
    // The term's own loop meets the same failure, and reports it.
    publishNow: async () => publishInTurn?.().catch(() => {}),
  };
}
