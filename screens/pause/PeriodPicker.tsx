import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/lib/domain/format-date';
import {
  getSelectablePeriod,
  type PausePeriod,
  setPeriodBoundary,
} from '@/lib/domain/plan-changes/pause';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import type { CalendarDate } from '@/types/primitives';

import { PeriodCalendar } from './PeriodCalendar';

const BOUNDARIES = ['startDate', 'endDate'] as const;

interface PeriodPickerProps {
  state: PlanState;
  period: PausePeriod;
  onChange: (period: PausePeriod) => void;
}

/** The calendar edits the selected boundary. Most pauses start today, so it opens on the end. */
export function PeriodPicker({ state, period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const [editedBoundary, setEditedBoundary] = useState<keyof PausePeriod>('endDate');

  const selectDate = (date: CalendarDate): void => {
    onChange(setPeriodBoundary(period, editedBoundary, date));
    setEditedBoundary('endDate');
  };

  return (
    <>
      <Row role="radiogroup" gap={spacing.sm}>
        {BOUNDARIES.map((boundary) => (
          <Touchable
            key={boundary}
            role="radio"
            aria-checked={boundary === editedBoundary}
            hasHaptics
            onPress={() => setEditedBoundary(boundary)}
            style={[styles.boundary, boundary === editedBoundary && styles.editedBoundary]}
          >
            <AppText variant="label">{t(`plan.pause.${boundary}`)}</AppText>
            <AppText variant="bodyStrong">
              {period[boundary] === state.today
                ? t('home.day.today')
                : formatDate(period[boundary], 'dayMonth')}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <PeriodCalendar
        period={period}
        visibleDate={period[editedBoundary]}
        selectablePeriod={getSelectablePeriod(state, period, editedBoundary)}
        onSelectDate={selectDate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  boundary: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  editedBoundary: { borderColor: colors.accent },
});
