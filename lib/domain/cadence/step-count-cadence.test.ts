import { calculateStepCadenceSpm } from './step-count-cadence';

function createReadings(...secondsAndSteps) {
  return secondsAndSteps.map(([timeS, stepCount]) => ({ timestampMs: timeS * 1000, stepCount }));
}

test('averages the last 10 s only', () => {
  const readings = createReadings([0, 9000], [5, 9010], [10, 9024], [15, 9038]);
  expect(calculateStepCadenceSpm(readings, 15_000)).toBe(168);
});

test('handles a counter that reports every 10 s', () => {
  expect(calculateStepCadenceSpm(createReadings([0, 0], [10, 29]), 19_000)).toBe(174);
});

test('is null once the last step is stale', () => {
  expect(calculateStepCadenceSpm(createReadings([0, 0], [10, 29]), 23_000)).toBeNull();
});

test('is null over too short a span', () => {
  expect(calculateStepCadenceSpm(createReadings([0, 0], [3, 9]), 3000)).toBeNull();
});

test('is null across a stop, where the average would read low', () => {
  const readings = createReadings(
    [0, 0],
    [1, 3],
    [2, 6],
    [3, 9],
    [10, 10],
    [11, 13],
    [12, 16],
    [13, 19],
    [14, 22],
    [15, 25],
    [16, 28],
  );
  expect(calculateStepCadenceSpm(readings, 16_000)).toBeNull();
});
