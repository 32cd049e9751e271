import { type DocumentData, type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { getErrorCode } from './error-code';

const WRITE_CONFLICT_CODES: readonly unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Reads the document and writes the `data` that `decide` returns, if any, unless another request
 * wrote in between; then it decides again. Parallel transactions on one document time out on its
 * lock, and a conditional write does not.
 */
export async function updateConditionally<Data extends DocumentData, Result>(
  reference: DocumentReference<Data>,
  decide: (current: Data | undefined) => { result: Result; data?: Data },
): Promise<Result> {
  const snapshot = await reference.get();
  const { result, data } = decide(snapshot.data());
  if (data === undefined) return result;
  try {
    await (snapshot.updateTime
      ? reference.update(data, { lastUpdateTime: snapshot.updateTime })
      : reference.create(data));
    return result;
  } catch (error) {
    if (!WRITE_CONFLICT_CODES.includes(getErrorCode(error))) throw error;
    return updateConditionally(reference, decide);
  }
}
