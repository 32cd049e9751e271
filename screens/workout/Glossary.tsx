import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import type { workout as workoutStrings } from '@/constants/strings/workout';
import { isEffortBased, isWalkOnly } from '@/lib/domain/plan/effort';
import type { Workout } from '@/types/plan';
import type { Level } from '@/types/profile';

import { ExpandableCard } from '../plan/ExpandableCard';

type Term = keyof typeof workoutStrings.glossary.terms;

function getTerms(workout: Workout): Term[] {
  const hasWarmup = workout.segments.some(({ kind }) => kind === 'warmup');
  const terms: (Term | false)[] = [
    workout.type !== 'rest' && !workout.isRace && workout.type,
    workout.paceZone === 'threshold' && 'threshold',
    hasWarmup && 'warmup',
    hasWarmup && !isWalkOnly(workout) && 'jog',
    !isEffortBased(workout) && 'pace',
    'effort',
    workout.intensityFactor !== 1 && 'intensity',
  ];
  return terms.filter((term) => term !== false);
}

/** Explains the terms that this workout uses. It starts open for a beginner. */
export function Glossary({ workout, level }: { workout: Workout; level: Level }): ReactElement {
  const { t } = useTranslation();
  return (
    <ExpandableCard
      isInitiallyExpanded={level === 'never' || level === 'under5k'}
      header={
        <>
          <IconDisc icon={BookOpen} size={36} />
          <AppText variant="bodyStrong" style={styles.title}>
            {t('workout.glossary.title')}
          </AppText>
        </>
      }
    >
      {getTerms(workout).map((term) => (
        <View key={term} accessible>
          <AppText variant="captionStrong">{t(`workout.glossary.terms.${term}.name`)}</AppText>
          <AppText variant="caption">{t(`workout.glossary.terms.${term}.text`)}</AppText>
        </View>
      ))}
    </ExpandableCard>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
