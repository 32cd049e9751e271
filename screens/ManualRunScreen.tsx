import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';
import { showSuccessToast } from '@/components/toast';
import { colors } from '@/constants/theme';
import { getWorkoutTitle } from '@/constants/workout-text';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useProfile } from '@/hooks/use-records';
import { formatDate } from '@/lib/domain/format-date';
import { isWorkoutCompletedBy } from '@/lib/domain/plan/workout-status';
import { saveRecord } from '@/lib/stores/record-store';

import { StartFields } from './manual-run/StartFields';
import { useManualRunForm } from './manual-run/use-manual-run-form';
import { DistanceField } from './runs/DistanceField';
import { RatingForm } from './runs/RatingForm';
import { RunRecordsCard } from './runs/RunRecordsCard';
import { RunStatRow } from './runs/RunStatRow';

export function ManualRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { workoutId } = useLocalSearchParams<{ workoutId?: string }>();
  const profile = useProfile();
  const form = useManualRunForm(workoutId);
  const { values, updateValues, distanceError, durationError, workout, run } = form;
  const scrollRef = useRef<ScrollView>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const leaveGuard = useLeaveGuard(profile !== undefined && form.isEdited && !isSaved);

  useEffect(() => {
    if (isSaved) router.dismissTo(workoutId ? '/' : '/runs');
  }, [isSaved, workoutId]);

  if (!profile) return <Redirect href="/quiz" />;

  const saveRun = async (): Promise<void> => {
    setHasSubmitted(true);
    if (!run || form.isEndInFuture()) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    await saveRecord('run', run.id, run);
    showSuccessToast(t('runs.saved'));
    setIsSaved(true);
  };

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('runs.manual.title')} />}
      footer={<Button label={t('runs.save')} isLoading={isSaved} onPress={saveRun} />}
    >
      <Row style={styles.fields}>
        <DistanceField
          text={values.distanceText}
          error={hasSubmitted ? distanceError : undefined}
          onChangeText={(distanceText) => updateValues({ distanceText })}
          style={styles.field}
        />
        <TextField
          label={t('common.metrics.time')}
          placeholder={t('runs.manual.durationPlaceholder')}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          maxLength={16}
          value={values.durationText}
          error={hasSubmitted && durationError ? t(`runs.entryErrors.${durationError}`) : undefined}
          onChangeText={(durationText) => updateValues({ durationText })}
          style={styles.field}
        />
      </Row>
      {run ? (
        <Card shape="row" accentColor={colors.accent}>
          <RunStatRow run={run} names={['time', 'pace', 'calories']} />
        </Card>
      ) : (
        <AppText variant="caption">{t('runs.manual.durationHint')}</AppText>
      )}
      <StartFields
        startedAtMs={form.startedAtMs}
        error={form.isEndInFuture() ? t('runs.manual.endInFuture') : undefined}
        onChange={(pickedStartMs) => updateValues({ pickedStartMs })}
      />
      {run && <RunRecordsCard run={run} isNew />}
      <View>
        <CheckboxRow
          label={t('runs.manual.treadmill')}
          isChecked={values.isTreadmill}
          onChange={(isTreadmill) => updateValues({ isTreadmill })}
        />
        {workout && (
          <CheckboxRow
            label={t('runs.manual.linkWorkout', {
              title: getWorkoutTitle(workout),
              date: formatDate(workout.date, 'short'),
            })}
            isChecked={values.isLinked}
            onChange={(isLinked) => updateValues({ isLinked })}
          />
        )}
        {workout && run && values.isLinked && !isWorkoutCompletedBy(workout, run) && (
          <AppText variant="caption">{t('runs.manual.partialWorkout')}</AppText>
        )}
      </View>
      <RatingForm rating={values.rating} onChange={(rating) => updateValues({ rating })} />
      <ConfirmSheet
        isVisible={leaveGuard.isAsking}
        isDestructive
        title={t('runs.manual.discard.title')}
        message={t('runs.manual.discard.message')}
        confirmLabel={t('runs.manual.discard.confirm')}
        cancelLabel={t('runs.manual.discard.cancel')}
        onConfirm={leaveGuard.confirmLeave}
        onClose={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
