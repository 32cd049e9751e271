import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';

import { ActionRow } from './ActionRow';

const LINKS = [
  { href: '/run/live', labelKey: 'home.freeRun', Icon: Play },
  { href: '/runs', labelKey: 'home.history', Icon: RotateCcwClock },
] as const;

export function QuickLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionRow>
      {LINKS.map(({ href, labelKey, Icon }) => (
        <Card key={href} shape="row" onPress={() => router.navigate(href)} style={styles.link}>
          <Row gap={spacing.sm}>
            <Icon size={20} color={colors.accent} />
            <AppText variant="bodyStrong">{t(labelKey)}</AppText>
          </Row>
        </Card>
      ))}
    </ActionRow>
  );
}

const styles = StyleSheet.create({ link: { minWidth: 152, paddingVertical: 13 } });
