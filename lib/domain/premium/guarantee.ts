import { MS_PER_DAY } from '@/lib/domain/calendar';
import { clampValue } from '@/lib/domain/math';
import type { Entitlement } from '@/types/premium';
import type { Run } from '@/types/run';

import { hasPremiumAccess } from './entitlement';
import {
  type CategoryComparison,
  combineComparisons,
  compareCategories,
  type PacePair,
} from './pace-comparison';

export const GUARANTEE_DAY_COUNT = 28;
export const GUARANTEE_RUN_COUNT = 8;

// Week 1 is compared with weeks 3 and 4.
const BASELINE_END_DAY = 7;
const CURRENT_START_DAY = 14;

export interface GuaranteeProgress {
  /** Whole days of premium, up to `GUARANTEE_DAY_COUNT`. */
  dayCount: number;
  /** Runs since premium began, up to `GUARANTEE_RUN_COUNT`. */
  runCount: number;
  comparisons: CategoryComparison[];
  /** Null when no category occurs in both periods. */
  paces: PacePair | null;
  status: 'inProgress' | 'notComparable' | 'improved' | 'claimable';
}

function getGuaranteeStatus({
  dayCount,
  runCount,
  paces,
}: Omit<GuaranteeProgress, 'status'>): GuaranteeProgress['status'] {
  if (dayCount < GUARANTEE_DAY_COUNT || runCount < GUARANTEE_RUN_COUNT) return 'inProgress';
  if (!paces) return 'notComparable';
  return paces.currentPace < paces.baselinePace ? 'improved' : 'claimable';
}

/** Null without premium access. It counts in instants, so phone and server agree in any zone. */
export function evaluateGuarantee(
  entitlement: Entitlement | undefined,
  runs: readonly Run[],
  nowMs: number,
): GuaranteeProgress | null {
  if (!entitlement?.premiumSince || !hasPremiumAccess(entitlement, nowMs)) return null;
  const startMs = Date.parse(entitlement.premiumSince);
  const elapsedDays = (nowMs - startMs) / MS_PER_DAY;
  const selectRuns = (fromDay: number, toDay: number): Run[] =>
    runs.filter((run) => {
      const day = (Date.parse(run.startedAt) - startMs) / MS_PER_DAY;
      return day >= fromDay && day < toDay;
    });

  const comparisons = compareCategories(
    selectRuns(0, BASELINE_END_DAY),
    selectRuns(CURRENT_START_DAY, GUARANTEE_DAY_COUNT),
  );
  const progress = {
    dayCount: clampValue(Math.floor(elapsedDays), 0, GUARANTEE_DAY_COUNT),
    runCount: Math.min(selectRuns(0, elapsedDays).length, GUARANTEE_RUN_COUNT),
    comparisons,
    paces: combineComparisons(comparisons),
  };
  return { ...progress, status: getGuaranteeStatus(progress) };
}
