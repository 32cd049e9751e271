import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './connectivity';

export function createConnectivityService(): ConnectivityService {
  // The default reachability probe polls a Google host on iOS; `isConnected` needs no probe.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        listener(state.isConnected !== false);
      }),
  };
}
