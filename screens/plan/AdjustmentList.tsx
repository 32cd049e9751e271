import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import { canUndoAdjustment } from '@/lib/domain/adaptation/adjustment-log';
import { toCalendarDate } from '@/lib/domain/calendar';
import { formatDate } from '@/lib/domain/format-date';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { undoAdjustment } from '@/lib/stores/adaptation-actions';
import type { WorkoutAdjustment } from '@/types/adaptation';

import { getAdjustmentAppearance } from './adjustment-appearance';

interface AdjustmentListProps {
  state: PlanState;
  /** Oldest first. They are listed newest first. */
  adjustments: readonly WorkoutAdjustment[];
  title?: string;
}

export function AdjustmentList({
  state,
  adjustments,
  title,
}: AdjustmentListProps): ReactElement | null {
  const { t } = useTranslation();
  // An undo cannot be reversed, and the next row moves into the position of the undone one.
  const [adjustmentToUndo, setAdjustmentToUndo] = useState<WorkoutAdjustment | null>(null);
  if (adjustments.length === 0) return null;

  const undoAndNotify = async (adjustmentId: string): Promise<void> => {
    await undoAdjustment(adjustmentId);
    setAdjustmentToUndo(null);
    showSuccessToast(t('adaptation.undone'));
  };

  return (
    <>
      <ListGroup title={title}>
        {[...adjustments].reverse().map((adjustment) => {
          const appearance = getAdjustmentAppearance(adjustment);
          const date = formatDate(toCalendarDate(Date.parse(adjustment.createdAt)), 'dayMonth');
          return (
            <ListRow
              key={adjustment.id}
              icon={appearance.icon}
              title={appearance.title}
              description={t('adaptation.datedReason', { date, reason: appearance.reason })}
              trailing={
                canUndoAdjustment(state, adjustment) && (
                  <IconButton
                    icon={Undo2}
                    backgroundColor={colors.track}
                    label={t('adaptation.undoAdjustment', { title: appearance.title })}
                    onPress={() => setAdjustmentToUndo(adjustment)}
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      {adjustmentToUndo && (
        <ConfirmSheet
          isVisible
          title={t('adaptation.undoQuestion.title')}
          message={t('adaptation.undoQuestion.message', {
            title: getAdjustmentAppearance(adjustmentToUndo).title,
          })}
          confirmLabel={t('adaptation.undoQuestion.confirm')}
          onConfirm={() => undoAndNotify(adjustmentToUndo.id)}
          onClose={() => setAdjustmentToUndo(null)}
        />
      )}
    </>
  );
}
