import { useTrackingStore } from '@/lib/stores/tracking-store';

/** Drops what the tracker holds in memory, as the death of the process does. */
export function killTracker() {
  useTrackingStore.getState().session?.stopTimer();
  useTrackingStore.setState(useTrackingStore.getInitialState(), true);
}
