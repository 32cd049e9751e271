import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, radii, spacing } from '@/constants/theme';
import { describeDistance } from '@/constants/workout-text';
import { formatDuration, formatPace } from '@/lib/domain/format';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Lap } from '@/types/run';

interface EffortRowProps {
  title: string;
  effort: Lap;
  markerColor?: string;
  verdict?: { label: string; color: string };
  target?: string;
}

/** One lap or segment: its distance, time and pace. A segment that was never reached has none. */
export function EffortRow(props: EffortRowProps): ReactElement {
  const { title, effort, markerColor = colors.muted, verdict, target } = props;
  const { t } = useTranslation();
  const wasRun = effort.durationS > 0;
  return (
    <Row accessible role="group">
      <View style={[styles.marker, { backgroundColor: markerColor }]} />
      <View style={styles.lines}>
        <Row isSpread isWrapping gap={0}>
          <AppText variant="bodyStrong">{title}</AppText>
          <Row gap={spacing.sm} style={styles.result}>
            {verdict && (
              <AppText variant="captionStrong" color={verdict.color}>
                {verdict.label}
              </AppText>
            )}
            {wasRun && (
              <Figure
                variant="bodyStrong"
                value={formatPace(calculatePace(effort.distanceM, effort.durationS))}
                unit={t('common.units.pace')}
              />
            )}
          </Row>
        </Row>
        {wasRun && (
          <Row isSpread isWrapping gap={0}>
            <AppText variant="caption" isTabular>
              {describeDistance(effort.distanceM)} · {formatDuration(effort.durationS)}
            </AppText>
            <AppText variant="caption" isTabular>
              {target}
            </AppText>
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: { width: 4, alignSelf: 'stretch', borderRadius: radii.bar },
  lines: { flex: 1 },
  result: { marginLeft: 'auto' },
});
