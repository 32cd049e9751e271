import { encodeRoute } from '@/lib/domain/runs/route-codec';
import { deleteRoutes, writeEncodedRoute } from '@/lib/storage/route-storage';
import type { Route, Run } from '@/types/run';

import { getRecords, getUserId, saveChanges, saveRecord } from './record-store';
import { clearRecording } from './tracking-store';

/**
 * Stores the route, then the run, then deletes the tracker's log. A failure or a kill at any step
 * leaves the log, so the call can be repeated. A run that is already stored is left as it is,
 * because it may have been pushed.
 */
export async function saveRecordedRun(run: Run, route: Route): Promise<void> {
  if (!getRecords().run.has(run.id)) {
    if (run.routeThumbnail !== null) {
      await writeEncodedRoute(run.userId, run.id, encodeRoute(route));
    }
    await saveRecord('run', run.id, run);
  }
  await clearRecording();
}

/** Also removes the route that an interrupted `saveRecordedRun` may have stored. */
export async function discardRecordedRun(runId: string): Promise<void> {
  await deleteRoutes(getUserId(), [runId]);
  await clearRecording();
}

/** Deletes the runs, then their routes, so that no run is ever left without its route. */
export async function deleteRuns(runIds: readonly string[]): Promise<void> {
  const userId = getUserId();
  await saveChanges(runIds.map((id) => ({ collection: 'run', id, data: null })));
  await deleteRoutes(userId, runIds);
}
