import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';

interface StepperProps {
  label: string;
  valueText: string;
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onStep: (step: -1 | 1) => void;
}

export function Stepper({
  label,
  valueText,
  decrementLabel,
  incrementLabel,
  canDecrement,
  canIncrement,
  onStep,
}: StepperProps): ReactElement {
  return (
    <Row gap={spacing.sm}>
      <View accessible aria-live="polite" style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="heading">{valueText}</AppText>
      </View>
      <IconButton
        icon={Minus}
        label={decrementLabel}
        backgroundColor={colors.track}
        isDisabled={!canDecrement}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={Plus}
        label={incrementLabel}
        backgroundColor={colors.track}
        isDisabled={!canIncrement}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
