import { createProfile } from '@/tests/support/records';
import { openTestAccount } from '@/tests/support/services';

import { updateTrainingProfile } from './draft-plan';
import { loadQuiz, updateAnswers, useQuizStore } from './quiz-store';

async function loadAnswers() {
  await loadQuiz(undefined);
  return useQuizStore.getState().answers;
}

function openProfile(answers) {
  return openTestAccount({ records: { profile: createProfile(answers) } });
}

test('keeps a race date that a plan can still reach', async () => {
  await openProfile({ raceDate: '2027-03-08' });
  expect((await loadAnswers()).raceDate).toBe('2027-03-08');
});

test('drops a race date that is too close', async () => {
  await openProfile({ raceDate: '2027-03-07' });
  expect((await loadAnswers()).raceDate).toBeNull();
});

test('resumes the unfinished answers of an unchanged profile', async () => {
  await openProfile();
  await loadAnswers();
  await updateAnswers({ sessionMinutes: 90 });
  expect((await loadAnswers()).sessionMinutes).toBe(90);
});

test('prefers a profile that changed after the unfinished answers', async () => {
  await openProfile();
  await loadAnswers();
  await updateAnswers({ sessionMinutes: 90 });
  await updateTrainingProfile({ injuries: ['knee'] });
  expect((await loadAnswers()).injuries).toEqual(['knee']);
});
