import { getServices } from '@/lib/services/services';
import { submitClaimContract } from '@/types/functions/premium';

import { syncNow } from './sync';

/** False when the server's records do not support a claim. */
export async function submitClaim(): Promise<boolean> {
  // The server judges by the runs that it holds, so unsynced runs go first.
  await syncNow();
  const { isSubmitted } = await getServices().functions.call(submitClaimContract, {});
  await syncNow();
  return isSubmitted;
}
