// What an alert can add, judged at the moment of sending: another way across,
// how long the wait may be, and what may hold a vessel back.

import {
  cautiousMinutes,
  freshnessOf,
  MINUTE,
  otherCrossings,
  scheduleStanding,
} from '@spanlight/shared';
import { CATALOG } from '../bridges/catalog';
import { findBridge } from '../bridges/findBridge';
import type { Forecast } from '../forecast';
import type { AlertEvent } from '../outbox/alertEvents';
import type { Board } from '../status/board';
import type { Vessels } from '../vessels';
import type { Advice } from './wording';

const VESSEL_CLEARANCE_MIN = 10;

export interface Advisers {
  board: Board;
  forecast: Forecast;
  vessels: Vessels;
}

/** Sending a driver to a bridge is a green, so any doubt rules it out. */
function isSurelyFlowing(
  bridgeId: string,
  { board, vessels }: Advisers,
  now: number
): boolean {
  const status = board.statusOf(bridgeId);
  return (
    status.state === 'down' &&
    freshnessOf(status, now) === 'fresh' &&
    !status.disputedUntil &&
    status.waitingReport?.state !== 'up' &&
    !vessels.isVesselDue(bridgeId, VESSEL_CLEARANCE_MIN)
  );
}

export async function adviceFor(
  { at, subject }: AlertEvent,
  advisers: Advisers,
  now: number
): Promise<Advice> {
  if (subject.kind === 'up') {
    const nearest = otherCrossings(findBridge(subject.bridgeId), CATALOG).find(
      ({ bridge }) => isSurelyFlowing(bridge.id, advisers, now)
    );
    return {
      flowingNearby: nearest?.bridge.name,
      backDownInMin: await advisers.forecast.backDownInMin(subject.bridgeId),
    };
  }
  if (subject.kind !== 'headsUp') return {};

  const dueAt = at + subject.etaMin * MINUTE;
  const standing = scheduleStanding(findBridge(subject.bridgeId), dueAt);
  const isHeld = standing.kind !== 'onRequest' && standing.until > dueAt;
  return {
    // A retry goes out later, and must not promise the same minutes.
    risesInMin:
      cautiousMinutes(subject.etaMin) - Math.round((now - at) / MINUTE),
    heldBy: isHeld ? standing : undefined,
  };
}
