import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StateView } from '@/components/StateView';
import { colors } from '@/constants/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(hideSplashScreen, []);
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={retry} />}>
      <StateView
        icon={TriangleAlert}
        color={colors.warning}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      />
    </Screen>
  );
}
