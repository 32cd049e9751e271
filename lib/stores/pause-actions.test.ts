import { createSchedule } from '@/tests/support/schedule';
import { openTestAccount } from '@/tests/support/services';

import { pausePlan, resumePlan } from './pause-actions';
import { getRecords } from './record-store';

const EIGHT_DAY_TRIP = { reason: 'travel', startDate: '2027-01-12', endDate: '2027-01-19' };

function getWorkout(id) {
  return getRecords().workout.get(id);
}

function getSkippedIds() {
  return [...getRecords().workout.values()]
    .filter(({ status }) => status === 'skipped')
    .map(({ id }) => id);
}

test('a pause skips its workouts with its reason', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan(EIGHT_DAY_TRIP);
  expect(getWorkout('long-1')).toMatchObject({ status: 'skipped', skipReason: 'Pausa por viagem' });
});

test('the first workout after a long pause is an easy run at half the volume', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan(EIGHT_DAY_TRIP);
  expect(getWorkout('intervals-2')).toMatchObject({ type: 'easy', targetDistanceM: 3000 });
});

test('the first workout after a pause of 28 days has slower paces', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan({ reason: 'illness', startDate: '2027-01-12', endDate: '2027-02-08' });
  // The plan was generated with 420–460 s/km.
  expect(getWorkout('easy-5').segments[0]).toMatchObject({ paceMinSec: 449, paceMaxSec: 492 });
});

test('cancelling a pause on its first day restores every workout', async () => {
  const records = createSchedule();
  await openTestAccount({ records });
  await pausePlan(EIGHT_DAY_TRIP);
  await resumePlan();
  expect([...getRecords().workout.values()]).toEqual(records.workout);
});

test('resuming early keeps only the elapsed days skipped', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan(EIGHT_DAY_TRIP);
  jest.setSystemTime(new Date('2027-01-15T10:00:00Z'));
  await resumePlan();
  expect(getSkippedIds()).toEqual(['easy-1', 'intervals-1']);
});

test('resuming after 3 days drops the reduced return', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan(EIGHT_DAY_TRIP);
  jest.setSystemTime(new Date('2027-01-15T10:00:00Z'));
  await resumePlan();
  expect(getWorkout('intervals-2')).toMatchObject({ type: 'intervals', targetDistanceM: 6000 });
});

test('a second pause replaces the open one', async () => {
  await openTestAccount({ records: createSchedule() });
  await pausePlan(EIGHT_DAY_TRIP);
  await pausePlan({ reason: 'illness', startDate: '2027-01-14', endDate: '2027-01-15' });
  expect(getSkippedIds()).toEqual(['intervals-1']);
});

test('cancelling a pause keeps a workout that the runner had skipped', async () => {
  const workouts = { 'long-1': { status: 'skipped', skipReason: 'Clima' } };
  await openTestAccount({ records: createSchedule({ workouts }) });
  await pausePlan(EIGHT_DAY_TRIP);
  await resumePlan();
  expect(getSkippedIds()).toEqual(['long-1']);
});
