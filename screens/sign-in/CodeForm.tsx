import { useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showSuccessToast } from '@/components/toast';
import {
  type CodeRequest,
  discardStoredCodeRequest,
  requestSignInCode,
  signInWithCode,
} from '@/lib/stores/sign-in-store';
import {
  type CodeVerification,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@/types/functions/account';

import { CodeInput } from './CodeInput';
import { describeSignInError } from './describe-sign-in-error';
import { FormHeading } from './FormHeading';
import { OfflineNotice } from './OfflineNotice';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeFormProps {
  request: CodeRequest;
  onSignedIn?: () => void;
}

export function CodeForm({ request, onSignedIn }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const navigation = useNavigation();

  // Not on unmount, which also happens when Android destroys the activity in the background.
  useEffect(() => navigation.addListener('beforeRemove', discardStoredCodeRequest), [navigation]);

  function describeRefusal(verification: CodeVerification): string {
    if (verification.status === 'expired') return t('account.code.expired');
    return verification.status === 'wrong' && verification.remainingAttemptCount > 0
      ? t('account.code.wrong', { count: verification.remainingAttemptCount })
      : t('account.code.locked');
  }

  async function submitCode(submittedCode: string): Promise<void> {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) {
      setErrorMessage(t('account.code.incomplete'));
      return;
    }
    setIsVerifying(true);
    setErrorMessage(undefined);
    try {
      const verification = await signInWithCode(request.email, submittedCode);
      if (verification.status === 'verified') return onSignedIn?.();
      setCode('');
      setErrorMessage(describeRefusal(verification));
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    } finally {
      setIsVerifying(false);
    }
  }

  function changeCode(newCode: string): void {
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode(): Promise<void> {
    try {
      await requestSignInCode(request.email);
      setCode('');
      setErrorMessage(undefined);
      showSuccessToast(t('account.code.resent'));
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    }
  }

  return (
    <Screen header={<ScreenHeader />}>
      <FormHeading title={t('account.code.title')}>
        {`${t('account.code.message')}\n`}
        <AppText variant="heading">{request.email}</AppText>
      </FormHeading>
      <CodeInput code={code} isInvalid={errorMessage !== undefined} onChange={changeCode} />
      <FieldError message={errorMessage} />
      {errorMessage === undefined && (
        <AppText variant="caption">
          {t('account.code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        </AppText>
      )}
      <OfflineNotice />
      <Button
        label={t('account.code.submit')}
        isLoading={isVerifying}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton
        key={request.resendAtMs}
        resendAtMs={request.resendAtMs}
        onPress={resendCode}
      />
    </Screen>
  );
}
