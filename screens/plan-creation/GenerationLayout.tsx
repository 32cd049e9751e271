import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { IconButton } from '@/components/IconButton';
import { HeaderBar } from '@/components/ScreenHeader';
import { TrackArtworkScreen } from '@/components/TrackArtworkScreen';
import { colors, spacing } from '@/constants/theme';

interface GenerationLayoutProps {
  title: string;
  message: string;
  isWorking?: boolean;
  children: ReactNode;
}

/** The track artwork above a title, a message and the actions. */
export function GenerationLayout({
  title,
  message,
  isWorking = false,
  children,
}: GenerationLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TrackArtworkScreen
      isRunning={isWorking}
      header={
        <HeaderBar>
          <IconButton icon={X} label={t('common.close')} onPress={() => router.dismissTo('/')} />
        </HeaderBar>
      }
    >
      <FadeIn key={title} style={styles.text}>
        <AppText role="heading" aria-live="polite" variant="largeTitle">
          {title}
        </AppText>
        <AppText variant="lead" color={colors.textSecondary}>
          {message}
        </AppText>
      </FadeIn>
      {children}
    </TrackArtworkScreen>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.md, marginBottom: spacing.md },
});
