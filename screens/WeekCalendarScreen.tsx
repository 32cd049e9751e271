import type { ReactElement } from 'react';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { InjuryWarning } from '@/components/InjuryWarning';
import { Screen } from '@/components/Screen';
import { useDraftPlan } from '@/hooks/use-draft-plan';
import { usePlanState } from '@/hooks/use-plan-state';
import { useIsPremium, useProfile } from '@/hooks/use-records';
import { getNotices, type Notice } from '@/lib/domain/adaptation/notices';
import {
  getUpcomingWorkouts,
  isPlanFinished,
  type PlanState,
} from '@/lib/domain/plan-changes/plan-state';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

import { SessionExpiredBanner } from './account/SessionExpiredBanner';
import { HomeHeader } from './home/HomeHeader';
import { NoticeCard } from './home/NoticeCard';
import { PlanCalendar } from './home/PlanCalendar';
import { QuickLinks } from './home/QuickLinks';
import { PlanStatusCard, PlanStatusView } from './plan/PlanStatusViews';
import { ReminderPrompt } from './reminders/ReminderPrompt';

/** While today's workout is due, only a notice that advises against it may push Start down. */
function getLeadingNoticeKinds(state: PlanState): Notice['kind'][] {
  const isWorkoutDue = getUpcomingWorkouts(state)[0]?.date === state.today;
  return isWorkoutDue ? ['pain', 'absence'] : ['pain', 'absence', 'fatigue', 'intensity'];
}

function ActivePlan({ state, hasDraft }: { state: PlanState; hasDraft: boolean }): ReactElement {
  const isPremium = useIsPremium();
  const profile = useProfile();
  // A draft already answers the offer of a new plan.
  const notices = getNotices(state, { isPremium, profile: hasDraft ? undefined : profile });
  const leadingKinds = getLeadingNoticeKinds(state);
  const renderNotices = (position: 'leading' | 'trailing'): ReactElement[] =>
    notices
      .filter(({ kind }) => leadingKinds.includes(kind) === (position === 'leading'))
      .map((notice) => <NoticeCard key={notice.id} state={state} notice={notice} />);
  // Remounts when a notice is removed, because the next card then moves under the finger.
  const doubleTapGuard = <DoubleTapGuard key={notices.map(({ id }) => id).join()} />;

  if (isPlanFinished(state)) {
    return (
      <>
        {renderNotices('leading')}
        <PlanStatusView status={hasDraft ? 'draft' : 'finished'} />
        <QuickLinks />
        {doubleTapGuard}
      </>
    );
  }
  return (
    <>
      {renderNotices('leading')}
      {/* The key moves the selection to the new day at midnight. */}
      <PlanCalendar key={`${state.plan.id}:${state.today}`} state={state}>
        {hasDraft && <PlanStatusCard status="replacementDraft" />}
        {renderNotices('trailing')}
        {/* The warning describes week 1. It stays on the Plan tab afterwards. */}
        {getPlanWeek(state.plan.startDate, state.today) <= 1 && <InjuryWarning plan={state.plan} />}
      </PlanCalendar>
      <ReminderPrompt />
      {doubleTapGuard}
    </>
  );
}

export function WeekCalendarScreen(): ReactElement {
  const state = usePlanState();
  const hasDraft = useDraftPlan() !== undefined;
  return (
    <Screen isTab header={<HomeHeader />}>
      <SessionExpiredBanner />
      {state ? (
        <ActivePlan state={state} hasDraft={hasDraft} />
      ) : (
        <>
          <PlanStatusView status={hasDraft ? 'draft' : 'noPlan'} />
          <QuickLinks />
        </>
      )}
    </Screen>
  );
}
