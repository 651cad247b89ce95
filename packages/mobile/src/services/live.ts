// Keeps the statuses live while the app is in front: by socket, by polling
// while the socket is down, and by catching up whenever we may have missed some.

import { MINUTE, SECOND, type RadarWatch } from '@spanlight/shared';
import type { LiveConnection } from '../platform/backend';
import type { Unsubscribe } from '../platform/device';
import type { Thunk } from '../store';
import { phoneChanged } from '../store/phone';
import { refreshAccount } from './account';
import { catchUp, loadBridges, takeStatuses, tick } from './bridges';
import { updatePosition } from './position';
import { radarEnded, takeVessels } from './vessels';

/** How often to ask for what the socket would bring, in case it is down. */
export const POLL_EVERY = MINUTE;

/** Two clocks further apart than this are checked against the server again. */
const CLOCK_TOLERANCE = 15 * SECOND;

export interface Live {
  /** Connects afresh, and catches up at once. */
  resume(): void;
  suspend(): void;
  watchVessels(request: RadarWatch | null): void;
}

export function refreshEverything(): Thunk {
  return async send => {
    // Not awaited: a slow fix must not hold up a pull to refresh.
    void send(updatePosition());
    await Promise.allSettled([
      send(catchUp()),
      send(loadBridges()),
      send(refreshAccount()),
    ]);
  };
}

export function openLive(): Thunk<Live> {
  return (send, state, { backend }) => {
    let connection: LiveConnection | null = null;
    let isConnected = false;
    let watching: RadarWatch | null = null;
    let timers: ReturnType<typeof setInterval>[] = [];

    function checkClockAgainst(expected: number): void {
      if (Math.abs(send(tick()) - expected) > CLOCK_TOLERANCE)
        void send(catchUp());
    }

    function connect(): LiveConnection {
      return backend.connect({
        connected() {
          isConnected = true;
          if (watching) connection?.watch(watching);
          if (state().phone.offline) void send(refreshEverything());
        },
        dropped() {
          if (isConnected) void send(catchUp());
          isConnected = false;
        },
        statuses({ serverTime, statuses }) {
          send(takeStatuses(statuses));
          checkClockAgainst(Date.parse(serverTime));
        },
        status: status => send(takeStatuses([status])),
        vessels: (vessels, source) => send(takeVessels(vessels, source)),
        watchEnded: () => send(radarEnded()),
      });
    }

    function poll(): void {
      if (state().bridges.list.length === 0) void send(loadBridges());
      else if (!isConnected || state().phone.alerted) void send(catchUp());
      // The server also ends a watch when it cannot reach its database.
      else if (watching) connection?.watch(watching);
    }

    function suspend(): void {
      timers.forEach(timer => clearInterval(timer));
      isConnected = false;
      connection?.close();
      connection = null;
    }

    return {
      suspend,
      resume() {
        suspend();
        send(tick());
        void send(refreshEverything());
        connection = connect();
        timers = [
          setInterval(() => checkClockAgainst(state().phone.now), SECOND),
          setInterval(poll, POLL_EVERY),
        ];
      },
      watchVessels(request) {
        watching = request;
        if (!isConnected) return;
        if (request) connection?.watch(request);
        else connection?.unwatch();
      },
    };
  };
}

/** Leaving Wi-Fi kills a socket silently, so any change of network reconnects. */
export function followNetwork(live: Live): Thunk<Unsubscribe> {
  return (send, _state, { network }) => {
    let isChange = false;
    return network.watch(online => {
      if (!online) send(phoneChanged({ offline: true }));
      else if (isChange) live.resume();
      isChange = true;
    });
  };
}
