import { selectionAsync } from 'expo-haptics';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { applyOpacity, colors, durationsMs, radii, spacing } from '@/constants/theme';

const HOLD_DURATION_MS = 1000;

/** Needs a one-second hold, which a pocket or a raindrop does not give. */
export function UnlockButton({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const [progress] = useState(() => new Animated.Value(0));
  const animateFill = (toValue: number, duration: number): void => {
    Animated.timing(progress, {
      toValue,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  };
  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => animateFill(1, HOLD_DURATION_MS)}
      onPressOut={() => animateFill(0, durationsMs.press)}
      onLongPress={() => {
        void selectionAsync();
        onUnlock();
      }}
      style={styles.button}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX: progress }] }]} />
      <LockOpen size={20} color={colors.accent} />
      <AppText variant="bodyStrong">{t('liveRun.controls.unlock')}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: applyOpacity(colors.accent, 0.4),
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: {
    ...StyleSheet.absoluteFill,
    transformOrigin: 'left',
    backgroundColor: applyOpacity(colors.accent, 0.25),
  },
});
