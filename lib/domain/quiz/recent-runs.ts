import { addDays } from '@/lib/domain/calendar';
import { isRaceTimePlausible } from '@/lib/domain/profile-rules';
import type { CalendarDate } from '@/types/primitives';
import {
  GOAL_DISTANCE_M,
  goalSchema,
  type Level,
  levelSchema,
  PROFILE_LIMITS,
  type TrainingProfile,
} from '@/types/profile';
import type { Run } from '@/types/run';

const RECENT_DAY_COUNT = 30;
/** GPS reads a race a little long, so a run counts as a distance within this ratio of it. */
const DISTANCE_TOLERANCE = 0.05;

function getLevelForDistance(distanceM: number): Level {
  if (distanceM > GOAL_DISTANCE_M['10k'] * (1 + DISTANCE_TOLERANCE)) return 'over10k';
  return distanceM > GOAL_DISTANCE_M['5k'] * (1 + DISTANCE_TOLERANCE) ? 'from5to10k' : 'under5k';
}

function getHigherLevel(first: Level, second: Level): Level {
  return levelSchema.options.indexOf(first) > levelSchema.options.indexOf(second) ? first : second;
}

function toRaceResult(race: Run): TrainingProfile['recentRace'] {
  const distance = goalSchema.options.find(
    (goal) => Math.abs(race.distanceM / GOAL_DISTANCE_M[goal] - 1) <= DISTANCE_TOLERANCE,
  );
  return distance && isRaceTimePlausible(distance, race.movingTimeS)
    ? { distance, timeS: race.movingTimeS }
    : null;
}

function getLongestDistanceM(runs: readonly Run[]): number {
  return Math.max(0, ...runs.map((run) => run.distanceM));
}

/**
 * Updates the answers that a finished plan has outdated. The race sets the paces and the level,
 * but not the longest run: the next plan must not start from a race's distance.
 */
export function applyRecentRuns(
  profile: TrainingProfile,
  runs: Iterable<Run>,
  today: CalendarDate,
): TrainingProfile {
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  const recentRuns = [...runs].filter((run) => run.date >= firstDate);
  const race = recentRuns.find((run) => run.isRace);
  const { min, max } = PROFILE_LIMITS.longestRecentRunM;
  const longestM = getLongestDistanceM(recentRuns.filter((run) => !run.isRace));
  // A beginner stays on run/walk until the first race.
  const canAdvance = race !== undefined || (profile.level !== 'never' && longestM > 0);
  return {
    ...profile,
    level: canAdvance
      ? getHigherLevel(profile.level, getLevelForDistance(getLongestDistanceM(recentRuns)))
      : profile.level,
    longestRecentRunM:
      longestM < min ? profile.longestRecentRunM : Math.min(max, Math.floor(longestM / 100) * 100),
    recentRace: (race && toRaceResult(race)) ?? profile.recentRace,
  };
}
