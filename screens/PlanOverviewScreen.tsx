import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { InjuryWarning } from '@/components/InjuryWarning';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { showFailureToast } from '@/components/toast';
import { WeeklyVolumeChart } from '@/components/WeeklyVolumeChart';
import { colors } from '@/constants/theme';
import { useDraftPlan } from '@/hooks/use-draft-plan';
import { useActivePlan, useProfile, useWorkoutProgress } from '@/hooks/use-records';
import { haveSameTrainingAnswers } from '@/lib/domain/plan/plan-request';
import { isRaceDateTooClose } from '@/lib/domain/plan/schedule';
import { useDeviceStore } from '@/lib/stores/device-store';
import { discardDraftPlan, refreshDraftStartDate } from '@/lib/stores/draft-plan';
import type { Plan, Workout } from '@/types/plan';

import { DraftActions } from './plan-creation/DraftActions';
import { DraftWeekCard } from './plan-creation/DraftWeekCard';
import { listPlanInsights } from './plan-creation/plan-insights';
import { PlanSummary } from './plan-creation/PlanSummary';
import { RaceDateTooClose } from './plan-creation/RaceDateTooClose';
import { ReadinessCard } from './plan-creation/ReadinessCard';
import { WorkoutPreviewSheet } from './plan-creation/WorkoutPreviewSheet';

const MIN_MARATHON_AGE = 18;

function OutdatedDraftBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={Info}
      title={t('planCreation.overview.outdated.title')}
      message={t('planCreation.overview.outdated.message')}
    >
      <Button
        isCompact
        variant="light"
        label={t('planCreation.overview.outdated.action')}
        onPress={() => router.replace('/plan-creation/generating')}
      />
    </Banner>
  );
}

function DraftOverview({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { notice } = useLocalSearchParams<{ notice?: 'refused' }>();
  const workouts = useWorkoutProgress(plan.id).map(({ workout }) => workout);
  const hasActivePlan = useActivePlan() !== undefined;
  const [previewedWorkout, setPreviewedWorkout] = useState<Workout | null>(null);
  const profile = useProfile();
  const isOutdated = profile !== undefined && !haveSameTrainingAnswers(profile, plan.profile);
  const isReady = plan.readiness === 'ready';
  const readinessCard = (
    <ReadinessCard plan={plan} workouts={workouts} isFixOffered={!isOutdated} />
  );
  return (
    <Screen
      header={
        <HeaderBar>
          <Chip
            icon={plan.source === 'ai' ? Sparkles : ClipboardList}
            label={t(`planCreation.overview.sources.${plan.source}`)}
          />
          <IconButton icon={X} label={t('common.close')} onPress={() => router.dismissTo('/')} />
        </HeaderBar>
      }
      footer={<DraftActions plan={plan} />}
    >
      <PlanSummary plan={plan} workouts={workouts} />
      {notice === 'refused' && (
        <Banner icon={Info} color={colors.long} message={t('planCreation.overview.refusal')} />
      )}
      {isOutdated && <OutdatedDraftBanner />}
      {plan.goal === 'marathon' && plan.profile.age < MIN_MARATHON_AGE && (
        <Banner icon={TriangleAlert} message={t('planCreation.overview.minorMarathon')} />
      )}
      {!isReady && readinessCard}
      <InjuryWarning plan={plan} />
      <WeeklyVolumeChart workouts={workouts} />
      {isReady && readinessCard}
      {plan.phases.map((phase, weekIndex) => (
        <DraftWeekCard
          key={weekIndex}
          week={weekIndex + 1}
          phase={phase}
          workouts={workouts.filter(({ week }) => week === weekIndex + 1)}
          onOpenWorkout={setPreviewedWorkout}
        />
      ))}
      <Card accentColor={colors.accent} isTinted>
        <AppText role="heading" variant="label" color={colors.accent}>
          {t('planCreation.overview.method')}
        </AppText>
        <AppText>{plan.methodNotes}</AppText>
      </Card>
      <ListGroup title={t('planCreation.insights.title')}>
        {listPlanInsights({ plan, workouts }).map((insight) => (
          <ListRow key={insight.title} {...insight} />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        label={t('planCreation.overview.editAnswers')}
        onPress={() => router.replace('/quiz')}
      />
      {hasActivePlan && (
        <Button
          variant="secondary"
          label={t('planCreation.overview.discard')}
          onPress={discardDraftPlan}
        />
      )}
      {previewedWorkout && (
        <WorkoutPreviewSheet workout={previewedWorkout} onClose={() => setPreviewedWorkout(null)} />
      )}
    </Screen>
  );
}

export function PlanOverviewScreen(): ReactElement {
  const plan = useDraftPlan();
  const today = useDeviceStore((state) => state.today);
  const hasDraft = plan !== undefined;

  useEffect(() => {
    refreshDraftStartDate().catch(showFailureToast);
  }, [today]);

  // Accepting or discarding leaves no draft, on this phone or on another.
  useFocusEffect(
    useCallback(() => {
      if (!hasDraft) router.dismissTo('/');
    }, [hasDraft]),
  );

  if (!plan) return <Screen />;
  const { raceDate } = plan.profile;
  return raceDate !== null && isRaceDateTooClose(raceDate, today) ? (
    <RaceDateTooClose raceDate={raceDate} />
  ) : (
    <DraftOverview key={plan.id} plan={plan} />
  );
}
