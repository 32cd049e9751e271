import { countDaysBetween, toCalendarDate } from '@/lib/domain/calendar';
import { findPauseOn, type PausePeriod } from '@/lib/domain/plan-changes/pause';
import { isPlanFinished, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { findAbsence } from '@/lib/domain/plan-changes/training-break';
import type { EasingAdjustment, IntensityAdjustment } from '@/types/adaptation';
import type { Workout } from '@/types/plan';
import {
  type BodyArea,
  type Profile,
  type TrainingProfile,
  trainingProfileSchema,
} from '@/types/profile';

import { getActiveAdjustments, hasMarker } from './adjustment-log';
import {
  type Proposal,
  proposeEasyWeek,
  proposeFatigueSwap,
  proposeIntensityStep,
} from './proposals';
import { findPainStreak, findStrainedStreak, MAX_SIGNAL_AGE_DAYS } from './run-signals';

const MAX_MISSED_NOTICE_AGE_DAYS = 2;

/** A card on Home. Its id is the same on every phone, so one dismissal hides it on all. */
export type Notice = { id: string } & (
  | { kind: 'pain'; areas: BodyArea[]; proposal: Proposal<EasingAdjustment> }
  | { kind: 'fatigue'; proposal: Proposal<EasingAdjustment> }
  | { kind: 'intensity'; adjustment: IntensityAdjustment }
  | { kind: 'absence'; period: PausePeriod }
  | { kind: 'missed'; workout: Workout }
  | { kind: 'profile' }
);

function findPainNotice(state: PlanState): Notice | null {
  const streak = findPainStreak(state);
  if (!streak) return null;
  const proposal = proposeEasyWeek(state, streak);
  const isAccepted = state.adjustments.some(({ id }) => id === proposal.id);
  return isAccepted ? null : { id: proposal.id, kind: 'pain', areas: streak.areas, proposal };
}

/** Premium runners see it only when no automatic step is possible. */
function findFatigueNotice(state: PlanState, isPremium: boolean): Notice | null {
  const streak = findStrainedStreak(state);
  if (!streak || (isPremium && proposeIntensityStep(state))) return null;
  const proposal = proposeFatigueSwap(state, streak);
  return { id: proposal.id, kind: 'fatigue', proposal };
}

function findIntensityNotice(state: PlanState): Notice | null {
  const adjustment = state.adjustments.filter((item) => item.kind === 'intensity').at(-1);
  if (!adjustment || !getActiveAdjustments(state.adjustments).includes(adjustment)) return null;
  const ageDays = countDaysBetween(toCalendarDate(Date.parse(adjustment.createdAt)), state.today);
  return ageDays > MAX_SIGNAL_AGE_DAYS
    ? null
    : { id: adjustment.id, kind: 'intensity', adjustment };
}

function findInactivityNotice(state: PlanState): Notice | null {
  const period = findAbsence(state);
  if (period) {
    return { id: `absence-${state.plan.id}-${period.startDate}`, kind: 'absence', period };
  }
  const latest = state.progress
    .filter(({ status, workout }) => status !== 'planned' && workout.date <= state.today)
    .at(-1);
  if (latest?.status !== 'missed') return null;
  const { workout } = latest;
  if (countDaysBetween(workout.date, state.today) > MAX_MISSED_NOTICE_AGE_DAYS) return null;
  return { id: `missed-${workout.id}`, kind: 'missed', workout };
}

/** Parsing drops the fields that do not shape a plan and fixes the order of the others. */
function serializeAnswers(profile: TrainingProfile): string {
  return JSON.stringify(trainingProfileSchema.parse(profile));
}

function findProfileNotice({ plan }: PlanState, profile: Profile | undefined): Notice | null {
  if (!profile) return null;
  const updatedAtMs = Date.parse(profile.updatedAt);
  const isEdited =
    updatedAtMs > Date.parse(plan.acceptedAt ?? plan.createdAt) &&
    serializeAnswers(profile) !== serializeAnswers(plan.profile);
  return isEdited ? { id: `profile-${updatedAtMs}`, kind: 'profile' } : null;
}

/** The undismissed notices, most urgent first. A paused or finished plan reports only pain. */
export function getNotices(
  state: PlanState,
  { isPremium, profile }: { isPremium: boolean; profile?: Profile },
): Notice[] {
  const isTraining = !isPlanFinished(state) && !findPauseOn(state, state.today);
  const notices = isTraining
    ? [
        findPainNotice(state),
        findFatigueNotice(state, isPremium),
        findIntensityNotice(state),
        findInactivityNotice(state),
        findProfileNotice(state, profile),
      ]
    : [findPainNotice(state)];
  const openNotices = notices
    .filter((notice) => notice !== null)
    .filter((notice) => !hasMarker(state.adjustments, 'dismissal', notice.id));
  // The easy week that pain offers includes the swap that fatigue would offer.
  const hasPain = openNotices.some(({ kind }) => kind === 'pain');
  return hasPain ? openNotices.filter(({ kind }) => kind !== 'fatigue') : openNotices;
}
