import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';

export function LoadingRun(): ReactElement {
  return (
    <Screen isScrollable={false} contentStyle={styles.content}>
      <Spinner size="large" />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
