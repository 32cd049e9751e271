/** A Cloud Function's error code without the `functions/` prefix, or `network` for no response. */
export type FunctionErrorCode =
  | 'network'
  | 'deadline-exceeded'
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'failed-precondition'
  | 'already-exists'
  | 'not-found'
  | 'resource-exhausted'
  | 'aborted'
  | 'unavailable'
  | 'internal';

export class FunctionCallError extends Error {
  constructor(
    readonly code: FunctionErrorCode,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
    this.name = 'FunctionCallError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: FunctionErrorCode[]
): error is FunctionCallError {
  return error instanceof FunctionCallError && codes.includes(error.code);
}

export function isNetworkError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'deadline-exceeded');
}

/** SQLite and Android's AsyncStorage report the first text; iOS's file system the others. */
export function isStorageFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    /database or disk is full|no space left on device|NSCocoaErrorDomain Code=640/i.test(
      error.message,
    )
  );
}
