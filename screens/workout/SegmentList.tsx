import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { getSegmentColor } from '@/components/SegmentChart';
import { Figure } from '@/components/Stat';
import type { workout as workoutStrings } from '@/constants/strings/workout';
import { colors, radii, spacing } from '@/constants/theme';
import { describeStepAmount, getStepName } from '@/constants/workout-text';
import { formatPaceRange } from '@/lib/domain/format';
import { isEffortBased } from '@/lib/domain/plan/effort';
import {
  getTargetSegments,
  groupSegments,
  isHardWorkout,
  isWalk,
} from '@/lib/domain/plan/segments';
import { getWorkoutCategory } from '@/lib/domain/plan/workout-category';
import type { Segment, Workout } from '@/types/plan';

interface SegmentRowProps {
  segment: Segment;
  workout: Workout;
}

function getInstructionKey({
  segment,
  workout,
}: SegmentRowProps): keyof typeof workoutStrings.instructions {
  if (isWalk(segment)) return 'walk';
  if (segment.kind === 'recovery') return workout.type === 'fartlek' ? 'jog' : 'recovery';
  if (segment.kind !== 'run' || isEffortBased(workout)) return 'jog';
  if (!isHardWorkout(workout)) return 'steady';
  return workout.paceZone ?? 'interval';
}

function SegmentTarget({ segment, workout }: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const isAnyPace = segment.kind === 'recovery' || isWalk(segment);
  if (isAnyPace || isEffortBased(workout)) {
    return (
      <AppText variant="caption">
        {t(isAnyPace ? 'workout.anyPace' : 'workout.conversationPace')}
      </AppText>
    );
  }
  return (
    <Figure variant="bodyStrong" value={formatPaceRange(segment)} unit={t('common.units.pace')} />
  );
}

function SegmentRow({ segment, workout }: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const category = getWorkoutCategory(workout);
  const name = getStepName(segment, category);
  return (
    <Row accessible role="listitem">
      <View style={[styles.marker, { backgroundColor: getSegmentColor(segment, category) }]} />
      <View style={styles.text}>
        <Row isSpread isWrapping gap={0} style={styles.heading}>
          <AppText variant="bodyStrong">{name}</AppText>
          <SegmentTarget segment={segment} workout={workout} />
        </Row>
        <AppText variant="caption">
          {t(`workout.instructions.${getInstructionKey({ segment, workout })}`, {
            amount: describeStepAmount(segment),
          })}
        </AppText>
      </View>
    </Row>
  );
}

export function SegmentList({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {groupSegments(getTargetSegments(workout)).map((block, blockIndex) => {
        const repeatCount = block[0]?.repeat ?? 1;
        return (
          <Card key={blockIndex} shape="row" style={styles.block}>
            {repeatCount > 1 && (
              <Row gap={6}>
                <Repeat size={14} color={colors.accent} />
                <AppText variant="label" color={colors.accent}>
                  {t('workout.repeatCount', { count: repeatCount })}
                </AppText>
              </Row>
            )}
            {block.map((segment) => (
              <SegmentRow key={segment.kind} segment={segment} workout={workout} />
            ))}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  block: { paddingVertical: spacing.md },
  marker: { alignSelf: 'stretch', width: spacing.xs, borderRadius: radii.pill },
  text: { flex: 1 },
  heading: { columnGap: spacing.md },
});
