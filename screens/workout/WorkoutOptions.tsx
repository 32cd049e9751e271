import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Route from 'lucide-react-native/icons/route';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSuccessToast } from '@/components/toast';
import { useIsPremium } from '@/hooks/use-records';
import { formatKm } from '@/lib/domain/format';
import { checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import { getPlanWeek } from '@/lib/domain/plan/schedule';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { applyWorkoutChange } from '@/lib/stores/workout-actions';

import { AutomaticAdaptationRow } from '../plan/AutomaticAdaptationRow';
import { openRun } from './workout-routes';
import type { WorkoutSectionProps } from './WorkoutFooter';

/** The secondary actions of a workout that is not done. Renders nothing when none applies. */
export function WorkoutOptions({ state, progress }: WorkoutSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const { workout, status } = progress;
  const easing = { kind: 'ease', workoutId: workout.id } as const;
  const canEase = checkWorkoutChange(easing, state).verdict === 'allowed';
  const canLog = workout.week <= getPlanWeek(state.plan.startDate, state.today);
  if (status === 'done' || !(canEase || canLog)) return null;

  const easeWorkout = async (): Promise<void> => {
    await applyWorkoutChange(easing);
    showSuccessToast(t('workout.easeDone'));
  };

  return (
    <ListGroup>
      {state.runs
        .filter((run) => run.workoutId === workout.id)
        .map((run) => (
          <ListRow
            key={run.id}
            icon={Route}
            title={t('workout.runOfDistance', { distance: formatKm(run.distanceM) })}
            description={t('workout.partialRunDescription')}
            onPress={() => openRun(run.id)}
          />
        ))}
      {canLog && (
        <ListRow
          icon={SquarePen}
          title={t('workout.logManually')}
          description={t('workout.logManuallyDescription')}
          onPress={() =>
            router.navigate({ pathname: '/run/manual', params: { workoutId: workout.id } })
          }
        />
      )}
      {canEase && (
        <ListRow
          icon={Feather}
          title={t('workout.ease')}
          description={t('workout.easeDescription')}
          onPress={easeWorkout}
        />
      )}
      {status === 'planned' && isHardWorkout(workout) && !isPremium && <AutomaticAdaptationRow />}
    </ListGroup>
  );
}
