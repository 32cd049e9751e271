import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Stat';
import { WorkoutRow } from '@/components/WorkoutRow';
import { colors } from '@/constants/theme';
import { getPhaseName } from '@/constants/workout-text';
import { formatKm } from '@/lib/domain/format';
import { getVolumeM } from '@/lib/domain/plan/weeks';
import type { Phase, Workout } from '@/types/plan';

import { ExpandableCard } from '../plan/ExpandableCard';

interface DraftWeekCardProps {
  week: number;
  phase: Phase;
  workouts: readonly Workout[];
  onOpenWorkout: (workout: Workout) => void;
}

export function DraftWeekCard({
  week,
  phase,
  workouts,
  onOpenWorkout,
}: DraftWeekCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExpandableCard
      isInitiallyExpanded={week === 1}
      header={
        <>
          <AppText variant="bodyStrong" style={styles.title}>
            {t('planCreation.overview.week', { week })}
            <AppText color={colors.textSecondary}>
              {t('planCreation.overview.weekPhase', { phase: getPhaseName(phase) })}
            </AppText>
          </AppText>
          <Figure
            value={formatKm(getVolumeM(workouts), 1)}
            unit={t('common.units.km')}
            variant="bodyStrong"
          />
        </>
      }
    >
      {workouts.map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} onPress={() => onOpenWorkout(workout)} />
      ))}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
