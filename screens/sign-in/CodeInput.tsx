import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { colors, radii, spacing } from '@/constants/theme';
import { SIGN_IN_CODE_LENGTH } from '@/types/functions/account';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible field lies over the boxes, so that paste, autofill and Backspace work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden gap={spacing.sm}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === activeIndex && styles.active,
            ]}
          >
            <AppText variant="title" isTabular>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor={colors.transparent}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view with an opacity under 0.01.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.transparent },
});
