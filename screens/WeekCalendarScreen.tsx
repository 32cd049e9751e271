import type { ReactElement } from 'react';

import { InjuryWarning } from '@/components/InjuryWarning';
import { Screen } from '@/components/Screen';
import { useDraftPlan } from '@/hooks/use-draft-plan';
import { usePlanState } from '@/hooks/use-plan-state';
import { useIsPremium, useProfile } from '@/hooks/use-records';
import { getNotices, type Notice } from '@/lib/domain/adaptation/notices';
import { isPlanFinished, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { getPlanWeek } from '@/lib/domain/plan/schedule';

import { SessionExpiredBanner } from './account/SessionExpiredBanner';
import { HomeHeader } from './home/HomeHeader';
import { NoticeCard } from './home/NoticeCard';
import { PlanCalendar } from './home/PlanCalendar';
import { QuickLinks } from './home/QuickLinks';
import { PlanStatusCard, PlanStatusView } from './plan/PlanStatusViews';
import { ReminderPrompt } from './reminders/ReminderPrompt';

/** These change how the runner should train today, so they go above the calendar. */
const URGENT_NOTICE_KINDS: readonly Notice['kind'][] = ['pain', 'fatigue', 'intensity', 'absence'];

function ActivePlan({ state, hasDraft }: { state: PlanState; hasDraft: boolean }): ReactElement {
  const isPremium = useIsPremium();
  const profile = useProfile();
  // A draft already answers the offer of a new plan.
  const notices = getNotices(state, { isPremium, profile: hasDraft ? undefined : profile });
  const renderNotices = (isUrgent: boolean): ReactElement[] =>
    notices
      .filter(({ kind }) => URGENT_NOTICE_KINDS.includes(kind) === isUrgent)
      .map((notice) => <NoticeCard key={notice.id} state={state} notice={notice} />);

  if (isPlanFinished(state)) {
    return (
      <>
        {renderNotices(true)}
        <PlanStatusView status={hasDraft ? 'draft' : 'finished'} />
        <QuickLinks />
      </>
    );
  }
  const isFirstWeek = getPlanWeek(state.plan.startDate, state.today) <= 1;
  return (
    <>
      {renderNotices(true)}
      {isFirstWeek && <InjuryWarning plan={state.plan} />}
      {/* The key moves the selection to the new day at midnight. */}
      <PlanCalendar key={`${state.plan.id}:${state.today}`} state={state}>
        {hasDraft && <PlanStatusCard status="replacementDraft" />}
        {renderNotices(false)}
      </PlanCalendar>
      {!isFirstWeek && <InjuryWarning plan={state.plan} />}
      <ReminderPrompt />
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
