import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';

interface LabeledBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  color?: string;
}

export function LabeledBar({ label, value, progress, color }: LabeledBarProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.bar}>
      <Row isSpread>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionStrong" isTabular>
          {value}
        </AppText>
      </Row>
      <ProgressBar progress={progress} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 6 }, label: { flexShrink: 1 } });
