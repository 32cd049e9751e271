import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { spacing } from '@/constants/theme';

/** Actions that share a line, and stack when their labels do not fit. */
export function ActionRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap={spacing.sm} isWrapping>
      {Children.toArray(children).map((action, index) => (
        <View key={index} style={styles.action}>
          {action}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
