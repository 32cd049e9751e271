import type { CadenceService } from '@/lib/services/cadence';

import { useDevSettings } from './settings';

const CADENCES_SPM = { normal: 170, low: 148, walking: 112 };
const DRIFT_AMPLITUDE_SPM = 3;
const DRIFT_PERIOD_MS = 90_000;

export function createFakeCadenceService(): CadenceService {
  let isStarted = false;
  return {
    start: () => {
      isStarted = true;
      return Promise.resolve(useDevSettings.getState().cadence !== 'unavailable');
    },
    stop: () => {
      isStarted = false;
    },
    getCadenceSpm: (nowMs) => {
      const { cadence, runnerMotion } = useDevSettings.getState();
      if (!isStarted || cadence === 'unavailable' || runnerMotion === 'standing') return null;
      const driftSpm = DRIFT_AMPLITUDE_SPM * Math.sin((2 * Math.PI * nowMs) / DRIFT_PERIOD_MS);
      return Math.round(CADENCES_SPM[runnerMotion === 'walking' ? 'walking' : cadence] + driftSpm);
    },
  };
}
