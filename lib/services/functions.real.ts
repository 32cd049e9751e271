import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes, getAuth } from 'firebase/auth';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';

import { FunctionCallError, type FunctionErrorCode } from '@/lib/domain/errors';

import type { FunctionsService } from './functions';

const DEFAULT_TIMEOUT_MS = 30_000;

const INVALID_SESSION_CODES: readonly string[] = [
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DISABLED,
  AuthErrorCodes.INVALID_AUTH,
  'auth/invalid-refresh-token',
];

const SERVER_ERROR_CODES: readonly FunctionErrorCode[] = [
  'deadline-exceeded',
  'unauthenticated',
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
  'already-exists',
  'not-found',
  'resource-exhausted',
  'aborted',
  'unavailable',
];

function toFunctionCallError(error: unknown): FunctionCallError {
  if (error instanceof FunctionsError) {
    // The SDK reports a request that got no response as `internal`; the server's carry details.
    const hasNoResponse = error.code === 'functions/internal' && error.details === undefined;
    const code = SERVER_ERROR_CODES.find((name) => error.code === `functions/${name}`);
    return new FunctionCallError(
      code ?? (hasNoResponse ? 'network' : 'internal'),
      error.message,
      error.details,
    );
  }
  if (error instanceof FirebaseError) {
    const isSessionInvalid = INVALID_SESSION_CODES.includes(error.code);
    return new FunctionCallError(isSessionInvalid ? 'unauthenticated' : 'network', error.message);
  }
  return new FunctionCallError('internal', String(error));
}

/** Auth must already be initialized on the app of `functions`. */
export function createFunctionsService(functions: Functions): FunctionsService {
  const auth = getAuth(functions.app);

  function assertSameUser(userId: string | undefined): void {
    if (userId !== undefined && auth.currentUser?.uid !== userId) {
      throw new FunctionCallError('aborted', 'The signed-in user changed during the call.');
    }
  }

  return {
    call: async (contract, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) => {
      const rethrow = (error: unknown): never => {
        throw toFunctionCallError(error);
      };
      await auth.authStateReady();
      const userId = auth.currentUser?.uid;
      // When a token refresh fails, the SDK sends the call without a token, and a bad connection
      // would look like an expired session.
      await auth.currentUser?.getIdToken().catch(rethrow);
      assertSameUser(userId);
      const callFunction = httpsCallable(functions, contract.name, { timeout: timeoutMs });
      const { data } = await callFunction(input).catch(rethrow);
      assertSameUser(userId);
      const output = contract.output.safeParse(data);
      if (output.success) return output.data;
      throw new FunctionCallError('internal', `${contract.name} returned an invalid output.`);
    },
  };
}
