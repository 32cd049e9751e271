import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { useDevSettings } from '../settings';
import { DevPanel } from './DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 8;

/** The app in a phone-sized frame, with the dev panel beside it. */
export function BrowserPreview(): ReactElement {
  const isScreenLocked = useDevSettings((settings) => settings.isScreenLocked);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <Text style={styles.statusBar}>{isScreenLocked ? 'Screen locked' : ' '}</Text>
        <iframe
          title="Passada"
          src={location.href}
          inert={isScreenLocked}
          style={{ flex: 1, minHeight: 0, border: 0, opacity: isScreenLocked ? 0.2 : 1 }}
        />
      </View>
      <View style={styles.panel}>
        <DevPanel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.md,
    backgroundColor: colors.card,
  },
  phone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 44,
    borderWidth: BEZEL_WIDTH,
    borderColor: colors.track,
    backgroundColor: colors.background,
  },
  statusBar: { padding: spacing.xs, color: colors.accent, fontSize: 13, textAlign: 'center' },
  panel: { flex: 1, maxWidth: 680, maxHeight: '100%' },
});
