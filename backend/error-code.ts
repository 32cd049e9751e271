/** The `code` of an Admin SDK error: a string from Auth, a gRPC status number from Firestore. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
