import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type RouteNode, toRoute } from '@/lib/domain/tracking/live-route';
import { RunRoute } from '@/screens/route/RunRoute';

// A redraw costs more as the route grows, so the interval grows with it: 17 s after 6 hours.
const MIN_INTERVAL_MS = 2000;
const INTERVAL_MS_PER_MOVING_SECOND = 0.8;

export function LiveRoute({ head }: { head: RouteNode | null }): ReactElement {
  const timestampMs = head?.point.timestampMs ?? 0;
  const intervalMs = Math.max(
    MIN_INTERVAL_MS,
    (head?.point.movingTimeS ?? 0) * INTERVAL_MS_PER_MOVING_SECOND,
  );
  const [converted, setConverted] = useState(() => ({ timestampMs, route: toRoute(head) }));
  if (timestampMs - converted.timestampMs > intervalMs)
    setConverted({ timestampMs, route: toRoute(head) });
  return <RunRoute route={converted.route} isLive style={styles.map} />;
}

const styles = StyleSheet.create({ map: { flex: 1 } });
