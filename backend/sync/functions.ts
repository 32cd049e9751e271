import {
  getRoutesContract,
  SYNC_LIMITS,
  syncPullContract,
  syncPushContract,
} from '@/types/functions/sync';

import { type Callable, defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { getRoutes } from './get-routes';
import { syncPull } from './sync-pull';
import { syncPush } from './sync-push';

export function createSyncFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    syncPush: defineCallable(dependencies, syncPushContract, syncPush, {
      maxRequestBytes: SYNC_LIMITS.pushBytes,
    }),
    syncPull: defineCallable(dependencies, syncPullContract, syncPull),
    getRoutes: defineCallable(dependencies, getRoutesContract, getRoutes),
  };
}
