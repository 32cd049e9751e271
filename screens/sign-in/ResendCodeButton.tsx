import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { formatDuration } from '@/lib/domain/format';
import { getServices } from '@/lib/services/services';

interface ResendCodeButtonProps {
  resendAtMs: number;
  onPress: () => Promise<void>;
}

function getRemainingS(resendAtMs: number): number {
  return Math.max(0, Math.ceil((resendAtMs - getServices().clock.getNowMs()) / 1000));
}

/** Counts down by the clock, since timers stop while the runner is in the mail app. */
export function ResendCodeButton({ resendAtMs, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const [remainingS, setRemainingS] = useState(() => getRemainingS(resendAtMs));

  useEffect(() => {
    const timer = setInterval(() => setRemainingS(getRemainingS(resendAtMs)), 1000);
    return () => clearInterval(timer);
  }, [resendAtMs]);

  const isWaiting = remainingS > 0;
  return (
    <Button
      label={
        isWaiting
          ? t('account.code.resendIn', { time: formatDuration(remainingS) })
          : t('account.code.resend')
      }
      variant={isWaiting ? 'ghost' : 'secondary'}
      isCompact
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
