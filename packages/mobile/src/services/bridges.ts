// The bridges, their statuses, and the server's time that comes with them.

import { endpoints, SECOND, type BridgeStatus } from '@spanlight/shared';
import type { Thunk } from '../store';
import { bridgesListed, statusesHeard } from '../store/bridges';
import { phoneChanged } from '../store/phone';
import { replies } from '../store/replies';
import { ask } from './ask';

/** A slower reply may have sat in a sleeping phone, so its time is not used. */
const TRUSTED_ROUND_TRIP = 10 * SECOND;

export function tick(): Thunk<number> {
  return (send, state, { clock }) => {
    const now = clock.now() + state().phone.skew;
    send(phoneChanged({ now }));
    return now;
  };
}

export function takeStatuses(statuses: BridgeStatus[]): Thunk<void> {
  return (send, state) => {
    const before = state().bridges.statuses;
    const wasOffline = state().phone.offline;
    send(statusesHeard({ statuses, at: send(tick()) }));
    send(phoneChanged({ offline: false }));

    const moved = statuses
      .filter(({ bridgeId, since }) => before[bridgeId]?.since !== since)
      .map(({ bridgeId }) => ({ type: 'Bridge' as const, id: bridgeId }));
    if (wasOffline)
      send(replies.util.invalidateTags(['Bridge', 'Reports', 'Ads']));
    else if (moved.length > 0) send(replies.util.invalidateTags(moved));
  };
}

function orOffline(work: Thunk): Thunk {
  return (send, state) => {
    const { heardAt } = state().bridges;
    return send(work).catch(() => {
      // An old request that times out says nothing if we have heard since.
      if (state().bridges.heardAt === heardAt)
        send(phoneChanged({ offline: true }));
    });
  };
}

/** The light call. It also corrects the phone's clock. */
export function catchUp(): Thunk {
  return orOffline(async (send, state, { clock }) => {
    const { alerted } = state().phone;
    const askedAt = clock.now();
    const { serverTime, statuses } = await send(
      ask(endpoints.listStatuses, {})
    );
    if (Math.abs(clock.now() - askedAt) < TRUSTED_ROUND_TRIP) {
      send(phoneChanged({ skew: Date.parse(serverTime) - askedAt }));
    }
    send(takeStatuses(statuses));
    if (state().phone.alerted === alerted)
      send(phoneChanged({ alerted: null }));
  });
}

/** An alert knows more than our cache, so its bridge is grey until we have asked. */
export function heedAlert(bridgeId: string, sentAt = Infinity): Thunk {
  return (send, state) => {
    const hasHeardSince = (state().bridges.heardAt ?? 0) > sentAt - 2 * SECOND;
    if (!hasHeardSince) send(phoneChanged({ alerted: bridgeId }));
    return send(catchUp());
  };
}

export function loadBridges(): Thunk {
  return orOffline(async send => {
    const listed = await send(ask(endpoints.listBridges, {}));
    send(takeStatuses(listed.map(({ status }) => status)));
    send(bridgesListed(listed.map(({ status, ...bridge }) => bridge)));
  });
}
