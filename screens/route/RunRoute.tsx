import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createRouteDrawing } from '@/lib/domain/runs/route-drawing';
import { getServices } from '@/lib/services/services';
import type { Route } from '@/types/run';

import { RouteFrame, RouteNotice } from './RouteFrame';
import { SvgRouteMap } from './SvgRouteMap';

// A native polyline is rebuilt whole on each update, so a live route is redrawn at this interval.
const LIVE_REDRAW_INTERVAL_MS = 3000;

const RouteContent = memo(function RouteContent(props: {
  route: Route;
  isLive: boolean;
}): ReactElement {
  const { route, isLive } = props;
  const { t } = useTranslation();
  const drawing = useMemo(() => createRouteDrawing(route, isLive), [route, isLive]);
  const { RouteMap } = getServices();
  if (!drawing) {
    return (
      <RouteNotice icon={MapPin} message={t(isLive ? 'runs.route.waiting' : 'runs.route.empty')} />
    );
  }
  return (
    <View accessible role="img" aria-label={t('runs.route.label')} style={StyleSheet.absoluteFill}>
      {RouteMap ? (
        <RouteMap drawing={drawing} isLive={isLive} />
      ) : (
        <SvgRouteMap drawing={drawing} isLive={isLive} />
      )}
    </View>
  );
});

function LiveRouteContent({ route }: { route: Route }): ReactElement {
  const lastTimestampMs = route.findLast((section) => section.length > 0)?.at(-1)?.timestampMs ?? 0;
  const [drawn, setDrawn] = useState({ route, lastTimestampMs });
  if (Math.abs(lastTimestampMs - drawn.lastTimestampMs) >= LIVE_REDRAW_INTERVAL_MS) {
    // The copy has a new identity even when the tracker appends to the same arrays.
    setDrawn({ route: [...route], lastTimestampMs });
  }
  return <RouteContent route={drawn.route} isLive />;
}

interface RunRouteProps {
  route: Route;
  isLive?: boolean;
  /** Replaces the default height. */
  style?: StyleProp<ViewStyle>;
}

/** The route on the map where there is one, and otherwise as an SVG drawing. */
export function RunRoute({ route, isLive = false, style }: RunRouteProps): ReactElement {
  return (
    <RouteFrame style={style}>
      {isLive ? <LiveRouteContent route={route} /> : <RouteContent route={route} isLive={false} />}
    </RouteFrame>
  );
}
