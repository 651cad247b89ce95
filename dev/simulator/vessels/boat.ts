// One simulated vessel: it follows the centre line, asks each bridge to open,
// and waits short of one that stays down.

import { findBridge } from '../../../packages/server/src/services/bridges/findBridge';
import {
  KNOT,
  type Channel,
  type Direction,
} from '../../../packages/server/src/services/vessels/channel';
import { usualRaiseMs } from '../../seed/boatTraffic';
import type { Spans } from '../spans';

const STAND_OFF_M = 60;

export interface Boat {
  mmsi: string;
  name: string;
  channel: Channel;
  alongM: number;
  direction: Direction;
  /** Zero for one that is moored. */
  cruiseKn: number;
  waiting: boolean;
  /** When each bridge that it has asked will be up. */
  upAt: Map<string, number>;
}

function bridgesAhead(boat: Boat): { id: string; roomM: number }[] {
  return boat.channel.bridges
    .map(({ id, alongM }) => ({
      id,
      roomM: (alongM - boat.alongM) * boat.direction - STAND_OFF_M,
    }))
    .filter(({ roomM }) => roomM > -STAND_OFF_M)
    .sort((a, b) => a.roomM - b.roomM);
}

/** How far it may go before a bridge that has not opened for it. */
function clearWaterM(boat: Boat, now: number): number {
  const closed = bridgesAhead(boat).find(
    ({ id }) => (boat.upAt.get(id) ?? Infinity) > now
  );
  return Math.max(0, closed?.roomM ?? Infinity);
}

function askBridges(boat: Boat, spans: Spans, now: number): void {
  for (const { id, roomM } of bridgesAhead(boat)) {
    const raise = usualRaiseMs(findBridge(id));
    const noticeM = (boat.cruiseKn * KNOT * raise) / 2 - STAND_OFF_M;
    if (roomM > Math.max(1, noticeM) || spans.heldAs(id) === 'down') return;
    const upAt = boat.upAt.get(id) ?? spans.request(id, raise).upAt;
    boat.upAt.set(id, upAt);
    if (upAt > now) return;
  }
}

export function sail(
  boat: Boat,
  spans: Spans,
  { now, elapsed }: { now: number; elapsed: number }
): void {
  if (boat.cruiseKn === 0) return;
  const runM = boat.cruiseKn * KNOT * elapsed;
  boat.alongM += boat.direction * Math.min(runM, clearWaterM(boat, now));
  askBridges(boat, spans, now);
  boat.waiting = clearWaterM(boat, now) < 1;
}

export function isOnChannel({
  channel,
  alongM,
}: Pick<Boat, 'channel' | 'alongM'>): boolean {
  return alongM >= 0 && alongM <= channel.lengthM;
}
