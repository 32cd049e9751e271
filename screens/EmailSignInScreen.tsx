import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { usePressHandler } from '@/components/use-press-handler';
import { requestSignInCode } from '@/lib/stores/sign-in-store';
import { emailSchema } from '@/types/functions/account';

import { describeSignInError } from './sign-in/describe-sign-in-error';
import { FormHeading } from './sign-in/FormHeading';
import { OfflineNotice } from './sign-in/OfflineNotice';

export function EmailSignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const { isPending, handlePress: submitEmail } = usePressHandler(async () => {
    const email = emailSchema.safeParse(text).data;
    setErrorMessage(email === undefined ? t('account.email.invalid') : undefined);
    if (email === undefined) return;
    try {
      await requestSignInCode(email);
      router.navigate('/sign-in/code');
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    }
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('account.email.submit')} isLoading={isPending} onPress={submitEmail} />
      }
    >
      <FormHeading title={t('account.email.title')}>{t('account.email.message')}</FormHeading>
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        value={text}
        error={errorMessage}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onChangeText={(newText) => {
          setText(newText);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={submitEmail}
      />
      <OfflineNotice />
    </Screen>
  );
}
