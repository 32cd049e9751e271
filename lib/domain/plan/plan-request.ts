import { findProfileViolations } from '@/lib/domain/profile-rules';
import type { CalendarDate } from '@/types/primitives';
import { type TrainingProfile, trainingProfileSchema } from '@/types/profile';

import { isRaceDateTooClose } from './schedule';

/** Compares only the answers that shape a plan. */
export function haveSameTrainingAnswers(a: TrainingProfile, b: TrainingProfile): boolean {
  const serialize = (profile: TrainingProfile): string =>
    JSON.stringify(trainingProfileSchema.parse(profile));
  return serialize(a) === serialize(b);
}

/** Why no plan for `profile` can start on or after `earliestDate`; empty when one can. */
export function findPlanRequestViolations(
  profile: TrainingProfile,
  earliestDate: CalendarDate,
): string[] {
  const violations = findProfileViolations(profile);
  return isRaceDateTooClose(profile.raceDate, earliestDate)
    ? [...violations, `raceDate must be at least 55 days after ${earliestDate}`]
    : violations;
}
