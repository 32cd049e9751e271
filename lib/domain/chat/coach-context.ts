import { addDays } from '@/lib/domain/calendar';
import { formatPace, formatPaceRange } from '@/lib/domain/format';
import { sumBy } from '@/lib/domain/math';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { getPlanWeek, getPlanWeekDates } from '@/lib/domain/plan/schedule';
import {
  getTargetSegments,
  getTotalDistanceM,
  getTotalDurationS,
} from '@/lib/domain/plan/segments';
import type { WorkoutProgress } from '@/lib/domain/plan/workout-status';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import type { WorkoutChange } from '@/types/adaptation';
import {
  type CoachContext,
  coachContextSchema,
  CONTEXT_LIMITS,
  type ContextWorkout,
} from '@/types/chat';
import type { CalendarDate } from '@/types/primitives';
import type { Profile } from '@/types/profile';
import type { Run } from '@/types/run';

const PAST_DAY_COUNT = 7;

function summarizeWorkout(state: PlanState, { workout, status }: WorkoutProgress): ContextWorkout {
  const isAllowed = (change: WorkoutChange): boolean =>
    checkWorkoutChange(change, state).verdict === 'allowed';
  const segments = getTargetSegments(workout);
  const mainSet = segments.find(({ kind }) => kind === 'run') ?? null;
  return {
    ...workout,
    status,
    distanceM: Math.round(getTotalDistanceM(segments)),
    durationS: Math.round(getTotalDurationS(segments)),
    mainSet,
    targetPace: mainSet && !isEffortBased(workout) ? formatPaceRange(mainSet) : null,
    canEase: isAllowed({ kind: 'ease', workoutId: workout.id }),
    safeMoveDates: getPlanWeekDates(state.plan.startDate, workout.week).filter((date) =>
      isAllowed({ kind: 'move', workoutId: workout.id, date }),
    ),
  };
}

/** The workouts from a week ago on, as many as fit, and always the plan's last one. */
function selectContextWorkouts({ progress, today }: PlanState): WorkoutProgress[] {
  const firstDate = addDays(today, -PAST_DAY_COUNT);
  const recent = progress.filter(({ workout }) => workout.date >= firstDate);
  return recent.filter(
    (_, index) => index < CONTEXT_LIMITS.workoutCount - 1 || index === recent.length - 1,
  );
}

function summarizePlan(state: PlanState): CoachContext['plan'] {
  const { plan, progress, today } = state;
  const getWeekDistanceM = (week: number): number =>
    sumBy(progress, ({ workout }) =>
      workout.week === week ? Math.round(getTotalDistanceM(workout.segments)) : 0,
    );
  return {
    ...plan,
    currentWeek: getPlanWeek(plan.startDate, today),
    weeks: plan.phases.map((phase, index) => ({ phase, distanceM: getWeekDistanceM(index + 1) })),
    workouts: selectContextWorkouts(state).map((entry) => summarizeWorkout(state, entry)),
  };
}

interface ContextSources {
  today: CalendarDate;
  profile: Profile | undefined;
  planState: PlanState | null;
  runs: Iterable<Run>;
}

/** The schema is the allowlist: parsing drops every field of a record that it does not name. */
export function createCoachContext({
  today,
  profile,
  planState,
  runs,
}: ContextSources): CoachContext {
  return coachContextSchema.parse({
    today,
    profile: profile ?? null,
    plan: planState && summarizePlan(planState),
    recentRuns: [...runs]
      .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1))
      .slice(0, CONTEXT_LIMITS.runCount)
      .map((run) => ({ ...run, pace: formatPace(run.avgPaceSecPerKm) })),
  });
}
