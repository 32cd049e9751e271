import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Stat';
import { colors } from '@/constants/theme';
import { usePlanState } from '@/hooks/use-plan-state';
import { formatPace } from '@/lib/domain/format';
import { getUpcomingWorkouts } from '@/lib/domain/plan-changes/plan-state';
import type { PaceTrend } from '@/lib/domain/premium/dashboard';
import type { CategoryPace } from '@/lib/domain/premium/pace-comparison';
import { EmptyHint } from '@/screens/premium/EmptyHint';
import { LabeledBar } from '@/screens/premium/LabeledBar';
import {
  CategoryComparisonRow,
  CategoryRow,
  PaceComparison,
} from '@/screens/premium/PaceComparison';
import { openWorkout } from '@/screens/workout/workout-routes';

function PaceCardFrame({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card accentColor={colors.accent}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function CategoryPaceRow({ pace }: { pace: CategoryPace }): ReactElement {
  const { t } = useTranslation();
  return (
    <CategoryRow category={pace.category}>
      <Figure
        variant="bodyStrong"
        value={formatPace(pace.paceSecPerKm)}
        unit={t('common.units.pace')}
      />
    </CategoryRow>
  );
}

function FirstRunButton(): ReactElement {
  const { t } = useTranslation();
  const state = usePlanState();
  const dueWorkout = state && getUpcomingWorkouts(state).find(({ date }) => date === state.today);
  return dueWorkout ? (
    <Button
      label={t('dashboard.pace.openTodayWorkout')}
      isCompact
      onPress={() => openWorkout(dueWorkout.id)}
    />
  ) : (
    <Button
      label={t('dashboard.pace.startFreeRun')}
      isCompact
      onPress={() => router.navigate('/run/live')}
    />
  );
}

function StartingPaceCard({ paces }: { paces: readonly CategoryPace[] }): ReactElement {
  const { t } = useTranslation();
  const [headline, ...others] = paces;
  if (!headline) {
    return (
      <PaceCardFrame title={t('dashboard.pace.title')}>
        <EmptyHint icon={Timer} message={t('dashboard.pace.empty')} />
        <FirstRunButton />
      </PaceCardFrame>
    );
  }
  return (
    <PaceCardFrame title={t(`dashboard.pace.titles.${headline.category}`)}>
      <Figure
        variant="largeFigure"
        value={formatPace(headline.paceSecPerKm)}
        unit={t('common.units.pace')}
      />
      <AppText variant="caption">{t('dashboard.pace.startingPoint')}</AppText>
      {others.map((pace) => (
        <CategoryPaceRow key={pace.category} pace={pace} />
      ))}
    </PaceCardFrame>
  );
}

export function PaceCard({ trend }: { trend: PaceTrend }): ReactElement {
  const { t } = useTranslation();
  const { weekCount, comparisons, unmatchedPaces } = trend;
  const [headline, ...others] = comparisons;
  if (!headline) return <StartingPaceCard paces={unmatchedPaces} />;

  const getPeriodLabel = (period: 'previous' | 'current'): string =>
    weekCount === null
      ? t(`dashboard.pace.runs.${period}`)
      : t(`dashboard.pace.${period}`, { count: weekCount });
  return (
    <PaceCardFrame title={t(`dashboard.pace.titles.${headline.category}`)}>
      <PaceComparison
        baselinePace={headline.baselinePace}
        currentPace={headline.currentPace}
        baselineLabel={getPeriodLabel('previous')}
        currentLabel={getPeriodLabel('current')}
      />
      {others.map((comparison) => (
        <CategoryComparisonRow key={comparison.category} comparison={comparison} />
      ))}
      {unmatchedPaces.map((pace) => (
        <CategoryPaceRow key={pace.category} pace={pace} />
      ))}
    </PaceCardFrame>
  );
}

/** The card's layout with its figures masked, for the teaser. */
export function LockedPaceCard(): ReactElement {
  const { t } = useTranslation();
  const value = t('dashboard.pace.hidden');
  return (
    <PaceCardFrame title={t('dashboard.pace.titles.easy')}>
      <Figure variant="largeFigure" value={value} unit={t('common.units.pace')} />
      <LabeledBar label={t('dashboard.pace.current', { count: 4 })} value={value} progress={1} />
      <LabeledBar
        label={t('dashboard.pace.previous', { count: 4 })}
        value={value}
        progress={1}
        color={colors.muted}
      />
    </PaceCardFrame>
  );
}
