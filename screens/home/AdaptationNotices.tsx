import { router } from 'expo-router';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import { useIsPremium } from '@/hooks/use-records';
import type { Notice } from '@/lib/domain/adaptation/notices';
import { isIntensityAdjustable, type Proposal } from '@/lib/domain/adaptation/proposals';
import { formatNumber } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { getUpcomingWorkouts, type PlanState } from '@/lib/domain/plan-changes/plan-state';
import { isHardWorkout } from '@/lib/domain/plan/segments';
import { acceptEasing, dismissNotice, undoAdjustment } from '@/lib/stores/adaptation-actions';
import type { EasingAdjustment } from '@/types/adaptation';

import { getAdjustmentAppearance } from '../plan/adjustment-appearance';
import { openWorkout } from '../workout/workout-routes';
import { ActionRow } from './ActionRow';
import { MessageCard } from './MessageCard';

export interface NoticeProps<Kind extends Notice['kind']> {
  state: PlanState;
  notice: Extract<Notice, { kind: Kind }>;
}

interface AcceptButtonProps {
  label: string;
  proposal: Proposal<EasingAdjustment>;
}

/** Renders nothing when no workout is left to ease. */
function AcceptButton({ label, proposal }: AcceptButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (proposal.easings.length === 0) return null;
  const acceptAndNotify = async (): Promise<void> => {
    await acceptEasing(proposal);
    showSuccessToast(t('adaptation.applied'));
  };
  return <Button isCompact variant="light" label={label} onPress={acceptAndNotify} />;
}

export function PainNotice({ notice }: NoticeProps<'pain'>): ReactElement {
  const { t } = useTranslation();
  const areas = notice.areas.map((area) => t(`common.bodyAreas.${area}`)).join(', ');
  const hasChestPain = notice.areas.includes('chest');
  return (
    <MessageCard
      icon={HeartPulse}
      color={colors.error}
      title={t('adaptation.pain.title', { areas })}
      message={t(hasChestPain ? 'adaptation.pain.chestMessage' : 'adaptation.pain.message')}
      onDismiss={() => dismissNotice(notice.id)}
    >
      {hasChestPain ? (
        <Button
          isCompact
          variant="light"
          label={t('plan.options.pause')}
          onPress={() => router.navigate('/plan-pause')}
        />
      ) : (
        <AcceptButton label={t('adaptation.pain.easyWeek')} proposal={notice.proposal} />
      )}
    </MessageCard>
  );
}

export function FatigueNotice({ notice }: NoticeProps<'fatigue'>): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const workout = notice.proposal.easings[0]?.original;
  return (
    <MessageCard
      icon={BatteryLow}
      color={colors.warning}
      title={t('adaptation.fatigue.title')}
      message={
        workout
          ? t('adaptation.fatigue.swapMessage', { date: formatDate(workout.date, 'medium') })
          : t('adaptation.fatigue.restMessage')
      }
      onDismiss={() => dismissNotice(notice.id)}
    >
      <AcceptButton label={t('adaptation.fatigue.swap')} proposal={notice.proposal} />
      {!isPremium && workout && isHardWorkout(workout) && (
        <Button
          variant="ghost"
          label={t('adaptation.premium.link')}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </MessageCard>
  );
}

export function IntensityNotice({ state, notice }: NoticeProps<'intensity'>): ReactElement | null {
  const { t } = useTranslation();
  const workout = getUpcomingWorkouts(state).find(isIntensityAdjustable);
  if (!workout) return null;
  const { icon, title, reason } = getAdjustmentAppearance(notice.adjustment);
  const factor = formatNumber(workout.intensityFactor, 2);
  const undoAndNotify = async (): Promise<void> => {
    await undoAdjustment(notice.adjustment.id);
    showSuccessToast(t('adaptation.undone'));
  };
  return (
    <MessageCard
      icon={icon}
      color={colors.accent}
      title={title}
      message={t('adaptation.intensityMessage', { reason, factor })}
      onDismiss={() => dismissNotice(notice.id)}
    >
      <ActionRow>
        <Button isCompact variant="secondary" label={t('common.undo')} onPress={undoAndNotify} />
        <Button
          isCompact
          variant="light"
          label={t('adaptation.openAdjustedWorkout')}
          onPress={() => openWorkout(workout.id)}
        />
      </ActionRow>
    </MessageCard>
  );
}
