import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { EndMarker, KM_MARKER_SIZE, KmMarkerBadge, StartMarker } from '@/components/RouteMarkers';
import { colors, spacing } from '@/constants/theme';
import {
  fitToViewport,
  formatSvgPath,
  measurePlaneDistance,
  type PlanePoint,
} from '@/lib/domain/runs/projection';
import type { RouteMapProps } from '@/lib/services/route-map';

const PADDING = 26;
const GRID_SPACING = 16;
const MARKER_BOX_SIZE = 40;
const MAX_SCALE_BAR_WIDTH = 56;
const SCALE_LENGTHS_M = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10];
const GLOW_STROKES = [
  { strokeWidth: 18, strokeOpacity: 0.05 },
  { strokeWidth: 10, strokeOpacity: 0.12 },
];

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

/** On a route with several laps, keeps the first of the markers that would overlap. */
function removeOverlaps<Marker extends PlanePoint>(markers: readonly Marker[]): Marker[] {
  const keptMarkers: Marker[] = [];
  for (const marker of markers) {
    const isClear = keptMarkers.every(
      (keptMarker) => measurePlaneDistance(keptMarker, marker) >= KM_MARKER_SIZE,
    );
    if (isClear) keptMarkers.push(marker);
  }
  return keptMarkers;
}

function Backdrop(): ReactElement {
  const gridId = useId();
  const glowId = useId();
  return (
    <>
      <Defs>
        <Pattern
          id={gridId}
          width={GRID_SPACING}
          height={GRID_SPACING}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={GRID_SPACING / 2} cy={GRID_SPACING / 2} r={1} fill={colors.track} />
        </Pattern>
        <RadialGradient id={glowId} cx="50%" cy="50%" r="60%">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.08} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gridId})`} />
      <Rect width="100%" height="100%" fill={`url(#${glowId})`} />
    </>
  );
}

function ScaleBar({ pixelsPerM }: { pixelsPerM: number }): ReactElement | null {
  const { t } = useTranslation();
  const lengthM = SCALE_LENGTHS_M.find((length) => length * pixelsPerM <= MAX_SCALE_BAR_WIDTH);
  if (lengthM === undefined) return null;
  return (
    <View style={styles.scale}>
      <AppText variant="micro" allowFontScaling={false}>
        {lengthM < 1000
          ? `${lengthM} ${t('common.units.m')}`
          : `${lengthM / 1000} ${t('common.units.km')}`}
      </AppText>
      <View style={[styles.scaleBar, { width: lengthM * pixelsPerM }]} />
    </View>
  );
}

function MarkerBox({ point, children }: { point: PlanePoint; children: ReactNode }): ReactElement {
  const position = { left: point.x - MARKER_BOX_SIZE / 2, top: point.y - MARKER_BOX_SIZE / 2 };
  return <View style={[styles.markerBox, position]}>{children}</View>;
}

function FittedRoute({ drawing, isLive, size }: RouteMapProps & { size: Size }): ReactElement {
  const viewport = { ...size, padding: Math.min(PADDING, size.height / 5) };
  const { project, pixelsPerM } = fitToViewport(drawing.sections.flat(), viewport);
  const paths = drawing.sections.map((section) => formatSvgPath(section.map(project), 1));
  const kmMarkers = removeOverlaps(
    drawing.kmMarkers.map((marker) => ({ km: marker.km, ...project(marker) })),
  );
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Backdrop />
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          {GLOW_STROKES.map((stroke) => (
            <Path key={stroke.strokeWidth} d={paths.join('')} {...stroke} />
          ))}
          {paths.map((path, index) => (
            <Path key={index} testID="route-section" d={path} strokeWidth={3.5} />
          ))}
        </G>
      </Svg>
      <ScaleBar pixelsPerM={pixelsPerM} />
      <MarkerBox point={project(drawing.start)}>
        <StartMarker />
      </MarkerBox>
      <MarkerBox point={project(drawing.end)}>
        <EndMarker isLive={isLive} />
      </MarkerBox>
      {kmMarkers.map((marker) => (
        <MarkerBox key={marker.km} point={marker}>
          <KmMarkerBadge km={marker.km} />
        </MarkerBox>
      ))}
    </>
  );
}

/** The route to scale and north up, for where no map is available. */
export function SvgRouteMap(props: RouteMapProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size.height > 0 && <FittedRoute {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  scale: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
  scaleBar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textTertiary },
});
