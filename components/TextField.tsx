import { type ReactElement, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, radii, sizes, spacing, typography } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Row } from './Row';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <Row
        gap={spacing.xs}
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          onFocus={() => {
            setIsFocused(true);
          }}
          onBlur={() => {
            setIsFocused(false);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {unit !== undefined && <AppText color={colors.textSecondary}>{unit}</AppText>}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.lead.fontSize,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.lg, verticalAlign: 'top' },
});
