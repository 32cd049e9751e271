import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/FieldError';
import { OptionCard } from '@/components/OptionCard';
import { applyOpacity, colors, radii } from '@/constants/theme';
import { isGoalAllowed } from '@/lib/domain/profile-rules';
import { goalSchema } from '@/types/profile';

import { RaceDateField } from './RaceDateField';
import type { StepProps } from './step-props';

const BADGE_COLORS = {
  selected: { background: colors.accent, text: colors.onAccent },
  available: { background: applyOpacity(colors.accent), text: colors.accent },
  locked: { background: colors.track, text: colors.textSecondary },
};

interface GoalBadgeProps {
  label: string;
  state: keyof typeof BADGE_COLORS;
}

function GoalBadge({ label, state }: GoalBadgeProps): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: BADGE_COLORS[state].background }]}>
      <AppText variant="bodyStrong" color={BADGE_COLORS[state].text} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </View>
  );
}

export function GoalStep({ answers, getErrorMessage, onChange }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { level } = answers;
  const lockedReason = t(
    level === 'never' ? 'quiz.goal.lockedForBeginner' : 'quiz.goal.lockedMarathon',
  );
  return (
    <>
      <FieldError message={getErrorMessage('goalMissing', 'goalAboveLevel')} />
      {goalSchema.options.map((goal) => {
        const isAllowed = level === null || isGoalAllowed(level, goal);
        const isSelected = isAllowed && answers.goal === goal;
        const unselectedState = isAllowed ? 'available' : 'locked';
        return (
          <OptionCard
            key={goal}
            title={t(`common.goals.${goal}`)}
            description={isAllowed ? t(`quiz.goal.descriptions.${goal}`) : lockedReason}
            leading={
              <GoalBadge
                label={t(`quiz.goal.badges.${goal}`)}
                state={isSelected ? 'selected' : unselectedState}
              />
            }
            isSelected={isSelected}
            isDisabled={!isAllowed}
            onPress={() => onChange({ goal })}
          />
        );
      })}
      <RaceDateField raceDate={answers.raceDate} onChange={(raceDate) => onChange({ raceDate })} />
      <FieldError message={getErrorMessage('raceDateInvalid')} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
