import { clampValue } from '@/lib/domain/math';
import type { HardWorkoutOutline, Phase, PlanOutline, WorkInterval } from '@/types/plan';
import type { Goal, TrainingProfile } from '@/types/profile';

import { hasHighBmi, hasInjury, needsCautiousStart } from './health-conditions';
import { createPlanContext, type PlanContext } from './plan-context';
import { getMaxHardWorkoutCount, RECOVERY_WEEK, SINGLE_HARD_WORKOUT_AGE } from './plan-limits';
import { countGrowthWeeksAfter, getFirstWeekTargets } from './week-targets';

function defineSession(type: HardWorkoutOutline['type'], paceZone: HardWorkoutOutline['paceZone']) {
  return (
    repeatCount: number,
    workInterval: WorkInterval,
    recoveryS: HardWorkoutOutline['recoveryS'],
  ): HardWorkoutOutline => ({ type, paceZone, repeatCount, workInterval, recoveryS });
}

const intervals = defineSession('intervals', 'interval');
const threshold = defineSession('intervals', 'threshold');
const fastFartlek = defineSession('fartlek', 'interval');
const steadyFartlek = defineSession('fartlek', 'threshold');

/** One row per week, main workout first. The sizes suit a high volume; the expander reduces them. */
const HARD_WORKOUTS: Record<Goal, HardWorkoutOutline[][]> = {
  '5k': [
    [fastFartlek(6, '30s', 90)],
    [fastFartlek(6, '60s', 90)],
    [intervals(8, '400m', 90), steadyFartlek(4, '180s', 90)],
    [steadyFartlek(5, '120s', 90)],
    [intervals(7, '120s', 90), threshold(5, '800m', 60)],
    [threshold(4, '300s', 60), intervals(12, '200m', 60)],
    [intervals(5, '800m', 120), steadyFartlek(5, '180s', 60)],
    [intervals(5, '200m', 90)],
  ],
  '10k': [
    [fastFartlek(8, '30s', 90)],
    [fastFartlek(7, '60s', 90)],
    [intervals(8, '400m', 90), steadyFartlek(4, '180s', 90)],
    [steadyFartlek(5, '120s', 90)],
    [threshold(5, '800m', 60), fastFartlek(10, '60s', 60)],
    [intervals(5, '180s', 120), steadyFartlek(5, '180s', 60)],
    [threshold(5, '1000m', 90), intervals(10, '400m', 90)],
    [intervals(4, '400m', 90)],
  ],
  half: [
    [fastFartlek(8, '60s', 90)],
    [steadyFartlek(6, '120s', 90)],
    [threshold(4, '800m', 60), intervals(6, '400m', 90)],
    [fastFartlek(8, '30s', 90)],
    [intervals(5, '800m', 120), steadyFartlek(5, '180s', 60)],
    [threshold(5, '300s', 60), fastFartlek(6, '120s', 90)],
    [threshold(5, '1000m', 60), fastFartlek(8, '60s', 60)],
    [steadyFartlek(3, '180s', 90)],
  ],
  marathon: [
    [fastFartlek(8, '60s', 90)],
    [steadyFartlek(5, '180s', 90)],
    [threshold(4, '1000m', 60)],
    [fastFartlek(10, '30s', 90)],
    [intervals(5, '800m', 120)],
    [threshold(6, '1000m', 60)],
    [threshold(4, '300s', 60)],
    [steadyFartlek(3, '120s', 90)],
  ],
};

/** After a cautious start, hard running returns as short efforts at threshold pace. */
const CAUTIOUS_HARD_WORKOUTS: HardWorkoutOutline[][] = [
  [],
  [],
  [steadyFartlek(8, '60s', 90)],
  [steadyFartlek(4, '120s', 120)],
  [threshold(4, '180s', 90)],
  [fastFartlek(10, '60s', 90)],
  [threshold(4, '1000m', 90)],
  [steadyFartlek(3, '120s', 90)],
];

const PHASES: readonly Phase[] = [
  'base',
  'base',
  'build',
  'recovery',
  'build',
  'peak',
  'peak',
  'taper',
];
const EASY_RUN_SIZES = [2, 3, 1];
const GROWTH_PERCENT = { gentle: 7, normal: 9, min: 3, max: 10 };

// Stored in the plan as the model's notes are, so the text is pt-BR.
const METHOD_NOTES = {
  runWalk:
    'Você alterna trote e caminhada, e os trechos de trote crescem a cada semana até virarem corrida contínua. O que vale é o tempo e o fôlego, não o ritmo. A semana 4 é mais curta, para o corpo absorver o treino.',
  continuous:
    'A maior parte do plano é leve, em ritmo de conversa. A distância sobe no máximo 10% por semana, a semana 4 alivia para o corpo absorver o treino e a semana 8 reduz a carga para você terminar com as pernas descansadas.',
};

/** The rate that takes the long run from week 1 to its limit by the last week of growth. */
function getLongRunGrowthPercent(context: PlanContext): number {
  const totalRatio = context.maxLongRunM / getFirstWeekTargets(context).longRunM;
  const weeklyRatio = totalRatio ** (1 / countGrowthWeeksAfter(context.profile, 1));
  return clampValue(Math.ceil((weeklyRatio - 1) * 100), GROWTH_PERCENT.min, GROWTH_PERCENT.max);
}

export function createTemplateOutline(profile: TrainingProfile): PlanOutline {
  const context = createPlanContext(profile);
  const isCautious =
    hasInjury(profile) || hasHighBmi(profile) || profile.age >= SINGLE_HARD_WORKOUT_AGE;
  const volumeGrowthPercent = isCautious ? GROWTH_PERCENT.gentle : GROWTH_PERCENT.normal;
  const longRunGrowthPercent = getLongRunGrowthPercent(context);
  const hardWorkouts = needsCautiousStart(profile)
    ? CAUTIOUS_HARD_WORKOUTS
    : HARD_WORKOUTS[profile.goal];
  return {
    methodNotes: METHOD_NOTES[context.isRunWalk ? 'runWalk' : 'continuous'],
    weeks: PHASES.map((phase, weekIndex) => ({
      phase,
      // The week after the recovery week only regains lost ground.
      volumeGrowthPercent: weekIndex === RECOVERY_WEEK ? GROWTH_PERCENT.max : volumeGrowthPercent,
      longRunGrowthPercent,
      easyRunSizes: EASY_RUN_SIZES,
      hardWorkouts: (hardWorkouts[weekIndex] ?? []).slice(
        0,
        getMaxHardWorkoutCount(profile, weekIndex + 1),
      ),
    })),
  };
}
