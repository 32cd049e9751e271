import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createRouteDrawing } from '@/lib/domain/runs/route-drawing';
import { getServices } from '@/lib/services/services';
import type { Route } from '@/types/run';

import { RouteFrame, RouteNotice } from './RouteFrame';
import { SvgRouteMap } from './SvgRouteMap';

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

interface RunRouteProps {
  /** Each new array redraws the whole route, so change a live one only every few seconds. */
  route: Route;
  isLive?: boolean;
  /** Must give the frame a height. */
  style: StyleProp<ViewStyle>;
}

/** The route on the map where there is one, and otherwise as an SVG drawing. */
export function RunRoute({ route, isLive = false, style }: RunRouteProps): ReactElement {
  return (
    <RouteFrame style={style}>
      <RouteContent route={route} isLive={isLive} />
    </RouteFrame>
  );
}
