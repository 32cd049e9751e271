import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/constants/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: string;
}

export function Spinner({ size = 'small', color = colors.accent }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} color={color} aria-label={t('common.loading')} />;
}
