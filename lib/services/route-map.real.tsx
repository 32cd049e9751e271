import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type LatLng,
  type MapStyleElement,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';

import { EndMarker, KmMarkerBadge, StartMarker } from '@/components/RouteMarkers';
import { colors } from '@/constants/theme';
import { getBounds } from '@/lib/domain/runs/projection';
import type { Coordinate } from '@/types/run';

import type { RouteMapProps } from './route-map';

const REGION_MARGIN_RATIO = 1.35;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Only Google Maps reads this style. Apple Maps follows `userInterfaceStyle`.
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textTertiary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mapRoad }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
];

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function getRegion(coordinates: readonly Coordinate[]): Region {
  const { center, latSpan, lngSpan } = getBounds(coordinates);
  return {
    ...convertToLatLng(center),
    latitudeDelta: latSpan * REGION_MARGIN_RATIO,
    longitudeDelta: lngSpan * REGION_MARGIN_RATIO,
  };
}

function CenteredMarker(props: { coordinate: Coordinate; children: ReactNode }): ReactElement {
  return (
    <Marker coordinate={convertToLatLng(props.coordinate)} anchor={CENTER_ANCHOR}>
      {props.children}
    </Marker>
  );
}

/**
 * The map takes no gestures, because it sits inside scrolling screens. `loadingEnabled` stays off:
 * its overlay covers the route until the tiles load, which offline they never do.
 */
export function NativeRouteMap({ drawing, isLive }: RouteMapProps): ReactElement {
  const region = useMemo(() => getRegion(drawing.sections.flat()), [drawing]);
  const polylines = useMemo(
    () => drawing.sections.map((section) => section.map(convertToLatLng)),
    [drawing],
  );
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={region}
      userInterfaceStyle="dark"
      customMapStyle={GOOGLE_MAP_STYLE}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
    >
      {polylines.map((coordinates, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      ))}
      {drawing.kmMarkers.map((marker) => (
        <CenteredMarker key={marker.km} coordinate={marker}>
          <KmMarkerBadge km={marker.km} />
        </CenteredMarker>
      ))}
      <CenteredMarker coordinate={drawing.start}>
        <StartMarker />
      </CenteredMarker>
      <CenteredMarker coordinate={drawing.end}>
        <EndMarker isLive={isLive} />
      </CenteredMarker>
    </MapView>
  );
}
