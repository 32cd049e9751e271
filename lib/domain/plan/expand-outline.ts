import { addDays, DAYS_PER_WEEK, getWeekday } from '@/lib/domain/calendar';
import type { PlanOutline, Readiness, WeekOutline, Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import type { TrainingProfile } from '@/types/profile';

import { isEffortBased } from './effort';
import { createPlanContext, type PlanContext, type PlannedWorkout } from './plan-context';
import { RACE_WEEK } from './plan-limits';
import { createRaceWeek } from './race-week';
import { assessReadiness, isReadinessHigher } from './readiness';
import { getTotalDistanceM, getTotalDurationS, isHardWorkout } from './segments';
import { countDaysAfter } from './training-days';
import { createTrainingWeek } from './training-week';
import { getFirstWeekTargets, getNextWeekTargets } from './week-targets';

export interface ExpansionRequest {
  profile: TrainingProfile;
  /** With a race date, 55 days before it. */
  startDate: CalendarDate;
  planId: string;
}

interface ExpandedWeeks {
  weeks: PlannedWorkout[][];
  readiness: Readiness;
}

const MAX_GROWTH = { volumeGrowthPercent: 10, longRunGrowthPercent: 10 };

function expandWeeks(
  context: PlanContext,
  weekOutlines: readonly WeekOutline[],
  weekdays: readonly number[],
  isVolumeMaximized: boolean,
): ExpandedWeeks {
  const weeks: PlannedWorkout[][] = [];
  let readiness: Readiness = 'notReady';
  for (const outline of weekOutlines) {
    const request = { week: weeks.length + 1, outline, weekdays, isVolumeMaximized };
    if (request.week === RACE_WEEK) {
      readiness = assessReadiness(context, weeks);
      weeks.push(createRaceWeek(context, request, weeks, readiness));
    } else {
      const targets =
        request.week === 1
          ? getFirstWeekTargets(context)
          : getNextWeekTargets(context, weeks, outline);
      weeks.push(createTrainingWeek(context, request, targets));
    }
  }
  return { weeks, readiness };
}

/** Gives up the outline's growth rates and round distances only when that raises the readiness. */
function expandForReadiness(
  context: PlanContext,
  weekOutlines: readonly WeekOutline[],
  weekdays: readonly number[],
): ExpandedWeeks {
  const asOutlined = expandWeeks(context, weekOutlines, weekdays, context.isRunWalk);
  if (asOutlined.readiness === 'ready') return asOutlined;
  const steepOutlines = weekOutlines.map((outline) => ({ ...outline, ...MAX_GROWTH }));
  const steepest = expandWeeks(context, steepOutlines, weekdays, true);
  return isReadinessHigher(steepest.readiness, asOutlined.readiness) ? steepest : asOutlined;
}

function getTargets(planned: PlannedWorkout): Pick<Workout, 'targetDistanceM' | 'targetDurationS'> {
  const isTimed = !planned.isRace && (isHardWorkout(planned) || isEffortBased(planned));
  return {
    targetDistanceM: isTimed ? null : Math.round(getTotalDistanceM(planned.segments)),
    targetDurationS: isTimed ? Math.round(getTotalDurationS(planned.segments)) : null,
  };
}

/**
 * Turns an outline into dated workouts. The outline proposes growth and hard workouts; whatever
 * would break a limit is reduced or dropped, so every schema-valid outline gives a safe plan.
 */
export function expandOutline(
  outline: PlanOutline,
  { profile, startDate, planId }: ExpansionRequest,
): { workouts: Workout[]; readiness: Readiness } {
  const startWeekday = getWeekday(startDate);
  const getDayIndex = (weekday: number): number => countDaysAfter(startWeekday, weekday);
  const weekdays = [...profile.preferredDays].sort((a, b) => getDayIndex(a) - getDayIndex(b));
  const context = createPlanContext(profile);
  const { weeks, readiness } = expandForReadiness(context, outline.weeks, weekdays);

  const workouts = weeks.flatMap((plannedWorkouts, weekIndex) =>
    [...plannedWorkouts]
      .sort((a, b) => getDayIndex(a.weekday) - getDayIndex(b.weekday))
      .map((planned, index): Workout => ({
        id: `${planId}-w${weekIndex + 1}-${index + 1}`,
        planId,
        week: weekIndex + 1,
        date: addDays(startDate, weekIndex * DAYS_PER_WEEK + getDayIndex(planned.weekday)),
        type: planned.type,
        segments: planned.segments,
        ...getTargets(planned),
        status: 'planned',
        intensityFactor: 1,
        skipReason: null,
        isRace: planned.isRace,
        paceZone: planned.paceZone,
      })),
  );
  return { workouts, readiness };
}
