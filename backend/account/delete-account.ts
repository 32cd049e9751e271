import type { z } from 'zod';

import type { deleteAccountContract } from '@/types/functions/account';

import type { Dependencies } from '../dependencies';
import { getAccountReference } from '../record-documents';
import { getCodeReference } from './sign-in-documents';

/** Longer than any function runs. A TTL policy then removes the marker. */
const DELETION_MARKER_LIFETIME_MS = 3_600_000;

async function deleteSubcollections(dependencies: Dependencies, userId: string): Promise<void> {
  const collections = await getAccountReference(dependencies, userId).listCollections();
  for (const collection of collections) await dependencies.firestore.recursiveDelete(collection);
}

/** The Auth user goes after the data, so that the runner can retry after a failure. */
export async function deleteAccount(
  dependencies: Dependencies,
  userId: string,
  { appleAuthorizationCode }: z.output<typeof deleteAccountContract.input>,
): Promise<Record<string, never>> {
  const { auth, appleTokenRevoker } = dependencies;
  const accountReference = getAccountReference(dependencies, userId);
  if (appleAuthorizationCode !== null) await appleTokenRevoker.revokeToken(appleAuthorizationCode);

  const { email } = await auth.getUser(userId);
  if (email !== undefined) await getCodeReference(dependencies, email).delete();
  try {
    await deleteSubcollections(dependencies, userId);
  } finally {
    // This ends the epoch: if the account survives a failure, its phones upload their data again.
    await accountReference.delete();
  }
  await auth.deleteUser(userId);

  // A request that was verified before the deletion can still be writing. The marker refuses its
  // later writes, and the second pass removes its earlier ones.
  const expiresAt = new Date(dependencies.getNowMs() + DELETION_MARKER_LIFETIME_MS);
  await accountReference.set({ isDeleted: true, expiresAt });
  await deleteSubcollections(dependencies, userId);
  return {};
}
