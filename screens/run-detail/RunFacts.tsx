import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getRunAppearance } from '@/constants/run-appearance';
import { colors } from '@/constants/theme';
import { getWorkoutTitle } from '@/constants/workout-text';
import { formatDuration } from '@/lib/domain/format';
import type { Workout } from '@/types/plan';
import type { Run } from '@/types/run';

const MIN_SHOWN_PAUSE_S = 10;

export function RunFacts({
  run,
  workout,
}: {
  run: Run;
  workout: Workout | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { originName, originIcon } = getRunAppearance(run);
  const elapsedS = (Date.parse(run.endedAt) - Date.parse(run.startedAt)) / 1000;
  return (
    <ListGroup title={t('runs.detail.more')}>
      {workout && (
        <ListRow
          icon={Target}
          title={t('runs.detail.workout')}
          description={getWorkoutTitle(workout)}
          onPress={() => router.navigate(`/workout/${workout.id}`)}
        />
      )}
      {run.fatigue !== null && (
        <ListRow
          icon={BatteryMedium}
          title={t('runs.rating.fatigue')}
          value={t('runs.rating.fatigueLevels', { returnObjects: true })[run.fatigue - 1]}
        />
      )}
      {run.painAreas.length > 0 && (
        <ListRow
          icon={HeartPulse}
          iconColor={colors.error}
          title={t('runs.rating.pain')}
          description={run.painAreas.map((area) => t(`common.bodyAreas.${area}`)).join(', ')}
        />
      )}
      {run.avgCadenceSpm !== null && (
        <ListRow
          icon={Activity}
          title={t('common.metrics.cadence')}
          value={`${run.avgCadenceSpm} ${t('common.units.cadence')}`}
        />
      )}
      {elapsedS - run.movingTimeS >= MIN_SHOWN_PAUSE_S && (
        <ListRow
          icon={Timer}
          title={t('runs.detail.elapsedTime')}
          value={formatDuration(elapsedS)}
        />
      )}
      <ListRow icon={originIcon} title={t('runs.detail.source')} value={originName} />
    </ListGroup>
  );
}
