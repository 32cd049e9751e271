import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  toCalendarDate,
  toInstant,
  toLocalDateTime,
} from '@/lib/domain/calendar';
import { getExpectedEffort } from '@/lib/domain/plan/effort';
import { createTemplatePlan } from '@/lib/domain/plan/template-plan';
import { createRunFromRecording } from '@/lib/domain/runs/create-run';
import { encodeRoute } from '@/lib/domain/runs/route-codec';
import type { Workout } from '@/types/plan';
import type { CalendarDate } from '@/types/primitives';
import { type RecordChange, SINGLETON_ID } from '@/types/records';
import { CONSENT_VERSION } from '@/types/settings';

import type { RunnerHistory } from './personas';
import { simulateRun } from './simulate-run';

// From eight weeks ago to today, the pace goes from 3% slower than the targets to 2% faster.
const PROGRESS_DAYS = 56;
const PACE_SCALE = { start: 1.03, end: 0.98 };
const CADENCE_SPM = { start: 161, end: 170 };

// Counted from the latest run. The tired day keeps adaptation from raising the intensity at once.
const FATIGUE_RATINGS = [2, 3, 4, 2, 2, 3, 2];
const START_TIMES = ['06:12', '06:40', '18:35', '06:25', '07:05'];

export interface Seed {
  changes: RecordChange[];
  /** Encoded routes by run id. */
  routes: Record<string, string>;
}

interface SeedOptions {
  history: RunnerHistory;
  userId: string;
  nowMs: number;
  /** Replaces the history's own number of runs. */
  runCount?: number;
}

interface Session {
  date: CalendarDate;
  workout: Workout;
  isInPlan: boolean;
}

function interpolate({ start, end }: { start: number; end: number }, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Newest first: the plan's past workouts, then its first week repeated backwards as free runs. */
function listSessions(workouts: Workout[], today: CalendarDate, sessionCount: number): Session[] {
  const sessions = workouts
    .filter(({ date }) => date < today)
    .map((workout) => ({ date: workout.date, workout, isInPlan: true }))
    .reverse();
  const firstWeek = workouts.filter(({ week }) => week === 1).reverse();
  for (let weekCount = 1; sessions.length < sessionCount; weekCount += 1) {
    for (const workout of firstWeek) {
      const date = addDays(workout.date, -weekCount * DAYS_PER_WEEK);
      sessions.push({ date, workout, isInPlan: false });
    }
  }
  return sessions.slice(0, sessionCount);
}

function createRuns(workouts: Workout[], { history, userId, nowMs, runCount }: SeedOptions): Seed {
  const today = toCalendarDate(nowMs);
  const sessions = listSessions(workouts, today, runCount ?? history.historyDays).filter(
    ({ date }) => runCount !== undefined || countDaysBetween(date, today) <= history.historyDays,
  );
  const seed: Seed = { changes: [], routes: {} };
  for (const [index, { date, workout, isInPlan }] of sessions.entries()) {
    const progress = Math.max(0, 1 - countDaysBetween(date, today) / PROGRESS_DAYS);
    const recording = simulateRun({
      runId: `run-${date}`,
      userId,
      startedAtMs: toLocalDateTime(date, START_TIMES[index % START_TIMES.length]).getTime(),
      workout,
      loopIndex: index + Math.floor(index / 4),
      paceScale: interpolate(PACE_SCALE, progress) + 0.008 * Math.sin(index * 2.4),
      cadenceSpm: history.isPremium ? interpolate(CADENCE_SPM, progress) + (index % 3) - 1 : null,
    });
    const run = createRunFromRecording({
      recording: isInPlan ? recording : { ...recording, segmentResults: [] },
      workout: isInPlan ? workout : null,
      weightKg: history.profile.weightKg,
      rating: {
        rpe: getExpectedEffort(workout),
        fatigue: FATIGUE_RATINGS[index % FATIGUE_RATINGS.length] ?? null,
        painAreas: [],
      },
    });
    seed.changes.push({ collection: 'run', id: run.id, data: run });
    seed.routes[run.id] = encodeRoute(recording.route);
  }
  return seed;
}

/** A runner with an accepted plan and every workout done, except today's. */
export function createSeed(options: SeedOptions): Seed {
  const { history, userId, nowMs } = options;
  const today = toCalendarDate(nowMs);
  const startDate = addDays(today, -history.planAgeDays);
  const createdAt = toInstant(toLocalDateTime(startDate, '05:00').getTime());
  const profile = {
    ...history.profile,
    daysPerWeek: history.trainingDayOffsets.length,
    preferredDays: history.trainingDayOffsets.map((offset) => getWeekday(addDays(today, offset))),
  };
  const planId = 'seed-plan';
  const { plan, workouts } = createTemplatePlan({ profile, startDate, planId, userId, createdAt });
  const { displayName } = history;
  const consent = { isGranted: true, version: CONSENT_VERSION, decidedAt: createdAt };
  const runs = createRuns(workouts, options);
  const id = SINGLETON_ID;
  return {
    routes: runs.routes,
    changes: [
      {
        collection: 'user',
        id,
        data: { id: userId, authId: userId, displayName, createdAt, locale: 'pt-BR' },
      },
      { collection: 'profile', id, data: { ...profile, userId, updatedAt: createdAt } },
      { collection: 'consent', id, data: { healthData: consent, guardian: null, ai: consent } },
      {
        collection: 'plan',
        id: planId,
        data: { ...plan, status: 'active', acceptedAt: createdAt },
      },
      ...workouts.map((data) => ({ collection: 'workout' as const, id: data.id, data })),
      ...runs.changes,
    ],
  };
}
