import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { describeError } from '@/components/toast';
import { colors } from '@/constants/theme';
import { requestChatDelivery } from '@/lib/stores/chat-delivery';
import { DAILY_MESSAGE_LIMITS } from '@/types/chat';

export function LimitNotice({ limit }: { limit: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={Hourglass}
      color={colors.accent}
      title={t('chat.limit.title')}
      message={t('chat.limit.message', { limit })}
    >
      {limit < DAILY_MESSAGE_LIMITS.premium && (
        <Button
          label={t('chat.limit.upgrade', { limit: DAILY_MESSAGE_LIMITS.premium })}
          icon={Crown}
          isCompact
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Banner>
  );
}

export function ConsentNotice({ onReview }: { onReview: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon={ShieldCheck} color={colors.textSecondary} message={t('chat.consent.message')}>
      <Button label={t('chat.consent.action')} variant="secondary" isCompact onPress={onReview} />
    </Banner>
  );
}

export function StorageNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner icon={CircleAlert} color={colors.error} message={describeError(error)}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        isCompact
        onPress={requestChatDelivery}
      />
    </Banner>
  );
}
