import { generatePlanContract, getPlanQuotaContract } from '@/types/functions/plan';

import { type Callable, defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { generatePlan, getPlanQuota } from './generate-plan';

export function createPlanFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    generatePlan: defineCallable(dependencies, generatePlanContract, generatePlan),
    getPlanQuota: defineCallable(dependencies, getPlanQuotaContract, getPlanQuota),
  };
}
