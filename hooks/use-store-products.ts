import { useEffect, useState } from 'react';

import type { StoreProduct } from '@/lib/services/billing';
import { getServices } from '@/lib/services/services';
import { useDeviceStore } from '@/lib/stores/device-store';

interface StoreProducts {
  status: 'loading' | 'offline' | 'unavailable' | 'ready';
  /** Empty until the store has answered. */
  products: StoreProduct[];
  reload: () => void;
}

/** Loads the store's prices, and loads them again when the connection returns. */
export function useStoreProducts(): StoreProducts {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    void getServices()
      .billing.getProducts()
      .catch(() => [])
      .then((loadedProducts) => {
        if (isCurrent) setProducts(loadedProducts);
      });
    return () => {
      isCurrent = false;
    };
  }, [isOnline, attemptCount]);

  const reload = (): void => {
    setProducts(null);
    setAttemptCount(attemptCount + 1);
  };

  if (!isOnline) return { status: 'offline', products: [], reload };
  if (!products) return { status: 'loading', products: [], reload };
  return { status: products.length > 0 ? 'ready' : 'unavailable', products, reload };
}
