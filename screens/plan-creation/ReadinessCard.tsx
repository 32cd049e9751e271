import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { t } from '@/constants/i18n';
import { colors } from '@/constants/theme';
import { describeDistance } from '@/constants/workout-text';
import { findReadinessFix, type ReadinessFix } from '@/lib/domain/plan/readiness-fix';
import { getPeakDistanceM } from '@/lib/domain/plan/weeks';
import { saveTemplateDraft, updateTrainingProfile } from '@/lib/stores/draft-plan';
import type { Plan, PlanWithWorkouts } from '@/types/plan';
import { GOAL_DISTANCE_M } from '@/types/profile';

const APPEARANCE = {
  ready: { icon: CircleCheck, color: colors.success },
  runWalk: { icon: Footprints, color: colors.long },
  notReady: { icon: Hourglass, color: colors.warning },
};

function describeFix(fix: ReadinessFix): string {
  switch (fix.kind) {
    case 'minutes':
      return t('planCreation.readiness.fixes.minutes', { minutes: fix.answers.sessionMinutes });
    case 'day':
      return t('planCreation.readiness.fixes.day', {
        weekday: t('common.weekdays', { returnObjects: true })[fix.weekday]?.toLowerCase() ?? '',
      });
    case 'goal':
      return t('planCreation.readiness.fixes.goal', {
        goal: t(`common.goals.${fix.answers.goal}`).toLowerCase(),
      });
  }
}

/** Saves the changed answers and makes a new plan in the way that `plan` was made. */
async function applyFix(plan: Plan, fix: ReadinessFix): Promise<void> {
  await updateTrainingProfile(fix.answers);
  if (plan.source === 'ai') router.replace('/plan-creation/generating');
  else await saveTemplateDraft();
}

interface ReadinessCardProps extends PlanWithWorkouts {
  /** A fix changes the saved answers, so it is valid only while they are the plan's. */
  isFixOffered: boolean;
}

export function ReadinessCard({ plan, workouts, isFixOffered }: ReadinessCardProps): ReactElement {
  const { profile, startDate, readiness } = plan;
  const fix = useMemo(
    () => findReadinessFix(profile, startDate, readiness),
    [profile, startDate, readiness],
  );
  return (
    <Banner
      {...APPEARANCE[readiness]}
      title={t(`planCreation.readiness.${readiness}.title`)}
      message={t(`planCreation.readiness.${readiness}.message`, {
        peak: describeDistance(getPeakDistanceM(workouts)),
        race: describeDistance(GOAL_DISTANCE_M[plan.goal]),
      })}
    >
      {isFixOffered && fix && (
        <>
          <AppText variant="captionStrong">
            {t(
              `planCreation.readiness.outcomes.${fix.readiness === 'ready' ? 'ready' : 'runWalk'}`,
            )}
          </AppText>
          <Button
            isCompact
            variant="light"
            label={describeFix(fix)}
            onPress={() => applyFix(plan, fix)}
          />
        </>
      )}
    </Banner>
  );
}
