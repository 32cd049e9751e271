import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { formatDate } from '@/lib/domain/format-date';
import { clearRaceDate } from '@/lib/stores/draft-plan';
import type { CalendarDate } from '@/types/primitives';

import { GenerationLayout } from './GenerationLayout';

export function RaceDateTooClose({ raceDate }: { raceDate: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <GenerationLayout
      title={t('planCreation.raceDateTooClose.title')}
      message={t('planCreation.raceDateTooClose.message', {
        date: formatDate(raceDate, 'dayFullMonth'),
      })}
    >
      <Button label={t('planCreation.raceDateTooClose.startToday')} onPress={clearRaceDate} />
      <Button
        label={t('planCreation.raceDateTooClose.chooseDate')}
        variant="secondary"
        onPress={() => router.replace('/quiz/goal')}
      />
    </GenerationLayout>
  );
}
