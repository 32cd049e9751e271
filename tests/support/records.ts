export const USER_ID = 'runner-1';

export function createProfile(overrides = {}) {
  return {
    userId: USER_ID,
    level: 'from5to10k',
    goal: '10k',
    daysPerWeek: 3,
    preferredDays: [0, 2, 4],
    sessionMinutes: 60,
    age: 32,
    weightKg: 70,
    heightCm: 172,
    sex: null,
    injuries: [],
    injuryNotes: '',
    longestRecentRunM: null,
    recentRace: null,
    raceDate: null,
    updatedAt: '2027-01-11T09:00:00.000Z',
    ...overrides,
  };
}

export function createSegment(overrides = {}) {
  return {
    kind: 'run',
    durationS: null,
    distanceM: 5000,
    paceMinSec: 420,
    paceMaxSec: 460,
    repeat: 1,
    ...overrides,
  };
}

export function createWorkout(overrides = {}) {
  return {
    id: 'workout-1',
    planId: 'plan-1',
    week: 1,
    date: '2027-01-12',
    type: 'easy',
    segments: [createSegment()],
    targetDistanceM: 5000,
    targetDurationS: null,
    status: 'planned',
    intensityFactor: 1,
    skipReason: null,
    isRace: false,
    paceZone: null,
    ...overrides,
  };
}

export function createRun(overrides = {}) {
  return {
    id: 'run-1',
    userId: USER_ID,
    workoutId: null,
    workoutType: null,
    isRace: false,
    date: '2027-01-12',
    startedAt: '2027-01-12T10:00:00.000Z',
    endedAt: '2027-01-12T10:30:00.000Z',
    distanceM: 5000,
    movingTimeS: 1800,
    avgPaceSecPerKm: 360,
    calories: 363,
    avgCadenceSpm: null,
    rpe: null,
    fatigue: null,
    painAreas: [],
    source: 'gps',
    isTreadmill: false,
    splits: [],
    laps: [],
    segmentResults: [],
    bestEffortsS: {},
    routeThumbnail: null,
    ...overrides,
  };
}
