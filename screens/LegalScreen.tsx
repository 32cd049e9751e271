import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { colors, spacing } from '@/constants/theme';
import { CONSENT_VERSION } from '@/types/settings';

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const document = useLocalSearchParams().document === 'terms' ? 'terms' : 'privacy';
  return (
    <Screen header={<ScreenHeader title={t(`legal.${document}.title`)} />}>
      <Card shape="row" accentColor={colors.accent} isTinted>
        <Row>
          <IconDisc icon={ShieldCheck} />
          <AppText variant="bodyStrong" style={styles.summary}>
            {t(`legal.${document}.summary`)}
          </AppText>
        </Row>
      </Card>
      {t(`legal.${document}.sections`, { returnObjects: true }).map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText role="heading" variant="heading">
            {section.title}
          </AppText>
          <AppText color={colors.textSecondary}>{section.body}</AppText>
        </View>
      ))}
      <AppText variant="caption" style={styles.section}>
        {t('legal.version', { version: CONSENT_VERSION })}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  section: { marginTop: spacing.md, gap: spacing.xs },
});
