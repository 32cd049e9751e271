import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { useSessionStore } from '@/lib/stores/session-store';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedOut = useSessionStore((state) => state.status === 'signedOut');
  const navigateToStart = (): void => {
    router.dismissTo(isSignedOut ? '/welcome' : '/');
  };
  return (
    <Screen footer={<Button label={t('common.notFound.action')} onPress={navigateToStart} />}>
      <StateView
        icon={Signpost}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    </Screen>
  );
}
