import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/constants/theme';

interface RouteFrameProps {
  /** Must give the frame a height. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface that holds a route, or the notice that replaces it. */
export function RouteFrame({ style, children }: RouteFrameProps): ReactElement {
  return <View style={[styles.frame, style]}>{children}</View>;
}

interface RouteNoticeProps {
  icon: LucideIcon;
  message: string;
  children?: ReactNode;
}

export function RouteNotice({ icon: Icon, message, children }: RouteNoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon size={24} color={colors.textSecondary} />
      <AppText variant="caption" align="center">
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapLand,
    overflow: 'hidden',
  },
  notice: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xxl },
});
