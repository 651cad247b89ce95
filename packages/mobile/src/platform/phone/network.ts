// Whether the phone has a network, as the system tells it.

import NetInfo from '@react-native-community/netinfo';
import type { NetworkState } from '../device';

export function createNetworkState(): NetworkState {
  // Left alone, the library pings one of Google's servers every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    watch: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
