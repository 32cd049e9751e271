import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { formatDuration } from '@/lib/domain/format';
import { isNegligibleRun } from '@/lib/domain/runs/run-entry';
import type { Run } from '@/types/run';

export type SavePrompt = 'negligible' | 'noDistance' | 'unrated' | 'storageFull' | 'unexpected';

/** What to ask before `run` is saved. A saved run cannot be edited. */
export function getSavePrompt(run: Run): SavePrompt | null {
  if (isNegligibleRun(run)) return 'negligible';
  if (run.distanceM === 0) return 'noDistance';
  return run.rpe === null ? 'unrated' : null;
}

interface SavePromptSheetProps {
  prompt: SavePrompt;
  run: Run;
  onSave: () => Promise<void>;
  onDiscard: () => Promise<void>;
  /** Leads to the field that the prompt is about. */
  onComplete: () => void;
  onClose: () => void;
}

function PromptActions(props: SavePromptSheetProps): ReactElement {
  const { prompt, onSave, onDiscard, onComplete, onClose } = props;
  const { t } = useTranslation();
  switch (prompt) {
    case 'negligible':
      return (
        <>
          <Button label={t('runs.review.prompts.negligible.confirm')} onPress={onSave} />
          <Button label={t('runs.review.discard')} variant="danger" onPress={onDiscard} />
        </>
      );
    case 'noDistance':
    case 'unrated':
      return (
        <>
          <Button label={t(`runs.review.prompts.${prompt}.complete`)} onPress={onComplete} />
          <Button
            label={t(`runs.review.prompts.${prompt}.confirm`)}
            variant="ghost"
            onPress={onSave}
          />
        </>
      );
    case 'storageFull':
    case 'unexpected':
      return (
        <>
          <Button label={t('common.retry')} onPress={onSave} />
          <Button label={t('runs.review.stay')} variant="ghost" onPress={onClose} />
        </>
      );
  }
}

export function SavePromptSheet(props: SavePromptSheetProps): ReactElement {
  const { prompt, run, onClose } = props;
  const { t } = useTranslation();
  // One sheet serves every prompt, because iOS cannot swap two modals in the same render.
  return (
    <BottomSheet
      isVisible
      title={t(`runs.review.prompts.${prompt}.title`)}
      message={t(`runs.review.prompts.${prompt}.message`, {
        duration: formatDuration(run.movingTimeS),
      })}
      onClose={onClose}
    >
      <PromptActions {...props} />
    </BottomSheet>
  );
}
