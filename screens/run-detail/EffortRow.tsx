import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, radii } from '@/constants/theme';
import { formatDuration, formatKm, formatPace } from '@/lib/domain/format';
import { calculatePace } from '@/lib/domain/run-metrics';
import type { Lap } from '@/types/run';

interface EffortRowProps {
  title: string;
  effort: Lap;
  markerColor?: string;
  verdict?: { label: string; color: string };
  target?: string;
}

/** One lap or segment: its distance, time and pace. On a treadmill it has only a time. */
export function EffortRow(props: EffortRowProps): ReactElement {
  const { title, effort, markerColor = colors.muted, verdict, target } = props;
  const { t } = useTranslation();
  const duration = formatDuration(effort.durationS);
  const hasDistance = effort.distanceM > 0;
  return (
    <Row accessible role="group">
      <View style={[styles.marker, { backgroundColor: markerColor }]} />
      <View style={styles.lines}>
        <Row isSpread isWrapping gap={0}>
          <AppText variant="bodyStrong">{title}</AppText>
          <Row gap={8}>
            {verdict && (
              <AppText variant="captionStrong" color={verdict.color}>
                {verdict.label}
              </AppText>
            )}
            <Figure
              variant="bodyStrong"
              value={
                hasDistance
                  ? formatPace(calculatePace(effort.distanceM, effort.durationS))
                  : duration
              }
              unit={hasDistance ? t('common.units.pace') : undefined}
            />
          </Row>
        </Row>
        {hasDistance && (
          <Row isSpread isWrapping gap={0}>
            <AppText variant="caption" isTabular>
              {formatKm(effort.distanceM)} {t('common.units.km')} · {duration}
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
});
