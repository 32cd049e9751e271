import { router } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import { formatDate } from '@/lib/domain/format-date';
import { resumePlan } from '@/lib/stores/pause-actions';
import type { Pause } from '@/types/adaptation';
import type { CalendarDate } from '@/types/primitives';

import { ActionRow } from '../home/ActionRow';
import { MessageCard } from '../home/MessageCard';

export const PAUSE_ICONS = { illness: Thermometer, travel: Plane, absence: CirclePause };

export function PauseCard({ pause, today }: { pause: Pause; today: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const heading = {
    icon: PAUSE_ICONS[pause.reason],
    title: t(`plan.pause.titles.${pause.reason}`),
  };
  if (pause.endDate < today)
    return <MessageCard {...heading} message={t('plan.pause.pastMessage')} />;

  const hasStarted = pause.startDate <= today;
  const dates = {
    start: formatDate(pause.startDate, 'dayFullMonth'),
    end: formatDate(pause.endDate, 'dayFullMonth'),
  };
  const resumeAndNotify = async (): Promise<void> => {
    await resumePlan();
    showSuccessToast(t('plan.pause.resumed'));
  };
  return (
    <MessageCard
      {...heading}
      color={colors.long}
      message={t(hasStarted ? 'plan.pause.activeMessage' : 'plan.pause.futureMessage', dates)}
    >
      <ActionRow>
        <Button
          isCompact
          variant="secondary"
          label={t('plan.pause.edit')}
          onPress={() => router.navigate('/plan-pause')}
        />
        <Button
          isCompact
          variant="light"
          label={t(hasStarted ? 'plan.pause.resume' : 'plan.pause.cancel')}
          onPress={resumeAndNotify}
        />
      </ActionRow>
    </MessageCard>
  );
}
