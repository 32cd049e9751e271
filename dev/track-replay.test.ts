import { parseTrackCsv } from './track-replay';

const HEADER = 'timestampMs,lat,lng,accuracyM,altitudeM,speedMps';

it('reads an empty accuracy as 5 m, and other empty cells as unknown', () => {
  expect(parseTrackCsv(`${HEADER}\r\n1000,-23.5,-46.6,,,\r\n`)).toEqual([
    { timestampMs: 1000, lat: -23.5, lng: -46.6, accuracyM: 5, altitudeM: null, speedMps: null },
  ]);
});

it('names the line of a malformed row', () => {
  expect(() => parseTrackCsv(`${HEADER}\n1000,-23.5,-46.6,,,\n2000,south,-46.6,,,`)).toThrow(
    'Line 3',
  );
});

it('refuses a file with no header', () => {
  expect(() => parseTrackCsv('1000,-23.5,-46.6,,,')).toThrow(
    'Line 1 must name the comma-separated columns',
  );
});
