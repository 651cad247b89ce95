// Airplane mode: it cuts the real client off from the server.

import type {
  Backend,
  LiveConnection,
} from '../../../packages/mobile/src/platform/backend';
import type { NetworkState } from '../../../packages/mobile/src/platform/device';
import { createHttpBackend } from '../../../packages/mobile/src/services/httpBackend';
import { cell } from '../state/cell';
import { phone } from '../state/phone';

const isOnline = (): boolean => navigator.onLine && !phone.get().airplane;
const online = cell(isOnline());

let { place } = phone.get();

/** A phone that has moved is on another network, so the app looks around again. */
function recheck(): void {
  const hasMoved = place !== phone.get().place;
  ({ place } = phone.get());
  if (hasMoved || online.get() !== isOnline()) online.set(isOnline());
}
phone.watch(recheck);
addEventListener('online', recheck);
addEventListener('offline', recheck);

export const network: NetworkState = {
  watch(listener) {
    listener(online.get());
    return online.watch(() => listener(online.get()));
  },
};

export function backendBehindAirplaneMode(url: string): Backend {
  const real = createHttpBackend(url);
  return {
    authorize: real.authorize,
    call: (endpoint, input) =>
      online.get()
        ? real.call(endpoint, input)
        : Promise.reject(new Error('Airplane mode is on')),
    connect(listeners) {
      let connection: LiveConnection | null = null;
      const unwatch = network.watch(isUp => {
        connection?.close();
        connection = isUp ? real.connect(listeners) : null;
      });
      return {
        watch: request => connection?.watch(request),
        unwatch: () => connection?.unwatch(),
        close() {
          unwatch();
          connection?.close();
        },
      };
    },
  };
}
