import type { ConnectivityService } from '@/lib/services/connectivity';

import { useDevSettings } from './settings';

const ALWAYS_ONLINE: ConnectivityService = {
  subscribe: (listener) => {
    listener(true);
    return () => undefined;
  },
};

/** Online while `network` is online and the `isOffline` switch is off. */
export function createFakeConnectivityService(network = ALWAYS_ONLINE): ConnectivityService {
  return {
    subscribe: (listener) => {
      let isNetworkOnline = true;
      const notifyListener = (): void => {
        listener(isNetworkOnline && !useDevSettings.getState().isOffline);
      };
      const stopNetwork = network.subscribe((isOnline) => {
        isNetworkOnline = isOnline;
        notifyListener();
      });
      const stopSettings = useDevSettings.subscribe((settings, previous) => {
        if (settings.isOffline !== previous.isOffline) notifyListener();
      });
      return () => {
        stopNetwork();
        stopSettings();
      };
    },
  };
}
