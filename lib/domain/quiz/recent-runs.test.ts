import { createProfile, createRun } from '@/tests/support/records';

import { applyRecentRuns } from './recent-runs';

const TODAY = '2027-01-20';
const BEGINNER = createProfile({ level: 'never', goal: '5k' });
const FIRST_RACE = createRun({ isRace: true, distanceM: 5060, movingTimeS: 2400 });

it('raises a beginner one level after the first race', () => {
  expect(applyRecentRuns(BEGINNER, [FIRST_RACE], TODAY).level).toBe('under5k');
});

it('keeps a beginner who has not raced on run/walk', () => {
  expect(applyRecentRuns(BEGINNER, [createRun()], TODAY).level).toBe('never');
});

it('raises the level to match the longest run', () => {
  const runs = [createRun({ distanceM: 14_000 })];
  expect(applyRecentRuns(createProfile(), runs, TODAY).level).toBe('over10k');
});

it('never lowers the level', () => {
  const runs = [createRun({ distanceM: 3000 })];
  expect(applyRecentRuns(createProfile(), runs, TODAY).level).toBe('from5to10k');
});

it('takes the race time from the race', () => {
  expect(applyRecentRuns(BEGINNER, [FIRST_RACE], TODAY).recentRace).toEqual({
    distance: '5k',
    timeS: 2400,
  });
});

it('takes no race time from a race that was not finished', () => {
  const runs = [createRun({ isRace: true, distanceM: 7000 })];
  expect(applyRecentRuns(createProfile(), runs, TODAY).recentRace).toBeNull();
});

it('takes the longest run from training, not from the race', () => {
  const runs = [FIRST_RACE, createRun({ distanceM: 3870 })];
  expect(applyRecentRuns(BEGINNER, runs, TODAY).longestRecentRunM).toBe(3800);
});

it('ignores runs older than 30 days', () => {
  const runs = [createRun({ date: '2026-12-20', distanceM: 14_000 })];
  expect(applyRecentRuns(createProfile(), runs, TODAY)).toEqual(createProfile());
});
