import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { showFailureToast, showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import { useSettings } from '@/hooks/use-records';
import { formatTimeOfDay } from '@/lib/domain/format-date';
import { getServices } from '@/lib/services/services';
import { useDeviceStore } from '@/lib/stores/device-store';
import {
  refreshHealthAccess,
  requestHealthAccess,
  setHealthSyncEnabled,
  syncHealth,
  useHealthStore,
} from '@/lib/stores/health-sync';

import { HealthIntro } from './health/HealthIntro';
import { HealthPermissions } from './health/HealthPermissions';

function useProviderName(): string {
  return useTranslation().t(`health.providers.${getServices().health.provider}`);
}

function MissingStoreView({ access }: { access: 'notInstalled' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const canInstall = access === 'notInstalled';
  return (
    <StateView
      icon={canInstall ? HeartPulse : HeartOff}
      title={t(`health.access.${access}.title`)}
      message={t(`health.access.${access}.message`, { provider })}
    >
      <Button
        label={t(`health.access.${access}.action`)}
        onPress={
          canInstall ? getServices().health.openSettings : () => router.navigate('/run/manual')
        }
      />
    </StateView>
  );
}

function AccessBanner({ access }: { access: 'denied' | 'readOnly' | 'writeOnly' }): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  return (
    <Banner
      icon={ShieldAlert}
      title={t(`health.access.${access}.title`)}
      message={t(`health.access.${access}.message`, { provider })}
    >
      {access === 'denied' && (
        <Button label={t('health.requestAccess')} isCompact onPress={requestHealthAccess} />
      )}
      <Button
        label={t('common.openSettings')}
        variant={access === 'denied' ? 'secondary' : 'primary'}
        isCompact
        onPress={getServices().health.openSettings}
      />
    </Banner>
  );
}

function SyncControls(): ReactElement {
  const { t } = useTranslation();
  const { hasFailed, lastSyncedAtMs } = useHealthStore();
  const syncAndReport = async (): Promise<void> => {
    showSuccessToast(t('health.imported', { count: await syncHealth() }));
  };
  return (
    <>
      {hasFailed && (
        <Banner icon={CircleAlert} color={colors.error} message={t('health.failure')} />
      )}
      <Button
        label={t('health.syncNow')}
        icon={RefreshCw}
        variant="secondary"
        onPress={syncAndReport}
      />
      {lastSyncedAtMs !== null && (
        <AppText variant="caption" align="center">
          {t('health.lastSync', { time: formatTimeOfDay(lastSyncedAtMs) })}
        </AppText>
      )}
    </>
  );
}

export function HealthSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const provider = useProviderName();
  const { healthSync } = useSettings();
  const access = useHealthStore((state) => state.access);
  const isForeground = useDeviceStore((state) => state.isForeground);

  // Access changes in the system's screens, while the app is in the background.
  useEffect(() => {
    if (isForeground) refreshHealthAccess().catch(showFailureToast);
  }, [isForeground]);

  const header = <ScreenHeader title={t('health.title')} />;
  if (access === 'unavailable' || access === 'notInstalled') {
    return (
      <Screen header={header}>
        <MissingStoreView access={access} />
      </Screen>
    );
  }
  const isActive = healthSync && access !== null;
  return (
    <Screen header={header}>
      <ListGroup>
        <SwitchRow
          icon={HeartPulse}
          title={t('health.switchTitle')}
          description={t('health.switchDescription', { provider })}
          isOn={healthSync}
          onChange={setHealthSyncEnabled}
        />
      </ListGroup>
      {!healthSync && <HealthIntro provider={provider} />}
      {isActive && access !== 'granted' && <AccessBanner access={access} />}
      {isActive && <HealthPermissions access={access} />}
      {isActive && access !== 'denied' && <SyncControls />}
    </Screen>
  );
}
