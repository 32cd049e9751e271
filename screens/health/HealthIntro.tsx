import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';

export function HealthIntro({ provider }: { provider: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accentColor={colors.accent} isTinted>
      <Row style={styles.diagram}>
        <Logo size={52} />
        <ArrowLeftRight size={18} color={colors.textSecondary} />
        <IconDisc icon={HeartPulse} color={colors.error} size={64} />
        <ArrowLeftRight size={18} color={colors.textSecondary} />
        <IconDisc icon={Watch} color={colors.long} size={52} />
      </Row>
      <AppText role="heading" variant="subtitle" align="center">
        {t('health.headline')}
      </AppText>
      <AppText color={colors.textSecondary} align="center">
        {t('health.pitch', { provider })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  diagram: { justifyContent: 'center', paddingVertical: spacing.sm },
});
