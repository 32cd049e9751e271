import { Accelerometer, Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

import {
  type AccelerationSample,
  estimateCadenceSpm,
} from '@/lib/domain/cadence/acceleration-cadence';
import { appendToWindow, CADENCE_WINDOW_MS } from '@/lib/domain/cadence/cadence-window';
import {
  calculateStepCadenceSpm,
  MAX_STEP_SPAN_MS,
  type StepReading,
} from '@/lib/domain/cadence/step-count-cadence';
import { getStepCounterModule } from '@/modules/step-counter/step-counter';

import type { CadenceService } from './cadence';

const SAMPLE_INTERVAL_MS = 20;
const MAX_SAMPLE_AGE_MS = 2000;

/** Works while locked on iOS. Android stops delivering samples when the Activity pauses. */
function createAccelerometerSource(): CadenceService {
  let samples: AccelerationSample[] = [];
  // Sample timestamps count from boot, so staleness is measured from the time of arrival.
  let lastArrivalMs = 0;
  let subscription: { remove: () => void } | undefined;
  return {
    start: async () => {
      if (!(await Accelerometer.isAvailableAsync())) return false;
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      subscription ??= Accelerometer.addListener(({ x, y, z, timestamp }) => {
        lastArrivalMs = Date.now();
        appendToWindow(samples, { x, y, z, timestampMs: timestamp * 1000 }, CADENCE_WINDOW_MS);
      });
      return true;
    },
    stop: () => {
      subscription?.remove();
      subscription = undefined;
      samples = [];
    },
    getCadenceSpm: (nowMs) =>
      nowMs - lastArrivalMs > MAX_SAMPLE_AGE_MS ? null : estimateCadenceSpm(samples),
  };
}

/** With no Activity, as in a headless restart, a request is denied even after an earlier grant. */
async function requestActivityPermission(): Promise<boolean> {
  return (
    (await Pedometer.getPermissionsAsync()).granted ||
    (await Pedometer.requestPermissionsAsync()).granted
  );
}

/** Android's hardware step counter, which keeps counting while the screen is locked. */
function createStepCounterSource(): CadenceService {
  const stepCounter = getStepCounterModule();
  let readings: StepReading[] = [];
  return {
    start: async () =>
      (await Pedometer.isAvailableAsync()) &&
      (await requestActivityPermission()) &&
      stepCounter.start(),
    stop: () => {
      stepCounter.stop();
      readings = [];
    },
    getCadenceSpm: (nowMs) => {
      const reading = stepCounter.getReading();
      if (reading && reading.stepCount !== readings.at(-1)?.stepCount) {
        appendToWindow(readings, reading, MAX_STEP_SPAN_MS);
      }
      return calculateStepCadenceSpm(readings, nowMs);
    },
  };
}

export function createCadenceService(): CadenceService {
  const accelerometer = createAccelerometerSource();
  if (Platform.OS !== 'android') return accelerometer;
  const stepCounter = createStepCounterSource();
  return {
    start: async () =>
      (await Promise.all([accelerometer.start(), stepCounter.start()])).includes(true),
    stop: () => {
      accelerometer.stop();
      stepCounter.stop();
    },
    getCadenceSpm: (nowMs) => {
      // The counter is read on every call, so that its window is already full when the screen locks.
      const countedSpm = stepCounter.getCadenceSpm(nowMs);
      return accelerometer.getCadenceSpm(nowMs) ?? countedSpm;
    },
  };
}
