import { parseDecimal, parseDurationS } from '@/lib/domain/parse-input';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { RunRecording } from '@/types/run';

import { isFasterThanWorldRecord } from './best-efforts';

const MIN_DISTANCE_M = 100;
const MAX_DISTANCE_M = 300_000;
const MIN_DURATION_S = 60;
const MAX_DURATION_S = 48 * 3600;
const MAX_PACE_SEC_PER_KM = 30 * 60;

export type EntryError =
  | 'distanceInvalid'
  | 'distanceOutOfRange'
  | 'durationInvalid'
  | 'durationOutOfRange'
  | 'paceTooFast'
  | 'paceTooSlow';

/** What a typed field means, or why it cannot be used. */
type ParsedField = { value: number; error?: never } | { value?: never; error: EntryError };

/** Reads kilometres (`4,3`, `4.3 km`, `5k`) or metres with their unit (`800 m`). */
export function parseDistanceField(text: string): ParsedField {
  const amount = parseDecimal(text.trim().replace(/k$/i, ''));
  if (amount === null) return { error: 'distanceInvalid' };
  const distanceM = Math.round(/\d\s*m\s*$/i.test(text) ? amount : amount * 1000);
  const isInRange = distanceM >= MIN_DISTANCE_M && distanceM <= MAX_DISTANCE_M;
  return isInRange ? { value: distanceM } : { error: 'distanceOutOfRange' };
}

function findPaceError(distanceM: number, durationS: number): EntryError | null {
  if (isFasterThanWorldRecord(distanceM, durationS)) return 'paceTooFast';
  return calculatePace(distanceM, durationS) > MAX_PACE_SEC_PER_KM ? 'paceTooSlow' : null;
}

/** In seconds. With a `distanceM`, it also refuses a pace that can only be a typing mistake. */
export function parseDurationField(text: string, distanceM: number | undefined): ParsedField {
  const durationS = parseDurationS(text);
  if (durationS === null) return { error: 'durationInvalid' };
  if (durationS < MIN_DURATION_S || durationS > MAX_DURATION_S) {
    return { error: 'durationOutOfRange' };
  }
  const error = distanceM === undefined ? null : findPaceError(distanceM, durationS);
  return error ? { error } : { value: durationS };
}

/** In metres. An empty field is 0: the runner may not have seen the treadmill's display. */
export function parseTreadmillDistanceField(text: string, durationS: number): ParsedField {
  if (text.trim() === '') return { value: 0 };
  const distance = parseDistanceField(text);
  const error = distance.error ?? findPaceError(distance.value, durationS);
  return error ? { error } : distance;
}

/** True for a run that was probably started by accident. */
export function isNegligibleRun(
  recording: Pick<RunRecording, 'distanceM' | 'movingTimeS' | 'isTreadmill'>,
): boolean {
  if (recording.distanceM >= MIN_DISTANCE_M) return false;
  return !recording.isTreadmill || recording.movingTimeS < MIN_DURATION_S;
}
