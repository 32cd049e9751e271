import type { BodyArea, TrainingProfile } from '@/types/profile';

import { MIN_WORKOUT_DISTANCE_M } from './workout-sizes';

const HIGH_BMI = 30;
const PACE_RELATED_INJURIES: readonly BodyArea[] = ['achilles', 'calf', 'plantarFascia'];
const DOCTOR_REFERRAL_INJURIES: readonly BodyArea[] = ['chest', 'shin'];
const NO_INJURY_NOTES =
  /^((n[aã]o( tenho| tive)?|nada|nenhuma?|sem)( (les[aã]o|les[oõ]es|dor|dores))?)?[\s.!-]*$/i;

type InjuryAnswers = Pick<TrainingProfile, 'injuries' | 'injuryNotes'>;

/** Free text counts as an injury, unless it only says that there is none. */
export function hasInjury({ injuries, injuryNotes }: InjuryAnswers): boolean {
  return injuries.length > 0 || !NO_INJURY_NOTES.test(injuryNotes.trim());
}

/** These injuries follow speed rather than volume. */
export function hasPaceRelatedInjury({ injuries }: InjuryAnswers): boolean {
  return injuries.some((area) => PACE_RELATED_INJURIES.includes(area));
}

/** Chest pain, and shin pain, which can come from the bone. */
export function needsDoctorReferral({ injuries }: InjuryAnswers): boolean {
  return injuries.some((area) => DOCTOR_REFERRAL_INJURIES.includes(area));
}

export function hasHighBmi({ weightKg, heightCm }: TrainingProfile): boolean {
  return weightKg / (heightCm / 100) ** 2 >= HIGH_BMI;
}

/** Novices with a BMI of 30 or more are injured more often when they run far in week 1. */
export function isHighBmiNovice(profile: TrainingProfile): boolean {
  return (profile.level === 'never' || profile.level === 'under5k') && hasHighBmi(profile);
}

/** True for someone who never runs, or who has not lately run as far as the shortest workout. */
export function needsRunWalk({ level, longestRecentRunM }: TrainingProfile): boolean {
  return level === 'never' || (longestRecentRunM ?? Infinity) < MIN_WORKOUT_DISTANCE_M;
}
