import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { HeaderBar } from '@/components/ScreenHeader';
import { applyOpacity, colors, spacing } from '@/constants/theme';
import { useDisplayName } from '@/hooks/use-records';
import { useDeviceStore } from '@/lib/stores/device-store';

import { SyncIndicator } from '../sync/SyncIndicator';

function getDayPeriod(nowMs: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const displayName = useDisplayName();
  const dayPeriod = useDeviceStore((state) => getDayPeriod(state.nowMs));
  const greeting = t(`home.greetings.${dayPeriod}`);
  return (
    <HeaderBar>
      <View style={styles.greeting}>
        {displayName !== '' && (
          <AppText color={colors.textSecondary}>
            {t('home.greetingBeforeName', { greeting })}
          </AppText>
        )}
        <AppText role="heading" variant="title" numberOfLines={1}>
          {displayName || greeting}
        </AppText>
      </View>
      <Row gap={spacing.sm}>
        <SyncIndicator />
        <IconButton
          icon={MessageCircle}
          label={t('home.openChat')}
          color={colors.accent}
          backgroundColor={applyOpacity(colors.accent)}
          onPress={() => router.navigate('/chat')}
        />
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ greeting: { flex: 1 } });
