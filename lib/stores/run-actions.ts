import { deleteRoutes } from '@/lib/storage/route-storage';

import { getUserId, saveChanges } from './record-store';

/** Deletes the runs, then their routes, so that no run is ever left without its route. */
export async function deleteRuns(runIds: readonly string[]): Promise<void> {
  const userId = getUserId();
  await saveChanges(runIds.map((id) => ({ collection: 'run', id, data: null })));
  await deleteRoutes(userId, runIds);
}
