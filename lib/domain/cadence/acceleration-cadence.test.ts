import fc from 'fast-check';

import { createAccelerationSamples } from '@/tests/support/acceleration';

import { estimateCadenceSpm } from './acceleration-cadence';

test.each([80, 112, 153, 171, 205])('measures %i spm', (spm) => {
  expect(estimateCadenceSpm(createAccelerationSamples([[spm, 0.8]]))).toBe(spm);
});

test.each([25, 43, 100])('measures at %i Hz', (rateHz) => {
  expect(estimateCadenceSpm(createAccelerationSamples([[168, 0.8]], { rateHz }))).toBe(168);
});

test('counts steps, not the strides that a pocket also feels', () => {
  expect(
    estimateCadenceSpm(
      createAccelerationSamples([
        [170, 0.6],
        [85, 0.3],
      ]),
    ),
  ).toBe(170);
});

test('is not misled by the stride harmonic of a walk', () => {
  expect(
    estimateCadenceSpm(
      createAccelerationSamples([
        [110, 0.3],
        [165, 0.4],
      ]),
    ),
  ).toBe(110);
});

test('averages a change of cadence by time, not by force', () => {
  const samples = [
    ...createAccelerationSamples([[156, 0.4]]).slice(0, 250),
    ...createAccelerationSamples([[180, 0.9]]).slice(250),
  ];
  expect(estimateCadenceSpm(samples)).toBeCloseTo(168, -0.7);
});

test('is null when standing', () => {
  expect(estimateCadenceSpm(createAccelerationSamples([[120, 0.04]]))).toBeNull();
});

test('is null for a single jolt', () => {
  const samples = createAccelerationSamples([]);
  samples[250].z = 8;
  expect(estimateCadenceSpm(samples)).toBeNull();
});

test('is null at 5 Hz, which cannot resolve running', () => {
  expect(estimateCadenceSpm(createAccelerationSamples([[170, 0.8]], { rateHz: 5 }))).toBeNull();
});

test('is null during the first seconds', () => {
  expect(estimateCadenceSpm(createAccelerationSamples([[170, 0.8]]).slice(0, 200))).toBeNull();
});

test('stays within 2 spm under noise', () => {
  const noise = fc.array(fc.integer({ min: -400, max: 400 }), { minLength: 500, maxLength: 500 });
  fc.assert(
    fc.property(fc.integer({ min: 140, max: 200 }), noise, (spm, noiseMilliG) => {
      const samples = createAccelerationSamples([[spm, 0.7]]).map((sample, index) => ({
        ...sample,
        y: sample.y + noiseMilliG[index] / 1000,
      }));
      expect(Math.abs(estimateCadenceSpm(samples) - spm)).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 30 },
  );
});
