import { useDeviceStore } from './device-store';

/** Calls `listener` on a return to the foreground, online or not. Returns the unsubscriber. */
export function subscribeToForeground(listener: () => void): () => void {
  return useDeviceStore.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}
