import type { HttpsFunction } from 'firebase-functions/v2/https';

import { createAccountFunctions } from './account/functions';
import { createChatFunctions } from './chat/functions';
import { createConsentFunctions } from './consent/functions';
import type { Dependencies } from './dependencies';
import { createPlanFunctions } from './plan/functions';
import { createPremiumFunctions } from './premium/functions';
import { createSyncFunctions } from './sync/functions';

export function createFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    ...createAccountFunctions(dependencies),
    ...createConsentFunctions(dependencies),
    ...createSyncFunctions(dependencies),
    ...createPlanFunctions(dependencies),
    ...createChatFunctions(dependencies),
    ...createPremiumFunctions(dependencies),
  };
}
