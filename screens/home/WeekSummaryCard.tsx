import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CompletionRing } from '@/components/CompletionRing';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, spacing } from '@/constants/theme';
import { formatKm } from '@/lib/domain/format';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { summarizeWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

export function WeekSummaryCard({ state, week }: { state: PlanState; week: number }): ReactElement {
  const { t } = useTranslation();
  const { doneCount, workoutCount, distanceM, plannedDistanceM } = summarizeWeek(state, week);
  const distance = formatKm(distanceM, 1);
  const plannedDistance = formatKm(plannedDistanceM, 1);
  const isCurrentWeek = week === getPlanWeek(state.plan.startDate, state.today);
  return (
    <Card
      accessibilityLabel={t('home.summary.description', {
        week,
        doneCount,
        workoutCount,
        distance,
        plannedDistance,
      })}
      onPress={() => router.navigate('/plan')}
      style={styles.card}
    >
      <Row gap={spacing.lg}>
        <CompletionRing doneCount={doneCount} totalCount={workoutCount} />
        <View style={styles.text}>
          <Figure
            value={distance}
            unit={t('home.summary.ofDistance', { distance: plannedDistance })}
          />
          <AppText variant="caption">
            {isCurrentWeek ? t('home.summary.currentWeek') : t('home.summary.otherWeek', { week })}
          </AppText>
        </View>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md }, text: { flex: 1 } });
