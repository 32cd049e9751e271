import { WEEKDAYS_FROM_MONDAY } from '@/lib/domain/calendar';
import type { Readiness } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import { goalSchema, PROFILE_LIMITS, type TrainingProfile } from '@/types/profile';

import { expandOutline } from './expand-outline';
import { isReadinessHigher } from './readiness';
import { createTemplateOutline } from './template-outline';
import { getWeekdayGap } from './training-days';

type ProfileChange =
  | { kind: 'minutes'; answers: Pick<TrainingProfile, 'sessionMinutes'> }
  | {
      kind: 'day';
      weekday: number;
      answers: Pick<TrainingProfile, 'daysPerWeek' | 'preferredDays'>;
    }
  | { kind: 'goal'; answers: Pick<TrainingProfile, 'goal'> };

/** A change to the quiz answers, and the readiness that it leads to. */
export type ReadinessFix = ProfileChange & { readiness: Readiness };

const MINUTES_STEP = 5;

/** Adds the free day that is furthest from the current training days. */
function listDayChanges({ daysPerWeek, preferredDays }: TrainingProfile): ProfileChange[] {
  if (daysPerWeek === PROFILE_LIMITS.daysPerWeek.max) return [];
  const weekday = WEEKDAYS_FROM_MONDAY.reduce((best, day) =>
    getWeekdayGap(day, preferredDays) > getWeekdayGap(best, preferredDays) ? day : best,
  );
  const answers = { daysPerWeek: daysPerWeek + 1, preferredDays: [...preferredDays, weekday] };
  return [{ kind: 'day', weekday, answers }];
}

function listGoalChanges(profile: TrainingProfile): ProfileChange[] {
  const shorterGoals = goalSchema.options.slice(0, goalSchema.options.indexOf(profile.goal));
  return shorterGoals.reverse().map((goal) => ({ kind: 'goal', answers: { goal } }));
}

/** The first of more minutes, another day and a shorter goal that raises the readiness. */
export function findReadinessFix(
  profile: TrainingProfile,
  startDate: CalendarDate,
  currentReadiness: Readiness,
): ReadinessFix | null {
  if (currentReadiness === 'ready') return null;
  const evaluateChange = (change: ProfileChange): ReadinessFix => {
    const changed = { ...profile, ...change.answers };
    const request = { profile: changed, startDate, planId: 'preview' };
    return {
      ...change,
      readiness: expandOutline(createTemplateOutline(changed), request).readiness,
    };
  };
  const evaluateMinutes = (sessionMinutes: number): ReadinessFix =>
    evaluateChange({ kind: 'minutes', answers: { sessionMinutes } });

  const maxMinutes = PROFILE_LIMITS.sessionMinutes.max;
  const longestFix = evaluateMinutes(maxMinutes);
  if (isReadinessHigher(longestFix.readiness, currentReadiness)) {
    // Offers the fewest minutes that do as well as the maximum.
    const firstMinutes = (Math.floor(profile.sessionMinutes / MINUTES_STEP) + 1) * MINUTES_STEP;
    for (let minutes = firstMinutes; minutes < maxMinutes; minutes += MINUTES_STEP) {
      const fix = evaluateMinutes(minutes);
      if (!isReadinessHigher(longestFix.readiness, fix.readiness)) return fix;
    }
    return longestFix;
  }
  return (
    [...listDayChanges(profile), ...listGoalChanges(profile)]
      .map(evaluateChange)
      .find(({ readiness }) => isReadinessHigher(readiness, currentReadiness)) ?? null
  );
}
