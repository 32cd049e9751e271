import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { t } from '@/constants/i18n';
import { colors, sizes, spacing } from '@/constants/theme';
import { countDaysBetween } from '@/lib/domain/calendar';
import type { PlanState } from '@/lib/domain/plan-changes/plan-state';
import { findRace, isPlanWeek } from '@/lib/domain/plan-changes/plan-summary';
import { getPlanEndDate, getPlanWeek } from '@/lib/domain/plan/schedule';
import { PLAN_WEEK_COUNT } from '@/types/plan';

import { describeWeekDates } from '../plan/plan-text';

function describeCountdown(state: PlanState): string {
  const race = findRace(state);
  return race?.status === 'planned'
    ? t('home.week.raceCountdown', { count: countDaysBetween(state.today, race.workout.date) })
    : t('home.week.endCountdown', {
        count: countDaysBetween(state.today, getPlanEndDate(state.plan.startDate)),
      });
}

interface WeekArrowProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function WeekArrow({ icon: Icon, label, isDisabled, onPress }: WeekArrowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hasHaptics
      onPress={onPress}
      style={styles.button}
    >
      <Icon size={22} color={isDisabled ? colors.muted : colors.text} />
    </Touchable>
  );
}

interface WeekNavigatorProps {
  state: PlanState;
  week: number;
  onShowWeek: (week: number) => void;
}

export function WeekNavigator({ state, week, onShowWeek }: WeekNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const currentWeek = getPlanWeek(state.plan.startDate, state.today);
  return (
    <Row gap={0} style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {t('home.week.title', { week, weekCount: PLAN_WEEK_COUNT })}
        </AppText>
        <AppText variant="caption">
          {week === currentWeek ? describeCountdown(state) : describeWeekDates(state.plan, week)}
        </AppText>
      </View>
      {week !== currentWeek && isPlanWeek(currentWeek) && (
        <Touchable
          aria-label={t('home.week.backToToday')}
          onPress={() => onShowWeek(currentWeek)}
          style={styles.button}
        >
          <AppText variant="captionStrong" color={colors.accent}>
            {t('home.day.today')}
          </AppText>
        </Touchable>
      )}
      <WeekArrow
        icon={ChevronLeft}
        label={t('home.week.previous')}
        isDisabled={week <= 1}
        onPress={() => onShowWeek(week - 1)}
      />
      <WeekArrow
        icon={ChevronRight}
        label={t('home.week.next')}
        isDisabled={week >= PLAN_WEEK_COUNT}
        onPress={() => onShowWeek(week + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm, marginBottom: -spacing.xs },
  text: { flex: 1 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
