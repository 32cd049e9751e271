import { formatKm } from '@/lib/domain/format';
import { isEffortBased, isWalkOnly } from '@/lib/domain/plan/effort';
import { getStepDurationS, getTotalDistanceM, isWalk } from '@/lib/domain/plan/segments';
import type { WorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Phase, Segment, Workout } from '@/types/plan';

import { t } from './i18n';
import type { workoutText } from './strings/workout-text';

const MAX_DISTANCE_SHOWN_IN_METERS = 1000;
const MAX_SHORT_INTERVAL_S = 150;
const MAX_SHORT_SURGE_S = 60;

/** `400` is `400 m`, `5000` is `5 km` and `21097` is `21,1 km`. */
export function describeDistance(distanceM: number): string {
  return distanceM < MAX_DISTANCE_SHOWN_IN_METERS
    ? t('workoutText.amounts.meters', { value: Math.round(distanceM) })
    : t('workoutText.amounts.km', { value: formatKm(distanceM, 1).replace(/,0$/, '') });
}

/** To the nearest minute: `35 min`, `1 h 5 min`, `2 h`. */
export function describeMinutes(durationS: number): string {
  const totalMinutes = Math.round(durationS / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('workoutText.amounts.minutes', { value: minutes });
  return minutes === 0
    ? t('workoutText.amounts.hours', { hours })
    : t('workoutText.amounts.hoursAndMinutes', { hours, minutes });
}

/** The size of one repeat: `400 m`, `90 s`, `10 min`. */
export function describeStepAmount({
  distanceM,
  durationS,
}: Pick<Segment, 'distanceM' | 'durationS'>): string {
  if (durationS === null) return describeDistance(distanceM ?? 0);
  const seconds = durationS % 60;
  if (seconds === 0) return describeMinutes(durationS);
  return durationS < 120
    ? t('workoutText.amounts.seconds', { value: durationS })
    : t('workoutText.amounts.minutesAndSeconds', { minutes: Math.floor(durationS / 60), seconds });
}

export function getStepName(
  segment: Pick<Segment, 'kind' | 'paceMinSec'>,
  category: WorkoutCategory,
): string {
  if (segment.kind === 'warmup' || segment.kind === 'cooldown') {
    return t(`workoutText.steps.${segment.kind}`);
  }
  if (isWalk(segment)) return t('workoutText.steps.walk');
  return t(`workoutText.steps.${segment.kind === 'recovery' ? 'jog' : category}`);
}

export function getPhaseName(phase: Phase): string {
  return t(`workoutText.phases.${phase}`);
}

function findMainSegment({ segments }: Workout): Segment | undefined {
  return segments.find(({ kind }) => kind === 'run');
}

function hasWalkBreaks({ segments }: Workout): boolean {
  return segments.some(({ kind }) => kind === 'recovery');
}

export function getWorkoutTitle(workout: Workout): string {
  const main = findMainSegment(workout);
  if (!main) return t(`common.workoutCategories.${workout.type}`);
  if (workout.isRace) {
    const distanceM = workout.targetDistanceM ?? getTotalDistanceM(workout.segments);
    return t('workoutText.titles.race', { distance: describeDistance(distanceM) });
  }
  const amount = describeStepAmount(main);
  const repeats = t('workoutText.titles.repeats', { repeatCount: main.repeat, amount });
  if (workout.type === 'fartlek') return t('workoutText.titles.fartlek', { repeats });
  if (workout.type === 'intervals') {
    if (workout.paceZone === 'race') return t('workoutText.titles.racePace', { repeats });
    return workout.paceZone === 'threshold'
      ? t('workoutText.titles.threshold', { repeats })
      : repeats;
  }
  if (!isEffortBased(workout)) return t(`common.workoutCategories.${workout.type}`);
  if (isWalkOnly(workout)) return t('workoutText.titles.walk');
  return hasWalkBreaks(workout)
    ? t('workoutText.titles.runWalk')
    : t('workoutText.titles.continuous', { amount });
}

function getPurposeKey(workout: Workout): keyof typeof workoutText.purposes {
  const main = findMainSegment(workout);
  if (!main) return 'rest';
  if (workout.isRace) return isEffortBased(workout) ? 'runWalkRace' : 'race';
  if (workout.paceZone === 'race') return 'racePace';
  if (workout.type === 'intervals') {
    if (workout.paceZone === 'threshold') return 'threshold';
    return getStepDurationS(main) <= MAX_SHORT_INTERVAL_S ? 'shortIntervals' : 'longIntervals';
  }
  if (workout.type === 'fartlek') {
    if (workout.paceZone === 'threshold') return 'thresholdFartlek';
    return getStepDurationS(main) <= MAX_SHORT_SURGE_S ? 'shortFartlek' : 'longFartlek';
  }
  if (!isEffortBased(workout)) return workout.type;
  if (isWalkOnly(workout)) return 'walk';
  return hasWalkBreaks(workout) ? 'runWalk' : 'continuous';
}

/** One sentence that says what the workout is for. */
export function getWorkoutPurpose(workout: Workout): string {
  return t(`workoutText.purposes.${getPurposeKey(workout)}`);
}
