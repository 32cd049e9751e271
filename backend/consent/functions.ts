import { withdrawHealthConsentContract } from '@/types/functions/consent';

import { type Callable, defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { withdrawHealthConsent } from './withdraw-health-consent';

export function createConsentFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    withdrawHealthConsent: defineCallable(
      dependencies,
      withdrawHealthConsentContract,
      withdrawHealthConsent,
      { timeoutSeconds: 300 },
    ),
  };
}
