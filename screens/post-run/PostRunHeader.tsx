import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { t } from '@/constants/i18n';
import { colors, spacing } from '@/constants/theme';
import { getWorkoutTitle } from '@/constants/workout-text';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { isWorkoutCompletedBy } from '@/lib/domain/plan/workout-status';
import { isNegligibleRun } from '@/lib/domain/runs/run-entry';
import { countRepeatsOnTarget } from '@/lib/domain/runs/segment-results';
import { describeRunStart } from '@/screens/runs/describe-run-start';
import type { Workout } from '@/types/plan';
import type { Run } from '@/types/run';

import { CelebrationBadge } from './CelebrationBadge';

interface Headline {
  title: string;
  subtitle: string;
  isCelebrated: boolean;
}

function describeWorkoutResult(run: Run, workout: Workout): string {
  const counts = countRepeatsOnTarget(run.segmentResults);
  if (!isHardWorkout(workout) || counts.repeatCount < 2) return getWorkoutTitle(workout);
  return workout.type === 'fartlek'
    ? t('runs.review.surgesOnTarget', counts)
    : t('runs.review.repeatsOnTarget', counts);
}

function getHeadline(run: Run, workout: Workout | null): Headline {
  const start = describeRunStart(run);
  if (isNegligibleRun(run)) {
    return { title: t('runs.review.partialTitle'), subtitle: start, isCelebrated: false };
  }
  // A treadmill's distance changes as it is typed, and the headline must not change with it.
  if (!workout || run.isTreadmill) {
    return { title: t('runs.review.runDoneTitle'), subtitle: start, isCelebrated: true };
  }
  if (!isWorkoutCompletedBy(workout, run)) {
    return {
      title: t('runs.review.partialTitle'),
      subtitle: t('runs.review.partial'),
      isCelebrated: false,
    };
  }
  return {
    title: t(workout.isRace ? 'runs.review.raceDoneTitle' : 'runs.review.workoutDoneTitle'),
    subtitle: describeWorkoutResult(run, workout),
    isCelebrated: true,
  };
}

export function PostRunHeader(props: { run: Run; workout: Workout | null }): ReactElement {
  const { title, subtitle, isCelebrated } = getHeadline(props.run, props.workout);
  return (
    <Row style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{subtitle}</AppText>
      </View>
      {isCelebrated ? (
        <CelebrationBadge />
      ) : (
        <IconDisc icon={Flag} size={52} color={colors.textSecondary} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The confetti falls over the map below.
  header: { zIndex: 1, marginTop: spacing.xs },
  text: { flex: 1 },
});
