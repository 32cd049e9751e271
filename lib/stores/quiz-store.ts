import { create } from 'zustand';

import { EMPTY_ANSWERS, toQuizAnswers } from '@/lib/domain/quiz/answers';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import type { Goal } from '@/types/profile';
import type { QuizAnswers } from '@/types/quiz';
import { SINGLETON_ID } from '@/types/records';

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
  return profile
    ? { ...toQuizAnswers(profile, displayName), raceDate: null }
    : { ...EMPTY_ANSWERS, displayName };
}

/** Starts from the saved draft, else from the profile. `nextGoal` preselects the goal. */
export async function loadQuiz(nextGoal: Goal | undefined): Promise<void> {
  const answers = (await savedQuizDraft.read(getUserId())) ?? createInitialAnswers();
  useQuizStore.setState({ answers: { ...answers, goal: nextGoal ?? answers.goal } });
}

export function updateAnswers(changes: Partial<QuizAnswers>): Promise<void> {
  const answers = { ...useQuizStore.getState().answers, ...changes };
  useQuizStore.setState({ answers });
  return savedQuizDraft.write(getUserId(), answers);
}
