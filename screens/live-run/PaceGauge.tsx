import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { formatPaceRange } from '@/lib/domain/format';
import { clampValue } from '@/lib/domain/math';
import { getMidPace } from '@/lib/domain/plan/segments';
import { PACE_TOLERANCE_SEC_PER_KM } from '@/lib/domain/run-metrics';
import type { Segment } from '@/types/plan';

const TARGET_WIDTH_PERCENT = 30;
const MARKER_SIZE = 20;
const TRACK_HEIGHT = 8;

/** The band in the middle holds every on-target pace, and a faster pace is further right. */
function getMarkerPercent(paceSecPerKm: number, step: Segment): number {
  const rangeSecPerKm = step.paceMaxSec - step.paceMinSec + 2 * PACE_TOLERANCE_SEC_PER_KM;
  const offsetPercent = ((getMidPace(step) - paceSecPerKm) / rangeSecPerKm) * TARGET_WIDTH_PERCENT;
  return clampValue(50 + offsetPercent, 3, 97);
}

export function PaceGauge({
  paceSecPerKm,
  step,
}: {
  paceSecPerKm: number | null;
  step: Segment;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.gauge}>
      <View aria-hidden style={styles.track}>
        <View style={styles.target} />
        {paceSecPerKm !== null && (
          <View style={[styles.marker, { left: `${getMarkerPercent(paceSecPerKm, step)}%` }]} />
        )}
      </View>
      <Row isSpread gap={spacing.xs}>
        <AppText aria-hidden variant="micro" numberOfLines={1} style={styles.side}>
          {t('liveRun.step.slower')}
        </AppText>
        <AppText variant="caption" color={colors.text} isTabular>
          {t('liveRun.step.target', { range: formatPaceRange(step) })}
        </AppText>
        <AppText aria-hidden variant="micro" align="right" numberOfLines={1} style={styles.side}>
          {t('liveRun.step.faster')}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.sm, paddingTop: spacing.xs },
  track: { height: TRACK_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.track },
  target: {
    alignSelf: 'center',
    width: `${TARGET_WIDTH_PERCENT}%`,
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    marginLeft: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  side: { flex: 1 },
});
