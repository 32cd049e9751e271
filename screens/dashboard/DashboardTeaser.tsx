import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadeIn } from '@/components/FadeIn';
import { IconDisc } from '@/components/IconDisc';
import { colors, spacing } from '@/constants/theme';
import type { Dashboard } from '@/lib/domain/premium/dashboard';

import { LockedPaceCard } from './PaceCard';
import { VolumeCard } from './VolumeCard';

/** The dashboard's layout, dimmed, under the way to the paywall. */
export function DashboardTeaser({ volume }: Pick<Dashboard, 'volume'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.preview}>
        <LockedPaceCard />
        <VolumeCard volume={volume} />
      </View>
      <LinearGradient
        colors={[colors.transparent, colors.background]}
        locations={[0.45, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <FadeIn>
        <Card accentColor={colors.accent} isTinted style={styles.offer}>
          <IconDisc icon={Crown} size={48} />
          <View style={styles.text}>
            <AppText role="heading" variant="subtitle" align="center">
              {t('dashboard.teaser.title')}
            </AppText>
            <AppText color={colors.textSecondary} align="center">
              {t('dashboard.teaser.message')}
            </AppText>
          </View>
          <Button
            label={t('dashboard.teaser.action')}
            onPress={() => router.navigate('/paywall')}
            style={styles.action}
          />
        </Card>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  preview: { ...StyleSheet.absoluteFill, gap: spacing.md, opacity: 0.5 },
  offer: { alignItems: 'center' },
  text: { gap: spacing.xs },
  action: { alignSelf: 'stretch', marginTop: spacing.xs },
});
