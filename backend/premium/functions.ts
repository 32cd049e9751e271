import {
  answerTicketContract,
  createTicketContract,
  decideClaimContract,
  preparePurchaseContract,
  refreshEntitlementContract,
  reportPurchaseContract,
  submitClaimContract,
} from '@/types/functions/premium';

import { type Callable, defineCallable } from '../callable';
import type { Dependencies } from '../dependencies';
import { preparePurchase, refreshEntitlement, reportPurchase } from './entitlement';
import { submitClaim } from './guarantee';
import { answerTicket, createTicket, decideClaim } from './support';

export function createPremiumFunctions(dependencies: Dependencies): Record<string, Callable> {
  return {
    preparePurchase: defineCallable(dependencies, preparePurchaseContract, preparePurchase),
    reportPurchase: defineCallable(dependencies, reportPurchaseContract, reportPurchase),
    refreshEntitlement: defineCallable(
      dependencies,
      refreshEntitlementContract,
      refreshEntitlement,
    ),
    submitClaim: defineCallable(dependencies, submitClaimContract, submitClaim),
    createTicket: defineCallable(dependencies, createTicketContract, createTicket),
    answerTicket: defineCallable(dependencies, answerTicketContract, answerTicket),
    decideClaim: defineCallable(dependencies, decideClaimContract, decideClaim),
  };
}
