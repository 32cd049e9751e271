import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { colors, spacing } from '@/constants/theme';
import { getServices } from '@/lib/services/services';
import type { SocialProvider } from '@/lib/services/social-sign-in';
import { useDeviceStore } from '@/lib/stores/device-store';
import { signInWithProvider } from '@/lib/stores/sign-in-store';

import { describeSignInError } from './describe-sign-in-error';
import { GoogleLogo } from './GoogleLogo';
import { OfflineNotice } from './OfflineNotice';

type SignInMethod = 'email' | SocialProvider;

interface SignInOptionsProps {
  onChooseEmail: () => void | Promise<void>;
  /** Called after a sign-in with Google or Apple. */
  onSignedIn?: () => void;
}

export function SignInOptions({ onChooseEmail, onSignedIn }: SignInOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { providers, AppleButton } = getServices().socialSignIn;
  const isOnline = useDeviceStore((state) => state.isOnline);
  const [activeMethod, setActiveMethod] = useState<SignInMethod | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startSignIn(method: SignInMethod): Promise<void> {
    if (activeMethod !== null) return;
    setActiveMethod(method);
    setErrorMessage(null);
    try {
      if (method === 'email') await onChooseEmail();
      else if (await signInWithProvider(method)) onSignedIn?.();
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    } finally {
      setActiveMethod(null);
    }
  }

  function renderAppleButton(): ReactElement {
    const isLoading = activeMethod === 'apple';
    const onPress = (): void => void startSignIn('apple');
    if (isOnline && !isLoading) return <AppleButton onPress={onPress} />;
    // The system's button has no disabled or loading state.
    return (
      <Button
        label={t('account.welcome.apple')}
        variant="light"
        isDisabled={!isOnline}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }

  return (
    <View style={styles.options}>
      <OfflineNotice />
      {isOnline && errorMessage !== null && (
        <Banner icon={CircleAlert} color={colors.error} message={errorMessage} />
      )}
      <Button
        label={t('account.welcome.email')}
        icon={Mail}
        isDisabled={!isOnline}
        onPress={() => startSignIn('email')}
      />
      {providers.includes('google') && (
        <Button
          label={t('account.welcome.google')}
          icon={GoogleLogo}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => startSignIn('google')}
        />
      )}
      {providers.includes('apple') && renderAppleButton()}
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
