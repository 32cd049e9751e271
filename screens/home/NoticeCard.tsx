import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import type { Notice } from '@/lib/domain/adaptation/notices';
import { formatDate } from '@/lib/domain/format-date';
import { countPauseDays } from '@/lib/domain/plan-changes/pause';
import { dismissNotice } from '@/lib/stores/adaptation-actions';
import { returnFromAbsence } from '@/lib/stores/pause-actions';

import { openWorkout } from '../workout/workout-routes';
import { ActionRow } from './ActionRow';
import { FatigueNotice, IntensityNotice, type NoticeProps, PainNotice } from './AdaptationNotices';
import { MessageCard } from './MessageCard';

function AbsenceNotice({ notice }: NoticeProps<'absence'>): ReactElement {
  const { t } = useTranslation();
  const easeReturn = async (): Promise<void> => {
    await returnFromAbsence(notice.period);
    showSuccessToast(t('adaptation.applied'));
  };
  return (
    <MessageCard
      icon={Hourglass}
      color={colors.warning}
      title={t('adaptation.absence.title', { count: countPauseDays(notice.period) })}
      message={t('adaptation.absence.message')}
      onDismiss={() => dismissNotice(notice.id)}
    >
      <ActionRow>
        <Button
          isCompact
          variant="light"
          label={t('adaptation.absence.easeReturn')}
          onPress={easeReturn}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('adaptation.newPlan')}
          onPress={() => router.navigate('/quiz')}
        />
      </ActionRow>
    </MessageCard>
  );
}

function MissedNotice({ notice }: NoticeProps<'missed'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon={CalendarX}
      title={t('adaptation.missed.title', { weekday: formatDate(notice.workout.date, 'weekday') })}
      message={t('adaptation.missed.message')}
      onDismiss={() => dismissNotice(notice.id)}
    >
      <Button
        isCompact
        variant="secondary"
        label={t('adaptation.missed.action')}
        onPress={() => openWorkout(notice.workout.id)}
      />
    </MessageCard>
  );
}

function ProfileNotice({ notice }: NoticeProps<'profile'>): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageCard
      icon={UserPen}
      color={colors.accent}
      title={t('adaptation.profile.title')}
      message={t('adaptation.profile.message')}
      onDismiss={() => dismissNotice(notice.id)}
    >
      <Button
        isCompact
        variant="light"
        label={t('adaptation.newPlan')}
        onPress={() => router.navigate('/plan-creation/generating')}
      />
    </MessageCard>
  );
}

export function NoticeCard({ state, notice }: NoticeProps<Notice['kind']>): ReactElement {
  switch (notice.kind) {
    case 'pain':
      return <PainNotice state={state} notice={notice} />;
    case 'fatigue':
      return <FatigueNotice state={state} notice={notice} />;
    case 'intensity':
      return <IntensityNotice state={state} notice={notice} />;
    case 'absence':
      return <AbsenceNotice state={state} notice={notice} />;
    case 'missed':
      return <MissedNotice state={state} notice={notice} />;
    case 'profile':
      return <ProfileNotice state={state} notice={notice} />;
  }
}
