import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { InjuryWarning } from '@/components/InjuryWarning';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { WeeklyVolumeChart } from '@/components/WeeklyVolumeChart';
import { useDraftPlan } from '@/hooks/use-draft-plan';
import { usePlanState } from '@/hooks/use-plan-state';
import { getActiveAdjustments } from '@/lib/domain/adaptation/adjustment-log';
import { canPausePlan, findOpenPause } from '@/lib/domain/plan-changes/pause';
import { isPlanFinished, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { isPlanWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

import { MessageCard } from './home/MessageCard';
import { PauseCard } from './pause/PauseCard';
import { AdjustmentList } from './plan/AdjustmentList';
import { AutomaticAdaptationRow } from './plan/AutomaticAdaptationRow';
import { PlanProgressCard } from './plan/PlanProgressCard';
import { PlanStatusCard, PlanStatusView } from './plan/PlanStatusViews';
import { PlanWeekCard } from './plan/PlanWeekCard';

function openPause(): void {
  router.navigate('/plan-pause');
}

function PlanContent({ state, hasDraft }: { state: PlanState; hasDraft: boolean }): ReactElement {
  const { t } = useTranslation();
  const { plan, progress, today } = state;
  const currentWeek = getPlanWeek(plan.startDate, today);
  const pause = findOpenPause(state);
  const adjustments = getActiveAdjustments(state.adjustments).filter(
    (adjustment) => adjustment.kind !== 'pause' || adjustment.easings.length > 0,
  );
  return (
    <>
      {hasDraft && <PlanStatusCard status="replacementDraft" />}
      {isPlanFinished(state) && <PlanStatusCard status="finished" />}
      {pause && <PauseCard pause={pause} today={today} />}
      <PlanProgressCard state={state} />
      <WeeklyVolumeChart
        workouts={progress.map(({ workout }) => workout)}
        currentWeek={isPlanWeek(currentWeek) ? currentWeek : undefined}
      />
      <InjuryWarning plan={plan} />
      {plan.phases.map((_, weekIndex) => (
        <PlanWeekCard
          key={`${plan.id}:${currentWeek}:${weekIndex}`}
          state={state}
          week={weekIndex + 1}
        />
      ))}
      <AdjustmentList
        state={state}
        adjustments={adjustments}
        title={t('adaptation.historyTitle')}
      />
      <ListGroup title={t('plan.options.title')}>
        {canPausePlan(state) && (
          <ListRow
            icon={Pause}
            title={t(pause ? 'plan.options.editPause' : 'plan.options.pause')}
            description={t('plan.options.pauseDescription')}
            onPress={openPause}
          />
        )}
        <ListRow
          icon={RefreshCw}
          title={t('plan.options.newPlan')}
          description={t('plan.options.newPlanDescription')}
          onPress={() => router.navigate('/quiz')}
        />
        <AutomaticAdaptationRow />
      </ListGroup>
      {plan.methodNotes !== '' && (
        <MessageCard icon={Lightbulb} title={t('plan.method')} message={plan.methodNotes} />
      )}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const state = usePlanState();
  const hasDraft = useDraftPlan() !== undefined;
  const pauseButton = state && canPausePlan(state) && (
    <IconButton icon={Pause} label={t('plan.options.pause')} onPress={openPause} />
  );
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.plan')} trailing={pauseButton} />}>
      {state ? (
        <PlanContent state={state} hasDraft={hasDraft} />
      ) : (
        <PlanStatusView status={hasDraft ? 'draft' : 'noPlan'} />
      )}
    </Screen>
  );
}
