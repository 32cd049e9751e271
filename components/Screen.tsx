import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { DoubleTapGuard } from './DoubleTapGuard';

/** The distance from the bottom edge to a footer or to the tab bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomMargin() + sizes.tabBar + spacing.lg;
}

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  background?: ReactNode;
  isTab?: boolean;
  /** False when the content is a list that scrolls itself; it then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  background,
  isTab = false,
  isScrollable = true,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const tabBarClearance = useTabBarClearance();
  // Consecutive screens have their header and footer buttons in the same place.
  const doubleTapGuard = useIsFocused() && <DoubleTapGuard />;
  const edgePadding = isTab ? tabBarClearance : bottomMargin + spacing.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {background && <View style={styles.background}>{background}</View>}
      <View style={{ paddingTop: insets.top }}>
        {header}
        {doubleTapGuard}
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.screen : edgePadding },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomMargin }]}>
          {isScrollable && (
            <LinearGradient colors={[colors.transparent, colors.background]} style={styles.fade} />
          )}
          {footer}
          {doubleTapGuard}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
  },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -spacing.screen,
    height: spacing.screen,
    pointerEvents: 'none',
  },
});
