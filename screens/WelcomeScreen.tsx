import { Link, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeIn } from '@/components/FadeIn';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { HeaderBar } from '@/components/ScreenHeader';
import { TrackArtwork } from '@/components/TrackArtwork';
import { colors, spacing } from '@/constants/theme';

import { SignInOptions } from './sign-in/SignInOptions';

/** The free height, above the headline, with which the lanes stay clear of the text. */
const ARTWORK_CLEARANCE = 220;
/** With less, the lanes would rise through the logo. */
const MIN_FREE_HEIGHT = 96;
const TALL_WINDOW_HEIGHT = 800;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [freeHeight, setFreeHeight] = useState(ARTWORK_CLEARANCE);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const artworkOffset = Math.min(0, freeHeight - ARTWORK_CLEARANCE);
  return (
    <Screen
      background={
        <View style={{ marginTop: artworkOffset }}>
          <TrackArtwork />
        </View>
      }
      header={
        <HeaderBar>
          <Row gap={spacing.sm}>
            <Logo size={28} />
            <AppText variant="subtitle">{t('common.appName')}</AppText>
          </Row>
        </HeaderBar>
      }
    >
      <View
        style={styles.spacer}
        onLayout={({ nativeEvent }) => setFreeHeight(nativeEvent.layout.height)}
      />
      <FadeIn style={styles.pitch}>
        <AppText role="heading" variant={isTall ? 'figure' : 'largeTitle'}>
          <Trans
            i18nKey="account.welcome.headline"
            components={{ accent: <Text style={styles.accent} /> }}
          />
        </AppText>
        <AppText variant="lead" color={colors.textSecondary}>
          {t('account.welcome.pitch')}
        </AppText>
      </FadeIn>
      <SignInOptions onChooseEmail={() => router.navigate('/sign-in/email')} />
      <AppText variant="caption" align="center">
        <Trans
          i18nKey="account.welcome.legal"
          components={{
            terms: <Link href="/legal/terms" style={styles.link} />,
            privacy: <Link href="/legal/privacy" style={styles.link} />,
          }}
        />
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 1, minHeight: MIN_FREE_HEIGHT },
  pitch: { gap: spacing.md, marginBottom: spacing.md },
  accent: { color: colors.accent },
  link: { textDecorationLine: 'underline' },
});
