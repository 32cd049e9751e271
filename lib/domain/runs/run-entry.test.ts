import {
  isNegligibleRun,
  parseDistanceField,
  parseDurationField,
  parseTreadmillDistanceField,
} from './run-entry';

test.each(['4,3', '4.3', ' 4,30 KM ', '4,3k', '4300 m'])('reads the distance "%s"', (text) => {
  expect(parseDistanceField(text)).toEqual({ value: 4300 });
});

test.each([
  ['', 'distanceInvalid'],
  ['-5', 'distanceInvalid'],
  ['0', 'distanceOutOfRange'],
  ['5000', 'distanceOutOfRange'],
])('refuses the distance "%s"', (text, error) => {
  expect(parseDistanceField(text)).toEqual({ error });
});

test.each([
  ['meia hora', 'durationInvalid'],
  ['0:30', 'durationOutOfRange'],
  ['1:05', 'paceTooFast'],
  ['24:00', 'paceTooFast'],
  ['25:48:00', 'paceTooSlow'],
])('refuses "%s" for 10 km', (text, error) => {
  expect(parseDurationField(text, 10_000)).toEqual({ error });
});

test('an empty treadmill distance is 0', () => {
  expect(parseTreadmillDistanceField(' ', 1800)).toEqual({ value: 0 });
});

test('refuses a treadmill distance with a missing comma', () => {
  expect(parseTreadmillDistanceField('52', 1800)).toEqual({ error: 'paceTooFast' });
});

test.each([
  [{ distanceM: 99, movingTimeS: 600, isTreadmill: false }, true],
  [{ distanceM: 100, movingTimeS: 30, isTreadmill: false }, false],
  [{ distanceM: 0, movingTimeS: 59, isTreadmill: true }, true],
  [{ distanceM: 0, movingTimeS: 60, isTreadmill: true }, false],
])('%j is negligible: %s', (totals, expected) => {
  expect(isNegligibleRun(totals)).toBe(expected);
});
