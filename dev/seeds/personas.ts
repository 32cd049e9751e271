import type { TrainingProfile } from '@/types/profile';

import type { Persona } from '../test-logins';

export interface RunnerHistory {
  displayName: string;
  profile: Omit<TrainingProfile, 'preferredDays' | 'daysPerWeek'>;
  /** Training days, counted from today's weekday. 0 makes today one of them. */
  trainingDayOffsets: number[];
  planAgeDays: number;
  /** How far the runs go back. Those before the plan are free runs. */
  historyDays: number;
  isPremium: boolean;
}

const UNANSWERED = { sex: null, injuries: [], injuryNotes: '', recentRace: null, raceDate: null };

export const RUNNER_HISTORIES: Record<Exclude<Persona, 'new'>, RunnerHistory> = {
  free: {
    displayName: 'Rafael',
    profile: {
      ...UNANSWERED,
      level: 'from5to10k',
      goal: '10k',
      sessionMinutes: 60,
      age: 34,
      weightKg: 70,
      heightCm: 174,
      longestRecentRunM: 7000,
    },
    trainingDayOffsets: [0, 2, 5],
    planAgeDays: 16,
    historyDays: 16,
    isPremium: false,
  },
  premium: {
    displayName: 'Marina',
    profile: {
      ...UNANSWERED,
      level: 'over10k',
      goal: 'half',
      sessionMinutes: 90,
      age: 31,
      weightKg: 62,
      heightCm: 167,
      longestRecentRunM: 14_000,
      recentRace: { distance: '10k', timeS: 3090 },
    },
    trainingDayOffsets: [0, 2, 4, 5],
    planAgeDays: 37,
    historyDays: 56,
    isPremium: true,
  },
};
