import { toInstant } from '@/lib/domain/calendar';
import {
  needsGuardianConsent,
  normalizeDisplayName,
  toTrainingProfile,
} from '@/lib/domain/quiz/answers';
import { getServices } from '@/lib/services/services';
import { savedQuizDraft } from '@/lib/storage/quiz-draft';
import { trainingProfileSchema } from '@/types/profile';
import type { QuizAnswers } from '@/types/quiz';
import { type RecordChange, SINGLETON_ID } from '@/types/records';

import { selectConsent, selectProfile } from './record-selectors';
import { getRecords, getUserId, saveChanges } from './record-store';
import { recordConsent } from './settings-actions';

/** Saves valid answers. `isTrainingChanged` is false when only the name is different. */
export async function saveProfile(answers: QuizAnswers): Promise<{ isTrainingChanged: boolean }> {
  const userId = getUserId();
  const now = toInstant(getServices().clock.getNowMs());
  const records = getRecords();
  const trainingProfile = toTrainingProfile(answers);
  const savedProfile = trainingProfileSchema.safeParse(selectProfile(records)).data;
  const isTrainingChanged = JSON.stringify(trainingProfile) !== JSON.stringify(savedProfile);

  if (!selectConsent(records, 'healthData')) await recordConsent('healthData', true);
  if (needsGuardianConsent(answers) && !selectConsent(records, 'guardian')) {
    await recordConsent('guardian', true);
  }

  const user = {
    id: userId,
    authId: userId,
    displayName: normalizeDisplayName(answers.displayName),
    createdAt: records.user.get(SINGLETON_ID)?.createdAt ?? now,
    locale: 'pt-BR',
  } as const;
  const changes: RecordChange[] = [{ collection: 'user', id: SINGLETON_ID, data: user }];
  if (isTrainingChanged) {
    const profile = { ...trainingProfile, userId, updatedAt: now };
    changes.push({ collection: 'profile', id: SINGLETON_ID, data: profile });
  }
  await saveChanges(changes);
  await savedQuizDraft.remove(userId);
  return { isTrainingChanged };
}
