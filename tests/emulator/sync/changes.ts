import { syncPull } from '@/backend/sync/sync-pull';
import { syncPush } from '@/backend/sync/sync-push';

export function createChange(collection, data, overrides = {}) {
  return {
    formatVersion: 1,
    collection,
    id: data?.id,
    data,
    baseCursor: null,
    editAgeMs: 0,
    encodedRoute: null,
    ...overrides,
  };
}

export async function pushChanges(dependencies, userId, changes) {
  return (await syncPush(dependencies, userId, { expectedUserId: userId, changes })).results;
}

export function pullPage(dependencies, userId, { epoch = null, cursor = 0 } = {}) {
  return syncPull(dependencies, userId, { expectedUserId: userId, epoch, cursor });
}
