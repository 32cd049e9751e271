import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { registerSheetHost } from './toast';

const TOAST_DURATION_MS = 3000;

function ToastCard({ message }: MessageComponentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isError = message.type === 'danger';
  const color = isError ? colors.error : colors.success;
  const Icon = isError ? CircleAlert : CircleCheck;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[
        styles.card,
        { marginTop: insets.top + spacing.sm, borderColor: applyOpacity(color, 0.4) },
      ]}
    >
      <Icon size={20} color={color} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

export function ToastHost({ isInSheet = false }: { isInSheet?: boolean }): ReactElement {
  return (
    <FlashMessage
      ref={isInSheet ? registerSheetHost : undefined}
      canRegisterAsDefault={!isInSheet}
      position="top"
      duration={TOAST_DURATION_MS}
      MessageComponent={ToastCard}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.row,
    borderWidth: 1,
    backgroundColor: colors.control,
  },
  message: { flex: 1 },
});
