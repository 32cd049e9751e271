import { addDays, toCalendarDate, toLocalDateTime } from '@/lib/domain/calendar';
import type { HealthService } from '@/lib/services/health';
import type { HealthAccess, HealthRun } from '@/types/health';
import type { Run } from '@/types/run';

import { devClock } from './clock.fake';
import { type DevSettings, useDevSettings } from './settings';

const ACCESS_BY_SETTING: Record<DevSettings['healthAccess'], HealthAccess> = {
  granted: 'granted',
  partial: 'writeOnly',
  denied: 'denied',
  unavailable: 'unavailable',
};

export interface FakeHealthService extends HealthService {
  /** What other apps recorded. It starts with one watch run, yesterday evening. */
  externalRuns: HealthRun[];
  /** One entry per `writeRun` call. */
  writtenRuns: Run[];
}

function createWatchRun(): HealthRun {
  const yesterday = addDays(toCalendarDate(devClock.getNowMs()), -1);
  return {
    startedAtMs: toLocalDateTime(yesterday, '19:10').getTime(),
    endedAtMs: toLocalDateTime(yesterday, '19:42').getTime(),
    movingTimeS: 1872,
    distanceM: 4630,
    isTreadmill: false,
  };
}

export function createFakeHealthService(): FakeHealthService {
  const getAccess = (): Promise<HealthAccess> =>
    Promise.resolve(ACCESS_BY_SETTING[useDevSettings.getState().healthAccess]);
  const service: FakeHealthService = {
    provider: 'healthConnect',
    externalRuns: [createWatchRun()],
    writtenRuns: [],
    getAccess,
    requestAccess: getAccess,
    openSettings: () => {
      useDevSettings.setState({ healthAccess: 'granted' });
      return Promise.resolve();
    },
    readRuns: (sinceMs) =>
      Promise.resolve(service.externalRuns.filter((run) => run.startedAtMs >= sinceMs)),
    writeRun: (run) => {
      service.writtenRuns.push(run);
      return Promise.resolve();
    },
  };
  return service;
}
