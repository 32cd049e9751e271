import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FadeIn } from '@/components/FadeIn';
import { Row } from '@/components/Row';
import { Spinner } from '@/components/Spinner';
import { colors } from '@/constants/theme';

const TIP_INTERVAL_MS = 5000;

export function RotatingTips(): ReactElement {
  const { t } = useTranslation();
  const tips = t('planCreation.generating.tips', { returnObjects: true });
  const [shownCount, setShownCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setShownCount((count) => count + 1), TIP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText variant="label" color={colors.accent}>
          {t('planCreation.generating.tipLabel')}
        </AppText>
        <Spinner />
      </Row>
      <FadeIn key={shownCount}>
        <AppText>{tips[shownCount % tips.length]}</AppText>
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 120 } });
