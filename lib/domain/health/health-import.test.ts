import { getImportedRunId, selectRunsToImport } from './health-import';

function createHealthRun(startTime, endTime, overrides = {}) {
  return {
    startedAtMs: Date.parse(`2027-01-12T${startTime}:00Z`),
    endedAtMs: Date.parse(`2027-01-12T${endTime}:00Z`),
    movingTimeS: 1800,
    distanceM: 5000,
    isTreadmill: false,
    ...overrides,
  };
}

function selectRuns(healthRuns, { knownRanges = [], knownIds = [] } = {}) {
  return selectRunsToImport({
    healthRuns,
    knownRanges,
    isKnownRunId: (id) => knownIds.includes(id),
  });
}

describe('getImportedRunId', () => {
  it('depends only on the start time', () => {
    expect(getImportedRunId(createHealthRun('07:00', '07:30'))).toBe('health-1799737200');
  });
});

describe('selectRunsToImport', () => {
  const knownRanges = [createHealthRun('07:00', '07:50')];

  it("skips the watch's copy of a local run and keeps the run after it", () => {
    const laterRun = createHealthRun('07:45', '08:30');
    expect(selectRuns([createHealthRun('07:02', '07:51'), laterRun], { knownRanges })).toEqual([
      laterRun,
    ]);
  });

  it('keeps a run that overlaps by exactly 80%', () => {
    expect(selectRuns([createHealthRun('07:10', '08:00')], { knownRanges })).toHaveLength(1);
  });

  it('measures the overlap against the shorter run', () => {
    expect(selectRuns([createHealthRun('06:00', '09:00')], { knownRanges })).toEqual([]);
  });

  it('imports one of two copies of the same run', () => {
    const original = createHealthRun('07:00', '07:30');
    expect(selectRuns([createHealthRun('07:01', '07:30'), original])).toEqual([original]);
  });

  it('skips a second copy of an import that was deleted', () => {
    const deletedRun = createHealthRun('07:01', '07:30');
    const knownIds = [getImportedRunId(deletedRun)];
    expect(selectRuns([createHealthRun('07:00', '07:30'), deletedRun], { knownIds })).toEqual([]);
  });

  it.each([
    ['no distance', { distanceM: 0 }],
    ['no moving time', { movingTimeS: 0 }],
    ['the speed of a car', { distanceM: 30_000 }],
  ])('skips a run with %s', (_, overrides) => {
    expect(selectRuns([createHealthRun('07:00', '07:30', overrides)])).toEqual([]);
  });
});
