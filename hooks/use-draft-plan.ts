import { selectDraftPlan } from '@/lib/stores/draft-plan';
import { useRecordStore } from '@/lib/stores/record-store';
import type { Plan } from '@/types/plan';

/** The plan that was generated and not yet accepted. */
export function useDraftPlan(): Plan | undefined {
  return useRecordStore((state) => selectDraftPlan(state.records));
}
