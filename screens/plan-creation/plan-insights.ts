import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Weight from 'lucide-react-native/icons/weight';

import { t } from '@/constants/i18n';
import { describeDistance, describeMinutes } from '@/constants/workout-text';
import { formatDuration, formatNumber, formatPaceRange } from '@/lib/domain/format';
import {
  hasHighBmi,
  hasInjury,
  hasPaceRelatedInjury,
  isHighBmiNovice,
  needsRunWalk,
} from '@/lib/domain/plan/health-conditions';
import { getAgeVdotRatio, getTrainingPaces } from '@/lib/domain/plan/paces';
import { SINGLE_HARD_WORKOUT_AGE } from '@/lib/domain/plan/plan-limits';
import { getTotalDistanceM, getTotalDurationS } from '@/lib/domain/plan/segments';
import { assignTrainingDays } from '@/lib/domain/plan/training-days';
import type { PlanWithWorkouts, Workout } from '@/types/plan';
import { GOAL_DISTANCE_M, type TrainingProfile } from '@/types/profile';

interface PlanInsight {
  icon: LucideIcon;
  title: string;
  description: string;
}

function describeExperience(profile: TrainingProfile): string {
  if (needsRunWalk(profile)) return t('planCreation.insights.experience.runWalk');
  const pace = formatPaceRange(getTrainingPaces(profile).easy);
  const { recentRace } = profile;
  if (!recentRace) return t('planCreation.insights.experience.level', { pace });
  return t('planCreation.insights.experience.race', {
    pace,
    distance: describeDistance(GOAL_DISTANCE_M[recentRace.distance]),
    time: formatDuration(recentRace.timeS),
  });
}

function describeFirstLongRun(profile: TrainingProfile): string {
  if (needsRunWalk(profile)) return t('planCreation.insights.firstLongRun.runWalk');
  return profile.longestRecentRunM === null
    ? t('planCreation.insights.firstLongRun.assumed')
    : t('planCreation.insights.firstLongRun.known', {
        distance: describeDistance(profile.longestRecentRunM),
      });
}

function describeTime({ sessionMinutes }: TrainingProfile, longRuns: readonly Workout[]): string {
  const longestS = Math.max(...longRuns.map(({ segments }) => getTotalDurationS(segments)));
  const session = t('workoutText.amounts.minutes', { value: sessionMinutes });
  return Math.round(longestS / 60) > sessionMinutes
    ? t('planCreation.insights.time.extended', { session, longest: describeMinutes(longestS) })
    : t('planCreation.insights.time.within', { session });
}

function describeAge(profile: TrainingProfile): string {
  const { age, recentRace } = profile;
  if (getAgeVdotRatio(age) === 1) return t('planCreation.insights.age.unchanged');
  if (needsRunWalk(profile)) return t('planCreation.insights.age.runWalk');
  const paces = t(`planCreation.insights.age.${recentRace ? 'measured' : 'slower'}`);
  return age >= SINGLE_HARD_WORKOUT_AGE
    ? `${paces} ${t('planCreation.insights.age.singleHard')}`
    : paces;
}

function describeBody(profile: TrainingProfile): string {
  if (!hasHighBmi(profile)) return t('planCreation.insights.body.unchanged');
  if (needsRunWalk(profile)) return t('planCreation.insights.body.shorterStart');
  if (isHighBmiNovice(profile)) return t('planCreation.insights.body.easyStart');
  return t(`planCreation.insights.body.${profile.recentRace ? 'measured' : 'slower'}`);
}

function describeInjury(profile: TrainingProfile): string {
  if (needsRunWalk(profile)) return t('planCreation.insights.injury.runWalk');
  const general = t('planCreation.insights.injury.general');
  return hasPaceRelatedInjury(profile)
    ? `${general} ${t('planCreation.insights.injury.paceRelated')}`
    : general;
}

function listInjuryInsights(profile: TrainingProfile): PlanInsight[] {
  const title = t('planCreation.insights.injury.title');
  return hasInjury(profile) ? [{ icon: Bandage, title, description: describeInjury(profile) }] : [];
}

function listDayInsights(profile: TrainingProfile): PlanInsight[] {
  const { hardDays, walkDays } = assignTrainingDays(profile);
  const isRunWalk = needsRunWalk(profile);
  if (isRunWalk ? walkDays.length === 0 : hardDays.length > 0) return [];
  const key = isRunWalk ? 'walkDays' : 'adjacentDays';
  return [
    {
      icon: CalendarDays,
      title: t(`planCreation.insights.${key}.title`),
      description: t(`planCreation.insights.${key}.description`),
    },
  ];
}

/** How each quiz answer shaped the plan. */
export function listPlanInsights({ plan: { profile }, workouts }: PlanWithWorkouts): PlanInsight[] {
  const longRuns = workouts.filter(({ type, isRace }) => type === 'long' && !isRace);
  const firstLongRunM = getTotalDistanceM(longRuns[0]?.segments ?? []);
  return [
    {
      icon: Gauge,
      title: t('planCreation.insights.experience.title'),
      description: describeExperience(profile),
    },
    {
      icon: Route,
      title: t('planCreation.insights.firstLongRun.title', {
        distance: describeDistance(firstLongRunM),
      }),
      description: describeFirstLongRun(profile),
    },
    {
      icon: Timer,
      title: t('planCreation.insights.time.title'),
      description: describeTime(profile, longRuns),
    },
    ...listDayInsights(profile),
    ...listInjuryInsights(profile),
    {
      icon: Cake,
      title: t('planCreation.insights.age.title', { age: profile.age }),
      description: describeAge(profile),
    },
    {
      icon: Weight,
      title: t('planCreation.insights.body.title', {
        weight: formatNumber(profile.weightKg, Number.isInteger(profile.weightKg) ? 0 : 1),
        height: formatNumber(profile.heightCm / 100, 2),
      }),
      description: describeBody(profile),
    },
  ];
}
