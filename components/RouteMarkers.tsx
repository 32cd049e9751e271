import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, fonts, radii } from '@/constants/theme';

import { AppText } from './AppText';

export const KM_MARKER_SIZE = 20;

export function KmMarkerBadge({ km }: { km: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="micro" color={colors.text} allowFontScaling={false} style={styles.km}>
        {km}
      </AppText>
    </View>
  );
}

export function StartMarker(): ReactElement {
  return <View style={[styles.dot, styles.start]} />;
}

/** The finish of a saved run, or the runner's position during a live one. */
export function EndMarker({ isLive }: { isLive: boolean }): ReactElement {
  if (!isLive) return <View style={[styles.dot, styles.finish]} />;
  return (
    <View style={styles.halo}>
      <View style={[styles.dot, styles.position]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: KM_MARKER_SIZE,
    height: KM_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  km: { fontFamily: fonts.bold, fontSize: 10 },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2.5 },
  start: { borderColor: colors.background, backgroundColor: colors.success },
  finish: { borderColor: colors.background, backgroundColor: colors.text },
  position: { borderColor: colors.text, backgroundColor: colors.accent },
  halo: { padding: 8, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.accent, 0.2) },
});
