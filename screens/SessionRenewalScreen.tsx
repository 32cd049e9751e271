import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { navigateBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import { showSuccessToast } from '@/components/toast';
import { useRecordStore } from '@/lib/stores/record-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { requestSignInCode, restoreCodeRequest, useSignInStore } from '@/lib/stores/sign-in-store';

import { CodeForm } from './sign-in/CodeForm';
import { SignInOptions } from './sign-in/SignInOptions';

/** Signs in again after the session has expired, while the account stays open. */
export function SessionRenewalScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.email);
  const userId = useRecordStore((state) => state.userId);
  const request = useSignInStore((state) => state.codeRequest);
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    void restoreCodeRequest().then((storedRequest) => {
      if (storedRequest?.email === email) setIsCodeSent(true);
    });
  }, [email]);

  async function sendCode(): Promise<void> {
    if (email === null) throw new Error('The account has no e-mail address.');
    await requestSignInCode(email);
    setIsCodeSent(true);
  }

  function finishRenewal(): void {
    // Another account's credential has switched accounts, and with that replaced every screen.
    if (useRecordStore.getState().userId !== userId) return;
    showSuccessToast(t('account.expired.renewed'));
    navigateBack();
  }

  if (isCodeSent && request) return <CodeForm request={request} onSignedIn={finishRenewal} />;
  return (
    <Screen header={<ScreenHeader />}>
      <StateView
        icon={KeyRound}
        title={t('account.expired.title')}
        message={t('account.expired.message')}
      >
        <AppText variant="bodyStrong" align="center">
          {email}
        </AppText>
      </StateView>
      <SignInOptions onChooseEmail={sendCode} onSignedIn={finishRenewal} />
    </Screen>
  );
}
