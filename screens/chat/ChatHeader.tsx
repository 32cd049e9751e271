import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { IconDisc } from '@/components/IconDisc';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsPremium } from '@/hooks/use-records';
import { useDeviceStore } from '@/lib/stores/device-store';
import { DAILY_MESSAGE_LIMITS } from '@/types/chat';
import type { ChatQuota } from '@/types/functions/chat';

export function ChatHeader({ quota }: { quota: ChatQuota | null }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const limit = DAILY_MESSAGE_LIMITS[useIsPremium() ? 'premium' : 'free'];
  return (
    <View style={styles.header}>
      <HeaderBar>
        <BackButton />
        <IconDisc
          icon={Sparkles}
          color={colors.onAccent}
          backgroundColor={colors.accent}
          size={sizes.touchTarget}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {t('chat.title')}
          </AppText>
          <AppText variant="caption">
            {quota
              ? t('chat.status.remaining', { count: quota.remainingCount, limit: quota.limit })
              : t('chat.status.limit', { limit })}
          </AppText>
        </View>
      </HeaderBar>
      {!isOnline && (
        <View style={styles.banner}>
          <Banner icon={WifiOff} message={t('chat.offline')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  titles: { flex: 1 },
  banner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
