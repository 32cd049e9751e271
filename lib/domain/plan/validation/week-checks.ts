import { sumBy } from '@/lib/domain/math';

import { isWalkOnly } from '../effort';
import { needsRunWalk } from '../health-conditions';
import {
  EARLY_TAPER_RATIOS,
  getMaxHardWorkoutCount,
  getMaxLongRunShare,
  hasLongRun,
  isEarlyTaperWeek,
  LONGEST_RUN_WINDOW_WEEKS,
  MAX_GROWTH_RATIO,
  MAX_HARD_TIME_SHARE,
  MAX_RUN_WALK_DAYS,
  MAX_TAPER_RATIO,
  RACE_WEEK,
  RECOVERY_WEEK,
  RECOVERY_WEEK_RATIOS,
} from '../plan-limits';
import { getTotalDurationS, isHardWorkout } from '../segments';
import { type Check, isAtMost, type MeasuredPlan, type MeasuredWeek } from './measured-plan';

function checkComposition({ profile }: MeasuredPlan, week: MeasuredWeek): Check[] {
  const { workouts } = week;
  const hardWorkouts = workouts.filter(isHardWorkout);
  const hardTimeS = sumBy(hardWorkouts, ({ segments }) =>
    getTotalDurationS(segments.filter(({ kind }) => kind === 'run')),
  );
  const longRunCount = workouts.filter(({ type }) => type === 'long').length;
  const runCount = workouts.filter((workout) => !isWalkOnly(workout)).length;
  return [
    [workouts.length === profile.daysPerWeek, 'workout count differs from daysPerWeek'],
    [
      longRunCount === (hasLongRun(profile, week.week) ? 1 : 0),
      'has the wrong number of long runs',
    ],
    [
      hardWorkouts.length <= getMaxHardWorkoutCount(profile, week.week),
      'has too many hard workouts',
    ],
    [
      isAtMost(hardTimeS, MAX_HARD_TIME_SHARE * week.durationS),
      'hard running exceeds 20% of the training time',
    ],
    [!needsRunWalk(profile) || runCount <= MAX_RUN_WALK_DAYS, 'has more than 3 run/walk days'],
  ];
}

function checkLongRun(plan: MeasuredPlan, week: MeasuredWeek): Check[] {
  if (week.week === RACE_WEEK) {
    const peakVolumeM = Math.max(...plan.weeks.slice(0, -1).map(({ volumeM }) => volumeM));
    return [
      [
        isAtMost(week.volumeM - week.longRunM, MAX_TAPER_RATIO * peakVolumeM),
        'volume before the long run exceeds 60% of the peak week',
      ],
    ];
  }
  return [
    [
      week.longRunM === 0 || isAtMost(week.longestM, week.longRunM),
      'the long run is not the longest workout',
    ],
    [
      isAtMost(week.longRunM, getMaxLongRunShare(plan.profile) * week.volumeM),
      'the long run exceeds its share of the volume',
    ],
  ];
}

function checkReduction(
  week: MeasuredWeek,
  previous: MeasuredWeek,
  ratios: { volume: number; longRun: number },
): Check[] {
  return [
    [isAtMost(week.volumeM, ratios.volume * previous.volumeM), 'volume is not reduced enough'],
    [
      isAtMost(week.longRunM, ratios.longRun * previous.longRunM),
      'the long run is not reduced enough',
    ],
  ];
}

function checkProgression(plan: MeasuredPlan, week: MeasuredWeek): Check[] {
  const recentWeeks = plan.weeks.slice(0, week.week - 1).slice(-LONGEST_RUN_WINDOW_WEEKS);
  const previous = recentWeeks.at(-1);
  if (!previous) return [];
  const maxRunM = MAX_GROWTH_RATIO * Math.max(...recentWeeks.map(({ longestM }) => longestM));
  return [
    [isAtMost(week.volumeM, MAX_GROWTH_RATIO * previous.volumeM), 'volume grows more than 10%'],
    [
      week.workouts.every(({ isRace, distanceM }) => isRace || isAtMost(distanceM, maxRunM)),
      'a workout exceeds the longest of the previous 4 weeks by more than 10%',
    ],
    ...(week.week === RECOVERY_WEEK ? checkReduction(week, previous, RECOVERY_WEEK_RATIOS) : []),
    ...(isEarlyTaperWeek(plan.profile, week.week, previous.longRunM)
      ? checkReduction(week, previous, EARLY_TAPER_RATIOS)
      : []),
  ];
}

export function checkWeek(plan: MeasuredPlan, week: MeasuredWeek): Check[] {
  return [
    ...checkComposition(plan, week),
    ...checkLongRun(plan, week),
    ...checkProgression(plan, week),
  ];
}
