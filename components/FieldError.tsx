import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Row accessible role="alert" aria-live="polite" gap={6} style={styles.row}>
      <CircleAlert size={14} color={colors.error} style={styles.icon} />
      <AppText variant="caption" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
