import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';

/** Says what will fill a section that has no data yet. */
export function EmptyHint({ icon, message }: { icon: LucideIcon; message: string }): ReactElement {
  return (
    <Row>
      <IconDisc icon={icon} size={44} />
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
