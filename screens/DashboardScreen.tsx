import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { PersonalRecordsCard } from '@/components/PersonalRecordsCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useDashboard } from '@/hooks/use-dashboard';
import { useIsPremium } from '@/hooks/use-records';

import { AdherenceCard } from './dashboard/AdherenceCard';
import { CadenceCard } from './dashboard/CadenceCard';
import { DashboardTeaser } from './dashboard/DashboardTeaser';
import { PaceCard } from './dashboard/PaceCard';
import { VolumeCard } from './dashboard/VolumeCard';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const dashboard = useDashboard();
  const header = (
    <TabHeader
      title={t('dashboard.title')}
      trailing={<Chip icon={isPremium ? Crown : Lock} label={t('common.premium')} />}
    />
  );
  return (
    <Screen isTab header={header}>
      {isPremium ? (
        <>
          <PaceCard trend={dashboard.paceTrend} />
          <VolumeCard volume={dashboard.volume} />
          <CadenceCard points={dashboard.cadence} />
          <AdherenceCard adherence={dashboard.adherence} />
          <PersonalRecordsCard
            records={dashboard.personalRecords}
            onOpenRun={(runId) => router.navigate(`/run/${runId}`)}
          />
        </>
      ) : (
        <DashboardTeaser volume={dashboard.volume} />
      )}
    </Screen>
  );
}
