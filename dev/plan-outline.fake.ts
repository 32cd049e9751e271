import { z } from 'zod';

import type { ModelMessage } from '@/backend/services/model-client';
import { hasInjury, needsRunWalk } from '@/lib/domain/plan/health-conditions';
import { createTemplateOutline } from '@/lib/domain/plan/template-outline';
import type { PlanOutline } from '@/types/plan';
import { type TrainingProfile, trainingProfileSchema } from '@/types/profile';

const promptDataSchema = z.object({ runner: trainingProfileSchema });

const EASY_RUN_SIZE_VARIANTS = [
  [2, 1, 3],
  [3, 2, 1],
  [1, 3, 2],
];

function createMethodNotes(profile: TrainingProfile): string {
  const opening = `Com ${profile.daysPerWeek} treinos por semana, a constância vale mais que a pressa.`;
  const method = needsRunWalk(profile)
    ? 'Você começa alternando trote e caminhada, e cada semana troca um pouco de caminhada por corrida.'
    : 'As primeiras semanas criam base em ritmo de conversa, e depois o longão cresce enquanto os treinos fortes ficam mais específicos.';
  const closing = hasInjury(profile)
    ? 'O início é mais cauteloso por causa da sua lesão.'
    : 'A semana 4 alivia e a última poupa as suas pernas.';
  return `${opening} ${method} ${closing}`;
}

/** The template's outline, varied by `variantIndex` so that a regenerated plan differs. */
export function createFakePlanOutline(
  messages: readonly ModelMessage[],
  variantIndex: number,
): PlanOutline {
  const promptData = messages.find(({ role }) => role === 'user')?.content ?? '';
  const { runner } = promptDataSchema.parse(JSON.parse(promptData));
  const { weeks } = createTemplateOutline(runner);
  return {
    methodNotes: createMethodNotes(runner),
    weeks: weeks.map((week) => ({
      ...week,
      volumeGrowthPercent: Math.min(10, week.volumeGrowthPercent + 1 - (variantIndex % 3)),
      easyRunSizes: EASY_RUN_SIZE_VARIANTS[variantIndex % EASY_RUN_SIZE_VARIANTS.length] ?? [],
      hardWorkouts: week.hardWorkouts.map((workout) => ({
        ...workout,
        recoveryS: variantIndex % 2 === 0 ? workout.recoveryS : 60,
      })),
    })),
  };
}
