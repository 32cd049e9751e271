import fc from 'fast-check';

import { addDays } from '@/lib/domain/calendar';
import { findProfileViolations } from '@/lib/domain/profile-rules';
import { createPlanRequest, START_DATE } from '@/tests/support/plans';
import { phaseSchema, planWithWorkoutsSchema, workIntervalSchema } from '@/types/plan';
import { bodyAreaSchema, GOAL_DISTANCE_M, goalSchema, levelSchema } from '@/types/profile';

import { buildPlan } from './build-plan';
import { findReadinessFix } from './readiness-fix';
import { getPlanEndDate } from './schedule';
import { createTemplateOutline } from './template-outline';
import { createTemplatePlan } from './template-plan';
import { validatePlan } from './validate-plan';

const SEED = 20_270_111;

const pickOne = (options) => fc.constantFrom(...options);
const pickInteger = (min, max) => fc.integer({ min, max });
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const recentRaceArbitrary = fc
  .tuple(pickOne(goalSchema.options), pickInteger(151, 719))
  .map(([distance, pace]) => ({
    distance,
    timeS: Math.round((GOAL_DISTANCE_M[distance] * pace) / 1000),
  }));

const answersArbitrary = fc.record({
  level: pickOne(levelSchema.options),
  goal: pickOne(goalSchema.options),
  preferredDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 2, maxLength: 6 }),
  sessionMinutes: pickInteger(20, 120),
  age: pickInteger(14, 90),
  weightKg: pickInteger(30, 250),
  heightCm: pickInteger(120, 230),
  injuries: fc.subarray(bodyAreaSchema.options, { maxLength: 1 }),
  longestRecentRunM: orNull(fc.oneof(pickInteger(500, 8000), pickInteger(500, 60_000))),
  recentRace: orNull(recentRaceArbitrary),
});

const requestArbitrary = fc
  .tuple(answersArbitrary, pickInteger(0, 6), fc.boolean())
  .map(([answers, startOffset, hasRaceDate]) => {
    const startDate = addDays(START_DATE, startOffset);
    const raceDate = hasRaceDate ? getPlanEndDate(startDate) : null;
    return createPlanRequest({ ...answers, raceDate }, { startDate });
  })
  .filter(({ profile }) => findProfileViolations(profile).length === 0);

const weekArbitrary = fc.record({
  phase: pickOne(phaseSchema.options),
  volumeGrowthPercent: pickInteger(0, 10),
  longRunGrowthPercent: pickInteger(0, 10),
  easyRunSizes: fc.array(pickInteger(1, 3), { maxLength: 5 }),
  hardWorkouts: fc.array(
    fc.record({
      type: pickOne(['intervals', 'fartlek']),
      paceZone: pickOne(['threshold', 'interval']),
      repeatCount: pickInteger(3, 12),
      workInterval: pickOne(workIntervalSchema.options),
      recoveryS: pickOne([60, 90, 120, 180]),
    }),
    { maxLength: 2 },
  ),
});
const outlineArbitrary = fc.record({
  methodNotes: fc.constant('Notas.'),
  weeks: fc.array(weekArbitrary, { minLength: 8, maxLength: 8 }),
});

test('the template is valid for any allowed profile, start weekday and race date', () => {
  const property = fc.property(requestArbitrary, (request) => {
    const draft = buildPlan(createTemplateOutline(request.profile), 'template', request);
    expect(validatePlan(draft)).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 1500 });
});

test('any schema-valid outline expands to a valid plan', () => {
  const property = fc.property(requestArbitrary, outlineArbitrary, (request, outline) => {
    expect(validatePlan(buildPlan(outline, 'ai', request))).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 1500 });
});

test('every expanded plan matches the record schemas', () => {
  const property = fc.property(requestArbitrary, outlineArbitrary, (request, outline) => {
    expect(
      planWithWorkoutsSchema.safeParse(buildPlan(outline, 'ai', request)).error,
    ).toBeUndefined();
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('a readiness fix gives an allowed profile with the promised readiness', () => {
  const property = fc.property(requestArbitrary, (request) => {
    const { readiness } = createTemplatePlan(request).plan;
    const fix = findReadinessFix(request.profile, request.startDate, readiness);
    fc.pre(fix !== null);
    const profile = { ...request.profile, ...fix.answers };
    expect(findProfileViolations(profile)).toEqual([]);
    expect(createTemplatePlan({ ...request, profile }).plan.readiness).toBe(fix.readiness);
  });
  fc.assert(property, { seed: SEED, numRuns: 50 });
});
