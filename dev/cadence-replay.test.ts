import { createAccelerationSamples } from '@/tests/support/acceleration';

import { replayCadence } from './cadence-replay';

function formatCsv(samples) {
  const rows = samples.map(({ timestampMs, x, y, z }) => [timestampMs, x, y, z].join(','));
  return ['timestampMs,x,y,z', ...rows].join('\r\n');
}

test('gives one value per complete 10 s window', () => {
  const samples = [
    ...createAccelerationSamples([[172, 0.8]]),
    ...createAccelerationSamples([], { startMs: 10_000 }),
    ...createAccelerationSamples([], { startMs: 20_000 }).slice(0, 100),
  ];
  expect(replayCadence(formatCsv(samples))).toEqual([172, null]);
});

test('names the line that is not numeric', () => {
  expect(() => replayCadence('timestampMs,x,y,z\n0,0,0,1\n20,,0,1')).toThrow('Line 3');
});

test.each([
  ['seconds', 0.02],
  ['nanoseconds', 20_000_000],
])('refuses timestamps in %s', (_, timestamp) => {
  expect(() => replayCadence(`timestampMs,x,y,z\n0,0,0,1\n${timestamp},0,0,1`)).toThrow(
    'milliseconds',
  );
});
