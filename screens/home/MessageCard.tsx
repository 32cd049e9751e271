import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import type { PressAction } from '@/components/use-press-handler';
import { colors, spacing } from '@/constants/theme';

interface MessageCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Tints the card. Without it the card is neutral. */
  color?: string;
  onDismiss?: PressAction;
  children?: ReactNode;
}

export function MessageCard({
  icon,
  title,
  message,
  color,
  onDismiss,
  children,
}: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accentColor={color} isTinted>
      <Row>
        <IconDisc icon={icon} color={color ?? colors.textSecondary} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {onDismiss && (
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              label={t('adaptation.dismiss')}
              color={colors.textSecondary}
              backgroundColor={colors.transparent}
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  dismissButton: { marginHorizontal: -spacing.md, marginVertical: -spacing.xs },
});
