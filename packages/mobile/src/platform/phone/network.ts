// Whether the phone has a network, as the system tells it.

import NetInfo from '@react-native-community/netinfo';
import type { NetworkState } from '../device';

export function createNetworkState(): NetworkState {
  // Left alone, the library pings one of Google's servers every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch(listener) {
      let last = '';
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // It also reports changes of signal strength, which are no news.
        const network = `${type} ${isConnected}`;
        if (network !== last) listener(isConnected !== false);
        last = network;
      });
    },
  };
}
