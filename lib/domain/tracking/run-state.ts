import type { RunLogEntry, RunSetup } from '@/types/tracking';

import {
  advanceGuidance,
  createGuidance,
  type Guidance,
  rewindGuidance,
  skipStep,
} from './guidance';
import { removePointsAfter, type RouteNode } from './live-route';
import { advanceMotion, type Motion, startMotion } from './motion';
import { isUsableFix, type UsableFix } from './sample';
import { interpolateTotals, type Totals, ZERO_TOTALS } from './totals';

export const SPLIT_DISTANCE_M = 1000;
// A run record holds 500 laps, the last of which is the remainder.
const MAX_LAP_MARK_COUNT = 499;

export type RunStatus = 'running' | 'paused' | 'interrupted' | 'finished';

export interface RunState {
  setup: RunSetup;
  status: RunStatus;
  isVoiceOn: boolean;
  /** The timestamp of the last entry. */
  clockMs: number;
  /** The last moment at which the status was `running`. */
  lastActiveMs: number;
  totals: Totals;
  /** The totals at the last accepted fix, from which boundaries are interpolated. */
  lastFixTotals: Totals;
  lastUsableFix: UsableFix | null;
  /** Null until the first fix after the start or a resume. */
  motion: Motion | null;
  route: RouteNode | null;
  splitMarks: readonly Totals[];
  lapMarks: readonly Totals[];
  guidance: Guidance;
  /** `guidance` at the last accepted fix or skip. The next fix advances from here. */
  lastFixGuidance: Guidance;
  cadence: { sumSpm: number; readingCount: number; lastReadingMs: number };
}

export function createRunState(setup: RunSetup): RunState {
  const guidance = createGuidance(setup);
  return {
    setup,
    status: 'running',
    isVoiceOn: setup.isVoiceOn,
    clockMs: setup.startedAtMs,
    lastActiveMs: setup.startedAtMs,
    totals: ZERO_TOTALS,
    lastFixTotals: ZERO_TOTALS,
    lastUsableFix: null,
    motion: null,
    route: null,
    splitMarks: [],
    lapMarks: [],
    guidance,
    lastFixGuidance: guidance,
    cadence: { sumSpm: 0, readingCount: 0, lastReadingMs: setup.startedAtMs },
  };
}

export function isAutoPaused({ setup, motion }: RunState): boolean {
  return setup.isAutoPauseOn && Boolean(motion?.stopStart);
}

function advanceClock(state: RunState, timestampMs: number): RunState {
  if (state.status !== 'running') return { ...state, clockMs: timestampMs };
  const elapsedS = (timestampMs - state.clockMs) / 1000;
  const totals = {
    distanceM: state.totals.distanceM,
    movingTimeS: state.totals.movingTimeS + (isAutoPaused(state) ? 0 : elapsedS),
    activeTimeS: state.totals.activeTimeS + elapsedS,
  };
  return { ...state, clockMs: timestampMs, lastActiveMs: timestampMs, totals };
}

/** A stop and a departure are both detected late, so the moving time is corrected afterwards. */
function getMovingTimeCorrectionS(state: RunState, motion: Motion): number {
  const wasStopped = Boolean(state.motion?.stopStart);
  if (!state.setup.isAutoPauseOn || wasStopped === Boolean(motion.stopStart)) return 0;
  const correctionMs = motion.stopStart
    ? motion.stopStart.timestampMs - state.clockMs
    : state.clockMs - motion.departedAtMs;
  return correctionMs / 1000;
}

function addSplitMarks(marks: readonly Totals[], from: Totals, to: Totals): readonly Totals[] {
  const nextMarkM = (marks.length + 1) * SPLIT_DISTANCE_M;
  if (to.distanceM < nextMarkM) return marks;
  return addSplitMarks([...marks, interpolateTotals(from, to, 'distanceM', nextMarkM)], from, to);
}

function applyFix(state: RunState, fix: UsableFix): RunState {
  if (state.status !== 'running') return { ...state, lastUsableFix: fix };
  const motion = state.motion
    ? advanceMotion(state.motion, fix)
    : startMotion(fix, state.totals.distanceM);
  if (motion.outliers) return { ...state, motion };

  // A stop takes back the drift of its first 10 s, but never the distance of a point that stays.
  const { stopStart } = motion;
  const keptRoute = stopStart ? removePointsAfter(state.route, stopStart.timestampMs) : state.route;
  const totals = {
    distanceM: Math.max(motion.distanceM, keptRoute?.point.distanceM ?? 0),
    movingTimeS: state.totals.movingTimeS + getMovingTimeCorrectionS(state, motion),
    activeTimeS: state.totals.activeTimeS,
  };
  // Steps that the clock ended during a signal gap end again, with their share of its distance.
  const guidance = advanceGuidance(
    stopStart ? rewindGuidance(state.guidance, totals) : state.lastFixGuidance,
    state.lastFixTotals,
    totals,
  );
  const next = {
    ...state,
    motion,
    totals,
    guidance,
    lastFixTotals: totals,
    lastFixGuidance: guidance,
    lastUsableFix: fix,
  };
  if (stopStart) return { ...next, route: keptRoute };

  const point = {
    timestampMs: fix.timestampMs,
    lat: fix.lat,
    lng: fix.lng,
    altitudeM: fix.altitudeM,
    distanceM: totals.distanceM,
    movingTimeS: totals.movingTimeS,
  };
  const route = { point, isSectionStart: !motion.sample.previous, previous: keptRoute };
  const splitMarks = addSplitMarks(state.splitMarks, state.lastFixTotals, totals);
  return { ...next, route, splitMarks };
}

function applyEntry(state: RunState, entry: RunLogEntry): RunState {
  switch (entry.kind) {
    case 'fix':
      return isUsableFix(entry) ? applyFix(state, entry) : state;
    case 'tick':
      return state;
    case 'cadence': {
      const sumSpm = state.cadence.sumSpm + entry.cadenceSpm;
      const readingCount = state.cadence.readingCount + 1;
      return { ...state, cadence: { sumSpm, readingCount, lastReadingMs: entry.timestampMs } };
    }
    case 'pause':
      return { ...state, status: 'paused', motion: null };
    case 'interrupt':
      return { ...state, status: 'interrupted', motion: null };
    case 'resume':
      return { ...state, status: 'running' };
    case 'lap':
      if (state.lapMarks.length >= MAX_LAP_MARK_COUNT) return state;
      return { ...state, lapMarks: [...state.lapMarks, state.totals] };
    case 'skipStep': {
      const guidance = skipStep(state.guidance, state.totals);
      return { ...state, guidance, lastFixGuidance: guidance };
    }
    case 'mute':
    case 'unmute':
      return { ...state, isVoiceOn: entry.kind === 'unmute' };
    case 'finish':
      return { ...state, status: 'finished' };
  }
}

/** Applies one entry. An entry older than the state, such as a cached fix, is ignored. */
export function reduceRun(state: RunState, entry: RunLogEntry): RunState {
  if (state.status === 'finished' || entry.timestampMs < state.clockMs) return state;
  const next = applyEntry(advanceClock(state, entry.timestampMs), entry);
  const guidance = advanceGuidance(next.guidance, state.lastFixTotals, next.totals);
  return guidance === next.guidance ? next : { ...next, guidance };
}
