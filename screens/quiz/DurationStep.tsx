import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceChip } from '@/components/ChoiceChip';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { Figure } from '@/components/Stat';
import { colors, fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { PROFILE_LIMITS } from '@/types/profile';

import type { StepProps } from './step-props';

const { min: MIN_MINUTES, max: MAX_MINUTES } = PROFILE_LIMITS.sessionMinutes;
const MINUTE_STEP = 5;
const COMMON_MINUTES = [30, 45, 60, 90];
const ALL_MINUTES = Array.from(
  { length: (MAX_MINUTES - MIN_MINUTES) / MINUTE_STEP + 1 },
  (_, index) => MIN_MINUTES + index * MINUTE_STEP,
);

export function DurationStep({ answers, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { sessionMinutes } = answers;
  return (
    <>
      <Card accentColor={colors.accent} isTinted>
        <Figure variant="heroFigure" value={String(sessionMinutes)} unit={t('common.units.min')} />
        <ProgressBar progress={sessionMinutes / MAX_MINUTES} />
        <AppText variant="caption">{t('quiz.duration.longRunNote')}</AppText>
      </Card>
      <Row gap={spacing.sm}>
        {COMMON_MINUTES.map((count) => (
          <ChoiceChip
            key={count}
            label={t('quiz.duration.option', { count })}
            isSelected={count === sessionMinutes}
            style={styles.shortcut}
            onPress={() => onChange({ sessionMinutes: count })}
          />
        ))}
      </Row>
      <AppText variant="label" style={styles.label}>
        {t('quiz.duration.exact')}
      </AppText>
      <View style={styles.pickerBox}>
        <Picker
          aria-label={t('quiz.duration.exact')}
          selectedValue={sessionMinutes}
          dropdownIconColor={colors.accent}
          style={styles.picker}
          itemStyle={styles.pickerItem}
          onValueChange={(_value, index) => onChange({ sessionMinutes: ALL_MINUTES[index] })}
        >
          {ALL_MINUTES.map((count) => (
            <Picker.Item key={count} value={count} label={t('quiz.duration.option', { count })} />
          ))}
        </Picker>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, minHeight: sizes.button, paddingHorizontal: 0 },
  label: { marginTop: spacing.sm },
  pickerBox: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  picker: {
    minHeight: sizes.button,
    borderWidth: 0,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.lead.fontSize,
  },
  pickerItem: { height: 132, color: colors.text, fontFamily: fonts.semibold },
});
