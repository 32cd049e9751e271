import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useConsent } from '@/hooks/use-records';
import { isPlanFinished } from '@/lib/domain/plan-changes/plan-state';
import { useDeviceStore } from '@/lib/stores/device-store';
import { acceptDraftPlan, fetchRemainingRegenerations } from '@/lib/stores/draft-plan';
import { getPlanState } from '@/lib/stores/plan-state';
import { recordConsent } from '@/lib/stores/settings-actions';
import type { Plan } from '@/types/plan';

/** Null while the count is unknown. The server enforces the limit either way. */
function useRemainingRegenerations(): number | null {
  const isOnline = useDeviceStore((state) => state.isOnline);
  const today = useDeviceStore((state) => state.today);
  const [remainingCount, setRemainingCount] = useState<number | null>(null);
  useEffect(() => {
    if (isOnline)
      fetchRemainingRegenerations().then(setRemainingCount, () => setRemainingCount(null));
  }, [isOnline, today]);
  return remainingCount;
}

function openGenerating(): void {
  router.replace('/plan-creation/generating');
}

export function DraftActions({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const hasAiConsent = useConsent('ai');
  const remainingCount = useRemainingRegenerations();
  const [openSheet, setOpenSheet] = useState<'replace' | 'consent' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const handleAccept = async (): Promise<void> => {
    const state = getPlanState();
    if (state && !isPlanFinished(state)) setOpenSheet('replace');
    else await acceptDraftPlan();
  };
  const handleConsent = async (isGranted: boolean): Promise<void> => {
    await recordConsent('ai', isGranted);
    closeSheet();
    if (isGranted) openGenerating();
  };

  const action = t(
    `planCreation.overview.${plan.source === 'ai' ? 'regenerate' : 'regenerateWithAi'}`,
  );
  return (
    <>
      <Button label={t('planCreation.overview.accept')} onPress={handleAccept} />
      <Button
        variant="ghost"
        label={
          remainingCount === null
            ? action
            : t('planCreation.overview.remaining', { action, count: remainingCount })
        }
        isDisabled={remainingCount === 0}
        onPress={hasAiConsent ? openGenerating : () => setOpenSheet('consent')}
      />
      <ConfirmSheet
        isVisible={openSheet === 'replace'}
        title={t('planCreation.overview.replace.title')}
        message={t('planCreation.overview.replace.message')}
        confirmLabel={t('planCreation.overview.replace.confirm')}
        onConfirm={acceptDraftPlan}
        onClose={closeSheet}
      />
      <AiConsentSheet
        isVisible={openSheet === 'consent'}
        onDecide={handleConsent}
        onClose={closeSheet}
      />
    </>
  );
}
