// The vessel radar: one process reads AIS, and every process serves the result.

import { EventEmitter } from 'node:events';
import { SECOND, type Radar } from '@spanlight/shared';
import type { Settings } from '../../config/settings';
import type { Signals } from '../../db/signals';
import { pause } from '../../db/soleHolder';
import type { Core } from '../core';
import { createPicture } from './picture';
import { createReader } from './reader';
import { pruneTracks } from './vesselRows';
import { coveredWaterways } from './waterways';

/** With no signal, ETAs still count down, and a signal may have been missed. */
const QUIET_SECONDS_PER_REREAD = 5;

export interface Vessels {
  /** `update` fires when any radar may have changed. */
  events: EventEmitter<{ update: [] }>;
  covers(bridgeId: string): boolean;
  radarOf(bridgeId: string): Radar;
  /** Whether one is waiting, or will need the bridge up within that time. */
  isVesselDue(bridgeId: string, withinMin: number): boolean;
  start(): void;
  /** Publishes and re-reads now, without waiting for the timers. */
  settle(): Promise<void>;
  upkeep(): Promise<void>;
  stop(): Promise<void>;
}

export function createVessels(
  core: Core,
  { settings, signals }: { settings: Settings; signals: Signals }
): Vessels {
  const channels = coveredWaterways(settings.AIS_RECEIVERS);
  const { radarOf, typicalRaises, reread } = createPicture(core, channels);
  const reader = createReader(core, { settings, channels, typicalRaises });
  const events: Vessels['events'] = new EventEmitter();
  const stopping = new AbortController();
  let loops: Promise<void>[] = [];
  let turn = Promise.resolve();
  let quietSeconds = Infinity;

  function refresh(): Promise<void> {
    quietSeconds = 0;
    turn = turn
      .then(reread)
      .finally(() => events.emit('update'))
      .catch((err: unknown) => {
        core.metrics.failures.inc({ part: 'radar' });
        core.log.warn({ err }, 'The radar could not be re-read');
      });
    return turn;
  }

  async function keepFresh(signal: AbortSignal): Promise<void> {
    signals.on('vessels', () => (quietSeconds = Infinity));
    while (!signal.aborted) {
      if (++quietSeconds >= QUIET_SECONDS_PER_REREAD) await refresh();
      await pause(SECOND, signal);
    }
  }

  return {
    events,
    radarOf,
    covers: bridgeId =>
      channels.some(({ bridges }) => bridges.some(({ id }) => id === bridgeId)),
    isVesselDue: (bridgeId, withinMin) =>
      (radarOf(bridgeId).vessels[0]?.etaMin ?? Infinity) <= withinMin,
    start() {
      if (channels.length === 0) return;
      loops = [reader.run(stopping.signal), keepFresh(stopping.signal)];
    },
    async settle() {
      await reader.publishNow();
      await refresh();
    },
    upkeep: () => pruneTracks(core.db, core.clock.now()),
    async stop() {
      stopping.abort();
      await Promise.all([...loops, turn]);
    },
  };
}
