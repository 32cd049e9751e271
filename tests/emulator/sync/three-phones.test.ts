import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { getAccountReference } from '@/backend/record-documents';
import { readRecords } from '@/backend/records';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { createTestDependencies } from '@/tests/support/emulator';
import { createProfile, createRun, createWorkout } from '@/tests/support/records';

import { createSimulatedPhone, SimulatedFault } from './simulated-phone';

const YEAR_MS = 365 * 86_400_000;
const CLOCK_OFFSETS_MS = [0, 5 * YEAR_MS, -3 * 3_600_000];
const WORKOUT_COUNT = 12;

let nowMs;
let userId;
let phones;
const dependencies = createTestDependencies({ getNowMs: () => nowMs });

beforeEach(async () => {
  nowMs = 1_800_000_000_000;
  userId = randomUUID();
  phones = [];
  for (const offsetMs of CLOCK_OFFSETS_MS) {
    phones.push(await createSimulatedPhone(dependencies, userId, offsetMs));
  }
});

async function saveRun({ app }, id) {
  await app.writeEncodedRoute(userId, id, `route-of-${id}`);
  await app.saveRecord('run', id, createRun({ id, userId }));
}

function saveWorkout({ app }, id, skipReason) {
  nowMs += 1000;
  return app.saveRecord('workout', id, createWorkout({ id, skipReason }));
}

async function syncAllPhones() {
  for (const { app } of [...phones, ...phones]) await app.syncNow();
}

async function syncWithFaults(phone, faults) {
  phone.faults = faults;
  await phone.app.syncNow().catch((error) => {
    if (!(error instanceof SimulatedFault)) throw error;
  });
  phone.faults = {};
}

const listIds = (records) => [...records].map(({ id }) => id).sort();
const getSkipReasons = (workouts) =>
  Object.fromEntries([...workouts].map(({ id, skipReason }) => [id, skipReason]));

async function listServerRoutes() {
  const { docs } = await getAccountReference(dependencies, userId).collection('routes').get();
  return docs.map((document) => document.get('encodedRoute')).sort();
}

/** Applies one step to a phone, and to `expected`: what a single always-online phone would hold. */
async function applyStep({ kind, phoneIndex, choice }, stepIndex, expected) {
  const phone = phones[phoneIndex];
  const workoutId = `workout-${choice % WORKOUT_COUNT}`;
  const runIds = listIds(phone.app.getRecords().run.values());
  nowMs += 1000;
  if (kind === 'saveRun') {
    await saveRun(phone, `run-${stepIndex}`);
    expected.runIds.add(`run-${stepIndex}`);
  } else if (kind === 'deleteRun' && runIds.length > 0) {
    await phone.app.deleteRecord('run', runIds[choice % runIds.length]);
    expected.runIds.delete(runIds[choice % runIds.length]);
  } else if (kind === 'editWorkout') {
    await saveWorkout(phone, workoutId, `edit-${stepIndex}`);
    expected.skipReasons[workoutId] = `edit-${stepIndex}`;
  } else if (kind === 'deleteWorkout') {
    await phone.app.deleteRecord('workout', workoutId);
    delete expected.skipReasons[workoutId];
  } else if (kind === 'sync') {
    await phone.app.syncNow();
  } else if (kind === 'loseResponse') {
    await syncWithFaults(phone, { lostResponse: choice % 2 ? 'syncPush' : 'syncPull' });
  } else if (kind === 'kill') {
    await syncWithFaults(phone, { writeCountUntilKill: choice % 8 });
    await phone.launch();
  }
}

const STEP_WEIGHTS = {
  saveRun: 20,
  deleteRun: 8,
  editWorkout: 42,
  deleteWorkout: 8,
  sync: 9,
  loseResponse: 8,
  kill: 5,
};

test('three phones converge after 1,000 random edits, deletions, lost responses and kills', async () => {
  const step = fc.record({
    kind: fc.oneof(
      ...Object.entries(STEP_WEIGHTS).map(([kind, weight]) => ({
        arbitrary: fc.constant(kind),
        weight,
      })),
    ),
    phoneIndex: fc.nat(phones.length - 1),
    choice: fc.nat(999),
  });
  const steps = fc.sample(step, { seed: 20270112, numRuns: 1000, unbiased: true });
  const expected = { runIds: new Set(), skipReasons: {} };

  for (const [index, nextStep] of steps.entries()) await applyStep(nextStep, index, expected);
  await syncAllPhones();

  const runIds = [...expected.runIds].sort();
  expect(runIds.length).toBeGreaterThan(100);
  for (const { app } of phones) {
    expect(listIds(app.getRecords().run.values())).toEqual(runIds);
    expect(getSkipReasons(app.getRecords().workout.values())).toEqual(expected.skipReasons);
    const states = [...app.useRecordStore.getState().envelopes.values()].map(({ state }) => state);
    expect([...new Set(states)]).toEqual(['synced']);
  }
  expect(listIds(await readRecords(dependencies, userId, 'run'))).toEqual(runIds);
  expect(await listServerRoutes()).toEqual(runIds.map((id) => `route-of-${id}`));
}, 600_000);

test('a phone whose clock is years ahead does not beat a later edit', async () => {
  await saveWorkout(phones[1], 'workout-1', 'earlier');
  await saveWorkout(phones[0], 'workout-1', 'later');
  await syncAllPhones();
  expect(phones[1].app.getRecords().workout.get('workout-1').skipReason).toBe('later');
});

test('two phones that each accept a plan end with the later one active', async () => {
  const profile = createProfile({ userId });
  const acceptedTimes = ['2027-01-12T10:00:00.000Z', '2027-01-12T11:00:00.000Z'];
  for (const [index, acceptedAt] of acceptedTimes.entries()) {
    const planId = `plan-${index}`;
    const startDate = '2027-01-12';
    const { plan } = createTemplatePlan({
      profile,
      startDate,
      planId,
      userId,
      createdAt: acceptedAt,
    });
    await phones[index].app.saveRecord('plan', planId, { ...plan, status: 'active', acceptedAt });
  }
  await syncAllPhones();
  expect(await readRecords(dependencies, userId, 'plan')).toMatchObject([
    { id: 'plan-0', status: 'abandoned' },
    { id: 'plan-1', status: 'active' },
  ]);
});

test('a run deleted on one phone loses its route on the phone that recorded it', async () => {
  await saveRun(phones[0], 'run-1');
  await syncAllPhones();
  await phones[1].app.deleteRecord('run', 'run-1');
  await syncAllPhones();
  expect(await phones[0].app.readEncodedRoute(userId, 'run-1')).toBeNull();
});

test('the phones upload their runs and routes again after the server is reset', async () => {
  await saveRun(phones[2], 'run-1');
  await syncAllPhones();
  await dependencies.firestore.recursiveDelete(getAccountReference(dependencies, userId));
  await syncAllPhones();
  expect(listIds(await readRecords(dependencies, userId, 'run'))).toEqual(['run-1']);
  expect(await listServerRoutes()).toEqual(['route-of-run-1']);
});
