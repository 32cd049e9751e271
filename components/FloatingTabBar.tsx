import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, fonts, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { useBottomMargin } from './Screen';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const bottomMargin = useBottomMargin();
  return (
    <View style={[styles.container, { paddingBottom: bottomMargin }]}>
      <LinearGradient
        colors={[colors.transparent, colors.background]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isFocused = index === state.index;
          const color = isFocused ? colors.accent : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              hasHaptics
              onPress={() => {
                navigation.navigate(route.name);
              }}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              {options?.tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
              <AppText
                variant="micro"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={isFocused && styles.focusedLabel}
              >
                {options?.title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.pill,
  },
  focusedTab: { backgroundColor: applyOpacity(colors.accent) },
  focusedLabel: { fontFamily: fonts.semibold },
});
