import { GOAL_DISTANCE_M } from '@/types/profile';

import { isWalkOnly } from '../effort';
import { needsRunWalk } from '../health-conditions';
import { LONGEST_RUN_WINDOW_WEEKS, MIN_DAYS_FROM_HARD_TO_RACE } from '../plan-limits';
import { READY_PEAK_M, RUN_WALK_PEAK_RATIO } from '../readiness';
import { isHardWorkout } from '../segments';
import { type Check, isAtMost, type MeasuredPlan, type MeasuredWorkout } from './measured-plan';

/** Whether `dayCount` of the workouts, which are in date order, fall on consecutive days. */
function hasConsecutiveDays(workouts: readonly MeasuredWorkout[], dayCount: number): boolean {
  return workouts.some(
    ({ dayIndex }, index) => workouts[index + dayCount - 1]?.dayIndex === dayIndex + dayCount - 1,
  );
}

export function checkSpacing({ workouts, profile }: MeasuredPlan): Check[] {
  const demanding = workouts.filter((workout) => workout.type === 'long' || isHardWorkout(workout));
  const runs = workouts.filter((workout) => !isWalkOnly(workout));
  return [
    [
      new Set(workouts.map(({ date }) => date)).size === workouts.length,
      'two workouts share a date',
    ],
    [!hasConsecutiveDays(demanding, 2), 'hard or long workouts fall on consecutive days'],
    [!needsRunWalk(profile) || !hasConsecutiveDays(runs, 3), 'run/walk falls on 3 days in a row'],
  ];
}

export function checkRace(plan: MeasuredPlan): Check[] {
  const { workouts, profile, readiness, goal } = plan;
  const last = workouts.at(-1);
  if (!last) return [];
  const raceCount = workouts.filter(({ isRace }) => isRace).length;
  const longestRunsM = plan.weeks.slice(0, -1).map(({ longestM }) => longestM);
  if (readiness === 'notReady') {
    return [
      [raceCount === 0, 'a notReady plan schedules a race'],
      [
        isAtMost(last.distanceM, Math.max(...longestRunsM.slice(-LONGEST_RUN_WINDOW_WEEKS))),
        'the final run exceeds the longest run of weeks 4 to 7',
      ],
    ];
  }
  const requiredPeakM =
    readiness === 'ready' ? READY_PEAK_M[goal] : RUN_WALK_PEAK_RATIO * GOAL_DISTANCE_M[goal];
  const lastHardDayIndex = workouts.filter(isHardWorkout).at(-1)?.dayIndex ?? -Infinity;
  return [
    [raceCount === 1 && last.isRace && last.type === 'long', 'the race is not the last workout'],
    [last.distanceM === GOAL_DISTANCE_M[goal], 'the race distance differs from the goal'],
    [profile.raceDate === null || last.date === profile.raceDate, 'the race is not on raceDate'],
    [
      last.dayIndex - lastHardDayIndex >= MIN_DAYS_FROM_HARD_TO_RACE,
      'the race is under 3 days after a hard workout',
    ],
    [Math.max(...longestRunsM) >= requiredPeakM, 'the longest run does not support the readiness'],
  ];
}
