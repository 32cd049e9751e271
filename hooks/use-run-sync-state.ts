import { getRecordKey, getRunSyncState } from '@/lib/domain/sync/envelope';
import { useRecordStore } from '@/lib/stores/record-store';
import type { RunSyncState } from '@/types/run';

export function useRunSyncState(runId: string): RunSyncState {
  return useRecordStore(({ envelopes }) =>
    getRunSyncState(envelopes.get(getRecordKey({ collection: 'run', id: runId }))),
  );
}
