import { useDevSettings } from '@/dev/settings';
import { createIntensityStep, createRatedRunPair, createSchedule } from '@/tests/support/schedule';
import { createEntitlement } from '@/tests/support/premium';
import { USER_ID } from '@/tests/support/records';
import { openTestAccount, registerCleanup } from '@/tests/support/services';

import { adaptPlan, startAdaptation, undoAdjustment } from './adaptation-actions';
import { closeRecords, getRecords, openRecords, saveRecord } from './record-store';

const STRAINED_RUNS = createRatedRunPair({ rpe: 9 });
const STEP_ID = 'intensity-run-2027-01-12';

function openAccount(records = {}) {
  return openTestAccount({
    records: createSchedule({ entitlement: createEntitlement(), run: STRAINED_RUNS, ...records }),
  });
}

function getFactor(workoutId = 'intervals-1') {
  return getRecords().workout.get(workoutId).intensityFactor;
}

test('saving the second strained run lowers a Premium plan to its end', async () => {
  await openAccount({ run: [STRAINED_RUNS[0]] });
  registerCleanup(startAdaptation());
  await saveRecord('run', STRAINED_RUNS[1].id, STRAINED_RUNS[1]);
  await jest.advanceTimersByTimeAsync(0);
  expect([getFactor('intervals-1'), getFactor('intervals-8')]).toEqual([0.95, 0.95]);
});

test.each([
  ['a free runner', undefined],
  [
    'an expired subscription',
    createEntitlement({ expiresAt: '2027-01-12T09:00:00.000Z', willRenew: false }),
  ],
])('the plan of %s is not changed', async (_, entitlement) => {
  await openAccount({ entitlement });
  await adaptPlan();
  expect(getFactor()).toBe(1);
});

test('a restart does not repeat the step', async () => {
  await openAccount();
  await adaptPlan();
  await closeRecords();
  await openRecords(USER_ID);
  await adaptPlan();
  expect(getFactor()).toBe(0.95);
});

test('a step is not taken again after its undo', async () => {
  await openAccount();
  await adaptPlan();
  await undoAdjustment(STEP_ID);
  await adaptPlan();
  expect(getFactor()).toBe(1);
});

test('an undo survives the same step arriving from another phone', async () => {
  await openAccount();
  await adaptPlan();
  const step = getRecords().adjustment.get(STEP_ID);
  await undoAdjustment(STEP_ID);
  await saveRecord('adjustment', STEP_ID, { ...step, createdAt: '2027-01-12T12:00:00.000Z' });
  await adaptPlan();
  expect(getFactor()).toBe(1);
});

test('a workout that another phone moved without the step receives it', async () => {
  await openAccount({
    run: [],
    adjustment: createIntensityStep(),
    workouts: { 'intervals-1': { date: '2027-01-15' } },
  });
  await adaptPlan();
  expect(getRecords().workout.get('intervals-1')).toMatchObject({
    date: '2027-01-15',
    intensityFactor: 0.95,
  });
});

test('a step that could not be stored is taken at the next attempt', async () => {
  await openAccount();
  useDevSettings.setState({ isStorageFull: true });
  await expect(adaptPlan()).rejects.toThrow();
  useDevSettings.setState({ isStorageFull: false });
  await adaptPlan();
  expect(getFactor()).toBe(0.95);
});
