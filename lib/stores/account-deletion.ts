import { hasErrorCode } from '@/lib/domain/errors';
import { getServices } from '@/lib/services/services';
import { accountDeletedDetailsSchema, deleteAccountContract } from '@/types/functions/account';

import { getUserId } from './record-store';
import { eraseAccount } from './session-store';

const DELETION_TIMEOUT_MS = 120_000;

/** True when deletion shows Apple's prompt, which only iOS has. */
export function needsAppleConfirmation(): boolean {
  const { auth, socialSignIn } = getServices();
  return (
    auth.getCurrentUser()?.isLinkedToApple === true && socialSignIn.providers.includes('apple')
  );
}

async function deleteServerAccount(appleAuthorizationCode: string | null): Promise<void> {
  try {
    await getServices().functions.call(
      deleteAccountContract,
      { appleAuthorizationCode },
      { timeoutMs: DELETION_TIMEOUT_MS },
    );
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    const isAlreadyDeleted =
      hasErrorCode(error, 'unauthenticated') &&
      accountDeletedDetailsSchema.safeParse(error.details).success;
    if (!isAlreadyDeleted) throw error;
  }
}

/**
 * Deletes the account on the server, then on the phone. After a server failure the call can be
 * repeated. It does nothing when the runner cancels Apple's prompt.
 */
export async function deleteAccount(): Promise<void> {
  const userId = getUserId();
  let appleAuthorizationCode: string | null = null;
  if (needsAppleConfirmation()) {
    // The prompt fails on a phone with no Apple Account, and Apple still requires the deletion.
    const credential = await getServices()
      .socialSignIn.requestCredential('apple')
      .catch(() => undefined);
    const isCancelled = credential === null;
    if (isCancelled) return;
    if (credential?.provider === 'apple') appleAuthorizationCode = credential.authorizationCode;
  }
  await deleteServerAccount(appleAuthorizationCode);
  await eraseAccount(userId);
}
