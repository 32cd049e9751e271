import { getServices } from '@/lib/services/services';
import { readLatestRunSetup } from '@/lib/storage/run-log';
import type { LocationFix, RunLogEntry } from '@/types/tracking';

import { getSession, recordEntries, restoreRun, updateSession } from './run-session';
import { enqueueTracking, useTrackingStore } from './tracking-store';

// Android destroys a headless runtime 2 s after its last event, so in the background a fresh
// runtime can mean a tunnel. In the foreground it always means that the app was killed.
const MAX_BACKGROUND_GAP_MS = 10 * 60_000;

/** Asks the service, because the device store is only kept current by the React tree. */
function isAppInForeground(): boolean {
  let isInForeground = false;
  const unsubscribe = getServices().lifecycle.subscribe((isForeground) => {
    isInForeground = isForeground;
  });
  unsubscribe();
  return isInForeground;
}

async function handleFixes(fixes: readonly LocationFix[]): Promise<void> {
  const { clock, location } = getServices();
  const { isFreshRuntime, recording } = useTrackingStore.getState();
  if (isFreshRuntime && !getSession() && !recording) {
    const setup = await readLatestRunSetup(null);
    if (setup) await restoreRun(setup, isAppInForeground() ? -Infinity : MAX_BACKGROUND_GAP_MS);
  }
  const session = getSession();
  const state = session?.timeline.state;
  if (!session || state?.status === 'interrupted' || state?.setup.isTreadmill) {
    // The registration outlives the process, and would keep the receiver on.
    await location.stopUpdates();
    return;
  }

  const nowMs = clock.getNowMs();
  const lastFixMs = Math.max(session.lastFixMs, ...fixes.map((fix) => fix.timestampMs));
  updateSession({ lastDeliveryMs: nowMs, lastFixMs });
  const entries: RunLogEntry[] = fixes.map((fix) => ({ kind: 'fix', ...fix }));
  // An error or a repeated fix still advances the clock, since no timer runs on a locked Android.
  if (lastFixMs === session.lastFixMs) entries.push({ kind: 'tick', timestampMs: nowMs });
  await recordEntries(entries);
}

/** The handler needs no React tree, account, network or timer. */
export function defineTrackingTask(): void {
  getServices().location.defineTask((fixes) => enqueueTracking(() => handleFixes(fixes)));
}
