import { createDraft, createPlanRequest, NEVER_RUNS, START_DATE } from '@/tests/support/plans';

import { buildPlan } from './build-plan';
import { findReadinessFix } from './readiness-fix';
import { createTemplateOutline } from './template-outline';

const MARATHON = {
  level: 'over10k',
  goal: 'marathon',
  preferredDays: [2, 4, 5, 0],
  sessionMinutes: 90,
};

function findFix(answers) {
  const { plan } = createDraft(answers);
  return findReadinessFix(plan.profile, START_DATE, plan.readiness);
}

test.each([
  [{ ...NEVER_RUNS, sessionMinutes: 25 }, 'ready'],
  [{ ...NEVER_RUNS, sessionMinutes: 20 }, 'runWalk'],
  [{ level: 'under5k', sessionMinutes: 45 }, 'ready'],
  [{ level: 'under5k', sessionMinutes: 25 }, 'notReady'],
  [{ level: 'under5k', injuries: ['knee'] }, 'runWalk'],
  [{ level: 'under5k', goal: 'half', sessionMinutes: 120 }, 'notReady'],
  [{ goal: 'half', sessionMinutes: 55 }, 'ready'],
  [MARATHON, 'runWalk'],
  [{ ...MARATHON, longestRecentRunM: 17_500 }, 'ready'],
])('%j is %s', (answers, expected) => {
  expect(createDraft(answers).plan.readiness).toBe(expected);
});

test('an outline too flat to reach the goal is expanded at full growth', () => {
  const request = createPlanRequest({ goal: 'half' });
  const outline = createTemplateOutline(request.profile);
  const weeks = outline.weeks.map((week) => ({
    ...week,
    volumeGrowthPercent: 0,
    longRunGrowthPercent: 0,
  }));
  expect(buildPlan({ ...outline, weeks }, 'ai', request).plan.readiness).toBe('ready');
});

test('no time is predicted for a race with walk breaks', () => {
  const recentRace = { distance: 'half', timeS: 7200 };
  expect(createDraft({ ...MARATHON, recentRace }).plan.prediction).toBeNull();
});

describe('findReadinessFix', () => {
  test('offers the fewest minutes that make the runner ready', () => {
    expect(findFix({ goal: 'half', sessionMinutes: 30 })).toEqual({
      kind: 'minutes',
      answers: { sessionMinutes: 55 },
      readiness: 'ready',
    });
  });

  test('offers a well-spaced extra day when minutes do not help', () => {
    expect(findFix({ goal: 'half', preferredDays: [5, 0], longestRecentRunM: 7500 })).toMatchObject(
      {
        kind: 'day',
        answers: { daysPerWeek: 3, preferredDays: [5, 0, 2] },
      },
    );
  });

  test('offers the next shorter goal when nothing else helps', () => {
    expect(findFix({ level: 'under5k', goal: 'half' })).toEqual({
      kind: 'goal',
      answers: { goal: '10k' },
      readiness: 'ready',
    });
  });

  test('offers nothing to a runner who is ready', () => {
    expect(findFix({})).toBeNull();
  });
});
