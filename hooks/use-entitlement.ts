import { useRecordStore } from '@/lib/stores/record-store';
import type { Entitlement } from '@/types/premium';
import { SINGLETON_ID } from '@/types/records';

/** Undefined for an account that has never subscribed. `useIsPremium` decides access. */
export function useEntitlement(): Entitlement | undefined {
  return useRecordStore((state) => state.records.entitlement.get(SINGLETON_ID));
}
