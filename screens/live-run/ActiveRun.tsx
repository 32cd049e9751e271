import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showFailureToast } from '@/components/toast';
import { getCurrentStep } from '@/lib/domain/tracking/guidance';
import { cancelRun, finishRun } from '@/lib/stores/tracking-actions';
import type { LiveRun } from '@/lib/stores/tracking-store';

import { InterruptedRun } from './InterruptedRun';
import { RunDashboard } from './RunDashboard';
import { StartCountdown } from './StartCountdown';

export function ActiveRun({ liveRun }: { liveRun: LiveRun }): ReactElement {
  const { t } = useTranslation();
  const [isLocked, setIsLocked] = useState(false);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const { state } = liveRun;
  const isInterrupted = state.status === 'interrupted';
  const isCountingDown = !isInterrupted && liveRun.countdownS > 0;

  // Back never leaves a run recording out of sight.
  usePreventRemove(true, () => {
    if (isCountingDown) cancelRun().catch(showFailureToast);
    else if (!isLocked) setIsConfirmingFinish(true);
  });

  if (isCountingDown) return <StartCountdown liveRun={liveRun} />;
  return (
    <>
      {isInterrupted ? (
        <InterruptedRun state={state} />
      ) : (
        <RunDashboard
          liveRun={liveRun}
          isLocked={isLocked}
          onLockChange={setIsLocked}
          onFinish={() => setIsConfirmingFinish(true)}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirmingFinish}
        title={t('liveRun.finish.title')}
        message={t(
          getCurrentStep(state.guidance)
            ? 'liveRun.finish.unfinishedMessage'
            : 'liveRun.finish.message',
        )}
        confirmLabel={t('liveRun.finish.confirm')}
        cancelLabel={t('liveRun.finish.cancel')}
        onConfirm={finishRun}
        onClose={() => setIsConfirmingFinish(false)}
      />
    </>
  );
}
