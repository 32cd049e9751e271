import { useCallback, useEffect, useState } from 'react';

import { getFixSignal, type GpsSignal } from '@/lib/domain/tracking/live-metrics';
import type { LocationAccess } from '@/lib/services/location';
import { getServices } from '@/lib/services/services';
import { useDeviceStore } from '@/lib/stores/device-store';

/** `access` is null until it is known. It is read again on each return from the system settings. */
export function useLocationAccess(): {
  access: LocationAccess | null;
  refreshAccess: () => Promise<LocationAccess>;
} {
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const refreshAccess = useCallback(
    () =>
      getServices()
        .location.getAccess()
        // The explainer for a denial offers every way to go on.
        .catch((): LocationAccess => 'denied')
        .then((currentAccess) => {
          setAccess(currentAccess);
          return currentAccess;
        }),
    [],
  );
  useEffect(() => {
    if (isForeground) void refreshAccess();
  }, [isForeground, refreshAccess]);
  return { access, refreshAccess };
}

/** Keeps the receiver on before the start, so that the run begins with an accurate fix. */
export function useGpsSignal(isEnabled: boolean): GpsSignal {
  const [signal, setSignal] = useState<GpsSignal>('searching');
  useEffect(() => {
    if (!isEnabled) return;
    const { clock, location } = getServices();
    const subscription = location
      .watchFixes((fix) => setSignal(getFixSignal(fix, clock.getNowMs())))
      .catch(() => setSignal('weak'));
    return () => {
      void subscription.then((unsubscribe) => unsubscribe?.());
    };
  }, [isEnabled]);
  return signal;
}
