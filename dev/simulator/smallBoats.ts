// Raises for the boats that carry no transponder, at each bridge's usual rate
// and within its schedule.

import {
  HOUR,
  inNoRaiseWindow,
  MINUTE,
  nextRoutineOpening,
  SECOND,
  type Clock,
} from '@spanlight/shared';
import { CATALOG } from '../../packages/server/src/services/bridges/catalog';
import { raisesPerHour, usualRaiseMs } from '../seed/boatTraffic';
import type { Spans } from './spans';

/** The simulated vessels, which do carry one, make up the rest. */
const SHARE_OF_RAISES = 0.7;

export interface SmallBoats {
  tick(): void;
  /** Makes sure that someone who has just arrived soon sees a bridge rise. */
  greetVisitor(): void;
}

export function createSmallBoats(clock: Clock, spans: Spans): SmallBoats {
  let lastTick = clock.now();
  let greetAt = Infinity;
  let greetedAt = -Infinity;

  function greet(now: number): void {
    const idle = CATALOG.filter(
      ({ id, feedId }) =>
        feedId && !spans.heldAs(id) && spans.stateOf(id) === 'down'
    )
      // As on Home, so that it is near the top of the list.
      .sort(
        (a, b) =>
          a.region.localeCompare(b.region) || a.name.localeCompare(b.name)
      );
    const bridge = idle.find(one => nextRoutineOpening(one, now) === now);
    if (bridge) spans.request(bridge.id, usualRaiseMs(bridge));
    greetAt = Infinity;
    greetedAt = now;
  }

  return {
    tick() {
      const now = clock.now();
      const hours = Math.min(now - lastTick, 10 * MINUTE) / HOUR;
      lastTick = now;
      for (const bridge of CATALOG) {
        const chance = raisesPerHour(bridge, now) * SHARE_OF_RAISES * hours;
        if (Math.random() < chance && !inNoRaiseWindow(bridge, now)) {
          spans.request(
            bridge.id,
            usualRaiseMs(bridge) * (0.6 + 0.8 * Math.random())
          );
        }
      }
      if (now >= greetAt) greet(now);
    },
    greetVisitor() {
      if (clock.now() - greetedAt < 5 * MINUTE) return;
      greetAt = Math.min(greetAt, clock.now() + 15 * SECOND);
    },
  };
}
