import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { FunctionCallError } from '@/lib/domain/errors';
import { useDeviceStore } from '@/lib/stores/device-store';
import { requestAiPlan, saveDraftPlan, saveTemplateDraft } from '@/lib/stores/draft-plan';

export type GenerationFailure = 'offline' | 'unavailable' | 'limitReached' | 'notSaved';

export const OVERVIEW_PATH = '/plan-creation/overview';

function classifyFailure(error: unknown): GenerationFailure {
  if (!(error instanceof FunctionCallError)) return 'notSaved';
  if (error.code === 'resource-exhausted') return 'limitReached';
  return useDeviceStore.getState().isOnline ? 'unavailable' : 'offline';
}

function openOverview(isRefused: boolean, signal: AbortSignal): void {
  if (signal.aborted) return;
  router.replace({ pathname: OVERVIEW_PATH, params: isRefused ? { notice: 'refused' } : {} });
}

/** Saves a draft and opens the overview, unless `signal` is aborted first. */
async function generateDraft(usesAi: boolean, planId: string, signal: AbortSignal): Promise<void> {
  if (usesAi && !useDeviceStore.getState().isOnline) {
    throw new FunctionCallError('network', 'The device is offline.');
  }
  const result = usesAi ? await requestAiPlan(planId) : null;
  if (signal.aborted) return;
  await (result?.status === 'generated' ? saveDraftPlan(result) : saveTemplateDraft());
  openOverview(result?.status === 'refused', signal);
}

interface PlanGeneration {
  /** Null while the plan is being generated. */
  failure: GenerationFailure | null;
  retry: () => void;
  switchToTemplate: () => void;
}

/** Generates a plan on mount: with the model when `hasAiConsent`, else from the template. */
export function usePlanGeneration(hasAiConsent: boolean): PlanGeneration {
  const [planId] = useState(randomUUID);
  // Each new object starts an attempt and abandons the previous one.
  const [attempt, setAttempt] = useState({ usesAi: hasAiConsent });
  const [failure, setFailure] = useState<GenerationFailure | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    generateDraft(attempt.usesAi, planId, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) setFailure(classifyFailure(error));
    });
    return () => controller.abort();
  }, [attempt, planId]);

  const startAttempt = (usesAi: boolean): void => {
    setFailure(null);
    setAttempt({ usesAi });
  };
  return {
    failure,
    retry: () => startAttempt(attempt.usesAi),
    switchToTemplate: () => startAttempt(false),
  };
}
