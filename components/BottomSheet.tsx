import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FadeIn } from './FadeIn';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useBottomMargin } from './Screen';
import { reportSheetClosed } from './SheetCloseGuard';
import { ToastHost } from './ToastHost';

const SLIDE_DISTANCE = 120;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/** iOS presents one modal at a time: swap a sheet's content rather than opening a second sheet. */
export function BottomSheet({
  isVisible,
  title,
  message,
  onClose,
  children,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  useLayoutEffect(() => (isVisible ? reportSheetClosed : undefined), [isVisible]);
  if (!isVisible) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.lg }]}
        />
        <FadeIn offsetY={SLIDE_DISTANCE} style={styles.sheet}>
          <Row style={styles.header}>
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottomMargin }]}
          >
            {message !== undefined && (
              <AppText color={colors.textSecondary} style={styles.message}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
        </FadeIn>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
      <ToastHost isInSheet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colors.backdrop },
  backdrop: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  header: { padding: spacing.screen, paddingBottom: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  message: { marginBottom: spacing.xs },
});
