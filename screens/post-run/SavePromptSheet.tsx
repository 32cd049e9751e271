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
  onClose: () => void;
}

export function SavePromptSheet(props: SavePromptSheetProps): ReactElement {
  const { prompt, run, onSave, onDiscard, onClose } = props;
  const { t } = useTranslation();
  const isFailure = prompt === 'storageFull' || prompt === 'unexpected';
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
      <Button
        label={isFailure ? t('common.retry') : t(`runs.review.prompts.${prompt}.confirm`)}
        onPress={onSave}
      />
      {prompt === 'negligible' ? (
        <Button label={t('runs.review.discard')} variant="danger" onPress={onDiscard} />
      ) : (
        <Button label={t('runs.review.stay')} variant="ghost" onPress={onClose} />
      )}
    </BottomSheet>
  );
}
