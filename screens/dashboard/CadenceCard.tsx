import Activity from 'lucide-react-native/icons/activity';
import { type ReactElement, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text,
} from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, fonts, typography } from '@/constants/theme';
import { formatDate } from '@/lib/domain/format-date';
import type { CadencePoint } from '@/lib/domain/premium/dashboard';
import { LOW_CADENCE_SPM } from '@/lib/domain/tracking/cadence-cue';
import { EmptyHint } from '@/screens/premium/EmptyHint';

import { CardHeader } from './CardHeader';

const CHART_HEIGHT = 84;
const AXIS_WIDTH = 32;
const CHART_INSET = 8;
const AXIS_STEP_SPM = 5;
const MIN_AXIS_HEADROOM_SPM = 10;

/** The dashed line marks the cadence below which the runner gets a cue. */
function CadenceLine({ values, width }: { values: number[]; width: number }): ReactElement {
  const gradientId = useId();
  const minSpm = Math.min(LOW_CADENCE_SPM, ...values);
  const highestSpm = Math.max(LOW_CADENCE_SPM + MIN_AXIS_HEADROOM_SPM, ...values);
  const maxSpm = Math.ceil(highestSpm / AXIS_STEP_SPM) * AXIS_STEP_SPM;
  const right = width - CHART_INSET;
  const bottom = CHART_HEIGHT - CHART_INSET;
  const getX = (index: number): number =>
    AXIS_WIDTH + ((right - AXIS_WIDTH) * index) / (values.length - 1);
  const getY = (cadenceSpm: number): number =>
    bottom - ((bottom - CHART_INSET) * (cadenceSpm - minSpm)) / (maxSpm - minSpm);
  const points = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {[LOW_CADENCE_SPM, maxSpm].map((cadenceSpm) => (
        <Text
          key={cadenceSpm}
          dy={getY(cadenceSpm) + 4}
          fill={colors.textSecondary}
          fontFamily={fonts.medium}
          fontSize={typography.micro.fontSize}
        >
          {cadenceSpm}
        </Text>
      ))}
      <Line
        x1={AXIS_WIDTH}
        x2={right}
        y1={getY(LOW_CADENCE_SPM)}
        y2={getY(LOW_CADENCE_SPM)}
        stroke={colors.muted}
        strokeDasharray="4 4"
      />
      <Polygon
        points={`${AXIS_WIDTH},${bottom} ${points} ${right},${bottom}`}
        fill={`url(#${gradientId})`}
      />
      <Polyline
        points={points}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={right} cy={getY(values.at(-1) ?? minSpm)} r={5} fill={colors.accent} />
    </Svg>
  );
}

export function CadenceCard({ points }: { points: readonly CadencePoint[] }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const first = points.at(0);
  const last = points.at(-1);
  return (
    <Card>
      <CardHeader title={t('common.metrics.cadence')}>
        {last && <Figure value={String(last.cadenceSpm)} unit={t('dashboard.cadence.unit')} />}
      </CardHeader>
      {first && last && points.length > 1 ? (
        <View
          accessible
          role="img"
          aria-label={t('dashboard.cadence.description', {
            first: first.cadenceSpm,
            last: last.cadenceSpm,
          })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.chart}>
            {width > 0 && (
              <CadenceLine values={points.map(({ cadenceSpm }) => cadenceSpm)} width={width} />
            )}
          </View>
          <Row isSpread style={styles.dates}>
            <AppText variant="micro">{formatDate(first.date, 'dayMonth')}</AppText>
            <AppText variant="micro">{formatDate(last.date, 'dayMonth')}</AppText>
          </Row>
        </View>
      ) : (
        <EmptyHint
          icon={Activity}
          message={t(last ? 'dashboard.cadence.singleRun' : 'dashboard.cadence.empty')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  dates: { marginLeft: AXIS_WIDTH },
});
