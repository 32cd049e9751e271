import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentChart } from '@/components/SegmentChart';
import { type StatProps, StatRow } from '@/components/Stat';
import { t } from '@/constants/i18n';
import { formatDuration, formatKm, formatNumber, formatPace } from '@/lib/domain/format';
import { getExpectedEffort, isEffortBased } from '@/lib/domain/plan/effort';
import {
  getMidPace,
  getTargetSegments,
  getTotalDistanceM,
  getTotalDurationS,
  isHardWorkout,
} from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Workout } from '@/types/plan';
import type { Run } from '@/types/run';

const MAX_MINUTES_WITHOUT_HOURS = 99;

function getDurationStat(durationS: number): StatProps {
  const label = t('common.metrics.duration');
  const minutes = Math.round(durationS / 60);
  return minutes > MAX_MINUTES_WITHOUT_HOURS
    ? { label, value: formatDuration(minutes * 60) }
    : { label, value: formatNumber(minutes), unit: t('common.units.min') };
}

function getIntensityStat(workout: Workout, isPacePreferred: boolean): StatProps {
  const mainSegment = getTargetSegments(workout).find(({ kind }) => kind === 'run');
  if (!isPacePreferred || !mainSegment || isEffortBased(workout)) {
    const value = formatNumber(getExpectedEffort(workout));
    return { label: t('common.metrics.effort'), value, unit: t('common.units.outOfTen') };
  }
  return {
    label: t(isHardWorkout(workout) ? 'workout.hardPace' : 'common.metrics.pace'),
    value: formatPace(getMidPace(mainSegment)),
    unit: t('common.units.pace'),
  };
}

// A continuous run is drawn low, so that its even bars do not read as repeats.
const CHART_HEIGHTS = { continuous: 24, stepped: 48 };

interface WorkoutStatsProps {
  workout: Workout;
  /** Shows the target pace in place of the effort, where the workout has one. */
  isPacePreferred?: boolean;
}

/** The segment chart over the workout's targets. */
export function WorkoutStats({
  workout,
  isPacePreferred = false,
}: WorkoutStatsProps): ReactElement {
  const { t } = useTranslation();
  const segments = getTargetSegments(workout);
  const distance = formatKm(getTotalDistanceM(segments), 1);
  return (
    <>
      <SegmentChart
        segments={segments}
        category={getWorkoutCategory(workout)}
        height={segments.length === 1 ? CHART_HEIGHTS.continuous : CHART_HEIGHTS.stepped}
      />
      <StatRow
        stats={[
          { label: t('common.metrics.distance'), value: distance, unit: t('common.units.km') },
          getDurationStat(getTotalDurationS(segments)),
          getIntensityStat(workout, isPacePreferred),
        ]}
      />
    </>
  );
}

/** What was run, for a workout that is done. */
export function WorkoutResultStats({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const distance = formatKm(run.distanceM);
  const pace = formatPace(run.avgPaceSecPerKm);
  return (
    <StatRow
      stats={[
        { label: t('common.metrics.distance'), value: distance, unit: t('common.units.km') },
        { label: t('common.metrics.time'), value: formatDuration(run.movingTimeS) },
        { label: t('common.metrics.pace'), value: pace, unit: t('common.units.pace') },
      ]}
    />
  );
}
