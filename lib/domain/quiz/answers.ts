import { formatDuration } from '@/lib/domain/format';
import { parseDecimal, parseDurationS, parseHeightCm } from '@/lib/domain/parse-input';
import { isRaceTimePlausible } from '@/lib/domain/profile-rules';
import { type Goal, type TrainingProfile, trainingProfileSchema } from '@/types/profile';
import type { QuizAnswers } from '@/types/quiz';

const ADULT_AGE = 18;

export const EMPTY_ANSWERS: QuizAnswers = {
  level: null,
  longestRunKm: '',
  recentRaceDistance: null,
  recentRaceTime: '',
  goal: null,
  raceDate: null,
  daysPerWeek: null,
  preferredDays: [],
  sessionMinutes: 45,
  displayName: '',
  age: '',
  weightKg: '',
  heightCm: '',
  sex: null,
  hasHealthConsent: false,
  hasGuardianConsent: false,
  injuries: [],
  injuryNotes: '',
};

export function needsGuardianConsent(answers: QuizAnswers): boolean {
  return (parseDecimal(answers.age) ?? ADULT_AGE) < ADULT_AGE;
}

export function hasRunningHistory(answers: QuizAnswers): boolean {
  return answers.level !== null && answers.level !== 'never';
}

export function parseLongestRunM(text: string): number | null {
  const distanceKm = parseDecimal(text);
  return distanceKm === null ? null : Math.round(distanceKm * 1000);
}

/**
 * Returns null unless the time is plausible for `distance`. `1:55` is minutes and seconds or hours
 * and minutes, and only one of the two readings can be plausible.
 */
export function parseRaceTimeS(text: string, distance: Goal): number | null {
  const durationS = parseDurationS(text);
  if (durationS === null) return null;
  return [durationS, durationS * 60].find((timeS) => isRaceTimePlausible(distance, timeS)) ?? null;
}

export function normalizeDisplayName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Throws unless `findAnswerErrors` found none. */
export function toTrainingProfile(answers: QuizAnswers): TrainingProfile {
  const raceDistance = hasRunningHistory(answers) ? answers.recentRaceDistance : null;
  return trainingProfileSchema.parse({
    ...answers,
    preferredDays: [...answers.preferredDays].sort((a, b) => a - b),
    age: parseDecimal(answers.age),
    weightKg: parseDecimal(answers.weightKg),
    heightCm: parseHeightCm(answers.heightCm),
    injuryNotes: answers.injuryNotes.trim(),
    longestRecentRunM: hasRunningHistory(answers) ? parseLongestRunM(answers.longestRunKm) : null,
    recentRace: raceDistance && {
      distance: raceDistance,
      timeS: parseRaceTimeS(answers.recentRaceTime, raceDistance),
    },
  });
}

function toFieldText(value: number): string {
  return String(value).replace('.', ',');
}

/** A stored profile passed the consent questions, so the answers start with them granted. */
export function toQuizAnswers(profile: TrainingProfile, displayName: string): QuizAnswers {
  return {
    level: profile.level,
    longestRunKm: profile.longestRecentRunM ? toFieldText(profile.longestRecentRunM / 1000) : '',
    recentRaceDistance: profile.recentRace?.distance ?? null,
    recentRaceTime: profile.recentRace ? formatDuration(profile.recentRace.timeS) : '',
    goal: profile.goal,
    raceDate: profile.raceDate,
    daysPerWeek: profile.daysPerWeek,
    preferredDays: profile.preferredDays,
    sessionMinutes: profile.sessionMinutes,
    displayName,
    age: toFieldText(profile.age),
    weightKg: toFieldText(profile.weightKg),
    heightCm: toFieldText(profile.heightCm),
    sex: profile.sex,
    hasHealthConsent: true,
    hasGuardianConsent: profile.age < ADULT_AGE,
    injuries: profile.injuries,
    injuryNotes: profile.injuryNotes,
  };
}
