import { createDraft, createDraftRecords } from '@/tests/support/plans';
import { createProfile, createRun } from '@/tests/support/records';
import { openTestAccount } from '@/tests/support/services';

import { acceptDraftPlan, discardDraftPlan, saveTemplateDraft } from './draft-plan';
import { selectActivePlan, selectPlanWorkouts } from './record-selectors';
import { getRecords } from './record-store';

/** An account on 12 January with a draft, and a plan that is active since `activeStartDate`. */
function openAccountWithActivePlan(activeStartDate) {
  const draft = createDraft({}, { startDate: '2027-01-12' });
  const active = createDraft({}, { planId: 'old', startDate: activeStartDate });
  return openTestAccount({
    records: {
      profile: createProfile(),
      plan: [draft.plan, { ...active.plan, status: 'active' }],
      workout: [...draft.workouts, ...active.workouts],
      run: [createRun({ workoutId: active.workouts[0].id })],
    },
  });
}

describe('acceptDraftPlan', () => {
  test.each([
    ['in progress', '2027-01-04', 'abandoned'],
    ['that has ended', '2026-11-02', 'completed'],
  ])('closes a plan %s', async (_, startDate, status) => {
    await openAccountWithActivePlan(startDate);
    await acceptDraftPlan();
    expect(getRecords().plan.get('old').status).toBe(status);
  });

  test('keeps the runs of the previous plan', async () => {
    await openAccountWithActivePlan('2027-01-04');
    await acceptDraftPlan();
    expect(getRecords().run.size).toBe(1);
  });

  test('moves a draft from an earlier day to today', async () => {
    await openTestAccount({
      records: createDraftRecords(createDraft({}, { startDate: '2027-01-06' })),
    });
    await acceptDraftPlan();
    const plan = selectActivePlan(getRecords());
    const [firstWorkout] = selectPlanWorkouts(getRecords(), plan.id);
    expect([plan.startDate, firstWorkout.date]).toEqual(['2027-01-12', '2027-01-12']);
  });

  test('rejects a draft whose race date no longer fits', async () => {
    await openTestAccount({ records: createDraftRecords(createDraft({ raceDate: '2027-03-07' })) });
    await expect(acceptDraftPlan()).rejects.toThrow('starts today or later');
  });
});

test('a new draft replaces the previous one and its workouts', async () => {
  await openTestAccount({ records: createDraftRecords(createDraft()) });
  await saveTemplateDraft();
  expect([getRecords().plan.size, getRecords().workout.size]).toEqual([1, 24]);
});

test('discarding the draft leaves only the active plan', async () => {
  await openAccountWithActivePlan('2027-01-04');
  await discardDraftPlan();
  expect([...getRecords().plan.keys()]).toEqual(['old']);
});
