import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { DayPill } from '@/components/DayPill';
import { Row } from '@/components/Row';
import { showSuccessToast } from '@/components/toast';
import { formatDate } from '@/lib/domain/format-date';
import { getDayProgress } from '@/lib/domain/plan-changes/plan-summary';
import { type ChangeCheck, checkWorkoutChange } from '@/lib/domain/plan-changes/workout-change';
import { getPlanWeekDates } from '@/lib/domain/plan/schedule';
import { applyWorkoutChange } from '@/lib/stores/workout-actions';
import type { CalendarDate } from '@/types/primitives';

import { ChangeCheckBanner } from './ChangeCheckBanner';
import type { WorkoutSheetProps } from './SkipSheet';

export function MoveSheet({ state, workout, isVisible, onClose }: WorkoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState(workout.date);

  const checkMove = (date: CalendarDate): ChangeCheck =>
    checkWorkoutChange({ kind: 'move', workoutId: workout.id, date }, state);
  const check = checkMove(selectedDate);

  const moveWorkout = async (): Promise<void> => {
    await applyWorkoutChange({ kind: 'move', workoutId: workout.id, date: selectedDate });
    onClose();
    showSuccessToast(t('workout.move.done', { date: formatDate(selectedDate, 'medium') }));
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('workout.move.title')}
      message={t('workout.move.message', { week: workout.week })}
      onClose={onClose}
    >
      <Row role="radiogroup" gap={0}>
        {getPlanWeekDates(state.plan.startDate, workout.week).map((date) => (
          <View key={date} style={styles.day}>
            <DayPill
              date={date}
              progress={getDayProgress(state, date)[0]}
              isSelected={date === selectedDate}
              isToday={date === state.today}
              isDimmed={checkMove(date).verdict === 'refusal'}
              onSelect={setSelectedDate}
            />
          </View>
        ))}
      </Row>
      {selectedDate !== workout.date && <ChangeCheckBanner check={check} />}
      <Button
        label={t(
          check.verdict === 'warning' ? 'workout.move.confirmWithWarning' : 'workout.move.confirm',
        )}
        isDisabled={check.verdict === 'refusal'}
        onPress={moveWorkout}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ day: { flex: 1 } });
