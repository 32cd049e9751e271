import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDeviceStore } from '@/lib/stores/device-store';

/** Null while online. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  return isOnline ? null : <Banner icon={WifiOff} message={t('account.errors.offline')} />;
}
