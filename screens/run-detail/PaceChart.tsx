import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { colors, spacing, typography } from '@/constants/theme';
import { describeDistance } from '@/constants/workout-text';
import { formatPace } from '@/lib/domain/format';
import { createPaceSeries } from '@/lib/domain/runs/pace-series';
import type { Route, Run } from '@/types/run';

import { SectionCard } from './SectionCard';

const PLOT_HEIGHT = 96;
const Y_AXIS_WIDTH = 40;
const TICK_INTERVALS_M = [100, 200, 500, 1000, 2000, 3000, 5000, 10_000, 20_000, 50_000];
const MAX_TICK_COUNT = 4;
// A label starts at its tick, so the last one needs this share of the axis after it.
const MIN_LABEL_RATIO = 0.18;

function DistanceAxis({ distanceM }: { distanceM: number }): ReactElement {
  const labelledM = distanceM * (1 - MIN_LABEL_RATIO);
  const intervalM =
    TICK_INTERVALS_M.find((interval) => labelledM / interval < MAX_TICK_COUNT) ?? distanceM;
  const ticksM = Array.from(
    { length: Math.floor(labelledM / intervalM) + 1 },
    (_, index) => index * intervalM,
  );
  return (
    <Row gap={0} style={styles.distanceAxis}>
      {ticksM.map((tickM) => (
        <View key={tickM} style={[styles.tick, { width: `${(100 * intervalM) / distanceM}%` }]}>
          <AppText variant="micro">{tickM === 0 ? 0 : describeDistance(tickM)}</AppText>
        </View>
      ))}
    </Row>
  );
}

/** Faster is higher. */
export function PaceChart({ run, route }: { run: Run; route: Route | null }): ReactElement | null {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const series = useMemo(() => createPaceSeries(run, route), [run, route]);
  if (!series) return null;
  const { fastestSecPerKm, slowestSecPerKm } = series.axis;
  const axisPaces = [slowestSecPerKm, (slowestSecPerKm + fastestSecPerKm) / 2, fastestSecPerKm];
  return (
    <SectionCard title={t('common.metrics.pace')} note={t('runs.detail.paceUnit')}>
      <View
        accessible
        role="img"
        aria-label={t('runs.detail.paceChart', {
          fastest: formatPace(Math.min(...series.pacesSecPerKm)),
          slowest: formatPace(Math.max(...series.pacesSecPerKm)),
        })}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            areaChart
            adjustToWidth
            disableScroll
            hideDataPoints
            data={series.pacesSecPerKm.map((pace) => ({ value: slowestSecPerKm - pace }))}
            maxValue={slowestSecPerKm - fastestSecPerKm}
            noOfSections={axisPaces.length - 1}
            width={width - Y_AXIS_WIDTH}
            height={PLOT_HEIGHT}
            initialSpacing={0}
            thickness={2}
            color={colors.accent}
            startFillColor={colors.accent}
            endFillColor={colors.accent}
            startOpacity={0.35}
            endOpacity={0}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisLabelTexts={axisPaces.map(formatPace)}
            yAxisTextStyle={styles.axisLabel}
            allowFontScaling={false}
          />
        )}
        <DistanceAxis distanceM={run.distanceM} />
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
  axisLabel: { ...typography.micro, color: colors.textSecondary },
  distanceAxis: { marginLeft: Y_AXIS_WIDTH },
  tick: { paddingLeft: spacing.xs, borderLeftWidth: 1, borderColor: colors.track },
});
