import { create } from 'zustand';

import { isRaceDateTooClose } from '@/lib/domain/plan/schedule';
import { EMPTY_ANSWERS, toQuizAnswers } from '@/lib/domain/quiz/answers';
import { applyRecentRuns } from '@/lib/domain/quiz/recent-runs';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import type { Instant } from '@/types/primitives';
import type { Goal } from '@/types/profile';
import type { QuizAnswers } from '@/types/quiz';
import { SINGLETON_ID } from '@/types/records';

import { getToday } from './device-store';
import { selectProfile } from './record-selectors';
import { getRecords, getUserId } from './record-store';
import { useSessionStore } from './session-store';

export const useQuizStore = create<{ answers: QuizAnswers }>(() => ({ answers: EMPTY_ANSWERS }));

function createInitialAnswers(): QuizAnswers {
  const profile = selectProfile(getRecords());
  const displayName =
    getRecords().user.get(SINGLETON_ID)?.displayName ??
    useSessionStore.getState().providerName ??
    '';
  if (!profile) return { ...EMPTY_ANSWERS, displayName };
  const raceDate = isRaceDateTooClose(profile.raceDate, getToday()) ? null : profile.raceDate;
  const currentProfile = applyRecentRuns(profile, getRecords().run.values(), getToday());
  return { ...toQuizAnswers(currentProfile, displayName), raceDate };
}

function getProfileUpdatedAt(): Instant | null {
  return selectProfile(getRecords())?.updatedAt ?? null;
}

function setAnswers(answers: QuizAnswers, nextGoal: Goal | undefined): void {
  useQuizStore.setState({ answers: { ...answers, goal: nextGoal ?? answers.goal } });
}

/** Starts from the saved draft, unless the profile changed after it. `nextGoal` presets the goal. */
export async function loadQuiz(nextGoal: Goal | undefined): Promise<void> {
  // Set first, so that a failed read cannot leave another account's answers in the store.
  setAnswers(createInitialAnswers(), nextGoal);
  const draft = await savedQuizDraft.read(getUserId());
  if (draft?.profileUpdatedAt === getProfileUpdatedAt()) setAnswers(draft, nextGoal);
}

export function updateAnswers(changes: Partial<QuizAnswers>): Promise<void> {
  const answers = { ...useQuizStore.getState().answers, ...changes };
  useQuizStore.setState({ answers });
  return savedQuizDraft.write(getUserId(), { ...answers, profileUpdatedAt: getProfileUpdatedAt() });
}
