import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Row';
import { colors, sizes, spacing } from '@/constants/theme';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/domain/calendar';
import { toggleItem } from '@/lib/domain/collections';
import { getMinDaysPerWeek } from '@/lib/domain/profile-rules';

import type { StepProps } from './step-props';

const DAY_COUNTS = [2, 3, 4, 5, 6];

export function DaysStep({ answers, getErrorMessage, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { goal, daysPerWeek, preferredDays } = answers;
  const minDayCount = goal === null ? 0 : getMinDaysPerWeek(goal);
  return (
    <>
      <AppText variant="heading">{t('quiz.days.dayCount')}</AppText>
      <Row gap={spacing.sm}>
        {DAY_COUNTS.map((count) => (
          <ChoiceChip
            key={count}
            label={String(count)}
            accessibilityLabel={t('quiz.days.dayCountOption', { count })}
            isSelected={count === daysPerWeek && count >= minDayCount}
            isDisabled={count < minDayCount}
            style={styles.dayCount}
            onPress={() => onChange({ daysPerWeek: count })}
          />
        ))}
      </Row>
      <FieldError message={getErrorMessage('dayCountMissing', 'dayCountTooLow')} />
      {goal === 'marathon' && (
        <Banner icon={Info} color={colors.accent} message={t('quiz.days.marathonMinimum')} />
      )}
      <Row isSpread style={styles.section}>
        <AppText variant="heading">{t('quiz.days.preferredDays')}</AppText>
        {daysPerWeek !== null && (
          <AppText
            variant="bodyStrong"
            color={preferredDays.length === daysPerWeek ? colors.success : colors.textSecondary}
          >
            {t('quiz.days.selectedCount', { selected: preferredDays.length, total: daysPerWeek })}
          </AppText>
        )}
      </Row>
      <Row gap={spacing.sm} isWrapping>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={t(`common.weekdayAbbreviations.${weekday}`)}
            accessibilityLabel={t(`common.weekdays.${weekday}`)}
            isSelected={preferredDays.includes(weekday)}
            style={styles.weekday}
            onPress={() => onChange({ preferredDays: toggleItem(preferredDays, weekday) })}
          />
        ))}
        <View style={styles.weekday} />
      </Row>
      <FieldError message={getErrorMessage('preferredDaysMismatch')} />
      <Banner icon={Lightbulb} color={colors.textSecondary} message={t('quiz.days.tip')} />
    </>
  );
}

const styles = StyleSheet.create({
  dayCount: { flex: 1, minHeight: sizes.button, paddingHorizontal: 0 },
  section: { marginTop: spacing.md },
  // Four to a row; an empty eighth cell keeps the second row's chips the same width.
  weekday: { flexBasis: '21%', flexGrow: 1, minHeight: sizes.button, paddingHorizontal: 0 },
});
