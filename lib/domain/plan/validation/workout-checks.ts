import { DAYS_PER_WEEK, getWeekday } from '@/lib/domain/calendar';
import type { Segment } from '@/types/plan';

import { hasPaceRelatedInjury } from '../health-conditions';
import {
  BASE_WORK_ALLOWANCE_S,
  getMaxLongRunDurationS,
  getMinDurationS,
  MAX_INTERVAL_REPEAT_S,
  MAX_RUN_DISTANCE_M,
  MAX_WORK_SHARES,
  MIN_REPEAT_COUNT,
  MIN_WARMUP_AND_COOLDOWN_S,
} from '../plan-limits';
import {
  getStepDurationS,
  getTotalDistanceM,
  getTotalDurationS,
  groupSegments,
  isHardWorkout,
} from '../segments';
import { MIN_WORKOUT_DISTANCE_M } from '../workout-sizes';
import {
  type Check,
  isAtMost,
  type MeasuredPlan,
  type MeasuredWeek,
  type MeasuredWorkout,
} from './measured-plan';

function isSegmentWellFormed({ durationS, distanceM, paceMinSec, paceMaxSec }: Segment): boolean {
  const amount = durationS ?? distanceM ?? 0;
  const hasOneAmount = (durationS === null) !== (distanceM === null);
  return hasOneAmount && Number.isInteger(amount) && amount > 0 && paceMinSec <= paceMaxSec;
}

function checkHardWorkout(
  plan: MeasuredPlan,
  week: MeasuredWeek,
  workout: MeasuredWorkout,
): Check[] {
  const { paceZone, segments } = workout;
  const work = segments.filter(({ kind }) => kind === 'run');
  const easy = segments.filter(({ kind }) => kind === 'warmup' || kind === 'cooldown');
  const maxWorkM = MAX_WORK_SHARES[paceZone ?? 'interval'] * week.volumeM;
  return [
    [
      isAtMost(getTotalDistanceM(work), maxWorkM) ||
        isAtMost(getTotalDurationS(work), BASE_WORK_ALLOWANCE_S),
      'hard distance exceeds its share of the weekly volume',
    ],
    [
      work.length > 0 && work.every(({ repeat }) => repeat >= MIN_REPEAT_COUNT),
      'has fewer than 3 repeats',
    ],
    [
      paceZone !== 'interval' ||
        work.every((segment) => isAtMost(getStepDurationS(segment), MAX_INTERVAL_REPEAT_S)),
      'a repeat at interval pace exceeds 5 minutes',
    ],
    [
      getTotalDurationS(easy) >= MIN_WARMUP_AND_COOLDOWN_S,
      'warm-up and cool-down total under 8 minutes',
    ],
    [
      paceZone === 'threshold' || !hasPaceRelatedInjury(plan.profile),
      'paceZone must be threshold with a pace-related injury',
    ],
  ];
}

export function checkWorkout(
  plan: MeasuredPlan,
  week: MeasuredWeek,
  workout: MeasuredWorkout,
): Check[] {
  const { profile } = plan;
  const { isRace, segments, distanceM, durationS } = workout;
  const maxDurationS =
    workout.type === 'long' ? getMaxLongRunDurationS(profile) : profile.sessionMinutes * 60;
  return [
    [Math.floor(workout.dayIndex / DAYS_PER_WEEK) + 1 === week.week, 'date is outside its week'],
    [
      isRace || profile.preferredDays.includes(getWeekday(workout.date)),
      'date is not a preferred day',
    ],
    [segments.every(isSegmentWellFormed), 'a segment has an invalid amount or pace range'],
    [
      groupSegments(segments).every((block) => block.length > 1 || block[0]?.repeat === 1),
      'a repeated segment is not part of a run and recovery pair',
    ],
    [isRace || isAtMost(durationS, maxDurationS), 'duration exceeds the time limit'],
    [isRace || isAtMost(distanceM, MAX_RUN_DISTANCE_M[plan.goal]), 'distance exceeds the ceiling'],
    [
      durationS >= getMinDurationS(week.week) || distanceM >= MIN_WORKOUT_DISTANCE_M,
      'is shorter than the minimum workout',
    ],
    ...(isHardWorkout(workout) ? checkHardWorkout(plan, week, workout) : []),
  ];
}
