import type { BodyArea, TrainingProfile } from '@/types/profile';

const HIGH_BMI = 30;
/** The shortest possible first long run is within 10% of this distance. */
const MIN_CONTINUOUS_RUN_M = 2200;

const PACE_RELATED_INJURIES: readonly BodyArea[] = ['achilles', 'calf', 'plantarFascia'];
const PACE_RELATED_NOTES = /aquiles|panturrilha|fasci/i;
const DOCTOR_REFERRAL_INJURIES: readonly BodyArea[] = ['chest', 'shin'];
const DOCTOR_REFERRAL_NOTES = /\bpeito(?! do p[eé])|cora[cç][aã]o|card[ií]a|fratura|canel/i;
const NO_INJURY_NOTES =
  /^((n[aã]o|nada|nenhuma?|nunca|sem)( (tenho|tive|sinto|nada|nenhuma?|d[oó]i|dor(es)?|les([aã]o|[oõ]es)))*)?[\s.!-]*$/i;

type InjuryAnswers = Pick<TrainingProfile, 'injuries' | 'injuryNotes'>;

/** Free text counts as an injury, unless it only says that there is none. */
export function hasInjury({ injuries, injuryNotes }: InjuryAnswers): boolean {
  return injuries.length > 0 || !NO_INJURY_NOTES.test(injuryNotes.trim());
}

/** These injuries follow speed rather than volume. */
export function hasPaceRelatedInjury({ injuries, injuryNotes }: InjuryAnswers): boolean {
  return (
    injuries.some((area) => PACE_RELATED_INJURIES.includes(area)) ||
    PACE_RELATED_NOTES.test(injuryNotes)
  );
}

/** Chest pain, and shin pain, which can come from the bone. */
export function needsDoctorReferral({ injuries, injuryNotes }: InjuryAnswers): boolean {
  return (
    injuries.some((area) => DOCTOR_REFERRAL_INJURIES.includes(area)) ||
    DOCTOR_REFERRAL_NOTES.test(injuryNotes)
  );
}

export function hasHighBmi({ weightKg, heightCm }: TrainingProfile): boolean {
  return weightKg / (heightCm / 100) ** 2 >= HIGH_BMI;
}

/** Novices with a BMI of 30 or more are injured more often when they run far in week 1. */
export function isHighBmiNovice(profile: TrainingProfile): boolean {
  return (profile.level === 'never' || profile.level === 'under5k') && hasHighBmi(profile);
}

/** A shorter week 1, and no hard workout before week 3. */
export function needsCautiousStart(profile: TrainingProfile): boolean {
  return hasInjury(profile) || isHighBmiNovice(profile);
}

/** True for someone who never runs, or whose longest recent run is too short to build on. */
export function needsRunWalk({ level, longestRecentRunM }: TrainingProfile): boolean {
  return level === 'never' || (longestRecentRunM ?? Infinity) < MIN_CONTINUOUS_RUN_M;
}
