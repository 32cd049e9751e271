import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { TrackArtwork } from '@/components/TrackArtwork';
import { colors, spacing } from '@/constants/theme';

/** The free height, above the title, with which the lanes stay clear of the text. */
const ARTWORK_CLEARANCE = 240;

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
  const [freeHeight, setFreeHeight] = useState(ARTWORK_CLEARANCE);
  return (
    <Screen
      background={
        <View style={{ marginTop: Math.min(0, freeHeight - ARTWORK_CLEARANCE) }}>
          <TrackArtwork isRunning={isWorking} />
        </View>
      }
      header={
        <HeaderBar>
          <IconButton icon={X} label={t('common.close')} onPress={() => router.dismissTo('/')} />
        </HeaderBar>
      }
    >
      <View
        style={styles.spacer}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      />
      <FadeIn key={title} style={styles.text}>
        <AppText role="heading" aria-live="polite" variant="largeTitle">
          {title}
        </AppText>
        <AppText variant="lead" color={colors.textSecondary}>
          {message}
        </AppText>
      </FadeIn>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1 },
  text: { gap: spacing.md, marginBottom: spacing.md },
});
