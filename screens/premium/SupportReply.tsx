import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radii, spacing } from '@/constants/theme';

export function SupportReply({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.reply}>
      <AppText variant="label" color={colors.accent}>
        {t('support.reply')}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
