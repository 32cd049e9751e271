import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Figure } from '@/components/Stat';
import { getRunAppearance } from '@/constants/run-appearance';
import { spacing } from '@/constants/theme';
import { useRunRoute } from '@/hooks/use-run-route';
import { useRunSyncState } from '@/hooks/use-run-sync-state';
import { formatKm } from '@/lib/domain/format';
import { formatDate } from '@/lib/domain/format-date';
import { formatGpx, GPX_MIME_TYPE } from '@/lib/domain/runs/gpx';
import { getServices } from '@/lib/services/services';
import { useRecordStore } from '@/lib/stores/record-store';
import { describeRunStart } from '@/screens/runs/describe-run-start';
import { RunRecordsCard } from '@/screens/runs/RunRecordsCard';
import { RunStatRow } from '@/screens/runs/RunStatRow';
import { SyncStateChip } from '@/screens/runs/SyncStateChip';
import { RunConflictCard } from '@/screens/sync/RunConflictCard';
import type { Route, Run } from '@/types/run';

import { EffortRow } from './EffortRow';
import { PaceChart } from './PaceChart';
import { RouteSection } from './RouteSection';
import { RunFacts } from './RunFacts';
import { SectionCard } from './SectionCard';
import { SegmentsCard } from './SegmentsCard';
import { SplitsCard } from './SplitsCard';

const NO_BREAK_SPACE = '\u00A0';

interface RunDetailProps {
  run: Run;
  onDelete: () => Promise<void>;
}

export function RunDetail({ run, onDelete }: RunDetailProps): ReactElement {
  const { t } = useTranslation();
  const workout = useRecordStore((state) => state.records.workout.get(run.workoutId ?? ''));
  const syncState = useRunSyncState(run.id);
  const { routeState, retry } = useRunRoute(run);
  const { route } = routeState;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const title = t('runs.detail.title', {
    name: getRunAppearance(run).name,
    date: formatDate(run.date, 'dayMonth').replaceAll(' ', NO_BREAK_SPACE),
  });

  const exportGpx = (exportedRoute: Route): Promise<void> =>
    getServices().fileSharing.shareTextFile({
      fileName: `passada-${run.date}.gpx`,
      mimeType: GPX_MIME_TYPE,
      content: formatGpx(title, exportedRoute),
    });
  const exportButton = route && (
    <IconButton icon={Share} label={t('runs.detail.exportGpx')} onPress={() => exportGpx(route)} />
  );

  return (
    <Screen header={<ScreenHeader title={title} trailing={exportButton} />}>
      <RunConflictCard runId={run.id} />
      <RouteSection routeState={routeState} onRetry={retry} />
      <View style={styles.headline}>
        <Row isSpread isWrapping gap={spacing.xs}>
          <Figure
            variant="largeFigure"
            value={formatKm(run.distanceM)}
            unit={t('common.units.km')}
          />
          <SyncStateChip syncState={syncState} />
        </Row>
        <AppText variant="caption">{describeRunStart(run)}</AppText>
      </View>
      <View style={styles.stats}>
        <RunStatRow run={run} names={['time', 'pace', 'calories', 'effort']} />
      </View>
      <RunRecordsCard run={run} isNew={false} />
      <PaceChart run={run} route={route} />
      <SplitsCard splits={run.splits} />
      <SegmentsCard run={run} workout={workout} />
      {run.laps.length > 0 && (
        <SectionCard title={t('runs.detail.laps')}>
          {run.laps.map((lap, index) => (
            <EffortRow
              key={index}
              title={t('runs.detail.lap', { number: index + 1 })}
              effort={lap}
            />
          ))}
        </SectionCard>
      )}
      <RunFacts run={run} workout={workout} />
      <Button
        label={t('runs.detail.delete')}
        icon={Trash}
        variant="danger"
        style={styles.deleteButton}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <ConfirmSheet
        isVisible={isConfirmingDeletion}
        isDestructive
        title={t('runs.detail.deleteTitle')}
        message={t(workout ? 'runs.detail.deleteLinkedMessage' : 'runs.detail.deleteMessage')}
        confirmLabel={t('runs.detail.deleteConfirm')}
        onConfirm={() => {
          setIsConfirmingDeletion(false);
          return onDelete();
        }}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  stats: { marginBottom: spacing.xs },
  deleteButton: { marginTop: spacing.md },
});
