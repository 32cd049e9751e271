import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { PressAction } from '@/components/use-press-handler';
import { sizes, spacing } from '@/constants/theme';

export function TextLink({
  label,
  onPress,
}: {
  label: string;
  onPress: PressAction;
}): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <AppText variant="caption" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
  label: { textDecorationLine: 'underline' },
});
