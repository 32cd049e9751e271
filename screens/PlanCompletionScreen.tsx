import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AccentGlow } from '@/components/AccentGlow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { navigateBack } from '@/components/navigation';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Figure, Stat, type StatProps } from '@/components/Stat';
import { StateView } from '@/components/StateView';
import { colors, spacing } from '@/constants/theme';
import { describeMinutes } from '@/constants/workout-text';
import { usePlanState } from '@/hooks/use-plan-state';
import { formatDuration, formatKm, formatNumber, formatPace } from '@/lib/domain/format';
import { isPlanFinished, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import {
  findGoalRun,
  getLongerGoal,
  summarizePlan,
  type TrainingSummary,
} from '@/lib/domain/plan-changes/plan-summary';
import type { Goal } from '@/types/profile';
import type { Run } from '@/types/run';

import { openRun } from './workout/workout-routes';

function openQuiz(goal?: Goal): void {
  router.navigate({ pathname: '/quiz', params: { goal } });
}

function RaceResultCard({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accentColor={colors.accent}
      isTinted
      onPress={() => openRun(run.id)}
      style={styles.result}
    >
      <AppText variant="label">{t('plan.completion.raceTime')}</AppText>
      <Figure variant="largeFigure" color={colors.accent} value={formatDuration(run.movingTimeS)} />
      <AppText variant="caption">
        {t('plan.completion.raceDetails', {
          distance: formatKm(run.distanceM),
          pace: formatPace(run.avgPaceSecPerKm),
        })}
      </AppText>
    </Card>
  );
}

function TotalsCard({ summary }: { summary: TrainingSummary }): ReactElement {
  const { t } = useTranslation();
  const km = t('common.units.km');
  const stats: StatProps[] = [
    { label: t('common.metrics.distance'), value: formatKm(summary.distanceM, 1), unit: km },
    {
      label: t('plan.completion.workouts'),
      value: formatNumber(summary.doneCount),
      unit: t('plan.completion.ofWorkoutCount', { workoutCount: summary.workoutCount }),
    },
    { label: t('common.metrics.time'), value: describeMinutes(summary.movingTimeS) },
    { label: t('plan.completion.longestRun'), value: formatKm(summary.longestRunM, 1), unit: km },
  ];
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('plan.completion.totals')}
      </AppText>
      <Row isWrapping>
        {stats.map((stat) => (
          <Row key={stat.label} style={styles.total}>
            <Stat {...stat} />
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function NextGoalActions({ state }: { state: PlanState }): ReactElement {
  const { t } = useTranslation();
  const { goal } = state.plan;
  const longerGoal = getLongerGoal(state);
  const nextGoal = longerGoal ?? goal;
  return (
    <>
      <Button
        label={t(longerGoal ? 'plan.completion.longerGoal' : 'plan.completion.repeatGoal', {
          goal: t(`common.goals.${nextGoal}`),
        })}
        onPress={() => openQuiz(nextGoal)}
      />
      <Button
        variant="ghost"
        label={t(longerGoal ? 'plan.completion.improveTime' : 'plan.completion.otherGoal')}
        onPress={() => openQuiz(longerGoal ? goal : undefined)}
      />
    </>
  );
}

export function PlanCompletionScreen(): ReactElement {
  const { t } = useTranslation();
  const state = usePlanState();
  if (!state || !isPlanFinished(state)) {
    return (
      <Screen header={<ScreenHeader />}>
        <StateView
          icon={Flag}
          title={t('plan.completion.unavailableTitle')}
          message={t('plan.completion.unavailableMessage')}
        >
          <Button label={t('common.back')} onPress={navigateBack} />
        </StateView>
      </Screen>
    );
  }
  const summary = summarizePlan(state);
  const goalRun = findGoalRun(state);
  const hasRuns = summary.movingTimeS > 0;
  const outcomeWithoutGoal = hasRuns ? 'trained' : 'noRuns';
  const outcome = goalRun ? 'goalReached' : outcomeWithoutGoal;
  return (
    <Screen
      header={<ScreenHeader />}
      background={<AccentGlow />}
      footer={<NextGoalActions state={state} />}
      contentStyle={styles.content}
    >
      <StateView
        icon={goalRun ? Trophy : Flag}
        title={t(`plan.completion.outcomes.${outcome}.title`)}
        message={t(`plan.completion.outcomes.${outcome}.message`)}
      />
      {goalRun && <RaceResultCard run={goalRun} />}
      {hasRuns && <TotalsCard summary={summary} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  result: { alignItems: 'center', gap: 0, paddingVertical: spacing.lg },
  total: { minWidth: '47%' },
});
