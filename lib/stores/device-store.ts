import { create } from 'zustand';

import { toCalendarDate } from '@/lib/domain/calendar';
import { getServices } from '@/lib/services/services';
import type { CalendarDate } from '@/types/primitives';

const CLOCK_REFRESH_INTERVAL_MS = 30_000;

interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** For rendering; up to 30 s old. Actions read the clock service. */
  nowMs: number;
  today: CalendarDate;
}

export const useDeviceStore = create<DeviceState>(() => ({
  isOnline: true,
  isForeground: true,
  nowMs: 0,
  today: toCalendarDate(0),
}));

export function getToday(): CalendarDate {
  return toCalendarDate(getServices().clock.getNowMs());
}

function refreshClock(): void {
  const nowMs = getServices().clock.getNowMs();
  useDeviceStore.setState({ nowMs, today: toCalendarDate(nowMs) });
}

/** Keeps the store current. Returns the function that stops it. */
export function startDeviceMonitoring(): () => void {
  const { connectivity, lifecycle } = getServices();
  const stopConnectivity = connectivity.subscribe((isOnline) => {
    useDeviceStore.setState({ isOnline });
  });
  const stopLifecycle = lifecycle.subscribe((isForeground) => {
    refreshClock();
    useDeviceStore.setState({ isForeground });
  });
  const timer = setInterval(() => {
    if (useDeviceStore.getState().isForeground) refreshClock();
  }, CLOCK_REFRESH_INTERVAL_MS);
  return () => {
    stopConnectivity();
    stopLifecycle();
    clearInterval(timer);
  };
}

/** Calls `listener` on reconnection, and on a return to the foreground while online. */
export function subscribeToAvailability(listener: () => void): () => void {
  return useDeviceStore.subscribe((state, previous) => {
    const hasReconnected = !previous.isOnline;
    const hasReturned = state.isForeground && !previous.isForeground;
    if (state.isOnline && (hasReconnected || hasReturned)) listener();
  });
}

/** Calls `listener` on a return to the foreground, online or not. Returns the unsubscriber. */
export function subscribeToForeground(listener: () => void): () => void {
  return useDeviceStore.subscribe((state, previous) => {
    if (state.isForeground && !previous.isForeground) listener();
  });
}
