import { error as logError } from 'firebase-functions/logger';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import type { z } from 'zod';

import { type FunctionContract, FUNCTIONS_REGION } from '@/types/function-contract';

import type { Dependencies } from './dependencies';
import { getErrorCode } from './error-code';

const DEFAULT_MAX_REQUEST_BYTES = 128_000;

const INVALID_SESSION_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

export type Callable = CallableFunction<unknown, Promise<unknown>>;

interface Options extends Pick<CallableOptions, 'timeoutSeconds' | 'memory'> {
  maxRequestBytes?: number;
}

/** `onCall` does not check revocation, so it would accept the token of a deleted account. */
async function verifyUserId({ auth }: Dependencies, request: CallableRequest): Promise<string> {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  try {
    return (await auth.verifyIdToken(request.auth.rawToken, true)).uid;
  } catch (error) {
    const code = String(getErrorCode(error));
    if (code === 'auth/user-not-found') throw createAccountDeletedError();
    if (!INVALID_SESSION_CODES.includes(code)) throw error;
    throw new HttpsError('unauthenticated', `The ID token was refused: ${code}.`);
  }
}

export function createAccountDeletedError(): HttpsError {
  return new HttpsError('unauthenticated', 'The account was deleted.', {
    reason: 'accountDeleted',
  });
}

function parseInput<Input extends z.ZodType>(
  schema: Input,
  data: unknown,
  maxRequestBytes: number,
): z.output<Input> {
  const byteCount = Buffer.byteLength(JSON.stringify(data ?? null));
  if (byteCount > maxRequestBytes) {
    throw new HttpsError(
      'invalid-argument',
      `The input has ${byteCount} bytes; the limit is ${maxRequestBytes}.`,
    );
  }
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const paths = result.error.issues.slice(0, 5).map((issue) => ['input', ...issue.path].join('.'));
  throw new HttpsError('invalid-argument', `Invalid value at ${paths.join(', ')}.`);
}

/** An error's message can quote its input, so only its type, code and stack frames are logged. */
export function logFailure(operation: string, error: unknown): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  logError(`${operation} failed.`, { name, code: getErrorCode(error), frames });
}

function createCallable(
  name: string,
  options: Omit<Options, 'maxRequestBytes'>,
  handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
): Callable {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logFailure(name, error);
      // The client SDK reports a lost connection as `internal` with no details.
      throw new HttpsError('internal', `${name} failed.`, { reason: 'unexpected' });
    }
  });
}

/** Defines a function for signed-in users. `userId` comes from the verified ID token. */
export function defineCallable<Input extends z.ZodType, Output extends z.ZodType>(
  dependencies: Dependencies,
  contract: FunctionContract<Input, Output>,
  handler: (
    dependencies: Dependencies,
    userId: string,
    input: z.output<Input>,
  ) => Promise<z.input<Output>>,
  { maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES, ...options }: Options = {},
): Callable {
  return createCallable(contract.name, options, async (request) => {
    const userId = await verifyUserId(dependencies, request);
    return handler(dependencies, userId, parseInput(contract.input, request.data, maxRequestBytes));
  });
}

/** Google's front end appends the peer's address; a client can forge the earlier entries. */
function getCallerAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? rawRequest.ip ?? 'unknown';
}

/** Defines a function that needs no sign-in. `callerAddress` is the caller's IP address. */
export function definePublicCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: FunctionContract<Input, Output>,
  handler: (input: z.output<Input>, callerAddress: string) => Promise<z.input<Output>>,
): Callable {
  return createCallable(contract.name, {}, (request) => {
    const input = parseInput(contract.input, request.data, DEFAULT_MAX_REQUEST_BYTES);
    return handler(input, getCallerAddress(request));
  });
}
