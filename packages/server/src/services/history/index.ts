// A bridge's past raises: as a list, by day, and by hour of the week.

import type { RaiseDay, RaiseEvent, WeekPattern } from '@spanlight/shared';
import { findBridge } from '../bridges/findBridge';
import type { Core } from '../core';
import { readPast, readRaises } from './pastRows';
import {
  raisesByDay,
  startOfLastDays,
  startOfPattern,
  weekPattern,
} from './summaries';

/** `days` counts calendar days at the bridge, today included. */
export interface History {
  /** Newest first. */
  raises(bridgeId: string, days: number): Promise<RaiseEvent[]>;
  /** Oldest first. Today's watched share is of the part of it gone by. */
  days(bridgeId: string, days: number): Promise<RaiseDay[]>;
  pattern(bridgeId: string): Promise<WeekPattern>;
}

export function createHistory({ db, clock }: Core): History {
  return {
    async raises(bridgeId, days) {
      const { tz } = findBridge(bridgeId);
      return readRaises(db, bridgeId, startOfLastDays(days, clock.now(), tz));
    },
    async days(bridgeId, days) {
      const { tz } = findBridge(bridgeId);
      const now = clock.now();
      const from = startOfLastDays(days, now, tz);
      return raisesByDay(
        await readPast(db, bridgeId, from, now),
        days,
        now,
        tz
      );
    },
    async pattern(bridgeId) {
      const { tz } = findBridge(bridgeId);
      const now = clock.now();
      const past = await readPast(db, bridgeId, startOfPattern(now), now);
      return weekPattern(past, now, tz);
    },
  };
}
