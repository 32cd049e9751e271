import { timingSafeEqual } from 'node:crypto';

import type { UserRecord } from 'firebase-admin/auth';

import { type CodeVerification, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/types/functions/account';

import { updateConditionally } from '../conditional-update';
import type { Dependencies } from '../dependencies';
import { getErrorCode } from '../error-code';
import {
  getCallerReference,
  getCodeReference,
  hashCode,
  type IssuedCode,
  type SignInCodeDocument,
} from './sign-in-documents';

const MAX_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;

type Attempt = IssuedCode | 'expired' | 'locked';

/** Counts the attempt before the code is compared, so parallel guesses cannot exceed the limit. */
function reserveAttempt(dependencies: Dependencies, email: string): Promise<Attempt> {
  const reference = getCodeReference(dependencies, email);
  return updateConditionally<SignInCodeDocument, Attempt>(reference, (document) => {
    // TTL deletion can lag by a day, so the expiry is checked here.
    if (!document?.code || dependencies.getNowMs() >= document.code.issuedAtMs + CODE_LIFETIME_MS) {
      return { result: 'expired' };
    }
    if (document.code.attemptCount >= MAX_ATTEMPT_COUNT) return { result: 'locked' };
    const code = { ...document.code, attemptCount: document.code.attemptCount + 1 };
    return { result: code, data: { ...document, code } };
  });
}

/** False when another request has used or replaced the code in the meantime. */
function consumeCode(
  dependencies: Dependencies,
  email: string,
  code: IssuedCode,
): Promise<boolean> {
  return updateConditionally(getCodeReference(dependencies, email), (document) =>
    document?.code?.salt === code.salt
      ? { result: true, data: { ...document, code: null, requestTimesMs: [] } }
      : { result: false },
  );
}

function releaseCallerRequest(dependencies: Dependencies, code: IssuedCode): Promise<void> {
  return updateConditionally(getCallerReference(dependencies, code.callerKey), (history) => ({
    result: undefined,
    data: history && {
      ...history,
      requestTimesMs: history.requestTimesMs.filter((timeMs) => timeMs !== code.issuedAtMs),
    },
  }));
}

/** Firebase keeps one account per verified address, so Google and Apple reach the same user. */
async function findOrCreateUser({ auth }: Dependencies, email: string): Promise<UserRecord> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (getErrorCode(error) !== 'auth/user-not-found') throw error;
    return auth.createUser({ email, emailVerified: true });
  }
}

/** Whoever registered the address without proving it loses access now that its owner has. */
async function claimUnverifiedUser({ auth }: Dependencies, user: UserRecord): Promise<void> {
  const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
  await auth.updateUser(user.uid, { providersToUnlink });
  // Unlinking the password provider also clears the address.
  await auth.updateUser(user.uid, { email: user.email, emailVerified: true });
  await auth.revokeRefreshTokens(user.uid);
}

export async function verifyCode(
  dependencies: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<CodeVerification> {
  const attempt = await reserveAttempt(dependencies, email);
  if (typeof attempt === 'string') return { status: attempt };
  if (!timingSafeEqual(await hashCode(code, attempt.salt), Buffer.from(attempt.hash, 'hex'))) {
    return { status: 'wrong', remainingAttemptCount: MAX_ATTEMPT_COUNT - attempt.attemptCount };
  }
  if (!(await consumeCode(dependencies, email, attempt))) return { status: 'expired' };

  await releaseCallerRequest(dependencies, attempt);
  const user = await findOrCreateUser(dependencies, email);
  if (!user.emailVerified) await claimUnverifiedUser(dependencies, user);
  return { status: 'verified', customToken: await dependencies.auth.createCustomToken(user.uid) };
}
