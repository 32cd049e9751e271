import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, spacing } from '@/constants/theme';

export function FormHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText variant="lead" color={colors.textSecondary}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.sm, marginVertical: spacing.md } });
