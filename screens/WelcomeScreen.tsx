import { Link, router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import { type ReactElement, useEffect } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { FadeIn } from '@/components/FadeIn';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { HeaderBar } from '@/components/ScreenHeader';
import { TrackArtworkScreen } from '@/components/TrackArtworkScreen';
import { colors, spacing } from '@/constants/theme';
import { useSessionStore } from '@/lib/stores/session-store';
import { restoreCodeRequest } from '@/lib/stores/sign-in-store';

import { SignInOptions } from './sign-in/SignInOptions';

/** With less free height, the lanes would rise through the logo. */
const MIN_FREE_HEIGHT = 96;
const TALL_WINDOW_HEIGHT = 800;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const wasAccountDeleted = useSessionStore((state) => state.wasAccountDeleted);

  useEffect(() => {
    void restoreCodeRequest().then((request) => {
      if (request) router.navigate('/sign-in/code');
    });
  }, []);

  return (
    <TrackArtworkScreen
      minFreeHeight={MIN_FREE_HEIGHT}
      header={
        <HeaderBar>
          <Row gap={spacing.sm}>
            <Logo size={28} />
            <AppText variant="subtitle">{t('common.appName')}</AppText>
          </Row>
        </HeaderBar>
      }
    >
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
      {wasAccountDeleted && (
        <Banner icon={UserX} color={colors.textSecondary} message={t('account.deletion.done')} />
      )}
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
    </TrackArtworkScreen>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.md, marginBottom: spacing.md },
  accent: { color: colors.accent },
  link: { textDecorationLine: 'underline' },
});
