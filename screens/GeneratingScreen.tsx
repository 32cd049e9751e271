import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AiConsentSheet } from '@/components/AiConsentSheet';
import { Button } from '@/components/Button';
import { useDraftPlan } from '@/hooks/use-draft-plan';
import { useConsent, useProfile } from '@/hooks/use-records';
import { isRaceDateTooClose } from '@/lib/domain/plan/schedule';
import { useDeviceStore } from '@/lib/stores/device-store';
import { recordConsent } from '@/lib/stores/settings-actions';

import { GenerationLayout } from './plan-creation/GenerationLayout';
import { RaceDateTooClose } from './plan-creation/RaceDateTooClose';
import { RotatingTips } from './plan-creation/RotatingTips';
import { OVERVIEW_PATH, usePlanGeneration } from './plan-creation/use-plan-generation';

function ConsentRequest(): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(true);
  return (
    <GenerationLayout
      title={t('planCreation.generating.consent.title')}
      message={t('planCreation.generating.consent.message')}
    >
      <Button
        label={t('planCreation.generating.consent.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <AiConsentSheet
        isVisible={isSheetVisible}
        onDecide={(isGranted) => recordConsent('ai', isGranted)}
        onClose={() => setIsSheetVisible(false)}
      />
    </GenerationLayout>
  );
}

function PlanGeneration({ hasAiConsent }: { hasAiConsent: boolean }): ReactElement {
  const { t } = useTranslation();
  const hasDraft = useDraftPlan() !== undefined;
  const { failure, retry, switchToTemplate } = usePlanGeneration(hasAiConsent);
  if (failure === null) {
    return (
      <GenerationLayout
        isWorking
        title={t('planCreation.generating.title')}
        message={t('planCreation.generating.message')}
      >
        <RotatingTips />
      </GenerationLayout>
    );
  }
  const canRetry = failure !== 'limitReached';
  return (
    <GenerationLayout
      title={t(`planCreation.generating.failures.${failure}.title`)}
      message={t(`planCreation.generating.failures.${failure}.message`)}
    >
      {canRetry && <Button label={t('common.retry')} onPress={retry} />}
      {failure !== 'notSaved' && (
        <Button
          label={t('planCreation.generating.useTemplate')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={switchToTemplate}
        />
      )}
      {hasDraft && (
        <Button
          label={t('planCreation.generating.keepDraft')}
          variant="ghost"
          onPress={() => router.replace(OVERVIEW_PATH)}
        />
      )}
    </GenerationLayout>
  );
}

export function GeneratingScreen(): ReactElement {
  const profile = useProfile();
  const hasAiConsent = useConsent('ai');
  const today = useDeviceStore((state) => state.today);
  if (!profile) return <Redirect href="/quiz" />;
  if (profile.raceDate !== null && isRaceDateTooClose(profile.raceDate, today)) {
    return <RaceDateTooClose raceDate={profile.raceDate} />;
  }
  return hasAiConsent === null ? (
    <ConsentRequest />
  ) : (
    <PlanGeneration hasAiConsent={hasAiConsent} />
  );
}
