import { getMidPace } from '@/lib/domain/plan/segments';
import { applyOffset } from '@/lib/domain/tracking/geometry';
import { getCurrentStep } from '@/lib/domain/tracking/guidance';
import type { LocationService } from '@/lib/services/location';
import { useTrackingStore } from '@/lib/stores/tracking-store';
import type { LocationFix } from '@/types/tracking';

import { devClock } from './clock.fake';
import { createGpsNoise, GPS_NOISE_MODELS } from './gps-noise';
import { getLoopPosition } from './park-loop';
import { useDevSettings } from './settings';

const LOOP_INDEX = 0;
const FIX_INTERVAL_MS = 1000;
const REPLAY_INTERVAL_MS = 250;
const MAX_BACKLOG_MS = 10 * 60_000;
const FREE_RUN_PACE_SEC_PER_KM = 360;
const SLOW_PACE_RATIO = 1.25;
const WALKING_SPEED_MPS = 1.3;

function getRunnerSpeedMps(): number {
  const { runnerMotion } = useDevSettings.getState();
  if (runnerMotion === 'standing') return 0;
  if (runnerMotion === 'walking') return WALKING_SPEED_MPS;
  const guidance = useTrackingStore.getState().session?.timeline.state.guidance;
  const step = guidance && getCurrentStep(guidance);
  const paceSecPerKm = step ? getMidPace(step) : FREE_RUN_PACE_SEC_PER_KM;
  return 1000 / (paceSecPerKm * (runnerMotion === 'slow' ? SLOW_PACE_RATIO : 1));
}

/** Each call moves the runner by one second. It returns no fix while the signal is lost. */
function createRunner(
  startDistanceM: number,
): (timestampMs: number, speedMps: number) => LocationFix[] {
  const drawNoise = createGpsNoise(1);
  let distanceM = startDistanceM;
  return (timestampMs, trueSpeedMps) => {
    distanceM += trueSpeedMps;
    const { gpsQuality } = useDevSettings.getState();
    if (gpsQuality === 'lost') return [];
    const model = GPS_NOISE_MODELS[gpsQuality];
    const { error, speedMps } = drawNoise(model, trueSpeedMps);
    const position = getLoopPosition(LOOP_INDEX, distanceM);
    const { altitudeM } = position;
    return [
      {
        timestampMs,
        ...applyOffset(position, error),
        accuracyM: model.accuracyM,
        altitudeM,
        speedMps,
      },
    ];
  };
}

function advanceDevClock(): void {
  const { gpsReplaySpeed, clockOffsetMs } = useDevSettings.getState();
  if (gpsReplaySpeed === 1) return;
  const extraMs = Math.round((gpsReplaySpeed - 1) * REPLAY_INTERVAL_MS);
  useDevSettings.setState({ clockOffsetMs: clockOffsetMs + extraMs });
}

/** Returns the function that stops the replay. A resumed run continues where it left off. */
function startReplay(deliverFixes: (fixes: LocationFix[]) => Promise<void>): () => void {
  const totals = useTrackingStore.getState().session?.timeline.state.totals;
  const moveRunner = createRunner(totals?.distanceM ?? 0);
  let lastFixMs = devClock.getNowMs();
  let isDelivering = false;
  const timer = setInterval(() => {
    // A fast replay slows down to the rate that the app can store.
    if (isDelivering) return;
    advanceDevClock();
    const nowMs = devClock.getNowMs();
    // The dev panel changed the date.
    if (Math.abs(nowMs - lastFixMs) > MAX_BACKLOG_MS) lastFixMs = nowMs;
    const fixes: LocationFix[] = [];
    while (lastFixMs + FIX_INTERVAL_MS <= nowMs) {
      lastFixMs += FIX_INTERVAL_MS;
      fixes.push(...moveRunner(lastFixMs, getRunnerSpeedMps()));
    }
    if (fixes.length === 0) return;
    isDelivering = true;
    void deliverFixes(fixes).finally(() => {
      isDelivering = false;
    });
  }, REPLAY_INTERVAL_MS);
  return () => {
    clearInterval(timer);
  };
}

/** A runner on a park loop. The system prompt and the system settings both grant access. */
export function createFakeLocationService(): LocationService {
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  let stopReplay: (() => void) | undefined;
  return {
    defineTask: (handler) => {
      handleFixes = handler;
    },
    getAccess: () => Promise.resolve(useDevSettings.getState().locationAccess),
    requestAccess: () => {
      if (useDevSettings.getState().locationAccess === 'undetermined') {
        useDevSettings.setState({ locationAccess: 'granted' });
      }
      return Promise.resolve(useDevSettings.getState().locationAccess);
    },
    openSettings: () => {
      useDevSettings.setState({ locationAccess: 'granted' });
      return Promise.resolve();
    },
    watchFixes: (listener) => {
      const moveRunner = createRunner(0);
      const timer = setInterval(() => {
        moveRunner(devClock.getNowMs(), 0).forEach(listener);
      }, FIX_INTERVAL_MS);
      return Promise.resolve(() => {
        clearInterval(timer);
      });
    },
    startUpdates: () => {
      if (!handleFixes)
        return Promise.reject(new Error('startUpdates was called before defineTask.'));
      stopReplay ??= startReplay(handleFixes);
      return Promise.resolve();
    },
    stopUpdates: () => {
      stopReplay?.();
      stopReplay = undefined;
      return Promise.resolve();
    },
  };
}
