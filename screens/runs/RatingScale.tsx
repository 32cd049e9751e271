import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Row';
import { colors, spacing } from '@/constants/theme';

interface RatingScaleProps {
  question: string;
  /** One per value, from 1 up. */
  descriptions: readonly string[];
  /** Explains the ends of the scale until a value is chosen. */
  rangeHint: string;
  value: number | null;
  getOptionLabel: (value: number, description: string) => string;
  onChange: (value: number) => void;
}

export function RatingScale(props: RatingScaleProps): ReactElement {
  const { question, descriptions, value } = props;
  return (
    <View style={styles.scale}>
      <Row isSpread isWrapping gap={spacing.xs}>
        <AppText role="heading" variant="heading">
          {question}
        </AppText>
        {value === null ? (
          <AppText variant="micro">{props.rangeHint}</AppText>
        ) : (
          <AppText variant="bodyStrong" color={colors.accent}>
            {descriptions[value - 1]}
          </AppText>
        )}
      </Row>
      <Row role="radiogroup" aria-label={question} isWrapping gap={6}>
        {descriptions.map((description, index) => (
          <ChoiceChip
            key={description}
            label={String(index + 1)}
            accessibilityLabel={props.getOptionLabel(index + 1, description)}
            isSelected={value === index + 1}
            onPress={() => props.onChange(index + 1)}
            style={styles.option}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.md, marginTop: spacing.xs },
  // Five to a row.
  option: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});
