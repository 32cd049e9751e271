import { hasErrorCode } from '@/lib/domain/errors';
import { getServices } from '@/lib/services/services';
import { accountDeletedDetailsSchema, deleteAccountContract } from '@/types/functions/account';

import { signOutAndErase } from './session-store';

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
 * Deletes the account on the server, then on the phone. A rejection leaves the phone's data, so
 * the call can be repeated. False when the runner cancels Apple's prompt.
 */
export async function deleteAccount(): Promise<boolean> {
  let appleAuthorizationCode: string | null = null;
  if (needsAppleConfirmation()) {
    const credential = await getServices().socialSignIn.requestCredential('apple');
    if (credential?.provider !== 'apple') return false;
    appleAuthorizationCode = credential.authorizationCode;
  }
  await deleteServerAccount(appleAuthorizationCode);
  await signOutAndErase();
  return true;
}
