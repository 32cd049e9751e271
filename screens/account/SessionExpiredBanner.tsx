import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useSyncStore } from '@/lib/stores/sync-store';

/** Null while the session is valid. */
export function SessionExpiredBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isSessionExpired = useSyncStore((state) => state.isSessionExpired);
  if (!isSessionExpired) return null;
  return (
    <Banner
      icon={KeyRound}
      title={t('account.expired.title')}
      message={t('account.expired.message')}
    >
      <Button
        label={t('account.expired.action')}
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/session/renew')}
      />
    </Banner>
  );
}
