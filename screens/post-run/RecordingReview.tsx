import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { AccentGlow } from '@/components/AccentGlow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { showSuccessToast } from '@/components/toast';
import { usePressHandler } from '@/components/use-press-handler';
import { colors } from '@/constants/theme';
import { isStorageFullError } from '@/lib/domain/errors';
import { createRunFromRecording, NO_RATING } from '@/lib/domain/runs/create-run';
import { parseTreadmillDistanceField } from '@/lib/domain/runs/run-entry';
import { useRecordStore } from '@/lib/stores/record-store';
import { discardRecordedRun, saveRecordedRun } from '@/lib/stores/run-actions';
import { RunRoute } from '@/screens/route/RunRoute';
import { DistanceField } from '@/screens/runs/DistanceField';
import { RatingForm } from '@/screens/runs/RatingForm';
import { RunRecordsCard } from '@/screens/runs/RunRecordsCard';
import { RunStatRow } from '@/screens/runs/RunStatRow';
import type { RunRecording } from '@/types/run';

import { PostRunHeader } from './PostRunHeader';
import { getSavePrompt, type SavePrompt, SavePromptSheet } from './SavePromptSheet';

interface RecordingReviewProps {
  recording: RunRecording;
  weightKg: number;
}

export function RecordingReview({ recording, weightKg }: RecordingReviewProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const workout = useRecordStore(
    (state) => state.records.workout.get(recording.workoutId ?? '') ?? null,
  );
  const [rating, setRating] = useState(NO_RATING);
  const [distanceText, setDistanceText] = useState('');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const [prompt, setPrompt] = useState<SavePrompt | null>(null);
  const [isClosed, setIsClosed] = useState(false);

  const enteredDistance = parseTreadmillDistanceField(distanceText, recording.movingTimeS);
  const distanceM = recording.isTreadmill ? (enteredDistance.value ?? 0) : recording.distanceM;
  const unratedRun = useMemo(
    () => createRunFromRecording({ recording: { ...recording, distanceM }, workout, weightKg }),
    [recording, distanceM, workout, weightKg],
  );
  const run = { ...unratedRun, ...rating };

  const saveRun = async (): Promise<void> => {
    try {
      await saveRecordedRun(run, recording.route);
    } catch (error) {
      setPrompt(isStorageFullError(error) ? 'storageFull' : 'unexpected');
      return;
    }
    showSuccessToast(t('runs.saved'));
    setPrompt(null);
    setIsClosed(true);
  };
  const discardRun = async (): Promise<void> => {
    setPrompt(null);
    await discardRecordedRun(run.id);
    showSuccessToast(t('runs.review.discarded'));
    setIsClosed(true);
  };
  const showMissingField = (): void => {
    if (prompt === 'unrated') scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
    setPrompt(null);
  };

  const { isPending, handlePress: requestSave } = usePressHandler(async () => {
    const nextPrompt = getSavePrompt(run);
    if (enteredDistance.error) {
      setIsErrorVisible(true);
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (nextPrompt) setPrompt(nextPrompt);
    else await saveRun();
  });

  // Going back saves too, so that no way of leaving loses the run.
  usePreventRemove(!isClosed, requestSave);
  useEffect(() => {
    if (isClosed) router.dismissTo('/');
  }, [isClosed]);

  return (
    <Screen
      scrollRef={scrollRef}
      background={<AccentGlow centerX="85%" />}
      footer={<Button label={t('runs.save')} isLoading={isPending} onPress={requestSave} />}
    >
      <PostRunHeader run={run} workout={workout} />
      {recording.isTreadmill ? (
        <Card accentColor={colors.accent}>
          <AppText role="heading" variant="heading">
            {t('runs.review.treadmillTitle')}
          </AppText>
          <DistanceField
            text={distanceText}
            hint={t('runs.review.treadmillHint')}
            error={isErrorVisible ? enteredDistance.error : undefined}
            onChangeText={setDistanceText}
          />
        </Card>
      ) : (
        <RunRoute route={recording.route} style={styles.route} />
      )}
      <RunStatRow run={run} names={['distance', 'time', 'pace', 'calories']} />
      <RunRecordsCard run={unratedRun} isNew />
      <RatingForm rating={rating} onChange={setRating} />
      {prompt && (
        <SavePromptSheet
          prompt={prompt}
          run={run}
          onSave={saveRun}
          onDiscard={discardRun}
          onComplete={showMissingField}
          onClose={() => setPrompt(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ route: { flexGrow: 1, minHeight: 176, maxHeight: 280 } });
