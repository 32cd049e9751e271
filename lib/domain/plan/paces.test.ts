import { createProfile } from '@/tests/support/records';

import { getTrainingPaces, getVdot, getVdotPaces } from './paces';
import { predictFinishTime } from './prediction';
import { getMidPace } from './segments';
import { calculateRaceTimeS, calculateVdot } from './vdot';

function toSeconds(time) {
  return time.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

// Rows of the tables in Daniels' Running Formula.
const RACE_TIMES = [
  [30, '30:40', '63:46', '2:21:04', '4:49:17'],
  [40, '24:08', '50:03', '1:50:59', '3:49:45'],
  [50, '19:57', '41:21', '1:31:35', '3:10:49'],
  [60, '17:03', '35:22', '1:18:09', '2:43:25'],
];
const TRAINING_PACES = [
  { vdot: 30, easyFast: '7:27', easySlow: '8:14', threshold: '6:24', interval: '5:55' },
  { vdot: 35, easyFast: '6:36', easySlow: '7:21', threshold: '5:40', interval: '5:13' },
  { vdot: 40, easyFast: '5:56', easySlow: '6:38', threshold: '5:06', interval: '4:42' },
  { vdot: 45, easyFast: '5:23', easySlow: '6:03', threshold: '4:38', interval: '4:16' },
  { vdot: 50, easyFast: '4:56', easySlow: '5:34', threshold: '4:15', interval: '3:55' },
  { vdot: 55, easyFast: '4:34', easySlow: '5:10', threshold: '3:56', interval: '3:37' },
  { vdot: 60, easyFast: '4:15', easySlow: '4:49', threshold: '3:40', interval: '3:23' },
];

describe('the published tables', () => {
  test.each(RACE_TIMES)('VDOT %i gives the race times within 0.2%%', (vdot, ...times) => {
    const errors = [5000, 10_000, 21_097, 42_195].map((distanceM, index) =>
      Math.abs(calculateRaceTimeS(vdot, distanceM) / toSeconds(times[index]) - 1),
    );
    expect(Math.max(...errors)).toBeLessThan(0.002);
  });

  test.each(RACE_TIMES)('VDOT %i follows from a 5K in %s', (vdot, time) => {
    expect(calculateVdot(5000, toSeconds(time))).toBeCloseTo(vdot, 0);
  });

  test.each(TRAINING_PACES)('VDOT $vdot gives the easy range within 4 s', (row) => {
    const { easy } = getVdotPaces(row.vdot);
    expect(Math.abs(easy.paceMinSec - toSeconds(row.easyFast))).toBeLessThanOrEqual(4);
    expect(Math.abs(easy.paceMaxSec - toSeconds(row.easySlow))).toBeLessThanOrEqual(4);
  });

  test.each(TRAINING_PACES)('VDOT $vdot gives the hard paces within 1 s', (row) => {
    const { threshold, interval } = getVdotPaces(row.vdot);
    expect(Math.abs(getMidPace(threshold) - toSeconds(row.threshold))).toBeLessThanOrEqual(1);
    expect(Math.abs(getMidPace(interval) - toSeconds(row.interval))).toBeLessThanOrEqual(1);
  });
});

describe('getVdot', () => {
  test.each([
    ['the level', {}, 32],
    ['the level at 50', { age: 50 }, 28.8],
    ['the level at 65', { age: 65 }, 25.6],
    ['the level and a BMI over 30', { weightKg: 95 }, 30.4],
    ['the minimum', { level: 'under5k', age: 80, weightKg: 95 }, 20],
    ['a race, whatever the age', { age: 70, recentRace: { distance: '10k', timeS: 3003 } }, 40],
  ])('comes from %s', (_, answers, expected) => {
    expect(getVdot(createProfile(answers))).toBeCloseTo(expected, 1);
  });
});

test('the slowest runner’s jog is not marked as a walk', () => {
  const profile = createProfile({ recentRace: { distance: '5k', timeS: 3600 } });
  expect(getTrainingPaces(profile).jog.paceMinSec).toBe(600);
});

test.each([
  [32, 480],
  [52, 510],
  [70, 540],
])('a beginner aged %i jogs from %i s/km', (age, expected) => {
  expect(getTrainingPaces(createProfile({ level: 'never', age })).easy.paceMinSec).toBe(expected);
});

describe('predictFinishTime', () => {
  test('has no basis without a race time', () => {
    expect(predictFinishTime(createProfile())).toBeNull();
  });

  test('allows a small improvement over the same distance', () => {
    const profile = createProfile({ recentRace: { distance: '10k', timeS: 3000 } });
    expect(predictFinishTime(profile)).toEqual({ minS: 2910, maxS: 3030 });
  });

  test('adds 10 minutes to Riegel’s time for a marathon from a shorter race', () => {
    const recentRace = { distance: 'half', timeS: 6300 };
    const profile = createProfile({ level: 'over10k', goal: 'marathon', recentRace });
    expect(predictFinishTime(profile)).toEqual({ minS: 13_598, maxS: 14_422 });
  });
});
