import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { FadeIn } from './FadeIn';
import { IconDisc } from './IconDisc';

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  color?: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

/** An empty, error or success state, centred in the space that it is given. */
export function StateView({
  icon,
  title,
  message,
  color = colors.accent,
  children,
}: StateViewProps): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <View style={[styles.ring, { borderColor: applyOpacity(color, 0.12) }]}>
        <View style={[styles.ring, { borderColor: applyOpacity(color, 0.25) }]}>
          <IconDisc icon={icon} color={color} size={72} />
        </View>
      </View>
      <AppText role="heading" variant="subtitle" align="center" style={styles.section}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={[styles.section, styles.actions]}>{children}</View>}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  ring: { padding: 10, borderWidth: 1, borderRadius: radii.pill },
  section: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: spacing.sm },
});
