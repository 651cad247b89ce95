// Every status, held in memory so that reads never touch the database. If the
// database is out of reach, what we hold goes on being served, and ages.

import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import {
  aged,
  freshnessOf,
  toIso,
  type BridgeStatus,
  type StatusBoard,
} from '@spanlight/shared';
import { CATALOG } from '../bridges/catalog';
import { unknownBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { readStatuses, toBridgeStatus } from './statusRows';

export interface Board {
  /** `change` is for what a driver would notice; `update` is for any. */
  events: EventEmitter<{ change: [BridgeStatus]; update: [] }>;
  statusOf(bridgeId: string): BridgeStatus;
  all(): StatusBoard;
  reread(): Promise<void>;
}

const BRIDGE_IDS = CATALOG.map(({ id }) => id);

function appearance(status: BridgeStatus, now: number): object {
  return { ...status, version: 0, fetchedAt: freshnessOf(status, now) };
}

export function createBoard({ db, clock }: Core): Board {
  const held = new Map<string, BridgeStatus>();
  const events: Board['events'] = new EventEmitter();

  function statusOf(bridgeId: string): BridgeStatus {
    const status = held.get(bridgeId);
    if (!status) throw unknownBridge();
    return aged(status, clock.now());
  }

  function take(status: BridgeStatus): void {
    const before = held.get(status.bridgeId);
    // Two re-reads can finish out of order.
    if (before && before.version >= status.version) return;
    held.set(status.bridgeId, status);
    events.emit('update');

    const now = clock.now();
    const looksSame =
      !before ||
      isDeepStrictEqual(appearance(before, now), appearance(status, now));
    if (!looksSame) events.emit('change', aged(status, now));
  }

  return {
    events,
    statusOf,
    all: () => ({
      serverTime: toIso(clock.now()),
      statuses: BRIDGE_IDS.map(statusOf),
    }),
    async reread() {
      const stored = await readStatuses(db, BRIDGE_IDS, { lock: false });
      stored.map(toBridgeStatus).forEach(take);
    },
  };
}
