import { create } from 'zustand';

import { getServices } from '@/lib/services/services';
import type { SocialProvider } from '@/lib/services/social-sign-in';
import {
  type CodeVerification,
  requestCodeContract,
  verifyCodeContract,
} from '@/types/functions/account';

import { signIn } from './session-store';

export interface CodeRequest {
  email: string;
  /** When another code can be requested. */
  resendAtMs: number;
}

/** The last code that was requested. A link cannot set it, as it could a route parameter. */
export const useSignInStore = create<{ codeRequest: CodeRequest | null }>(() => ({
  codeRequest: null,
}));

export async function requestSignInCode(email: string): Promise<void> {
  const { clock, functions } = getServices();
  const { resendDelayS } = await functions.call(requestCodeContract, { email });
  const resendAtMs = clock.getNowMs() + resendDelayS * 1000;
  useSignInStore.setState({ codeRequest: { email, resendAtMs } });
}

export async function signInWithCode(email: string, code: string): Promise<CodeVerification> {
  const verification = await getServices().functions.call(verifyCodeContract, { email, code });
  if (verification.status === 'verified') {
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
