import { useKeepAwake } from 'expo-keep-awake';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { StateView } from '@/components/StateView';
import { formatNumber } from '@/lib/domain/format';
import { isEffortBased } from '@/lib/domain/plan/effort';
import { getTreadmillSpeedKmh } from '@/lib/domain/tracking/live-metrics';
import type { RunState } from '@/lib/domain/tracking/run-state';

import { summarizeStep } from './step-text';
import { useCompactLayout } from './use-compact-layout';

/** Takes the map's position, with the speeds to set next. */
export function TreadmillPanel({ state: { setup, guidance } }: { state: RunState }): ReactElement {
  const { t } = useTranslation();
  // With no location updates, only a lit screen keeps the timer and the cues running.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const rowCount = useCompactLayout() ? 3 : 5;
  const { workout } = setup;
  const upcomingSteps = guidance.steps.slice(guidance.results.length + 1).slice(0, rowCount);

  if (!workout || upcomingSteps.length === 0) {
    return (
      <StateView
        icon={Timer}
        title={t('liveRun.treadmillDistance.title')}
        message={t('liveRun.treadmillDistance.message')}
      />
    );
  }
  return (
    <Card style={styles.panel}>
      <AppText variant="label">{t('liveRun.step.upcoming')}</AppText>
      {upcomingSteps.map((step, index) => (
        <Row key={index} isSpread>
          <AppText style={styles.step}>{summarizeStep(step, workout)}</AppText>
          {!isEffortBased(workout) && (
            <Figure
              variant="bodyStrong"
              value={formatNumber(getTreadmillSpeedKmh(step), 1)}
              unit={t('common.units.speed')}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 }, step: { flex: 1 } });
