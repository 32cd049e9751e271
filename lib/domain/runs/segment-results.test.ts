import { createSegmentResult } from '@/tests/support/recordings';

import { countRepeatsOnTarget, getSegmentVerdict } from './segment-results';

test.each([
  [304, 'fast'],
  [305, 'onTarget'],
  [335, 'onTarget'],
  [336, 'slow'],
])('%i s/km against 5:10–5:30 is %s', (durationS, verdict) => {
  expect(getSegmentVerdict(createSegmentResult({ distanceM: 1000, durationS }))).toBe(verdict);
});

test('a skipped segment is not judged by its pace', () => {
  expect(getSegmentVerdict(createSegmentResult({ isSkipped: true }))).toBe('skipped');
});

test('a segment spent standing is slow', () => {
  expect(getSegmentVerdict(createSegmentResult({ distanceM: 0 }))).toBe('slow');
});

test('only work segments count as repeats', () => {
  const results = [{ kind: 'warmup' }, {}, { kind: 'recovery' }, { durationS: 160 }];
  expect(countRepeatsOnTarget(results.map(createSegmentResult))).toEqual({
    onTargetCount: 1,
    repeatCount: 2,
  });
});
