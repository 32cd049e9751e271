import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';

import { logFailure } from '../callable';
import { updateConditionally } from '../conditional-update';
import type { Dependencies } from '../dependencies';
import {
  getCallerReference,
  getCodeReference,
  getDocumentKey,
  hashCode,
  type IssuedCode,
  type RequestHistory,
} from './sign-in-documents';
import { createSignInEmail } from './sign-in-email';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const RESEND_DELAY_MS = 30_000;

interface RateLimit {
  requestCount: number;
  windowMs: number;
}

// A sign-in clears its requests, so these count only unused codes. That keeps the caller limit
// fair to the many runners who share one mobile carrier's address.
const ADDRESS_LIMITS: RateLimit[] = [
  { requestCount: 5, windowMs: HOUR_MS },
  { requestCount: 10, windowMs: DAY_MS },
];
const CALLER_LIMITS: RateLimit[] = [{ requestCount: 30, windowMs: HOUR_MS }];

function getTimesWithin(timesMs: readonly number[], nowMs: number, windowMs: number): number[] {
  return timesMs.filter((timeMs) => Math.abs(nowMs - timeMs) < windowMs);
}

/** Returns `history` with a request at `nowMs`. Throws when that request exceeds a limit. */
function addRequest(
  history: RequestHistory | undefined,
  limits: readonly RateLimit[],
  nowMs: number,
): RequestHistory {
  const timesMs = getTimesWithin(history?.requestTimesMs ?? [], nowMs, DAY_MS);
  for (const { requestCount, windowMs } of limits) {
    if (getTimesWithin(timesMs, nowMs, windowMs).length >= requestCount) {
      const message = `The limit of ${requestCount} codes in ${windowMs / HOUR_MS} h was reached.`;
      throw new HttpsError('resource-exhausted', message);
    }
  }
  return { requestTimesMs: [...timesMs, nowMs], expiresAt: Timestamp.fromMillis(nowMs + DAY_MS) };
}

/** Stores `code` and returns 0, or returns the time left of the previous code's resend delay. */
function storeCode(dependencies: Dependencies, email: string, code: IssuedCode): Promise<number> {
  return updateConditionally(getCodeReference(dependencies, email), (document) => {
    const elapsedMs = Math.abs(code.issuedAtMs - (document?.code?.issuedAtMs ?? -Infinity));
    if (elapsedMs < RESEND_DELAY_MS) return { result: RESEND_DELAY_MS - elapsedMs };
    return { result: 0, data: { ...addRequest(document, ADDRESS_LIMITS, code.issuedAtMs), code } };
  });
}

/** Never looks the account up, so the answer cannot reveal whether one exists. */
export async function requestCode(
  dependencies: Dependencies,
  callerAddress: string,
  { email }: { email: string },
): Promise<{ resendDelayS: number }> {
  const issuedAtMs = dependencies.getNowMs();
  const callerKey = getDocumentKey(callerAddress);
  await updateConditionally(getCallerReference(dependencies, callerKey), (history) => ({
    result: undefined,
    data: addRequest(history, CALLER_LIMITS, issuedAtMs),
  }));

  const code = dependencies.createSignInCode(email);
  const salt = randomUUID();
  const hash = (await hashCode(code, salt)).toString('hex');
  const issuedCode = { salt, hash, issuedAtMs, attemptCount: 0, callerKey };
  const remainingDelayMs = await storeCode(dependencies, email, issuedCode);
  if (remainingDelayMs > 0) return { resendDelayS: Math.ceil(remainingDelayMs / 1000) };

  try {
    await dependencies.mailer.send(createSignInEmail(email, code));
  } catch (error) {
    logFailure('Sending the sign-in e-mail', error);
    // Without a code there is no resend delay, so the runner can try again at once.
    await getCodeReference(dependencies, email).update({ code: null });
    throw new HttpsError('unavailable', 'The sign-in e-mail could not be sent.');
  }
  return { resendDelayS: RESEND_DELAY_MS / 1000 };
}
