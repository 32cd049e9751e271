import type { Route, RoutePoint } from '@/types/run';

// A route is `1.<section>.<section>…`. A section holds six integers per point, each written as its
// difference from the previous point's, in base64url digits of five bits and a continuation bit.
const FORMAT_VERSION = '1';
const SECTION_SEPARATOR = '.';
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGIT_VALUES = new Map(Array.from(DIGITS, (digit, value) => [digit, value]));
const RADIX = 32;

const FIELD_COUNT = 6;
const UNITS_PER_DEGREE = 100_000;
const TICKS_PER_SECOND = 10;
const MS_PER_TICK = 1000 / TICKS_PER_SECOND;
const UNKNOWN_ALTITUDE_M = -9999;

function convertToFields(point: RoutePoint): number[] {
  return [
    point.timestampMs / MS_PER_TICK,
    point.lat * UNITS_PER_DEGREE,
    point.lng * UNITS_PER_DEGREE,
    point.altitudeM ?? UNKNOWN_ALTITUDE_M,
    point.distanceM,
    point.movingTimeS * TICKS_PER_SECOND,
  ].map(Math.round);
}

function convertToPoint(fields: readonly number[]): RoutePoint {
  const [ticks = 0, lat = 0, lng = 0, altitudeM = 0, distanceM = 0, movingTicks = 0] = fields;
  return {
    timestampMs: ticks * MS_PER_TICK,
    lat: lat / UNITS_PER_DEGREE,
    lng: lng / UNITS_PER_DEGREE,
    altitudeM: altitudeM === UNKNOWN_ALTITUDE_M ? null : altitudeM,
    distanceM,
    movingTimeS: movingTicks / TICKS_PER_SECOND,
  };
}

// Timestamps exceed 32 bits, so this uses arithmetic instead of bitwise operators.
function encodeInteger(value: number): string {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  while (remainder >= RADIX) {
    text += DIGITS.charAt(RADIX + (remainder % RADIX));
    remainder = Math.floor(remainder / RADIX);
  }
  return text + DIGITS.charAt(remainder);
}

function decodeIntegers(text: string): number[] {
  const integers: number[] = [];
  let value = 0;
  let multiplier = 1;
  for (const digit of text) {
    const digitValue = DIGIT_VALUES.get(digit);
    if (digitValue === undefined) throw new Error(`Route text has the invalid digit "${digit}".`);
    value += (digitValue % RADIX) * multiplier;
    multiplier *= RADIX;
    if (digitValue < RADIX) {
      integers.push(value % 2 === 0 ? value / 2 : -(value + 1) / 2);
      value = 0;
      multiplier = 1;
    }
  }
  return integers;
}

function encodeSection(section: readonly RoutePoint[]): string {
  const rows = section.map(convertToFields);
  return rows
    .map((fields, rowIndex) =>
      fields
        .map((value, fieldIndex) => encodeInteger(value - (rows[rowIndex - 1]?.[fieldIndex] ?? 0)))
        .join(''),
    )
    .join('');
}

function decodeSection(text: string): RoutePoint[] {
  const deltas = decodeIntegers(text);
  if (deltas.length % FIELD_COUNT !== 0) throw new Error('Route text ends inside a point.');
  const points: RoutePoint[] = [];
  let fields = new Array<number>(FIELD_COUNT).fill(0);
  for (let offset = 0; offset < deltas.length; offset += FIELD_COUNT) {
    fields = fields.map((value, fieldIndex) => value + (deltas[offset + fieldIndex] ?? 0));
    points.push(convertToPoint(fields));
  }
  return points;
}

/** Rounds to 0.1 s, 0.00001° (about 1 m) and 1 m. A point takes about six characters. */
export function encodeRoute(route: Route): string {
  return [FORMAT_VERSION, ...route.map(encodeSection)].join(SECTION_SEPARATOR);
}

/** Throws when `text` is not the output of `encodeRoute`. */
export function decodeRoute(text: string): Route {
  const [version, ...sections] = text.split(SECTION_SEPARATOR);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Route text must start with format version ${FORMAT_VERSION}.`);
  }
  return sections.map(decodeSection);
}
