// The true state of every simulated bridge, which the feeds, the cameras and
// the simulated drivers all look at.

import { EventEmitter } from 'node:events';
import {
  nextRoutineOpening,
  type Clock,
  type SpanState,
} from '@spanlight/shared';
import { findBridge } from '../../packages/server/src/services/bridges/findBridge';

export interface Opening {
  upAt: number;
  downAt: number;
}

export type Holds = Record<string, SpanState | null>;

export interface Spans {
  events: EventEmitter<{ held: [Holds] }>;
  stateOf(bridgeId: string): SpanState;
  /** Overrides the boats until it is called with null. */
  hold(bridgeId: string, state: SpanState | null): void;
  heldAs(bridgeId: string): SpanState | null;
  /** Raises the bridge now, as for a tug, whatever the schedule says. */
  open(bridgeId: string, duration: number): Opening;
  /** A boat asks, and gets the first opening that the schedule allows. */
  request(bridgeId: string, duration: number): Opening;
}

export function createSpans(clock: Clock): Spans {
  const held = new Map<string, SpanState | null>();
  const events: Spans['events'] = new EventEmitter();
  const openings = new Map<string, Opening[]>();

  function coming(bridgeId: string): Opening[] {
    return (openings.get(bridgeId) ?? []).filter(
      ({ downAt }) => downAt > clock.now()
    );
  }

  function plan(bridgeId: string, upAt: number, duration: number): Opening {
    const opening = { upAt, downAt: upAt + duration };
    openings.set(bridgeId, [...coming(bridgeId), opening]);
    return opening;
  }

  return {
    stateOf: bridgeId =>
      held.get(bridgeId) ??
      (coming(bridgeId).some(({ upAt }) => upAt <= clock.now())
        ? 'up'
        : 'down'),
    events,
    hold(bridgeId, state) {
      held.set(findBridge(bridgeId).id, state);
      events.emit('held', Object.fromEntries(held));
    },
    heldAs: bridgeId => held.get(bridgeId) ?? null,
    open: (bridgeId, duration) => plan(bridgeId, clock.now(), duration),
    request(bridgeId, duration) {
      const upAt = nextRoutineOpening(findBridge(bridgeId), clock.now());
      return plan(bridgeId, upAt, duration);
    },
  };
}
