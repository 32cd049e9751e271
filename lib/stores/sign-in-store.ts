import { create } from 'zustand';

import { getServices } from '@/lib/services/services';
import type { SocialProvider } from '@/lib/services/social-sign-in';
import {
  type CodeRequest,
  readCodeRequest,
  removeCodeRequest,
  writeCodeRequest,
} from '@/lib/storage/code-request-storage';
import {
  type CodeVerification,
  requestCodeContract,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  verifyCodeContract,
} from '@/types/functions/account';

import { signIn } from './session-store';

export type { CodeRequest };

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;

/** The last code that was requested. A link cannot set it, as it could a route parameter. */
export const useSignInStore = create<{ codeRequest: CodeRequest | null }>(() => ({
  codeRequest: null,
}));

export async function requestSignInCode(email: string): Promise<void> {
  const { clock, functions } = getServices();
  const { resendDelayS } = await functions.call(requestCodeContract, { email });
  const nowMs = clock.getNowMs();
  const codeRequest = {
    email,
    resendAtMs: nowMs + resendDelayS * 1000,
    expiresAtMs: nowMs + CODE_LIFETIME_MS,
  };
  useSignInStore.setState({ codeRequest });
  // The code is already sent, so a failed write must not keep the runner from entering it.
  await writeCodeRequest(codeRequest).catch(() => undefined);
}

/** Keeps the next launch from restoring the request. After a failed removal it still expires. */
export function discardStoredCodeRequest(): void {
  removeCodeRequest().catch(() => undefined);
}

/**
 * Android may kill the app while the runner reads the e-mail. Returns the stored request, or null
 * when it is absent, unreadable or expired.
 */
export async function restoreCodeRequest(): Promise<CodeRequest | null> {
  const codeRequest = await readCodeRequest().catch(() => null);
  if (codeRequest === null) return null;
  if (codeRequest.expiresAtMs <= getServices().clock.getNowMs()) {
    discardStoredCodeRequest();
    return null;
  }
  useSignInStore.setState({ codeRequest });
  return codeRequest;
}

export async function signInWithCode(email: string, code: string): Promise<CodeVerification> {
  const verification = await getServices().functions.call(verifyCodeContract, { email, code });
  if (verification.status === 'verified') {
    discardStoredCodeRequest();
    await signIn({ provider: 'email', customToken: verification.customToken });
  }
  return verification;
}

/** False when the runner cancels the provider's prompt. */
export async function signInWithProvider(provider: SocialProvider): Promise<boolean> {
  const credential = await getServices().socialSignIn.requestCredential(provider);
  if (credential) await signIn(credential);
  return credential !== null;
}
