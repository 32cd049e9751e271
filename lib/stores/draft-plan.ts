import type { Plan } from '@/types/plan';

import type { Records } from './record-store';

export function selectDraftPlan(records: Pick<Records, 'plan'>): Plan | undefined {
  return [...records.plan.values()].find((plan) => plan.status === 'draft');
}
