import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { OptionCard } from '@/components/OptionCard';
import { Row } from '@/components/Row';
import { showSuccessToast } from '@/components/toast';
import { colors, spacing } from '@/constants/theme';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { useRecordStore } from '@/lib/stores/record-store';
import {
  type ConflictChoice,
  resolveRunConflict,
  selectConflictingRecord,
} from '@/lib/stores/run-conflict';
import { type Run, runSchema } from '@/types/run';

const CHOICES: readonly ConflictChoice[] = ['local', 'server', 'both'];

/** Lets the runner choose between two versions of a run. Null when the run has no conflict. */
export function RunConflictCard({ runId }: { runId: string }): ReactElement | null {
  const { t } = useTranslation();
  const localRun = useRecordStore((state) => state.records.run.get(runId));
  const serverRecord = useRecordStore((state) => selectConflictingRecord(state, runId));
  const [choice, setChoice] = useState<ConflictChoice | null>(null);
  if (!localRun || !serverRecord) return null;
  const serverRun = runSchema.safeParse(serverRecord.data).data;

  function describeRun({ distanceM, movingTimeS, avgPaceSecPerKm, rpe }: Run): string {
    const summary = t('sync.conflict.summary', {
      distance: formatKm(distanceM),
      duration: formatDuration(movingTimeS),
      pace: formatPace(avgPaceSecPerKm),
    });
    const effort = rpe === null ? t('sync.conflict.noEffort') : t('sync.conflict.effort', { rpe });
    return `${summary}\n${effort}`;
  }

  async function confirmChoice(): Promise<void> {
    if (choice === null) return;
    const keptRunId = await resolveRunConflict(runId, choice);
    if (keptRunId !== runId) router.replace(`/run/${keptRunId}`);
    showSuccessToast(t('sync.conflict.resolved'));
  }

  const descriptions = {
    local: describeRun(localRun),
    server: serverRun && describeRun(serverRun),
    both: t('sync.conflict.bothDescription'),
  };
  return (
    <Card accentColor={colors.warning} isTinted>
      <Row>
        <IconDisc icon={GitCompareArrows} color={colors.warning} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('sync.conflict.title')}
        </AppText>
      </Row>
      <AppText color={colors.textSecondary}>{t('sync.conflict.message')}</AppText>
      <View role="radiogroup" style={styles.choices}>
        {CHOICES.map((option) => (
          <OptionCard
            key={option}
            title={t(`sync.conflict.${option}`)}
            description={descriptions[option]}
            isSelected={option === choice}
            onPress={() => setChoice(option)}
          />
        ))}
      </View>
      <Button
        label={t('sync.conflict.confirm')}
        isDisabled={choice === null}
        onPress={confirmChoice}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, choices: { gap: spacing.sm } });
