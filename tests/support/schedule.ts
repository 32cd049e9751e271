import { addDays } from '@/lib/domain/calendar';
import { createPlanState } from '@/lib/domain/plan-changes/plan-state';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';

import { createProfile, createRun, createSegment, createWorkout, USER_ID } from './records';

/** A Monday. */
const START_DATE = '2027-01-11';
const ACCEPTED_AT = '2027-01-11T10:00:00.000Z';

const INTERVAL_SEGMENTS = [
  createSegment({ kind: 'warmup', distanceM: 2000 }),
  createSegment({ distanceM: 400, paceMinSec: 320, paceMaxSec: 360, repeat: 5 }),
  createSegment({ kind: 'recovery', distanceM: 200, repeat: 5 }),
  createSegment({ kind: 'cooldown', distanceM: 1000 }),
];

function createWeek(week) {
  const monday = addDays(START_DATE, (week - 1) * 7);
  const isRace = week === 8;
  const longDistanceM = isRace ? 10_000 : 6500 + 500 * week;
  return [
    createWorkout({ id: `easy-${week}`, week, date: addDays(monday, 1) }),
    createWorkout({
      id: `intervals-${week}`,
      week,
      date: addDays(monday, 3),
      type: 'intervals',
      paceZone: 'interval',
      segments: INTERVAL_SEGMENTS,
      targetDistanceM: 6000,
    }),
    createWorkout({
      id: `long-${week}`,
      week,
      date: addDays(monday, 6),
      type: 'long',
      segments: [createSegment({ distanceM: longDistanceM })],
      targetDistanceM: longDistanceM,
      isRace,
    }),
  ];
}

/**
 * An active 10K plan from 2027-01-11 to 2027-03-07 that does not depend on the plan generator.
 * Week N has `easy-N` (Tuesday, 5 km), `intervals-N` (Thursday, 6 km with 5 × 400 m at 5:20–6:00)
 * and `long-N` (Sunday, 7 km in week 1 and 500 m more each week). `long-8` is the race.
 * `workouts` holds overrides by workout id.
 */
export function createSchedule({ workouts = {}, profile: answers, ...otherRecords } = {}) {
  const profile = createProfile(answers);
  const { plan } = createTemplatePlan({
    profile,
    startDate: START_DATE,
    planId: 'plan-1',
    userId: USER_ID,
    createdAt: ACCEPTED_AT,
  });
  return {
    profile,
    plan: { ...plan, status: 'active', acceptedAt: ACCEPTED_AT },
    workout: [1, 2, 3, 4, 5, 6, 7, 8]
      .flatMap(createWeek)
      .map((workout) => ({ ...workout, ...workouts[workout.id] })),
    ...otherRecords,
  };
}

export function createScheduleState({
  today = '2027-01-12',
  runs = [],
  adjustments = [],
  workouts,
} = {}) {
  const schedule = createSchedule({ workouts });
  return createPlanState({
    plan: schedule.plan,
    workouts: schedule.workout.sort((a, b) => a.date.localeCompare(b.date)),
    runs,
    adjustments,
    today,
  });
}

/** A 5 km run at 07:00 in São Paulo, with the id `run-<date>`. */
export function createRunOn(date, overrides = {}) {
  return createRun({
    id: `run-${date}`,
    date,
    startedAt: `${date}T10:00:00.000Z`,
    endedAt: `${date}T10:30:00.000Z`,
    ...overrides,
  });
}

/** Runs on 2027-01-11 and 2027-01-12 with the same rating. The second completes `easy-1`. */
export function createRatedRunPair(rating) {
  return [
    createRunOn('2027-01-11', rating),
    createRunOn('2027-01-12', { ...rating, workoutId: 'easy-1', workoutType: 'easy' }),
  ];
}

export function createAdjustment(fields) {
  return { id: 'adjustment-1', planId: 'plan-1', createdAt: '2027-01-12T11:00:00.000Z', ...fields };
}

export function createIntensityStep(overrides = {}) {
  const workoutIds = [1, 2, 3, 4, 5, 6, 7, 8].map((week) => `intervals-${week}`);
  return createAdjustment({
    kind: 'intensity',
    direction: 'down',
    runIds: [],
    workoutIds,
    ...overrides,
  });
}

export function createPause(overrides = {}) {
  return createAdjustment({
    kind: 'pause',
    reason: 'illness',
    startDate: '2027-01-12',
    endDate: '2027-01-14',
    skippedWorkoutIds: [],
    easings: [],
    ...overrides,
  });
}
